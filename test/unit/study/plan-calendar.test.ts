import { shiftDay } from "@/rules/calendar";
import { loadHome } from "@/study/home";
import { finishLesson } from "@/study/lessons";
import { changeGoal, extendPlan } from "@/study/profile";
import { startForm } from "@/study/start";
import { runDrill, runTest } from "./support/attempts";
import { loadCalendar, loadSlotTasks, loadTask, loadWeeks } from "./support/plans";
import { createTestStudy, type TestStudy } from "./support/test-study";

const getPlanDay = (dayIndex: number) => shiftDay("2027-03-01", dayIndex);

const createPlan = (dayCount: number) => createTestStudy({ hasPass: true, testDate: getPlanDay(dayCount) });

describe("weeks", () => {
  test("ruling 23: in New York, 2027-10-01 to 2027-11-26 is 56 days and 8 weeks", async () => {
    const study = await createTestStudy({
      timeZone: "America/New_York",
      isoTime: "2027-10-01T23:30:00-04:00",
      testDate: "2027-11-26",
    });
    expect(await loadCalendar(study)).toMatchObject({ startDate: "2027-10-01", daysLeft: 56, totalWeeks: 8 });
  });

  test("ruling 24: weeks are 7-day blocks from the plan's start", async () => {
    const study = await createPlan(21);
    study.clock.advanceDays(6);
    expect((await loadCalendar(study)).week).toBe(1);
    study.clock.advanceDays(1);
    expect((await loadCalendar(study)).week).toBe(2);
    expect((await loadWeeks(study)).map((week) => week.weekStart)).toEqual([
      "2027-03-01",
      "2027-03-08",
      "2027-03-15",
    ]);
  });

  test.each([
    { dayCount: 56, expectedWeeks: [2, 4, 6, 8] },
    { dayCount: 50, expectedWeeks: [2, 4, 6, 8] },
    { dayCount: 49, expectedWeeks: [2, 4, 6, 7] },
    { dayCount: 7, expectedWeeks: [1] },
  ])(
    "ruling 24: a plan of $dayCount days has full tests in weeks $expectedWeeks",
    async ({ dayCount, expectedWeeks }) => {
      const tests = await loadSlotTasks(await createPlan(dayCount), "test");
      expect(tests.map(({ week }) => week)).toEqual(expectedWeeks);
    },
  );

  test("ruling 24: weeks stored while the clock was a year fast are planned again when they start", async () => {
    const study = await createPlan(56);
    study.clock.advanceDays(365);
    await loadHome(study, "middle");
    study.clock.advanceDays(-365);

    await finishLesson(study, "middle", "lesson-fractions");
    study.clock.advanceDays(7);
    await runDrill(study, "middle-fractions-1");
    await runTest(study, "middle-test-1");
    study.clock.advanceDays(14);
    expect(await loadTask(study, "numbers-1")).toMatchObject({ refId: "middle-fractions-2", done: false });
    expect(await loadTask(study, "test")).toMatchObject({ refId: "middle-test-2", done: false });
  });
});

describe("moving the test date", () => {
  test("ruling 25: on day 14, moving from day 56 to day 84 gives week 3 of 12 and keeps past weeks", async () => {
    const study = await createPlan(56);
    await finishLesson(study, "middle", "lesson-fractions");
    study.clock.advanceDays(14);
    const expectedWeeks = (await loadWeeks(study)).slice(0, 3);
    await changeGoal(study, { testDate: getPlanDay(84) });
    expect(await loadCalendar(study)).toMatchObject({ week: 3, totalWeeks: 12, daysLeft: 70 });
    expect((await loadWeeks(study)).slice(0, 3)).toEqual(expectedWeeks);
    expect(expectedWeeks[0]?.tasks[0]).toMatchObject({ refId: "lesson-fractions", done: true });
  });

  test("ruling 25: the current week has a full test only while it is the last", async () => {
    const study = await createPlan(56);
    await changeGoal(study, { testDate: getPlanDay(5) });
    expect(await loadTask(study, "test")).toMatchObject({ refId: "middle-test-1" });
    await changeGoal(study, { testDate: getPlanDay(56) });
    expect(await loadTask(study, "test")).toBeUndefined();
  });

  test("ruling 25: moving the date to today and back adds no test to a past week", async () => {
    const study = await createPlan(56);
    study.clock.advanceDays(21);
    await changeGoal(study, { testDate: getPlanDay(21) });
    await changeGoal(study, { testDate: getPlanDay(56) });
    expect((await loadSlotTasks(study, "test")).map(({ week }) => week)).toEqual([2, 4, 6, 8]);
  });

  test.each([
    { testDayIndex: 14, expectedStage: "testDay" },
    { testDayIndex: 13, expectedStage: "datePassed" },
  ])(
    "ruling 25: on day 14, a test on day $testDayIndex gives $expectedStage and practice stays open",
    async ({ testDayIndex, expectedStage }) => {
      const study = await createPlan(56);
      study.clock.advanceDays(14);
      await changeGoal(study, { testDate: getPlanDay(testDayIndex) });
      expect((await loadCalendar(study)).stage).toBe(expectedStage);
      expect((await startForm(study, "middle-fractions-1")).kind).toBe("open");
    },
  );

  test("ruling 25: three years off gives 157 weeks, and Home runs the same queries as for 8", async () => {
    async function recordHomeStatements(study: TestStudy): Promise<string[]> {
      const query = jest.spyOn(study.connection, "query");
      await loadHome(study, "middle");
      return query.mock.calls.map(([statement]) => statement);
    }
    const study = await createTestStudy({ hasPass: true, testDate: "2030-03-01" });
    expect((await loadCalendar(study)).totalWeeks).toBe(157);
    expect(await recordHomeStatements(study)).toEqual(await recordHomeStatements(await createPlan(56)));
    expect(await study.connection.query("select id from planItems", [])).toHaveLength(8);
  });
});

describe("without a test date", () => {
  test("ruling 25: the end of week 8 offers eight more, once", async () => {
    const study = await createTestStudy();
    study.clock.advanceDays(55);
    expect(await loadCalendar(study)).toMatchObject({ week: 8, totalWeeks: 8, stage: "underway" });
    study.clock.advanceDays(1);
    expect((await loadCalendar(study)).stage).toBe("weeksUsed");
    await Promise.all([extendPlan(study, "middle"), extendPlan(study, "middle")]);
    expect(await loadCalendar(study)).toMatchObject({ week: 9, totalWeeks: 16, stage: "underway" });
  });

  test("ruling 25: an extension after a long absence starts in the current week", async () => {
    const study = await createTestStudy();
    study.clock.advanceDays(140);
    await extendPlan(study, "middle");
    expect(await loadCalendar(study)).toMatchObject({ week: 21, totalWeeks: 28 });
  });
});
