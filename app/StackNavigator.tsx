import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type NavigationState,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo, useState } from "react";
import type { StackParams } from "@/hooks/navigation";
import { setPreferences, usePreferences } from "@/hooks/use-preferences";
import { usePalette } from "@/theme";
import { ScreenErrorBoundary } from "./ErrorScreens";
import { STACK_SCREENS } from "./lazy-screens";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParams>();

/** Routes that hold work in progress, and so reopen after the app was killed. */
const RESTORED_ROUTES: (keyof StackParams)[] = [
  "Briefing",
  "Runner",
  "Results",
  "Review",
  "Lesson",
  "EssayEditor",
  "WordReview",
];

/** On these, an edge swipe would conflict with drawing or skip the exit dialog. */
const ROUTES_WITHOUT_SWIPE_BACK: (keyof StackParams)[] = ["Runner", "EssayEditor"];

function getInitialState(): InitialState {
  const { lastRoute } = usePreferences.getState();
  return { routes: lastRoute ? [{ name: "Tabs" }, lastRoute] : [{ name: "Tabs" }] };
}

function saveLastRoute(state: NavigationState | undefined) {
  const route = state?.routes.at(-1);
  const name = RESTORED_ROUTES.find((restoredName) => restoredName === route?.name);
  setPreferences({ lastRoute: name ? { name, params: route?.params } : null });
}

export const StackNavigator = memo(function StackNavigator() {
  const { page } = usePalette();
  const [initialState] = useState(getInitialState);
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page, card: page } };
  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      onStateChange={saveLastRoute}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {(Object.keys(STACK_SCREENS) as (keyof typeof STACK_SCREENS)[]).map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={STACK_SCREENS[name]}
            options={{ gestureEnabled: !ROUTES_WITHOUT_SWIPE_BACK.includes(name) }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
