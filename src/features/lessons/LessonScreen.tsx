import { LEVEL_FACTS } from "@/catalog/topics";
import type { LessonFacts } from "@/catalog/types";
import { AppText, Callout, Page, Panel, QueryFallbackPage, RaisedButton, Row, Tag } from "@/components/kit";
import { RichBlocks } from "@/components/rich-text/RichBlocks";
import { getLessonTone } from "@/components/SkillLessons";
import { useAppNavigation, type RouteProps } from "@/hooks/navigation";
import { useCatalog } from "@/hooks/services";
import {
  useAccess,
  useDoneLessons,
  useStudentProfile,
  useStudyMutation,
  useStudyQuery,
} from "@/hooks/use-study";
import { joinWithDots } from "@/lib/format-text";
import { formatApproximateDuration } from "@/lib/format-time";
import { finishLesson } from "@/study/lessons";
import { loadNextDrillId } from "@/study/next-drill";
import { usePalette } from "@/theme";
import { ExamplePanel } from "./ExamplePanel";
import { getGroupName } from "./lesson-groups";

function LessonActions({ lesson }: { lesson: LessonFacts }) {
  const navigation = useAppNavigation();
  const { level } = useStudentProfile();
  const isDone = useDoneLessons().data?.has(lesson.id);
  const markDone = useStudyMutation(finishLesson);
  const { data: drillId } = useStudyQuery("nextDrillId", loadNextDrillId, [level, lesson.skillId]);
  return (
    <Row>
      {isDone ? (
        <RaisedButton
          secondary
          compact
          grow
          icon="checkmark-circle"
          label="Done"
          onPress={navigation.goBack}
        />
      ) : (
        <RaisedButton compact grow label="Mark done" onPress={() => markDone(level, lesson.id)} />
      )}
      {!!drillId && (
        <RaisedButton
          compact
          grow
          secondary={!isDone}
          label="Practice this"
          onPress={() => navigation.navigate("Briefing", { formId: drillId })}
        />
      )}
    </Row>
  );
}

export function LessonScreen({ navigation, route: { params } }: RouteProps<"Lesson">) {
  const catalog = useCatalog();
  const { tones } = usePalette();
  const accessQuery = useAccess();
  const lesson = catalog.lesson(params.lessonId);
  if (!lesson) throw new Error(`lessonId "${params.lessonId}" is not in the catalog.`);
  if (!accessQuery.data) return <QueryFallbackPage query={accessQuery} onBack={navigation.goBack} />;

  const isLocked = !lesson.free && !accessQuery.data.hasPass;
  const { body, examples, recap } = catalog.lessonText(lesson.id);
  const tone = getLessonTone(lesson);
  const onlyLevel = lesson.levels.length === 1 ? lesson.levels[0] : undefined;
  return (
    <Page
      key={lesson.id}
      title="Lesson"
      onBack={navigation.goBack}
      actions={onlyLevel && <Tag label={`${LEVEL_FACTS[onlyLevel].name} only`} />}
      footer={
        isLocked ? (
          <RaisedButton label="See the pass" onPress={() => navigation.navigate("Pass")} />
        ) : (
          <LessonActions lesson={lesson} />
        )
      }
    >
      <Panel tone={tone} tinted>
        <AppText type="overline" color={tones[tone].text}>
          {joinWithDots(getGroupName(lesson.groupId), formatApproximateDuration(lesson.minutes))}
        </AppText>
        <AppText type="title" role="heading">
          {lesson.title}
        </AppText>
      </Panel>
      <RichBlocks blocks={isLocked ? body.slice(0, 1) : body} />
      {isLocked ? (
        <Callout
          tone="notice"
          icon="lock-closed"
          title="The rest of this lesson comes with the pass"
          text={`It has a method and ${examples.length} worked examples.`}
        />
      ) : (
        <>
          {examples.map((example, index) => (
            <ExamplePanel key={index} example={example} number={index + 1} tone={tone} />
          ))}
          <Panel tone={tone} tinted label="Recap">
            <AppText type="overline" color={tones[tone].text}>
              Recap
            </AppText>
            <RichBlocks blocks={recap} />
          </Panel>
        </>
      )}
    </Page>
  );
}
