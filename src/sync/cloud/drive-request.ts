import * as z from "zod/mini";
import type { CloudFolder } from "./cloud-folder";

export interface DriveTokens extends Pick<CloudFolder, "account" | "connect" | "disconnect"> {
  current(): Promise<string>;
  /** Drops a token that Drive refused and gets another. */
  renew(refused: string): Promise<string>;
}

export interface DriveOptions {
  fetch: (url: string, init: RequestInit) => Promise<Pick<Response, "status" | "text">>;
  /** The origin, without a trailing slash. */
  baseUrl: string;
  tokens: DriveTokens;
  /** For each attempt, its body included. */
  timeoutMs?: number;
  sleep?: (ms: number) => Promise<void>;
  random?: () => number;
}

interface DriveCall {
  method?: "POST" | "DELETE";
  headers?: Record<string, string>;
  body?: string;
}

const MAX_RETRIES = 4;
const FIRST_WAIT_MS = 1000;
const RATE_LIMITS = ["rateLimitExceeded", "userRateLimitExceeded"];

export class DriveError extends Error {
  readonly status: number;
  readonly reason: string;

  constructor(status: number, reason: string) {
    super(`Google Drive answered ${status} (${reason})`);
    this.status = status;
    this.reason = reason;
  }
}

const errorBody = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });

function reasonIn(body: string): string | undefined {
  try {
    return errorBody.parse(JSON.parse(body)).error.errors[0]?.reason;
  } catch {
    // A gateway in front of Drive answers in HTML.
    return undefined;
  }
}

const isTemporary = ({ status, reason }: DriveError) =>
  status === 429 || status >= 500 || (status === 403 && RATE_LIMITS.includes(reason));

/**
 * Makes authorized calls that resolve to the response's text. A dead connection or a timeout is not retried:
 * sync runs again when the network returns.
 */
export function createDriveRequest({
  fetch,
  baseUrl,
  tokens,
  timeoutMs = 60_000,
  sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
  random = Math.random,
}: DriveOptions) {
  function send(path: string, call: DriveCall, token: string) {
    const controller = new AbortController();
    const headers = { ...call.headers, Authorization: `Bearer ${token}` };
    return new Promise<{ status: number; text: string }>((resolve, reject) => {
      // Aborting is not enough: Expo's `text()` never settles once a body breaks off.
      const timer = setTimeout(() => {
        reject(new Error("Google Drive did not answer in time"));
        controller.abort();
      }, timeoutMs);
      fetch(baseUrl + path, { ...call, headers, signal: controller.signal })
        .then(async (response) => ({ status: response.status, text: await response.text() }))
        .finally(() => clearTimeout(timer))
        .then(resolve, reject);
    });
  }

  return async function request(path: string, call: DriveCall = {}): Promise<string> {
    let token = await tokens.current();
    let renewed = false;
    let retries = 0;
    while (true) {
      const { status, text } = await send(path, call, token);
      if (status >= 200 && status < 300) return text;

      const error = new DriveError(status, reasonIn(text) ?? "unknown");
      if (status === 401 && !renewed) {
        renewed = true;
        token = await tokens.renew(token);
      } else if (isTemporary(error) && retries < MAX_RETRIES) {
        await sleep(FIRST_WAIT_MS * (2 ** retries + random()));
        retries += 1;
      } else {
        throw error;
      }
    }
  };
}
