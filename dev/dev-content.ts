import { contentBundle } from "@/catalog/bundle";
import type { ContentBundle, TestForm } from "@/catalog/types";
import { getDevOptions } from "./dev-options";

const SHORT_SECTION_LENGTH = 5;

const createShortTest = (source: TestForm): TestForm => ({
  ...source,
  id: `${source.level}-short-test`,
  title: "Short Test",
  sections: source.sections.map((section) => ({
    ...section,
    questionIds: section.questionIds.slice(0, SHORT_SECTION_LENGTH),
  })),
});

export function getDevContent(): ContentBundle {
  const { hasShortTest, hasContentFault } = getDevOptions();
  const { index, getPackedShard } = contentBundle;
  const shortTests = hasShortTest
    ? index.forms.filter((form) => form.id.endsWith("-test-1")).map(createShortTest)
    : [];
  return {
    index: { ...index, forms: [...index.forms, ...shortTests] },
    getPackedShard: hasContentFault ? () => undefined : getPackedShard,
  };
}
