import { appleStorefront } from "@/billing/apple-storefront";
import { googleStorefront } from "@/billing/google-storefront";
import { createIapPassStore } from "@/billing/iap-pass-store";
import type { PassLedger, PassPurchase } from "@/billing/pass-store";
import { FakeIap } from "../../fakes/fake-iap";

export const NOW = Date.parse("2027-01-07T10:00:00Z");
export const daysAgo = (days: number) => NOW - days * 86_400_000;

/** Lets the work that a listener started run to its end. */
export const listenersDone = () => new Promise((resolve) => setImmediate(resolve));

export function memoryLedger(): PassLedger {
  const rows = new Map<string, PassPurchase>();
  return {
    list: async () => [...rows.values()].sort((a, b) => a.purchasedAt - b.purchasedAt),
    save: async (purchase) => void rows.set(purchase.transactionId, purchase),
    revoke: async (transactionId) => void rows.delete(transactionId),
  };
}

export function setUpStore(name: "apple" | "google", deviceNow = NOW) {
  const iap = new FakeIap(name, () => NOW);
  const ledger = memoryLedger();
  const storefront = name === "apple" ? appleStorefront : googleStorefront;
  const store = createIapPassStore(iap, storefront, ledger, () => deviceNow);
  const savedDates = async () => (await ledger.list()).map(({ purchasedAt }) => purchasedAt);
  return { iap, ledger, store, savedDates };
}
