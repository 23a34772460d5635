import type * as ExpoIap from "expo-iap";

/** The calls that the pass needs. The library's verification calls use the network, so they are left out. */
export type IapLibrary = Pick<
  typeof ExpoIap,
  | "initConnection"
  | "purchaseUpdatedListener"
  | "purchaseErrorListener"
  | "fetchProducts"
  | "requestPurchase"
  | "getAvailablePurchases"
  | "finishTransaction"
  | "restorePurchases"
>;
