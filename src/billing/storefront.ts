import type { Purchase } from "expo-iap";
import type { IapLibrary } from "./iap-library";
import { PASS_PRODUCT_ID } from "./pass-store";

/** What differs between the App Store and Google Play. */
export interface Storefront {
  /** The same for one purchase on every device and in every state. */
  transactionIdOf(purchase: Purchase): string;
  isRefunded(purchase: Purchase): boolean;
  listPasses(): Promise<Purchase[]>;
  /** Tells the store that a saved purchase was delivered. */
  finish(purchase: Purchase): Promise<void>;
  /** Opens the payment sheet. `expired` holds the ended passes that the store still lists. */
  requestPass(expired: Purchase[]): Promise<Purchase[]>;
}

export type CreateStorefront = (iap: IapLibrary) => Storefront;

export const isPass = (purchase: Purchase): boolean => purchase.productId === PASS_PRODUCT_ID;
export const isPaid = (purchase: Purchase): boolean => purchase.purchaseState === "purchased";
export const isPending = (purchase: Purchase): boolean => purchase.purchaseState === "pending";

export const passesIn = (answer: Purchase | Purchase[] | null | undefined): Purchase[] =>
  [answer ?? []].flat().filter(isPass);
