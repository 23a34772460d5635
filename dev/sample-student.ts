import { contentBundle } from "@/catalog/bundle";
import { createCatalog, type Catalog } from "@/catalog/catalog";
import type { TopicId } from "@/catalog/topics";
import type { QuestionFacts, TestForm } from "@/catalog/types";
import { getLocalDay } from "@/device/local-day";
import { FREE_IN_ALL } from "@/rules/allowance";
import { DAY_MS, shiftDay } from "@/rules/calendar";
import { seededChance, shuffled } from "@/rules/chance";
import { SECONDS_PER_QUESTION } from "@/rules/exam";
import { judge } from "@/rules/scoring";
import { openDatabase } from "@/storage/database";
import { eraseWork } from "@/storage/erase";
import { putWork } from "@/storage/outbox";
import type { Attempt, Response, Sighting } from "@/storage/schema";
import type { SqlConnection } from "@/storage/sql-connection";
import { refreshStandings } from "@/storage/standings";
import { loadHome } from "@/study/home";
import { finishLesson } from "@/study/lessons";
import { enroll } from "@/study/profile";
import { updateSettings } from "@/study/settings";
import { openStudy } from "@/study/study";
import { largestFontScale } from "@/theme";
import { getDevTime } from "./dev-clock";

const LEVEL = "upper";
const PLAN_DAYS_ELAPSED = 23;
const PLAN_DAYS = 56;
const RESPONSES_PER_DAY = 28;

const SHARE_RIGHT: Record<TopicId, number> = {
  numbers: 0.8,
  algebra: 0.68,
  geometry: 0.42,
  data: 0.72,
  ideas: 0.75,
  craft: 0.58,
  synonyms: 0.46,
  analogies: 0.62,
};

/** The diagnostic, then a repeating cycle of a full test and a share of the drills. */
function* iterateForms(catalog: Catalog): Generator<TestForm> {
  yield* catalog.forms(LEVEL, "diagnostic");
  const tests = catalog.forms(LEVEL, "full");
  while (true) {
    for (const [testIndex, test] of tests.entries()) {
      yield* catalog.forms(LEVEL, "drill").filter((_, index) => index % tests.length === testIndex);
      yield test;
    }
  }
}

function simulateMarks({ topicId, correctIndex, section }: QuestionFacts, random: () => number) {
  const [wrongChoice = 0, ...otherChoices] = shuffled(
    [0, 1, 2, 3, 4].filter((choice) => choice !== correctIndex),
    random,
  );
  const choice = random() < SHARE_RIGHT[topicId] ? correctIndex : random() < 0.75 ? wrongChoice : null;
  return {
    choice,
    correct: judge(choice, correctIndex),
    eliminated: otherChoices.slice(0, Math.floor(random() ** 2 * 4)).sort(),
    flagged: random() < 0.05,
    timeSpentSec: Math.round(SECONDS_PER_QUESTION[section] * (0.15 + random() + 2 * random() ** 12)),
  };
}

function simulateHistory(catalog: Catalog, responseCount: number, now: number, deviceId: string) {
  const random = seededChance("sample student");
  const attempts: Attempt[] = [];
  const responses: Response[] = [];
  const sightings = new Map<string, Sighting>();
  for (const { id: formId, kind, sections } of iterateForms(catalog)) {
    if (responses.length >= responseCount) break;
    const attemptId = crypto.randomUUID();
    const timestamp = now - Math.round(((responseCount - responses.length) / RESPONSES_PER_DAY) * DAY_MS);
    const day = getLocalDay(timestamp);
    attempts.push({
      id: attemptId,
      formId,
      kind,
      sections,
      deviceId,
      level: LEVEL,
      state: "finished",
      startedAt: timestamp,
      finishedAt: timestamp,
      updatedAt: timestamp,
      startedWithPass: true,
      extraTime: false,
      currentSection: sections.length - 1,
      position: 0,
      sectionDeadlines: [],
      lastSectionEndedAt: null,
      breakEndsAt: null,
    });
    for (const [sectionIndex, { questionIds }] of sections.entries()) {
      for (const [position, question] of questionIds.flatMap((id) => catalog.facts(id) ?? []).entries()) {
        const questionId = question.id;
        const isRedo = sightings.has(questionId);
        if (!isRedo)
          sightings.set(questionId, { questionId, kind: "paid", firstSeenAt: timestamp, firstSeenOn: day });
        responses.push({
          ...simulateMarks(question, random),
          id: `${attemptId}:${questionId}`,
          attemptId,
          questionId,
          sectionIndex,
          position,
          isRedo,
          level: LEVEL,
          topicId: question.topicId,
          reached: true,
          answeredAt: timestamp,
          answeredOn: day,
        });
      }
    }
  }
  return { attempts, responses, sightings: [...sightings.values()] };
}

async function openDevStudy(connection: SqlConnection, now: () => number) {
  const database = await openDatabase(connection);
  return openStudy({
    database,
    catalog: createCatalog(contentBundle),
    clock: { now, dayAt: getLocalDay },
    chance: Math.random,
    newId: () => crypto.randomUUID(),
  });
}

export async function seedLargestText(connection: SqlConnection): Promise<void> {
  await updateSettings(await openDevStudy(connection, getDevTime), { textScale: largestFontScale("body") });
}

/** Replaces all data with an Upper Level student in week 4 of 8, who has at least `responseCount` responses. */
export async function seedSampleStudent(
  connection: SqlConnection,
  responseCount: number,
  isFree: boolean,
): Promise<void> {
  const now = getDevTime();
  let simulatedTime = now - PLAN_DAYS_ELAPSED * DAY_MS;
  const study = await openDevStudy(connection, () => simulatedTime);
  const { database, catalog } = study;
  const { attempts, responses, sightings } = simulateHistory(catalog, responseCount, now, study.deviceId);

  if (isFree) for (const sighting of sightings.slice(-FREE_IN_ALL)) sighting.kind = "free";

  await database.write(async (sql) => {
    await eraseWork(sql);
    await putWork(sql, "attempts", attempts);
    await putWork(sql, "responses", responses);
    await putWork(sql, "sightings", sightings);
    await refreshStandings(
      sql,
      sightings.map((sighting) => sighting.questionId),
    );
  });
  await enroll(study, { level: LEVEL, testDate: shiftDay(getLocalDay(simulatedTime), PLAN_DAYS) });
  for (; simulatedTime < now - 7 * DAY_MS; simulatedTime += 7 * DAY_MS) {
    const { tasks } = await loadHome(study, LEVEL);
    for (const task of tasks.filter(({ type }) => type === "lesson"))
      await finishLesson(study, LEVEL, task.refId);
  }
}
