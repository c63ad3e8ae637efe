import { useSyncExternalStore } from "react";

const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Whether `fireAt` is in the past. Re-renders when that changes. */
export function useIsDue(fireAt: number): boolean {
  return useSyncExternalStore(subscribeToClock, () => fireAt <= Date.now());
}
