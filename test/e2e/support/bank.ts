import { contentBundle } from "@/catalog/bundle";
import { createCatalog, questionIdsOf } from "@/catalog/catalog";
import { spokenSpans } from "@/catalog/spoken";
import type { Question } from "@/catalog/types";
import { groupBy } from "@/rules/collections";

export const catalog = createCatalog(contentBundle);

export function getFormQuestions(formId: string): Question[] {
  const form = catalog.form(formId);
  if (!form) throw new Error(`formId "${formId}" is not in the catalog.`);
  return questionIdsOf(form).flatMap((id) => catalog.question(id) ?? []);
}

const keepAlphanumeric = (text: string) => text.replace(/[^a-z0-9]/gi, "");

const questionsByChoices = groupBy(
  contentBundle.index.forms.flatMap((form) => getFormQuestions(form.id)),
  (question) => question.choices.map(spokenSpans).join("|"),
);

/** Identifies a displayed question by its spoken choices and, where those are shared, its spoken stem. */
export function identifyQuestion(spokenChoices: string[], spokenText: string): Question {
  const candidates = questionsByChoices.get(spokenChoices.join("|")) ?? [];
  const isDisplayed = ({ stem }: Question) =>
    stem.every(
      (block) =>
        block.kind !== "paragraph" ||
        keepAlphanumeric(spokenText).includes(keepAlphanumeric(spokenSpans(block.spans))),
    );
  const question = candidates.find(isDisplayed);
  if (!question) throw new Error(`No question matches the choices ${JSON.stringify(spokenChoices)}.`);
  return question;
}
