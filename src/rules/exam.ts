export const EXAM_LEVELS = ["middle", "upper"] as const;
export type ExamLevel = (typeof EXAM_LEVELS)[number];

export const SECTION_KINDS = ["quant", "reading", "verbal"] as const;
export type SectionKind = (typeof SECTION_KINDS)[number];

/** The exam's pace: 25 questions in 30 minutes, 40 in 40, and 60 in 30. */
export const SECONDS_PER_QUESTION: Record<SectionKind, number> = { quant: 72, reading: 60, verbal: 30 };

export const CHOICE_LETTERS = ["A", "B", "C", "D", "E"] as const;

export type FormKind = "full" | "mini" | "drill" | "diagnostic";
export type AttemptKind = FormKind | "adaptive" | "redo";

export interface FormSection {
  section: SectionKind;
  questionIds: string[];
  minutes: number;
}

/** Timed attempts run against deadlines and end in a score report. */
export const isTimed = (kind: AttemptKind): boolean => kind === "full" || kind === "mini";

/** These close one question at a time and show its worked answer at once. */
export const checksEachQuestion = (kind: AttemptKind): boolean => !isTimed(kind) && kind !== "diagnostic";
