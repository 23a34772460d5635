import { contentBundle } from "@/catalog/bundle";
import { createCatalog, questionIdsOf } from "@/catalog/catalog";
import type { Span } from "@/catalog/rich-text";
import { splitSentences } from "@/catalog/sentences";
import { lessonsOfSkill, type Activity } from "@/catalog/syllabus";
import { TOPIC_IDS } from "@/catalog/topics";
import { EXAM_LEVELS, type ExamLevel } from "@/rules/exam";
import { abandonAttempt } from "@/study/finish";
import { startTopicReview } from "@/study/redo";
import { startForm } from "@/study/start";
import type { Study } from "@/study/study";
import { BLANK, getAttemptId, loadAttemptRow, repeatAnswer, runTest } from "../study/support/attempts";
import { loadWeeks } from "../study/support/plans";
import { createTestStudy, insertFreeSightings } from "../study/support/test-study";

const catalog = createCatalog(contentBundle);

/** Opens `activity` as the launcher does, and reports whether all of its content is present. */
async function hasContent(study: Study, level: ExamLevel, { kind, id, topicId }: Activity): Promise<boolean> {
  if (kind === "lesson") return catalog.lessonText(id).body.length > 0;
  const outcome =
    kind === "review" && topicId ? await startTopicReview(study, level, topicId) : await startForm(study, id);
  const attemptId = getAttemptId(outcome);
  const questionIds = questionIdsOf(await loadAttemptRow(study, attemptId));
  await abandonAttempt(study, { attemptId, sectionIndex: 0 });
  return (
    questionIds.length > 0 &&
    questionIds.every((questionId) => catalog.question(questionId)?.choices.length === 5)
  );
}

describe.each(EXAM_LEVELS)("%s level", (level) => {
  test("ruling 22: the diagnostic has 3 questions for each topic", () => {
    const topicIds = catalog
      .forms(level, "diagnostic")
      .flatMap(questionIdsOf)
      .map((id) => catalog.facts(id)?.topicId);
    expect(topicIds.sort()).toEqual(TOPIC_IDS.flatMap((id) => [id, id, id]).sort());
  });

  test("ruling 19: the only free timed test is a mini test of 10 questions", () => {
    const freeTests = [...catalog.forms(level, "mini"), ...catalog.forms(level, "full")].filter(
      (form) => form.free,
    );
    expect(freeTests.map((form) => [form.kind, questionIdsOf(form).length])).toEqual([["mini", 10]]);
  });

  test("ruling 28: no question is in two forms, so practice never uses a test's question", () => {
    const questionIds = catalog.forms(level).flatMap(questionIdsOf);
    expect(new Set(questionIds).size).toBe(questionIds.length);
  });

  describe.each([
    { weekCount: 8, testDate: "2027-04-26" },
    { weekCount: 157, testDate: "2030-03-01" },
  ])("a plan of $weekCount weeks", ({ weekCount, testDate }) => {
    /** Every diagnostic question is skipped, so each of the 8 topics has two tasks a week. */
    async function createPlan(hasPass = true) {
      const study = await createTestStudy({ catalog, level, testDate, hasPass });
      await runTest(study, `${level}-diagnostic`, [repeatAnswer(BLANK, 24)]);
      return study;
    }

    async function loadTasks(study: Study) {
      const weeks = await loadWeeks(study, level);
      expect(weeks).toHaveLength(weekCount);
      return weeks.flatMap(({ week, tasks }) => tasks.map((task) => ({ ...task, week })));
    }

    test("ruling 24: every item opens real content", async () => {
      const study = await createPlan();
      const tasks = await loadTasks(study);
      // A task with an unknown refId would be omitted from the plan.
      expect(tasks.filter((task) => task.type !== "test")).toHaveLength(16 * weekCount);
      const emptyIds = [];
      for (const activity of new Map(tasks.map((task) => [task.refId, task.activity])).values())
        if (!(await hasContent(study, level, activity))) emptyIds.push(activity.id);
      expect(emptyIds).toEqual([]);
    });

    test("ruling 24: every lesson of a skill comes before the skill's drills", async () => {
      const refIds = (await loadTasks(await createPlan())).map((task) => task.refId);
      const violations = refIds.flatMap((refId, index) => {
        const skillId = catalog.form(refId)?.skillId;
        return (skillId ? lessonsOfSkill(catalog, level, skillId) : [])
          .filter((lesson) => !refIds.slice(0, index).includes(lesson.id))
          .map((lesson) => `${refId} precedes ${lesson.id}`);
      });
      expect(violations).toEqual([]);
    });

    test("ruling 24: no full test repeats within eight weeks", async () => {
      const tests = (await loadTasks(await createPlan())).filter((task) => task.type === "test");
      expect(tests).toHaveLength(Math.ceil(weekCount / 2));
      const repeats = tests.filter(({ refId, week }) =>
        tests.some((other) => other.refId === refId && other.week < week && week - other.week < 8),
      );
      expect(repeats).toEqual([]);
    });

    test("ruling 26: at the total cap, a free student can still complete every topic task", async () => {
      const study = await createPlan(false);
      await insertFreeSightings(study, 150, "2027-02-01");
      const impossibleTasks = (await loadTasks(study)).filter(
        (task) => task.type !== "test" && !task.isPossible,
      );
      expect(impossibleTasks.map((task) => task.refId)).toEqual([]);
    });
  });
});

test("exam tools: splitting the paragraphs of every passage loses no text", () => {
  const getText = (spans: Span[]) =>
    spans.map((span) => (typeof span === "string" ? span : "tex" in span ? span.tex : span.text)).join("");
  const paragraphs = contentBundle.index.shards
    .flatMap((shard) => (shard.hasPassage ? (catalog.passage(shard.id)?.body ?? []) : []))
    .flatMap((block) => (block.kind === "paragraph" ? [block.spans] : []));
  expect(paragraphs.length).toBeGreaterThan(0);
  expect(paragraphs.map((spans) => getText(splitSentences(spans).flat()))).toEqual(paragraphs.map(getText));
});
