import { formatMinutesAndSeconds } from "@/lib/format-time";
import { MINUTE_MS } from "@/rules/calendar";
import { INTERSTITIAL_MS, secondsLeft, waitsForTap } from "@/rules/deadlines";
import { keepDraft } from "@/study/answers";
import { abandonAttempt } from "@/study/finish";
import { freshDraft } from "@/study/own-attempts";
import { loadProgress } from "@/study/progress";
import { closeSection, loadRunningSection, startSection, takeBreak } from "@/study/sections";
import { startForm } from "@/study/start";
import { CORRECT_CHOICE, getQuestionId } from "../../fixtures/catalog";
import {
  loadAttemptRow,
  loadDrafts,
  loadJournalPage,
  loadResponses,
  RIGHT,
  runSection,
  saveAnswers,
  startAttempt,
  WRONG,
} from "./support/attempts";
import { createTestStudy, deleteAllData, restartStudy, type TestStudy } from "./support/test-study";

let study: TestStudy;
let attemptId: string;

// Quant runs from 10:00 to 10:30.
beforeEach(async () => {
  study = await createTestStudy({ hasPass: true });
  attemptId = await startAttempt(study, "middle-test-1");
});

const getTarget = (sectionIndex: number) => ({ attemptId, sectionIndex });
const parseTime = (time: string) => Date.parse(`2027-03-01T${time}Z`);
const setTime = (time: string) => study.clock.setTime(`2027-03-01T${time}Z`);

async function loadTimeLeft(): Promise<string | null> {
  const running = await loadRunningSection(study);
  if (!running) return null;
  const minutes = (await loadAttemptRow(study, attemptId)).sections[running.sectionIndex]?.minutes ?? 0;
  return formatMinutesAndSeconds(secondsLeft(running.deadline, minutes * MINUTE_MS, study.clock.now()));
}

async function isWaitingForTap(): Promise<boolean> {
  const { lastSectionEndedAt } = await loadAttemptRow(study, attemptId);
  if (lastSectionEndedAt === null) throw new Error("lastSectionEndedAt is null: no section has closed.");
  return waitsForTap(lastSectionEndedAt, study.clock.now());
}

describe("section deadlines", () => {
  test("ruling 11: Quant, Reading, Verbal and Quant each get a deadline when they start", async () => {
    const countdowns = [];
    for (const sectionIndex of [0, 1, 2, 3]) {
      await startSection(study, getTarget(sectionIndex));
      countdowns.push(`${(await loadRunningSection(study))?.section} ${await loadTimeLeft()}`);
      study.clock.advanceMs(60 * MINUTE_MS);
      await closeSection(study, getTarget(sectionIndex));
    }
    expect(countdowns).toEqual(["quant 30:00", "reading 40:00", "verbal 30:00", "quant 30:00"]);
  });

  test("ruling 11: after an absence from 10:29 to 10:31, Reading starts at 10:31:10 with 40:00", async () => {
    setTime("10:31:00");
    await closeSection(study, getTarget(0));
    expect(await isWaitingForTap()).toBe(false);
    study.clock.advanceMs(INTERSTITIAL_MS);
    await startSection(study, getTarget(1));
    expect(await loadRunningSection(study)).toMatchObject({
      section: "reading",
      deadline: parseTime("11:11:10"),
    });
    expect(await loadTimeLeft()).toBe("40:00");
  });

  test("ruling 11: after three days Quant closes with its answers, and Reading waits", async () => {
    await saveAnswers(study, attemptId, [RIGHT]);
    study.clock.advanceDays(3);
    study = await restartStudy(study);
    await closeSection(study, getTarget(0));
    expect((await loadResponses(study, attemptId))[0]).toMatchObject({
      correct: true,
      answeredOn: "2027-03-01",
    });
    expect(await loadRunningSection(study)).toBeNull();
    expect(await isWaitingForTap()).toBe(true);
  });

  test.each([
    ["10:40:00.000", false],
    ["10:40:00.001", true],
  ])("ruling 11: on returning at %s, waiting for a tap is %s", async (time, expected) => {
    setTime(time);
    await closeSection(study, getTarget(0));
    expect(await isWaitingForTap()).toBe(expected);
  });

  test("ruling 11: the break after Reading lasts 10 minutes and cannot be extended", async () => {
    await runSection(study, attemptId);
    await runSection(study, attemptId);
    await takeBreak(study, getTarget(2));
    setTime("10:05:00");
    await takeBreak(study, getTarget(2));
    expect((await loadAttemptRow(study, attemptId)).breakEndsAt).toBe(parseTime("10:10:00"));
    expect(await loadRunningSection(study)).toBeNull();
  });

  test("ruling 9: starting a running section again does not move its deadline", async () => {
    setTime("10:20:00");
    await startSection(study, getTarget(0));
    expect(await loadTimeLeft()).toBe("10:00");
  });

  test.each([
    ["10:29:59.900", 1],
    ["10:30:00.000", 0],
  ])("ruling 12: writing a draft marked at %s stores %i rows", async (time, expectedCount) => {
    setTime("10:30:05");
    const draft = freshDraft(await loadAttemptRow(study, attemptId), 0, parseTime(time));
    await keepDraft(study, { ...draft, choice: CORRECT_CHOICE }, 0);
    expect(await loadDrafts(study, attemptId)).toHaveLength(expectedCount);
  });

  test("ruling 12: 10:00 left becomes 6:00 after 4 minutes with the screen locked", async () => {
    setTime("10:20:00");
    expect(await loadTimeLeft()).toBe("10:00");
    study.clock.advanceMs(4 * MINUTE_MS);
    expect(await loadTimeLeft()).toBe("6:00");
  });

  test("ruling 12: with the clock set back, the time left does not exceed the section's length", async () => {
    setTime("08:00:00");
    expect(await loadTimeLeft()).toBe("30:00");
  });

  test("ruling 12: with the clock set back, a closed section does not reopen", async () => {
    setTime("10:30:00");
    await closeSection(study, getTarget(0));
    setTime("10:05:00");
    await startSection(study, getTarget(0));
    expect(await loadRunningSection(study)).toBeNull();
  });
});

describe("leaving a test", () => {
  test("ruling 13: the clock runs on after the student leaves and the app is killed", async () => {
    setTime("10:12:00");
    study = await restartStudy(study);
    expect(await startForm(study, "middle-test-1")).toEqual({ kind: "open", attemptId });
    expect(await loadTimeLeft()).toBe("18:00");
  });

  test("ruling 13: abandoned answers reach the journal and topic accuracy, but not test scores", async () => {
    await saveAnswers(study, attemptId, [RIGHT, WRONG]);
    await abandonAttempt(study, getTarget(0));
    expect((await loadJournalPage(study)).entries).toMatchObject([
      { questionId: getQuestionId("middle-test-1", 1) },
    ]);
    expect(await loadProgress(study, "middle", 10)).toMatchObject({
      topics: [{ right: 1, answered: 2 }],
      tests: [],
    });
  });

  test.each(["middle-test-2", "middle-mini-1", "upper-test-1"])(
    "ruling 13: %s cannot start while a timed test is open",
    async (formId) => {
      expect(await startForm(study, formId)).toMatchObject({
        kind: "otherTestOpen",
        attempt: { id: attemptId },
      });
    },
  );

  test("ruling 13: a test abandoned between sections no longer blocks another", async () => {
    await runSection(study, attemptId);
    await abandonAttempt(study, getTarget(1));
    expect((await startForm(study, "middle-test-2")).kind).toBe("open");
  });

  test("ruling 13: a test that is open on another device does not block this one", async () => {
    expect((await startForm({ ...study, deviceId: "tablet" }, "middle-test-2")).kind).toBe("open");
  });

  test.each([
    ["close", () => closeSection(study, getTarget(0))],
    ["abandon", () => abandonAttempt(study, getTarget(0))],
    ["delete", () => deleteAllData(study)],
  ])(
    "ruling 15: %s clears the running section, which the reminder follows, and notifies listeners",
    async (_, runCommand) => {
      expect(await loadRunningSection(study)).toMatchObject({ deadline: parseTime("10:30:00") });
      const listener = jest.fn();
      study.database.onChange(listener);
      await runCommand();
      expect(await loadRunningSection(study)).toBeNull();
      expect(listener).toHaveBeenCalledTimes(1);
    },
  );
});
