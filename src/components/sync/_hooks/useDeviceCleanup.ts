import { useEffect } from "react";
import { useDevice } from "@/hooks/useDevice";
import { cleanUpDevice } from "@/lib/sync";

/** Keeps the clean-up from competing with the first screen. */
const CLEANUP_DELAY_MS = 10_000;

/** Runs once per launch. A failure only leaves the work for the next launch. */
export function useDeviceCleanup() {
  const device = useDevice();
  useEffect(() => {
    const timer = setTimeout(
      () => void Promise.allSettled([cleanUpDevice(device)]),
      CLEANUP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [device]);
}
