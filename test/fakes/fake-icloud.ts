import type { ICloudDisk } from "@/sync/cloud/icloud-folder";
import type { ICloudMetadata } from "../../modules/icloud-metadata";
import { createMemoryCloud } from "./memory-cloud";

/**
 * How an undownloaded file looks on disk: as `.name.icloud`, under its own name but unreadable,
 * or not at all, so that only a metadata query knows it.
 */
export const UNDOWNLOADED_FORMS = ["placeholder", "dataless", "absent"] as const;
export type UndownloadedForm = (typeof UNDOWNLOADED_FORMS)[number];

export type FakeICloudDevice = ReturnType<typeof createDevice>;

export const libraryError = (code: string) => Object.assign(new Error(code), { code });

/** react-native-cloud-storage 3.1.0 and the metadata module, with the error codes of the library's Swift. */
export function createFakeICloud(form: UndownloadedForm = "placeholder") {
  const { files } = createMemoryCloud();
  return { files, device: (account = "family") => createDevice(files, account, form) };
}

function createDevice(
  files: (account: string) => Map<string, string>,
  account: string | null,
  form: UndownloadedForm,
) {
  const unsent = new Map<string, string>();
  const unindexed = new Set<string>();
  const requested = new Set<string>();
  const downloaded = new Set<string>();

  function cloud() {
    if (account === null) throw libraryError("ERR_DIRECTORY_NOT_FOUND");
    return files(account);
  }

  const everything = () => new Map([...cloud(), ...unsent]);

  /** Each path on disk, with the name of the file that it stands for. */
  function paths() {
    const found = new Map<string, string>();
    for (const name of everything().keys()) {
      if (downloaded.has(name) || form === "dataless") found.set(`/${name}`, name);
      else if (form === "placeholder") found.set(`/.${name}.icloud`, name);
    }
    return found;
  }

  const disk: ICloudDisk = {
    readdir: async () => ["Documents", ".Trash", ...[...paths().keys()].map((path) => path.slice(1))],
    exists: async (path) => paths().has(path),
    async readFile(path) {
      const name = paths().get(path);
      if (name === undefined) throw libraryError("ERR_FILE_NOT_FOUND");
      const text = everything().get(name);
      if (text === undefined || !downloaded.has(name)) throw libraryError("ERR_READ_ERROR");
      return text;
    },
    async writeFile(path, text) {
      const name = path.slice(1);
      if (!everything().has(name)) unindexed.add(name);
      unsent.set(name, text);
      downloaded.add(name);
    },
    async unlink(path) {
      const name = paths().get(path);
      if (name === undefined) throw libraryError("ERR_DELETE_ERROR");
      for (const place of [cloud(), unsent, downloaded]) place.delete(name);
    },
    async triggerSync(path) {
      const name = paths().get(path) ?? path.slice(1);
      if (!everything().has(name)) throw libraryError("ERR_FILE_NOT_DOWNLOADABLE");
      requested.add(name);
    },
  };

  const metadata: ICloudMetadata = {
    accountId: async () => account,
    // With no account a query finds nothing, and reports no error.
    listItems: async () =>
      (account === null ? [] : [...everything()])
        .filter(([name]) => !unindexed.has(name))
        .map(([name, text]) => ({
          name,
          size: Buffer.byteLength(text),
          uploaded: !unsent.has(name),
          downloaded: downloaded.has(name),
        })),
  };

  return {
    disk,
    metadata,
    /** Does what iOS does in its own time: indexes, downloads and, if the account has room, uploads. */
    settle({ full = false } = {}) {
      requested.forEach((name) => downloaded.add(name));
      requested.clear();
      unindexed.clear();
      if (full) return;
      unsent.forEach((text, name) => cloud().set(name, text));
      unsent.clear();
    },
    /** Null signs out. Either way iOS empties the device's container. */
    switchAccount(next: string | null) {
      account = next;
      for (const place of [unsent, unindexed, requested, downloaded]) place.clear();
    },
  };
}
