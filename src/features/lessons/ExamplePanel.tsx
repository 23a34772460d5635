import { useState } from "react";
import type { WorkedExample } from "@/catalog/types";
import { AppText, Callout, Panel, RaisedButton } from "@/components/kit";
import { Steps } from "@/components/question/Steps";
import { RichBlocks } from "@/components/rich-text/RichBlocks";
import { SpanLine } from "@/components/rich-text/SpanLine";
import { usePalette, type ToneName } from "@/theme";

export function ExamplePanel({
  example: { problem, steps, answer },
  number,
  tone,
}: {
  example: WorkedExample;
  number: number;
  tone: ToneName;
}) {
  const { text } = usePalette().tones[tone];
  const [visibleStepCount, setVisibleStepCount] = useState(0);
  return (
    <Panel tone={tone} label={`Example ${number}`}>
      <AppText type="overline" color={text}>
        Example {number}
      </AppText>
      <RichBlocks blocks={problem} />
      {visibleStepCount > 0 && (
        <>
          <AppText type="overline" soft>
            Step by step
          </AppText>
          <Steps steps={steps.slice(0, visibleStepCount)} />
        </>
      )}
      {visibleStepCount < steps.length ? (
        <RaisedButton
          secondary
          compact
          tone={tone}
          label={visibleStepCount === 0 ? "Show the first step" : "Show the next step"}
          onPress={() => setVisibleStepCount(visibleStepCount + 1)}
        />
      ) : (
        <Callout tone="right" icon="checkmark-circle" title="Answer">
          <SpanLine spans={answer} />
        </Callout>
      )}
    </Panel>
  );
}
