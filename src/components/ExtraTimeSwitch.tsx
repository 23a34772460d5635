import { useSettings, useStudyMutation } from "@/hooks/use-study";
import { EXTRA_TIME_FACTOR } from "@/rules/deadlines";
import { updateSettings } from "@/study/settings";
import { SwitchRow } from "./kit";

export function ExtraTimeSwitch() {
  const changeSettings = useStudyMutation(updateSettings);
  return (
    <SwitchRow
      icon="add-circle"
      title="Extra time"
      detail={`${EXTRA_TIME_FACTOR} times, if you will have it on test day`}
      value={useSettings().extraTime}
      onChange={(extraTime) => changeSettings({ extraTime })}
    />
  );
}
