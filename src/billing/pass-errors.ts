import type { ErrorCode } from "expo-iap";
import type { BuyOutcome } from "./pass-store";

export const PASS_MESSAGES = {
  unreachable: "We can't reach the store. Check your connection and try again.",
  notAllowed: "Purchases aren't available on this device. Ask a parent to check its settings.",
  notForSale: "The pass isn't in the store right now. Please try again later.",
  notSaved: "We couldn't save your pass on this device. Restore your purchase to try again.",
  alreadyEnded: "The store sent a pass that has ended. Check this device's date, then try again.",
  stopped: "That was canceled. Nothing has changed.",
  unknown: "The store couldn't finish that. Please try again.",
} as const;

/** An error whose message is written for a student. */
export class PassError extends Error {
  constructor(reason: keyof typeof PASS_MESSAGES, cause?: unknown) {
    super(PASS_MESSAGES[reason], { cause });
  }
}

/** Offline, the App Store fails a price lookup with `query-product`. */
const CONNECTION_CODES = [
  "network-error",
  "query-product",
  "init-connection",
  "not-prepared",
  "service-disconnected",
  "service-error",
  "service-timeout",
] as const;

/** Listeners deliver plain objects and promises reject with Errors; both carry a code. */
const hasCode = (error: unknown, ...codes: `${ErrorCode}`[]): boolean =>
  typeof error === "object" && error !== null && "code" in error && codes.some((code) => code === error.code);

export function toPassError(error: unknown): PassError {
  if (error instanceof PassError) return error;
  if (hasCode(error, "user-cancelled")) return new PassError("stopped", error);
  if (hasCode(error, "iap-not-available", "billing-unavailable")) return new PassError("notAllowed", error);
  if (hasCode(error, "sku-not-found", "item-unavailable")) return new PassError("notForSale", error);
  if (hasCode(error, ...CONNECTION_CODES)) return new PassError("unreachable", error);
  return new PassError("unknown", error);
}

export function outcomeOfError(error: unknown): BuyOutcome {
  if (hasCode(error, "user-cancelled")) return { kind: "cancelled" };
  if (hasCode(error, "deferred-payment", "pending")) return { kind: "pending" };
  return { kind: "failed", message: toPassError(error).message };
}
