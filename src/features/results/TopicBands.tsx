import { StyleSheet, View } from "react-native";
import { SECTION_NAMES, TOPICS, topicsIn, type TopicId } from "@/catalog/topics";
import { AppText, Column, IconTile, Panel, IllustratedMessage, Row, SECTION_ICONS } from "@/components/kit";
import { BAND_NAMES, bandOf, type Band } from "@/rules/accuracy";
import { SECTION_KINDS } from "@/rules/exam";
import type { Response } from "@/storage/schema";
import { accuracyOnTopic } from "@/study/bands";
import { corner, usePalette } from "@/theme";

const BANDS = Object.keys(BAND_NAMES) as Band[];

function BandRow({ topicId, band }: { topicId: TopicId; band: Band | null }) {
  const { tones, well } = usePalette();
  const { name, section } = TOPICS[topicId];
  const word = band ? BAND_NAMES[band] : "Not reached";
  return (
    <Row accessible role="group" aria-label={`${name}: ${word}`}>
      <Column grow>
        <AppText type="strong">{name}</AppText>
      </Column>
      <Column gap="xs">
        <AppText type="caption" soft>
          {word}
        </AppText>
        <Row gap="xs">
          {BANDS.map((step, index) => (
            <View
              key={step}
              style={[
                styles.step,
                { backgroundColor: band && index <= BANDS.indexOf(band) ? tones[section].fill : well },
              ]}
            />
          ))}
        </Row>
      </Column>
    </Row>
  );
}

export function TopicBands({ responses }: { responses: Response[] }) {
  return (
    <>
      <IllustratedMessage
        pose="cheer"
        size={110}
        title="Here’s where to begin"
        text={`This is not a score. Your plan gives extra time to each “${BAND_NAMES.start}” topic.`}
      />
      {SECTION_KINDS.map((section) => (
        <Panel key={section} tone={section}>
          <Row gap="md">
            <IconTile name={SECTION_ICONS[section]} tone={section} size={36} />
            <AppText type="heading" role="heading">
              {SECTION_NAMES[section]}
            </AppText>
          </Row>
          {topicsIn(section).map((topicId) => (
            <BandRow key={topicId} topicId={topicId} band={bandOf(accuracyOnTopic(responses, topicId))} />
          ))}
        </Panel>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ step: { width: 34, height: 8, borderRadius: corner.pill } });
