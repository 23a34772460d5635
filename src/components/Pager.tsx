import { createContext, useContext, useDeferredValue, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** In points. Larger than any window's width. */
const OFF_SCREEN_OFFSET = 10_000;

const IsActivePageContext = createContext(true);

/** False in a page that a Pager keeps off screen. It changes in a deferred render, just after the page does. */
export const useIsActivePage = (): boolean => useContext(IsActivePageContext);

/** The `tabIndex` for a focusable view, which keeps keyboard focus out of off-screen pages. */
export const usePageTabIndex = (): 0 | -1 => (useIsActivePage() ? 0 : -1);

interface PagerProps<Key> {
  currentKey: Key;
  previousKey?: Key | null;
  nextKey?: Key | null;
  /** Must return a memoized component, or every mounted page renders when `currentKey` changes. */
  renderPage(key: Key): ReactNode;
}

/**
 * Shows one page, and mounts its neighbors off screen in a deferred render. Moving to a neighbor then changes two
 * styles, and needs no mount or text layout.
 */
export function Pager<Key extends string | number>({
  currentKey,
  previousKey = null,
  nextKey = null,
  renderPage,
}: PagerProps<Key>) {
  const activeKey = useDeferredValue(currentKey);
  const deferredKeys = [useDeferredValue(previousKey, null), activeKey, useDeferredValue(nextKey, null)];
  const mountedKeys = [...new Set([...deferredKeys, currentKey])].filter((key) => key !== null);
  return (
    <View style={styles.pager}>
      {mountedKeys.map((key) => (
        <View
          key={key}
          collapsable={false}
          aria-hidden={key !== currentKey}
          style={[StyleSheet.absoluteFill, key === currentKey ? styles.onScreen : styles.offScreen]}
        >
          <IsActivePageContext value={key === activeKey}>{renderPage(key)}</IsActivePageContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: "hidden" },
  onScreen: { transform: [{ translateX: 0 }] },
  offScreen: { transform: [{ translateX: -OFF_SCREEN_OFFSET }] },
});
