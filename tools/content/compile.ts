import type { ContentIndex, Flashcard, LessonText, PromptPair, QuestionShard, ShardListing } from "@/catalog/types";
import { EXAM_LEVELS, type ExamLevel } from "@/rules/exam";
import { shardIdOf } from "./bank";
import { assembleForms } from "./forms";
import { digest } from "./plain-text";
import { getCards, getPromptPairs, indexSynonymQuestions, keyIndexOf, type LessonFile, type QuestionFile, type Sources } from "./source";

const listingOf = (file: QuestionFile): ShardListing => ({
  id: shardIdOf(file),
  level: file.level,
  hasPassage: file.passage !== null,
  questions: file.questions.map((question) => [question.id, question.skill, question.difficulty, keyIndexOf(question)]),
});

const shardOf = ({ passage, questions }: QuestionFile): QuestionShard => ({
  passage: passage && { title: passage.title, body: passage.body },
  questions: Object.fromEntries(
    questions.map(({ id, stem, choices, steps }) => [
      id,
      { stem, steps, choices: choices.map((choice) => choice.spans), notes: choices.map((choice) => choice.note) },
    ]),
  ),
});

const compileLessonText = ({ body, examples, recap }: LessonFile): LessonText => ({
  body,
  examples: examples.map(({ problem, steps, answer }) => ({ problem, steps, answer })),
  recap,
});

function compileFlashcards(sources: Sources, level: ExamLevel): Flashcard[] {
  const synonymQuestions = indexSynonymQuestions(sources, level);
  const cards = [...getCards(sources, level), ...getCards(sources, "roots")];
  return cards.map(({ id, kind, term, category, definition, example }) => {
    const question = kind === "word" ? synonymQuestions.get(term) : undefined;
    return { id, kind, term, category, definition, example, questionId: question?.id ?? null };
  });
}

const compilePromptPairs = (sources: Sources, level: ExamLevel): PromptPair[] =>
  getPromptPairs(sources, level).map(({ id, free, prompts }) => ({ id, free, prompts }));

/** Splits the bank into the small index that the app reads at launch and the text that it reads on first use. */
export function compileBank(sources: Sources) {
 const { questionFiles, lessons } = sources;
  const listings = questionFiles.map(listingOf);
  const index: ContentIndex = {
    keysVersion: digest(listings, 12),
    shards: listings,
    forms: assembleForms(questionFiles),
    lessons: lessons.map(({ id, title, groupId, skillId, levels, minutes, free }) => ({ id, title, groupId, skillId, levels, minutes, free })),
  };
  const shards = new Map<string, QuestionShard | LessonText | Flashcard[] | PromptPair[]>();
  for (const file of questionFiles) shards.set(shardIdOf(file), shardOf(file));
  for (const lesson of lessons) shards.set(lesson.id, compileLessonText(lesson));
  for (const level of EXAM_LEVELS) {
    shards.set(`flashcards-${level}`, compileFlashcards(sources, level));
    shards.set(`prompts-${level}`, compilePromptPairs(sources, level));
  }
  return { index, shards };
}
