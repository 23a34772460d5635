import { DAY_MS } from "./calendar";

export const PASS_DAYS = 365;

const getPassExpiry = (purchasedAt: number): number => purchasedAt + PASS_DAYS * DAY_MS;

export type PassStanding =
  | { kind: "none" }
  | { kind: "active"; expiresAt: number; daysLeft: number }
  | { kind: "expired"; expiresAt: number };

/** Computed at every use and never stored, so a corrected clock corrects it. */
export function passStanding(newestPurchaseAt: number | null, now: number): PassStanding {
  if (newestPurchaseAt === null) return { kind: "none" };
  const expiresAt = getPassExpiry(newestPurchaseAt);
  return now < expiresAt
    ? { kind: "active", expiresAt, daysLeft: Math.min(PASS_DAYS, Math.ceil((expiresAt - now) / DAY_MS)) }
    : { kind: "expired", expiresAt };
}
