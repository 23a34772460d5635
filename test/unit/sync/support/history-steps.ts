import * as fc from "fast-check";
import { MISTAKE_CAUSES } from "@/rules/retries";
import { abandonAttempt } from "@/study/finish";
import { saveHighlights } from "@/study/highlights";
import { setMistakeCause } from "@/study/journal";
import { finishLesson } from "@/study/lessons";
import { sectionTargetOf } from "@/study/own-attempts";
import { changeGoal } from "@/study/profile";
import { closeSection, startSection } from "@/study/sections";
import { updateSettings } from "@/study/settings";
import {
  answerQuestion,
  completeOnboarding,
  loadAttemptRow,
  loadDrafts,
  markChoice,
  reviewCard,
  saveChecklist,
  startAttempt,
  writeEssay,
} from "./actions";
import { getDrillId, MINI_TEST_ID } from "./catalog";
import { readRows, type Device } from "./devices";

async function openSection({ study }: Device, formId: string) {
  const target = sectionTargetOf(await loadAttemptRow(study, await startAttempt(study, formId)));
  await startSection(study, target);
  return target;
}

/** Student actions that together write to every synced table. `variant` is an integer from 0 to 4. */
export const WORK_ACTIONS = {
  async answerDrillQuestion({ study }, variant) {
    const attemptId = await startAttempt(study, getDrillId(0));
    await answerQuestion(study, attemptId, {
      choice: variant,
      ink: variant % 2 ? `ink-${variant}` : undefined,
    });
  },
  async markTestQuestion(device, variant) {
    const { attemptId } = await openSection(device, MINI_TEST_ID);
    const position = variant % 3;
    const hasDraft = (await loadDrafts(device.study, attemptId)).some((draft) => draft.position === position);
    // A changed choice would be indistinguishable from a lost one.
    if (!hasDraft) await markChoice(device.study, attemptId, position, variant);
  },
  closeTestSection: async (device) => closeSection(device.study, await openSection(device, MINI_TEST_ID)),
  abandonAttempt: async (device, variant) =>
    abandonAttempt(device.study, await openSection(device, variant % 2 ? MINI_TEST_ID : getDrillId(0))),
  completeOnboarding: ({ study }, variant) => completeOnboarding(study, `2026-06-1${variant}`),
  changeTestDate: ({ study }, variant) => changeGoal(study, { testDate: `2026-07-1${variant}` }),
  finishLesson: ({ study }, variant) => finishLesson(study, "middle", `lesson-${variant % 2}`),
  tagMistake: ({ study }, variant) =>
    setMistakeCause(study, `${getDrillId(0)}-s0-q0`, MISTAKE_CAUSES[variant] ?? null),
  changeSetting: ({ study }, variant) => updateSettings(study, { textScale: variant }),
  highlightSentence: async ({ study }, variant) =>
    saveHighlights(study, await startAttempt(study, getDrillId(0)), "passage", [variant]),
  reviewCard: ({ study }, variant) => reviewCard(study, 1 + (variant % 4)),
  writeEssay: ({ study }, variant) => writeEssay(study, `Essay ¼ ${variant}`),
  async editChecklist(device, variant) {
    const [essay] = await readRows(device, "essays");
    if (essay) await saveChecklist(device.study, essay.id, [`item-${variant}`]);
  },
} satisfies Record<string, (device: Device, variant: number) => Promise<unknown>>;

const deviceName = fc.constantFrom("phone", "tablet", "secondPhone");
const createStepArbitrary = <Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields: fc.Arbitrary<Fields>,
) => ({
  weight,
  arbitrary: fc.tuple(deviceName, fields).map(([name, values]) => ({ type, deviceName: name, ...values })),
});

const stepArbitrary = fc.oneof(
  createStepArbitrary(
    10,
    "work",
    fc.record({
      action: fc.constantFrom(...(Object.keys(WORK_ACTIONS) as (keyof typeof WORK_ACTIONS)[])),
      variant: fc.nat(4),
    }),
  ),
  createStepArbitrary(
    6,
    "work",
    fc.record({
      action: fc.constantFrom("answerDrillQuestion", "markTestQuestion"),
      variant: fc.nat(4),
    }),
  ),
  createStepArbitrary(
    14,
    "sync",
    fc.record({
      arrival: fc.constantFrom("whole", "hidden", "undownloaded", "cut-off"),
      /** Bit n selects every cloud file whose index modulo 4 is n. */
      fileMask: fc.nat(15),
      eraseDecision: fc.constantFrom("keep", "discard", "postpone"),
    }),
  ),
  createStepArbitrary(3, "killDuringSync", fc.record({ statementCount: fc.nat(90) })),
  createStepArbitrary(2, "skewClock", fc.record({ offsetDays: fc.constantFrom(-365, -1, 1, 8, 365) })),
  createStepArbitrary(2, "duplicateFile", fc.record({ fileIndex: fc.nat(20) })),
  createStepArbitrary(
    2,
    "failRequest",
    fc.record({
      call: fc.constantFrom("list", "read", "write", "remove"),
      timing: fc.constantFrom("before", "after"),
    }),
  ),
  createStepArbitrary(2, "delayUploads", fc.record({ isDelayed: fc.boolean() })),
  createStepArbitrary(1, "clearCloud", fc.constant({})),
  createStepArbitrary(1, "eraseEverything", fc.constant({})),
  createStepArbitrary(1, "restoreBackup", fc.record({ sourceName: deviceName })),
);

export const historyArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: "max" });

export type HistoryStep = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
