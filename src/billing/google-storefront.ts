import type { Purchase } from "expo-iap";
import type { IapLibrary } from "./iap-library";
import { PassError } from "./pass-errors";
import { PASS_PRODUCT_ID } from "./pass-store";
import { isPass, passesIn, type CreateStorefront } from "./storefront";

const FINISH_ATTEMPTS = 3;

/** An order id is missing while a payment is pending and for promo codes; the token never is. */
const tokenOf = (purchase: Purchase): string => purchase.purchaseToken ?? purchase.id;

const isAcknowledged = (purchase: Purchase): boolean =>
  "isAcknowledgedAndroid" in purchase && purchase.isAcknowledgedAndroid === true;

/** The request's promise may never settle, so the first of it and the two listeners decides. */
function openPaymentSheet(iap: IapLibrary): Promise<Purchase[]> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<Purchase[]>((resolve, reject) => {
    subscriptions.push(
      iap.purchaseUpdatedListener((purchase) => {
        if (isPass(purchase)) resolve([purchase]);
      }),
      iap.purchaseErrorListener(reject),
    );
    iap
      .requestPurchase({ type: "in-app", request: { google: { skus: [PASS_PRODUCT_ID] } } })
      .then((answer) => resolve(passesIn(answer)), reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

/** On Google Play the pass is a one-time product, left unconsumed so that it can be restored. */
export const googleStorefront: CreateStorefront = (iap) => {
  const listPasses = async () => passesIn(await iap.getAvailablePurchases());

  /** `finishTransaction` can resolve although it failed, so only a new query counts as proof. */
  async function finishAndConfirm(purchase: Purchase, action: "acknowledge" | "consume"): Promise<void> {
    for (let attempt = 0; attempt < FINISH_ATTEMPTS; attempt++) {
      await iap.finishTransaction({ purchase, isConsumable: action === "consume" });
      const listed = (await listPasses()).find((pass) => tokenOf(pass) === tokenOf(purchase));
      if (!listed || (action === "acknowledge" && isAcknowledged(listed))) return;
    }
    throw new PassError("unknown");
  }

  return {
    transactionIdOf: tokenOf,

    // Google Play only drops a refunded purchase from its list, which looks the same as another account.
    isRefunded: () => false,

    listPasses,

    async finish(purchase) {
      if (!isAcknowledged(purchase)) await finishAndConfirm(purchase, "acknowledge");
    },

    async requestPass(expired) {
      // While the old pass is owned, buying returns it as a success.
      for (const purchase of expired) await finishAndConfirm(purchase, "consume");
      return openPaymentSheet(iap);
    },
  };
};
