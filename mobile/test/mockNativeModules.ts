import "react-native-gesture-handler/jestSetup";
import { NativeModules } from "react-native";

// With these present, the libraries' real JavaScript runs.
for (const name of [
  "RNMapsAirModule",
  "RNCWebViewModule",
  "RNCDatePicker",
  "RNCTimePicker",
  "RNCMaterialDatePicker",
  "RNCMaterialTimePicker"
]) {
  NativeModules[name] = {};
}
// A "use dom" component derives its WebView's URL from the bundle's.
NativeModules.SourceCode = { getConstants: () => ({ scriptURL: "http://localhost:8081/index.bundle" }) };

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);
jest.mock("expo-crypto", () => ({ getRandomBytes: require("node:crypto").randomBytes }));
jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn()
}));
jest.mock("expo-secure-store", () => {
  const storage = require("@react-native-async-storage/async-storage");
  return {
    getItemAsync: (key) => storage.getItem(key),
    setItemAsync: (key, value) => storage.setItem(key, value),
    deleteItemAsync: (key) => storage.removeItem(key)
  };
});

/** A socket that never opens: the in-memory server has no realtime events. */
globalThis.WebSocket = class {
  close() {}
};
