import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { AppText } from "../AppText";
import { PencilIllustration, type PencilPose } from "./PencilIllustration";
import { Column } from "./Stacks";

interface IllustratedMessageProps {
  pose: PencilPose;
  title: string;
  text?: string;
  size?: number;
  children?: ReactNode;
}

/** The pencil over a short message: greetings, empty states and results. */
export function IllustratedMessage({ pose, title, text, size, children }: IllustratedMessageProps) {
  return (
    <Column gap="sm" style={styles.message}>
      <PencilIllustration pose={pose} size={size} />
      <AppText type="title" role="heading" center>
        {title}
      </AppText>
      {!!text && (
        <AppText soft center>
          {text}
        </AppText>
      )}
      {!!children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: "center", alignSelf: "center", maxWidth: 440, paddingTop: space.sm },
  actions: { marginTop: space.sm },
});
