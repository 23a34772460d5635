import type { RichText, Span } from "@/catalog/rich-text";
import type { SkillId } from "@/catalog/topics";
import type { LessonFacts, LessonText, Passage } from "@/catalog/types";
import type { ExamLevel } from "@/rules/exam";
import type { Place } from "./problem";

export const GENRES = ["story", "poem", "science", "history", "humanities", "argument"] as const;

export interface SourcePassage extends Passage, Place {
  genre: (typeof GENRES)[number];
}

export interface SourceChoice {
  spans: Span[];
  note: Span[];
  isKey: boolean;
}

export interface SourceQuestion extends Place {
  id: string;
  level: ExamLevel;
  skill: SkillId;
  difficulty: number;
  order?: "written" | "shuffled";
  retired: boolean;
  passage: SourcePassage | null;
  stem: RichText;
  choices: SourceChoice[];
  steps: Span[][];
  check: string | null;
  /** Choices on which the thesaurus is overruled, each with its reason. */
  exceptions: Record<string, string>;
}

interface SourceText extends Place {
  text: string;
  /** Names and rare words that the spelling check accepts in this file. */
  words: string[];
}

export interface QuestionFile extends SourceText {
  level: ExamLevel;
  passage: SourcePassage | null;
  questions: SourceQuestion[];
}

export interface LessonFile extends SourceText, LessonFacts, LessonText {}

export interface Sources {
  questionFiles: QuestionFile[];
  lessons: LessonFile[];
}

export const keyIndexOf = (question: SourceQuestion): number => question.choices.findIndex((choice) => choice.isKey);

export const liveQuestions = (files: QuestionFile[]): SourceQuestion[] =>
  files.flatMap((file) => file.questions).filter((question) => !question.retired);
