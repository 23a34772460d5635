import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `message` whenever it changes. iOS ignores `aria-live`, and so does Text on Android. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
