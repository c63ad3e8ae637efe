import { create } from "zustand";
import type { Alarms } from "@/services/types";

/** Whether notifications are permitted, or null before the first check. */
export const useNotificationPermission = create<boolean | null>(() => null);

export async function refreshPermission(alarms: Alarms): Promise<void> {
  useNotificationPermission.setState(await alarms.isAllowed());
}

/** Shows the system prompt if the platform still allows it. Resolves to whether permission is granted. */
export async function requestPermission(alarms: Alarms): Promise<boolean> {
  const isGranted = await alarms.askPermission();
  useNotificationPermission.setState(isGranted);
  return isGranted;
}
