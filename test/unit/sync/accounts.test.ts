import { completeDrill } from "./support/actions";
import {
  createHarness,
  getStatus,
  readRows,
  syncInOrder,
  type Device,
  type Harness,
} from "./support/devices";

let harness: Harness;
let phone: Device;
let tablet: Device;

beforeEach(async () => {
  harness = createHarness();
  phone = await harness.createDevice();
  tablet = await harness.createDevice();
});

afterEach(() => harness.closeConnections());

test("ruling 37: with an empty cloud folder, 300 local responses are kept and uploaded again", async () => {
  for (let index = 0; index < 30; index++) await completeDrill(phone.study, index);
  await phone.sync.run();
  harness.cloud.files().clear();
  await syncInOrder(phone, tablet);
  expect(await readRows(phone, "responses")).toHaveLength(300);
  expect(await readRows(tablet, "responses")).toHaveLength(300);
});

test("ruling 37: a device uploads the rows of another device's missing file", async () => {
  await completeDrill(phone.study);
  await syncInOrder(phone, tablet);
  harness.cloud.files().clear();
  const newDevice = await harness.createDevice();
  await syncInOrder(tablet, newDevice);
  expect(await readRows(newDevice, "responses")).toHaveLength(10);
});

test("ruling 37: a file truncated in the cloud is replaced", async () => {
  await completeDrill(phone.study);
  await phone.sync.run();
  const files = harness.cloud.files();
  for (const [name, text] of files) files.set(name, text.slice(0, 100));
  await syncInOrder(phone, tablet);
  expect(await readRows(tablet, "responses")).toHaveLength(10);
  expect(getStatus(tablet).rejectedFileCount).toBe(0);
});

describe("when the tablet's work is in another account", () => {
  beforeEach(async () => {
    tablet.cloudFolder.switchAccount("other");
    await completeDrill(phone.study, 0);
    await completeDrill(tablet.study, 1);
    await syncInOrder(phone, tablet);
  });

  async function expectPausedWithoutMerging() {
    expect(getStatus(phone).phase).toBe("accountChanged");
    expect(await readRows(phone, "responses")).toHaveLength(10);
    expect(await readRows(tablet, "responses")).toHaveLength(10);
  }

  test("ruling 37: an account change pauses sync before any data is merged", async () => {
    phone.cloudFolder.switchAccount("other");
    await syncInOrder(phone, tablet);
    await expectPausedWithoutMerging();
  });

  test("ruling 37: an account change during a cycle cancels the cycle", async () => {
    phone.cloudFolder.beforeCall = (call) => {
      if (call === "list") phone.cloudFolder.switchAccount("other");
    };
    await syncInOrder(phone, phone, tablet);
    await expectPausedWithoutMerging();
  });

  test("ruling 37: joinNewAccount merges the local data with the new account", async () => {
    phone.cloudFolder.switchAccount("other");
    await phone.sync.joinNewAccount();
    await syncInOrder(phone, tablet);
    expect(await readRows(phone, "responses")).toHaveLength(20);
    expect(await readRows(tablet, "responses")).toHaveLength(20);
  });
});

test("ruling 37: disabled sync makes no cloud call, even after a restart", async () => {
  await phone.sync.setEnabled(false);
  await completeDrill(phone.study);
  phone = await harness.restartDevice(phone);
  await phone.sync.run();
  expect(getStatus(phone).phase).toBe("off");
  expect(phone.cloudFolder.calls).toEqual({ account: 0, list: 0, read: 0, write: 0, remove: 0 });
});

test("ruling 37: work done while sync is disabled is uploaded when it is enabled", async () => {
  await phone.sync.setEnabled(false);
  await completeDrill(phone.study);
  await phone.sync.setEnabled(true);
  await syncInOrder(phone, tablet);
  expect(await readRows(tablet, "responses")).toHaveLength(10);
});
