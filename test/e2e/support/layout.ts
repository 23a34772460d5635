import { expect, type Locator } from "@playwright/test";
import type { AppDriver } from "./app-driver";

export const getBounds = (locator: Locator): Promise<DOMRect> =>
  locator.evaluate((element) => element.getBoundingClientRect().toJSON());

export async function expectSideBySide(left: Locator, right: Locator): Promise<void> {
  await expect(async () => {
    const [leftBounds, rightBounds] = [await getBounds(left), await getBounds(right)];
    expect(leftBounds.right).toBeLessThanOrEqual(rightBounds.left + 1);
    expect(Math.min(leftBounds.bottom, rightBounds.bottom)).toBeGreaterThan(
      Math.max(leftBounds.top, rightBounds.top),
    );
  }).toPass({ timeout: 10_000 });
}

/** The filled outlines of strokes; the grid's path has no fill. */
export const getInkPaths = (container: Locator): Locator => container.locator('path:not([fill="none"])');

/** Describes each text under `root` that overflows its own box or the window horizontally, or that an ancestor clips. */
export function findClippedText(root: Locator): Promise<string[]> {
  return root.evaluate((rootElement) => {
    const TOLERANCE = 1.5;

    function isClipped(textBounds: DOMRect, textElement: Element): boolean {
      let scrollsVertically = false;
      for (let element: Element | null = textElement; element; element = element.parentElement) {
        const { overflowX, overflowY, webkitLineClamp } = getComputedStyle(element);
        // Chip rows scroll sideways, and list previews end in an ellipsis by design.
        if (overflowX === "auto" || webkitLineClamp !== "none") return false;
        scrollsVertically ||= overflowY === "auto";
        const bounds = element.getBoundingClientRect();
        if (
          overflowX === "hidden" &&
          (textBounds.left < bounds.left - TOLERANCE || textBounds.right > bounds.right + TOLERANCE)
        )
          return true;
        const middle = (textBounds.top + textBounds.bottom) / 2;
        if (overflowY === "hidden" && !scrollsVertically && (middle < bounds.top || middle > bounds.bottom))
          return true;
      }
      return false;
    }

    const clipped: string[] = [];
    const walker = document.createTreeWalker(rootElement, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const text = node.textContent?.trimEnd() ?? "";
      if (!text || !node.parentElement || node.parentElement.closest('[aria-hidden="true"]')) continue;
      const textElement = node.parentElement;
      const range = document.createRange();
      // Words are measured one by one, because a space at the end of a line may hang outside its box.
      for (const word of text.matchAll(/\S+/g)) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const bounds = range.getBoundingClientRect();
        if (bounds.width > 0 && isClipped(bounds, textElement))
          clipped.push(`"${word[0]}" in "${text.slice(0, 60)}"`);
      }
    }
    return clipped;
  });
}

/** The scroll view of the region's current page is its first focusable element. */
export const readScrollOffset = ({ page }: AppDriver, regionName: string) =>
  page
    .getByRole("region", { name: regionName })
    .locator('[tabindex="0"]:not([aria-hidden="true"] *)')
    .first()
    .evaluate((scrollView) => scrollView.scrollTop);
