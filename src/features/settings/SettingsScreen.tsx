import { ExtraTimeSwitch } from "@/components/ExtraTimeSwitch";
import { Chips, ListRow, Page, RowGroup, SwitchRow, TitledGroup } from "@/components/kit";
import { LevelCards } from "@/components/LevelCards";
import { PassRow } from "@/components/PassRow";
import type { RouteProps } from "@/hooks/navigation";
import { useAccess, useSettings, useStudentProfile, useStudyMutation } from "@/hooks/use-study";
import { formatFullDay } from "@/lib/format-time";
import { changeGoal } from "@/study/profile";
import { TEXT_SCALES, updateSettings } from "@/study/settings";
import { DeleteDataRow } from "./DeleteDataRow";
import { SyncSettings } from "./SyncSettings";

const TEXT_SIZE_CHIPS = [
  { value: TEXT_SCALES.standard, label: "Standard" },
  { value: TEXT_SCALES.large, label: "Large" },
  { value: TEXT_SCALES.largest, label: "Largest" },
];

export function SettingsScreen({ navigation }: RouteProps<"Settings">) {
  const { level, testDate } = useStudentProfile();
  const settings = useSettings();
  const { data: access } = useAccess();
  const updateGoal = useStudyMutation(changeGoal);
  const changeSettings = useStudyMutation(updateSettings);
  return (
    <Page title="Settings" onBack={navigation.goBack}>
      <TitledGroup title="Your test" note="Switching level keeps all your work at both levels.">
        <LevelCards value={level} onChange={(newLevel) => updateGoal({ level: newLevel })} />
        <RowGroup>
          <ListRow
            icon="calendar"
            title="Test date"
            detail={testDate ? formatFullDay(testDate) : "No date yet"}
            onPress={() => navigation.navigate("TestDate")}
          />
          <PassRow pass={access?.pass} />
        </RowGroup>
      </TitledGroup>
      <TitledGroup title="Exam tools">
        <RowGroup>
          <ExtraTimeSwitch />
          <SwitchRow
            icon="eye-off"
            title="Hide the timer"
            detail="It comes back with five minutes left"
            value={settings.hideTimer}
            onChange={(hideTimer) => changeSettings({ hideTimer })}
          />
          <SwitchRow
            icon="bulb"
            title="Hints"
            detail="When to guess and when to skip"
            value={settings.showHints}
            onChange={(showHints) => changeSettings({ showHints })}
          />
        </RowGroup>
      </TitledGroup>
      <TitledGroup title="Text size">
        <Chips<number>
          wrap
          label="Text size"
          options={TEXT_SIZE_CHIPS}
          value={settings.textScale}
          onChange={(textScale) => changeSettings({ textScale })}
        />
      </TitledGroup>
      <SyncSettings />
      <RowGroup>
        <ListRow icon="shield-checkmark" title="Privacy" onPress={() => navigation.navigate("Privacy")} />
        <ListRow icon="information-circle" title="About" onPress={() => navigation.navigate("About")} />
      </RowGroup>
      <DeleteDataRow />
    </Page>
  );
}
