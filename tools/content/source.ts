import type { RichText, Span } from "@/catalog/rich-text";
import { SKILLS, type SkillId } from "@/catalog/topics";
import type { Flashcard, LessonFacts, LessonText, Passage, PromptPair, WorkedExample } from "@/catalog/types";
import { EXAM_LEVELS, type ExamLevel } from "@/rules/exam";
import { plainBlocks, plainSpans } from "./plain-text";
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

export interface SourceText extends Place {
  text: string;
  /** Names and rare words that the spelling check accepts in this file. */
  words: string[];
}

export interface QuestionFile extends SourceText {
  level: ExamLevel;
  passage: SourcePassage | null;
  questions: SourceQuestion[];
}

export interface SourceExample extends WorkedExample, Place {
  /** The lesson's id and the example's number, such as `lesson-fractions-1.2`. */
  id: string;
  /** The items of the bullet list that ends the problem; empty when there is none. */
  options: Span[][];
  check: string | null;
}

export interface LessonFile extends SourceText, LessonFacts, LessonText {
  examples: SourceExample[];
  wordCount: number;
}

export const DECK_IDS = [...EXAM_LEVELS, "roots"] as const;
export type DeckId = (typeof DECK_IDS)[number];

export interface SourceCard extends Omit<Flashcard, "questionId">, Place {}

export interface CardFile extends SourceText {
  deckId: DeckId;
  cards: SourceCard[];
}

export interface SourcePromptPair extends PromptPair, Place {}

export interface PromptFile extends SourceText {
  level: ExamLevel;
  pairs: SourcePromptPair[];
}

export interface Sources {
  questionFiles: QuestionFile[];
  lessons: LessonFile[];
  cardFiles: CardFile[];
  promptFiles: PromptFile[];
}

export const keyIndexOf = (question: SourceQuestion): number => question.choices.findIndex((choice) => choice.isKey);

export const liveQuestions = (files: QuestionFile[]): SourceQuestion[] =>
  files.flatMap((file) => file.questions).filter((question) => !question.retired);

/** The index of the option that is the example's answer, or -1. */
export const getAnswerIndex = ({ options, answer }: SourceExample): number =>
  options.findIndex((option) => plainSpans(option) === plainSpans(answer));

export const getCards = ({ cardFiles }: Sources, deckId: DeckId): SourceCard[] =>
  cardFiles.filter((file) => file.deckId === deckId).flatMap((file) => file.cards);

export const getPromptPairs = ({ promptFiles }: Sources, level: ExamLevel): SourcePromptPair[] =>
  promptFiles.filter((file) => file.level === level).flatMap((file) => file.pairs);

/** The level's live synonym questions, keyed by lowercase stem word. */
export function indexSynonymQuestions({ questionFiles }: Sources, level: ExamLevel): Map<string, SourceQuestion> {
  const questions = liveQuestions(questionFiles).filter((question) => question.level === level && SKILLS[question.skill].topicId === "synonyms");
  return new Map(questions.map((question) => [plainBlocks(question.stem).toLowerCase(), question]));
}

export interface IdentifiedSource extends Place {
  id: string;
}

/** Everything other than questions that stored data refers to by id: lessons, cards and prompt pairs. */
export const getStudyItems = ({ lessons, cardFiles, promptFiles }: Sources): IdentifiedSource[] => [
  ...lessons,
  ...cardFiles.flatMap((file) => file.cards),
  ...promptFiles.flatMap((file) => file.pairs),
];
