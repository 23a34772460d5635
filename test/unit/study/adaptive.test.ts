import { questionIdsOf } from "@/catalog/catalog";
import type { QuestionFacts } from "@/catalog/types";
import { putWork } from "@/storage/outbox";
import { loadRunnerData } from "@/study/attempt-view";
import { abandonAttempt } from "@/study/finish";
import { loadProgress } from "@/study/progress";
import { startAdaptive } from "@/study/start";
import { command } from "@/study/study";
import { createFixtureCatalog } from "../../fixtures/catalog";
import {
  answerQuestions,
  BLANK,
  getAttemptId,
  loadAttemptRow,
  loadQuestionIds,
  repeatAnswer,
  RIGHT,
  runDrill,
  WRONG,
  type AnswerInput,
} from "./support/attempts";
import { createTestStudy, loadAllowance, type TestStudy } from "./support/test-study";

let study: TestStudy;

beforeEach(async () => {
  study = await createTestStudy({ hasPass: true });
});

/** Marks every drill question as seen, except those that match `isUnseen`. */
const markPoolSeen = command(
  ({ sql, catalog, now, today }, isUnseen: (question: QuestionFacts) => boolean) => {
    const seen = catalog
      .forms("middle", "drill")
      .flatMap(questionIdsOf)
      .flatMap((id) => catalog.facts(id) ?? [])
      .filter((question) => !isUnseen(question));
    return putWork(
      sql,
      "sightings",
      seen.map(({ id }) => ({ questionId: id, kind: "paid" as const, firstSeenOn: today, firstSeenAt: now })),
    );
  },
);

/** Resolves to the questions shown: the first one, then one after each answer. */
async function runAdaptive(answers: AnswerInput[]): Promise<QuestionFacts[]> {
  const attemptId = getAttemptId(await startAdaptive(study, "middle"));
  await answerQuestions(study, attemptId, answers);
  return (await loadQuestionIds(study, attemptId)).flatMap((id) => study.catalog.facts(id) ?? []);
}

const getDifficulties = (questions: QuestionFacts[]) => questions.map((question) => question.difficulty);

test("ruling 28: from difficulty 3, R R R R W R blank R gives 3 4 4 5 4 4 4 4", async () => {
  const [first, ...later] = getDifficulties(
    await runAdaptive([RIGHT, RIGHT, RIGHT, RIGHT, WRONG, RIGHT, BLANK, RIGHT]),
  );
  expect(first).toBe(3);
  expect(later).toEqual([3, 4, 4, 5, 4, 4, 4, 4]);
});

test.each([
  { answers: [WRONG, WRONG, WRONG, RIGHT, RIGHT], expected: [3, 2, 1, 1, 1, 2] },
  { answers: [...repeatAnswer(RIGHT, 6), WRONG], expected: [3, 3, 4, 4, 5, 5, 5, 4] },
])("ruling 28: difficulty is clamped to 1–5: $expected", async ({ answers, expected }) => {
  expect(getDifficulties(await runAdaptive(answers))).toEqual(expected);
});

test("ruling 28: it takes the nearest difficulty that has unseen questions", async () => {
  await markPoolSeen(study, ({ difficulty }) => difficulty === 1 || difficulty === 4);
  expect(getDifficulties(await runAdaptive([]))).toEqual([4]);
});

test("ruling 28: it prefers the passage that is already open", async () => {
  await markPoolSeen(study, ({ passageId }) => passageId !== null);
  const questions = await runAdaptive([WRONG, WRONG, WRONG]);
  expect(getDifficulties(questions)).toEqual([3, 2, 1, 1]);
  expect(new Set(questions.map((question) => question.passageId)).size).toBe(1);
});

test("ruling 28: it never takes a test's questions, even when the pool is exhausted", async () => {
  await markPoolSeen(study, () => false);
  const shownIds = (await runAdaptive(repeatAnswer(BLANK, 9))).map((question) => question.id);
  expect(shownIds).toHaveLength(10);
  expect(study.catalog.forms("middle", "drill").flatMap(questionIdsOf)).toEqual(
    expect.arrayContaining(shownIds),
  );
});

test("ruling 28: an exhausted pool gives labelled redos, which need no allowance", async () => {
  const catalog = createFixtureCatalog();
  const listForms: typeof catalog.forms = (level, kind) =>
    catalog.forms(level, kind).filter((form) => form.kind !== "drill" || form.id === "middle-fractions-1");
  study = await createTestStudy({ catalog: { ...catalog, forms: listForms } });
  await runDrill(study, "middle-fractions-1");
  expect((await loadAllowance(study)).leftToday).toBe(0);
  const attemptId = getAttemptId(await startAdaptive(study, "middle"));
  expect((await loadRunnerData(study, attemptId)).isRedo).toBe(true);
});

test("ruling 28: a finished session is not a test score", async () => {
  const attemptId = getAttemptId(await startAdaptive(study, "middle"));
  await answerQuestions(study, attemptId, [RIGHT]);
  await abandonAttempt(study, { attemptId, sectionIndex: 0 });
  expect((await loadAttemptRow(study, attemptId)).state).toBe("finished");
  expect((await loadProgress(study, "middle", 10)).tests).toEqual([]);
});
