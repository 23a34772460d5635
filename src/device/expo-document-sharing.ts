import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import { fontFiles } from "@/theme/font-files";
import { LETTER_PAGE, type DocumentSharing, type ShareTarget } from "./document-sharing";
import {
  buildFontFaceRule,
  buildSvgPageHtml,
  buildTextHtml,
  PRINT_FONT_FAMILIES,
  TEXT_PAGE_MARGIN,
} from "./print-html";

const IMAGE_PIXELS_PER_POINT = 2;

/** Without `textZoom`, Android's print web view scales text by the system font size, which breaks a fixed layout. */
const PAGE_OPTIONS = { ...LETTER_PAGE, textZoom: 100 };

const FILE_TYPES = {
  png: { mimeType: "image/png", UTI: "public.png" },
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
};

const getExportDirectory = () => new Directory(Paths.cache, "exports");

/** The print web view cannot load the app's fonts by name or by file URL. */
async function loadFontCss(): Promise<string> {
  const rules = PRINT_FONT_FAMILIES.map(async (family) => {
    const asset = await Asset.fromModule(fontFiles[family]).downloadAsync();
    return buildFontFaceRule(family, await new File(asset.localUri ?? asset.uri).base64());
  });
  return (await Promise.all(rules)).join("\n");
}

async function shareFile(
  temporaryUri: string,
  extension: keyof typeof FILE_TYPES,
  { fileName, anchor }: ShareTarget,
) {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const destination = new File(directory, `${fileName}.${extension}`);
  await new File(temporaryUri).move(destination, { overwrite: true });
  await shareAsync(destination.uri, { ...FILE_TYPES[extension], anchor });
}

export const expoDocumentSharing: DocumentSharing = {
  async shareImage({ view }, target) {
    // view-shot takes sizes in points on iOS and in pixels on Android.
    const scale = IMAGE_PIXELS_PER_POINT / (Platform.OS === "ios" ? PixelRatio.get() : 1);
    const path = await captureRef(view, {
      format: "png",
      width: LETTER_PAGE.width * scale,
      height: LETTER_PAGE.height * scale,
    });
    // It returns a bare path on iOS and a URI on Android.
    await shareFile(Platform.OS === "ios" ? `file://${path}` : path, "png", target);
  },

  async shareSvgPdf(svg, target) {
    const { uri } = await printToFileAsync({
      html: buildSvgPageHtml(svg, await loadFontCss()),
      ...PAGE_OPTIONS,
    });
    await shareFile(uri, "pdf", target);
  },

  async shareTextPdf(textDocument, target) {
    // iOS reads `margins`; Android reads the CSS @page rule.
    const margins = {
      top: TEXT_PAGE_MARGIN,
      right: TEXT_PAGE_MARGIN,
      bottom: TEXT_PAGE_MARGIN,
      left: TEXT_PAGE_MARGIN,
    };
    const { uri } = await printToFileAsync({
      html: buildTextHtml(textDocument, await loadFontCss()),
      margins,
      ...PAGE_OPTIONS,
    });
    await shareFile(uri, "pdf", target);
  },

  async deleteExports() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
