import { CommonActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { IllustratedMessage, Page, RaisedButton } from "@/components/kit";
import { NewerDatabaseError } from "@/storage/migrate";

export function DatabaseErrorScreen({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const advice =
    error instanceof NewerDatabaseError
      ? "It was saved by a newer Quarterpoint. Update the app to open it."
      : "Check that this device has free space, then try again.";
  return (
    <Page body="centered">
      <IllustratedMessage
        pose="think"
        title="Your work couldn’t be opened"
        text={`Nothing has been deleted. ${advice}`}
      >
        <RaisedButton label="Retry" onPress={onRetry} />
      </IllustratedMessage>
    </Page>
  );
}

function ScreenErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  return (
    <Page body="centered">
      <IllustratedMessage pose="think" title="This screen hit a problem" text="Your saved work is safe.">
        <RaisedButton
          label="Back to Home"
          onPress={() => navigation.dispatch(CommonActions.reset({ routes: [{ name: "Tabs" }] }))}
        />
        <RaisedButton secondary label="Try again" onPress={resetErrorBoundary} />
      </IllustratedMessage>
    </Page>
  );
}

export function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={ScreenErrorFallback}>{children}</ErrorBoundary>;
}
