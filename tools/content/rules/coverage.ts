import path from "node:path";
import { SKILL_IDS, SKILLS, STRATEGY_LESSON_IDS, TOPIC_IDS } from "@/catalog/topics";
import { EXAM_LEVELS, type ExamLevel, type FormKind } from "@/rules/exam";
import { assembleForms } from "../forms";
import { CONTENT_ROOT } from "../ledgers";
import { problemAt, type Problem } from "../problem";
import { getCards, getPromptPairs, indexSynonymQuestions, liveQuestions, type LessonFile, type Sources } from "../source";
import { faultsWhere } from "./shape";

const DIFFICULTIES = [1, 2, 3, 4, 5];
const FREE_PROMPT_PAIR_COUNT = 2;

/** Lessons and roots are counted over the whole bank, and the rest per level. */
const MIN_COUNTS = {
  questions: 1350,
  passages: 60,
  diagnostics: 1,
  "full tests": 5,
  "mini tests": 4,
  "word cards": 500,
  "prompt pairs": 20,
  lessons: 78,
  "lessons with a figure": 25,
  "root cards": 80,
};

const checkMinCount = (subject: keyof typeof MIN_COUNTS, count: number): string[] =>
  faultsWhere([count < MIN_COUNTS[subject], `has ${count} ${subject}, and needs at least ${MIN_COUNTS[subject]}`]);

function findQuestionFaults({ questionFiles }: Sources, level: ExamLevel): string[] {
  const files = questionFiles.filter((file) => file.level === level);
  const questions = liveQuestions(files);
  const passages = new Set(questions.flatMap((question) => question.passage ?? []));
  const forms = assembleForms(files);
  const countForms = (kind: FormKind) => forms.filter((form) => form.kind === kind).length;
  return [
    ...checkMinCount("questions", questions.length),
    ...checkMinCount("passages", passages.size),
    ...checkMinCount("diagnostics", countForms("diagnostic")),
    ...checkMinCount("full tests", countForms("full")),
    ...checkMinCount("mini tests", countForms("mini")),
  ];
}

function findPoolFaults({ questionFiles }: Sources, level: ExamLevel): string[] {
  const drills = assembleForms(questionFiles).filter((form) => form.level === level && form.kind === "drill");
  const levelSkillIds = SKILL_IDS.filter((skillId) => (SKILLS[skillId].onlyAt ?? level) === level);
  const skillIdsWithoutDrill = levelSkillIds.filter((skillId) => !drills.some((drill) => drill.skillId === skillId));

  const poolIds = new Set(drills.flatMap((drill) => drill.sections).flatMap((section) => section.questionIds));
  const pool = liveQuestions(questionFiles).filter((question) => poolIds.has(question.id));
  const difficultyFaults = TOPIC_IDS.flatMap((topicId) => {
    const topicQuestions = pool.filter((question) => SKILLS[question.skill].topicId === topicId);
    const missingDifficulties = DIFFICULTIES.filter((difficulty) => !topicQuestions.some((question) => question.difficulty === difficulty));
    return missingDifficulties.map((difficulty) => `the pool has no ${topicId} question of difficulty ${difficulty}`);
  });
  return [...skillIdsWithoutDrill.map((skillId) => `has no drill for ${skillId}`), ...difficultyFaults];
}

function findLevelLessonFaults(sources: Sources, level: ExamLevel): string[] {
  const lessons = sources.lessons.filter((lesson) => lesson.levels.includes(level));
  const questions = liveQuestions(sources.questionFiles).filter((question) => question.level === level);
  const testedSkillIds = [...new Set(questions.map((question) => question.skill))];
  const skillIdsWithoutLesson = testedSkillIds.filter((skillId) => !lessons.some((lesson) => lesson.skillId === skillId));
  const topicIdsWithoutFreeLesson = TOPIC_IDS.filter((topicId) => !lessons.some((lesson) => lesson.groupId === topicId && lesson.free));
  return [
    ...skillIdsWithoutLesson.map((skillId) => `has no lesson for ${skillId}`),
    ...topicIdsWithoutFreeLesson.map((topicId) => `has no free lesson in ${topicId}`),
  ];
}

function findWordCardFaults(sources: Sources, level: ExamLevel): string[] {
  const terms = new Set(getCards(sources, level).map((card) => card.term));
  const stemsWithoutCard = [...indexSynonymQuestions(sources, level)].filter(([word]) => !terms.has(word));
  return [
    ...checkMinCount("word cards", terms.size),
    ...stemsWithoutCard.map(([word, question]) => `has no card for "${word}", the stem of ${question.id}`),
  ];
}

function findPromptFaults(sources: Sources, level: ExamLevel): string[] {
  const pairs = getPromptPairs(sources, level);
  const freeCount = pairs.filter((pair) => pair.free).length;
  return [
    ...checkMinCount("prompt pairs", pairs.length),
    ...faultsWhere([freeCount !== FREE_PROMPT_PAIR_COUNT, `has ${freeCount} free prompt pairs, and needs exactly ${FREE_PROMPT_PAIR_COUNT}`]),
  ];
}

const hasFigure = ({ body, examples }: LessonFile): boolean =>
  [...body, ...examples.flatMap((example) => example.problem)].some((block) => block.kind === "figure");

function findSharedFaults(sources: Sources): string[] {
  const { lessons } = sources;
  const unavailableIds = Object.values(STRATEGY_LESSON_IDS).filter((id) => !lessons.some((lesson) => lesson.id === id && lesson.free));
  return [
    ...checkMinCount("lessons", lessons.length),
    ...checkMinCount("lessons with a figure", lessons.filter(hasFigure).length),
    ...checkMinCount("root cards", getCards(sources, "roots").length),
    ...unavailableIds.map((id) => `${id} is in STRATEGY_LESSON_IDS, so it must exist and be free`),
  ];
}

const LEVEL_RULES = [findQuestionFaults, findPoolFaults, findLevelLessonFaults, findWordCardFaults, findPromptFaults];

/** Missing content has no file, so each problem is reported at the directory that lacks it. */
export function findCoverageProblems(sources: Sources): Problem[] {
  const createProblems = (directory: string, faults: string[]) => faults.map((fault) => problemAt({ file: directory, line: 1 }, "coverage", fault));
  const levelProblems = EXAM_LEVELS.flatMap((level) => {
    const faults = LEVEL_RULES.flatMap((findFaults) => findFaults(sources, level));
    return createProblems(path.join(CONTENT_ROOT, level), faults);
  });
  return [...createProblems(CONTENT_ROOT, findSharedFaults(sources)), ...levelProblems];
}
