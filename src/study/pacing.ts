import { isFirstOfPassage, type Catalog } from "@/catalog/catalog";
import { activityOf, drillsOfSkill, type Activity } from "@/catalog/syllabus";
import { SKILLS, STRATEGY_LESSON_IDS, type SkillId } from "@/catalog/topics";
import { formatCount } from "@/lib/format-text";
import { applyExtraTime } from "@/rules/deadlines";
import { SECONDS_PER_QUESTION, type ExamLevel } from "@/rules/exam";
import { getRecommendations, type Recommendation, type TimedAnswer } from "@/rules/pacing";
import { outcomeOf } from "@/rules/scoring";
import { lastFinishedByForm } from "@/storage/attempts";
import { readResults, type AttemptResults } from "./attempt-view";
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

function getActivityId(
  catalog: Catalog,
  level: ExamLevel,
  recommendation: Recommendation<SkillId>,
  finishedFormIds: Set<string>,
): string {
  if (recommendation.kind === "moveOn") return STRATEGY_LESSON_IDS.pacing;
  if (recommendation.kind === "slowDown") return STRATEGY_LESSON_IDS.rulingOut;
  const drillIds = drillsOfSkill(catalog, level, recommendation.skillId).map((drill) => drill.id);
  return drillIds.find((id) => !finishedFormIds.has(id)) ?? drillIds[0] ?? "";
}

export async function readNextSteps(context: UseCaseContext, attemptId: string): Promise<NextStep[]> {
  const { sql, catalog } = context;
  const results = await readResults(context, attemptId);
  const finishedFormIds = new Set((await lastFinishedByForm(sql)).keys());
  return getRecommendations(getPacedAnswers(catalog, results)).flatMap((recommendation) => {
    const activity = activityOf(
      catalog,
      getActivityId(catalog, results.attempt.level, recommendation, finishedFormIds),
    );
    return activity ? { ...describeRecommendation(recommendation), activity } : [];
  });
}

export const loadNextSteps = view(readNextSteps);
