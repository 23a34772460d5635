import type { CloudFile } from "./cloud/cloud-folder";
import type { BatchKind } from "./file-names";

/** Larger files are rejected. */
export const MAX_FILE_BYTES = 2_000_000;

/** The size at which a push starts another file. Work batches are smaller because they are slower to validate. */
export const TARGET_BATCH_BYTES: Record<BatchKind, number> = { work: 250_000, ink: 1_000_000 };

export const getByteLength = (text: string): number => new TextEncoder().encode(text).length;

/** False when `listedFile` is missing or truncated. A file of unknown size counts as complete. */
export const isFileComplete = (listedFile: CloudFile | undefined, expectedSize: number): boolean =>
  listedFile !== undefined && (listedFile.size ?? expectedSize) >= expectedSize;
