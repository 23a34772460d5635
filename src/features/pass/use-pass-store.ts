import { useMutation, useQuery } from "@tanstack/react-query";
import { useServices } from "@/hooks/services";
import { passStanding } from "@/rules/pass";

export interface StoreNotice {
  title: string;
  text: string;
  canRetry?: boolean;
}

const createErrorNotice = (message: string): StoreNotice => ({
  title: "That didn’t work",
  text: message,
  canRetry: true,
});

/** The store's price and actions, with one notice that describes the latest result. */
export function usePassStore() {
  const { passStore, study } = useServices();
  // "static" exempts this query from the invalidation that follows each database write.
  const price = useQuery({
    queryKey: ["passPrice"],
    queryFn: () => passStore.getPrice(),
    staleTime: "static",
    gcTime: 0,
  });

  async function buyPass(): Promise<StoreNotice | null> {
    const outcome = await passStore.buy();
    if (outcome.kind === "failed") return createErrorNotice(outcome.message);
    if (outcome.kind !== "pending") return null;
    return {
      title: "Waiting for approval",
      text: "The pass starts by itself once a parent approves it or the payment clears.",
    };
  }

  async function restorePass(): Promise<StoreNotice | null> {
    const purchase = await passStore.restore();
    if (!purchase)
      return {
        title: "No pass found",
        text: "Check that this device uses the store account that bought it.",
      };
    const isActive = passStanding(purchase.purchasedAt, study.clock.now()).kind === "active";
    return isActive
      ? { title: "Pass restored", text: "Everything is open on this device." }
      : { title: "That pass has ended", text: "You can buy a new one." };
  }

  const action = useMutation({
    mutationFn: (kind: "buy" | "restore") => (kind === "buy" ? buyPass() : restorePass()),
  });
  const error = action.error ?? price.error;

  return {
    price: price.data,
    isBusy: action.isPending,
    notice: action.data ?? (error && createErrorNotice(error.message)),
    buyPass: () => action.mutate("buy"),
    restorePass: () => action.mutate("restore"),
    retryRequest() {
      if (price.isError) void price.refetch();
      if (action.variables) action.mutate(action.variables);
    },
  };
}
