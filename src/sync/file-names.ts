import { fingerprint } from "./fingerprint";

export const FORMAT = 1;

/** No larger file is written or read. */
export const MAX_FILE_SIZE = 2_000_000;

export const BATCH_KINDS = ["work", "ink"] as const;
export type BatchKind = (typeof BATCH_KINDS)[number];

/** Where a push starts another file. Work is kept smaller, because checking it takes longer. */
export const FULL_SIZE: Record<BatchKind, number> = { work: 250_000, ink: 1_000_000 };

/** Stands for the set of erase markers that a device has carried out. Batches of different eras never mix. */
export interface Era {
  erasures: number;
  tag: string;
}

export const eraOf = (markerNames: string[]): Era => ({
  erasures: markerNames.length,
  tag: fingerprint([...markerNames].sort().join()),
});

// Every format keeps these two patterns, so that an older app can still erase a newer one's files.
const BATCH_NAME = /^([a-z]+)\.v(\d+)\.(\d+)-([a-z0-9]+)\.[^.]+\.json$/;
const MARKER_NAME = /^erased\.[^.]+\.json$/;

export const batchName = (kind: BatchKind, era: Era, id: string): string =>
  `${kind}.v${FORMAT}.${era.erasures}-${era.tag}.${id.toLowerCase()}.json`;

export const markerName = (id: string): string => `erased.${id.toLowerCase()}.json`;

export const isMarkerName = (name: string): boolean => MARKER_NAME.test(name);

export const isOfKind = (name: string, kind: BatchKind): boolean => BATCH_NAME.exec(name)?.[1] === kind;

/**
 * - `erased`: its writer had not carried out every deletion that this device has.
 * - `early`: it has arrived ahead of a marker.
 * - `unusable`: a newer format, or not a file of ours.
 */
export type FileRole = "marker" | "current" | "erased" | "early" | "unusable";

export function roleOf(name: string, era: Era): FileRole {
  if (isMarkerName(name)) return "marker";
  const [, kind, format, erasures, tag] = BATCH_NAME.exec(name) ?? [];
  if (!kind) return "unusable";
  if (Number(erasures) > era.erasures) return "early";
  // A different set of markers that is no larger than ours must lack one of ours.
  if (tag !== era.tag) return era.erasures > 0 ? "erased" : "unusable";
  return Number(format) > FORMAT ? "unusable" : "current";
}
