import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import { LRUCache } from "lru-cache";
import type { SqlConnection } from "./sql-connection";

const MAX_PREPARED_STATEMENTS = 100;

export async function connectToSqlite(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync("quarterpoint.db");
  // Reuse is safe because the database queue runs one statement at a time.
  const preparedStatements = new LRUCache<string, SQLiteStatement>({
    max: MAX_PREPARED_STATEMENTS,
    // Finalizing repeats the error of the statement's last run, which its caller has already received.
    dispose: (statement) => void statement.finalizeAsync().catch(() => undefined),
  });
  return {
    execute: (statements) => sqlite.execAsync(statements),
    async query(source, params) {
      const statement = preparedStatements.get(source) ?? (await sqlite.prepareAsync(source));
      preparedStatements.set(source, statement);
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      return result.getAllAsync();
    },
  };
}
