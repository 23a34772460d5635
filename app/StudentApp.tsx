import { useQueryClient, useSuspenseQuery } from "@tanstack/react-query";
import { useDeferredValue, useEffect } from "react";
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
  const client = useQueryClient();
  const isFirstScreenShown = useDeferredValue(true, false);
  // After a deletion, a cached result would show the deleted work until its refetch finished.
  useEffect(() => {
    if (!profile) client.removeQueries({ type: "inactive" });
  }, [client, profile]);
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
        {isFirstScreenShown && <BackgroundTasks />}
      </TextScaleContext>
    </SettingsContext>
  );
}
