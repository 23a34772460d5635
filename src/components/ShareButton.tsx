import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import type { ShareTarget } from "@/device/document-sharing";
import { space } from "@/theme";
import { Callout, RaisedButton, type IconName } from "./kit";

const SHARE_MUTATION_KEY = ["share"];

interface ShareButtonProps {
  label: string;
  icon: IconName;
  secondary?: boolean;
  fileName: string;
  onShare(target: ShareTarget): Promise<void>;
}

export function ShareButton({ fileName, onShare, ...buttonProps }: ShareButtonProps) {
  const anchorRef = useRef<View>(null);
  const share = useMutation({ mutationKey: SHARE_MUTATION_KEY, mutationFn: onShare });
  // The system rejects a second share while a share sheet is open.
  const isSharing = useIsMutating({ mutationKey: SHARE_MUTATION_KEY }) > 0;
  const startShare = () =>
    anchorRef.current?.measureInWindow((x, y, width, height) =>
      share.mutate({ fileName, anchor: { x, y, width, height } }),
    );
  return (
    <View ref={anchorRef} collapsable={false} style={styles.container}>
      {share.isError && (
        <Callout
          announce
          tone="notice"
          icon="alert-circle"
          text="The file couldn’t be made. Check that this device has free space, then try again."
        />
      )}
      <RaisedButton {...buttonProps} compact disabled={isSharing} onPress={startShare} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: space.sm } });
