import { chunked } from "@/rules/collections";
import type { CloudFile, CloudFolder } from "./cloud/cloud-folder";
import { getByteLength, MAX_FILE_BYTES } from "./file-sizes";

const MAX_CONCURRENT_REQUESTS = 4;

/**
 * The size of each invalid file, by name. A file is downloaded again when its size changes. The cache is
 * in memory, so a restart or an app update also retries it.
 */
export type RejectionCache = Map<string, number>;

export type CloudSession = ReturnType<typeof createCloudSession>;

/** Cloud access for one sync cycle. It caches the listing and isolates the failure of a single file. */
export function createCloudSession(cloudFolder: CloudFolder, rejectionCache: RejectionCache) {
  const rejectedNames = new Set<string>();
  let cachedListing: CloudFile[] | null = null;

  /** Returns the number of items whose request failed or returned null. */
  async function requestEach<Item, Result>(
    items: Item[],
    sendRequest: (item: Item) => Promise<Result | null>,
    onResult: (item: Item, result: Result) => Promise<void>,
  ): Promise<number> {
    let pendingCount = items.length;
    for (const group of chunked(items, MAX_CONCURRENT_REQUESTS)) {
      const outcomes = await Promise.allSettled(
        group.map(async (item) => ({ item, result: await sendRequest(item) })),
      );
      for (const outcome of outcomes) {
        if (outcome.status === "rejected" || outcome.value.result === null) continue;
        await onResult(outcome.value.item, outcome.value.result);
        pendingCount -= 1;
      }
      // Connectivity check: if the listing also fails, the cycle ends without a timeout for every file.
      if (outcomes.some((outcome) => outcome.status === "rejected")) await cloudFolder.list();
    }
    return pendingCount;
  }

  return {
    getRejectedCount: (): number => rejectedNames.size,

    async listFiles(): Promise<CloudFile[]> {
      cachedListing ??= await cloudFolder.list();
      return cachedListing;
    },

    writeFile(name: string, text: string): Promise<void> {
      cachedListing = null;
      return cloudFolder.write(name, text);
    },

    /** Calls `onDecoded` for each valid file. Returns the number of files that could not be downloaded yet. */
    downloadFiles<Content>(
      files: CloudFile[],
      decodeText: (text: string) => Content | null,
      onDecoded: (file: CloudFile & { size: number }, content: Content) => Promise<void>,
    ): Promise<number> {
      for (const { name, size } of files) {
        if (rejectionCache.get(name) === size || (size ?? 0) > MAX_FILE_BYTES) rejectedNames.add(name);
      }
      return requestEach(
        files.filter((file) => !rejectedNames.has(file.name)),
        (file) => cloudFolder.read(file.name),
        async (file, text) => {
          const size = getByteLength(text);
          const content = size > MAX_FILE_BYTES ? null : decodeText(text);
          if (content) return onDecoded({ ...file, size }, content);
          rejectedNames.add(file.name);
          // A truncated download is not cached, because the file itself may be valid.
          if (size === file.size) rejectionCache.set(file.name, size);
        },
      );
    },

    /** Returns the number of files that could not be removed. */
    removeFiles: <File extends { name: string }>(files: File[], onRemoved = async (_file: File) => {}) =>
      requestEach(files, (file) => cloudFolder.remove(file.name), onRemoved),
  };
}
