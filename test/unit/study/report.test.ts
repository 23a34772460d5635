import { buildReportSvg } from "@/features/report/report-svg";
import { loadReport } from "@/study/report";
import { repeatAnswer, RIGHT, runDrill, runTest, WRONG } from "./support/attempts";
import { createTestStudy, type TestStudy } from "./support/test-study";

let study: TestStudy;

beforeEach(async () => {
  study = await createTestStudy({ hasPass: true });
});

async function loadRankedTopics() {
  const { strongest, weakest } = await loadReport(study, "middle");
  return { strongest: strongest.map((topic) => topic.name), weakest: weakest.map((topic) => topic.name) };
}

test("ruling 29: the week is today and the six days before", async () => {
  await runDrill(study, "middle-fractions-1", [RIGHT]);
  study.clock.advanceDays(1);
  await runDrill(study, "middle-equations-1", [RIGHT, WRONG]);
  study.clock.advanceDays(6);
  await runTest(study, "middle-mini-2", [repeatAnswer(RIGHT, 4)]);
  expect(await loadReport(study, "middle")).toMatchObject({ weekQuestionCount: 6, weekActiveDayCount: 2 });
});

test('ruling 29: with only the diagnostic, the report says "No test yet" and not 0.00', async () => {
  await runTest(study, "middle-diagnostic", [[RIGHT, WRONG]]);
  const text = buildReportSvg(await loadReport(study, "middle")).replace(/<[^>]+>/g, " ");
  expect(text).toContain("No test yet");
  expect(text).not.toContain("0.00");
});

test("ruling 29: a ranked topic needs three answers", async () => {
  await runDrill(study, "middle-fractions-1", [RIGHT, RIGHT, RIGHT]);
  await runDrill(study, "middle-equations-1", [WRONG, WRONG]);
  expect(await loadRankedTopics()).toEqual({ strongest: ["Numbers"], weakest: [] });
});

test("ruling 29: a single weak topic is ranked only as weakest", async () => {
  await runDrill(study, "middle-fractions-1", [RIGHT, WRONG, WRONG]);
  expect(await loadRankedTopics()).toEqual({ strongest: [], weakest: ["Numbers"] });
});

test("ruling 29: no topic is both strongest and weakest", async () => {
  const answersByTopic = [
    [RIGHT, WRONG, WRONG],
    [RIGHT, RIGHT, RIGHT],
    [WRONG, WRONG, WRONG],
    [RIGHT, RIGHT, WRONG],
  ];
  await runTest(study, "middle-diagnostic", [answersByTopic.flat()]);
  expect(await loadRankedTopics()).toEqual({
    strongest: ["Algebra", "Data"],
    weakest: ["Geometry", "Numbers"],
  });
});

test("ruling 29: a retake is marked", async () => {
  await runTest(study, "middle-mini-2", [[WRONG]]);
  study.clock.advanceDays(1);
  await runTest(study, "middle-mini-2", [[RIGHT]]);
  const report = await loadReport(study, "middle");
  expect(report.tests).toMatchObject([
    { day: "2027-03-02", isRetake: true },
    { day: "2027-03-01", isRetake: false },
  ]);
  expect(buildReportSvg(report)).toMatch(/retake/i);
});

test("ruling 29: a topic at 100% is never weakest", async () => {
  await runDrill(study, "middle-fractions-1", [RIGHT, RIGHT, RIGHT]);
  await runDrill(study, "middle-equations-1", [RIGHT, RIGHT, RIGHT]);
  expect((await loadRankedTopics()).weakest).toEqual([]);
});
