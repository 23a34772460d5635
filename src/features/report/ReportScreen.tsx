import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { LEVEL_FACTS } from "@/catalog/topics";
import { AppText, Grid, Page, Panel, QueryFallbackPage } from "@/components/kit";
import { ShareButton } from "@/components/ShareButton";
import { LETTER_PAGE, type ShareTarget } from "@/device/document-sharing";
import type { RouteProps } from "@/hooks/navigation";
import { useServices } from "@/hooks/services";
import { useStudentProfile, useStudyQuery } from "@/hooks/use-study";
import { formatCount } from "@/lib/format-text";
import { penaltyScore } from "@/rules/scoring";
import { loadReport, type ParentReport } from "@/study/report";
import { lightPalette } from "@/theme";
import { buildReportSvg } from "./report-svg";

const FILE_NAME = "Quarterpoint-report";

function describeReport({
  level,
  daysToTest,
  tests,
  strongest,
  weakest,
  weekQuestionCount,
  nextStep,
}: ParentReport): string {
  const listNames = (topics: { name: string }[]) =>
    topics.map((topic) => topic.name).join(", ") || "none to name yet";
  return [
    `Progress report, ${LEVEL_FACTS[level].name}`,
    daysToTest !== null && daysToTest >= 0 && `${formatCount(daysToTest, "day")} to test`,
    `${formatCount(weekQuestionCount, "question")} this week`,
    tests
      .map(({ title, tally }) => `${title}: ${tally.right} right, ${penaltyScore(tally)} after penalty`)
      .join(". ") || "No test yet",
    `Strongest topics: ${listNames(strongest)}`,
    `Weakest topics: ${listNames(weakest)}`,
    nextStep && `Next step: ${nextStep.title}`,
  ]
    .filter(Boolean)
    .join(". ");
}

export function ReportScreen({ navigation }: RouteProps<"Report">) {
  const { documentSharing } = useServices();
  const captureRef = useRef<View>(null);
  const query = useStudyQuery("report", loadReport, [useStudentProfile().level]);
  if (!query.data) return <QueryFallbackPage query={query} onBack={navigation.goBack} />;
  const svg = buildReportSvg(query.data);

  async function shareImage(target: ShareTarget) {
    if (captureRef.current) await documentSharing.shareImage({ svg, view: captureRef.current }, target);
  }

  return (
    <Page
      title="Report"
      onBack={navigation.goBack}
      footer={
        <Grid columns={2} gap="sm">
          <ShareButton secondary icon="image" label="Share image" fileName={FILE_NAME} onShare={shareImage} />
          <ShareButton
            icon="document"
            label="Share PDF"
            fileName={FILE_NAME}
            onShare={(target) => documentSharing.shareSvgPdf(svg, target)}
          />
        </Grid>
      }
    >
      <Panel style={styles.frame}>
        {/* The image is captured from this full-size copy, which the scaled preview covers. */}
        <View ref={captureRef} aria-hidden collapsable={false} style={styles.capture}>
          <SvgXml xml={svg} />
        </View>
        <View accessible role="img" aria-label={describeReport(query.data)} style={styles.preview}>
          <SvgXml xml={svg} width="100%" height="100%" />
        </View>
      </Panel>
      <AppText type="small" soft center>
        A parent needs no app or account to read this page.
      </AppText>
    </Page>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, gap: 0, overflow: "hidden" },
  capture: { position: "absolute", ...LETTER_PAGE, backgroundColor: lightPalette.panel },
  preview: { aspectRatio: LETTER_PAGE.width / LETTER_PAGE.height, backgroundColor: lightPalette.panel },
});
