import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useMemo, type ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import type { TabParams } from "@/hooks/navigation";
import { useBreakpoints } from "@/theme";
import { ScreenErrorBoundary } from "./ErrorScreens";
import { TAB_SCREENS } from "./lazy-screens";
import { MainTabBar } from "./MainTabBar";

const Tabs = createBottomTabNavigator<TabParams>();

/** Removes the safe-area inset on the edge that the tab bar already covers. */
function TabScreenLayout({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { isWide } = useBreakpoints();
  const screenInsets = useMemo(() => ({ ...insets, [isWide ? "left" : "bottom"]: 0 }), [insets, isWide]);
  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </SafeAreaInsetsContext>
  );
}

export function TabNavigator() {
  const { isWide } = useBreakpoints();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
      screenLayout={({ children }) => <TabScreenLayout>{children}</TabScreenLayout>}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      {(Object.keys(TAB_SCREENS) as (keyof TabParams)[]).map((name) => (
        <Tabs.Screen key={name} name={name} getComponent={TAB_SCREENS[name]} />
      ))}
    </Tabs.Navigator>
  );
}
