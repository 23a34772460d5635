import { useAppNavigation } from "@/hooks/navigation";
import { formatCount } from "@/lib/format-text";
import type { PassStanding } from "@/rules/pass";
import { ListRow } from "./kit";

function describePass(pass: PassStanding): string {
  if (pass.kind === "active") return `Active, ${formatCount(pass.daysLeft, "day")} left`;
  return pass.kind === "expired" ? "Ended. Your work stays open." : "Opens every test and lesson";
}

export function PassRow({ pass }: { pass?: PassStanding }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="ticket"
      tone="notice"
      title="Quarterpoint Pass"
      detail={pass && describePass(pass)}
      onPress={() => navigation.navigate("Pass")}
    />
  );
}
