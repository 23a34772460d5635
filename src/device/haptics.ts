import * as Haptics from "expo-haptics";

// A device without a haptic engine rejects, which must not interrupt a test.
const ignoreRejection = (result: Promise<void>): void => void result.catch(() => undefined);

export const playChoiceHaptic = () => ignoreRejection(Haptics.selectionAsync());
export const playFlagHaptic = () => ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
export const playTimeWarningHaptic = () =>
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning));
