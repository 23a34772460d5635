import { createDriveFolder } from "@/sync/cloud/drive-folder";
import type { DriveOptions } from "@/sync/cloud/drive-request";
import { startDriveServer, tokensFor, type DriveServer } from "../../fakes/drive-server";

let server: DriveServer;
let waits: number[];

beforeEach(async () => {
  server = await startDriveServer({ pageSize: 2 });
  waits = [];
});
afterEach(() => server.close());

const open = (options: Partial<DriveOptions> = {}) =>
  createDriveFolder({
    fetch,
    baseUrl: server.url,
    tokens: tokensFor("family"),
    sleep: async (ms) => void waits.push(ms),
    ...options,
  });

const stored = () => server.files("family");
const seed = (name: string, text = name) => stored().push({ id: `id-${stored().length}`, name, text });
const routes = () => server.requests.map((request) => request.route);

describe("files", () => {
  it("follows every page, then spends one request on a download", async () => {
    ["a", "b", "c", "d", "e"].forEach((name) => seed(name));
    const folder = open();
    expect(await folder.list()).toHaveLength(5);
    expect(await folder.read("e")).toBe("e");
    expect(routes()).toEqual(["list", "list", "list", "read"]);
  });

  it("prefers the whole copy of a name, whichever page holds it", async () => {
    seed("a", "wh");
    seed("b");
    seed("a", "whole");
    const folder = open();
    expect(await folder.list()).toContainEqual({ name: "a", size: 5, uploaded: true });
    expect(await folder.read("a")).toBe("whole");
  });

  it("removes both copies that a retried upload left", async () => {
    const folder = open();
    server.fail({ answer: 503, route: "create", applied: true });
    await folder.write("a", "one");
    expect(stored()).toHaveLength(2);
    await folder.remove("a");
    expect(stored()).toEqual([]);
  });

  it("finds a file that was uploaded again since the listing", async () => {
    seed("a");
    const folder = open();
    await folder.list();
    await open().remove("a");
    await open().write("a", "a");
    expect(await folder.read("a")).toBe("a");
    await folder.remove("a");
    expect(stored()).toEqual([]);
  });

  it("escapes a name in a search", async () => {
    seed("it's a\\b & ¼", "one");
    expect(await open().read("it's a\\b & ¼")).toBe("one");
  });

  it("does not take a strange answer for an empty folder", async () => {
    await expect(open({ fetch: async () => new Response("{}") }).list()).rejects.toThrow("files");
  });
});

describe("refusals", () => {
  it("renews an expired token", async () => {
    server.expire("family:0");
    await open().write("a", "one");
    expect(server.requests.map((request) => request.token)).toEqual(["family:0", "family:1"]);
    expect(stored()).toHaveLength(1);
  });

  it("renews only once", async () => {
    server.fail({ answer: 401, times: Infinity });
    await expect(open().list()).rejects.toMatchObject({ status: 401 });
    expect(routes()).toHaveLength(2);
  });

  it.each([
    [429, "rateLimitExceeded"],
    [500, "backendError"],
    [503, "backendError"],
    [403, "rateLimitExceeded"],
    [403, "userRateLimitExceeded"],
  ])("waits and tries again after %i %s", async (answer, reason) => {
    server.fail({ answer, reason });
    expect(await open().list()).toEqual([]);
    expect(waits).toHaveLength(1);
  });

  it("doubles the wait, jitters each one and gives up, also when the error is not JSON", async () => {
    const jitter = [0, 0.5, 0.25, 0.75];
    const folder = open({
      fetch: async () => new Response("<h1>Bad gateway</h1>", { status: 502 }),
      random: () => jitter.shift() ?? 0,
    });
    await expect(folder.list()).rejects.toMatchObject({ status: 502 });
    expect(waits).toEqual([1000, 2500, 4250, 8750]);
  });

  it.each([
    [403, "storageQuotaExceeded"],
    [403, "insufficientPermissions"],
    [400, "badRequest"],
  ])("stops at %i %s", async (answer, reason) => {
    server.fail({ answer, reason });
    await expect(open().write("a", "one")).rejects.toMatchObject({ status: answer, reason });
    expect(routes()).toEqual(["create"]);
  });

  it("does not take a refused download or deletion for a missing file", async () => {
    seed("a");
    server.fail({ answer: 403, route: "read" });
    server.fail({ answer: 403, route: "delete" });
    await expect(open().read("a")).rejects.toMatchObject({ status: 403 });
    await expect(open().remove("a")).rejects.toMatchObject({ status: 403 });
  });
});

describe("a bad connection", () => {
  it.each(["drop", "cut-off"] as const)("rejects a download without retrying: %s", async (answer) => {
    seed("a", "a long text");
    server.fail({ answer, route: "read" });
    await expect(open().read("a")).rejects.toThrow();
    expect(routes()).toEqual(["list", "read"]);
  });

  it("times out when Drive never answers", async () => {
    server.fail({ answer: "hang" });
    await expect(open({ timeoutMs: 20 }).list()).rejects.toThrow("in time");
  });

  it("times out and aborts when a body never settles, as with Expo's fetch", async () => {
    const signals: RequestInit["signal"][] = [];
    const stalled: DriveOptions["fetch"] = async (_, { signal }) => {
      signals.push(signal);
      return { status: 200, text: () => new Promise(() => {}) };
    };
    await expect(open({ fetch: stalled, timeoutMs: 1 }).list()).rejects.toThrow("in time");
    expect(signals.map((signal) => signal?.aborted)).toEqual([true]);
  });
});

describe("the loopback server", () => {
  it("allows a browser page's preflight, and lets it read a refusal", async () => {
    const url = `${server.url}/drive/v3/files?spaces=appDataFolder`;
    const preflight = await fetch(url, { method: "OPTIONS" });
    expect(preflight.headers.get("Access-Control-Allow-Headers")).toContain("Authorization");
    const refused = await fetch(url);
    expect([refused.status, refused.headers.get("Access-Control-Allow-Origin")]).toEqual([401, "*"]);
  });
});
