import { usePalette, type ToneName } from "@/theme";
import { AppText, Column, RowIcon, Panel, RaisedButton, Row, type IconName } from "./kit";

interface StepCardProps {
  overline: string;
  title: string;
  detail: string;
  icon: IconName;
  tone?: ToneName;
  action: string;
  onPress(): void;
}

/** One suggested thing to do, with its button. */
export function StepCard({ overline, title, detail, icon, tone = "brand", action, onPress }: StepCardProps) {
  const { text } = usePalette().tones[tone];
  return (
    <Panel tone={tone} label={`${overline}: ${title}`}>
      <Row gap="md">
        <RowIcon name={icon} tone={tone} />
        <Column grow>
          <AppText type="overline" color={text}>
            {overline}
          </AppText>
          <AppText type="strong">{title}</AppText>
          <AppText type="small" soft>
            {detail}
          </AppText>
        </Column>
        <RaisedButton compact label={action} onPress={onPress} />
      </Row>
    </Panel>
  );
}
