import type { Database, Sql } from "@/storage/database";
import type { CloudFolder } from "./cloud/cloud-folder";

// A sync cycle is cancelled by a deletion, by disabling sync, or by a change of cloud account.

/** Checks inside each transaction, because a deletion may precede it in the database queue. */
export function makeDatabaseCancellable(database: Database, throwIfCancelled: () => void): Database {
  const addCheck =
    <Result>(runQueries: (sql: Sql) => Promise<Result>) =>
    async (sql: Sql) => {
      throwIfCancelled();
      return runQueries(sql);
    };
  return {
    ...database,
    read: (runQueries) => database.read(addCheck(runQueries)),
    write: (runQueries, options) => database.write(addCheck(runQueries), options),
  };
}

/** Checks before each write or removal, and after each listing or read. */
export function makeCloudCancellable(
  cloudFolder: CloudFolder,
  throwIfCancelled: () => Promise<void>,
): CloudFolder {
  return {
    ...cloudFolder,
    list: () => cloudFolder.list().finally(throwIfCancelled),
    read: (name) => cloudFolder.read(name).finally(throwIfCancelled),
    write: (name, text) => throwIfCancelled().then(() => cloudFolder.write(name, text)),
    remove: (name) => throwIfCancelled().then(() => cloudFolder.remove(name)),
  };
}
