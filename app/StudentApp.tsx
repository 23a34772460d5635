import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/hooks/services";
import { SettingsContext, StudentProfileContext } from "@/hooks/use-study";
import { loadProfile } from "@/study/profile";
import { loadSettings } from "@/study/settings";
import { TextScaleContext } from "@/theme";
import { FirstRun } from "@/features/onboarding/FirstRun";
import { BackgroundTasks } from "./BackgroundTasks";
import { DatabaseErrorScreen } from "./ErrorScreens";
import { SaveErrorLayout } from "./SaveErrorLayout";
import { StackNavigator } from "./StackNavigator";

/** Shows onboarding until a profile exists, and the navigator afterwards. */
export function StudentApp() {
  const { study } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ["student"],
    queryFn: async () => ({ profile: await loadProfile(study), settings: await loadSettings(study) }),
  });
  if (!data) return error && <DatabaseErrorScreen error={error} onRetry={() => void refetch()} />;
  const { profile, settings } = data;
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
