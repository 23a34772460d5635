import type { Reminders } from "@/device/reminders";

export const REMINDER_KEY = "quarterpoint.dev.reminder";

/** Records the scheduled reminder in localStorage, where the drawer and the browser tests read it. */
export const browserReminders: Reminders = {
  requestPermission: async () => undefined,
  schedule: async (reminder) => localStorage.setItem(REMINDER_KEY, JSON.stringify(reminder)),
  cancel: async () => localStorage.removeItem(REMINDER_KEY),
};
