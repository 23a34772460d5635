import { MINUTE_MS } from "@/rules/calendar";
import {
  finishEssay,
  loadEssay,
  loadWriting,
  saveEssayDraft,
  startEssay,
  toggleChecklistItem,
  type PromptReference,
} from "@/study/essays";
import { updateSettings } from "@/study/settings";
import { createTestStudy, grantPass, restartStudy, type TestStudy } from "./support/test-study";

const FREE_PROMPT: PromptReference = { level: "middle", promptPairId: "free-pair", promptIndex: 1 };
const PAID_PROMPT: PromptReference = { ...FREE_PROMPT, promptPairId: "paid-pair" };

let study: TestStudy;

beforeEach(async () => {
  study = await createTestStudy();
});

async function openEssay(reference = FREE_PROMPT): Promise<string> {
  const essayId = await startEssay(study, reference);
  if (essayId === null) throw new Error(`promptPairId "${reference.promptPairId}" is locked.`);
  return essayId;
}

test.each([
  { extraTime: false, expectedDeadline: "2027-03-01T10:25:00Z" },
  { extraTime: true, expectedDeadline: "2027-03-01T10:37:30Z" },
])(
  "writing: with extraTime $extraTime, an essay started at 10:00 is due at $expectedDeadline",
  async ({ extraTime, expectedDeadline }) => {
    await updateSettings(study, { extraTime });
    expect((await loadEssay(study, await openEssay())).draft).toMatchObject({
      extraTime,
      deadline: Date.parse(expectedDeadline),
    });
  },
);

test("writing: a paid prompt is locked until the pass is bought", async () => {
  expect(await startEssay(study, PAID_PROMPT)).toBeNull();
  await grantPass(study);
  expect(await startEssay(study, PAID_PROMPT)).toEqual(expect.any(String));
});

test.each([{ promptPairId: "missing" }, { promptIndex: 2 }])(
  "writing: the unknown prompt %j is rejected and stores no draft",
  async (change) => {
    await grantPass(study);
    await expect(startEssay(study, { ...FREE_PROMPT, ...change })).rejects.toThrow("not in the catalog");
    expect((await loadWriting(study, "middle")).draft).toBeNull();
  },
);

test("writing: starting another prompt resumes the open draft with its text", async () => {
  const essayId = await openEssay();
  await saveEssayDraft(study, essayId, "Once");
  expect(await startEssay(study, { ...FREE_PROMPT, promptIndex: 0 })).toBe(essayId);
  expect((await loadEssay(study, essayId)).draft).toMatchObject({ body: "Once", promptIndex: 1 });
});

test("writing: a draft with markup and SQL survives a kill unchanged", async () => {
  const body = `<b>Hi</b> & "bye"'); DROP TABLE essays; --\n\n¼ 🙂`;
  const essayId = await openEssay();
  await saveEssayDraft(study, essayId, body);
  expect((await loadEssay(await restartStudy(study), essayId)).draft?.body).toBe(body);
});

test("writing: finishing stores text whose autosave never arrived", async () => {
  const essayId = await openEssay();
  await saveEssayDraft(study, essayId, "Once");
  await finishEssay(study, essayId, "Once upon a time");
  expect(await loadWriting(study, "middle")).toMatchObject({
    draft: null,
    essays: [{ body: "Once upon a time" }],
  });
});

test("writing: a finished essay is immutable", async () => {
  const essayId = await openEssay();
  await finishEssay(study, essayId, "Final");
  await saveEssayDraft(study, essayId, "Late autosave");
  await finishEssay(study, essayId, "Second finish");
  expect(await loadEssay(study, essayId)).toMatchObject({ draft: null, essay: { body: "Final" } });
});

test("writing: an essay submitted after the deadline and pass expiry is kept and dated at its deadline", async () => {
  await grantPass(study);
  const expectedFinishedAt = study.clock.now() + 25 * MINUTE_MS;
  const essayId = await openEssay(PAID_PROMPT);
  study.clock.advanceDays(400);
  await finishEssay(study, essayId, "Text");
  expect((await loadEssay(study, essayId)).essay).toMatchObject({
    body: "Text",
    finishedAt: expectedFinishedAt,
  });
});

test("writing: a blank essay is discarded", async () => {
  await finishEssay(study, await openEssay(), " \n ");
  expect(await loadWriting(study, "middle")).toMatchObject({ draft: null, essays: [] });
});

test("writing: checklist items toggle independently", async () => {
  const essayId = await openEssay();
  await finishEssay(study, essayId, "Text");
  for (const itemId of ["opening", "ending", "opening"]) await toggleChecklistItem(study, essayId, itemId);
  expect((await loadEssay(study, essayId)).checkedItemIds).toEqual(["ending"]);
});
