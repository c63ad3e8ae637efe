import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Must run before any listener is added: left alone, iOS polls a third party's address. */
export function watchNetwork(apiUrl: string) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(
      isConnected !== false && isInternetReachable !== false,
    ),
  );
}

export function onNetworkReturn(listener: () => void): () => void {
  return onlineManager.subscribe((online) => online && listener());
}

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener(
    "change",
    (state) => state === "active" && listener(),
  );
  return () => subscription.remove();
}
