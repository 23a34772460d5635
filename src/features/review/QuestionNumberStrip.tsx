import { useEffect, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { QuestionNumberButton } from "@/components/question/QuestionNumberButton";
import { getOutcomeStyle } from "@/components/question/outcome-styles";
import type { Response } from "@/storage/schema";
import { space, TOUCH_TARGET } from "@/theme";

const ITEM_WIDTH = TOUCH_TARGET + space.sm;

interface QuestionNumberStripProps {
  responses: Response[];
  currentIndex: number;
  onSelect(responseId: string): void;
}

export function QuestionNumberStrip({ responses, currentIndex, onSelect }: QuestionNumberStripProps) {
  const list = useRef<FlatList<Response>>(null);
  useEffect(() => {
    list.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.5 });
  }, [currentIndex]);
  return (
    <FlatList
      ref={list}
      horizontal
      data={responses}
      extraData={currentIndex}
      initialNumToRender={25}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.keys}
      getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
      renderItem={({ item, index }) => {
        const outcome = getOutcomeStyle(item);
        return (
          <View style={styles.key}>
            <QuestionNumberButton
              number={item.position + 1}
              state={outcome.label.toLowerCase()}
              tone={outcome.tone}
              badge={outcome.tone && outcome}
              current={index === currentIndex}
              onPress={() => onSelect(item.id)}
            />
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  keys: { paddingHorizontal: space.lg },
  key: { width: ITEM_WIDTH, paddingTop: space.md, paddingBottom: space.sm },
});
