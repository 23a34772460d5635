import { cleanupAsync, render } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions } from "react-native";
import { PASS_PRODUCT_ID, type CreatePassStore } from "@/billing/pass-store";
import { newestPurchase } from "@/billing/saved-pass";
import { contentBundle } from "@/catalog/bundle";
import { expoDocumentSharing } from "@/device/expo-document-sharing";
import { NativeDateField } from "@/device/NativeDateField";
import { notifeeReminders } from "@/device/notifee-reminders";
import { resetPreferences } from "@/hooks/use-preferences";
import { createRoot } from "../../../app/create-root";
import { createMemoryCloud } from "../../fakes/memory-cloud";
import { connectToSqlJs, type SqlJsConnection } from "../../fakes/sqljs-connection";
import { flushUpdates, pressButton, selectOption } from "./controls";

export const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

export type DeviceType = keyof typeof WINDOW_SIZES;

/** 10:00 local time on Thursday, January 7. */
const START_TIME = new Date(2027, 0, 7, 10);

/** With an empty Jest cache, the first test also transpiles every lazily loaded module. */
const TEST_TIMEOUT_MS = 180_000;

const createApprovingPassStore: CreatePassStore = (ledger, now) => ({
  getPrice: async () => "$39.99",
  async buy() {
    await ledger.save({ transactionId: "transaction-1", productId: PASS_PRODUCT_ID, purchasedAt: now() });
    return { kind: "purchased" };
  },
  restore: () => newestPurchase(ledger),
  getEntitlement: () => newestPurchase(ledger),
});

let connection: SqlJsConnection;

/** Gives each test an empty database and fake timers, and fails it on any console error or warning. */
export function registerAppTestHooks(): void {
  jest.setTimeout(TEST_TIMEOUT_MS);
  const consoleError = jest.spyOn(console, "error");
  const consoleWarn = jest.spyOn(console, "warn");
  // Native code answers in a later task. The preset's mock answers before an unmounted view has detached.
  jest
    .mocked(AccessibilityInfo.isReduceMotionEnabled)
    .mockImplementation(() => new Promise((resolve) => setTimeout(() => resolve(false))));

  beforeEach(async () => {
    jest.clearAllMocks();
    connection = await connectToSqlJs();
    resetPreferences();
    // Animated detaches stale nodes in a microtask, which must not wait for a timer.
    jest.useFakeTimers({ now: START_TIME, doNotFake: ["queueMicrotask"] });
  });

  afterEach(async () => {
    await cleanupAsync();
    await flushUpdates();
    jest.useRealTimers();
    connection.close();
    expect(consoleError).not.toHaveBeenCalled();
    expect(consoleWarn).not.toHaveBeenCalled();
  });
}

/** While `isFull` is true, every write transaction fails and reads succeed. */
export function setDiskFull(isFull: boolean): void {
  connection.failWhen = isFull ? (statement) => statement === "COMMIT" : null;
}

/** Mounts the real root component. Ends on the welcome screen. */
export async function launchApp(deviceType: DeviceType = "phone"): Promise<void> {
  const metrics = { ...WINDOW_SIZES[deviceType], scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
  const Root = createRoot({
    connectToSqlite: async () => connection,
    content: contentBundle,
    now: Date.now,
    createPassStore: createApprovingPassStore,
    cloud: createMemoryCloud().device(),
    reminders: notifeeReminders,
    documentSharing: expoDocumentSharing,
    DateField: NativeDateField,
  });
  render(<Root />);
  await flushUpdates();
}

/** Completes onboarding and postpones the diagnostic. Ends on Home. */
export async function launchAsNewStudent(deviceType?: DeviceType): Promise<void> {
  await launchApp(deviceType);
  await pressButton("Get started");
  await selectOption("Middle Level");
  await pressButton("Continue");
  await pressButton("No date yet");
  await pressButton("Later");
}
