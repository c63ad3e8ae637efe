import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import axios from "axios";
import { AppState } from "react-native";

/** Must run before any listener is added, because on iOS NetInfo polls a third-party URL by default. */
export function watchNetwork(apiUrl: string) {
  NetInfo.configure({
    reachabilityUrl: axios.getUri({ baseURL: apiUrl, url: "/health" }),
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
