import { createCatalog } from "@/catalog/catalog";
import type { TestForm } from "@/catalog/types";

export const DRILL_COUNT = 40;
export const DRILL_LENGTH = 10;
export const MINI_TEST_ID = "mini";
export const LESSON_IDS = ["lesson-0", "lesson-1"] as const;

export const getDrillId = (drillIndex: number): string => `drill-${drillIndex}`;

function createForm(id: string, kind: TestForm["kind"], sectionLengths: number[]): TestForm {
  const sections = sectionLengths.map((length, sectionIndex) => ({
    section: "quant" as const,
    minutes: 10,
    questionIds: Array.from({ length }, (_, index) => `${id}-s${sectionIndex}-q${index}`),
  }));
  return {
    id,
    kind,
    sections,
    level: "middle",
    title: id,
    skillId: kind === "drill" ? "fractions" : null,
    free: true,
  };
}

const forms = [
  ...Array.from({ length: DRILL_COUNT }, (_, index) =>
    createForm(getDrillId(index), "drill", [DRILL_LENGTH]),
  ),
  createForm(MINI_TEST_ID, "mini", [3, 3]),
];
const questionIds = forms.flatMap((form) => form.sections.flatMap((section) => section.questionIds));

/** The correct choice of every question is index 0. */
export const catalog = createCatalog({
  getPackedShard: () => undefined,
  index: {
    keysVersion: "test",
    forms,
    shards: [
      {
        id: "shard",
        level: "middle",
        hasPassage: false,
        questions: questionIds.map((id) => [id, "fractions", 1, 0]),
      },
    ],
    lessons: LESSON_IDS.map((id) => ({
      id,
      title: id,
      groupId: "numbers",
      skillId: "fractions",
      levels: ["middle"],
      minutes: 5,
      free: true,
    })),
  },
});
