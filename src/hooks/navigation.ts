import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = Record<"Home" | "Practice" | "Lessons" | "Journal" | "Progress", undefined>;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Weeks: undefined;
  SeenQuestions: undefined;
  Briefing: { formId: string };
  Runner: { attemptId: string };
  Results: { attemptId: string };
  Pacing: { attemptId: string };
  Review: { attemptId: string; responseId?: string };
  Lesson: { lessonId: string };
  Mistake: { questionId: string };
  Words: undefined;
  WordReview: undefined;
  Writing: undefined;
  EssayEditor: { essayId: string };
  Essay: { essayId: string };
  Report: undefined;
  Pass: undefined;
  Settings: undefined;
  TestDate: undefined;
  Privacy: undefined;
  About: undefined;
};

export type RouteProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<StackParams>>();

/**
 * Opens an attempt in the stack's existing runner, if there is one. A second runner would hold its own copy of the
 * drafts, and the two would overwrite each other.
 */
export function openRunner(navigation: ReturnType<typeof useAppNavigation>, attemptId: string): void {
  navigation.navigate("Runner", { attemptId }, { pop: true });
}
