import type { Database, Sql } from "@/storage/database";

/** Runs a transaction that does not notify `database.onChange` listeners. */
export const writeWithoutNotifying = <Result>(
  database: Database,
  runQueries: (sql: Sql) => Promise<Result>,
): Promise<Result> => database.write(runQueries, { quiet: true });

/** Notifies `database.onChange` listeners once, through an empty transaction. */
export const notifyListeners = (database: Database): Promise<void> => database.write(async () => {});
