import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks the message whenever it changes: on a phone, an alert role alone says nothing. */
export function useAnnouncement(message: string | null | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
