import { useFonts } from "expo-font";
import { useSyncExternalStore } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { contentBundle } from "@/catalog/bundle";
import { createCatalog } from "@/catalog/catalog";
import type { LessonFacts, Question } from "@/catalog/types";
import { AppText, Callout, Column, ListRow, Page, Panel, RowGroup } from "@/components/kit";
import { ChoiceContent, getChoiceStyle } from "@/components/question/ChoiceContent";
import { Stem } from "@/components/question/Stem";
import { Steps } from "@/components/question/Steps";
import { RichBlocks } from "@/components/rich-text/RichBlocks";
import { SpanLine } from "@/components/rich-text/SpanLine";
import { getLessonTone } from "@/components/SkillLessons";
import { CHOICE_LETTERS } from "@/rules/exam";
import { darkPalette, lightPalette, PaletteContext, usePalette } from "@/theme";
import { fontFiles } from "@/theme/font-files";

/** Matches the rule-out toggle in ChoiceRow, which cannot render without a runner session. */
const RULE_OUT_TOGGLE_WIDTH = 46;

const catalog = createCatalog(contentBundle);
const { shards, lessons } = contentBundle.index;

const getIdPrefix = () => location.hash.slice(1);

function setIdPrefix(idPrefix: string): void {
  location.hash = idPrefix;
}

function subscribeToHash(listener: () => void): () => void {
  window.addEventListener("hashchange", listener);
  return () => window.removeEventListener("hashchange", listener);
}

/** The runner's stem and choices, then the expanded panels of WorkedAnswer. */
function QuestionPreview({ question }: { question: Question }) {
  const palette = usePalette();
  return (
    <Column role="article" aria-label={question.id} gap="md">
      <AppText type="label" role="heading" soft>
        {question.id}
      </AppText>
      <Stem question={question} />
      <Column gap="sm">
        {question.choices.map((spans, index) => {
          const tone = index === question.correctIndex ? "right" : undefined;
          return (
            <View key={index} style={[getChoiceStyle(palette, tone), styles.choice]}>
              <ChoiceContent index={index} tone={tone}>
                <SpanLine spans={spans} />
              </ChoiceContent>
            </View>
          );
        })}
      </Column>
      <Panel tone={question.section} label="Step by step">
        <Steps steps={question.steps} />
      </Panel>
      <Panel label="The other choices">
        {question.notes.map(
          (note, index) =>
            note.length > 0 && <SpanLine key={index} spans={note} marker={CHOICE_LETTERS[index]} />,
        )}
      </Panel>
    </Column>
  );
}

/** The content of LessonScreen, with every step of every example visible. */
function LessonPreview({ lesson }: { lesson: LessonFacts }) {
  const { body, examples, recap } = catalog.lessonText(lesson.id);
  const tone = getLessonTone(lesson);
  return (
    <Column role="article" aria-label={lesson.id} gap="xl">
      <Panel tone={tone} tinted>
        <AppText type="label">{lesson.id}</AppText>
        <AppText type="title" role="heading">
          {lesson.title}
        </AppText>
      </Panel>
      <RichBlocks blocks={body} />
      {examples.map(({ problem, steps, answer }, index) => (
        <Panel key={index} tone={tone}>
          <AppText type="overline">Example {index + 1}</AppText>
          <RichBlocks blocks={problem} />
          <Steps steps={steps} />
          <Callout tone="right" icon="checkmark-circle" title="Answer">
            <SpanLine spans={answer} />
          </Callout>
        </Panel>
      ))}
      <Panel tone={tone} tinted>
        <AppText type="overline">Recap</AppText>
        <RichBlocks blocks={recap} />
      </Panel>
    </Column>
  );
}

function SourceListPage() {
  return (
    <Page title="Content gallery">
      <RowGroup>
        {[...lessons, ...shards].map(({ id }) => (
          <ListRow key={id} icon="document-text" title={id} onPress={() => setIdPrefix(id)} />
        ))}
      </RowGroup>
    </Page>
  );
}

function PreviewPage({ idPrefix }: { idPrefix: string }) {
  const matchingLessons = lessons.filter(({ id }) => id.startsWith(idPrefix));
  const matchingQuestions = shards
    .filter(({ id }) => id.startsWith(idPrefix))
    .flatMap((shard) => shard.questions)
    .flatMap(([questionId]) => catalog.question(questionId) ?? []);
  return (
    <Page title={idPrefix} onBack={() => setIdPrefix("")}>
      {matchingLessons.map((lesson) => (
        <LessonPreview key={lesson.id} lesson={lesson} />
      ))}
      {matchingQuestions.map((question) => (
        <QuestionPreview key={question.id} question={question} />
      ))}
      {matchingLessons.length + matchingQuestions.length === 0 && (
        <Callout tone="notice" text={`No source file has an id that starts with "${idPrefix}".`} />
      )}
    </Page>
  );
}

/** `/?gallery` lists the source files; `/?gallery#<idPrefix>` renders each whose id starts with `idPrefix`. */
export default function ContentGallery() {
  const palette = useColorScheme() === "dark" ? darkPalette : lightPalette;
  const idPrefix = useSyncExternalStore(subscribeToHash, getIdPrefix);
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  if (fontError) throw fontError;
  if (!areFontsLoaded) return null;
  return (
    <PaletteContext value={palette}>
      <SafeAreaProvider>
        {idPrefix ? <PreviewPage key={idPrefix} idPrefix={idPrefix} /> : <SourceListPage />}
      </SafeAreaProvider>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ choice: { paddingRight: RULE_OUT_TOGGLE_WIDTH } });
