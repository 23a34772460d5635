import { appleStorefront } from "@/billing/apple-storefront";
import { createIapPassStore } from "@/billing/iap-pass-store";
import type { PassStore } from "@/billing/pass-store";
import { DAY_MS } from "@/rules/calendar";
import { passLedgerIn } from "@/storage/pass-ledger";
import { loadAccess } from "@/study/access";
import { loadProgress } from "@/study/progress";
import { moveOnFrom } from "@/study/questions";
import { startRedo } from "@/study/redo";
import { startForm } from "@/study/start";
import { FakeIap } from "../../fakes/fake-iap";
import { getQuestionId } from "../../fixtures/catalog";
import {
  answerQuestions,
  loadAttemptRow,
  loadJournalPage,
  loadOpenDraft,
  loadResponses,
  RIGHT,
  runDrill,
  runSection,
  runTest,
  startAttempt,
  WRONG,
} from "./support/attempts";
import { createTestStudy, insertFreeSightings, loadAllowance, type TestStudy } from "./support/test-study";

const PURCHASE_TIME = "2027-01-07T10:00:00Z";
const EXPIRY_TIME = "2028-01-07T10:00:00Z";
const DRILL_ID = "middle-fractions-1";

let study: TestStudy;
let iap: FakeIap;
let passStore: PassStore;
let storeTime: string;

beforeEach(async () => {
  study = await createTestStudy({ isoTime: PURCHASE_TIME });
  storeTime = PURCHASE_TIME;
  iap = new FakeIap("apple", () => Date.parse(storeTime));
  passStore = createIapPassStore(iap, appleStorefront, passLedgerIn(study.database), study.clock.now);
});

const loadPass = async () => (await loadAccess(study)).pass;

describe("what the pass unlocks", () => {
  test("ruling 19: the diagnostic and its retake are free at the total cap", async () => {
    await insertFreeSightings(study, 150, "2027-01-07");
    await runTest(study, "middle-diagnostic", [[RIGHT]]);
    const retakeId = await runTest(study, "middle-diagnostic", [[RIGHT]]);
    expect(await loadResponses(study, retakeId)).toHaveLength(24);
  });

  test("ruling 19: the diagnostic does not use the allowance", async () => {
    await runTest(study, "middle-diagnostic", [[RIGHT, WRONG]]);
    expect(await loadAllowance(study)).toEqual({ leftToday: 10, leftInAll: 150 });
  });

  test.each(["middle-mini-1", "upper-mini-1", DRILL_ID])("ruling 19: %s is free", async (formId) => {
    expect((await startForm(study, formId)).kind).toBe("open");
  });

  test.each(["middle-mini-2", "middle-test-1"])(
    "ruling 19: %s is locked until the pass is bought",
    async (formId) => {
      expect((await startForm(study, formId)).kind).toBe("locked");
      await passStore.buy();
      expect((await startForm(study, formId)).kind).toBe("open");
    },
  );

  test("ruling 19: a test begun with a pass is finished after expiry, and all its sections count as paid", async () => {
    await passStore.buy();
    study.clock.setTime("2028-01-07T09:59:00Z");
    const attemptId = await startAttempt(study, "middle-test-1");
    study.clock.setTime(EXPIRY_TIME);
    expect(await startForm(study, "middle-test-1")).toEqual({ kind: "open", attemptId });
    for (let sectionIndex = 0; sectionIndex < 4; sectionIndex++) await runSection(study, attemptId);
    expect((await loadAttemptRow(study, attemptId)).state).toBe("finished");
    expect(await loadAllowance(study)).toEqual({ leftToday: 10, leftInAll: 150 });
  });

  test("ruling 19: a drill begun with a pass uses the allowance after expiry", async () => {
    await passStore.buy();
    const attemptId = await startAttempt(study, DRILL_ID);
    study.clock.setTime(EXPIRY_TIME);
    await answerQuestions(study, attemptId, [RIGHT]);
    expect(await loadAllowance(study)).toEqual({ leftToday: 9, leftInAll: 149 });
  });

  test("ruling 19: buying at the offer resumes the drill", async () => {
    await insertFreeSightings(study, 9, "2027-01-07");
    const attemptId = await runDrill(study, DRILL_ID, [RIGHT]);
    await passStore.buy();
    expect(await moveOnFrom(study, attemptId, 0)).toBeNull();
    expect((await loadOpenDraft(study, attemptId)).questionId).toBe(getQuestionId(DRILL_ID, 1));
  });
});

describe("expiry", () => {
  test("ruling 20: bought 2027-01-07 10:00Z, it is active at 2028-01-07 09:59:59Z and locked a second later", async () => {
    await passStore.buy();
    study.clock.setTime("2028-01-07T09:59:59Z");
    expect(await loadPass()).toMatchObject({ kind: "active", daysLeft: 1 });
    study.clock.setTime(EXPIRY_TIME);
    expect((await startForm(study, "middle-test-1")).kind).toBe("locked");
  });

  test("ruling 20: correcting the clock makes it active again", async () => {
    await passStore.buy();
    study.clock.setTime(EXPIRY_TIME);
    await passStore.getEntitlement();
    expect((await loadPass()).kind).toBe("expired");
    study.clock.setTime(PURCHASE_TIME);
    expect((await loadPass()).kind).toBe("active");
  });

  test("ruling 20: expiry follows the store's time of purchase, not the device's", async () => {
    study.clock.advanceDays(30);
    await passStore.buy();
    expect(await loadPass()).toEqual({ kind: "active", expiresAt: Date.parse(EXPIRY_TIME), daysLeft: 335 });
  });

  test("ruling 20: restored on day 200, it has 165 days left", async () => {
    iap.addOrder({ at: study.clock.now() - 200 * DAY_MS, finished: true });
    await passStore.restore();
    expect(await loadPass()).toMatchObject({ kind: "active", daysLeft: 165 });
  });

  test("ruling 20: history, the journal and redo stay open after expiry", async () => {
    await passStore.buy();
    await runTest(study, "middle-mini-2", [[WRONG]]);
    study.clock.setTime(EXPIRY_TIME);
    expect((await loadProgress(study, "middle", 10)).tests).toHaveLength(1);
    expect((await loadJournalPage(study)).entries).toHaveLength(20);
    expect((await startRedo(study, [getQuestionId("middle-mini-2", 0)])).kind).toBe("open");
  });
});

describe("store outcomes", () => {
  test.each([
    ["pays", "purchased", "active"],
    ["asks-parent", "pending", "none"],
    ["user-cancelled", "cancelled", "none"],
    ["network-error", "failed", "none"],
  ] as const)(
    "ruling 21: the sheet result %s ends as %s, and the pass is %s",
    async (sheet, expectedOutcome, expectedPass) => {
      iap.sheet = sheet;
      expect((await passStore.buy()).kind).toBe(expectedOutcome);
      expect((await loadPass()).kind).toBe(expectedPass);
    },
  );

  test("ruling 21: an empty purchase list does not remove a saved pass", async () => {
    await passStore.buy();
    iap.listing = "empty";
    await passStore.getEntitlement();
    expect((await loadPass()).kind).toBe("active");
  });

  test("ruling 21: a store error does not remove a saved pass", async () => {
    await passStore.buy();
    iap.listing = "rejects";
    await expect(passStore.getEntitlement()).rejects.toThrow();
    expect((await loadPass()).kind).toBe("active");
  });

  test("ruling 21: a stated refund removes the pass", async () => {
    await passStore.buy();
    for (const order of iap.orders) order.state = "refunded";
    await passStore.getEntitlement();
    expect((await loadPass()).kind).toBe("none");
  });

  test("ruling 21: an expired pass can be bought again", async () => {
    await passStore.buy();
    storeTime = EXPIRY_TIME;
    study.clock.setTime(EXPIRY_TIME);
    expect((await passStore.buy()).kind).toBe("purchased");
    expect(await loadPass()).toMatchObject({ kind: "active", daysLeft: 365 });
  });
});
