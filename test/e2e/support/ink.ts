import { expect, type Locator } from "@playwright/test";
import type { AppDriver } from "./app-driver";
import { getInkPaths } from "./layout";

export const getScratchPad = ({ page }: AppDriver): Locator => page.getByRole("img", { name: "Scratch pad" });

export const getSavedDrawing = ({ page }: AppDriver): Locator =>
  page.getByRole("img", { name: "Your working" });

/** The window bounds of each stroke in `container`, oldest first. Strokes share SVG paths, one subpath each. */
export const readStrokeBounds = (container: Locator): Promise<DOMRect[]> =>
  getInkPaths(container).evaluateAll((paths) =>
    paths.flatMap((path) =>
      (path.getAttribute("d")?.match(/M[^M]+/g) ?? []).map((subpath) => {
        const copy = path.cloneNode() as SVGPathElement;
        copy.setAttribute("d", subpath);
        path.after(copy);
        const bounds = copy.getBoundingClientRect().toJSON();
        copy.remove();
        return bounds;
      }),
    ),
  );

export const expectStrokeCount = (container: Locator, count: number): Promise<void> =>
  expect.poll(() => readStrokeBounds(container)).toHaveLength(count);

/** Asserts the width of every stroke in `container`, oldest first, to within 5 pt. */
export const expectStrokeWidths = (container: Locator, widths: number[]): Promise<void> =>
  expect
    .poll(async () => (await readStrokeBounds(container)).map((bounds) => bounds.width))
    .toEqual(widths.map((width) => expect.closeTo(width, -1)));

/** Draws a horizontal stroke `y` points below the pad's top edge. */
export const drawLine = (app: AppDriver, { y, width }: { y: number; width: number }): Promise<void> =>
  app.drawStroke([
    [40, y],
    [40 + width, y],
  ]);
