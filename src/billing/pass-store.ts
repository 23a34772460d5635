export const PASS_PRODUCT_ID = "quarterpoint.pass.365";

export interface PassPurchase {
  transactionId: string;
  productId: string;
  /** The store's time of purchase, in milliseconds since the epoch. */
  purchasedAt: number;
}

/** Where purchases are kept on the device. Writes can be repeated, and the screens refresh after each. */
export interface PassLedger {
  /** Oldest first. */
  list(): Promise<PassPurchase[]>;
  save(purchase: PassPurchase): Promise<void>;
  revoke(transactionId: string): Promise<void>;
}

export type BuyOutcome =
  | { kind: "purchased" }
  /** A parent must approve, or the payment is still clearing. */
  | { kind: "pending" }
  | { kind: "cancelled" }
  | { kind: "failed"; message: string };

/** Calls other than `buy` reject with an Error whose message can be shown to a student. */
export interface PassStore {
  getPrice(): Promise<string>;
  buy(): Promise<BuyOutcome>;
  /** May ask for a password, so it is only called on a tap. Resolves to the newest purchase. */
  restore(): Promise<PassPurchase | null>;
  /** Brings the ledger in line with the store, without prompting. Resolves to the newest purchase. */
  getEntitlement(): Promise<PassPurchase | null>;
}

export type CreatePassStore = (ledger: PassLedger, now: () => number) => PassStore;
