import initial from "./migrations/0000_initial.sql";
import { inTransaction, type SqlConnection } from "./sql-connection";

/** Append only: a database's version is the number of these that it has run. */
export const MIGRATIONS: readonly string[] = [initial];

export class NewerDatabaseError extends Error {}

export async function migrate(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const version = Number((await connection.query("PRAGMA user_version", []))[0]?.[0]);
  if (version > migrations.length)
    throw new NewerDatabaseError("The database was written by a newer version of the app.");
  for (const [at, statements] of migrations.entries()) {
    if (at >= version)
      await inTransaction(connection, () =>
        connection.execute(`${statements};\nPRAGMA user_version = ${at + 1};`),
      );
  }
}
