// Replaces the native modules that jest-expo does not mock, or mocks without state.
import "react-native-gesture-handler/jestSetup";
import { jest } from "@jest/globals";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
// Connects to the Metro dev server, which does not run in tests.
jest.mock("@expo/metro-runtime", () => ({}));
jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));

jest.mock("expo-secure-store", () => {
  const entries = new Map();
  return {
    getItemAsync: async (key) => entries.get(key) ?? null,
    setItemAsync: async (key, value) => void entries.set(key, value),
    deleteItemAsync: async (key) => void entries.delete(key),
  };
});

jest.mock("expo-notifications", () => {
  const requests = new Map();
  return {
    AndroidImportance: { HIGH: 6 },
    PermissionStatus: { GRANTED: "granted" },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => ({ status: "granted" }),
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
    getAllScheduledNotificationsAsync: async () => [...requests.values()],
    scheduleNotificationAsync: async (request) =>
      void requests.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (id) => void requests.delete(id),
  };
});
