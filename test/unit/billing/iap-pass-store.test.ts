import { PASS_MESSAGES } from "@/billing/pass-errors";
import { daysAgo, listenersDone, NOW, setUpStore } from "./setup";

describe.each(["apple", "google"] as const)("the pass on %s", (name) => {
  it("gives the store's price, or says that the pass isn't on sale", async () => {
    const { iap, store } = setUpStore(name);
    expect(await store.getPrice()).toBe("€44,99");
    iap.onSale = false;
    await expect(store.getPrice()).rejects.toThrow(PASS_MESSAGES.notForSale);
  });

  it("saves a purchase with the store's time and finishes it unconsumed", async () => {
    const { iap, store, savedDates } = setUpStore(name, daysAgo(3));
    expect(await store.buy()).toEqual({ kind: "purchased" });
    expect(await savedDates()).toEqual([NOW]);
    expect(iap.orders).toMatchObject([{ state: "paid", finished: true }]);
  });

  it("finishes nothing until it is saved", async () => {
    const { iap, ledger, store } = setUpStore(name);
    const save = jest.spyOn(ledger, "save").mockRejectedValue(new Error("disk full"));
    expect(await store.buy()).toEqual({ kind: "failed", message: PASS_MESSAGES.notSaved });
    await listenersDone();
    expect(iap.orders).toMatchObject([{ finished: false }]);
    save.mockRestore();
    expect(await store.buy()).toEqual({ kind: "purchased" });
    expect(iap.orders).toMatchObject([{ finished: true }]);
  });

  it("grants a pass that can't be finished, and finishes it at the next check", async () => {
    const { iap, store } = setUpStore(name);
    iap.failingFinishes = Infinity;
    expect(await store.buy()).toEqual({ kind: "purchased" });
    await listenersDone();
    iap.failingFinishes = 0;
    await store.getEntitlement();
    expect(iap.orders).toMatchObject([{ finished: true }]);
  });

  it("grants nothing until a parent approves", async () => {
    const { iap, store, savedDates } = setUpStore(name);
    iap.sheet = "asks-parent";
    expect(await store.buy()).toEqual({ kind: "pending" });
    expect(await store.getEntitlement()).toBeNull();
    iap.approvePending();
    await listenersDone();
    expect(await savedDates()).toEqual([NOW]);
    expect(iap.orders).toMatchObject([{ finished: true }]);
  });

  it.each([
    ["user-cancelled", { kind: "cancelled" }],
    ["network-error", { kind: "failed", message: PASS_MESSAGES.unreachable }],
    ["developer-error", { kind: "failed", message: PASS_MESSAGES.unknown }],
    ["answers-nothing", { kind: "failed", message: PASS_MESSAGES.unknown }],
  ] as const)("grants nothing after %s, and can buy afterward", async (sheet, outcome) => {
    const { iap, store, savedDates } = setUpStore(name);
    iap.sheet = sheet;
    expect(await store.buy()).toEqual(outcome);
    expect(await savedDates()).toEqual([]);
    iap.sheet = "pays";
    expect(await store.buy()).toEqual({ kind: "purchased" });
  });

  it("opens one sheet for a double tap", async () => {
    const { iap, store } = setUpStore(name);
    expect(await Promise.all([store.buy(), store.buy()])).toEqual([
      { kind: "purchased" },
      { kind: "purchased" },
    ]);
    expect(iap.sheetsOpened).toBe(1);
  });

  it("doesn't charge while a pass from another device is running", async () => {
    const { iap, store } = setUpStore(name);
    iap.addOrder({ at: daysAgo(364), finished: true });
    expect(await store.buy()).toEqual({ kind: "purchased" });
    expect(iap.sheetsOpened).toBe(0);
  });

  it("sells a new pass after expiry and keeps the old record", async () => {
    const { iap, store, savedDates } = setUpStore(name);
    const old = iap.addOrder({ at: daysAgo(365), finished: true });
    await store.restore();
    expect(old.state).toBe("paid");
    expect(await store.buy()).toEqual({ kind: "purchased" });
    expect(await savedDates()).toEqual([daysAgo(365), NOW]);
  });

  it("restores the original date, ignores other products and prompts only on Restore", async () => {
    const { iap, store } = setUpStore(name);
    iap.addOrder({ productId: "another.product" });
    expect(await store.getEntitlement()).toBeNull();
    expect(iap.restoreCalls).toBe(0);
    iap.addOrder({ at: daysAgo(200), finished: true });
    expect(await store.restore()).toMatchObject({ purchasedAt: daysAgo(200) });
    expect(iap.restoreCalls).toBe(1);
  });

  it("keeps a saved pass through an empty answer, an error and a restriction", async () => {
    const { iap, store, savedDates } = setUpStore(name);
    await store.buy();
    iap.listing = "empty";
    expect(await store.restore()).toMatchObject({ purchasedAt: NOW });
    iap.listing = "rejects";
    await expect(store.getEntitlement()).rejects.toThrow(PASS_MESSAGES.unreachable);
    iap.connection = "restricted";
    await expect(store.restore()).rejects.toThrow(PASS_MESSAGES.notAllowed);
    expect(await savedDates()).toEqual([NOW]);
  });

  it.each(["rejects", "restricted"] as const)("recovers from a first connection: %s", async (connection) => {
    const { iap, store } = setUpStore(name);
    iap.connection = connection;
    expect(await store.buy()).toMatchObject({ kind: "failed" });
    iap.connection = "works";
    expect(await store.buy()).toEqual({ kind: "purchased" });
  });

  it("connects anew after the connection drops", async () => {
    const { iap, store } = setUpStore(name);
    await store.getPrice();
    iap.connected = false;
    await expect(store.getPrice()).rejects.toThrow(PASS_MESSAGES.unreachable);
    expect(await store.getPrice()).toBe("€44,99");
  });
});
