import { PASS_MESSAGES } from "@/billing/pass-errors";
import { createLocalPassStore, localStoreControls } from "../../../dev/local-pass-store";
import { daysAgo, memoryLedger, NOW } from "./setup";

const storage = new Map<string, string>();
Object.defineProperty(globalThis, "localStorage", {
  value: {
    getItem: (key: string) => storage.get(key) ?? null,
    setItem: (key: string, value: string) => storage.set(key, value),
  },
});
beforeEach(() => storage.clear());

function install() {
  const ledger = memoryLedger();
  return { ledger, store: createLocalPassStore(ledger, () => NOW) };
}

it("sells one pass for a double tap and restores it to a new install", async () => {
  const { ledger, store } = install();
  expect(await store.getPrice()).toBe("$39.99");
  await Promise.all([store.buy(), store.buy()]);
  expect(await ledger.list()).toHaveLength(1);
  expect(await install().store.restore()).toMatchObject({ purchasedAt: NOW });
});

it("gives the chosen date to the next purchase only", async () => {
  const { ledger, store } = install();
  localStoreControls.setPurchaseDate(daysAgo(400));
  await store.buy();
  await store.buy();
  expect(await ledger.list()).toMatchObject([{ purchasedAt: daysAgo(400) }, { purchasedAt: NOW }]);
});

it.each([
  ["failing", "failed"],
  ["pending", "pending"],
  ["cancelling", "cancelled"],
] as const)("grants nothing while %s", async (mode, kind) => {
  const { ledger, store } = install();
  localStoreControls.setMode(mode);
  expect(localStoreControls.mode()).toBe(mode);
  expect(await store.buy()).toMatchObject({ kind });
  expect(await ledger.list()).toEqual([]);
  await localStoreControls.approvePending();
  expect(await ledger.list()).toHaveLength(mode === "pending" ? 1 : 0);
});

it("keeps the pass through a failure and removes it on a refund", async () => {
  const { ledger, store } = install();
  await store.buy();
  localStoreControls.setMode("failing");
  await expect(store.restore()).rejects.toThrow(PASS_MESSAGES.unreachable);
  expect(await ledger.list()).toHaveLength(1);
  localStoreControls.setMode("working");
  await localStoreControls.refund();
  expect(await ledger.list()).toEqual([]);
  expect(await store.restore()).toBeNull();
});
