import escapeHtml from "escape-html";
import { LETTER_PAGE } from "@/device/document-sharing";
import { lightPalette } from "@/theme/palette";
import { face } from "@/theme/type";

type Attributes = Record<string, string | number>;

export function buildSvgElement(tag: string, attributes: Attributes, children: string[] = []): string {
  const serialized = Object.entries(attributes).map(
    ([name, value]) => ` ${name}="${escapeHtml(String(value))}"`,
  );
  return `<${tag}${serialized.join("")}>${children.join("")}</${tag}>`;
}

export interface SvgTextStyle {
  size: number;
  weight?: "regular" | "bold" | "heavy";
  color?: string;
  anchor?: "start" | "middle" | "end";
}

/** `SvgXml` does not decode entities, so text shown on screen must avoid & < > " and the straight apostrophe. */
export function buildSvgText(text: string, x: number, y: number, style: SvgTextStyle): string {
  const { size, weight = "regular", color = lightPalette.ink, anchor = "start" } = style;
  const attributes = {
    x,
    y,
    fill: color,
    "font-size": size,
    "font-family": face[weight],
    "text-anchor": anchor,
  };
  return buildSvgElement("text", attributes, [escapeHtml(text)]);
}

export const buildSvgGroup = (x: number, y: number, children: string[]): string =>
  buildSvgElement("g", { transform: `translate(${x} ${y})` }, children);

/** A white US Letter page. Printed pages use the light palette in both themes. */
export function buildSvgPage(children: string[]): string {
  const { width, height } = LETTER_PAGE;
  const background = buildSvgElement("rect", { width, height, fill: lightPalette.panel });
  return buildSvgElement(
    "svg",
    { xmlns: "http://www.w3.org/2000/svg", width, height, viewBox: `0 0 ${width} ${height}` },
    [background, ...children],
  );
}
