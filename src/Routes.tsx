import { ExpoRoot } from "expo-router";

/** In a file of its own, so that Fast Refresh can reload routes without restarting the app. */
export function Routes() {
  return <ExpoRoot context={require.context("../app")} />;
}
