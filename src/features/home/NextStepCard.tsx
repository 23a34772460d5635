import { activityOf } from "@/catalog/syllabus";
import { ResumeCard } from "@/components/ResumeCard";
import { RetriesCard } from "@/components/RetriesCard";
import { StepCard } from "@/components/StepCard";
import { useAppNavigation } from "@/hooks/navigation";
import { useCatalog } from "@/hooks/services";
import { useLauncher } from "@/hooks/use-launcher";
import { useStudentProfile, useStudyMutation } from "@/hooks/use-study";
import { STRATEGY_LESSON_IDS } from "@/catalog/topics";
import { checksEachQuestion } from "@/rules/exam";
import { WEEKS_WITHOUT_DATE } from "@/rules/plan-calendar";
import type { HomeData } from "@/study/home";
import { extendPlan } from "@/study/profile";
import { getActivityDisplay } from "./task-display";

/** The single suggested action. The first matching condition wins. */
export function NextStepCard({
  calendar,
  tasks,
  access,
  unfinishedAttempts,
  dueRetryCount,
  pendingDiagnosticId,
}: HomeData) {
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const { level } = useStudentProfile();
  const { openActivity } = useLauncher();
  const addWeeks = useStudyMutation(extendPlan);

  const unfinishedTest = unfinishedAttempts.find((attempt) => !checksEachQuestion(attempt.kind));
  if (unfinishedTest) return <ResumeCard attempt={unfinishedTest} />;

  if (calendar.stage === "datePassed") {
    return (
      <StepCard
        overline="Next step"
        title="Pick a new test date"
        detail="Practice stays open"
        icon="calendar"
        action="Set date"
        onPress={() => navigation.navigate("TestDate")}
      />
    );
  }
  if (calendar.stage === "weeksUsed") {
    return (
      <StepCard
        overline="Next step"
        title={`Plan ${WEEKS_WITHOUT_DATE} more weeks`}
        detail="Built on your work so far"
        icon="calendar"
        action="Add weeks"
        onPress={() => addWeeks(level)}
      />
    );
  }
  const testDayLesson = calendar.stage === "testDay" && activityOf(catalog, STRATEGY_LESSON_IDS.testDay);
  if (testDayLesson)
    return (
      <StepCard
        {...getActivityDisplay(testDayLesson)}
        overline="Good luck"
        action="Read"
        onPress={() => openActivity(testDayLesson)}
      />
    );

  if (pendingDiagnosticId) {
    return (
      <StepCard
        overline="Next step"
        title="Take the diagnostic"
        detail="It fits this plan to you"
        icon="compass"
        action="Start"
        onPress={() => navigation.navigate("Briefing", { formId: pendingDiagnosticId })}
      />
    );
  }
  if (dueRetryCount > 0) return <RetriesCard dueCount={dueRetryCount} />;

  const hasNewQuestions = access.hasPass || access.allowance.leftToday > 0;
  if (unfinishedAttempts[0] && hasNewQuestions) return <ResumeCard attempt={unfinishedAttempts[0]} />;

  const nextActivity = tasks
    .filter((task) => !task.done && task.isPossible)
    .map((task) => task.alternative ?? task.activity)
    .find((activity) => hasNewQuestions || activity.kind !== "form");
  if (nextActivity)
    return (
      <StepCard
        {...getActivityDisplay(nextActivity)}
        overline="Next step"
        action="Start"
        onPress={() => openActivity(nextActivity)}
      />
    );

  return (
    <StepCard
      overline="All done for now"
      title="Learn a few words"
      detail="A few minutes of cards"
      icon="albums"
      tone="verbal"
      action="Open"
      onPress={() => navigation.navigate("Words")}
    />
  );
}
