import { useAppNavigation } from "@/hooks/navigation";
import { formatCount } from "@/lib/format-text";
import { fitsTomorrow, FREE_A_DAY, FREE_IN_ALL } from "@/rules/allowance";
import type { Shortfall } from "@/study/access";
import { AppText, IconTile, Column, Panel, RaisedButton, Row } from "./kit";

function getLimitMessage({ needed, allowance }: Shortfall) {
  const { leftToday, leftInAll } = allowance;
  if (leftInAll === 0)
    return {
      title: `You’ve used all ${FREE_IN_ALL} free questions`,
      text: "Your plan, journal and progress stay open.",
    };
  if (!fitsTomorrow(allowance, needed)) {
    return {
      title: "Not enough free questions left",
      text: `This needs ${formatCount(needed, "new question")}, and you have ${leftInAll} left.`,
    };
  }
  const tomorrow = `You can see ${Math.min(FREE_A_DAY, leftInAll)} more tomorrow.`;
  if (leftToday === 0) return { title: "That’s all your free questions for today", text: tomorrow };
  return {
    title: "Not enough free questions today",
    text: `This needs ${formatCount(needed, "new question")}, and you have ${leftToday} left today. ${tomorrow}`,
  };
}

export function LimitOffer({ shortfall }: { shortfall: Shortfall }) {
  const navigation = useAppNavigation();
  const { title, text } = getLimitMessage(shortfall);
  return (
    <Panel tone="notice" label="Free limit">
      <Row gap="md">
        <IconTile name="hourglass" tone="notice" />
        <Column grow>
          <AppText type="heading" role="heading">
            {title}
          </AppText>
        </Column>
      </Row>
      <AppText soft>{text} Redoing questions is always free, and the pass opens every question.</AppText>
      <RaisedButton label="See the pass" onPress={() => navigation.navigate("Pass")} />
      <RaisedButton
        secondary
        label="Redo seen questions"
        onPress={() => navigation.navigate("SeenQuestions")}
      />
    </Panel>
  );
}
