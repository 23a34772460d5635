import { createHarness } from "./support/devices";

const mockOnModuleLoaded = jest.fn();

jest.mock("zod/mini", () => {
  mockOnModuleLoaded("zod");
  return jest.requireActual("zod/mini");
});
jest.mock("@/sync/precedence", () => {
  mockOnModuleLoaded("precedence");
  return jest.requireActual("@/sync/precedence");
});

test("zod and the merge code are not loaded until the first sync cycle", async () => {
  const harness = createHarness();
  const phone = await harness.createDevice();
  await phone.sync.hasPendingUploads();
  expect(mockOnModuleLoaded).not.toHaveBeenCalled();

  await phone.sync.run();
  expect(mockOnModuleLoaded.mock.calls.flat().sort()).toEqual(["precedence", "zod"]);
  harness.closeConnections();
});
