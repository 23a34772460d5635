export const DEV_OPTIONS_KEY = "quarterpoint.dev";

/** Switches for the browser build. The drawer and the browser tests both set them through localStorage. */
export interface DevOptions {
  clockOffsetMs: number;
  /** Replaces all data with a sample student who has this many responses, at the next launch. */
  sampleResponseCount: number | null;
  /** Charges the sample student's questions to the free allowance, up to its total. */
  isSampleStudentFree: boolean;
  /** Scales text as a phone's largest system font size would, since a browser has no such setting. */
  hasLargestText: boolean;
  /** Adds a 20-question full test to each level. */
  hasShortTest: boolean;
  /** The origin of the loopback Drive server. Empty disables the cloud. */
  driveUrl: string;
  driveAccount: string;
  isDriveConnected: boolean;
  databaseFault: "none" | "open" | "write";
  /** Makes every content shard throw when it is loaded. */
  hasContentFault: boolean;
}

const DEFAULT_OPTIONS: DevOptions = {
  clockOffsetMs: 0,
  sampleResponseCount: null,
  isSampleStudentFree: false,
  hasLargestText: false,
  hasShortTest: false,
  driveUrl: "",
  driveAccount: "student",
  isDriveConnected: false,
  databaseFault: "none",
  hasContentFault: false,
};

export function getDevOptions(): DevOptions {
  return {
    ...DEFAULT_OPTIONS,
    ...(JSON.parse(localStorage.getItem(DEV_OPTIONS_KEY) ?? "{}") as Partial<DevOptions>),
  };
}

export function setDevOptions(changes: Partial<DevOptions>): void {
  localStorage.setItem(DEV_OPTIONS_KEY, JSON.stringify({ ...getDevOptions(), ...changes }));
}
