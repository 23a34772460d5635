import { inkBounds, inkPoint, isSwept, PAGE, type Stroke } from "@/rules/ink";

const line: Stroke = { points: [inkPoint(100, 500), inkPoint(900, 500)], width: 6, color: "plain" };

test.each([undefined, NaN, -1])("a pressure of %s counts as 0.5", (pressure) => {
  expect(inkPoint(1, 2, pressure)).toEqual([1, 2, 0.5]);
});

test("points stay on the page", () => {
  expect(inkPoint(-5, 9999, 3)).toEqual([0, PAGE.height, 1]);
});

test("bounds allow for the ink's thickness", () => {
  expect(inkBounds([line])).toEqual({ left: 94, top: 494, right: 906, bottom: 506 });
  expect(inkBounds([])).toBeNull();
});

test("the eraser meets a stroke between its points, and only within reach", () => {
  expect(isSwept(line, inkPoint(500, 100), inkPoint(500, 900), 20)).toBe(true);
  expect(isSwept(line, inkPoint(500, 478), inkPoint(500, 478), 20)).toBe(true);
  expect(isSwept(line, inkPoint(100, 475), inkPoint(900, 475), 20)).toBe(false);
});
