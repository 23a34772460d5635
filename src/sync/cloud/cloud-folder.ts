export interface CloudFile {
  name: string;
  /** In bytes; null when the service does not say. */
  size: number | null;
}

/** One flat, private folder in the student's own cloud storage. Any call may reject. */
export interface CloudFolder {
  /** The name that Settings shows. */
  readonly service: "iCloud" | "Google Drive";
  /** Present where the student must grant access first. Resolves to whether they did. */
  connect?: () => Promise<boolean>;
  /** An opaque id that changes with the account, or null when there is no account. Never prompts. */
  account(): Promise<string | null>;
  /** Each name once, files that have not been downloaded yet included. */
  list(): Promise<CloudFile[]>;
  /** Null when the file is gone or not downloaded yet. */
  read(name: string): Promise<string | null>;
  /** Files are immutable: a name is only ever written again with the same text. */
  write(name: string, text: string): Promise<void>;
  /** Removing a missing file succeeds. */
  remove(name: string): Promise<void>;
}
