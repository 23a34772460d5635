import { not, sql as raw } from "drizzle-orm";
import { isAmong } from "./batches";
import type { Sql } from "./database";
import type { SyncedTableName } from "./outbox";
import { drafts, outbox, standings, syncedTables } from "./schema";
import { keyColumnOf } from "./sync-rows";
import { rowCopies, syncFiles } from "./sync-schema";

const { profiles, plans, planItems, attempts, responses, drawings, sightings, lessonsDone } = syncedTables;

const SYNC_RECORDS = [outbox, rowCopies, syncFiles];

/** Clears everything that the student made. The pass stays. */
export async function eraseWork(sql: Sql): Promise<void> {
  for (const table of [...Object.values(syncedTables), drafts, standings, ...SYNC_RECORDS]) {
    await sql.delete(table);
  }
}

/** Just enough of each piece of work to tell it from any other. */
export async function listHoldings(sql: Sql) {
  const answersIn = (table: typeof responses | typeof drafts) => {
    const { id, attemptId, questionId, choice } = table;
    return sql.select({ id, attemptId, questionId, choice }).from(table);
  };
  return {
    profiles: await sql.select().from(profiles),
    attempts: await sql.select({ id: attempts.id, deviceId: attempts.deviceId }).from(attempts),
    responses: await answersIn(responses),
    drafts: await answersIn(drafts),
    lessons: await sql.select().from(lessonsDone),
  };
}

export type Holdings = Awaited<ReturnType<typeof listHoldings>>;

export type KeptWork = Record<"attemptIds" | "answerIds" | "seenQuestionIds" | "lessonIds", string[]>;

/** The profile stays too. The caller derives the standings again. */
export async function eraseWorkExcept(sql: Sql, kept: KeptWork): Promise<void> {
  for (const table of [plans, planItems, standings]) await sql.delete(table);
  await sql.delete(attempts).where(not(isAmong(attempts.id, kept.attemptIds)));
  await sql.delete(responses).where(not(isAmong(responses.id, kept.answerIds)));
  await sql.delete(drafts).where(not(isAmong(drafts.id, kept.answerIds)));
  await sql.delete(drawings).where(not(isAmong(drawings.responseId, kept.answerIds)));
  await sql.delete(sightings).where(not(isAmong(sightings.questionId, kept.seenQuestionIds)));
  await sql.delete(lessonsDone).where(not(isAmong(lessonsDone.lessonId, kept.lessonIds)));
}

/** For a folder that holds none of this device's work. Ink waits while its question is open. */
export async function queueAllAfresh(sql: Sql): Promise<void> {
  for (const table of SYNC_RECORDS) await sql.delete(table);
  for (const tableName of Object.keys(syncedTables) as SyncedTableName[]) {
    const key = keyColumnOf(tableName);
    await sql.run(raw`
      insert into outbox (tableName, rowKey)
      select ${tableName}, ${key} from ${syncedTables[tableName]} where ${key} not in (select id from drafts)`);
  }
}
