import { chunked } from "@/rules/collections";
import type { CloudFile, CloudFolder } from "./cloud/cloud-folder";
import { MAX_FILE_SIZE } from "./file-names";

const CALLS_AT_ONCE = 4;

/** The listed size of each file that could not be used. It lasts until the app restarts, as it does on an update. */
export type Rejects = Map<string, number>;

export type FolderVisit = ReturnType<typeof visitFolder>;

/** A file that is listed shorter than it was written has been cut off. */
export const isWhole = (listed: CloudFile | undefined, size: number): boolean =>
  listed !== undefined && (listed.size ?? size) >= size;

/** One round's use of the folder. A fault in one file does not keep it from the others. */
export function visitFolder(folder: CloudFolder, rejects: Rejects) {
  const rejectedFileCount = new Set<string>();
  let listing: CloudFile[] | null = null;

  /** Resolves to how many files are left for another round. */
  async function callForEach<Item, Result>(
    items: Item[],
    call: (item: Item) => Promise<Result | null>,
    onResult: (item: Item, result: Result) => Promise<void>,
  ): Promise<number> {
    let left = items.length;
    for (const group of chunked(items, CALLS_AT_ONCE)) {
      const outcomes = await Promise.allSettled(
        group.map(async (item) => ({ item, result: await call(item) })),
      );
      for (const outcome of outcomes) {
        if (outcome.status === "rejected" || outcome.value.result === null) continue;
        await onResult(outcome.value.item, outcome.value.result);
        left -= 1;
      }
      // If a listing fails too, the connection is gone, and the round ends without waiting on every file.
      if (outcomes.some((outcome) => outcome.status === "rejected")) await folder.list();
    }
    return left;
  }

  return {
    rejectedFileCount: rejectedFileCount as ReadonlySet<string>,

    /** Asks the service again only after a write. */
    async list(): Promise<CloudFile[]> {
      listing ??= await folder.list();
      return listing;
    },

    write(name: string, text: string): Promise<void> {
      listing = null;
      return folder.write(name, text);
    },

    /** Resolves to how many files have yet to be downloaded. */
    download<Content>(
      files: CloudFile[],
      decode: (text: string) => Content | null,
      take: (file: CloudFile & { size: number }, content: Content) => Promise<void>,
    ): Promise<number> {
      for (const { name, size } of files) {
        if (rejects.get(name) === size || (size ?? 0) > MAX_FILE_SIZE) rejectedFileCount.add(name);
      }
      return callForEach(
        files.filter((file) => !rejectedFileCount.has(file.name)),
        (file) => folder.read(file.name),
        async (file, text) => {
          const content = text.length > MAX_FILE_SIZE ? null : decode(text);
          if (content) return take({ ...file, size: text.length }, content);
          rejectedFileCount.add(file.name);
          // A download that was cut short says nothing about the file, which is read again next time.
          const size = new TextEncoder().encode(text).length;
          if (size === file.size) rejects.set(file.name, size);
        },
      );
    },

    /** Resolves to how many files have yet to be removed. */
    remove: <File extends { name: string }>(files: File[], onRemoved = async (_: File) => {}) =>
      callForEach(files, (file) => folder.remove(file.name), onRemoved),
  };
}
