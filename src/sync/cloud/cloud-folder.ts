export interface CloudFile {
  name: string;
  /** In bytes of UTF-8; null when the service does not say. */
  size: number | null;
  /** False while the file exists only on this device, which lasts as long as it is offline or the account is full. */
  uploaded: boolean;
}

/**
 * One flat, private folder in the student's own cloud storage. Any call may reject.
 * Names are lowercase, hold no slash and do not start with a dot.
 */
export interface CloudFolder {
  /** The name that Settings shows. */
  readonly service: "iCloud" | "Google Drive";
  /** Present where the student must grant access first. Resolves to whether they did. */
  connect?: () => Promise<boolean>;
  /** Undoes `connect`, so that another account can be chosen. The files stay in the cloud. */
  disconnect?: () => Promise<void>;
  /**
   * An opaque id that changes with the account, or null when there is no account. Works offline and never
   * prompts. Two devices may have different ids for one account.
   */
  account(): Promise<string | null>;
  /** Each name once, files that have not been downloaded yet included. */
  list(): Promise<CloudFile[]>;
  /**
   * Null when the file is gone or not downloaded yet; asking starts the download.
   * A rejection may concern this file alone.
   */
  read(name: string): Promise<string | null>;
  /**
   * Files are immutable: a name is only ever written again with the same text.
   * Only `uploaded` in a later listing proves that the file has reached the cloud.
   */
  write(name: string, text: string): Promise<void>;
  /** Removing a missing file succeeds. */
  remove(name: string): Promise<void>;
}
