import type { ComponentType } from "react";
import type { StackParams, TabParams } from "@/hooks/navigation";

// Each screen is bundled, but evaluated only on first use.

export const TAB_SCREENS: Record<keyof TabParams, () => ComponentType> = {
  Home: () => require("@/features/home/HomeScreen").HomeScreen,
  Practice: () => require("@/features/practice/PracticeScreen").PracticeScreen,
  Lessons: () => require("@/features/lessons/LessonsScreen").LessonsScreen,
  Journal: () => require("@/features/journal/JournalScreen").JournalScreen,
  Progress: () => require("@/features/progress/ProgressScreen").ProgressScreen,
};

export const STACK_SCREENS: Record<Exclude<keyof StackParams, "Tabs">, () => ComponentType> = {
  Weeks: () => require("@/features/home/WeeksScreen").WeeksScreen,
  SeenQuestions: () => require("@/features/practice/SeenQuestionsScreen").SeenQuestionsScreen,
  Briefing: () => require("@/features/briefing/BriefingScreen").BriefingScreen,
  Runner: () => require("@/features/runner/RunnerScreen").RunnerScreen,
  Results: () => require("@/features/results/AttemptResultsScreen").AttemptResultsScreen,
  Pacing: () => require("@/features/pacing/PacingScreen").PacingScreen,
  Review: () => require("@/features/review/AnswerReviewScreen").AnswerReviewScreen,
  Lesson: () => require("@/features/lessons/LessonScreen").LessonScreen,
  Mistake: () => require("@/features/journal/MistakeScreen").MistakeScreen,
  Words: () => require("@/features/words/WordsScreen").WordsScreen,
  WordReview: () => require("@/features/words/WordReviewScreen").WordReviewScreen,
  Writing: () => require("@/features/writing/WritingScreen").WritingScreen,
  EssayEditor: () => require("@/features/writing/EssayEditorScreen").EssayEditorScreen,
  Essay: () => require("@/features/writing/EssayScreen").EssayScreen,
  Report: () => require("@/features/report/ReportScreen").ReportScreen,
  Pass: () => require("@/features/pass/PassScreen").PassScreen,
  Settings: () => require("@/features/settings/SettingsScreen").SettingsScreen,
  TestDate: () => require("@/features/settings/TestDateScreen").TestDateScreen,
  Privacy: () => require("@/features/settings/PrivacyScreen").PrivacyScreen,
  About: () => require("@/features/settings/AboutScreen").AboutScreen,
};
