import { SKILLS, TOPIC_IDS } from "@/catalog/topics";
import type { TestForm } from "@/catalog/types";
import { groupBy } from "@/rules/collections";
import { assembleForms } from "../forms";
import { problemAt, type Problem } from "../problem";
import { GENRES, liveQuestions, type QuestionFile, type SourceQuestion } from "../source";
import { faultsWhere } from "./shape";

const FULL_TEST_SECTIONS = "quant 25 in 30, reading 40 in 40, verbal 60 in 30, quant 25 in 30";

/** Questions a full test, in the order of TOPIC_IDS. */
const TOPIC_MIX = { middle: [22, 12, 10, 6, 22, 18, 30, 30], upper: [14, 17, 12, 7, 18, 22, 30, 30] };

const topicOf = (question: SourceQuestion) => SKILLS[question.skill].topicId;

const mixFaults = (questions: SourceQuestion[], wanted: number[]): string[] =>
  TOPIC_IDS.flatMap((topicId, at) => {
    const count = questions.filter((question) => topicOf(question) === topicId).length;
    return faultsWhere([count !== wanted[at], `has ${count} questions on ${topicId}, and needs ${wanted[at]}`]);
  });

function fullTestFaults(form: TestForm, questions: SourceQuestion[]): string[] {
  const sections = form.sections.map(({ section, questionIds, minutes }) => `${section} ${questionIds.length} in ${minutes}`).join(", ");
  const passages = [...new Set(questions.flatMap((question) => question.passage ?? []))];
  const runs = [...groupBy(questions.filter((question) => !question.passage), (question) => question.file).values()];
  const dips = runs.flatMap((run) => run.filter((question, at) => question.difficulty < (run[at - 1]?.difficulty ?? 0)));
  return [
    ...faultsWhere(
      [sections !== FULL_TEST_SECTIONS, `has ${sections}, and needs ${FULL_TEST_SECTIONS}`],
      [passages.length < 7 || passages.length > 8, `has ${passages.length} passages, and needs 7 or 8`],
      [runs.some((run) => run.at(-1)?.difficulty !== 5), "each math section and verbal half must end at difficulty 5"],
    ),
    ...GENRES.filter((genre) => !passages.some((passage) => passage.genre === genre)).map((genre) => `has no ${genre} passage`),
    ...dips.map((question) => `${question.id} is easier than the question before it`),
    ...mixFaults(questions, TOPIC_MIX[form.level]),
  ];
}

function formFaults(form: TestForm, questions: SourceQuestion[]): string[] {
  const count = questions.length;
  const miniSize = form.free ? 10 : 30;
  switch (form.kind) {
    case "full":
      return fullTestFaults(form, questions);
    case "diagnostic":
      return mixFaults(questions, TOPIC_IDS.map(() => 3));
    case "mini":
      return faultsWhere([count !== miniSize, `has ${count} questions, and needs ${miniSize}`]);
    case "drill":
      return faultsWhere([count < 8 || count > 10, `has ${count} questions, and needs 8 to 10`]);
  }
}

export function formProblems(files: QuestionFile[]): Problem[] {
  const unplaced = new Map(liveQuestions(files).map((question) => [question.id, question]));
  const problems = assembleForms(files).flatMap((form) => {
    const questions = form.sections.flatMap((section) => section.questionIds).flatMap((id) => unplaced.get(id) ?? []);
    for (const { id } of questions) unplaced.delete(id);
    const [first] = questions;
    return first ? formFaults(form, questions).map((fault) => problemAt(first, "forms", `${form.id}: ${fault}`)) : [];
  });
  const strays = [...unplaced.values()].map((question) => problemAt(question, "forms", `${question.id}: the file's name and folder place it in no test or drill`));
  return [...problems, ...strays];
}
