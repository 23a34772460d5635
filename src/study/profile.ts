import type { ExamLevel } from "@/rules/exam";
import { weekOn, WEEKS_WITHOUT_DATE } from "@/rules/plan-calendar";
import { defaultStamp, editStamp } from "@/rules/stamps";
import { putWork } from "@/storage/outbox";
import { findProfile } from "@/storage/plans";
import type { Profile } from "@/storage/schema";
import { upToDateWeek } from "./plan-upkeep";
import { command, view } from "./study";

/** One fixed id, so that every device's profile is the same row. */
const PROFILE_ID = "student";

export type Goal = Pick<Profile, "level" | "testDate">;

export const loadProfile = view(({ sql }) => findProfile(sql));

export const enroll = command(async (context, goal: Goal) => {
  const { sql, now, deviceId } = context;
  if (await findProfile(sql)) return;
  await putWork(sql, "profiles", [
    { ...goal, id: PROFILE_ID, createdAt: now, updatedAt: defaultStamp(now), deviceId },
  ]);
  await upToDateWeek(context, goal.level);
});

export const changeGoal = command(async (context, change: Partial<Goal>) => {
  const { sql, now, deviceId } = context;
  const profile = await findProfile(sql);
  if (!profile) return;
  await upToDateWeek(context, profile.level);
  const changed = { ...profile, ...change, updatedAt: editStamp(now, profile), deviceId };
  await putWork(sql, "profiles", [changed]);
  // Weeks spent on the other level, or after an old test date, were never due.
  await upToDateWeek(context, changed.level, { countMissedWeeks: false });
});

export const extendPlan = command(async (context, level: ExamLevel) => {
  const { sql, now, today, deviceId } = context;
  const { plan, calendar } = await upToDateWeek(context, level);
  if (calendar.stage !== "weeksUsed") return;
  const weeksWithoutDate = weekOn(plan.startDate, today) - 1 + WEEKS_WITHOUT_DATE;
  await putWork(sql, "plans", [{ ...plan, weeksWithoutDate, updatedAt: editStamp(now, plan), deviceId }]);
  await upToDateWeek(context, level, { countMissedWeeks: false });
});
