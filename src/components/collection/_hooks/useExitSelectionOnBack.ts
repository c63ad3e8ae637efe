import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";
import { exitSelection } from "./useSelectionStore";

/** While `isSelecting`, Android's back button exits selection mode instead of the app. */
export function useExitSelectionOnBack(isSelecting: boolean) {
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          exitSelection();
          return true;
        },
      );
      return () => subscription.remove();
    }, [isSelecting]),
  );
}
