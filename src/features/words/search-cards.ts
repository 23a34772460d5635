import type { Flashcard } from "@/catalog/types";

/** Cards whose term contains `searchText`, then those whose definition does. Case and outer spaces are ignored. */
export function searchCards<Card extends Pick<Flashcard, "term" | "definition">>(
  cards: Card[],
  searchText: string,
): Card[] {
  const normalizedText = searchText.trim().toLowerCase();
  const containsText = (text: string) => text.toLowerCase().includes(normalizedText);
  return [
    ...cards.filter((card) => containsText(card.term)),
    ...cards.filter((card) => !containsText(card.term) && containsText(card.definition)),
  ];
}
