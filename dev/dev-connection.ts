import { connectToSqlite } from "@/storage/expo-connection";
import type { SqlConnection } from "@/storage/sql-connection";
import { getDevOptions, setDevOptions } from "./dev-options";
import { loadSampleStudent } from "./lazy-modules";

let pendingStatementCount = 0;

/** Publishes the number of statements in flight, which the browser tests wait on before a reload. */
async function trackStatement<Result>(statement: Promise<Result>): Promise<Result> {
  const { dataset } = document.documentElement;
  dataset.pendingStatements = String(++pendingStatementCount);
  try {
    return await statement;
  } finally {
    dataset.pendingStatements = String(--pendingStatementCount);
  }
}

/** The real SQLite connection, with the dev options' faults and sample data applied. */
export async function connectWithDevOptions(): Promise<SqlConnection> {
  const { databaseFault, sampleResponseCount, isSampleStudentFree, hasLargestText } = getDevOptions();
  if (databaseFault === "open") throw new Error("SQLITE_CANTOPEN: unable to open database file");
  const connection = await connectToSqlite();
  if (sampleResponseCount !== null) {
    await loadSampleStudent().seedSampleStudent(connection, sampleResponseCount, isSampleStudentFree);
    setDevOptions({ sampleResponseCount: null });
  }
  if (hasLargestText) await loadSampleStudent().seedLargestText(connection);
  return {
    execute: (statements) => trackStatement(connection.execute(statements)),
    async query(statement, params) {
      const isWrite = /^\s*(insert|update|delete)/i.test(statement);
      if (isWrite && getDevOptions().databaseFault === "write")
        throw new Error("SQLITE_FULL: database or disk is full");
      return trackStatement(connection.query(statement, params));
    },
  };
}
