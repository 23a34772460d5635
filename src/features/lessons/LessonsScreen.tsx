import { useState } from "react";
import { Chips, Grid, Page, QueryFallbackPage, Tag, TitledGroup } from "@/components/kit";
import { getLessonTone, LessonRows } from "@/components/SkillLessons";
import { StepCard } from "@/components/StepCard";
import { useAppNavigation } from "@/hooks/navigation";
import { useCatalog } from "@/hooks/services";
import { useDoneLessons, useStudentProfile, useStudyQuery } from "@/hooks/use-study";
import { joinWithDots } from "@/lib/format-text";
import { formatApproximateDuration } from "@/lib/format-time";
import { loadNextLesson } from "@/study/lessons";
import { useBreakpoints } from "@/theme";
import { getGroupIds, getGroupName, LESSON_CHIPS, type LessonFilter } from "./lesson-groups";

export function LessonsScreen() {
  const navigation = useAppNavigation();
  const { level } = useStudentProfile();
  const lessons = useCatalog().lessons(level);
  const { isWide } = useBreakpoints();
  const [filter, setFilter] = useState<LessonFilter>("strategy");
  const { data: doneIds } = useDoneLessons();
  const query = useStudyQuery("nextLesson", loadNextLesson, [level]);
  if (query.data === undefined) return <QueryFallbackPage query={query} />;
  const nextLesson = query.data;
  const groupIds = getGroupIds(filter);
  const doneCount = lessons.filter((lesson) => doneIds?.has(lesson.id)).length;
  return (
    <Page
      width="wide"
      title="Lessons"
      actions={<Tag tone="brand" icon="checkmark-circle" label={`${doneCount} of ${lessons.length} done`} />}
    >
      {nextLesson && (
        <StepCard
          overline="Next lesson"
          title={nextLesson.title}
          detail={joinWithDots(
            getGroupName(nextLesson.groupId),
            formatApproximateDuration(nextLesson.minutes),
          )}
          icon="school"
          tone={getLessonTone(nextLesson)}
          action="Read"
          onPress={() => navigation.navigate("Lesson", { lessonId: nextLesson.id })}
        />
      )}
      <Chips label="Subject" options={LESSON_CHIPS} value={filter} onChange={setFilter} />
      <Grid gap="xl" columns={isWide && groupIds.length > 1 ? 2 : 1}>
        {groupIds.map((groupId) => (
          <TitledGroup key={groupId} title={getGroupName(groupId)}>
            <LessonRows lessons={lessons.filter((lesson) => lesson.groupId === groupId)} />
          </TitledGroup>
        ))}
      </Grid>
    </Page>
  );
}
