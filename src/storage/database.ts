import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { migrate } from "./migrate";
import { inTransaction, type SqlConnection } from "./sql-connection";

export type Sql = SqliteRemoteDatabase;

export interface Database {
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** One transaction. Listeners hear of it unless it is `quiet`: work that no other screen shows. */
  write<Result>(work: (sql: Sql) => Promise<Result>, options?: { quiet: boolean }): Promise<Result>;
  onChange(listener: () => void): () => void;
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execute("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;");
  await migrate(connection);

  const sql = drizzle(async (statement, params) => ({ rows: await connection.query(statement, params) }));
  const listeners = new Set<() => void>();
  let queueEnd: Promise<unknown> = Promise.resolve();

  // Transactions that overlap on one connection roll each other back, and a read could see half of one.
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = queueEnd.then(work);
    queueEnd = result.catch(() => undefined);
    return result;
  }

  return {
    read: (work) => inTurn(() => work(sql)),
    async write(work, options) {
      const result = await inTurn(() => inTransaction(connection, () => work(sql)));
      if (!options?.quiet) for (const listener of listeners) listener();
      return result;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
