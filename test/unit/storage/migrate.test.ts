import { is } from "drizzle-orm";
import { getTableConfig, SQLiteTable } from "drizzle-orm/sqlite-core";
import { migrate, MIGRATIONS, NewerDatabaseError } from "@/storage/migrate";
import * as schema from "@/storage/schema";
import * as syncSchema from "@/storage/sync-schema";
import { connectToSqlJs, type SqlJsConnection } from "../../fakes/sqljs-connection";

const ADD_COLUMN = "ALTER TABLE lessonsDone ADD note text DEFAULT 'new'";

let connection: SqlJsConnection;

beforeEach(async () => {
  connection = await connectToSqlJs();
  await migrate(connection);
  await connection.execute("INSERT INTO lessonsDone VALUES ('lesson', 1)");
});

afterEach(() => connection.close());

const readDatabaseState = async () => ({
  version: (await connection.query("PRAGMA user_version", []))[0]?.[0],
  definitions: await connection.query("SELECT sql FROM sqlite_master", []),
  rows: await connection.query("SELECT * FROM lessonsDone", []),
});

test("the migrations create exactly the columns that the schema declares", async () => {
  const expectedColumns = Object.values({ ...schema, ...syncSchema })
    .flatMap((value) => (is(value, SQLiteTable) ? getTableConfig(value) : []))
    .flatMap((table) => table.columns.map((column) => `${table.name}.${column.name}`));
  const actualColumns = await connection.query(
    `SELECT tables.name || '.' || columns.name FROM sqlite_master tables, pragma_table_info(tables.name) columns
     WHERE tables.type = 'table' AND tables.name NOT LIKE 'sqlite_%'`,
    [],
  );
  expect(actualColumns.flat().sort()).toEqual(expectedColumns.sort());
});

test("an up-to-date database is not changed", async () => {
  const expectedState = await readDatabaseState();
  await migrate(connection);
  expect(await readDatabaseState()).toEqual(expectedState);
});

test("a pending migration is applied to the existing rows", async () => {
  await migrate(connection, [...MIGRATIONS, ADD_COLUMN]);
  expect(await readDatabaseState()).toMatchObject({
    version: MIGRATIONS.length + 1,
    rows: [["lesson", 1, "new"]],
  });
});

test("a newer database is refused and not changed", async () => {
  await migrate(connection, [...MIGRATIONS, ADD_COLUMN]);
  const expectedState = await readDatabaseState();
  await expect(migrate(connection)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(await readDatabaseState()).toEqual(expectedState);
});

test("a failed migration rolls back every pending migration", async () => {
  const expectedState = await readDatabaseState();
  const failingMigration = "DELETE FROM lessonsDone; DROP TABLE missingTable";
  await expect(migrate(connection, [...MIGRATIONS, ADD_COLUMN, failingMigration])).rejects.toThrow(
    "missingTable",
  );
  expect(await readDatabaseState()).toEqual(expectedState);
});
