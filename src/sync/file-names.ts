import { hashText } from "./hash";

export const FORMAT_VERSION = 1;

export const BATCH_KINDS = ["work", "ink"] as const;
export type BatchKind = (typeof BATCH_KINDS)[number];

/** Identifies the set of erase markers that a device has applied. It merges batches of its own epoch only. */
export interface Epoch {
  markerCount: number;
  markerHash: string;
}

export const computeEpoch = (markerNames: string[]): Epoch => ({
  markerCount: markerNames.length,
  markerHash: hashText([...markerNames].sort().join()),
});

// Every format version must keep these patterns, so that an older app can erase a newer app's files.
const BATCH_NAME_PATTERN = /^([a-z]+)\.v(\d+)\.(\d+)-([a-z0-9]+)\.[^.]+\.json$/;
const MARKER_NAME_PATTERN = /^erased\.[^.]+\.json$/;

export const formatBatchName = (kind: BatchKind, epoch: Epoch, id: string): string =>
  `${kind}.v${FORMAT_VERSION}.${epoch.markerCount}-${epoch.markerHash}.${id.toLowerCase()}.json`;

export const formatMarkerName = (id: string): string => `erased.${id.toLowerCase()}.json`;

export const isMarkerName = (name: string): boolean => MARKER_NAME_PATTERN.test(name);

export const isBatchOfKind = (name: string, kind: BatchKind): boolean =>
  BATCH_NAME_PATTERN.exec(name)?.[1] === kind;

/**
 * - `current`: a batch of this device's epoch.
 * - `erased`: its writer had not applied every marker that this device has applied.
 * - `laterEpoch`: its writer had applied a marker that this device has not received.
 * - `unsupported`: a newer format version, or an unknown name pattern.
 */
export type FileCategory = "marker" | "current" | "erased" | "laterEpoch" | "unsupported";

export function classifyFile(name: string, epoch: Epoch): FileCategory {
  if (isMarkerName(name)) return "marker";
  const [, kind, formatVersion, markerCount, markerHash] = BATCH_NAME_PATTERN.exec(name) ?? [];
  if (!kind) return "unsupported";
  if (Number(markerCount) > epoch.markerCount) return "laterEpoch";
  // A different marker set that is not larger than the local set must lack a local marker.
  if (markerHash !== epoch.markerHash) return epoch.markerCount > 0 ? "erased" : "unsupported";
  return Number(formatVersion) > FORMAT_VERSION ? "unsupported" : "current";
}
