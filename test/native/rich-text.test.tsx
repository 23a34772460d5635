import { render, screen } from "@testing-library/react-native";
import { Dimensions, Text, View } from "react-native";
import type { Block } from "@/catalog/rich-text";
import { PassageText } from "@/components/rich-text/PassageText";
import { RichBlocks } from "@/components/rich-text/RichBlocks";
import { SpanLine } from "@/components/rich-text/SpanLine";
import { math, over, power, root, within } from "../unit/rich-text/math-builders";

const stacked = ["Find ", math(within("(", over("1", "4")), power("2"), "+", root("9")), "."];

test("a paragraph without stacked math is one Text with a spoken label", () => {
  render(<SpanLine spans={["Is ", math("- 3 + 4 = 1"), "?"]} />);
  expect(screen.UNSAFE_getAllByType(Text)).toHaveLength(1);
  expect(screen.UNSAFE_queryAllByType(View)).toHaveLength(0);
  expect(screen.getByLabelText("Is negative 3 plus 4 equals 1?")).toBeOnTheScreen();
});

test("stacked math is one accessible element, its marker included", () => {
  render(<SpanLine marker="2." spans={["Add ", math("5", over("1", "4")), "."]} />);
  expect(screen.getByRole("math", { name: "2. Add 5 and 1 fourth." })).toBeOnTheScreen();
});

test("every part of stacked math is struck, and no Text holds a View", () => {
  render(<SpanLine spans={stacked} struck />);
  for (const text of screen.getAllByText(/./)) {
    expect(text).toHaveStyle({ textDecorationLine: "line-through" });
    expect(text.findAllByType(View)).toHaveLength(0);
  }
});

test.each([
  [1, 16],
  [1.5, 24],
  [3, 32],
])("at font scale %d stacked math is set at %d points", (fontScale, fontSize) => {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
  render(<SpanLine spans={[math("5", over("1", "4"))]} />);
  expect(screen.getByText("5")).toHaveStyle({ fontSize });
});

test("blocks show headings, numbered lists and table cells", () => {
  const blocks: Block[] = [
    { kind: "heading", spans: ["Rates"] },
    { kind: "list", ordered: true, items: [["Read."], ["Divide."]] },
    {
      kind: "table",
      rows: [
        [["Day"], ["Miles"]],
        [["Monday"], [math(over("1", "2"))]],
      ],
    },
  ];
  render(<RichBlocks blocks={blocks} />);
  expect(screen.getByRole("heading", { name: "Rates" })).toBeOnTheScreen();
  expect(screen.getByText("2.")).toBeOnTheScreen();
  expect(screen.getByLabelText("1 half")).toBeOnTheScreen();
});

test("a passage numbers its paragraphs", () => {
  const paragraph: Block = { kind: "paragraph", spans: ["Water falls. Rivers rise."] };
  render(<PassageText title="Rivers" body={[paragraph, paragraph]} />);
  expect(screen.getAllByLabelText(/^Paragraph/).map((number) => number.props.children)).toEqual([1, 2]);
});

test("a poem numbers every fifth line across stanzas", () => {
  const stanza: Block = { kind: "stanza", lines: [["Wind"], ["Rain"], ["Snow"], ["Sun"]] };
  render(<PassageText title="Weather" body={[stanza, stanza, stanza]} />);
  expect(screen.getAllByLabelText(/^Line/).map((number) => number.props.children)).toEqual([5, 10]);
});
