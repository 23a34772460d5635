import { execFileSync } from "node:child_process";
import { textWidth } from "@/components/figures/text-width";
import { typeset, type TextStyle } from "@/components/figures/typeset";

const setIn = (font: string, text: string, style?: TextStyle) =>
  typeset(text, style)
    .runs.filter((run) => run.font === font)
    .map((run) => run.text)
    .join("");

test.each([
  ["(2x + 10)°", "x"],
  ["A'", "A"],
  ["6 m", ""],
  ["h m", "h"],
  ["2 + m", "m"],
  ["Dana's house", ""],
])("in %s, the italic letters are '%s'", (text, italics) => {
  expect(setIn("italic", text)).toBe(italics);
});

test("words have no italics", () => {
  expect(setIn("italic", "Books in a Week", { words: "bold" })).toBe("");
});

test("signs that Nunito lacks are set in the symbols font", () => {
  expect(setIn("symbols", "∠1 ≅ ∠2")).toBe("∠≅∠");
  expect(setIn("symbols", "Cards with ♠", { words: "bold" })).toBe("♠");
});

test("a hyphen becomes a minus sign, except in a word", () => {
  expect(["(-2, x-1)", "10-foot ladder"].map((text) => typeset(text).text)).toEqual([
    "(−2, x−1)",
    "10-foot ladder",
  ]);
});

test("a fraction is stacked about its bar", () => {
  const { runs, rules } = typeset("3/4");
  expect(runs.map(({ text, at: [x, y] }) => [text, x, Math.sign(y)])).toEqual([
    ["3", 0, 1],
    ["4", 0, -1],
  ]);
  expect(rules).toHaveLength(1);
});

test("long text wraps between words", () => {
  expect(typeset("Track and field", { words: "regular", wrapAt: 80 }).runs.map(({ text }) => text)).toEqual([
    "Track and",
    "field",
  ]);
});

test.each([
  ["regular", "500Medium"],
  ["italic", "500Medium_Italic"],
  ["bold", "700Bold"],
] as const)("%s widths are close to the font file's", (font, weight) => {
  const file = require.resolve(`@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`);
  const samples = [
    "1,234,567,890",
    "(2x + 10)°",
    "the quick brown fox jumps over a lazy dog",
    "SPHINX OF BLACK QUARTZ JUDGE MY VOW",
  ];
  // fontkit ships only as an ES module, which Jest cannot load.
  const script = `import { openSync } from "fontkit";
    const [file, ...samples] = process.argv.slice(1);
    const font = openSync(file);
    console.log(JSON.stringify(samples.map((text) => font.layout(text).advanceWidth / font.unitsPerEm)));`;
  const output = execFileSync(process.execPath, ["--input-type=module", "-e", script, file, ...samples]);
  const ems = JSON.parse(output.toString()) as number[];
  samples.forEach((text, index) => {
    expect(Math.abs(textWidth(text, 1, font) / (ems[index] ?? NaN) - 1)).toBeLessThan(0.05);
  });
});
