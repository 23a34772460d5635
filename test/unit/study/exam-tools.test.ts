import { putEditableRow } from "@/storage/editable-rows";
import { loadHighlights, saveHighlights } from "@/study/highlights";
import { loadReport } from "@/study/report";
import { loadRunningSection, startSection } from "@/study/sections";
import { loadSettings, updateSettings } from "@/study/settings";
import { command } from "@/study/study";
import { loadAttemptRow, runSection, runTest, startAttempt } from "./support/attempts";
import { createTestStudy, restartStudy, type TestStudy } from "./support/test-study";

const EXPECTED_DEFAULTS = { extraTime: false, hideTimer: false, showHints: true, textScale: 1 };

let study: TestStudy;

beforeEach(async () => {
  study = await createTestStudy({ hasPass: true });
});

test("exam tools: hints are on by default, and the other tools are off", async () => {
  expect(await loadSettings(study)).toEqual(EXPECTED_DEFAULTS);
});

test("exam tools: separate changes survive a kill", async () => {
  await updateSettings(study, { showHints: false });
  await updateSettings(study, { textScale: 1.3, hideTimer: true });
  expect(await loadSettings(await restartStudy(study))).toEqual({
    extraTime: false,
    hideTimer: true,
    showHints: false,
    textScale: 1.3,
  });
});

test.each([
  { name: "newerSetting", value: true },
  { name: "textScale", value: "huge" },
])("exam tools: the synced setting $name = $value is ignored", async (row) => {
  const insertSetting = command((context) => putEditableRow(context, "settings", row));
  await insertSetting(study);
  expect(await loadSettings(study)).toEqual(EXPECTED_DEFAULTS);
});

test("exam tools: extra time makes the sections 45, 60, 45 and 45 minutes", async () => {
  await updateSettings(study, { extraTime: true });
  const attempt = await loadAttemptRow(study, await startAttempt(study, "middle-test-1"));
  expect(attempt.sections.map((section) => section.minutes)).toEqual([45, 60, 45, 45]);
  expect(attempt.sectionDeadlines).toEqual([Date.parse("2027-03-01T10:45:00Z")]);
});

test("exam tools: switching extra time on does not lengthen a test in progress", async () => {
  const attemptId = await startAttempt(study, "middle-test-1");
  await updateSettings(study, { extraTime: true });
  await runSection(study, attemptId);
  await startSection(study, { attemptId, sectionIndex: 1 });
  expect((await loadRunningSection(study))?.deadline).toBe(Date.parse("2027-03-01T10:40:00Z"));
});

test("exam tools: the report states extra time after the setting is switched off", async () => {
  await updateSettings(study, { extraTime: true });
  await runTest(study, "middle-mini-2");
  await updateSettings(study, { extraTime: false });
  expect((await loadReport(study, "middle")).tests).toMatchObject([{ extraTime: true }]);
});

test("exam tools: highlights belong to one passage of one attempt", async () => {
  const attemptId = await startAttempt(study, "middle-main-idea-1");
  await saveHighlights(study, attemptId, "passage", [0, 3]);
  expect(await loadHighlights(study, attemptId, "passage")).toEqual([0, 3]);
  expect(await loadHighlights(study, attemptId, "other-passage")).toEqual([]);
  expect(await loadHighlights(study, "other-attempt", "passage")).toEqual([]);
});
