import { PASS_PRODUCT_ID } from "./pass-store";
import { passesIn, type CreateStorefront } from "./storefront";

/** On the App Store the pass is a non-renewing subscription, and each purchase stays in the history. */
export const appleStorefront: CreateStorefront = (iap) => ({
  transactionIdOf: (purchase) => purchase.id,

  isRefunded: (purchase) => "revocationDateIOS" in purchase && typeof purchase.revocationDateIOS === "number",

  // A refund never reaches the listener, and only the full history shows it.
  listPasses: async () => passesIn(await iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false })),

  finish: (purchase) => iap.finishTransaction({ purchase, isConsumable: false }),

  requestPass: async () =>
    passesIn(await iap.requestPurchase({ type: "in-app", request: { apple: { sku: PASS_PRODUCT_ID } } })),
});
