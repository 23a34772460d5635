import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "@/hooks/services";
import { loadHighlights, saveHighlights } from "@/study/highlights";

/** The highlighted sentences of one passage in one attempt. A toggle renders at once and is saved with retries. */
export function useHighlights(attemptId: string, passageId: string) {
  const { study, saves } = useServices();
  const client = useQueryClient();
  const queryKey = ["highlights", attemptId, passageId];
  const { data: highlightedIndexes } = useQuery({
    queryKey,
    queryFn: () => loadHighlights(study, attemptId, passageId),
  });

  function toggleHighlight(index: number) {
    const current = client.getQueryData<number[]>(queryKey);
    if (!current) return;
    const next = current.includes(index) ? current.filter((other) => other !== index) : [...current, index];
    client.setQueryData(queryKey, next);
    saves.keep(queryKey.join(), () => saveHighlights(study, attemptId, passageId, next));
  }

  return { highlightedIndexes, toggleHighlight };
}
