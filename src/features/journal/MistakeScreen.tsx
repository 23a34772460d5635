import { Page } from "@/components/kit";
import type { RouteProps } from "@/hooks/navigation";
import { MistakeDetail } from "./MistakeDetail";

export function MistakeScreen({ navigation, route }: RouteProps<"Mistake">) {
  return (
    <Page width="full" body="fixed" title="Journal entry" onBack={navigation.goBack}>
      <MistakeDetail questionId={route.params.questionId} />
    </Page>
  );
}
