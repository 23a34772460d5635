import { useState } from "react";
import { FlatList } from "react-native";
import { REVIEW_SIZE } from "@/catalog/syllabus";
import type { TopicId } from "@/catalog/topics";
import { TOPIC_CHIPS } from "@/components/chip-options";
import {
  Chips,
  Column,
  IllustratedMessage,
  Page,
  QueryFallbackPage,
  RaisedButton,
  Tag,
} from "@/components/kit";
import { OUTCOME_STYLES } from "@/components/question/outcome-styles";
import { QuestionPreviewRow } from "@/components/question/QuestionPreviewRow";
import type { RouteProps } from "@/hooks/navigation";
import { useLauncher } from "@/hooks/use-launcher";
import { useStudentProfile, useStudyQuery } from "@/hooks/use-study";
import { formatCount } from "@/lib/format-text";
import { loadRedoable } from "@/study/redo";

function LastResultTag({ lastRight }: { lastRight: boolean | null }) {
  if (lastRight === null) return <Tag label="Not answered" />;
  return lastRight ? <Tag {...OUTCOME_STYLES.right} /> : <Tag {...OUTCOME_STYLES.wrong} label="Missed" />;
}

export function SeenQuestionsScreen({ navigation }: RouteProps<"SeenQuestions">) {
  const { redoQuestions } = useLauncher();
  const [topicId, setTopicId] = useState<TopicId | null>(null);
  const query = useStudyQuery("redoable", loadRedoable, [useStudentProfile().level]);
  if (!query.data) return <QueryFallbackPage query={query} onBack={navigation.goBack} />;
  const questions = query.data.filter((question) => topicId === null || question.topicId === topicId);
  const firstIds = questions.slice(0, REVIEW_SIZE).map((question) => question.questionId);
  return (
    <Page
      body="fixed"
      title="Questions you’ve seen"
      onBack={navigation.goBack}
      footer={
        firstIds.length > 0 && (
          <RaisedButton
            icon="refresh"
            label={`Redo ${formatCount(firstIds.length, "question")}`}
            onPress={() => redoQuestions(firstIds)}
          />
        )
      }
    >
      <Column grow gap="md">
        <Chips label="Topic" options={TOPIC_CHIPS} value={topicId} onChange={setTopicId} />
        <FlatList
          key={topicId}
          data={questions}
          windowSize={5}
          keyExtractor={(question) => question.questionId}
          ListEmptyComponent={
            <IllustratedMessage
              pose="rest"
              title="Nothing here yet"
              text="Once you have seen a question, you can redo it here for free."
            />
          }
          renderItem={({ item }) => (
            <QuestionPreviewRow
              questionId={item.questionId}
              day={item.seenOn}
              tag={<LastResultTag lastRight={item.lastRight} />}
              onPress={() => redoQuestions([item.questionId])}
            />
          )}
        />
      </Column>
    </Page>
  );
}
