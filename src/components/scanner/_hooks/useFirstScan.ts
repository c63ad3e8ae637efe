import { useEffect, useEffectEvent, useState } from "react";
import type { Scan } from "./useBarcodeEvents";

/**
 * Returns an `onScan` handler that calls `onCode` once, with the first scan's
 * full code, unless the component unmounts before the add-on is read.
 */
export function useFirstScan(onCode: (code: string) => void) {
  const [firstScan, setFirstScan] = useState<Scan | null>(null);
  const reportCode = useEffectEvent(onCode);
  useEffect(() => {
    let isCancelled = false;
    void firstScan?.fullCode.then((code) => {
      if (!isCancelled) reportCode(code);
    });
    return () => {
      isCancelled = true;
    };
  }, [firstScan]);
  return (scan: Scan) => setFirstScan((current) => current ?? scan);
}
