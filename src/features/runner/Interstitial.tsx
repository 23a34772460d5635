import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { SECTION_NAMES, SHORT_SECTION_NAMES } from "@/catalog/topics";
import {
  AppText,
  Column,
  DoubleTapGuard,
  Grid,
  IconTile,
  Meter,
  Page,
  Panel,
  RaisedButton,
  Row,
  SECTION_ICONS,
  Icon,
} from "@/components/kit";
import { LimitOffer } from "@/components/LimitOffer";
import { useFontScale } from "@/components/rich-text/use-font-scale";
import { useAppNavigation } from "@/hooks/navigation";
import { useCatalog } from "@/hooks/services";
import { useStudyMutation } from "@/hooks/use-study";
import { formatCount, joinWithDots } from "@/lib/format-text";
import type { Attempt } from "@/storage/schema";
import type { Shortfall } from "@/study/access";
import { getAttemptTitle } from "@/study/attempt-view";
import { sectionTargetOf } from "@/study/own-attempts";
import { startSection, takeBreak } from "@/study/sections";
import { useBreakpoints, usePalette } from "@/theme";
import { CountdownRing } from "@/components/timer/CountdownRing";
import { AbandonDialog } from "./AbandonDialog";
import { useAutoStart } from "./use-auto-start";

/** The window height, divided by the font scale, below which the countdown moves to the footer to stay in view. */
const MIN_SCALED_HEIGHT_FOR_LARGE_COUNTDOWN = 760;

function SectionTracker({ attempt: { sections, currentSection } }: { attempt: Attempt }) {
  return (
    <Grid columns={sections.length} gap="xs">
      {sections.map(
        ({ section }, index) =>
          section && (
            <Column key={index} gap="xs">
              <Meter
                label={`Section ${index + 1}, ${SECTION_NAMES[section]}`}
                tone={section}
                value={Number(index < currentSection)}
                max={1}
              />
              <Column style={styles.centered}>
                <Icon name={index < currentSection ? "lock-closed" : SECTION_ICONS[section]} size={16} />
                <AppText type="caption" soft={index !== currentSection} allowFontScaling={false}>
                  {SHORT_SECTION_NAMES[section]}
                </AppText>
              </Column>
            </Column>
          ),
      )}
    </Grid>
  );
}

export function Interstitial({ attempt }: { attempt: Attempt }) {
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const { tones } = usePalette();
  const hasLargeCountdown =
    useBreakpoints().height / useFontScale("body") >= MIN_SCALED_HEIGHT_FOR_LARGE_COUNTDOWN;
  const [shortfall, setShortfall] = useState<Shortfall | null>(null);
  const [isAbandoning, setIsAbandoning] = useState(false);
  // The pass may be bought while this screen is covered.
  useFocusEffect(useCallback(() => () => setShortfall(null), []));
  const startNextSection = useStudyMutation(startSection, setShortfall);
  const startBreak = useStudyMutation(takeBreak);
  const target = sectionTargetOf(attempt);
  const countdown = useAutoStart(attempt, isAbandoning, () => startNextSection(target));
  const closed = attempt.sections[attempt.currentSection - 1]?.section;
  const next = attempt.sections[attempt.currentSection];
  if (!closed || !next?.section) return null;
  const offersBreak = attempt.kind === "full" && closed === "reading" && attempt.breakEndsAt === null;
  const countdownRing = countdown && (
    <CountdownRing large={hasLargeCountdown} label="Starts in" tone={next.section} {...countdown} />
  );

  return (
    <Page
      width="narrow"
      body="centered"
      title={getAttemptTitle(catalog, attempt)}
      onBack={navigation.goBack}
      actions={
        <RaisedButton secondary compact tone="wrong" label="Abandon" onPress={() => setIsAbandoning(true)} />
      }
      footer={
        <DoubleTapGuard>
          {offersBreak && (
            <RaisedButton
              secondary
              icon="cafe"
              label="Take the 10-minute break"
              onPress={() => startBreak(target)}
            />
          )}
          <Row gap="md">
            {!hasLargeCountdown && !shortfall && countdownRing}
            <RaisedButton grow label="Start now" onPress={() => startNextSection(target)} />
          </Row>
        </DoubleTapGuard>
      }
    >
      <Column gap="sm" style={styles.centered}>
        <IconTile name={countdown?.isBreak ? "cafe" : "lock-closed"} tone={closed} size={64} />
        <AppText type="title" role="heading" center>
          {countdown?.isBreak ? "Break time" : `${SECTION_NAMES[closed]} is submitted`}
        </AppText>
        <AppText soft center>
          {countdown?.isBreak
            ? "Stand up, stretch and get some water."
            : "Your answers are saved, and that section is locked."}
        </AppText>
      </Column>
      <SectionTracker attempt={attempt} />
      {shortfall ? (
        <LimitOffer shortfall={shortfall} />
      ) : (
        <Panel tone={next.section} style={styles.centered}>
          <Column style={styles.centered}>
            <AppText type="overline" soft>
              Up next
            </AppText>
            <AppText type="title" color={tones[next.section].text}>
              {SECTION_NAMES[next.section]}
            </AppText>
            <AppText soft>
              {joinWithDots(
                formatCount(next.questionIds.length, "question"),
                formatCount(next.minutes, "minute"),
              )}
            </AppText>
          </Column>
          {hasLargeCountdown && countdownRing}
          {!countdown && (
            <AppText type="label" center>
              The clock waits until you start.
            </AppText>
          )}
        </Panel>
      )}
      {isAbandoning && <AbandonDialog target={target} onClose={() => setIsAbandoning(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: "center" } });
