import type { DeckCard } from "@/study/words";

/** Cards whose term contains `searchText`, then unlocked cards whose definition does. Case and outer spaces are ignored. */
export function searchCards<Card extends Pick<DeckCard, "term" | "definition" | "isLocked">>(
  cards: Card[],
  searchText: string,
): Card[] {
  const normalizedText = searchText.trim().toLowerCase();
  const containsText = (text: string) => text.toLowerCase().includes(normalizedText);
  return [
    ...cards.filter((card) => containsText(card.term)),
    ...cards.filter((card) => !containsText(card.term) && !card.isLocked && containsText(card.definition)),
  ];
}
