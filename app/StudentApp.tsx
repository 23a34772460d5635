import { useSuspenseQuery } from "@tanstack/react-query";
import { FirstRun } from "@/features/onboarding/FirstRun";
import { useServices } from "@/hooks/services";
import { createStudentQuery, SettingsContext, StudentProfileContext } from "@/hooks/use-study";
import { TextScaleContext } from "@/theme";
import { BackgroundTasks } from "./BackgroundTasks";
import { SaveErrorLayout } from "./SaveErrorLayout";
import { StackNavigator } from "./StackNavigator";

/** Shows onboarding until a profile exists, and the navigator afterwards. */
export function StudentApp() {
  // startApp has cached this query, so it never suspends.
  const { profile, settings } = useSuspenseQuery(createStudentQuery(useServices().study)).data;
  return (
    <SettingsContext value={settings}>
      <TextScaleContext value={settings.textScale}>
        <SaveErrorLayout>
          {profile ? (
            <StudentProfileContext value={profile}>
              <StackNavigator />
            </StudentProfileContext>
          ) : (
            <FirstRun />
          )}
        </SaveErrorLayout>
        <BackgroundTasks />
      </TextScaleContext>
    </SettingsContext>
  );
}
