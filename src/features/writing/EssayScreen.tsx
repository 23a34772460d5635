import { Pressable, StyleSheet } from "react-native";
import {
  AppText,
  Icon,
  IllustratedMessage,
  Page,
  Panel,
  QueryFallbackPage,
  RowGroup,
  TitledGroup,
} from "@/components/kit";
import { ShareButton } from "@/components/ShareButton";
import type { RouteProps } from "@/hooks/navigation";
import { useServices } from "@/hooks/services";
import { useStudyMutation, useStudyQuery } from "@/hooks/use-study";
import { findPrompt, loadEssay, toggleChecklistItem } from "@/study/essays";
import { space, usePalette } from "@/theme";
import { CHECKLIST_ITEMS, describeEssay } from "./essay-text";

function ChecklistRow({
  label,
  isChecked,
  onToggle,
}: {
  label: string;
  isChecked: boolean;
  onToggle(): void;
}) {
  const { tones, control, well } = usePalette();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onToggle}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: well }]}
    >
      <Icon
        name={isChecked ? "checkbox" : "square-outline"}
        size={26}
        color={isChecked ? tones.brand.text : control}
      />
      <AppText style={styles.label}>{label}</AppText>
    </Pressable>
  );
}

export function EssayScreen({
  navigation,
  route: {
    params: { essayId },
  },
}: RouteProps<"Essay">) {
  const { study, documentSharing } = useServices();
  const query = useStudyQuery("essay", loadEssay, [essayId]);
  const toggleItem = useStudyMutation(toggleChecklistItem);
  if (!query.data) return <QueryFallbackPage query={query} onBack={navigation.goBack} />;
  const { essay, checkedItemIds } = query.data;
  if (!essay)
    return (
      <Page body="centered" onBack={navigation.goBack}>
        <IllustratedMessage pose="think" title="This writing has been deleted" />
      </Page>
    );

  const prompt = findPrompt(study.catalog, essay);
  const textDocument = {
    title: "Writing sample",
    subtitle: describeEssay(essay, study.clock),
    prompt: prompt?.text ?? "",
    body: essay.body,
  };
  return (
    <Page
      title="Your writing"
      onBack={navigation.goBack}
      footer={
        <ShareButton
          icon="document"
          label="Share PDF"
          fileName="Quarterpoint-writing"
          onShare={(target) => documentSharing.shareTextPdf(textDocument, target)}
        />
      }
    >
      <Panel tone="reading" label="Your writing">
        <AppText type="caption" soft>
          {textDocument.subtitle}
        </AppText>
        <AppText type="strong">{textDocument.prompt}</AppText>
        <AppText type="passage" selectable>
          {essay.body}
        </AppText>
      </Panel>
      <TitledGroup title="Check your work" note="Read it once, and check only what is true.">
        <RowGroup>
          {Object.entries(CHECKLIST_ITEMS[prompt?.kind ?? "general"]).map(([itemId, label]) => (
            <ChecklistRow
              key={itemId}
              label={label}
              isChecked={checkedItemIds.includes(itemId)}
              onToggle={() => toggleItem(essayId, itemId)}
            />
          ))}
        </RowGroup>
      </TitledGroup>
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, padding: space.md },
  label: { flex: 1 },
});
