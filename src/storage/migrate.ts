import initialMigration from "./migrations/0000_initial.sql";
import { inTransaction, type SqlConnection } from "./sql-connection";

/** Append-only: a database's `user_version` is the number of migrations applied to it. */
export const MIGRATIONS: readonly string[] = [initialMigration];

export class NewerDatabaseError extends Error {}

/** Applies all pending migrations in one transaction, so a failure leaves the database unchanged. */
export async function migrate(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const version = Number((await connection.query("PRAGMA user_version", []))[0]?.[0]);
  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new NewerDatabaseError(
      `Database version ${version} is newer than the supported version ${migrations.length}.`,
    );
  }
  await inTransaction(connection, async () => {
    for (const statements of migrations.slice(version)) await connection.execute(statements);
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
