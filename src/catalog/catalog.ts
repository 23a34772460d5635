import { LRUCache } from "lru-cache";
import { sumOf } from "@/rules/collections";
import type { ExamLevel, FormKind } from "@/rules/exam";
import { unpackShard } from "./shard-packing";
import { sectionOfSkill, SKILLS } from "./topics";
import type {
  ContentBundle,
  Flashcard,
  LessonText,
  PromptPair,
  Question,
  QuestionFacts,
  QuestionShard,
  ShardListing,
  TestForm,
} from "./types";

/** Enough for the sections of a test, while memory stays flat however much of the bank is opened. */
const MAX_CACHED_SHARDS = 24;

export const questionIdsOf = ({ sections }: { sections: readonly { questionIds: string[] }[] }): string[] =>
  sections.flatMap((section) => section.questionIds);

export const getTotalMinutes = ({ sections }: Pick<TestForm, "sections">): number =>
  sumOf(sections, (section) => section.minutes);

export function createCatalog({ index, getPackedShard }: ContentBundle) {
  const listingsByQuestionId = new Map<string, ShardListing>();
  index.shards.forEach((listing) =>
    listing.questions.forEach((entry) => listingsByQuestionId.set(entry[0], listing)),
  );
  const forms = new Map(index.forms.map((form) => [form.id, form]));
  const lessons = new Map(index.lessons.map((lesson) => [lesson.id, lesson]));
  const shardCache = new LRUCache<string, object>({ max: MAX_CACHED_SHARDS });

  function getFacts(id: string): QuestionFacts | undefined {
    const listing = listingsByQuestionId.get(id);
    const entry = listing?.questions.find(([entryId]) => entryId === id);
    if (!listing || !entry) return undefined;
    const [, skillId, difficulty, correctIndex] = entry;
    return {
      id,
      shardId: listing.id,
      level: listing.level,
      section: sectionOfSkill(skillId),
      topicId: SKILLS[skillId].topicId,
      skillId,
      passageId: listing.hasPassage ? listing.id : null,
      difficulty,
      correctIndex,
    };
  }

  function loadShard(shardId: string): object {
    const packedShard = getPackedShard(shardId);
    if (!packedShard) throw new Error(`shardId "${shardId}" is not in the content bundle.`);
    const shard = shardCache.get(shardId) ?? (unpackShard(packedShard) as object);
    shardCache.set(shardId, shard);
    return shard;
  }

  return {
    keysVersion: index.keysVersion,
    /** Undefined for a question that only a newer version of the app has. */
    facts: getFacts,
    question(id: string): Question | undefined {
      const facts = getFacts(id);
      const text = facts && (loadShard(facts.shardId) as QuestionShard).questions[id];
      return text && { ...facts, ...text };
    },
    passage: (id: string) => (loadShard(id) as QuestionShard).passage,
    form: (id: string) => forms.get(id),
    forms: (level: ExamLevel, kind?: FormKind): TestForm[] =>
      index.forms.filter((form) => form.level === level && (!kind || form.kind === kind)),
    lesson: (id: string) => lessons.get(id),
    lessons: (level: ExamLevel) => index.lessons.filter((lesson) => lesson.levels.includes(level)),
    lessonText: (id: string) => loadShard(id) as LessonText,
    /** The level's words, then the roots and affixes that both levels share. */
    getFlashcards: (level: ExamLevel) => loadShard(`flashcards-${level}`) as Flashcard[],
    getPromptPairs: (level: ExamLevel) => loadShard(`prompts-${level}`) as PromptPair[],
    passageCount: (level: ExamLevel) =>
      index.shards.filter((shard) => shard.level === level && shard.hasPassage).length,
  };
}

export type Catalog = ReturnType<typeof createCatalog>;

/** Whether `question` shows a passage that the question before it did not. */
export const isFirstOfPassage = (
  catalog: Catalog,
  { passageId }: QuestionFacts,
  previousQuestionId = "",
): boolean => passageId !== null && passageId !== catalog.facts(previousQuestionId)?.passageId;
