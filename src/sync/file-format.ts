import * as z from "zod/mini";
import { SYNCED_TABLE_NAMES, type Change } from "@/storage/sync-rows";
import { FORMAT_VERSION } from "./file-names";
import { HASH_LENGTH } from "./hash";
import { idSchema, ROW_SCHEMAS } from "./row-schemas";

export interface Batch {
  deviceId: string;
  changes: Change[];
}

/** Independent of `FORMAT_VERSION`: any device may upload a missing marker again, with identical text. */
const MARKER_FORMAT_VERSION = 1;

const batchSchema = z.strictObject({
  format: z.literal(FORMAT_VERSION),
  deviceId: idSchema,
  changes: z
    .array(z.strictObject({ table: z.enum(SYNCED_TABLE_NAMES), row: z.unknown() }))
    .check(z.minLength(1)),
});

const markerSchema = z.strictObject({
  format: z.literal(MARKER_FORMAT_VERSION),
  itemHashes: z
    .string()
    .check(z.refine((text) => text.length % HASH_LENGTH === 0 && !/[^a-z0-9]/.test(text))),
});

export const encodeBatch = ({ deviceId, changes }: Batch): string =>
  JSON.stringify({ format: FORMAT_VERSION, deviceId, changes });

/** Returns null unless `text` is valid JSON and every row in it is valid. */
export function decodeBatch(text: string): Batch | null {
  try {
    const { deviceId, changes } = batchSchema.parse(JSON.parse(text));
    return {
      deviceId,
      changes: changes.map(({ table, row }) => ({ table, row: ROW_SCHEMAS[table].parse(row) }) as Change),
    };
  } catch {
    return null;
  }
}

export const encodeMarker = (itemHashes: string): string =>
  JSON.stringify({ format: MARKER_FORMAT_VERSION, itemHashes });

/** Returns null unless `text` is a valid marker. */
export function decodeMarker(text: string): { itemHashes: string } | null {
  try {
    return markerSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
