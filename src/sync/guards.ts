import type { Database, Sql } from "@/storage/database";
import type { CloudFolder } from "./cloud/cloud-folder";

// A round can be overtaken by a deletion, the off switch or another account. Its check then throws, which ends it.

/** Checks inside each turn, since a deletion may have been ahead of it in the queue. */
export function guardDatabase(database: Database, ensureCurrent: () => void): Database {
  const guarded =
    <Result>(work: (sql: Sql) => Promise<Result>) =>
    async (sql: Sql) => {
      ensureCurrent();
      return work(sql);
    };
  return {
    ...database,
    read: (work) => database.read(guarded(work)),
    write: (work, options) => database.write(guarded(work), options),
  };
}

/** Checks before anything leaves the device, and before anything that arrived is used. */
export function guardFolder(folder: CloudFolder, ensureCurrent: () => Promise<void>): CloudFolder {
  return {
    ...folder,
    list: () => folder.list().finally(ensureCurrent),
    read: (name) => folder.read(name).finally(ensureCurrent),
    write: (name, text) => ensureCurrent().then(() => folder.write(name, text)),
    remove: (name) => ensureCurrent().then(() => folder.remove(name)),
  };
}
