import { checksEachQuestion } from "@/rules/exam";
import type { Sql } from "@/storage/database";
import { listHoldings, type Holdings, type KeptWork } from "@/storage/erase";
import { listMarkers, readFingerprints } from "@/storage/sync-markers";
import { currentQuestionIds, ownOpenAttempts } from "@/study/own-attempts";
import type { Turn } from "@/study/study";
import { MAX_FILE_SIZE } from "./file-names";
import { fingerprint, FINGERPRINT_LENGTH, splitFingerprints } from "./fingerprint";
import { originalAttemptId } from "./twins";

/** Leaves room for the rest of the marker. Past this, other devices only ask about more than they need to. */
const MOST_FINGERPRINTS = MAX_FILE_SIZE / FINGERPRINT_LENGTH - 10;

type Answer = Holdings["responses"][number];

const answerPrint = ({ attemptId, questionId, choice }: Answer) =>
  fingerprint(`${originalAttemptId(attemptId)} ${questionId} ${choice}`);

const lessonPrint = ({ lessonId, doneAt }: Holdings["lessons"][number]) =>
  fingerprint(`${lessonId} ${doneAt}`);

const printsOf = (held: Holdings): string[] => [
  ...held.profiles.map((profile) => fingerprint(`${profile.id} ${profile.createdAt}`)),
  ...held.attempts.map((attempt) => fingerprint(attempt.id)),
  ...held.lessons.map(lessonPrint),
  ...held.responses.map(answerPrint),
];

/** What a marker says in place of a time: enough for another device to recognize the work that was deleted. */
export const fingerprintWork = async (sql: Sql): Promise<string> =>
  printsOf(await listHoldings(sql))
    .slice(0, MOST_FINGERPRINTS)
    .join("");

export interface Stranded {
  /** Responses, and answers marked on open questions. */
  answers: number;
  /** "all" when the deleting device had nothing of what is here. */
  work: KeptWork | "all";
}

/** What this device stands to lose by the deletions that it has yet to carry out; null when there are none. */
export async function findStranded(turn: Turn, account: string): Promise<Stranded | null> {
  const { sql, deviceId } = turn;
  const markers = (await listMarkers(sql, account)).filter((marker) => !marker.isApplied);
  if (markers.length === 0) return null;
  const deleted = new Set<string>();
  for (const marker of markers) {
    for (const print of splitFingerprints(await readFingerprints(sql, marker))) deleted.add(print);
  }

  const held = await listHoldings(sql);
  const marked = held.drafts.filter((draft) => draft.choice !== null && !deleted.has(answerPrint(draft)));
  if (!printsOf(held).some((print) => deleted.has(print))) {
    return { answers: held.responses.length + marked.length, work: "all" };
  }

  const ownIds = new Set(
    held.attempts.flatMap((attempt) => (attempt.deviceId === deviceId ? attempt.id : [])),
  );
  const responses = held.responses.filter(
    (response) => ownIds.has(originalAttemptId(response.attemptId)) && !deleted.has(answerPrint(response)),
  );
  const attemptIds = new Set([
    ...[...responses, ...marked].flatMap(({ attemptId }) => [attemptId, originalAttemptId(attemptId)]),
    ...[...ownIds].filter((id) => !deleted.has(fingerprint(id))),
  ]);
  const answers = [...responses, ...held.drafts.filter((draft) => attemptIds.has(draft.attemptId))];
  const openTests = (await ownOpenAttempts(turn)).filter(
    ({ id, kind }) => attemptIds.has(id) && !checksEachQuestion(kind),
  );
  return {
    answers: responses.length + marked.length,
    work: {
      attemptIds: [...attemptIds],
      answerIds: answers.map((answer) => answer.id),
      seenQuestionIds: [
        ...answers.map((answer) => answer.questionId),
        ...openTests.flatMap(currentQuestionIds),
      ],
      lessonIds: held.lessons.flatMap((lesson) => (deleted.has(lessonPrint(lesson)) ? [] : lesson.lessonId)),
    },
  };
}
