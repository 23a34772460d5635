import { connectToSqlite } from "@/storage/expo-connection";
import type { SqlConnection } from "@/storage/sql-connection";
import { getDevOptions, setDevOptions } from "./dev-options";
import { loadSampleStudent } from "./lazy-modules";

/** The real SQLite connection, with the dev options' faults and sample data applied. */
export async function connectWithDevOptions(): Promise<SqlConnection> {
  const { databaseFault, sampleResponseCount } = getDevOptions();
  if (databaseFault === "open") throw new Error("SQLITE_CANTOPEN: unable to open database file");
  const connection = await connectToSqlite();
  if (sampleResponseCount !== null) {
    await loadSampleStudent().seedSampleStudent(connection, sampleResponseCount);
    setDevOptions({ sampleResponseCount: null });
  }
  return {
    execute: connection.execute,
    async query(statement, params) {
      const isWrite = /^\s*(insert|update|delete)/i.test(statement);
      if (isWrite && getDevOptions().databaseFault === "write")
        throw new Error("SQLITE_FULL: database or disk is full");
      return connection.query(statement, params);
    },
  };
}
