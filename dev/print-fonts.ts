import { fromByteArray } from "base64-js";
import { Asset } from "expo-asset";
import { PRINT_FONT_FAMILIES } from "@/device/print-html";
import { fontFiles } from "@/theme/font-files";

export const loadPrintFonts = () =>
  Promise.all(
    PRINT_FONT_FAMILIES.map(async (family) => {
      const response = await fetch(Asset.fromModule(fontFiles[family]).uri);
      return { family, base64: fromByteArray(new Uint8Array(await response.arrayBuffer())) };
    }),
  );
