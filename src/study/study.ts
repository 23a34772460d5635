import type { Catalog } from "@/catalog/catalog";
import type { Day } from "@/rules/calendar";
import type { Chance } from "@/rules/chance";
import type { Database, Sql } from "@/storage/database";
import { readMetadata, writeMetadata } from "@/storage/device-metadata";
import { applyKeys } from "@/storage/responses";
import { answeredQuestionIds, refreshStandings } from "@/storage/standings";

export interface Clock {
  now(): number;
  /** The local calendar day at that moment. */
  dayAt(at: number): Day;
}

/** All that a use case may touch. Time, ids and chance are handed in. */
export interface Study {
  database: Database;
  catalog: Catalog;
  clock: Clock;
  chance: Chance;
  newId(): string;
  deviceId: string;
}

/** The study's services plus the SQL handle and timestamp of one queued database job. */
export interface UseCaseContext extends Study {
  sql: Sql;
  now: number;
  today: Day;
}

type Work<Args extends unknown[], Result> = (context: UseCaseContext, ...args: Args) => Promise<Result>;

function createUseCaseFactory(
  enter: <Result>(database: Database, work: (sql: Sql) => Promise<Result>) => Promise<Result>,
) {
  return <Args extends unknown[], Result>(work: Work<Args, Result>) =>
    (study: Study, ...args: Args): Promise<Result> => {
      // Taken before waiting in the queue: what counts is when the student acted.
      const now = study.clock.now();
      return enter(study.database, (sql) =>
        work({ ...study, sql, now, today: study.clock.dayAt(now) }, ...args),
      );
    };
}

/** A use case that only reads. */
export const view = createUseCaseFactory((database, work) => database.read(work));

/** A use case that is one transaction, after which screens refresh. */
export const command = createUseCaseFactory((database, work) => database.write(work));

/** A transaction whose result no other screen shows. */
export const quietCommand = createUseCaseFactory((database, work) => database.write(work, { quiet: true }));

/** Scores stored answers by this app's keys. Answers to questions that it lacks keep their stored result. */
export async function rescore(sql: Sql, catalog: Catalog, questionIds: string[]): Promise<void> {
  await applyKeys(
    sql,
    questionIds.flatMap((id) => catalog.facts(id) ?? []),
  );
  await refreshStandings(sql, questionIds);
}

export function openStudy(parts: Omit<Study, "deviceId">): Promise<Study> {
  const { database, catalog, newId } = parts;
  return database.write(async (sql) => {
    const metadata = await readMetadata(sql);
    if (metadata.keysVersion !== catalog.keysVersion) {
      await rescore(sql, catalog, await answeredQuestionIds(sql));
      await writeMetadata(sql, "keysVersion", catalog.keysVersion);
    }
    const deviceId = metadata.deviceId ?? newId();
    if (!metadata.deviceId) await writeMetadata(sql, "deviceId", deviceId);
    return { ...parts, deviceId };
  });
}
