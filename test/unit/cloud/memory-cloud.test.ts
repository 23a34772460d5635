import { createMemoryCloud } from "../../fakes/memory-cloud";

function open() {
  const cloud = createMemoryCloud();
  return { cloud, phone: cloud.device(), tablet: cloud.device() };
}

it("fails until healed, still knows its account, and counts every call", async () => {
  const { phone } = open();
  phone.failing = true;
  await expect(phone.list()).rejects.toThrow("unreachable");
  expect(await phone.account()).toBe("family");
  phone.heal();
  expect(await phone.list()).toEqual([]);
  expect(phone.calls).toEqual({ account: 1, list: 2, read: 0, write: 0, remove: 0 });
});

it("fails one write before or after it takes effect", async () => {
  const { cloud, phone } = open();
  phone.failNext("write");
  phone.failNext("write", "after");
  await expect(phone.write("a", "")).rejects.toThrow();
  await expect(phone.write("b", "")).rejects.toThrow();
  await phone.write("c", "");
  expect([...cloud.files().keys()]).toEqual(["b", "c"]);
});

it("delays one device's call", async () => {
  const { phone, tablet } = open();
  let release = () => {};
  phone.beforeCall = () => new Promise((resolve) => (release = resolve));
  const writing = phone.write("a", "one");
  expect(await tablet.read("a")).toBeNull();
  release();
  await writing;
  expect(await tablet.read("a")).toBe("one");
});

it("lets a file arrive in stages", async () => {
  const { phone, tablet } = open();
  const seen = async () => [(await tablet.list())[0]?.size, await tablet.read("a")];
  tablet.arrival = "hidden";
  await phone.write("a", "text");
  expect(await seen()).toEqual([undefined, null]);
  tablet.show("a", "undownloaded");
  expect(await seen()).toEqual([4, null]);
  tablet.show("a", "cut-off");
  expect(await seen()).toEqual([2, "te"]);
  tablet.show("a", "whole");
  expect(await seen()).toEqual([4, "text"]);
});

it("holds an upload on its device", async () => {
  const { phone, tablet } = open();
  phone.holdUploads();
  await phone.write("a", "one");
  expect(await phone.list()).toMatchObject([{ uploaded: false }]);
  expect(await tablet.list()).toEqual([]);
  phone.releaseUploads();
  expect(await phone.list()).toMatchObject([{ uploaded: true }]);
  expect(await tablet.read("a")).toBe("one");
});

it("switches account and signs out", async () => {
  const { phone } = open();
  await phone.write("a", "one");
  phone.switchAccount("neighbor");
  expect([await phone.account(), await phone.list()]).toEqual(["neighbor", []]);
  phone.switchAccount(null);
  expect(await phone.account()).toBeNull();
  await expect(phone.list()).rejects.toThrow("No cloud account");
});
