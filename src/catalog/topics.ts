import type { ExamLevel, SectionKind } from "@/rules/exam";

export const TOPICS = {
  numbers: { section: "quant", name: "Numbers" },
  algebra: { section: "quant", name: "Algebra" },
  geometry: { section: "quant", name: "Geometry" },
  data: { section: "quant", name: "Data" },
  ideas: { section: "reading", name: "Ideas and details" },
  craft: { section: "reading", name: "Inference and craft" },
  synonyms: { section: "verbal", name: "Synonyms" },
  analogies: { section: "verbal", name: "Analogies" },
} as const satisfies Record<string, { section: SectionKind; name: string }>;

export type TopicId = keyof typeof TOPICS;
export const TOPIC_IDS = Object.keys(TOPICS) as TopicId[];

export const topicsIn = (section: SectionKind): TopicId[] =>
  TOPIC_IDS.filter((id) => TOPICS[id].section === section);

const skill = (topicId: TopicId, name: string, onlyAt?: ExamLevel) => ({ topicId, name, onlyAt });

/** In teaching order within each topic. */
export const SKILLS = {
  operations: skill("numbers", "Operations and estimation"),
  factors: skill("numbers", "Factors and primes"),
  negatives: skill("numbers", "Negative numbers"),
  fractions: skill("numbers", "Fractions"),
  decimals: skill("numbers", "Decimals and money"),
  percents: skill("numbers", "Percents"),
  ratios: skill("numbers", "Ratios and rates"),
  expressions: skill("algebra", "Expressions and symbols"),
  equations: skill("algebra", "Equations and inequalities"),
  "word-problems": skill("algebra", "Word problems and logic"),
  sequences: skill("algebra", "Sequences"),
  exponents: skill("algebra", "Exponents and roots"),
  quadratics: skill("algebra", "Systems and quadratics", "upper"),
  angles: skill("geometry", "Angles and polygons"),
  area: skill("geometry", "Perimeter, area and circles"),
  solids: skill("geometry", "Solids and transformations"),
  units: skill("geometry", "Units and scale", "middle"),
  coordinates: skill("geometry", "Coordinates and slope"),
  triangles: skill("geometry", "Right and similar triangles", "upper"),
  graphs: skill("data", "Tables and graphs"),
  averages: skill("data", "Averages"),
  probability: skill("data", "Probability and counting"),
  "main-idea": skill("ideas", "Main idea"),
  details: skill("ideas", "Details"),
  "words-in-context": skill("ideas", "Words in context"),
  inference: skill("craft", "Inference"),
  purpose: skill("craft", "Purpose and structure"),
  tone: skill("craft", "Tone"),
  figurative: skill("craft", "Figurative language and poetry"),
  "core-words": skill("synonyms", "Core words"),
  roots: skill("synonyms", "Roots and affixes"),
  "second-meanings": skill("synonyms", "Second meanings"),
  "same-opposite": skill("analogies", "Same, opposite, degree"),
  "part-kind": skill("analogies", "Part, kind, group"),
  "worker-tool": skill("analogies", "Worker, tool, use, place"),
  "cause-trait": skill("analogies", "Cause, trait, lack, order"),
};

export type SkillId = keyof typeof SKILLS;
export const SKILL_IDS = Object.keys(SKILLS) as SkillId[];

export const sectionOfSkill = (id: SkillId): SectionKind => TOPICS[SKILLS[id].topicId].section;

/** Lesson groups that are not topics: they have no questions and no plan items. */
export const EXTRA_LESSON_GROUPS = { strategy: "Test strategy", writing: "Writing sample" } as const;

export type LessonGroupId = TopicId | keyof typeof EXTRA_LESSON_GROUPS;

/** Lessons that coaching links to by id. */
export const STRATEGY_LESSON_IDS = {
  penalty: "lesson-strategy-2",
  rulingOut: "lesson-strategy-3",
  pacing: "lesson-strategy-4",
  testDay: "lesson-strategy-8",
} as const;

export const SECTION_NAMES: Record<SectionKind, string> = {
  quant: "Quantitative",
  reading: "Reading",
  verbal: "Verbal",
};

export const SHORT_SECTION_NAMES: Record<SectionKind, string> = { ...SECTION_NAMES, quant: "Quant" };

export const LEVEL_FACTS: Record<ExamLevel, { name: string; grades: string }> = {
  middle: { name: "Middle Level", grades: "Grades 5–7" },
  upper: { name: "Upper Level", grades: "Grades 8–11" },
};
