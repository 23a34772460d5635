import { questionIdsOf } from "@/catalog/catalog";
import { allowanceAfter, FREE_IN_ALL, type Allowance } from "@/rules/allowance";
import { isTimed } from "@/rules/exam";
import { passStanding, type PassStanding } from "@/rules/pass";
import { putWork } from "@/storage/outbox";
import { listPurchases } from "@/storage/pass-ledger";
import type { Attempt, Sighting } from "@/storage/schema";
import { freeSightingCounts, unseenAmong } from "@/storage/sightings";
import { ownOpenTest } from "./own-attempts";
import { view, type UseCaseContext } from "./study";

export interface Access {
  pass: PassStanding;
  hasPass: boolean;
  allowance: Allowance;
}

/** The unseen questions of an open free test. They are reserved from the total, so that it can be finished. */
async function countReservedQuestions(context: UseCaseContext): Promise<number> {
  const test = await ownOpenTest(context);
  return test && !test.startedWithPass ? (await unseenAmong(context.sql, questionIdsOf(test))).length : 0;
}

export async function readAccess(context: UseCaseContext): Promise<Access> {
  const { sql, now, today } = context;
  const pass = passStanding((await listPurchases(sql)).at(-1)?.purchasedAt ?? null, now);
  const seen = await freeSightingCounts(sql, today);
  const allowance = allowanceAfter(seen.today, seen.inAll + (await countReservedQuestions(context)));
  return { pass, hasPass: pass.kind === "active", allowance };
}

/** A timed test may use its reservation, even if another device has since reached the total. */
async function readTestAllowance(context: UseCaseContext): Promise<Allowance> {
  const seen = await freeSightingCounts(context.sql, context.today);
  const unreservedTotal = FREE_IN_ALL - (await countReservedQuestions(context));
  return allowanceAfter(seen.today, Math.min(seen.inAll, unreservedTotal));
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
  const access = await readAccess(context);
  const allowance = isTimed(attempt.kind) ? await readTestAllowance(context) : access.allowance;
  const isPaid = access.hasPass || (isTimed(attempt.kind) && attempt.startedWithPass);
  const kind: Sighting["kind"] = attempt.kind === "diagnostic" ? "diagnostic" : isPaid ? "paid" : "free";
  if (kind === "free" && unseen.length > allowance.leftToday) return { needed: unseen.length, allowance };
  await putWork(
    context.sql,
    "sightings",
    unseen.map((questionId) => ({ questionId, kind, firstSeenOn: context.today, firstSeenAt: context.now })),
  );
  return null;
}
