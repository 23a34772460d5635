import { getContentCounts } from "@/catalog/content-counts";
import { LEVEL_FACTS } from "@/catalog/topics";
import {
  AppText,
  Callout,
  Column,
  GradientBanner,
  ListRow,
  Page,
  PencilIllustration,
  QueryFallbackPage,
  RaisedButton,
  Row,
  RowGroup,
  TitledGroup,
} from "@/components/kit";
import { useAppNavigation, type RouteProps } from "@/hooks/navigation";
import { useServices } from "@/hooks/services";
import { useAccess, useStudentProfile } from "@/hooks/use-study";
import { formatCount, formatInteger } from "@/lib/format-text";
import { formatFullDay } from "@/lib/format-time";
import { FREE_A_DAY, FREE_IN_ALL } from "@/rules/allowance";
import { PASS_DAYS, type PassStanding } from "@/rules/pass";
import { usePalette } from "@/theme";
import { usePassStore } from "./use-pass-store";

function PassDetails({ pass }: { pass: PassStanding }) {
  const navigation = useAppNavigation();
  const { catalog, clock } = useServices().study;
  const { level } = useStudentProfile();
  const { onBanner } = usePalette();
  const { price, isBusy, notice, buyPass, restorePass, retryRequest } = usePassStore();
  const counts = getContentCounts(catalog, level);
  const expiryDate = pass.kind !== "none" && formatFullDay(clock.dayAt(pass.expiresAt));

  return (
    <Page
      width="narrow"
      title="Quarterpoint Pass"
      onBack={navigation.goBack}
      footer={
        <>
          {notice && (
            <Callout announce tone="notice" icon="alert-circle" title={notice.title} text={notice.text}>
              {notice.canRetry && (
                <RaisedButton secondary compact label="Retry" disabled={isBusy} onPress={retryRequest} />
              )}
            </Callout>
          )}
          <Row>
            <RaisedButton secondary label="Restore" disabled={isBusy} onPress={restorePass} />
            {pass.kind === "active" ? (
              <RaisedButton key="continue" grow label="Continue" onPress={navigation.goBack} />
            ) : (
              <RaisedButton
                key="buy"
                grow
                label={price ? `Buy for ${price}` : "Buy"}
                disabled={!price || isBusy}
                onPress={buyPass}
              />
            )}
          </Row>
        </>
      }
    >
      <GradientBanner>
        <Row>
          <Column grow>
            <AppText type="display" color={onBanner}>
              {pass.kind === "active" ? "Pass active" : (price ?? "One year")}
            </AppText>
            <AppText color={onBanner}>
              {pass.kind === "active"
                ? `Until ${expiryDate}, ${formatCount(pass.daysLeft, "day")} from now. It never renews.`
                : `One payment, ${PASS_DAYS} days, never renews`}
            </AppText>
          </Column>
          <PencilIllustration pose="cheer" size={76} />
        </Row>
      </GradientBanner>
      {pass.kind === "expired" && (
        <Callout
          icon="time"
          title={`Your pass ended on ${expiryDate}`}
          text="Your history, journal, drawings and reports are all still here."
        />
      )}
      <TitledGroup
        title="What it opens"
        note={`It covers both levels. These are the ${LEVEL_FACTS[level].name} numbers.`}
      >
        <RowGroup>
          <ListRow
            icon="timer"
            tone="quant"
            title={`${counts.fullTestCount} full tests and ${counts.miniTestCount} mini tests`}
          />
          <ListRow
            icon="infinite"
            title={`${formatInteger(counts.questionCount)} questions, with no daily limit`}
          />
          <ListRow
            icon="school"
            tone="reading"
            title={`All ${counts.lessonCount} lessons and every writing prompt`}
          />
          <ListRow icon="albums" tone="verbal" title={`All ${counts.flashcardCount} word cards`} />
        </RowGroup>
      </TitledGroup>
      <Callout
        icon="heart"
        title="Always free"
        text={`The diagnostic, your plan, journal, progress and report, redoing any question, and ${FREE_A_DAY} new questions a day, up to ${FREE_IN_ALL}.`}
      />
      <AppText type="small" soft center>
        Ask a parent before you buy. The pass belongs to one store account, and Family Sharing doesn’t cover
        it.
      </AppText>
    </Page>
  );
}

export function PassScreen({ navigation }: RouteProps<"Pass">) {
  const query = useAccess();
  if (!query.data) return <QueryFallbackPage query={query} onBack={navigation.goBack} />;
  const { pass } = query.data;
  // The key discards a notice such as "Waiting for approval" once the pass changes.
  return <PassDetails key={pass.kind} pass={pass} />;
}
