import { search } from "moby";
import { SKILLS } from "@/catalog/topics";
import { plainBlocks, plainSpans } from "../plain-text";
import type { SourceQuestion } from "../source";

const lists = (word: string, other: string) => search(word).some((entry) => entry.trim() === other);

export function synonymFaults({ skill, stem, choices, exceptions }: SourceQuestion): string[] {
  if (SKILLS[skill].topicId !== "synonyms") return [];
  const word = plainBlocks(stem).toLowerCase();
  return choices.flatMap(({ spans, isKey }) => {
    const choice = plainSpans(spans).toLowerCase();
    if ((lists(word, choice) || lists(choice, word)) === isKey || choice in exceptions) return [];
    return isKey ? `the thesaurus does not link ${word} and its key, ${choice}` : `the thesaurus links ${word} and the wrong choice ${choice}`;
  });
}
