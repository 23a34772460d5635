import type { View } from "react-native";

/** US Letter, in points. */
export const LETTER_PAGE = { width: 612, height: 792 } as const;

export interface ShareTarget {
  /** Without an extension. */
  fileName: string;
  /** The window rectangle that an iPad's share popover points at. */
  anchor: { x: number; y: number; width: number; height: number };
}

/** Every field is plain text, never markup. */
export interface TextDocument {
  title: string;
  subtitle: string;
  prompt: string;
  body: string;
}

/** A cancelled share resolves like a completed one, so callers never report "sent". */
export interface DocumentSharing {
  /** `view` is `svg` mounted at the size of `LETTER_PAGE`. */
  shareImage(page: { svg: string; view: View }, target: ShareTarget): Promise<void>;
  /** `svg` becomes a one-page PDF. */
  shareSvgPdf(svg: string, target: ShareTarget): Promise<void>;
  shareTextPdf(textDocument: TextDocument, target: ShareTarget): Promise<void>;
  deleteExports(): Promise<void>;
}
