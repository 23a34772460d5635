import { passStanding } from "@/rules/pass";
import type { PassLedger, PassPurchase } from "./pass-store";

export const newestPurchase = async (ledger: PassLedger): Promise<PassPurchase | null> =>
  (await ledger.list()).at(-1) ?? null;

export async function hasActivePass(ledger: PassLedger, now: number): Promise<boolean> {
  const newest = await newestPurchase(ledger);
  return passStanding(newest?.purchasedAt ?? null, now).kind === "active";
}
