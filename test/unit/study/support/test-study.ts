import { PASS_PRODUCT_ID } from "@/billing/pass-store";
import type { Catalog } from "@/catalog/catalog";
import { DAY_MS, type Day } from "@/rules/calendar";
import { seededChance } from "@/rules/chance";
import type { ExamLevel } from "@/rules/exam";
import { openDatabase } from "@/storage/database";
import { eraseWork } from "@/storage/erase";
import { putWork } from "@/storage/outbox";
import { passLedgerIn } from "@/storage/pass-ledger";
import { loadAccess } from "@/study/access";
import { enroll } from "@/study/profile";
import { command, openStudy, type Clock, type Study } from "@/study/study";
import { connectToSqlJs, type SqlJsConnection } from "../../../fakes/sqljs-connection";
import { createFixtureCatalog } from "../../../fixtures/catalog";

interface FakeClock extends Clock {
  setTime(isoTime: string): void;
  advanceMs(durationMs: number): void;
  advanceDays(dayCount: number): void;
}

export interface TestStudy extends Study {
  clock: FakeClock;
  connection: SqlJsConnection;
}

interface TestStudyOptions {
  isoTime?: string;
  timeZone?: string;
  level?: ExamLevel;
  testDate?: Day | null;
  hasPass?: boolean;
  catalog?: Catalog;
}

const fixtureCatalog = createFixtureCatalog();
const openConnections: SqlJsConnection[] = [];
let idCount = 0;

afterEach(() => openConnections.splice(0).forEach((connection) => connection.close()));

function createFakeClock(startIsoTime: string, timeZone: string): FakeClock {
  // The Swedish locale formats dates as YYYY-MM-DD.
  const dayFormat = new Intl.DateTimeFormat("sv-SE", { timeZone });
  let time = Date.parse(startIsoTime);
  return {
    now: () => time,
    dayAt: (timestamp) => dayFormat.format(timestamp),
    setTime: (isoTime) => void (time = Date.parse(isoTime)),
    advanceMs: (durationMs) => void (time += durationMs),
    advanceDays: (dayCount) => void (time += dayCount * DAY_MS),
  };
}

async function openTestStudy(
  clock: FakeClock,
  catalog: Catalog,
  databaseBytes?: Uint8Array,
): Promise<TestStudy> {
  const connection = await connectToSqlJs(databaseBytes);
  openConnections.push(connection);
  const study = await openStudy({
    database: await openDatabase(connection),
    catalog,
    clock,
    chance: seededChance("test"),
    newId: () => `id-${(idCount += 1)}`,
  });
  return { ...study, clock, connection };
}

/** An enrolled student on a new SQLite database, which is closed after the test. */
export async function createTestStudy({
  isoTime = "2027-03-01T10:00:00Z",
  timeZone = "UTC",
  level = "middle",
  testDate = null,
  hasPass = false,
  catalog = fixtureCatalog,
}: TestStudyOptions = {}): Promise<TestStudy> {
  const study = await openTestStudy(createFakeClock(isoTime, timeZone), catalog);
  await enroll(study, { level, testDate });
  if (hasPass) await grantPass(study);
  return study;
}

/** Simulates a process kill and relaunch, optionally with the `catalog` of an app update. */
export const restartStudy = (study: TestStudy, catalog = study.catalog): Promise<TestStudy> =>
  openTestStudy(study.clock, catalog, study.connection.export());

export const grantPass = (study: Study, purchasedAt = study.clock.now()): Promise<void> =>
  passLedgerIn(study.database).save({
    transactionId: study.newId(),
    productId: PASS_PRODUCT_ID,
    purchasedAt,
  });

export const deleteAllData = command(({ sql }) => eraseWork(sql));

export const loadAllowance = async (study: Study) => (await loadAccess(study)).allowance;

/** Stores `length` free sightings, dated `firstSeenOn`, of questions that are not in the catalog. */
export const insertFreeSightings = command(({ sql, newId }, length: number, firstSeenOn: Day) =>
  putWork(
    sql,
    "sightings",
    Array.from({ length }, () => ({
      questionId: newId(),
      kind: "free" as const,
      firstSeenOn,
      firstSeenAt: Date.parse(firstSeenOn),
    })),
  ),
);
