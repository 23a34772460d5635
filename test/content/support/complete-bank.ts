import { SKILL_IDS, SKILLS, STRATEGY_LESSON_IDS, sectionOfSkill, type SkillId } from "@/catalog/topics";
import { chunked } from "@/rules/collections";
import { EXAM_LEVELS, type ExamLevel } from "@/rules/exam";
import { GENRES, type CardFile, type DeckId, type LessonFile, type PromptFile, type QuestionFile, type SourcePassage, type Sources } from "../../../tools/content/source";
import { getFirst, loadFiles, loadQuestion, replaceText } from "./harness";
import { FIGURE_BLOCK, LESSON_FILE, LESSON_PATH, SAMPLE_FILES, SYNONYM_FILE } from "./samples";

const samples = loadFiles({ ...SAMPLE_FILES, [LESSON_PATH]: replaceText(LESSON_FILE, "> Half", `${FIGURE_BLOCK}\n\n> Half`) });
const sampleQuestion = loadQuestion(SYNONYM_FILE);

export const createList = <Item>(length: number, createItem: (index: number) => Item): Item[] => Array.from({ length }, (_, index) => createItem(index));

const repeatSkills = (counts: Partial<Record<SkillId, number>>): SkillId[] => SKILL_IDS.flatMap((skillId) => createList(counts[skillId] ?? 0, () => skillId));

/** One question per entry of `skills`, with difficulty rising to 5. */
function createFile(level: ExamLevel, name: string, skills: SkillId[], genre?: SourcePassage["genre"]): QuestionFile {
  const file = `content/${level}/${name}.md`;
  const passage = genre ? { file, line: 1, genre, title: name, body: [] } : null;
  const questions = skills.map((skill, index) => {
    const difficulty = Math.ceil((5 * (index + 1)) / skills.length);
    return { ...sampleQuestion, id: `${level}/${name}/${index}`, file, level, skill, difficulty, passage };
  });
  return { file, line: 1, text: "", words: [], level, passage, questions };
}

const FULL_TEST_SKILLS = {
  middle: { quant: { fractions: 22, equations: 12, area: 10, graphs: 6 }, reading: { details: 22, tone: 18 } },
  upper: { quant: { fractions: 14, equations: 17, area: 12, graphs: 7 }, reading: { details: 18, tone: 22 } },
};

function createFullTest(level: ExamLevel, name: string): QuestionFile[] {
  const { quant, reading } = FULL_TEST_SKILLS[level];
  return [
    ...chunked(repeatSkills(quant), 25).map((skills, index) => createFile(level, `${name}/quant-${index + 1}`, skills)),
    ...chunked(repeatSkills(reading), 5).map((skills, index) => createFile(level, `${name}/reading-${index + 1}`, skills, GENRES[index % GENRES.length])),
    createFile(level, `${name}/synonyms`, repeatSkills({ roots: 30 })),
    createFile(level, `${name}/analogies`, repeatSkills({ "part-kind": 30 })),
  ];
}

const createDiagnostic = (level: ExamLevel): QuestionFile[] => [
  createFile(level, "diagnostic/quant-1", repeatSkills({ fractions: 3, equations: 3, area: 3, graphs: 3 })),
  createFile(level, "diagnostic/reading-1", repeatSkills({ details: 3, tone: 3 }), "story"),
  createFile(level, "diagnostic/synonyms", repeatSkills({ roots: 3 })),
  createFile(level, "diagnostic/analogies", repeatSkills({ "part-kind": 3 })),
];

/** 476 questions: a 10-question drill per skill, then 8-question and 10-question fraction drills for the rest. */
function createPool(level: ExamLevel): QuestionFile[] {
  const skillIds = SKILL_IDS.filter((skillId) => (SKILLS[skillId].onlyAt ?? level) === level);
  const extraDrillSizes = [8, 8, ...createList(46 - skillIds.length, () => 10)];
  return [
    ...skillIds.map((skillId) => createFile(level, `pool/${skillId}-1`, repeatSkills({ [skillId]: 10 }), sectionOfSkill(skillId) === "reading" ? "story" : undefined)),
    ...extraDrillSizes.map((size, index) => createFile(level, `pool/fractions-${index + 2}`, repeatSkills({ fractions: size }))),
  ];
}

const createMiniTest = (level: ExamLevel, number: number): QuestionFile[] =>
  createList(number === 1 ? 2 : 6, (index) => createFile(level, `mini-${number}/reading-${index + 1}`, repeatSkills({ details: 5 }), "story"));

const createQuestionFiles = (level: ExamLevel): QuestionFile[] => [
  ...createDiagnostic(level),
  ...[1, 2, 3, 4, 5].flatMap((number) => createFullTest(level, `test-${number}`)),
  ...[1, 2, 3, 4].flatMap((number) => createMiniTest(level, number)),
  ...createPool(level),
];

function createLessons(): LessonFile[] {
  const lesson = { ...getFirst(samples.lessons), free: true };
  const strategyIds = [...Object.values(STRATEGY_LESSON_IDS), "lesson-strategy-90", "lesson-strategy-91"];
  return [
    ...strategyIds.map((id): LessonFile => ({ ...lesson, id, groupId: "strategy", skillId: null })),
    ...SKILL_IDS.flatMap((skillId) => [1, 2].map((number) => ({ ...lesson, id: `lesson-${skillId}-${number}`, groupId: SKILLS[skillId].topicId, skillId }))),
  ];
}

/** The first card is "linger", the stem of every generated question. */
function createDeck(deckId: DeckId, cardCount: number): CardFile {
  const file = getFirst(samples.cardFiles);
  const card = getFirst(file.cards);
  return { ...file, deckId, cards: [{ ...card }, ...createList(cardCount - 1, (index) => ({ ...card, term: `term ${index}` }))] };
}

function createPromptFile(level: ExamLevel): PromptFile {
  const file = getFirst(samples.promptFiles);
  return { ...file, level, pairs: createList(20, (index) => ({ ...getFirst(file.pairs), free: index < 2 })) };
}

/** A new in-memory bank that meets the `forms` and `coverage` rules. Only its labels and counts are meaningful. */
export const createCompleteBank = (): Sources => ({
  questionFiles: EXAM_LEVELS.flatMap(createQuestionFiles),
  lessons: createLessons(),
  cardFiles: [createDeck("middle", 500), createDeck("upper", 500), createDeck("roots", 80)],
  promptFiles: EXAM_LEVELS.map(createPromptFile),
});
