import { PASS_MESSAGES } from "@/billing/pass-errors";
import { daysAgo, listenersDone, NOW, setUpStore } from "./setup";

describe("the App Store", () => {
  it("removes only the refunded pass", async () => {
    const { iap, store, savedDates } = setUpStore("apple");
    iap.addOrder({ at: daysAgo(400), finished: true });
    const current = iap.addOrder({ finished: true });
    expect(await store.getEntitlement()).toMatchObject({ purchasedAt: NOW });
    current.state = "refunded";
    await store.getEntitlement();
    expect(await savedDates()).toEqual([daysAgo(400)]);
  });

  it("hears a purchase that is delivered while connecting", async () => {
    const { iap, store, savedDates } = setUpStore("apple");
    iap.addOrder();
    iap.listing = "empty";
    await store.getPrice();
    await listenersDone();
    expect(await savedDates()).toEqual([NOW]);
  });
});

describe("Google Play", () => {
  it("acknowledges again when a finish failed silently", async () => {
    const { iap, store } = setUpStore("google");
    const order = iap.addOrder();
    iap.failingFinishes = 2;
    await store.getEntitlement();
    expect(order.finished).toBe(true);
  });

  it("opens no sheet when the expired pass can't be consumed", async () => {
    const { iap, store } = setUpStore("google");
    iap.addOrder({ at: daysAgo(400), finished: true });
    iap.failingFinishes = Infinity;
    expect(await store.buy()).toEqual({ kind: "failed", message: PASS_MESSAGES.unknown });
    expect(iap.sheetsOpened).toBe(0);
  });

  it("doesn't take the old purchase for a new one", async () => {
    const { iap, store } = setUpStore("google");
    iap.addOrder({ at: daysAgo(400), finished: true });
    iap.listing = "empty";
    expect(await store.buy()).toEqual({ kind: "failed", message: PASS_MESSAGES.alreadyEnded });
  });

  it("opens no second sheet while a payment is pending", async () => {
    const { iap, store } = setUpStore("google");
    iap.addOrder({ state: "pending" });
    expect(await store.buy()).toEqual({ kind: "pending" });
    expect(iap.sheetsOpened).toBe(0);
  });

  it.each([
    ["pays", "purchased"],
    ["asks-parent", "pending"],
    ["user-cancelled", "cancelled"],
  ] as const)("settles on a listener when the request hangs: %s", async (sheet, kind) => {
    const { iap, store } = setUpStore("google");
    iap.requestHangs = true;
    iap.sheet = sheet;
    expect(await store.buy()).toEqual({ kind });
    expect([iap.updateListeners.size, iap.errorListeners.size]).toEqual([1, 0]);
  });

  it("keeps a refunded pass, since the refund is never stated", async () => {
    const { iap, store } = setUpStore("google");
    const order = iap.addOrder();
    await store.getEntitlement();
    order.state = "refunded";
    expect(await store.getEntitlement()).toMatchObject({ purchasedAt: NOW });
  });
});
