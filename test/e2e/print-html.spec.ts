import type { Page } from "@playwright/test";
import { buildSvgPageHtml, buildTextHtml } from "@/device/print-html";
import { buildSvgPage, buildSvgText } from "@/lib/svg-page";
import { parsePdf } from "./support/downloads";
import { expect, test } from "./support/fixtures";

// On Android, expo-print prints this HTML with Chromium's engine.
async function printHtml(page: Page, html: string) {
  await page.setContent(html);
  return parsePdf(await page.pdf({ format: "Letter" }));
}

test("print: an SVG page prints as one page", async ({ page }) => {
  const svg = buildSvgPage([buildSvgText("Last line", 40, 780, { size: 12 })]);

  expect(await printHtml(page, buildSvgPageHtml(svg, ""))).toEqual({ pageCount: 1, text: "Last line" });
});

test("print: a long essay prints whole, with its markup as text", async ({ page }) => {
  const body = `${"Another line.\n".repeat(80)}<i>The end</i>`;

  const { text } = await printHtml(
    page,
    buildTextHtml({ title: "Title", subtitle: "", prompt: "", body }, ""),
  );

  expect(text).toContain(body.replaceAll("\n", " "));
});
