import { completeDrill, reviewCard } from "./support/actions";
import { createHarness, getStatus, syncInOrder, type Device, type Harness } from "./support/devices";

let harness: Harness;
let phone: Device;
let tablet: Device;

beforeEach(async () => {
  harness = createHarness();
  phone = await harness.createDevice();
  tablet = await harness.createDevice();
});

afterEach(() => harness.closeConnections());

test.each(["account", "list", "write"] as const)(
  "run resolves with phase deviceOnly when %s fails",
  async (call) => {
    await reviewCard(phone.study);
    phone.cloudFolder.failNext(call);
    await phone.sync.run();
    expect(getStatus(phone).phase).toBe("deviceOnly");
    expect(await phone.sync.hasPendingUploads()).toBe(true);
  },
);

test("run resolves with phase deviceOnly when the database fails", async () => {
  await phone.sync.run();
  phone.connection.failWhen = () => true;
  await phone.sync.run();
  expect(getStatus(phone).phase).toBe("deviceOnly");
});

test("uploads are pending until a listing confirms them", async () => {
  await reviewCard(phone.study);
  phone.cloudFolder.holdUploads();
  await phone.sync.run();
  expect(await phone.sync.hasPendingUploads()).toBe(true);

  phone.cloudFolder.releaseUploads();
  await phone.sync.run();
  expect(await phone.sync.hasPendingUploads()).toBe(false);
});

test("simultaneous calls to run share one cycle", async () => {
  await Promise.all([phone.sync.run(), phone.sync.run(), phone.sync.run()]);
  expect(phone.cloudFolder.calls.list).toBe(1);
});

test("canConnect is true until connect has linked an account", async () => {
  phone.cloudFolder.switchAccount(null);
  phone.cloudFolder.connect = async () => {
    phone.cloudFolder.switchAccount("family");
    return true;
  };
  await phone.sync.run();
  expect(getStatus(phone)).toMatchObject({ phase: "deviceOnly", canConnect: true });

  await phone.sync.connect();
  await phone.sync.run();
  expect(getStatus(phone)).toMatchObject({ phase: "upToDate", canConnect: false });
});

test("a push and an idle sync do not notify database listeners", async () => {
  await completeDrill(phone.study);
  const listener = jest.fn();
  phone.study.database.onChange(listener);
  await syncInOrder(phone, phone);
  expect(listener).not.toHaveBeenCalled();
});

test("a pull of rows that are already stored does not notify database listeners", async () => {
  await completeDrill(phone.study);
  await syncInOrder(phone, tablet);
  const [[name, text] = ["", ""]] = harness.cloud.files();
  harness.cloud.files().set(name.replace(".json", "-copy.json"), text);
  const listener = jest.fn();
  tablet.study.database.onChange(listener);
  await tablet.sync.run();
  expect(tablet.cloudFolder.calls.read).toBe(2);
  expect(listener).not.toHaveBeenCalled();
});

test("a pull of several new batches notifies database listeners once", async () => {
  await completeDrill(phone.study, 0, { ink: "ink" });
  const listener = jest.fn();
  tablet.study.database.onChange(listener);
  await syncInOrder(phone, tablet);
  expect(listener).toHaveBeenCalledTimes(1);
});
