import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from "@notifee/react-native";
import type { Reminders } from "./reminders";

const REMINDER_ID = "section-time-up";
const CHANNEL = {
  id: "section-timer",
  name: "Section timer",
  importance: AndroidImportance.HIGH,
  sound: "default",
};

let lastChange: Promise<unknown> = Promise.resolve();

/** Scheduling takes several native calls, and a cancel must not slip in between them. */
function inOrder(change: () => Promise<void>): Promise<void> {
  const result = lastChange.then(change, change);
  lastChange = result;
  return result;
}

/** Removes the reminder whether it is still waiting or already shown. */
const removeReminder = () => notifee.cancelNotification(REMINDER_ID);

const replaceReminder: Reminders["schedule"] = async ({ at, title, body }) => {
  await removeReminder();
  const settings = await notifee.getNotificationSettings();
  if (settings.authorizationStatus < AuthorizationStatus.AUTHORIZED) return;
  await notifee.createChannel(CHANNEL);

  // Android silently drops an exact alarm that the app has no permission for.
  const alarmType =
    settings.android.alarm === AndroidNotificationSetting.ENABLED
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  // Notifee throws on a time that has passed, so this is checked after the last wait.
  if (at <= Date.now()) return;
  await notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      title,
      body,
      // Without a press action, a tap doesn't open the app.
      android: { channelId: CHANNEL.id, pressAction: { id: "default" } },
      ios: { sound: "default" },
    },
    { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type: alarmType } },
  );
};

export const notifeeReminders: Reminders = {
  async requestPermission() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  },
  schedule: (reminder) => inOrder(() => replaceReminder(reminder)),
  cancel: () => inOrder(removeReminder),
};
