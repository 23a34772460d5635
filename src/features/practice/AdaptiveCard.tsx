import { AppText, Column, IconTile, Panel, RaisedButton, Row } from "@/components/kit";
import { useStartWithinAllowance } from "@/components/use-start-within-allowance";
import { useStudentProfile } from "@/hooks/use-study";
import { startAdaptive } from "@/study/start";

export function AdaptiveCard() {
  const { level } = useStudentProfile();
  const { startPractice, limitOffer } = useStartWithinAllowance(startAdaptive);
  return (
    <>
      <Panel tone="brand" label="Adaptive Practice">
        <Row gap="md">
          <IconTile name="sparkles" />
          <Column grow>
            <AppText type="heading" role="heading">
              Adaptive Practice
            </AppText>
            <AppText type="small" soft>
              Questions get harder or easier as you go. This is practice, not a test simulation.
            </AppText>
          </Column>
        </Row>
        <RaisedButton compact label="Start practicing" onPress={() => startPractice(level)} />
      </Panel>
      {limitOffer}
    </>
  );
}
