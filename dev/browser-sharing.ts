import { LETTER_PAGE, type DocumentSharing } from "@/device/document-sharing";
import { buildFontFaceRule } from "@/device/print-html";
import { loadPrintFonts } from "./print-fonts";

const PIXELS_PER_POINT = 2;

// The PDF libraries are large, so the browser fetches them on first use.
const loadPdfWriter = () => import("./pdf-writer");

function downloadFile(blob: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function rasterizeSvg(svg: string): Promise<Blob> {
  // An SVG loaded as an image cannot use the page's fonts.
  const fontCss = (await loadPrintFonts())
    .map(({ family, base64 }) => buildFontFaceRule(family, base64))
    .join("");
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg.replace("</svg>", `<style>${fontCss}</style></svg>`))}`;
  await image.decode();
  const canvas = new OffscreenCanvas(
    LETTER_PAGE.width * PIXELS_PER_POINT,
    LETTER_PAGE.height * PIXELS_PER_POINT,
  );
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: "image/png" });
}

/** Downloads each document instead of opening a share sheet. */
export const browserSharing: DocumentSharing = {
  shareImage: async ({ svg }, { fileName }) => downloadFile(await rasterizeSvg(svg), `${fileName}.png`),
  shareSvgPdf: async (svg, { fileName }) =>
    downloadFile(await (await loadPdfWriter()).writeSvgPdf(svg), `${fileName}.pdf`),
  shareTextPdf: async (textDocument, { fileName }) =>
    downloadFile(await (await loadPdfWriter()).writeTextPdf(textDocument), `${fileName}.pdf`),
  // Downloaded files belong to the browser.
  deleteExports: async () => undefined,
};
