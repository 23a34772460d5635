import type { CloudFolder } from "./cloud-folder";

/** iCloud on iOS and Google Drive on Android. */
export declare const deviceCloud: CloudFolder;
