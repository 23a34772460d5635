import * as fc from "fast-check";
import { inkPoint, PAGE, PEN_NAMES, PEN_WIDTH, type InkPoint, type Stroke } from "@/rules/ink";
import { decodeInk, encodeInk, MAX_INK_LENGTH, roomForPoints, salvageInk } from "@/rules/ink-codec";

const strokeOf = (length: number, point: (index: number) => InkPoint): Stroke => ({
  points: Array.from({ length }, (_, index) => point(index)),
  width: PEN_WIDTH,
  color: "blue",
});
const wave = (length: number) =>
  strokeOf(length, (i) => inkPoint(500 + i * 4, 900 + 30 * Math.sin(i), i / length));
const leaps = (length: number) =>
  strokeOf(length, (i) => inkPoint((i % 2) * PAGE.width, (i % 2) * PAGE.height));

test("any drawing comes back exactly as it was drawn", () => {
  const upTo = (max: number) => fc.integer({ min: 0, max: max * 100 }).map((value) => value / 100);
  const point = fc.tuple(upTo(PAGE.width), upTo(PAGE.height), upTo(1)).map((values) => inkPoint(...values));
  const stroke = fc.record({
    points: fc.array(point, { minLength: 1 }),
    width: fc.integer({ min: 1, max: 31 }),
    color: fc.constantFrom(...PEN_NAMES),
  });
  fc.assert(
    fc.property(fc.array(stroke), (strokes) => {
      expect(decodeInk(encodeInk(strokes))).toEqual(strokes);
    }),
  );
});

test("version 1 text stays readable", () => {
  expect(decodeInk("1:TgEBDw==.")).toEqual([{ points: [[1, 2, 0.5]], width: 7, color: "blue" }]);
});

test.each([
  ["a short mark", wave(6)],
  ["handwriting", wave(60)],
  ["leaps across the page", leaps(60)],
])("%s takes at most 6 bytes a point", (_, stroke) => {
  expect(encodeInk([stroke]).length / stroke.points.length).toBeLessThanOrEqual(6);
});

test("a second save doesn't read unchanged strokes", () => {
  const readPoints = jest.fn(() => wave(9).points);
  const stroke = Object.defineProperty(wave(9), "points", { get: readPoints });
  encodeInk([stroke]);
  expect(decodeInk(encodeInk([stroke, wave(3)]))).toHaveLength(2);
  expect(readPoints).toHaveBeenCalledTimes(1);
});

test.each([
  ["", "version is unknown"],
  ["2:TgEBDw==.", "version is unknown"],
  ["1:TgEBDw==", "cut short"],
  ["1:TgEB.", "stroke 1 is damaged"],
  ["1:Tv////8=.", "stroke 1 is damaged"],
  ["1:TgEBDw==.not ink!.", "stroke 2 is damaged"],
])("%j is refused: %s", (text, reason) => {
  expect(() => decodeInk(text)).toThrow(reason);
});

test("damage to one stroke spares the others", () => {
  const text = encodeInk([wave(3), wave(4), wave(5)]).replace(".", ".?");
  expect(salvageInk(text).strokes).toEqual([wave(3), wave(5)]);
});

test("the room left never lets a drawing pass its cap", () => {
  const drawn = [leaps(180_000)];
  expect(encodeInk([...drawn, leaps(roomForPoints(drawn))]).length).toBeLessThanOrEqual(MAX_INK_LENGTH);
});
