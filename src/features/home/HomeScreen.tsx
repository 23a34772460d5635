import { useDeferredValue } from "react";
import { Pressable, StyleSheet } from "react-native";
import {
  AppText,
  IconButton,
  LabeledMeter,
  ListRow,
  Page,
  Panel,
  QueryFallbackPage,
  RaisedButton,
  RowGroup,
  Tag,
  TitledGroup,
  TwoColumns,
} from "@/components/kit";
import { PassRow } from "@/components/PassRow";
import { SyncPrompt } from "@/components/SyncPrompt";
import { useAppNavigation } from "@/hooks/navigation";
import { FREE_A_DAY, FREE_IN_ALL, type Allowance } from "@/rules/allowance";
import type { Access } from "@/study/access";
import { TOUCH_TARGET, useBreakpoints } from "@/theme";
import { CountdownBanner } from "./CountdownBanner";
import { NextStepCard } from "./NextStepCard";
import { useHome } from "./queries";
import { TaskList } from "./TaskList";

const FIRST_RENDER_TASK_COUNT = 4;

function AccessBadge({ access: { hasPass, allowance } }: { access: Access }) {
  const navigation = useAppNavigation();
  const freeLabel = allowance.leftInAll === 0 ? "0 free left" : `${allowance.leftToday} free today`;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Pass")}
      style={({ pressed }) => [styles.badge, pressed && styles.pressed]}
    >
      {hasPass ? (
        <Tag tone="notice" icon="ticket" label="Pass active" />
      ) : (
        <Tag tone="brand" icon="flash" label={freeLabel} />
      )}
    </Pressable>
  );
}

function AllowanceMeters({ allowance: { leftToday, leftInAll } }: { allowance: Allowance }) {
  return (
    <Panel label="Free questions">
      <AppText type="overline" soft>
        Free new questions
      </AppText>
      <LabeledMeter
        label="Today"
        value={leftToday}
        max={FREE_A_DAY}
        valueText={`${leftToday} of ${FREE_A_DAY} left`}
      />
      <LabeledMeter
        label="In total"
        value={leftInAll}
        max={FREE_IN_ALL}
        valueText={`${leftInAll} of ${FREE_IN_ALL} left`}
      />
    </Panel>
  );
}

export function HomeScreen() {
  const navigation = useAppNavigation();
  const query = useHome();
  // On a phone, the first render stops at the bottom of the window, and a deferred render adds the rest.
  const isComplete = useDeferredValue(true, useBreakpoints().isTablet);
  if (!query.data) return <QueryFallbackPage query={query} />;
  const { calendar, tasks, access } = query.data;
  return (
    <Page
      width="wide"
      title="Home"
      actions={
        <>
          <AccessBadge access={access} />
          <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate("Settings")} />
        </>
      }
    >
      <SyncPrompt />
      <CountdownBanner calendar={calendar} />
      <TwoColumns
        main={
          <>
            <NextStepCard {...query.data} />
            <TitledGroup
              title="This week"
              note={`${tasks.filter((task) => task.done).length} of ${tasks.length} done`}
              action={
                <RaisedButton
                  secondary
                  compact
                  label="All weeks"
                  onPress={() => navigation.navigate("Weeks")}
                />
              }
            >
              <TaskList
                label="This week’s tasks"
                tasks={isComplete ? tasks : tasks.slice(0, FIRST_RENDER_TASK_COUNT)}
              />
            </TitledGroup>
          </>
        }
        side={
          isComplete && (
            <>
              {!access.hasPass && <AllowanceMeters allowance={access.allowance} />}
              <RowGroup>
                <ListRow
                  icon="journal"
                  tone="verbal"
                  title="Error journal"
                  detail="Learn from what you missed"
                  onPress={() => navigation.navigate("Tabs", { screen: "Journal" })}
                />
                <ListRow
                  icon="document-text"
                  title="Report"
                  detail="One page to send to a parent"
                  onPress={() => navigation.navigate("Report")}
                />
                <PassRow pass={access.pass} />
              </RowGroup>
            </>
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: TOUCH_TARGET, justifyContent: "center" },
  pressed: { opacity: 0.6 },
});
