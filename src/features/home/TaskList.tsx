import { Pressable, StyleSheet, View } from "react-native";
import type { Activity } from "@/catalog/syllabus";
import { AppText, Icon, ListRow, RowGroup } from "@/components/kit";
import { useLauncher } from "@/hooks/use-launcher";
import type { ShownTask } from "@/study/plan-view";
import { space, TOUCH_TARGET, usePalette } from "@/theme";
import { getActivityDisplay } from "./task-display";

function FreeAlternativeLink({ activity, onPress }: { activity: Activity; onPress(): void }) {
  const { tones, well } = usePalette();
  const suffix = activity.kind === "form" && activity.topicId ? " drill" : "";
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.alternative, pressed && { backgroundColor: well }]}
    >
      <Icon name="return-down-forward" size={18} color={tones.brand.text} />
      <AppText type="label" color={tones.brand.text} style={styles.label}>
        Free instead: {activity.title}
        {suffix}
      </AppText>
    </Pressable>
  );
}

export function TaskList({ label, tasks }: { label: string; tasks: ShownTask[] }) {
  const { openActivity } = useLauncher();
  return (
    <RowGroup label={label}>
      {tasks.map(({ slot, type, isRepeat, activity, alternative, done, locked }) => (
        <View key={slot}>
          <ListRow
            {...getActivityDisplay(activity, type === "test" && isRepeat)}
            status={done ? "done" : locked ? "locked" : null}
            onPress={() => openActivity(activity)}
          />
          {alternative && (
            <FreeAlternativeLink activity={alternative} onPress={() => openActivity(alternative)} />
          )}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  alternative: {
    minHeight: TOUCH_TARGET,
    marginTop: -space.sm,
    paddingLeft: 40,
    paddingRight: space.md,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
  label: { flex: 1 },
});
