import type { CloudFolder } from "@/sync/cloud/cloud-folder";

export type CloudCall = "account" | "list" | "read" | "write" | "remove";

/** How a file in the cloud looks from one device. A cut-off file is listed with its shorter size. */
export type Arrival = "hidden" | "undownloaded" | "cut-off" | "whole";

export interface MemoryDevice extends CloudFolder {
  /** Failed calls count too. */
  readonly calls: Record<CloudCall, number>;
  /** While true, every call but `account` rejects. */
  failing: boolean;
  /** Awaited before each call: return a promise to delay it, or throw to fail it. */
  beforeCall: (call: CloudCall, name?: string) => void | Promise<void>;
  /** How other devices' files look until `show` says otherwise. */
  arrival: Arrival;
  show(name: string, arrival: Arrival): void;
  /** Fails one call, "before" it takes effect or "after". */
  failNext(call: CloudCall, when?: "before" | "after"): void;
  /** Keeps writes on this device, as iCloud does when offline or full, until `releaseUploads`. */
  holdUploads(): void;
  releaseUploads(): void;
  /** Null signs out. Writes that were not uploaded are lost. */
  switchAccount(account: string | null): void;
  /** Ends every fault and uploads what was held. */
  heal(): void;
}

export interface MemoryCloud {
  device(account?: string | null): MemoryDevice;
  /** An account's live folder, to inspect, seed or empty. */
  files(account?: string): Map<string, string>;
}

const DEFAULT_ACCOUNT = "family";

export function createMemoryCloud(): MemoryCloud {
  const folders = new Map<string, Map<string, string>>();
  const cloud: MemoryCloud = {
    device: (account = DEFAULT_ACCOUNT) => createDevice(cloud, account),
    files(account = DEFAULT_ACCOUNT) {
      const folder = folders.get(account) ?? new Map<string, string>();
      folders.set(account, folder);
      return folder;
    },
  };
  return cloud;
}

function createDevice(cloud: MemoryCloud, account: string | null): MemoryDevice {
  const arrivals = new Map<string, Arrival>();
  const held = new Map<string, string>();
  let failures: { call: CloudCall; when: "before" | "after" }[] = [];
  let holding = false;

  function folder() {
    if (account === null) throw new Error("No cloud account");
    return cloud.files(account);
  }

  function view(name: string) {
    const text = held.get(name) ?? folder().get(name);
    const arrival = arrivals.get(name) ?? device.arrival;
    if (text === undefined || arrival === "hidden") return null;
    return { arrival, text: arrival === "cut-off" ? text.slice(0, Math.floor(text.length / 2)) : text };
  }

  async function run<T>(call: CloudCall, name: string | undefined, effect: () => T): Promise<T> {
    device.calls[call] += 1;
    await device.beforeCall(call, name);
    if (device.failing && call !== "account") throw new Error("The cloud is unreachable");
    const failure = failures.find((candidate) => candidate.call === call);
    if (!failure) return effect();
    failures = failures.filter((other) => other !== failure);
    if (failure.when === "after") effect();
    throw new Error(`The cloud failed to ${call}`);
  }

  const device: MemoryDevice = {
    service: "iCloud",
    account: () => run("account", undefined, () => account),
    list: () =>
      run("list", undefined, () =>
        [...new Set([...folder().keys(), ...held.keys()])].flatMap((name) => {
          const file = view(name);
          if (!file) return [];
          return { name, size: new TextEncoder().encode(file.text).length, uploaded: folder().has(name) };
        }),
      ),
    read: (name) =>
      run("read", name, () => {
        const file = view(name);
        return file && file.arrival !== "undownloaded" ? file.text : null;
      }),
    write: (name, text) =>
      run("write", name, () => {
        const uploaded = folder();
        (holding ? held : uploaded).set(name, text);
        arrivals.set(name, "whole");
      }),
    remove: (name) =>
      run("remove", name, () => {
        folder().delete(name);
        held.delete(name);
      }),

    calls: { account: 0, list: 0, read: 0, write: 0, remove: 0 },
    failing: false,
    beforeCall: () => {},
    arrival: "whole",
    show: (name, arrival) => void arrivals.set(name, arrival),
    failNext: (call, when = "before") => void failures.push({ call, when }),
    holdUploads() {
      holding = true;
    },
    releaseUploads() {
      held.forEach((text, name) => folder().set(name, text));
      held.clear();
      holding = false;
    },
    switchAccount(next) {
      account = next;
      held.clear();
      arrivals.clear();
    },
    heal() {
      device.failing = false;
      device.beforeCall = () => {};
      device.arrival = "whole";
      failures = [];
      arrivals.clear();
      device.releaseUploads();
    },
  };
  return device;
}
