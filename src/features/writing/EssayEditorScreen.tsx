import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { AppText, Column, Dialog, Page, QueryFallbackPage, RaisedButton, TextField } from "@/components/kit";
import { DeadlineTimer } from "@/components/timer/DeadlineTimer";
import type { RouteProps } from "@/hooks/navigation";
import { useServices } from "@/hooks/services";
import { formatCount, formatInteger } from "@/lib/format-text";
import { getWordCount, MAX_ESSAY_LENGTH } from "@/rules/essay";
import type { EssayDraft } from "@/storage/schema";
import { findPrompt, finishEssay, loadEssay, saveEssayDraft } from "@/study/essays";
import { space } from "@/theme";
import { PendingSaveGate } from "@/components/PendingSaveGate";

function EssayEditor({ draft, onExit }: { draft: EssayDraft; onExit(): void }) {
  const { study, saves } = useServices();
  const client = useQueryClient();
  // A native TextInput replaces its text whenever `defaultValue` changes, so a refetched draft must not reach it.
  const [initialBody] = useState(draft.body);
  const [body, setBody] = useState(initialBody);
  const [phase, setPhase] = useState<"editing" | "confirming" | "submitted">("editing");

  // Saving a draft invalidates no queries, so the screens beneath are refreshed on exit.
  useEffect(() => () => void client.invalidateQueries(), [client]);

  function changeBody(text: string) {
    setBody(text);
    saves.keep(draft.id, () => saveEssayDraft(study, draft.id, text));
  }

  function submitEssay() {
    setPhase("submitted");
    saves.keep(`finish ${draft.id}`, () => finishEssay(study, draft.id, body));
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Page
        body="fixed"
        title={formatCount(getWordCount(body), "word")}
        onBack={onExit}
        actions={
          <>
            <RaisedButton secondary compact label="Finish" onPress={() => setPhase("confirming")} />
            <DeadlineTimer
              deadline={draft.deadline}
              durationMs={draft.deadline - draft.startedAt}
              tone="reading"
              onExpire={submitEssay}
            />
          </>
        }
      >
        <Column grow gap="sm" style={styles.editor}>
          <ScrollView tabIndex={0} style={styles.prompt}>
            <AppText type="label">{findPrompt(study.catalog, draft)?.text}</AppText>
          </ScrollView>
          {/* The exam has no spelling help. */}
          <TextField
            multiline
            label="Write here"
            autoCorrect={false}
            spellCheck={false}
            maxLength={MAX_ESSAY_LENGTH}
            readOnly={phase === "submitted"}
            defaultValue={initialBody}
            onChangeText={changeBody}
            style={styles.body}
          />
          <AppText type="caption" soft center>
            {body.length >= MAX_ESSAY_LENGTH
              ? `You’ve reached the limit of ${formatInteger(MAX_ESSAY_LENGTH)} characters.`
              : "Saved as you type. The clock runs even if you leave."}
          </AppText>
        </Column>
        {phase === "confirming" && (
          <Dialog
            title="Finish writing?"
            text={
              body.trim() === ""
                ? "You haven’t written anything, so nothing will be kept."
                : "You won’t be able to change it afterward."
            }
            onClose={() => setPhase("editing")}
            actions={
              <>
                <RaisedButton label="Finish writing" onPress={submitEssay} />
                <RaisedButton secondary label="Keep writing" onPress={() => setPhase("editing")} />
              </>
            }
          />
        )}
      </Page>
    </KeyboardAvoidingView>
  );
}

function DraftLoader({
  navigation,
  route: {
    params: { essayId },
  },
}: RouteProps<"EssayEditor">) {
  const { study } = useServices();
  // Not cached after unmount, because a cached draft would be stale.
  const query = useQuery({
    queryKey: ["essayDraft", essayId],
    queryFn: () => loadEssay(study, essayId),
    gcTime: 0,
  });
  const { data } = query;
  useEffect(() => {
    if (data?.essay) navigation.replace("Essay", { essayId });
    else if (data?.draft === null) navigation.goBack();
  }, [data, essayId, navigation]);
  if (!data?.draft) return <QueryFallbackPage query={query} onBack={navigation.goBack} />;
  return <EssayEditor draft={data.draft} onExit={navigation.goBack} />;
}

export function EssayEditorScreen(props: RouteProps<"EssayEditor">) {
  return (
    <PendingSaveGate>
      <DraftLoader {...props} />
    </PendingSaveGate>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  editor: { paddingBottom: space.sm },
  prompt: { flexGrow: 0, maxHeight: "30%" },
  body: { flex: 1, textAlignVertical: "top" },
});
