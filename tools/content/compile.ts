import type { ContentIndex, LessonText, QuestionShard, ShardListing } from "@/catalog/types";
import { shardIdOf } from "./bank";
import { assembleForms } from "./forms";
import { digest } from "./plain-text";
import { keyIndexOf, type QuestionFile, type Sources } from "./source";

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

/** Splits the bank into the small index that the app reads at launch and the text that it reads on first use. */
export function compileBank({ questionFiles, lessons }: Sources) {
  const listings = questionFiles.map(listingOf);
  const index: ContentIndex = {
    keysVersion: digest(listings, 12),
    shards: listings,
    forms: assembleForms(questionFiles),
    lessons: lessons.map(({ id, title, topicId, skillId, levels, minutes, free }) => ({ id, title, topicId, skillId, levels, minutes, free })),
  };
  const shards = new Map<string, QuestionShard | LessonText>();
  for (const file of questionFiles) shards.set(shardIdOf(file), shardOf(file));
  for (const { id, body, examples } of lessons) shards.set(id, { body, examples });
  return { index, shards };
}
