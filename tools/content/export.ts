import { parseArgs } from "node:util";
import { sectionOfSkill, SKILLS, TOPIC_IDS, TOPICS } from "@/catalog/topics";
import type { WorkedExample } from "@/catalog/types";
import { loadSoundBank, shardIdOf } from "./bank";
import { assembleForms } from "./forms";
import { plainBlocks, plainSpans } from "./plain-text";
import { keyIndexOf, liveQuestions } from "./source";

const { blind } = parseArgs({ options: { blind: { type: "boolean" } } }).values;
const bank = loadSoundBank();

const questions = bank.questionFiles.flatMap((file) =>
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
  })),
);

const passages = bank.questionFiles.flatMap((file) =>
  file.passage
    ? {
        id: shardIdOf(file),
        level: file.level,
        title: file.passage.title,
        body: plainBlocks(file.passage.body),
        questionIds: liveQuestions([file]).map((question) => question.id),
      }
    : [],
);

function formatExample({ problem, steps, answer }: WorkedExample): string {
  if (blind) return plainBlocks(problem);
  return [plainBlocks(problem), ...steps.map(plainSpans), `Answer: ${plainSpans(answer)}`].join("\n");
}

const lessons = bank.lessons.map(({ id, groupId, skillId, levels, title, body, examples, recap, free }) => ({
  id, groupId, topicId: skillId && SKILLS[skillId].topicId, skillId, levels, title, free,
  body: plainBlocks(body),
  examples: examples.map(formatExample),
  ...(!blind && { recap: plainBlocks(recap) }),
}));

const topics = TOPIC_IDS.map((id) => ({ id, ...TOPICS[id] }));

console.log(JSON.stringify({ topics, questions, passages, lessons, forms: assembleForms(bank.questionFiles) }));
