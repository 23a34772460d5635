import { lessonsOfSkill } from "@/catalog/syllabus";
import { sectionOfSkill, type SkillId } from "@/catalog/topics";
import type { LessonFacts } from "@/catalog/types";
import { useAppNavigation } from "@/hooks/navigation";
import { useCatalog } from "@/hooks/services";
import { useAccess, useDoneLessons } from "@/hooks/use-study";
import { formatApproximateDuration } from "@/lib/format-time";
import { joinWithDots } from "@/lib/format-text";
import type { ExamLevel } from "@/rules/exam";
import { ListRow, RowGroup } from "./kit";

export const getLessonTone = (lesson: LessonFacts) =>
  lesson.skillId ? sectionOfSkill(lesson.skillId) : "brand";

export function LessonRows({ lessons }: { lessons: LessonFacts[] }) {
  const navigation = useAppNavigation();
  const { data: access } = useAccess();
  const { data: done } = useDoneLessons();
  if (lessons.length === 0) return null;
  return (
    <RowGroup>
      {lessons.map((lesson) => (
        <ListRow
          key={lesson.id}
          icon="school"
          tone={getLessonTone(lesson)}
          title={lesson.title}
          detail={joinWithDots("Lesson", formatApproximateDuration(lesson.minutes))}
          status={done?.has(lesson.id) ? "done" : access && !access.hasPass && !lesson.free ? "locked" : null}
          onPress={() => navigation.navigate("Lesson", { lessonId: lesson.id })}
        />
      ))}
    </RowGroup>
  );
}

export function SkillLessons({ level, skillId }: { level: ExamLevel; skillId: SkillId }) {
  return <LessonRows lessons={lessonsOfSkill(useCatalog(), level, skillId)} />;
}
