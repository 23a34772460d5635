import escapeHtml from "escape-html";
import { face } from "@/theme/type";
import { LETTER_PAGE, type TextDocument } from "./document-sharing";

export const TEXT_PAGE_MARGIN = 54;

export const PRINT_FONT_FAMILIES = [face.regular, face.bold, face.heavy] as const;

export const buildFontFaceRule = (family: string, base64: string): string =>
  `@font-face { font-family: "${family}"; src: url(data:font/ttf;base64,${base64}); }`;

const buildHtml = (css: string, body: string) =>
  `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${css}</style></head><body>${body}</body></html>`;

/** The SVG is 98% of the page's width, because rounding at full height can add a blank second page. */
export const buildSvgPageHtml = (svg: string, fontCss: string): string =>
  buildHtml(
    `${fontCss} @page { size: ${LETTER_PAGE.width}pt ${LETTER_PAGE.height}pt; margin: 0; } body { margin: 0; }
    svg { display: block; width: 98%; height: auto; margin: 0 auto; }`,
    svg,
  );

export const buildTextHtml = ({ title, subtitle, prompt, body }: TextDocument, fontCss: string): string =>
  buildHtml(
    `${fontCss} @page { margin: ${TEXT_PAGE_MARGIN}pt; }
    body { margin: 0; font: 12pt/1.6 "${face.regular}", sans-serif; overflow-wrap: anywhere; }
    h1 { margin: 0; font: 20pt "${face.heavy}", sans-serif; } h2 { font: 13pt "${face.bold}", sans-serif; }
    p { white-space: pre-wrap; }`,
    `<h1>${escapeHtml(title)}</h1><div>${escapeHtml(subtitle)}</div><h2>${escapeHtml(prompt)}</h2><p>${escapeHtml(body)}</p>`,
  );
