import * as iap from "expo-iap";
import { Platform } from "react-native";
import { appleStorefront } from "./apple-storefront";
import { googleStorefront } from "./google-storefront";
import { createIapPassStore } from "./iap-pass-store";
import type { CreatePassStore } from "./pass-store";

export const createStorePass: CreatePassStore = (ledger, now) =>
  createIapPassStore(iap, Platform.OS === "ios" ? appleStorefront : googleStorefront, ledger, now);
