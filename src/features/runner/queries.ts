import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/hooks/services";
import { loadRunnerData } from "@/study/attempt-view";

/** Not cached after unmount: saving a draft invalidates no queries, so a cached copy would be stale. */
export function useRunnerData(attemptId: string) {
  const { study } = useServices();
  return useQuery({
    queryKey: ["runnerData", attemptId],
    queryFn: () => loadRunnerData(study, attemptId),
    gcTime: 0,
  });
}
