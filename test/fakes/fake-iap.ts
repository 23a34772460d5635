import type { ErrorCode, Product, Purchase } from "expo-iap";
import type { IapLibrary } from "@/billing/iap-library";
import { PASS_PRODUCT_ID } from "@/billing/pass-store";

type Code = `${ErrorCode}`;
type ErrorListener = Parameters<IapLibrary["purchaseErrorListener"]>[0];

interface Order {
  id: string;
  productId: string;
  at: number;
  state: "pending" | "paid" | "consumed" | "refunded";
  finished: boolean;
}

const storeError = (code: Code) => Object.assign(new Error(`native: ${code}`), { code: code as ErrorCode });

/** expo-iap with one store account behind it, including the ways in which each store misleads. */
export class FakeIap implements IapLibrary {
  orders: Order[] = [];
  connected = false;
  connection: "works" | "rejects" | "restricted" = "works";
  /** What happens on the payment sheet. */
  sheet: "pays" | "asks-parent" | "answers-nothing" | Code = "pays";
  listing: "works" | "empty" | "rejects" = "works";
  requestHangs = false;
  /** How many finishes fail next. On Google Play they resolve all the same. */
  failingFinishes = 0;
  onSale = true;
  sheetsOpened = 0;
  restoreCalls = 0;
  readonly updateListeners = new Set<(purchase: Purchase) => void>();
  readonly errorListeners = new Set<ErrorListener>();

  constructor(
    private readonly store: "apple" | "google",
    private readonly now: () => number,
  ) {}

  addOrder(details: Partial<Order> = {}): Order {
    const id = `order-${this.orders.length + 1}`;
    const order: Order = {
      id,
      productId: PASS_PRODUCT_ID,
      at: this.now(),
      state: "paid",
      finished: false,
      ...details,
    };
    this.orders.push(order);
    return order;
  }

  approvePending(): void {
    for (const order of this.orders.filter(({ state }) => state === "pending")) {
      order.state = "paid";
      this.announce(order);
    }
  }

  purchaseUpdatedListener: IapLibrary["purchaseUpdatedListener"] = (listener) => {
    this.updateListeners.add(listener);
    return { remove: () => void this.updateListeners.delete(listener) };
  };

  purchaseErrorListener: IapLibrary["purchaseErrorListener"] = (listener) => {
    this.errorListeners.add(listener);
    return { remove: () => void this.errorListeners.delete(listener) };
  };

  initConnection: IapLibrary["initConnection"] = async () => {
    if (this.connection === "rejects") throw storeError("init-connection");
    if (this.connection === "restricted") return false;
    if (this.connected) return true;
    this.connected = true;
    if (this.store === "apple") {
      for (const order of this.orders) if (order.state === "paid" && !order.finished) this.announce(order);
    }
    return true;
  };

  fetchProducts: IapLibrary["fetchProducts"] = async ({ skus, type }) => {
    this.requireConnection();
    if (!this.onSale || (this.store === "apple" && type !== "all")) return [];
    return skus
      .filter((id) => id === PASS_PRODUCT_ID)
      .map((id) => ({ id, displayPrice: "€44,99" }) as Product);
  };

  getAvailablePurchases: IapLibrary["getAvailablePurchases"] = async (options) => {
    this.requireConnection();
    if (this.listing === "rejects") throw storeError("service-error");
    if (this.listing === "empty") return [];
    const shown = ["paid"];
    if (this.store === "google") shown.push("pending");
    else if (options?.onlyIncludeActiveItemsIOS === false) shown.push("refunded");
    return this.orders.filter(({ state }) => shown.includes(state)).map((order) => this.toPurchase(order));
  };

  requestPurchase: IapLibrary["requestPurchase"] = async ({ request, type }) => {
    this.requireConnection();
    const sku = this.store === "apple" ? request.apple?.sku : request.google?.skus[0];
    if (sku !== PASS_PRODUCT_ID || (type !== "in-app" && type !== "subs"))
      throw storeError("developer-error");
    this.sheetsOpened++;
    const answer = this.runSheet();
    if (answer === null) return this.store === "apple" ? null : [];
    if (typeof answer === "string") this.errorListeners.forEach((listener) => listener(storeError(answer)));
    else this.announce(answer);
    if (this.requestHangs) return new Promise(() => {});
    if (typeof answer === "string") throw storeError(answer);
    return this.store === "apple" ? this.toPurchase(answer) : [this.toPurchase(answer)];
  };

  finishTransaction: IapLibrary["finishTransaction"] = async ({ purchase, isConsumable }) => {
    this.requireConnection();
    const id = this.store === "apple" ? purchase.id : purchase.purchaseToken;
    const order = this.orders.find((candidate) => candidate.id === id && candidate.state === "paid");
    const fails = this.failingFinishes > 0;
    if (fails) this.failingFinishes--;
    if (fails && this.store === "apple") throw storeError("purchase-error");
    if (fails || !order) return;
    order.finished = true;
    if (this.store === "google" && isConsumable) order.state = "consumed";
  };

  restorePurchases: IapLibrary["restorePurchases"] = async () => {
    this.restoreCalls++;
    await this.getAvailablePurchases();
  };

  private runSheet(): Order | Code | null {
    const owned = this.orders.find(
      ({ state, productId }) => state === "paid" && productId === PASS_PRODUCT_ID,
    );
    if (this.store === "google" && owned) return owned;
    if (this.sheet === "pays") return this.addOrder();
    if (this.sheet === "answers-nothing") return null;
    if (this.sheet !== "asks-parent") return this.sheet;
    const order = this.addOrder({ state: "pending" });
    return this.store === "apple" ? "deferred-payment" : order;
  }

  private requireConnection(): void {
    if (this.connection === "restricted") throw storeError("iap-not-available");
    if (!this.connected) throw storeError("not-prepared");
  }

  private announce(order: Order): void {
    this.updateListeners.forEach((listener) => listener(this.toPurchase(order)));
  }

  private toPurchase({ id, productId, at, state, finished }: Order): Purchase {
    const purchaseState = state === "pending" ? "pending" : "purchased";
    const common = {
      productId,
      transactionDate: at,
      purchaseState,
      store: this.store,
      quantity: 1,
      isAutoRenewing: false,
    } as const;
    return this.store === "apple"
      ? {
          ...common,
          id,
          transactionId: id,
          purchaseToken: "jws",
          revocationDateIOS: state === "refunded" ? this.now() : null,
        }
      : {
          ...common,
          id: state === "pending" ? id : `GPA.${id}`,
          purchaseToken: id,
          isAcknowledgedAndroid: finished,
        };
  }
}
