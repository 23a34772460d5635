import { createICloudFolder } from "@/sync/cloud/icloud-folder";
import {
  createFakeICloud,
  libraryError,
  UNDOWNLOADED_FORMS,
  type UndownloadedForm,
} from "../../fakes/fake-icloud";

/** A device whose account holds one file from elsewhere. */
function open(form?: UndownloadedForm) {
  const cloud = createFakeICloud(form);
  cloud.files().set("a.json", "one");
  const device = cloud.device();
  return { cloud, device, folder: createICloudFolder(device) };
}

it.each(UNDOWNLOADED_FORMS)("lists an undownloaded file (%s) and fetches it on a read", async (form) => {
  const { device, folder } = open(form);
  expect(await folder.list()).toEqual([{ name: "a.json", size: 3, uploaded: true }]);
  device.settle();
  expect(await folder.read("a.json")).toBeNull();
  device.settle();
  expect(await folder.read("a.json")).toBe("one");
});

it("lists a placeholder that the query missed under its real name", async () => {
  const { device, folder } = open();
  jest.spyOn(device.metadata, "listItems").mockResolvedValue([]);
  expect(await folder.list()).toEqual([{ name: "a.json", size: null, uploaded: true }]);
});

it("downloads through the placeholder when iOS refuses the real name", async () => {
  const { device, folder } = open();
  jest.spyOn(device.disk, "triggerSync").mockRejectedValueOnce(libraryError("ERR_FILE_NOT_DOWNLOADABLE"));
  await folder.read("a.json");
  device.settle();
  expect(await folder.read("a.json")).toBe("one");
});

it("calls a file uploaded only once iCloud does", async () => {
  const { device, folder } = open();
  const uploaded = async () => (await folder.list()).find((file) => file.name === "b.json")?.uploaded;
  await folder.write("b.json", "two");
  expect(await uploaded()).toBe(false);
  device.settle({ full: true });
  expect(await uploaded()).toBe(false);
  device.settle();
  expect(await uploaded()).toBe(true);
});

it("rejects when the query fails, and does not list the disk alone", async () => {
  const { device, folder } = open("absent");
  jest.spyOn(device.metadata, "listItems").mockRejectedValue(libraryError("ERR_ICLOUD_QUERY"));
  await expect(folder.list()).rejects.toThrow("ERR_ICLOUD_QUERY");
});

it("does not wait for a downloaded file that cannot be read", async () => {
  const { device, folder } = open();
  await folder.read("a.json");
  device.settle();
  await folder.list();
  jest.spyOn(device.disk, "readFile").mockRejectedValue(libraryError("ERR_READ_ERROR"));
  await expect(folder.read("a.json")).rejects.toThrow("ERR_READ_ERROR");
});

it.each(["placeholder", "dataless"] as const)("removes an undownloaded file (%s)", async (form) => {
  const { cloud, folder } = open(form);
  await folder.remove("a.json");
  expect(cloud.files().size).toBe(0);
});

it("admits that it cannot remove a file that only the query knows, and succeeds later", async () => {
  const { cloud, device, folder } = open("absent");
  await expect(folder.remove("a.json")).rejects.toThrow("until it reaches this device");
  device.settle();
  await folder.remove("a.json");
  expect(cloud.files().size).toBe(0);
});

it("reports a failed deletion", async () => {
  const { device, folder } = open();
  jest.spyOn(device.disk, "unlink").mockRejectedValue(libraryError("ERR_DELETE_ERROR"));
  await expect(folder.remove("a.json")).rejects.toThrow("ERR_DELETE_ERROR");
});

it("reveals an account switch", async () => {
  const { device, folder } = open();
  const before = await folder.account();
  device.switchAccount("neighbor");
  expect(await folder.account()).not.toBe(before);
  expect(await folder.list()).toEqual([]);
});

it("does not take a missing account for an empty folder", async () => {
  const { device, folder } = open();
  device.switchAccount(null);
  expect(await folder.account()).toBeNull();
  await expect(folder.list()).rejects.toThrow("ERR_DIRECTORY_NOT_FOUND");
  await expect(folder.read("a.json")).rejects.toThrow("ERR_DIRECTORY_NOT_FOUND");
  await expect(folder.write("b.json", "two")).rejects.toThrow("ERR_DIRECTORY_NOT_FOUND");
  await expect(folder.remove("a.json")).rejects.toThrow("ERR_DIRECTORY_NOT_FOUND");
});
