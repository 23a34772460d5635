import * as z from "zod/mini";
import type { CloudFolder } from "./cloud-folder";
import { createDriveRequest, DriveError, type DriveOptions } from "./drive-request";

const FILES = "/drive/v3/files";
const FILE_FIELDS = "id,name,size";

const driveFile = z.object({ id: z.string(), name: z.string(), size: z.optional(z.coerce.number()) });
const drivePage = z.object({ files: z.array(driveFile), nextPageToken: z.optional(z.string()) });
type DriveFile = z.infer<typeof driveFile>;

function multipart(name: string, text: string) {
  const parts = [
    `Content-Type: application/json; charset=UTF-8\r\n\r\n${JSON.stringify({ name, parents: ["appDataFolder"] })}`,
    `Content-Type: text/plain; charset=UTF-8\r\n\r\n${text}`,
  ];
  let serial = 0;
  while (parts.some((part) => part.includes(`boundary-${serial}`))) serial += 1;
  const boundary = `boundary-${serial}`;
  // Content-Length is left to fetch, which counts bytes and not characters.
  return {
    headers: { "Content-Type": `multipart/related; boundary=${boundary}` },
    body: `${parts.map((part) => `--${boundary}\r\n${part}\r\n`).join("")}--${boundary}--`,
  };
}

function nullIfGone(error: unknown): null {
  if (error instanceof DriveError && error.status === 404) return null;
  throw error;
}

/** Drive addresses files by id, and a retried upload leaves several copies under one name. */
export function createDriveFolder(options: DriveOptions): CloudFolder {
  const { account, connect, disconnect } = options.tokens;
  const request = createDriveRequest(options);
  /** The copies last seen of each name, which saves a search before every download. */
  let known = new Map<string, DriveFile[]>();
  const knownCopies = (name: string) => known.get(name) ?? [];
  const remember = (file: DriveFile) => known.set(file.name, [...knownCopies(file.name), file]);

  /** Largest first, so that a whole copy wins over one that was cut off. */
  async function search(name?: string): Promise<DriveFile[]> {
    const query = new URLSearchParams({
      spaces: "appDataFolder",
      fields: `nextPageToken,files(${FILE_FIELDS})`,
      pageSize: "1000",
    });
    if (name !== undefined) query.set("q", `name = '${name.replace(/['\\]/g, "\\$&")}'`);

    const files: DriveFile[] = [];
    while (true) {
      const page = drivePage.parse(JSON.parse(await request(`${FILES}?${query}`)));
      files.push(...page.files);
      if (!page.nextPageToken) return files.sort((a, b) => (b.size ?? 0) - (a.size ?? 0));
      query.set("pageToken", page.nextPageToken);
    }
  }

  async function downloadAny(copies: DriveFile[]): Promise<string | null> {
    for (const { id } of copies) {
      const text = await request(`${FILES}/${id}?alt=media`).catch(nullIfGone);
      if (text !== null) return text;
    }
    return null;
  }

  return {
    service: "Google Drive",
    account,
    connect,
    disconnect,

    async list() {
      const files = await search();
      known = new Map();
      files.forEach(remember);
      return [...known].map(([name, copies]) => ({ name, size: copies[0]?.size ?? null, uploaded: true }));
    },

    async read(name) {
      return (await downloadAny(knownCopies(name))) ?? downloadAny(await search(name));
    },

    async write(name, text) {
      const path = `/upload${FILES}?uploadType=multipart&fields=${FILE_FIELDS}`;
      const created = await request(path, { method: "POST", ...multipart(name, text) });
      remember(driveFile.parse(JSON.parse(created)));
    },

    async remove(name) {
      // A search finds copies whose upload seemed to fail, but may not show the newest ones yet.
      const copies = [...knownCopies(name), ...(await search(name))];
      for (const id of new Set(copies.map((copy) => copy.id))) {
        await request(`${FILES}/${id}`, { method: "DELETE" }).catch(nullIfGone);
      }
      known.delete(name);
    },
  };
}
