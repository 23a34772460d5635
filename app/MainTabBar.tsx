import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Animated, Pressable, StyleSheet, View } from "react-native";
import { AppText, Icon, PencilIllustration, useAnimatedNumber, type IconName } from "@/components/kit";
import type { TabParams } from "@/hooks/navigation";
import { corner, space, TAB_RAIL_WIDTH, useBreakpoints, usePalette } from "@/theme";

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: "home",
  Practice: "barbell",
  Lessons: "school",
  Journal: "journal",
  Progress: "stats-chart",
};

const PADDING = 6;
const TAB_HEIGHT = 54;
const RAIL_TAB_HEIGHT = 66;
const MIN_HEIGHT_FOR_LOGO = 520;

/** A bottom bar, or a left rail on a wide window. The indicator slides to the selected tab. */
export function MainTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { panel, line, inkFaint, tones } = usePalette();
  const { width, height, isWide } = useBreakpoints();
  const selectedIndex = useAnimatedNumber(state.index);
  const tabSize = isWide
    ? { width: TAB_RAIL_WIDTH - 2 * PADDING, height: RAIL_TAB_HEIGHT }
    : { width: (width - insets.left - insets.right - 2 * PADDING) / state.routes.length, height: TAB_HEIGHT };
  const offset = Animated.multiply(selectedIndex, isWide ? tabSize.height : tabSize.width);
  const edgeStyle = isWide
    ? { borderRightWidth: 2, paddingTop: insets.top + space.md }
    : { borderTopWidth: 2, paddingBottom: insets.bottom + PADDING };

  return (
    <View
      style={[
        styles.bar,
        edgeStyle,
        { backgroundColor: panel, borderColor: line, paddingLeft: insets.left + PADDING },
      ]}
    >
      {isWide && height >= MIN_HEIGHT_FOR_LOGO && (
        <View style={styles.logo}>
          <PencilIllustration pose="wave" size={56} />
        </View>
      )}
      <View>
        <Animated.View
          style={[
            styles.indicator,
            tabSize,
            {
              backgroundColor: tones.brand.wash,
              transform: [isWide ? { translateY: offset } : { translateX: offset }],
            },
          ]}
        />
        <View role="tablist" style={!isWide && styles.row}>
          {state.routes.map(({ key, name }, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? tones.brand.text : inkFaint;
            return (
              <Pressable
                key={key}
                role="tab"
                aria-label={name}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={({ pressed }) => [styles.tab, tabSize, pressed && styles.pressed]}
              >
                <Icon name={TAB_ICONS[name as keyof TabParams]} size={22} color={color} />
                <AppText type="caption" color={color} allowFontScaling={false}>
                  {name}
                </AppText>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: PADDING, gap: space.lg },
  logo: { alignItems: "center" },
  row: { flexDirection: "row" },
  indicator: { position: "absolute", borderRadius: corner.lg },
  tab: { alignItems: "center", justifyContent: "center", gap: 2 },
  pressed: { opacity: 0.6 },
});
