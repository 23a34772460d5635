import type { ICloudMetadata } from "../../../modules/icloud-metadata";
import type { CloudFile, CloudFolder } from "./cloud-folder";

/** The part of react-native-cloud-storage in use. It sees only this device's copy of the container. */
export interface ICloudDisk {
  readdir(path: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  readFile(path: string): Promise<string>;
  writeFile(path: string, text: string): Promise<void>;
  unlink(path: string): Promise<void>;
  triggerSync(path: string): Promise<void>;
}

const PLACEHOLDER = /^\.(.+)\.icloud$/;

/** A file is on disk under its own name or, until it is downloaded, under a placeholder's. */
const pathsOf = (name: string) => [`/${name}`, `/.${name}.icloud`];

const belongsToSystem = (name: string) => name.startsWith(".") || name === "Documents";

const hasCode = (error: unknown, code: string) =>
  error instanceof Error && "code" in error && error.code === code;

export function createICloudFolder({
  disk,
  metadata,
}: {
  disk: ICloudDisk;
  metadata: ICloudMetadata;
}): CloudFolder {
  let undownloaded = new Set<string>();

  async function startDownload(name: string) {
    for (const path of pathsOf(name)) {
      try {
        return await disk.triggerSync(path);
      } catch (error) {
        if (!hasCode(error, "ERR_FILE_NOT_DOWNLOADABLE")) throw error;
      }
    }
  }

  return {
    service: "iCloud",
    account: () => metadata.accountId(),

    async list() {
      // The disk goes first: it opens the container for the query, and holds writes that aren't indexed yet.
      const entries = await disk.readdir("/");
      const items = await metadata.listItems();
      undownloaded = new Set(items.filter((item) => !item.downloaded).map((item) => item.name));

      const files = new Map<string, CloudFile>();
      for (const entry of entries) {
        const name = entry.replace(PLACEHOLDER, "$1");
        files.set(name, { name, size: null, uploaded: PLACEHOLDER.test(entry) });
      }
      for (const { name, size = null, uploaded } of items) files.set(name, { name, size, uploaded });
      return [...files.values()].filter((file) => !belongsToSystem(file.name));
    },

    async read(name) {
      try {
        return await disk.readFile(`/${name}`);
      } catch (error) {
        // An undownloaded file can also sit under its own name, with no contents to read.
        const dataless = hasCode(error, "ERR_READ_ERROR") && undownloaded.has(name);
        if (!dataless && !hasCode(error, "ERR_FILE_NOT_FOUND")) throw error;
        await startDownload(name);
        return null;
      }
    },

    write: (name, text) => disk.writeFile(`/${name}`, text),

    async remove(name) {
      let removed = false;
      for (const path of pathsOf(name)) {
        // `unlink` reports a missing file and a real failure with the same code.
        if (!(await disk.exists(path))) continue;
        await disk.unlink(path);
        removed = true;
      }
      if (!removed && (await metadata.listItems()).some((item) => item.name === name)) {
        await startDownload(name);
        throw new Error(`${name} cannot be removed from iCloud until it reaches this device`);
      }
    },
  };
}
