import { useState } from "react";
import { StyleSheet } from "react-native";
import { LEVEL_FACTS } from "@/catalog/topics";
import type { PromptPair } from "@/catalog/types";
import {
  AppText,
  Callout,
  Grid,
  Icon,
  ListRow,
  Page,
  Panel,
  QueryFallbackPage,
  RowGroup,
  TitledGroup,
} from "@/components/kit";
import { LessonRows } from "@/components/SkillLessons";
import { StepCard } from "@/components/StepCard";
import { useAppNavigation, type RouteProps } from "@/hooks/navigation";
import { useServices } from "@/hooks/services";
import { SLOW_POLL_INTERVAL_MS, useClockValue } from "@/hooks/use-clock";
import { useSettings, useStudentProfile, useStudyMutation, useStudyQuery } from "@/hooks/use-study";
import { formatCount, joinWithDots } from "@/lib/format-text";
import { applyExtraTime, isInTime } from "@/rules/deadlines";
import { ESSAY_MINUTES, getWordCount } from "@/rules/essay";
import type { EssayDraft } from "@/storage/schema";
import { findPrompt, loadWriting, startEssay } from "@/study/essays";
import { space, useBreakpoints, usePalette } from "@/theme";
import { describeEssay } from "./essay-text";
import { PromptPicker } from "./PromptPicker";

const PAIR_ICONS = { new: "create", done: "checkmark-circle", locked: "lock-closed" } as const;

function PairTile({
  title,
  status,
  onPress,
}: {
  title: string;
  status: keyof typeof PAIR_ICONS;
  onPress(): void;
}) {
  const { text } = usePalette().tones[status === "locked" ? "notice" : "reading"];
  return (
    <Panel
      tone={status === "locked" ? undefined : "reading"}
      tinted={status === "done"}
      label={status === "new" ? title : `${title}, ${status}`}
      style={styles.tile}
      onPress={onPress}
    >
      <Icon name={PAIR_ICONS[status]} color={text} />
      <AppText type="label" center>
        {title}
      </AppText>
    </Panel>
  );
}

function DraftCard({ draft }: { draft: EssayDraft }) {
  const navigation = useAppNavigation();
  const isExpired = useClockValue((now) => !isInTime(now, draft.deadline), SLOW_POLL_INTERVAL_MS);
  return (
    <StepCard
      overline={isExpired ? "Time is up" : "Unfinished"}
      title="Your writing"
      detail={joinWithDots(LEVEL_FACTS[draft.level].name, formatCount(getWordCount(draft.body), "word"))}
      icon="timer"
      tone="notice"
      action={isExpired ? "Review" : "Resume"}
      onPress={() => navigation.navigate("EssayEditor", { essayId: draft.id })}
    />
  );
}

export function WritingScreen({ navigation }: RouteProps<"Writing">) {
  const { catalog, clock } = useServices().study;
  const { level } = useStudentProfile();
  const { isTablet } = useBreakpoints();
  const minutes = applyExtraTime(ESSAY_MINUTES, useSettings().extraTime);
  const [openPair, setOpenPair] = useState<PromptPair | null>(null);
  const query = useStudyQuery("writing", loadWriting, [level]);
  const startDraft = useStudyMutation(startEssay, (essayId) => {
    setOpenPair(null);
    if (essayId) navigation.navigate("EssayEditor", { essayId });
    else navigation.navigate("Pass");
  });
  if (!query.data) return <QueryFallbackPage query={query} onBack={navigation.goBack} />;
  const { hasPass, draft, essays } = query.data;

  return (
    <Page title="Writing sample" onBack={navigation.goBack}>
      <Callout
        tone="reading"
        icon="create"
        title={`One of two prompts, ${minutes} minutes`}
        text="On test day this comes first. It isn’t scored, but the schools you apply to will read it."
      />
      {draft && <DraftCard draft={draft} />}
      {essays.length > 0 && (
        <TitledGroup title="What you’ve written">
          <RowGroup>
            {essays.map((essay) => (
              <ListRow
                key={essay.id}
                icon="document-text"
                tone="reading"
                title={findPrompt(catalog, essay)?.text ?? "Writing sample"}
                detail={describeEssay(essay, clock)}
                onPress={() => navigation.navigate("Essay", { essayId: essay.id })}
              />
            ))}
          </RowGroup>
        </TitledGroup>
      )}
      {!draft && (
        <TitledGroup title="Prompts" note="Each pair stays hidden until you open it, as on test day.">
          <Grid gap="sm" columns={isTablet ? 5 : 4}>
            {catalog.getPromptPairs(level).map((pair, index) => {
              const isLocked = !pair.free && !hasPass;
              const isDone = essays.some((essay) => essay.promptPairId === pair.id);
              return (
                <PairTile
                  key={pair.id}
                  title={`Pair ${index + 1}`}
                  status={isLocked ? "locked" : isDone ? "done" : "new"}
                  onPress={() => (isLocked ? navigation.navigate("Pass") : setOpenPair(pair))}
                />
              );
            })}
          </Grid>
        </TitledGroup>
      )}
      <TitledGroup title="How to write one">
        <LessonRows lessons={catalog.lessons(level).filter((lesson) => lesson.groupId === "writing")} />
      </TitledGroup>
      {openPair && (
        <PromptPicker
          pair={openPair}
          onClose={() => setOpenPair(null)}
          onStart={(promptIndex) => startDraft({ level, promptPairId: openPair.id, promptIndex })}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
