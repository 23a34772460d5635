import type { TextDocument } from "@/device/document-sharing";
import { buildSvgPageHtml, buildTextHtml } from "@/device/print-html";
import { buildSvgElement, buildSvgPage, buildSvgText } from "@/lib/svg-page";

const MARKUP = `</p></text><b class="x">Tom's &amp; Jo</b> $& <!--`;
const ESCAPED_MARKUP =
  "&lt;/p&gt;&lt;/text&gt;&lt;b class=&quot;x&quot;&gt;Tom&#39;s &amp;amp; Jo&lt;/b&gt; $&amp; &lt;!--";

const PLAIN_DOCUMENT: TextDocument = { title: "Title", subtitle: "Subtitle", prompt: "Prompt", body: "Body" };

const listTags = (markup: string) => markup.match(/<[^>]*>/g);

test.each(Object.keys(PLAIN_DOCUMENT))("writing: markup in the %s of a PDF stays text", (field) => {
  const html = buildTextHtml({ ...PLAIN_DOCUMENT, [field]: MARKUP }, "");
  expect(html).toContain(`>${ESCAPED_MARKUP}</`);
  expect(listTags(html)).toEqual(listTags(buildTextHtml(PLAIN_DOCUMENT, "")));
});

test("writing: a PDF keeps line breaks, indentation and non-ASCII characters", () => {
  const body = "  First ¼\n\n  Second 🙂";
  const html = buildTextHtml({ ...PLAIN_DOCUMENT, body }, "");
  expect(html).toContain(`<p>${body}</p>`);
  expect(html).toContain("p { white-space: pre-wrap; }");
  expect(html).toContain('<meta charset="utf-8">');
});

test("markup in SVG text is escaped exactly once on the printed page", () => {
  const buildPageHtml = (text: string) =>
    buildSvgPageHtml(buildSvgPage([buildSvgText(text, 0, 0, { size: 12 })]), "");
  expect(buildPageHtml(MARKUP)).toContain(`>${ESCAPED_MARKUP}</text>`);
  expect(listTags(buildPageHtml(MARKUP))).toEqual(listTags(buildPageHtml("Plain")));
});

test("markup in an SVG attribute cannot end the attribute", () => {
  expect(buildSvgElement("g", { "aria-label": MARKUP })).toBe(`<g aria-label="${ESCAPED_MARKUP}"></g>`);
});
