import type { ExamLevel } from "@/rules/exam";
import { questionIdsOf, type Catalog } from "./catalog";

export const getContentCounts = (catalog: Catalog, level: ExamLevel) => ({
  questionCount: catalog.forms(level).flatMap(questionIdsOf).length,
  passageCount: catalog.passageCount(level),
  fullTestCount: catalog.forms(level, "full").length,
  miniTestCount: catalog.forms(level, "mini").length,
  lessonCount: catalog.lessons(level).length,
  flashcardCount: catalog.getFlashcards(level).length,
});
