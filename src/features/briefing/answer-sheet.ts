import { LEVEL_FACTS, SECTION_NAMES } from "@/catalog/topics";
import type { TestForm } from "@/catalog/types";
import { LETTER_PAGE } from "@/device/document-sharing";
import { joinWithDots } from "@/lib/format-text";
import { buildSvgElement, buildSvgGroup, buildSvgPage, buildSvgText } from "@/lib/svg-page";
import { sumOf } from "@/rules/collections";
import { applyExtraTime } from "@/rules/deadlines";
import { CHOICE_LETTERS, type FormSection } from "@/rules/exam";
import { lightPalette } from "@/theme/palette";

const MARGIN = 36;
const CONTENT_WIDTH = LETTER_PAGE.width - 2 * MARGIN;
const FIRST_SECTION_Y = 92;
const COLUMN_COUNT = 5;
const ROW_HEIGHT = 17.5;
const SECTION_HEADING_HEIGHT = 36;
const BUBBLE_SPACING = 15.5;

const { inkSoft, control } = lightPalette;

const getRowCount = ({ questionIds }: FormSection) => Math.ceil(questionIds.length / COLUMN_COUNT);

function buildBubbleRow(questionNumber: number): string[] {
  const bubbles = CHOICE_LETTERS.flatMap((letter, index) => {
    const x = 26 + index * BUBBLE_SPACING;
    return [
      buildSvgElement("circle", { cx: x, cy: 0, r: 6, fill: "none", stroke: control, "stroke-width": 0.8 }),
      buildSvgText(letter, x, 2.5, { size: 7, color: inkSoft, anchor: "middle" }),
    ];
  });
  return [
    buildSvgText(String(questionNumber), 14, 3.2, { size: 9, weight: "bold", anchor: "end" }),
    ...bubbles,
  ];
}

function buildSectionGrid(formSection: FormSection, sectionIndex: number, extraTime: boolean): string[] {
  const { section, questionIds, minutes } = formSection;
  const rowCount = getRowCount(formSection);
  return [
    buildSvgText(`Section ${sectionIndex + 1}: ${SECTION_NAMES[section]}`, 0, 14, {
      size: 11,
      weight: "heavy",
    }),
    buildSvgText(`${applyExtraTime(minutes, extraTime)} minutes`, CONTENT_WIDTH, 14, {
      size: 10,
      color: inkSoft,
      anchor: "end",
    }),
    buildSvgElement("line", { x1: 0, x2: CONTENT_WIDTH, y1: 20, y2: 20, stroke: control }),
    ...questionIds.map((_, index) => {
      const x = (Math.floor(index / rowCount) * CONTENT_WIDTH) / COLUMN_COUNT;
      return buildSvgGroup(x, 34 + (index % rowCount) * ROW_HEIGHT, buildBubbleRow(index + 1));
    }),
  ];
}

/** A one-page bubble sheet for `form`. */
export function buildAnswerSheetSvg(form: TestForm, extraTime: boolean): string {
  const rightEdge = LETTER_PAGE.width - MARGIN;
  const grids = form.sections.map((section, index) => {
    const offset = sumOf(
      form.sections.slice(0, index),
      (earlier) => SECTION_HEADING_HEIGHT + getRowCount(earlier) * ROW_HEIGHT,
    );
    return buildSvgGroup(MARGIN, FIRST_SECTION_Y + offset, buildSectionGrid(section, index, extraTime));
  });
  return buildSvgPage([
    buildSvgText("Answer sheet", MARGIN, 56, { size: 22, weight: "heavy" }),
    buildSvgText(joinWithDots("Quarterpoint", LEVEL_FACTS[form.level].name, form.title), MARGIN, 75, {
      size: 11,
      color: inkSoft,
    }),
    buildSvgText("Name ______________________   Date __________", rightEdge, 54, { size: 10, anchor: "end" }),
    buildSvgText("Fill one circle fully. If you skip a question, skip its row.", rightEdge, 75, {
      size: 9,
      color: inkSoft,
      anchor: "end",
    }),
    ...grids,
  ]);
}
