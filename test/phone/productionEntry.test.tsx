import { expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppRegistry } from "react-native";

// `require.context` exists only in Metro, so expo-router's test helper loads the same routes.
jest.mock("@/Routes", () => {
  const { ExpoRoot } = require("expo-router");
  const { getMockContext } = require("expo-router/testing-library");
  const context = getMockContext("./app");
  return { Routes: () => <ExpoRoot context={context} location="/" /> };
});

const QUERY_OPTIONS = { timeout: 20_000 };

/** Runs index.ts and returns the root component that it registers. */
function loadProductionApp() {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  require("../../index");
  const [, getRootComponent] = registerComponent.mock.calls.findLast(
    ([appKey]) => appKey === "main",
  );
  return getRootComponent();
}

jest.useFakeTimers();
const App = loadProductionApp();

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }, QUERY_OPTIONS));
}

test("the production entry saves an item through AsyncStorage", async () => {
  render(<App />);

  await pressControl("tab", "Add");
  await pressControl("button", "Manual");
  await userEvent.paste(
    await screen.findByLabelText("Title", {}, QUERY_OPTIONS),
    "Fire Drake",
  );
  await pressControl("button", "Save");
  await screen.findByRole("button", { name: "Edit" }, QUERY_OPTIONS);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(entries).toContainEqual([
    expect.stringMatching(/^archive\//),
    expect.stringContaining("Fire Drake"),
  ]);
});

test.each([
  ["/wishlist", "Wishlist"],
  ["/stats", "Stats"],
  ["/more", "More"],
  ["/scan", "Scan"],
  ["/type-code", "Type code"],
  ["/check", "Scan to check"],
  ["/review", "Review"],
  ["/tags", "Tags"],
  ["/deleted", "Recently deleted"],
  ["/reminders", "Reminders"],
  ["/import", "Import"],
  ["/export", "Export"],
  ["/account", "Account"],
  ["/about", "About"],
  ["/pro", "This build sells nothing"],
])("%s renders with the phone services", async (path, heading) => {
  render(<App />);
  await screen.findByRole("tab", { name: "Add" }, QUERY_OPTIONS);
  await act(async () => router.navigate(path));
  expect(
    await screen.findByRole("heading", { name: heading }, QUERY_OPTIONS),
  ).toBeTruthy();
});
