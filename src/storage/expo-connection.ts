import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from "./sql-connection";

export async function connectToSqlite(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync("quarterpoint.db");
  return {
    execute: (statements) => sqlite.execAsync(statements),
    async query(source, params) {
      const statement = await sqlite.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
