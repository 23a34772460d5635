import type { ExamLevel, FormKind, FormSection, SectionKind } from "@/rules/exam";
import type { RichText, Span } from "./rich-text";
import type { LessonGroupId, SkillId, TopicId } from "./topics";

/** What scoring and planning need of a question, known without loading its text. */
export interface QuestionFacts {
  id: string;
  shardId: string;
  level: ExamLevel;
  section: SectionKind;
  topicId: TopicId;
  skillId: SkillId;
  passageId: string | null;
  difficulty: number;
  correctIndex: number;
}

export interface QuestionText {
  stem: RichText;
  choices: Span[][];
  /** The mistake behind each wrong choice; empty at the key. */
  notes: Span[][];
  steps: Span[][];
}

export type Question = QuestionFacts & QuestionText;

export interface Passage {
  title: string;
  body: RichText;
}

export interface TestForm {
  id: string;
  kind: FormKind;
  level: ExamLevel;
  title: string;
  /** Set on drills. */
  skillId: SkillId | null;
  sections: FormSection[];
  free: boolean;
}

export interface LessonFacts {
  id: string;
  title: string;
  groupId: LessonGroupId;
  /** Null for a lesson on strategy or writing. */
  skillId: SkillId | null;
  levels: ExamLevel[];
  minutes: number;
  free: boolean;
}

export interface WorkedExample {
  problem: RichText;
  steps: Span[][];
  answer: Span[];
}

export interface LessonText {
  body: RichText;
  examples: WorkedExample[];
  recap: RichText;
}

export interface Flashcard {
  id: string;
  kind: "word" | "root";
  term: string;
  /** A word's part of speech, or "root", "prefix" or "suffix". */
  category: string;
  definition: string;
  example: string;
  /** The synonym question whose stem is this word. */
  questionId: string | null;
}

export interface EssayPrompt {
  kind: "story" | "personal" | "general";
  text: string;
}

export interface PromptPair {
  id: string;
  free: boolean;
  prompts: EssayPrompt[];
}

/** The text of one source file. A passage's id is its shard's id. */
export interface QuestionShard {
  passage: Passage | null;
  questions: Record<string, QuestionText>;
}

export interface ShardListing {
  id: string;
  level: ExamLevel;
  hasPassage: boolean;
  questions: [id: string, skillId: SkillId, difficulty: number, correctIndex: number][];
}

export interface ContentIndex {
  /** Changes whenever a key or a topic does, which tells the app to score old answers again. */
  keysVersion: string;
  shards: ShardListing[];
  forms: TestForm[];
  lessons: LessonFacts[];
}

export interface ContentBundle {
  index: ContentIndex;
  /** Takes a shard or lesson id. Returns undefined for an unknown id. */
  getPackedShard(shardId: string): string | undefined;
}
