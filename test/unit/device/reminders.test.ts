import { AlarmType, type Notification, type TimestampTrigger } from "@notifee/react-native";
import { notifeeReminders } from "@/device/notifee-reminders";

const newDevice = () => ({
  allowsNotifications: true,
  allowsExactAlarms: true,
  asked: false,
  broken: false,
  channels: new Set<string | undefined>(),
  waiting: new Map<string | undefined, Notification & TimestampTrigger>(),
});
let mockDevice = newDevice();

jest.mock("@notifee/react-native", () => {
  const enums: typeof import("@notifee/react-native") = {
    ...jest.requireActual("@notifee/react-native/dist/types/Notification"),
    ...jest.requireActual("@notifee/react-native/dist/types/NotificationAndroid"),
    ...jest.requireActual("@notifee/react-native/dist/types/Trigger"),
  };
  const authorized = () => mockDevice.asked && mockDevice.allowsNotifications;
  const getNotificationSettings = async () => ({
    authorizationStatus: enums.AuthorizationStatus[authorized() ? "AUTHORIZED" : "DENIED"],
    android: {
      alarm: enums.AndroidNotificationSetting[mockDevice.allowsExactAlarms ? "ENABLED" : "DISABLED"],
    },
  });
  const isExact = ({ alarmManager }: TimestampTrigger) =>
    typeof alarmManager === "object"
      ? (alarmManager.type ?? enums.AlarmType.SET_EXACT) >= enums.AlarmType.SET_EXACT
      : alarmManager === true;
  const notifee = {
    getNotificationSettings,
    requestPermission() {
      mockDevice.asked = true;
      return getNotificationSettings();
    },
    async createChannel({ id }: { id: string }) {
      mockDevice.channels.add(id);
      return ""; // What iOS answers.
    },
    cancelNotification: async (id: string) => void mockDevice.waiting.delete(id),
    async createTriggerNotification(notification: Notification, trigger: TimestampTrigger) {
      if (trigger.timestamp <= Date.now()) throw new Error("date must be in the future");
      if (mockDevice.broken || !authorized()) throw new Error("not scheduled");
      if (isExact(trigger) && !mockDevice.allowsExactAlarms) return;
      if (!mockDevice.channels.has(notification.android?.channelId)) return;
      mockDevice.waiting.set(notification.id, { ...notification, ...trigger });
    },
  };
  return { ...enums, __esModule: true, default: notifee };
});

const reminder = { at: Date.now() + 3_600_000, title: "Time is up", body: "Your answers are saved." };
const waiting = () => [...mockDevice.waiting.values()];

beforeEach(async () => {
  mockDevice = newDevice();
  await notifeeReminders.requestPermission();
});

it.each([
  [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])("schedules a reminder that opens the app (exact alarms allowed: %s)", async (allowed, type) => {
  mockDevice.allowsExactAlarms = allowed;
  await notifeeReminders.schedule(reminder);
  const { at, ...text } = reminder;
  expect(waiting()).toMatchObject([
    { ...text, timestamp: at, alarmManager: { type }, android: { pressAction: { id: "default" } } },
  ]);
});

it("replaces the earlier reminder, and sets none for a time that has passed", async () => {
  await notifeeReminders.schedule(reminder);
  await notifeeReminders.schedule({ ...reminder, at: reminder.at + 1 });
  expect(waiting()).toMatchObject([{ timestamp: reminder.at + 1 }]);
  await notifeeReminders.schedule({ ...reminder, at: Date.now() });
  expect(waiting()).toEqual([]);
});

it("carries on quietly when permission is refused", async () => {
  mockDevice.allowsNotifications = false;
  await notifeeReminders.requestPermission();
  await notifeeReminders.schedule(reminder);
  expect(waiting()).toEqual([]);
});

it("cancels a reminder that is still being scheduled", async () => {
  await Promise.all([notifeeReminders.schedule(reminder), notifeeReminders.cancel()]);
  expect(waiting()).toEqual([]);
});

it("reports a native failure and works again afterward", async () => {
  mockDevice.broken = true;
  await expect(notifeeReminders.schedule(reminder)).rejects.toThrow("not scheduled");
  mockDevice.broken = false;
  await notifeeReminders.schedule(reminder);
  expect(waiting()).toHaveLength(1);
});
