import { Children, Fragment, type ReactNode } from "react";
import { Pressable, StyleSheet, Switch, View } from "react-native";
import { space, usePalette, type ToneName } from "@/theme";
import { AppText } from "../AppText";
import { Icon, RowIcon, type IconName } from "./Icon";
import { Panel } from "./Panel";
import { Column } from "./Stacks";
import { LockTag } from "./Tag";

interface ListRowProps {
  title: string;
  detail?: string;
  icon: IconName;
  tone?: ToneName;
  /** Shown as a tick or a lock, and spoken after the title. */
  status?: "done" | "locked" | null;
  trailing?: ReactNode;
  onPress?: () => void;
}

function RowContent({ title, detail, icon, tone, status, trailing }: ListRowProps) {
  const { tones } = usePalette();
  return (
    <>
      <RowIcon name={icon} tone={tone} size={40} />
      <Column grow>
        <AppText type="strong" color={tone === "wrong" ? tones.wrong.text : undefined}>
          {title}
        </AppText>
        {!!detail && (
          <AppText type="small" soft>
            {detail}
          </AppText>
        )}
      </Column>
      {status === "done" ? (
        <Icon name="checkmark-circle" size={28} color={tones.brand.text} />
      ) : status === "locked" ? (
        <LockTag />
      ) : (
        trailing
      )}
    </>
  );
}

export function ListRow({ onPress, ...content }: ListRowProps) {
  const { well } = usePalette();
  if (!onPress)
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  const { title, detail, status } = content;
  return (
    <Pressable
      role="button"
      aria-label={status ? [title, detail, status].filter(Boolean).join(", ") : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: well }]}
    >
      <RowContent {...content} trailing={content.trailing ?? <Icon name="chevron-forward" />} />
    </Pressable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...content
}: ListRowProps & { value: boolean; onChange(on: boolean): void }) {
  const { control, tones, onBanner } = usePalette();
  const trackColor = { false: control, true: tones.brand.fill };
  return (
    <ListRow
      {...content}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={content.title}
          style={styles.switch}
          value={value}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={onBanner}
        />
      }
    />
  );
}

export function RowGroup({ label, children }: { label?: string; children: ReactNode }) {
  const { line } = usePalette();
  return (
    <Panel label={label} style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: line }]} />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  // iOS defaults to "flex-start".
  switch: { alignSelf: "center" },
  group: { padding: 0, gap: 0, overflow: "hidden" },
  divider: { height: 1, marginHorizontal: 14 },
});
