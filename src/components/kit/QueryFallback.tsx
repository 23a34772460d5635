import type { UseQueryResult } from "@tanstack/react-query";
import { ActivityIndicator, StyleSheet } from "react-native";
import { space, usePalette } from "@/theme";
import { Page } from "./Page";
import { IllustratedMessage } from "./IllustratedMessage";
import { RaisedButton } from "./RaisedButton";

type PendingQuery = Pick<UseQueryResult, "isError" | "refetch">;

/** Renders a spinner while `query` loads, or an error with a retry button. */
export function QueryFallback({ query }: { query: PendingQuery }) {
  const { brand } = usePalette().tones;
  if (!query.isError)
    return (
      <ActivityIndicator
        accessibilityLabel="Loading"
        size="large"
        color={brand.fill}
        style={styles.spinner}
      />
    );
  return (
    <IllustratedMessage pose="think" title="This didn’t load" text="Your work has not been changed.">
      <RaisedButton label="Try again" onPress={() => void query.refetch()} />
    </IllustratedMessage>
  );
}

export function QueryFallbackPage({ query, onBack }: { query: PendingQuery; onBack?: () => void }) {
  return (
    <Page body="centered" onBack={onBack}>
      <QueryFallback query={query} />
    </Page>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.hero } });
