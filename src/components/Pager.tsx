import { createContext, useContext, useDeferredValue, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

const IsActivePageContext = createContext(true);

/** False in a page that a Pager keeps off screen. It changes in a deferred render, just after the page does. */
export const useIsActivePage = (): boolean => useContext(IsActivePageContext);

/** Props that keep keyboard focus off a control in an off-screen page. Android's focus follows `accessible`. */
export function usePageFocusProps() {
  const isActivePage = useIsActivePage();
  return { accessible: isActivePage, tabIndex: isActivePage ? 0 : -1 } as const;
}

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
  const windowWidth = useWindowDimensions().width;
  const deferredCurrentKey = useDeferredValue(currentKey);
  const deferredKeys = [
    useDeferredValue(previousKey, null),
    deferredCurrentKey,
    useDeferredValue(nextKey, null),
  ];
  const mountedKeys = [...new Set([...deferredKeys, currentKey])].filter((key) => key !== null);
  return (
    <View style={styles.pager}>
      {mountedKeys.map((key) => (
        <View
          key={key}
          collapsable={false}
          aria-hidden={key !== currentKey}
          style={[
            StyleSheet.absoluteFill,
            { transform: [{ translateX: key === currentKey ? 0 : -windowWidth }] },
          ]}
        >
          <IsActivePageContext value={key === deferredCurrentKey}>{renderPage(key)}</IsActivePageContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: "hidden" },
});
