import type { Locator, Page } from "@playwright/test";
import { contentBundle } from "@/catalog/bundle";
import type { Block, Span } from "@/catalog/rich-text";
import { catalog } from "./support/bank";
import { expect, test } from "./support/fixtures";

const SMALL_PHONE_VIEWPORT = { width: 360, height: 740 };
/** This lesson has math, a table and a figure. */
const SAMPLE_LESSON_ID = "lesson-area-1";

const { shards, lessons } = contentBundle.index;

/** Runs in the browser. Each of `articles` is one question or lesson of the gallery. */
function measureArticles(articles: Element[]) {
  const TOLERANCE = 1.5;

  const isWithinWidth = (inner: DOMRect, outer: DOMRect) =>
    inner.left >= outer.left - TOLERANCE && inner.right <= outer.right + TOLERANCE;

  /** Whether the content of `element` is wider than the element or any of its ancestors. */
  function hasOverflow(element: Element): boolean {
    const contentBounds = element.getBoundingClientRect();
    contentBounds.width = element.scrollWidth;
    for (let container: Element | null = element; container; container = container.parentElement)
      if (!isWithinWidth(contentBounds, container.getBoundingClientRect())) return true;
    return false;
  }

  function hasClippedMark(svg: Element): boolean {
    const canvas = svg.getBoundingClientRect();
    return [...svg.querySelectorAll("path, circle, text")].some((mark) => {
      const bounds = mark.getBoundingClientRect();
      // The bounds of a text include its line spacing, which is blank.
      const margin = mark.tagName === "text" ? 2 : 0;
      return (
        !isWithinWidth(bounds, canvas) ||
        bounds.top + margin < canvas.top ||
        bounds.bottom - margin > canvas.bottom
      );
    });
  }

  return articles.map((article) => {
    const id = article.ariaLabel;
    const findAll = (selector: string) => [...article.querySelectorAll(selector)];
    const findFaults = (kind: string, selector: string, isFaulty: (element: Element) => boolean) =>
      findAll(selector)
        .filter(isFaulty)
        .map((element) => ({ id, kind, text: element.textContent?.slice(0, 80) }));
    const countLabeled = (selector: string) =>
      findAll(selector).filter((element) => element.ariaLabel?.trim()).length;
    return {
      faults: [
        ...findFaults("math", '[role="math"]', hasOverflow),
        ...findFaults("table", '[role="table"], [role="cell"] > *, [role="columnheader"] > *', hasOverflow),
        ...findFaults("figure", '[role="img"] svg', (svg) => hasOverflow(svg) || hasClippedMark(svg)),
      ],
      labelCounts: {
        id,
        mathLineCount: countLabeled('[role="math"]'),
        figureCount: countLabeled('[role="img"]:has(svg)'),
      },
    };
  });
}

/** Renders each source file whose id starts with `idPrefix`, and returns its questions and lessons. */
async function showSources(page: Page, idPrefix: string): Promise<Locator> {
  await page.goto(`/?gallery#${idPrefix}`);
  await page.waitForFunction((title) => document.querySelector("h1")?.textContent === title, idPrefix);
  return page.locator("article");
}

/** Opens the sample lesson. Later `showSources` calls change only the hash, so they keep the added style. */
async function openGallery(page: Page): Promise<Locator> {
  const articles = await showSources(page, SAMPLE_LESSON_ID);
  // Text otherwise breaks an oversized word or formula at any character, which would hide the overflow.
  await page.addStyleTag({ content: "* { overflow-wrap: normal !important; }" });
  return articles;
}

function getLines(block: Block): Span[][] {
  switch (block.kind) {
    case "figure":
      return [];
    case "stanza":
      return block.lines;
    case "list":
      return block.items;
    case "table":
      return block.rows.flat();
    default:
      return [block.spans];
  }
}

const hasMath = (spans: Span[]) => spans.some((span) => typeof span !== "string" && span.kind === "math");

const countExpectedLabels = (id: string, blocks: Block[], lines: Span[][]) => ({
  id,
  mathLineCount: [...blocks.flatMap(getLines), ...lines].filter(hasMath).length,
  figureCount: blocks.filter((block) => block.kind === "figure").length,
});

function getExpectedLabelCounts() {
  const questionCounts = shards
    .flatMap((shard) => shard.questions)
    .flatMap(([id]) => catalog.question(id) ?? [])
    .map(({ id, stem, choices, notes, steps }) =>
      countExpectedLabels(id, stem, [...choices, ...notes, ...steps]),
    );
  const lessonCounts = lessons.map(({ id }) => {
    const { body, examples, recap } = catalog.lessonText(id);
    return countExpectedLabels(
      id,
      [...body, ...examples.flatMap(({ problem }) => problem), ...recap],
      examples.flatMap(({ steps, answer }) => [...steps, answer]),
    );
  });
  return [...questionCounts, ...lessonCounts];
}

test.use({ viewport: SMALL_PHONE_VIEWPORT });

test.describe("every question, explanation and lesson at 360 pt", () => {
  // Keeps these tests in one worker, so that the bank is rendered once.
  test.describe.configure({ mode: "default" });
  const measurements: ReturnType<typeof measureArticles> = [];

  test.beforeAll(async ({ browser, serverUrl }) => {
    const page = await browser.newPage({ baseURL: serverUrl, viewport: SMALL_PHONE_VIEWPORT });
    await openGallery(page);
    // A page per level and directory kind, such as "middle-pool", bounds the size of the DOM.
    const idPrefixes = new Set(shards.map(({ id }) => id.split("-", 2).join("-")));
    for (const idPrefix of [...idPrefixes, "lesson"]) {
      const articles = await showSources(page, idPrefix);
      measurements.push(...(await articles.evaluateAll(measureArticles)));
    }
    await page.close();
    expect(measurements).toHaveLength(shards.flatMap((shard) => shard.questions).length + lessons.length);
  });

  test("no math, table or figure is clipped or overflows", () => {
    expect(measurements.flatMap(({ faults }) => faults)).toEqual([]);
  });

  test("accessibility: math and figures have spoken labels", () => {
    expect(measurements.map(({ labelCounts }) => labelCounts)).toEqual(getExpectedLabelCounts());
  });
});

const PLANTED_OVERFLOWS = [
  { kind: "math", css: `[role="math"]::after { content: "${"1".repeat(60)}"; }` },
  { kind: "table", css: '[role="table"] { min-width: 400px !important; }' },
  { kind: "figure", css: '[role="img"] text { font-size: 150px !important; }' },
];

for (const { kind, css } of PLANTED_OVERFLOWS) {
  test(`a planted ${kind} overflow is reported with its id`, async ({ page }) => {
    const articles = await openGallery(page);
    await page.addStyleTag({ content: css });

    const [measurement] = await articles.evaluateAll(measureArticles);

    expect(measurement?.faults).toContainEqual(expect.objectContaining({ id: SAMPLE_LESSON_ID, kind }));
  });
}
