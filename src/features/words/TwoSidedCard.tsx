import { Animated, StyleSheet } from "react-native";
import type { Flashcard } from "@/catalog/types";
import { AppText, Panel, Tag, useAnimatedNumber } from "@/components/kit";
import { face, space } from "@/theme";

function CardSide({ card, isFlipped, onFlip }: TwoSidedCardProps) {
  const rotateY = useAnimatedNumber(1, 0).interpolate({
    inputRange: [0, 1],
    outputRange: ["-90deg", "0deg"],
  });
  return (
    <Animated.View style={{ transform: [{ perspective: 1200 }, { rotateY }] }}>
      <Panel tone="verbal" tinted={isFlipped} style={styles.card} onPress={onFlip}>
        <AppText type={isFlipped ? "title" : "display"} center>
          {card.term}
        </AppText>
        <Tag tone="verbal" label={card.category} />
        {isFlipped ? (
          <>
            <AppText type="heading" center>
              {card.definition}
            </AppText>
            <AppText soft center style={styles.example}>
              {card.example}
            </AppText>
          </>
        ) : (
          <AppText type="small" soft center>
            Say what it means, then tap to flip.
          </AppText>
        )}
      </Panel>
    </Animated.View>
  );
}

interface TwoSidedCardProps {
  card: Flashcard;
  isFlipped: boolean;
  onFlip(): void;
}

/** Only the visible side is mounted, so a screen reader cannot reach the definition early. Each side rotates in. */
export function TwoSidedCard(props: TwoSidedCardProps) {
  return <CardSide key={`${props.card.id} ${props.isFlipped}`} {...props} />;
}

const styles = StyleSheet.create({
  card: { minHeight: 320, alignItems: "center", justifyContent: "center", padding: space.xxl },
  example: { fontFamily: face.italic },
});
