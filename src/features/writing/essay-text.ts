import type { EssayPrompt } from "@/catalog/types";
import { formatCount, joinWithDots } from "@/lib/format-text";
import { EXTRA_TIME_LABEL, formatFullDay } from "@/lib/format-time";
import { getWordCount } from "@/rules/essay";
import type { Essay } from "@/storage/schema";
import type { Clock } from "@/study/study";

export const PROMPT_KIND_LABELS: Record<EssayPrompt["kind"], string> = {
  story: "Story starter",
  personal: "Personal question",
  general: "General question",
};

const COMMON_ITEMS = {
  paragraphs: "I started a new paragraph for each new idea or moment.",
  words: "I chose exact words and varied my sentences.",
  proofread: "I checked my spelling, capitals and punctuation.",
};

/** Item ids are stored, so they never change. */
export const CHECKLIST_ITEMS: Record<EssayPrompt["kind"], Record<string, string>> = {
  story: {
    opening: "My story grows out of the starter sentence.",
    support: "Someone faces a problem, and I show it with details.",
    ending: "The ending settles the problem.",
    ...COMMON_ITEMS,
  },
  personal: {
    opening: "My first paragraph answers the question.",
    support: "I told about something specific from my own life.",
    ending: "My ending says why it matters to me.",
    ...COMMON_ITEMS,
  },
  general: {
    opening: "My first paragraph takes a clear position.",
    support: "I gave at least two reasons, each with an example.",
    ending: "My ending ties my reasons together.",
    ...COMMON_ITEMS,
  },
};

export const describeEssay = ({ finishedAt, body, extraTime }: Essay, clock: Clock): string =>
  joinWithDots(
    formatFullDay(clock.dayAt(finishedAt)),
    formatCount(getWordCount(body), "word"),
    extraTime && EXTRA_TIME_LABEL,
  );
