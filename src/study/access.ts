import { allowanceAfter, type Allowance } from "@/rules/allowance";
import { isTimed } from "@/rules/exam";
import { passStanding, type PassStanding } from "@/rules/pass";
import { putWork } from "@/storage/outbox";
import { listPurchases } from "@/storage/pass-ledger";
import type { Attempt, Sighting } from "@/storage/schema";
import { freeSightingCounts, unseenAmong } from "@/storage/sightings";
import { view, type UseCaseContext } from "./study";

export interface Access {
  pass: PassStanding;
  hasPass: boolean;
  allowance: Allowance;
}

export async function readAccess({ sql, now, today }: UseCaseContext): Promise<Access> {
  const pass = passStanding((await listPurchases(sql)).at(-1)?.purchasedAt ?? null, now);
  const seen = await freeSightingCounts(sql, today);
  return { pass, hasPass: pass.kind === "active", allowance: allowanceAfter(seen.today, seen.inAll) };
}

export const loadAccess = view(readAccess);

/** The free allowance has no room for the new questions that are needed. */
export interface Shortfall {
  needed: number;
  allowance: Allowance;
}

/**
 * The one gate before any question is shown. Records the new ones as seen, or, when a free student
 * has no room for them all, records none and returns the shortfall.
 */
export async function admitQuestions(
  context: UseCaseContext,
  attempt: Pick<Attempt, "kind" | "startedWithPass">,
  questionIds: string[],
): Promise<Shortfall | null> {
  const unseen = await unseenAmong(context.sql, questionIds);
  if (unseen.length === 0) return null;
  const { hasPass, allowance } = await readAccess(context);
  const isPaid = hasPass || (isTimed(attempt.kind) && attempt.startedWithPass);
  const kind: Sighting["kind"] = attempt.kind === "diagnostic" ? "diagnostic" : isPaid ? "paid" : "free";
  if (kind === "free" && unseen.length > allowance.leftToday) return { needed: unseen.length, allowance };
  await putWork(
    context.sql,
    "sightings",
    unseen.map((questionId) => ({ questionId, kind, firstSeenOn: context.today, firstSeenAt: context.now })),
  );
  return null;
}
