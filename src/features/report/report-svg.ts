import { LEVEL_FACTS } from "@/catalog/topics";
import { LETTER_PAGE } from "@/device/document-sharing";
import { formatAccuracy, formatInteger, joinWithDots } from "@/lib/format-text";
import { EXTRA_TIME_LABEL, formatFullDay, formatShortDay } from "@/lib/format-time";
import { buildSvgElement, buildSvgGroup, buildSvgPage, buildSvgText } from "@/lib/svg-page";
import { shareRight } from "@/rules/accuracy";
import { penaltyScore, questionCount } from "@/rules/scoring";
import type { ParentReport } from "@/study/report";
import { lightPalette } from "@/theme/palette";

const MARGIN = 40;
const GAP = 16;
const CONTENT_WIDTH = LETTER_PAGE.width - 2 * MARGIN;
const TILE_WIDTH = (CONTENT_WIDTH - 2 * GAP) / 3;
const TOPIC_LIST_WIDTH = CONTENT_WIDTH / 2 - GAP;
const BANNER_HEIGHT = 92;

const { tones, inkSoft, line, well, banner, onBanner } = lightPalette;

const buildHeading = (text: string) => buildSvgText(text, 0, 0, { size: 17, weight: "heavy" });

const buildRoundedRect = (width: number, height: number, fill: string, y = 0) =>
  buildSvgElement("rect", { y, width, height, fill, rx: Math.min(14, height / 2) });

function buildBanner({ level, today }: ParentReport): string[] {
  const stops = banner.map((color, index) =>
    buildSvgElement("stop", { offset: index / (banner.length - 1), "stop-color": color }),
  );
  const gradient = buildSvgElement("linearGradient", { id: "banner", x1: 0, y1: 0, x2: 1, y2: 1 }, stops);
  return [
    buildSvgElement("defs", {}, [gradient]),
    buildRoundedRect(CONTENT_WIDTH, BANNER_HEIGHT, "url(#banner)"),
    buildSvgText("Progress report", 22, 44, { size: 28, weight: "heavy", color: onBanner }),
    buildSvgText(joinWithDots(LEVEL_FACTS[level].name, formatFullDay(today)), 22, 69, {
      size: 15,
      color: onBanner,
    }),
    buildSvgText("Quarterpoint", CONTENT_WIDTH - 22, 42, {
      size: 16,
      weight: "heavy",
      color: onBanner,
      anchor: "end",
    }),
  ];
}

function getCountdownTile({ daysToTest, testDate }: ParentReport) {
  if (testDate === null || daysToTest === null) return { value: "No date", label: "Days to test" };
  if (daysToTest < 0) return { value: formatShortDay(testDate), label: "Test date passed" };
  return {
    value: daysToTest === 0 ? "Today" : formatInteger(daysToTest),
    label: `Days to test (${formatShortDay(testDate)})`,
  };
}

function buildTiles(report: ParentReport): string[] {
  const tiles = [
    getCountdownTile(report),
    { value: formatInteger(report.weekQuestionCount), label: "Questions this week" },
    { value: `${report.weekActiveDayCount} of 7`, label: "Days practiced" },
  ];
  return tiles.map(({ value, label }, index) =>
    buildSvgGroup(index * (TILE_WIDTH + GAP), 0, [
      buildRoundedRect(TILE_WIDTH, 76, tones.brand.wash),
      buildSvgText(value, TILE_WIDTH / 2, 39, {
        size: 28,
        weight: "heavy",
        color: tones.brand.text,
        anchor: "middle",
      }),
      buildSvgText(label, TILE_WIDTH / 2, 60, { size: 13, weight: "bold", anchor: "middle" }),
    ]),
  );
}

function buildTestTable({ tests }: ParentReport): string[] {
  const heading = buildHeading("Last test scores");
  if (tests.length === 0) return [heading, buildSvgText("No test yet", 0, 28, { size: 14, color: inkSoft })];
  const columnEdges = [290, 345, 398, CONTENT_WIDTH];
  const buildCells = (cells: (string | number)[], y: number, size: number, color?: string) =>
    cells.map((cell, index) =>
      buildSvgText(String(cell), columnEdges[index] ?? 0, y, { size, color, weight: "bold", anchor: "end" }),
    );
  const rows = tests.map(({ title, day, tally, isRetake, extraTime }, index) =>
    buildSvgGroup(0, 10 + index * 42, [
      buildSvgElement("line", { x1: 0, x2: CONTENT_WIDTH, y1: 0, y2: 0, stroke: line }),
      buildSvgText(title, 0, 19, { size: 14, weight: "bold" }),
      buildSvgText(
        joinWithDots(formatShortDay(day), isRetake && "Retake", extraTime && EXTRA_TIME_LABEL),
        0,
        34,
        { size: 11, color: inkSoft },
      ),
      ...buildCells(
        [tally.right, tally.wrong, tally.blank, `${penaltyScore(tally)} of ${questionCount(tally)}`],
        26,
        15,
      ),
    ]),
  );
  return [heading, ...buildCells(["Right", "Wrong", "Blank", "After penalty"], 0, 12, inkSoft), ...rows];
}

function buildTopicList(title: string, topics: ParentReport["strongest"]): string[] {
  if (topics.length === 0)
    return [buildHeading(title), buildSvgText("None to name yet", 0, 28, { size: 14, color: inkSoft })];
  const rows = topics.map((topic, index) =>
    buildSvgGroup(0, 27 + index * 36, [
      buildSvgText(topic.name, 0, 0, { size: 14, weight: "bold" }),
      buildSvgText(`${formatAccuracy(topic)} of ${topic.answered}`, TOPIC_LIST_WIDTH, 0, {
        size: 12,
        color: inkSoft,
        anchor: "end",
      }),
      buildRoundedRect(TOPIC_LIST_WIDTH, 8, well, 7),
      topic.right > 0
        ? buildRoundedRect(Math.max(8, TOPIC_LIST_WIDTH * shareRight(topic)), 8, tones[topic.section].fill, 7)
        : "",
    ]),
  );
  return [buildHeading(title), ...rows];
}

function buildNextStep({ nextStep, tests }: ParentReport): string[] {
  const defaultStep =
    tests.length > 0
      ? { title: "Keep following the study plan", reason: "No points were lost on the last test." }
      : { title: "Take a timed test", reason: "It shows how timing and the penalty affect the score." };
  const { title, reason } = nextStep ?? defaultStep;
  return [
    buildRoundedRect(CONTENT_WIDTH, 78, tones.notice.wash),
    buildSvgText("NEXT STEP", 18, 23, { size: 11, weight: "heavy", color: tones.notice.text }),
    buildSvgText(title, 18, 44, { size: 16, weight: "heavy" }),
    buildSvgText(reason, 18, 63, { size: 13 }),
  ];
}

const PARENT_NOTES = [
  "Scoring: 1 point for a right answer, ¼ point off for a wrong one, and nothing off for a blank.",
  "The test is built so that 50–60% right is typical.",
];

/** The one layout behind the on-screen report, its image and its PDF. */
export const buildReportSvg = (report: ParentReport): string =>
  buildSvgPage([
    buildSvgGroup(MARGIN, MARGIN, buildBanner(report)),
    buildSvgGroup(MARGIN, 150, buildTiles(report)),
    buildSvgGroup(MARGIN, 268, buildTestTable(report)),
    buildSvgGroup(MARGIN, 446, buildTopicList("Strongest topics", report.strongest)),
    buildSvgGroup(
      MARGIN + CONTENT_WIDTH - TOPIC_LIST_WIDTH,
      446,
      buildTopicList("Weakest topics", report.weakest),
    ),
    buildSvgGroup(MARGIN, 592, buildNextStep(report)),
    buildSvgGroup(
      MARGIN,
      712,
      PARENT_NOTES.map((note, index) => buildSvgText(note, 0, index * 19, { size: 12, color: inkSoft })),
    ),
  ]);
