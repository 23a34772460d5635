import type { Purchase } from "expo-iap";
import type { IapLibrary } from "./iap-library";
import { outcomeOfError, PassError, toPassError } from "./pass-errors";
import { PASS_PRODUCT_ID, type BuyOutcome, type PassLedger, type PassStore } from "./pass-store";
import { recordPurchases } from "./record-purchases";
import { hasActivePass, newestPurchase } from "./saved-pass";
import { createStoreConnection } from "./store-connection";
import { isPaid, isPass, isPending, type CreateStorefront } from "./storefront";

/** Listens to the store for as long as the app runs, so it is created once. */
export function createIapPassStore(
  iap: IapLibrary,
  createStorefront: CreateStorefront,
  ledger: PassLedger,
  now: () => number,
): PassStore {
  const storefront = createStorefront(iap);
  const whenConnected = createStoreConnection(iap);
  let buying: Promise<BuyOutcome> | null = null;

  const askStore = <T>(work: () => Promise<T>): Promise<T> =>
    whenConnected(work).catch((error: unknown) => Promise.reject(toPassError(error)));

  async function reconcile(): Promise<Purchase[]> {
    const passes = await storefront.listPasses();
    await recordPurchases(passes, storefront, ledger);
    return passes;
  }

  async function buyPass(): Promise<BuyOutcome> {
    // The App Store would charge again for a pass that is still running, such as one from another device.
    const owned = await reconcile();
    if (await hasActivePass(ledger, now())) return { kind: "purchased" };
    if (owned.some(isPending)) return { kind: "pending" };

    const answer = await storefront.requestPass(owned.filter(isPaid));
    const passes = answer.length > 0 ? answer : await storefront.listPasses();
    await recordPurchases(passes, storefront, ledger);
    if (await hasActivePass(ledger, now())) return { kind: "purchased" };
    if (passes.some(isPending)) return { kind: "pending" };
    throw new PassError(answer.some(isPaid) ? "alreadyEnded" : "unknown");
  }

  // Attached before connecting, which delivers the events that were waiting.
  iap.purchaseUpdatedListener((purchase) => {
    if (!isPass(purchase)) return;
    recordPurchases([purchase], storefront, ledger)
      .then(() => whenConnected(reconcile))
      .catch(() => {
        // Nobody waits on this. The store keeps the purchase, and the next check records it.
      });
  });

  return {
    getPrice: () =>
      askStore(async () => {
        // The default type leaves out Apple's non-renewing subscriptions.
        const products = await iap.fetchProducts({ skus: [PASS_PRODUCT_ID], type: "all" });
        const pass = products?.find((product) => product.id === PASS_PRODUCT_ID);
        if (!pass) throw new PassError("notForSale");
        return pass.displayPrice;
      }),

    // A second tap joins the purchase under way.
    buy: () =>
      (buying ??= whenConnected(buyPass)
        .catch(outcomeOfError)
        .finally(() => {
          buying = null;
        })),

    restore: () =>
      askStore(async () => {
        await iap.restorePurchases();
        await reconcile();
        return newestPurchase(ledger);
      }),

    getEntitlement: () =>
      askStore(async () => {
        await reconcile();
        return newestPurchase(ledger);
      }),
  };
}
