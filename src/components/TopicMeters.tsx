import { TOPIC_IDS, TOPICS, type TopicId } from "@/catalog/topics";
import { joinWithDots, formatAccuracy } from "@/lib/format-text";
import { shareRight, type Accuracy } from "@/rules/accuracy";
import { LabeledMeter, Panel } from "./kit";

/** Weakest first, with untried topics last. */
export function TopicMeters({ getAccuracy }: { getAccuracy(topicId: TopicId): Accuracy }) {
  const topics = TOPIC_IDS.map((id) => ({ ...TOPICS[id], ...getAccuracy(id) })).sort(
    (a, b) => Number(a.answered === 0) - Number(b.answered === 0) || shareRight(a) - shareRight(b),
  );
  return (
    <Panel label="Accuracy by topic">
      {topics.map((topic) => (
        <LabeledMeter
          key={topic.name}
          label={topic.name}
          tone={topic.section}
          value={topic.right}
          max={topic.answered}
          valueText={
            topic.answered > 0
              ? joinWithDots(formatAccuracy(topic), `${topic.right} of ${topic.answered}`)
              : "None yet"
          }
        />
      ))}
    </Panel>
  );
}
