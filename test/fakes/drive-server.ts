import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import type { DriveTokens } from "@/sync/cloud/drive-request";

export type DriveRoute = "list" | "read" | "create" | "delete";

export interface StoredFile {
  id: string;
  name: string;
  text: string;
}

export interface DriveFault {
  /** An HTTP status, or a connection that never answers, closes at once, or closes halfway through the body. */
  answer: number | "hang" | "drop" | "cut-off";
  reason?: string;
  /** The call to wait for; any call by default. */
  route?: DriveRoute;
  times?: number;
  /** The call takes effect although it seems to fail. */
  applied?: boolean;
}

export type DriveServer = Awaited<ReturnType<typeof startDriveServer>>;

const ROUTES: [DriveRoute, RegExp][] = [
  ["list", /^GET \/drive\/v3\/files\?/],
  ["read", /^GET \/drive\/v3\/files\/[\w-]+\?alt=media$/],
  ["create", /^POST \/upload\/drive\/v3\/files\?.*uploadType=multipart/],
  ["delete", /^DELETE \/drive\/v3\/files\/[\w-]+$/],
];

const CORS = {
  "Access-Control-Allow-Origin": "*",
  "Access-Control-Allow-Methods": "GET, POST, DELETE",
  "Access-Control-Allow-Headers": "Authorization, Content-Type",
};

const json = (value: unknown, status = 200) => ({ status, body: JSON.stringify(value) });
const refusal = (code: number, reason = "unknown") =>
  json({ error: { code, message: reason, errors: [{ reason, message: reason }] } }, code);

/** Drive sends a size only when asked, and as a string. */
const resource = ({ id, name, text }: StoredFile, query: URLSearchParams) => ({
  id,
  name,
  size: query.get("fields")?.includes("size") ? String(Buffer.byteLength(text)) : undefined,
});

function listPage(files: StoredFile[], query: URLSearchParams, maxPageSize: number) {
  if (query.get("spaces") !== "appDataFolder") return refusal(403, "insufficientScopes");
  const name = /^name = '((?:[^'\\]|\\.)*)'$/.exec(query.get("q") ?? "")?.[1]?.replace(/\\(.)/g, "$1");
  if (query.has("q") && name === undefined) return refusal(400, "invalid");

  const matches = files.filter((file) => name === undefined || file.name === name);
  const start = Number(query.get("pageToken"));
  const end = start + Math.min(maxPageSize, Number(query.get("pageSize") ?? 100));
  const continues = end < matches.length && (query.get("fields")?.includes("nextPageToken") ?? true);
  return json({
    files: matches.slice(start, end).map((file) => resource(file, query)),
    nextPageToken: continues ? String(end) : undefined,
  });
}

function createFile(files: StoredFile[], query: URLSearchParams, contentType: string, body: string) {
  const boundary = /^multipart\/related; boundary=(.+)$/.exec(contentType)?.[1];
  const [, head, media, end] = `\r\n${body}`.split(`\r\n--${boundary}`);
  if (!head || !media || end?.trim() !== "--") return refusal(400, "badContent");

  const content = (part: string) => part.slice(part.indexOf("\r\n\r\n") + 4);
  const { name, parents } = JSON.parse(content(head)) as { name: string; parents?: string[] };
  if (parents?.[0] !== "appDataFolder") return refusal(403, "insufficientScopes");
  const file = { id: randomUUID(), name, text: content(media) };
  files.push(file);
  return json(resource(file, query));
}

/** The server takes any token of the form `account` or `account:anything`. */
export function tokensFor(account: string): DriveTokens {
  let serial = 0;
  return {
    account: async () => account,
    current: async () => `${account}:${serial}`,
    renew: async () => `${account}:${++serial}`,
  };
}

/** Drive's app-data folder on 127.0.0.1, on any free port by default. */
export async function startDriveServer({ port = 0, pageSize = 100 } = {}) {
  const folders = new Map<string, StoredFile[]>();
  const requests: { route: DriveRoute; url: string; token: string }[] = [];
  const expired = new Set<string>();
  const faults: (DriveFault & { times: number })[] = [];

  function files(account: string) {
    const folder = folders.get(account) ?? [];
    folders.set(account, folder);
    return folder;
  }

  function perform(route: DriveRoute, token: string, request: IncomingMessage, body: string) {
    const [account] = token.split(":");
    if (!account || expired.has(token)) return refusal(401, "authError");
    const folder = files(account);
    const { pathname, searchParams } = new URL(request.url ?? "", "http://127.0.0.1");
    if (route === "list") return listPage(folder, searchParams, pageSize);
    if (route === "create")
      return createFile(folder, searchParams, request.headers["content-type"] ?? "", body);

    const file = folder.find(({ id }) => pathname.endsWith(`/${id}`));
    if (!file) return refusal(404, "notFound");
    if (route === "read") return { status: 200, body: file.text };
    folder.splice(folder.indexOf(file), 1);
    return { status: 204, body: "" };
  }

  async function serve(request: IncomingMessage, response: ServerResponse) {
    const send = (reply: { status: number; body: string }) =>
      response.writeHead(reply.status, CORS).end(reply.body);
    const { method, url = "" } = request;
    const body = await readText(request);
    if (method === "OPTIONS") return send({ status: 204, body: "" });
    const route = ROUTES.find(([, pattern]) => pattern.test(`${method} ${url}`))?.[0];
    if (!route) return send(refusal(400, "badRequest"));

    const token = /^Bearer (.+)$/.exec(request.headers.authorization ?? "")?.[1] ?? "";
    requests.push({ route, url, token });
    const apply = () => perform(route, token, request, body);
    const fault = faults.find((candidate) => candidate.times > 0 && (candidate.route ?? route) === route);
    if (!fault) return send(apply());

    fault.times -= 1;
    if (fault.answer === "cut-off") {
      const reply = apply();
      const bytes = Buffer.from(reply.body);
      response.writeHead(reply.status, { ...CORS, "Content-Length": bytes.length });
      return response.write(bytes.subarray(0, Math.floor(bytes.length / 2)), () => response.destroy());
    }
    if (fault.applied) apply();
    if (fault.answer === "drop") return response.destroy();
    if (fault.answer !== "hang") return send(refusal(fault.answer, fault.reason));
  }

  const server = createServer((request, response) => {
    serve(request, response).catch(() => response.writeHead(400, CORS).end());
  });
  await once(server.listen(port, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** An account's live folder, to inspect, seed or empty. */
    files,
    /** Every Drive call in order, without CORS preflights. */
    requests,
    /** Faults are used up in the order given. */
    fail: (fault: DriveFault) => void faults.push({ ...fault, times: fault.times ?? 1 }),
    clearFaults: () => void faults.splice(0),
    /** Answers 401 to this token from now on. */
    expire: (token: string) => void expired.add(token),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
