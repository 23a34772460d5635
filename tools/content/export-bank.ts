import { sectionOfSkill, SKILLS, TOPIC_IDS, TOPICS } from "@/catalog/topics";
import type { WorkedExample } from "@/catalog/types";
import { shardIdOf } from "./bank";
import { assembleForms } from "./forms";
import { plainBlocks, plainSpans } from "./plain-text";
import { keyIndexOf, liveQuestions, type LessonFile, type QuestionFile, type Sources } from "./source";

const exportQuestions = (file: QuestionFile, blind: boolean) =>
  liveQuestions([file]).map((question) => ({
    id: question.id,
    level: question.level,
    section: sectionOfSkill(question.skill),
    topicId: SKILLS[question.skill].topicId,
    skillId: question.skill,
    passageId: file.passage && shardIdOf(file),
    difficulty: question.difficulty,
    stem: plainBlocks(question.stem),
    choices: question.choices.map((choice) => plainSpans(choice.spans)),
    ...(!blind && {
      correctIndex: keyIndexOf(question),
      notes: question.choices.map((choice) => plainSpans(choice.note)),
      steps: question.steps.map(plainSpans),
    }),
  }));

function exportPassages(file: QuestionFile) {
  if (!file.passage) return [];
  const { title, body } = file.passage;
  const questionIds = liveQuestions([file]).map((question) => question.id);
  return [{ id: shardIdOf(file), level: file.level, title, body: plainBlocks(body), questionIds }];
}

function exportExample({ problem, steps, answer }: WorkedExample, blind: boolean): string {
  if (blind) return plainBlocks(problem);
  return [plainBlocks(problem), ...steps.map(plainSpans), `Answer: ${plainSpans(answer)}`].join("\n");
}

const exportLesson = ({ id, groupId, skillId, levels, title, body, examples, recap, free }: LessonFile, blind: boolean) => ({
  id, groupId, topicId: skillId && SKILLS[skillId].topicId, skillId, levels, title, free,
  body: plainBlocks(body),
  examples: examples.map((example) => exportExample(example, blind)),
  ...(!blind && { recap: plainBlocks(recap) }),
});

/** The bank with rich text as plain strings. `blind` omits keys, notes, steps, answers and recaps. */
export const exportBank = ({ questionFiles, lessons }: Sources, { blind }: { blind: boolean }) => ({
  topics: TOPIC_IDS.map((id) => ({ id, ...TOPICS[id] })),
  questions: questionFiles.flatMap((file) => exportQuestions(file, blind)),
  passages: questionFiles.flatMap(exportPassages),
  lessons: lessons.map((lesson) => exportLesson(lesson, blind)),
  forms: assembleForms(questionFiles),
});
