import { getDailyEntries, getNewEntries } from "@/rules/card-deck";
import { CARD_RATINGS, type CardRating } from "@/rules/card-schedule";
import { loadDeck, saveCardReview } from "@/study/words";
import { getQuestionId } from "../../fixtures/catalog";
import { RIGHT, runDrill, runRedo, runTest, WRONG } from "./support/attempts";
import { createTestStudy, grantPass, type TestStudy } from "./support/test-study";

let study: TestStudy;

beforeEach(async () => {
  study = await createTestStudy();
});

const loadCard = async (cardId: string) =>
  (await loadDeck(study, "middle")).find((card) => card.id === cardId);
const loadNewCardIds = async () => getNewEntries(await loadDeck(study, "middle")).map((card) => card.id);
const rateCard = (cardId: string, rating: CardRating = CARD_RATINGS.good) =>
  saveCardReview(study, study.newId(), cardId, rating);

async function loadDailyCardIds(): Promise<string[]> {
  const today = study.clock.dayAt(study.clock.now());
  return getDailyEntries(await loadDeck(study, "middle"), today).map((card) => card.id);
}

test("words: a day starts with ten new cards, with a root after every six words", async () => {
  expect(await loadDailyCardIds()).toEqual([
    "word-0",
    "word-1",
    "word-2",
    "word-3",
    "word-4",
    "word-5",
    "root-0",
    "word-6",
    "word-7",
    "word-8",
  ]);
});

test("words: cards started today reduce the day's ten", async () => {
  for (const cardId of ["word-0", "word-1", "word-2"]) await rateCard(cardId);
  expect(await loadDailyCardIds()).toHaveLength(7);
});

test("words: due cards come before new ones, oldest due date first", async () => {
  await rateCard("word-0", CARD_RATINGS.good);
  await rateCard("word-1", CARD_RATINGS.again);
  await rateCard("word-2", CARD_RATINGS.easy);
  study.clock.advanceDays(3);
  expect((await loadDailyCardIds()).slice(0, 3)).toEqual(["word-1", "word-0", "word-3"]);
});

test("words: the first 50 of 88 cards are free", async () => {
  const lockedFlags = (await loadDeck(study, "middle")).map((card) => card.isLocked);
  expect(lockedFlags).toEqual([...Array(50).fill(false), ...Array(38).fill(true)]);
});

test("words: a missed synonym comes first and is free in addition to the first 50", async () => {
  await runDrill(study, "middle-core-words-1", [RIGHT, WRONG]);
  const cardIds = await loadNewCardIds();
  expect(cardIds.slice(0, 2)).toEqual(["drill-word-1", "word-0"]);
  expect(cardIds).toHaveLength(51);
});

test("words: a missed synonym stays free after a right redo", async () => {
  await runDrill(study, "middle-core-words-1", [WRONG]);
  await runRedo(study, [getQuestionId("middle-core-words-1", 0)], RIGHT);
  expect(await loadCard("drill-word-0")).toMatchObject({ wasMissed: true, isLocked: false });
});

test("words: the words of an untaken test come last", async () => {
  await grantPass(study);
  expect((await loadNewCardIds()).slice(-4)).toEqual([
    "root-14",
    "test-word-0",
    "test-word-1",
    "test-word-2",
  ]);
});

test("words: once the test is taken, its missed word is first and its others are no longer last", async () => {
  await grantPass(study);
  await runTest(study, "middle-mini-1", [[], [], [RIGHT, WRONG, RIGHT]]);
  const cardIds = await loadNewCardIds();
  expect([cardIds[0], cardIds.at(-1)]).toEqual(["test-word-1", "root-14"]);
});

test("words: a started card does not lock when the pass expires", async () => {
  await grantPass(study);
  await rateCard("word-59");
  study.clock.advanceDays(365);
  expect((await loadCard("word-59"))?.isLocked).toBe(false);
  expect((await loadCard("word-58"))?.isLocked).toBe(true);
});

test("words: saving one reviewId twice stores one review", async () => {
  await saveCardReview(study, "review", "word-0", CARD_RATINGS.good);
  await saveCardReview(study, "review", "word-0", CARD_RATINGS.good);
  expect(await study.connection.query("select id from cardReviews", [])).toEqual([["review"]]);
});
