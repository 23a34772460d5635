import initSqlJs, { type Statement } from "sql.js";
import type { SqlConnection } from "@/storage/sql-connection";

export interface SqlJsConnection extends SqlConnection {
  /** The database as a kill would leave it: a transaction that is under way is rolled back. */
  export(): Uint8Array;
  /** Statements for which this returns true fail without running, as on a full disk. */
  failWhen: ((statement: string) => boolean) | null;
  /** Frees the database's memory, which garbage collection does not. */
  close(): void;
}

/** Real SQLite in memory: empty, or opened from exported bytes. */
export async function connectToSqlJs(bytes?: Uint8Array): Promise<SqlJsConnection> {
  const { Database } = await initSqlJs();
  // sql.js writes into the array that it is given.
  const sqlite = new Database(bytes && Uint8Array.from(bytes));
  const statementCache = new Map<string, Statement>();

  function throwIfFailing(statement: string) {
    if (connection.failWhen?.(statement)) throw new Error("database or disk is full");
  }

  const connection: SqlJsConnection = {
    failWhen: null,
    export() {
      // sql.js cannot export during a transaction. SAVEPOINT opens one if needed, so ROLLBACK is always valid.
      sqlite.run("SAVEPOINT beforeExport; ROLLBACK");
      // Exporting frees all prepared statements.
      statementCache.clear();
      return sqlite.export();
    },
    close: () => sqlite.close(),
    async execute(statements) {
      throwIfFailing(statements);
      sqlite.run(statements);
    },
    async query(source, params) {
      throwIfFailing(source);
      const statement = statementCache.get(source) ?? sqlite.prepare(source);
      statementCache.set(source, statement);
      try {
        statement.bind(params);
        const rows: unknown[][] = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.reset();
      }
    },
  };
  return connection;
}
