import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { Column, Icon, ListRow, Page, QueryFallbackPage, RowGroup } from "@/components/kit";
import type { RouteProps } from "@/hooks/navigation";
import { useStudentProfile, useStudyQuery } from "@/hooks/use-study";
import { formatCount, joinWithDots } from "@/lib/format-text";
import { formatShortDay } from "@/lib/format-time";
import { loadAllWeeks, type ShownWeek } from "@/study/plan-view";
import { space } from "@/theme";
import { TaskList } from "./TaskList";

function describeWeek({ week, weekStart, tasks }: ShownWeek, currentWeek: number): string {
  const doneCount = tasks.filter((task) => task.done).length;
  return joinWithDots(
    formatShortDay(weekStart),
    week > currentWeek ? formatCount(tasks.length, "task") : `${doneCount} of ${tasks.length} done`,
    tasks.find((task) => task.type === "test")?.activity.title,
  );
}

export function WeeksScreen({ navigation }: RouteProps<"Weeks">) {
  const query = useStudyQuery("allWeeks", loadAllWeeks, [useStudentProfile().level]);
  const [expandedWeek, setExpandedWeek] = useState<number | null>(null);
  if (!query.data) return <QueryFallbackPage query={query} onBack={navigation.goBack} />;
  const { calendar, weeks } = query.data;
  return (
    <Page
      body="fixed"
      title={`Your plan: ${formatCount(calendar.totalWeeks, "week")}`}
      onBack={navigation.goBack}
    >
      <FlatList
        data={weeks}
        extraData={expandedWeek}
        initialNumToRender={14}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => {
          const isExpanded = item.week === expandedWeek;
          const isCurrent = item.week === calendar.week;
          return (
            <Column gap="sm">
              <RowGroup>
                <ListRow
                  icon={item.tasks.some((task) => task.type === "test") ? "timer" : "calendar"}
                  tone={isCurrent ? "notice" : "brand"}
                  title={joinWithDots(`Week ${item.week}`, isCurrent && "Now")}
                  detail={describeWeek(item, calendar.week)}
                  trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} />}
                  onPress={() => setExpandedWeek(isExpanded ? null : item.week)}
                />
              </RowGroup>
              {isExpanded && <TaskList label={`Tasks of week ${item.week}`} tasks={item.tasks} />}
            </Column>
          );
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm, paddingBottom: space.section } });
