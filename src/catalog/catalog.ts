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
  TestForm,
} from "./types";

/** Enough for the sections of a test, while memory stays flat however much of the bank is opened. */
const MAX_CACHED_SHARDS = 24;

export const questionIdsOf = ({ sections }: { sections: readonly { questionIds: string[] }[] }): string[] =>
  sections.flatMap((section) => section.questionIds);

export const getTotalMinutes = ({ sections }: Pick<TestForm, "sections">): number =>
  sumOf(sections, (section) => section.minutes);

export function createCatalog({ index, shards }: ContentBundle) {
  const facts = new Map<string, QuestionFacts>();
  for (const { id: shardId, level, hasPassage, questions } of index.shards) {
    for (const [id, skillId, difficulty, correctIndex] of questions) {
      const { topicId } = SKILLS[skillId];
      const passageId = hasPassage ? shardId : null;
      facts.set(id, {
        id,
        shardId,
        level,
        section: sectionOfSkill(skillId),
        topicId,
        skillId,
        passageId,
        difficulty,
        correctIndex,
      });
    }
  }
  const forms = new Map(index.forms.map((form) => [form.id, form]));
  const lessons = new Map(index.lessons.map((lesson) => [lesson.id, lesson]));
  const shardCache = new LRUCache<string, object>({ max: MAX_CACHED_SHARDS });

  function loadShard(shardId: string): object {
    const loadPacked = shards[shardId];
    if (!loadPacked) throw new Error(`shardId "${shardId}" is not in the content bundle.`);
    const shard = shardCache.get(shardId) ?? (unpackShard(loadPacked()) as object);
    shardCache.set(shardId, shard);
    return shard;
  }

  return {
    keysVersion: index.keysVersion,
    /** Undefined for a question that only a newer version of the app has. */
    facts: (id: string) => facts.get(id),
    question(id: string): Question | undefined {
      const known = facts.get(id);
      const text = known && (loadShard(known.shardId) as QuestionShard).questions[id];
      return text && { ...known, ...text };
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
