import type { CloudFolder } from "@/sync/cloud/cloud-folder";
import { createDriveFolder } from "@/sync/cloud/drive-folder";
import { createICloudFolder } from "@/sync/cloud/icloud-folder";
import { startDriveServer, tokensFor } from "../../fakes/drive-server";
import {
  createFakeICloud,
  UNDOWNLOADED_FORMS,
  type FakeICloudDevice,
  type UndownloadedForm,
} from "../../fakes/fake-icloud";
import { createMemoryCloud } from "../../fakes/memory-cloud";

interface Service {
  device(account: string): CloudFolder;
  /** Lets background uploads and downloads finish. */
  settle?(): void;
  close?(): Promise<void>;
}

async function drive(): Promise<Service> {
  const { url, close } = await startDriveServer({ pageSize: 3 });
  return {
    device: (account) => createDriveFolder({ fetch, baseUrl: url, tokens: tokensFor(account) }),
    close,
  };
}

function iCloud(form: UndownloadedForm): Service {
  const cloud = createFakeICloud(form);
  const devices: FakeICloudDevice[] = [];
  return {
    device(account) {
      const device = cloud.device(account);
      devices.push(device);
      return createICloudFolder(device);
    },
    settle: () => devices.forEach((device) => device.settle()),
  };
}

const adapters: { name: string; start(): Service | Promise<Service> }[] = [
  { name: "memory", start: createMemoryCloud },
  { name: "Drive", start: drive },
  ...UNDOWNLOADED_FORMS.map((form) => ({ name: `iCloud (${form})`, start: () => iCloud(form) })),
];

describe.each(adapters)("a cloud folder on $name", ({ start }) => {
  let service: Service;
  let phone: CloudFolder;
  let tablet: CloudFolder;

  beforeEach(async () => {
    service = await start();
    phone = service.device("family");
    tablet = service.device("family");
  });
  afterEach(() => service.close?.());

  async function names(folder: CloudFolder) {
    service.settle?.();
    return (await folder.list()).map((file) => file.name).sort();
  }

  async function download(folder: CloudFolder, name: string) {
    await names(folder);
    const text = await folder.read(name);
    service.settle?.();
    return text ?? folder.read(name);
  }

  it("starts empty", async () => {
    expect(await phone.list()).toEqual([]);
    expect(await phone.read("a.json")).toBeNull();
  });

  it("lists and reads its own write at once", async () => {
    await phone.write("a.json", "one");
    expect(await phone.list()).toMatchObject([{ name: "a.json" }]);
    expect(await phone.read("a.json")).toBe("one");
  });

  it.each([
    ["non-ASCII", '{"stem":"¼ − ⅓ ≠ π, “naïve” 数学 ✏️🙂"}'],
    ["empty", ""],
    ["multipart-like", "\r\n--boundary-0\r\n\r\nx\r\n--boundary-1--\r\n"],
    ["large", "¼".repeat(500_000)],
  ])("carries %s text to another device, with its size in bytes", async (_, text) => {
    await phone.write("a.json", text);
    expect(await download(tablet, "a.json")).toBe(text);
    expect(await tablet.list()).toEqual([{ name: "a.json", size: Buffer.byteLength(text), uploaded: true }]);
  });

  it("lists every file of both devices once, even one written twice", async () => {
    const all = Array.from({ length: 10 }, (_, index) => `${index}.json`);
    await Promise.all(all.map((name, index) => (index % 2 ? phone : tablet).write(name, name)));
    await phone.write("0.json", "0.json");
    expect(await names(phone)).toEqual(all);
    expect(await names(tablet)).toEqual(all);
  });

  it("removes a file written twice from every device, and no other file", async () => {
    await phone.write("a.json", "one");
    await phone.write("a.json", "one");
    await phone.write("b.json", "two");
    await download(tablet, "a.json");
    await phone.remove("a.json");
    expect(await tablet.read("a.json")).toBeNull();
    expect(await names(tablet)).toEqual(["b.json"]);
  });

  it("removes a missing file", async () => {
    await expect(phone.remove("a.json")).resolves.toBeUndefined();
  });

  it("keeps its account through an emptied folder, and takes the same file again", async () => {
    const account = await phone.account();
    await phone.write("a.json", "one");
    await download(tablet, "a.json");
    await tablet.remove("a.json");
    expect(await names(phone)).toEqual([]);
    expect(account).not.toBeNull();
    expect(await phone.account()).toBe(account);

    await phone.write("a.json", "one");
    expect(await download(tablet, "a.json")).toBe("one");
  });

  it("keeps accounts apart", async () => {
    const neighbor = service.device("neighbor");
    await phone.write("a.json", "one");
    expect(await neighbor.account()).not.toBe(await phone.account());
    expect(await names(neighbor)).toEqual([]);
    expect(await download(neighbor, "a.json")).toBeNull();
    await neighbor.remove("a.json");
    expect(await names(phone)).toEqual(["a.json"]);
  });
});
