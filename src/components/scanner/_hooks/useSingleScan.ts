import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import type { Scan } from "./useBarcodeEvents";

/**
 * Returns an `onScan` handler that waits for a scan's add-on, ignoring other
 * scans meanwhile, and then calls `onCode` unless the user has left the screen.
 */
export function useSingleScan(onCode: (code: string) => void) {
  const isFocused = useIsFocused();
  const [pendingScan, setPendingScan] = useState<Scan | null>(null);
  const completeScan = useEffectEvent((code: string) => {
    setPendingScan(null);
    if (isFocused) onCode(code);
  });
  useEffect(() => {
    let isCancelled = false;
    void pendingScan?.fullCode.then((code) => {
      if (!isCancelled) completeScan(code);
    });
    return () => {
      isCancelled = true;
    };
  }, [pendingScan]);
  return (scan: Scan) => setPendingScan((current) => current ?? scan);
}
