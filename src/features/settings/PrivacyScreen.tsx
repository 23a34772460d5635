import { ListRow, Page, RowGroup } from "@/components/kit";
import type { RouteProps } from "@/hooks/navigation";
import { useServices } from "@/hooks/services";

export function PrivacyScreen({ navigation }: RouteProps<"Privacy">) {
  const { service } = useServices().sync;
  return (
    <Page title="Privacy" onBack={navigation.goBack}>
      <RowGroup>
        <ListRow
          icon="eye-off"
          title="We collect nothing"
          detail="There is no account, no tracking and no advertising. We have no server, so your work never reaches us."
        />
        <ListRow
          icon="phone-portrait"
          tone="quant"
          title="Your work stays with you"
          detail={`It is saved on this device. With sync on, a copy goes to a private folder in your own ${service}.`}
        />
        <ListRow
          icon="card"
          tone="reading"
          title="The store handles payment"
          detail="The app learns only whether and when a pass was bought."
        />
        <ListRow
          icon="share"
          tone="verbal"
          title="You choose what to share"
          detail="A report or a piece of writing leaves the app only when you send it."
        />
        <ListRow
          icon="trash"
          tone="notice"
          title="You can delete it all"
          detail={`“Delete all my data” in Settings clears this device and the copy in your ${service}.`}
        />
      </RowGroup>
    </Page>
  );
}
