// Replaces the native modules for which jest-expo's own mocks return nothing usable.

jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));

jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(async () => undefined),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

// On Android the date picker requires all four of its native modules at import, but the app opens only the first.
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({
  open: jest.fn(async () => ({ action: "dismissedAction" })),
}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () => ({}));
