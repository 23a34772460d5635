import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { FadeInDown, SlideInRight } from "react-native-reanimated";
import { AppText, Icon } from "@/components/kit";
import { PadButton } from "@/components/scratch-pad/PadButton";
import { ScratchPad } from "@/components/scratch-pad/ScratchPad";
import { setPreferences, usePreferences, type PadSize } from "@/hooks/use-preferences";
import type { SectionKind } from "@/rules/exam";
import { space, TOUCH_TARGET, useBreakpoints, usePalette } from "@/theme";
import { useRunnerSession, useRunnerState } from "./runner-session";

const resizePad = (section: SectionKind, size: PadSize) =>
  setPreferences({ padSizes: { ...usePreferences.getState().padSizes, [section]: size } });

/** Narrower windows have no room in the toolbar for the height button. */
const MIN_WIDTH_FOR_HEIGHT_BUTTON = 360;

function PadSizeButtons({ section, size }: { section: SectionKind; size: PadSize }) {
  const { width, isTablet } = useBreakpoints();
  const isTall = size === "tall";
  return (
    <>
      <PadButton label="Close scratch pad" onPress={() => resizePad(section, "closed")}>
        <Icon name={isTablet ? "chevron-forward" : "chevron-down"} size={22} />
      </PadButton>
      {!isTablet && section !== "reading" && width >= MIN_WIDTH_FOR_HEIGHT_BUTTON && (
        <PadButton
          label={isTall ? "Make the pad shorter" : "Make the pad taller"}
          onPress={() => resizePad(section, isTall ? "short" : "tall")}
        >
          <Icon name={isTall ? "contract" : "expand"} size={22} />
        </PadButton>
      )}
    </>
  );
}

function QuestionPad({ leading }: { leading: ReactNode }) {
  const { attachPad, getInk, saveInk } = useRunnerSession();
  const questionId = useRunnerState((state) => state.question.id);
  return (
    <ScratchPad
      ref={attachPad}
      pageId={questionId}
      initialInk={getInk(questionId)}
      onSave={(ink) => saveInk(questionId, ink)}
      leading={leading}
    />
  );
}

/** Below the question on a phone. On a tablet it is to the right, over the question where a passage leaves no room. */
export function PadDock({ section }: { section: SectionKind }) {
  const { panel, lineEdge, line, well, inkSoft } = usePalette();
  const { isTablet, isExtraWide } = useBreakpoints();
  const size = usePreferences((preferences) => preferences.padSizes[section]);

  if (size === "closed") {
    return (
      <Pressable
        role="button"
        aria-label="Open scratch pad"
        onPress={() => resizePad(section, "short")}
        style={({ pressed }) => [
          styles.handle,
          isTablet ? styles.sideTab : styles.bottomTab,
          { backgroundColor: pressed ? well : panel, borderColor: line },
        ]}
      >
        <Icon name="pencil" size={18} color={inkSoft} />
        <AppText type={isTablet ? "caption" : "label"} soft>
          {isTablet ? "Pad" : "Scratch pad"}
        </AppText>
        <Icon name={isTablet ? "chevron-back" : "chevron-up"} size={18} />
      </Pressable>
    );
  }
  const isReading = section === "reading";
  const layoutStyle = !isTablet
    ? styles[size]
    : !isReading
      ? styles.beside
      : isExtraWide
        ? styles.thirdColumn
        : styles.over;
  return (
    <View style={layoutStyle}>
      <Animated.View
        entering={(isTablet ? SlideInRight : FadeInDown).duration(160)}
        style={[styles.fill, isTablet ? styles.leftEdge : styles.topEdge, { borderColor: lineEdge }]}
      >
        <GestureHandlerRootView style={styles.fill}>
          <QuestionPad leading={<PadSizeButtons section={section} size={size} />} />
        </GestureHandlerRootView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  short: { height: "29%", minHeight: 150 },
  tall: { height: "56%" },
  beside: { flex: 0.9, minWidth: 320 },
  thirdColumn: { flex: 0.8, minWidth: 320 },
  over: { position: "absolute", top: 0, right: 0, bottom: 0, width: "47%", minWidth: 320 },
  leftEdge: { borderLeftWidth: 2 },
  topEdge: { borderTopWidth: 2 },
  handle: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  bottomTab: { flexDirection: "row", borderTopWidth: 1 },
  sideTab: { borderLeftWidth: 1 },
});
