import { isFirstOfPassage, type Catalog } from "@/catalog/catalog";
import { activityOf, type Activity } from "@/catalog/syllabus";
import { SKILLS, STRATEGY_LESSON_IDS, type SkillId } from "@/catalog/topics";
import { formatCount } from "@/lib/format-text";
import { applyExtraTime } from "@/rules/deadlines";
import { SECONDS_PER_QUESTION } from "@/rules/exam";
import { rankRecommendations, type Recommendation, type TimedAnswer } from "@/rules/pacing";
import { outcomeOf } from "@/rules/scoring";
import { readResults, type AttemptResults } from "./attempt-view";
import { readNextDrillId } from "./next-drill";
import { view, type UseCaseContext } from "./study";

export interface PacedAnswer extends TimedAnswer<SkillId> {
  responseId: string;
  sectionIndex: number;
  position: number;
}

export interface NextStep {
  title: string;
  reason: string;
  activity: Activity;
}

export function getPacedAnswers(catalog: Catalog, { attempt, responses }: AttemptResults): PacedAnswer[] {
  return responses.flatMap((response, index) => {
    const question = catalog.facts(response.questionId);
    if (!question) return [];
    return {
      responseId: response.id,
      sectionIndex: response.sectionIndex,
      position: response.position,
      skillId: question.skillId,
      outcome: response.reached ? outcomeOf(response) : "unreached",
      seconds: response.timeSpentSec,
      paceSeconds: applyExtraTime(SECONDS_PER_QUESTION[question.section], attempt.extraTime),
      startsPassage: isFirstOfPassage(catalog, question, responses[index - 1]?.questionId),
    };
  });
}

function describeRecommendation(recommendation: Recommendation<SkillId>): Omit<NextStep, "activity"> {
  switch (recommendation.kind) {
    case "moveOn": {
      const { timeSinkCount, unreachedCount } = recommendation;
      const reasons = [
        timeSinkCount > 0 && `${formatCount(timeSinkCount, "question")} took far longer than the pace`,
        unreachedCount > 0 && `${formatCount(unreachedCount, "question was", "questions were")} not reached`,
      ];
      return {
        title: "Keep moving through each section",
        reason: `${reasons.filter(Boolean).join(", and ")}.`,
      };
    }
    case "slowDown":
      return {
        title: "Rule out choices before answering",
        reason: `${formatCount(recommendation.rushedCount, "very quick answer was", "very quick answers were")} wrong.`,
      };
    case "practiceSkill":
      return {
        title: `Practice: ${SKILLS[recommendation.skillId].name}`,
        reason: `${formatCount(recommendation.missCount, "question")} missed on this skill.`,
      };
  }
}

const RECOMMENDED_LESSON_IDS = {
  moveOn: STRATEGY_LESSON_IDS.pacing,
  slowDown: STRATEGY_LESSON_IDS.rulingOut,
};

export async function readNextSteps(context: UseCaseContext, attemptId: string): Promise<NextStep[]> {
  const results = await readResults(context, attemptId);
  const steps: NextStep[] = [];
  for (const recommendation of rankRecommendations(getPacedAnswers(context.catalog, results))) {
    const activityId =
      recommendation.kind === "practiceSkill"
        ? await readNextDrillId(context, results.attempt.level, recommendation.skillId)
        : RECOMMENDED_LESSON_IDS[recommendation.kind];
    const activity = activityId && activityOf(context.catalog, activityId);
    if (activity) steps.push({ ...describeRecommendation(recommendation), activity });
  }
  return steps;
}

export const loadNextSteps = view(readNextSteps);
