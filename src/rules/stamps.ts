/** Rows that can change carry a stamp, and the higher stamp wins when devices meet. */
export interface Stamped {
  updatedAt: number;
  deviceId: string;
}

/** A student's edit outranks the row it replaces, however wrong the clock that wrote that row. */
export const editStamp = (now: number, replaced: Stamped): number => Math.max(now, replaced.updatedAt + 1);

/** What the app writes unasked is negative: below every edit, and the earliest ranks highest. */
export const defaultStamp = (now: number, replaced?: Stamped): number =>
  replaced ? replaced.updatedAt + 1 : -now;

export const outranks = (a: Stamped, b: Stamped): boolean =>
  a.updatedAt === b.updatedAt ? a.deviceId > b.deviceId : a.updatedAt > b.updatedAt;
