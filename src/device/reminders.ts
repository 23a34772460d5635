/** The one local notification: a section's time has run out while the app is in the background. */
export interface Reminders {
  /** Called before a clock starts. A refusal changes nothing else. */
  requestPermission(): Promise<void>;
  /** Replaces any reminder that is already set. */
  schedule(reminder: { at: number; title: string; body: string }): Promise<void>;
  cancel(): Promise<void>;
}
