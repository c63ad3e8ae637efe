import { useCameraPermissions } from "expo-camera";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** Requests the camera permission on mount. `isVisible` is false behind another screen or app. */
export function useCameraAccess() {
  const [permission, requestPermission, refreshPermission] =
    useCameraPermissions({ request: true });
  const [isInBackground, setIsInBackground] = useState(false);
  const isFocused = useIsFocused();

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      setIsInBackground(state === "background");
      // The user may have granted the permission in Settings.
      if (state === "active") void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return {
    permission,
    requestPermission,
    isVisible: isFocused && !isInBackground,
  };
}
