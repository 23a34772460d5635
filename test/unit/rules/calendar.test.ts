import { execFileSync } from "node:child_process";
import { daysBetween, shiftDay } from "@/rules/calendar";

/** Evaluates `expression` in a child process, because Jest cannot change its own time zone. */
function evaluateInTimeZone(timeZone: string, expression: string): string {
  const modulePath = JSON.stringify(require.resolve("@/rules/calendar"));
  const script = `const { dayOf, localNoon } = require(${modulePath}); ${expression}`;
  const options = { env: { ...process.env, TZ: timeZone }, encoding: "utf8" } as const;
  return execFileSync(process.execPath, ["--require", "tsx/cjs", "--print", script], options).trim();
}

test("ruling 23: picking March 4 at 19:00 in Los Angeles gives 2027-03-04", () => {
  expect(evaluateInTimeZone("America/Los_Angeles", 'dayOf(new Date("2027-03-04T19:00:00-08:00"))')).toBe(
    "2027-03-04",
  );
});

test("ruling 23: a stored day opens on the same day in Los Angeles", () => {
  expect(evaluateInTimeZone("America/Los_Angeles", 'localNoon("2027-03-04").toISOString()')).toBe(
    "2027-03-04T20:00:00.000Z",
  );
});

test.each([
  ["2027-10-01", "2027-11-26", 56],
  ["2028-02-28", "2028-03-01", 2],
  ["2028-01-01", "2027-12-31", -1],
])("ruling 23: %s to %s is %i calendar days", (from, to, dayCount) => {
  expect(daysBetween(from, to)).toBe(dayCount);
  expect(shiftDay(from, dayCount)).toBe(to);
});
