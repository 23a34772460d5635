import type { Activity } from "@/catalog/syllabus";
import { startRetries } from "@/study/journal";
import { startRedo, startTopicReview, type RedoOutcome } from "@/study/redo";
import { openRunner, useAppNavigation } from "./navigation";
import { useStudentProfile, useStudyMutation } from "./use-study";

/** Starts or opens study activities from any screen. */
export function useLauncher() {
  const navigation = useAppNavigation();
  const { level } = useStudentProfile();

  function openRedo(outcome: RedoOutcome) {
    if (outcome.kind === "open") openRunner(navigation, outcome.attemptId);
    else navigation.navigate("SeenQuestions");
  }
  const redoQuestions = useStudyMutation(startRedo, openRedo);
  const reviewTopic = useStudyMutation(startTopicReview, openRedo);
  const retryQuestions = useStudyMutation(startRetries, openRedo);

  function openActivity({ kind, id, topicId }: Activity) {
    if (kind === "lesson") navigation.navigate("Lesson", { lessonId: id });
    else if (kind === "form") navigation.navigate("Briefing", { formId: id });
    else if (topicId) reviewTopic(level, topicId);
  }

  return { openActivity, redoQuestions, retryDueQuestions: () => retryQuestions(level) };
}
