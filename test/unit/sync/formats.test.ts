import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { MIGRATIONS } from "@/storage/migrate";
import { FORMAT_VERSION } from "@/sync/file-names";
import { computeItemHashes } from "@/sync/unsynced-work";
import {
  createHarness,
  getStatus,
  listNonEmptyTables,
  readLocalRows,
  readSnapshot,
  type Harness,
} from "./support/devices";

const FIXTURES_DIRECTORY = join(__dirname, "../../fixtures/formats");
const VERSIONS = readdirSync(FIXTURES_DIRECTORY).filter((name) => /^v\d+$/.test(name));

const readFixture = (...path: string[]) => readFileSync(join(FIXTURES_DIRECTORY, ...path));
const readExpected = (version: string) => JSON.parse(readFixture(version, "expected.json").toString());

let harness: Harness;

beforeEach(() => {
  harness = createHarness();
});

afterEach(() => harness.closeConnections());

function copyFilesToCloud(version: string) {
  for (const name of readdirSync(join(FIXTURES_DIRECTORY, version, "cloud"))) {
    harness.cloud.files().set(name, readFixture(version, "cloud", name).toString());
  }
}

test("the current database and sync format versions have fixtures", () => {
  expect(VERSIONS.map((version) => readExpected(version).versions)).toContainEqual({
    database: MIGRATIONS.length,
    sync: FORMAT_VERSION,
  });
});

describe.each(VERSIONS)("the %s fixtures", (version) => {
  const expected = readExpected(version);

  test("the database opens with all of its rows", async () => {
    const device = await harness.createDevice(readFixture(version, "database.sqlite"));
    expect(await readSnapshot(device)).toMatchObject(expected.snapshot);
    expect(await readLocalRows(device)).toMatchObject(expected.localRows);
    expect(await listNonEmptyTables(device)).toEqual(expect.arrayContaining(expected.tableNames));
  });

  test("the batches merge with all of their rows", async () => {
    copyFilesToCloud(version);
    const device = await harness.createDevice();
    await device.sync.run();
    expect(getStatus(device)).toMatchObject({ phase: "upToDate", rejectedFileCount: 0 });
    expect(await readSnapshot(device)).toMatchObject(expected.snapshot);
  });

  test("the stored items have the hashes that a marker of this version contains", async () => {
    const device = await harness.createDevice(readFixture(version, "database.sqlite"));
    expect(await device.study.database.read(computeItemHashes)).toBe(expected.itemHashes);
  });
});
