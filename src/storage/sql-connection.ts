export interface SqlConnection {
  /** Runs statements that take no values and return nothing. */
  execute(statements: string): Promise<void>;
  query(statement: string, params: (string | number | null)[]): Promise<unknown[][]>;
}

export async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    // BEGIN fails if an earlier ROLLBACK failed. The ROLLBACK below then ends that transaction.
    await connection.execute("BEGIN");
    const result = await work();
    await connection.execute("COMMIT");
    return result;
  } catch (error) {
    // After some faults, a full disk among them, SQLite has rolled back already and would refuse to again.
    await connection.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
