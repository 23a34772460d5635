import { jsPDF } from "jspdf";
import { svg2pdf } from "svg2pdf.js";
import { LETTER_PAGE, type TextDocument } from "@/device/document-sharing";
import { TEXT_PAGE_MARGIN } from "@/device/print-html";
import { face } from "@/theme";
import { loadPrintFonts } from "./print-fonts";

const LINE_HEIGHT_FACTOR = 1.5;
const BLOCK_GAP = 10;

async function createPdf(): Promise<jsPDF> {
  const pdf = new jsPDF({ unit: "pt", format: [LETTER_PAGE.width, LETTER_PAGE.height] });
  for (const { family, base64 } of await loadPrintFonts()) {
    pdf.addFileToVFS(`${family}.ttf`, base64);
    pdf.addFont(`${family}.ttf`, family, "normal");
  }
  return pdf;
}

export async function writeSvgPdf(svg: string): Promise<Blob> {
  const pdf = await createPdf();
  await svg2pdf(new DOMParser().parseFromString(svg, "image/svg+xml").documentElement, pdf);
  return pdf.output("blob");
}

export async function writeTextPdf({ title, subtitle, prompt, body }: TextDocument): Promise<Blob> {
  const pdf = await createPdf();
  const blocks = [
    { text: title, family: face.heavy, size: 20 },
    { text: subtitle, family: face.regular, size: 11 },
    { text: prompt, family: face.bold, size: 13 },
    { text: body, family: face.regular, size: 12 },
  ];
  let y = TEXT_PAGE_MARGIN;
  for (const { text, family, size } of blocks) {
    pdf.setFont(family).setFontSize(size);
    for (const line of pdf.splitTextToSize(text, LETTER_PAGE.width - 2 * TEXT_PAGE_MARGIN) as string[]) {
      if (y + size > LETTER_PAGE.height - TEXT_PAGE_MARGIN) {
        pdf.addPage();
        y = TEXT_PAGE_MARGIN;
      }
      pdf.text(line, TEXT_PAGE_MARGIN, y, { baseline: "top" });
      y += size * LINE_HEIGHT_FACTOR;
    }
    y += BLOCK_GAP;
  }
  return pdf.output("blob");
}
