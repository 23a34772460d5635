import { StyleSheet } from "react-native";
import { SECTION_NAMES } from "@/catalog/topics";
import { AppText, Column, Meter, Row } from "@/components/kit";
import { useCatalog } from "@/hooks/services";
import { getAttemptTitle } from "@/study/attempt-view";
import { currentDeadline } from "@/study/own-attempts";
import { space, usePalette, type ToneName } from "@/theme";
import { ElapsedTime, SectionTimer } from "./Timers";
import { ExitButton } from "./ExitButton";
import { useRunnerSession, useRunnerState } from "./runner-session";

function SectionProgress({ tone }: { tone: ToneName }) {
  const position = useRunnerState((state) => state.position);
  return (
    <Meter
      thin
      label="Progress through the section"
      tone={tone}
      value={position + 1}
      max={useRunnerSession().questionIds.length}
    />
  );
}

export function RunnerBar() {
  const { attempt } = useRunnerSession();
  const catalog = useCatalog();
  const { section = null, minutes = 0 } = attempt.sections[attempt.currentSection] ?? {};
  const deadline = currentDeadline(attempt);
  const tone = section ?? "brand";
  return (
    <Row gap="md" style={styles.bar}>
      <ExitButton />
      <Column grow gap="xs">
        <AppText type="strong" role="heading" color={usePalette().tones[tone].text}>
          {deadline && section
            ? `${SECTION_NAMES[section]} · ${attempt.currentSection + 1} of ${attempt.sections.length}`
            : getAttemptTitle(catalog, attempt)}
        </AppText>
        {attempt.kind === "adaptive" ? (
          <AppText type="caption" soft>
            Practice, not a test simulation
          </AppText>
        ) : (
          <SectionProgress tone={tone} />
        )}
      </Column>
      {deadline !== undefined && <SectionTimer deadline={deadline} minutes={minutes} tone={tone} />}
      {attempt.kind === "diagnostic" && <ElapsedTime suggestedMinutes={minutes} />}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: 68, paddingHorizontal: space.lg } });
