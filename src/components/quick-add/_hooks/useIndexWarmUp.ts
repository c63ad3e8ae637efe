import { useEffect } from "react";
import { useArchive } from "@/hooks/useArchive";

/** Lets the screen transition finish and the camera start first. */
const WARM_UP_DELAY_MS = 500;

/** The archive builds its code and series indexes on first use. This triggers both while the user aims. */
export function useIndexWarmUp() {
  const archive = useArchive();
  useEffect(() => {
    const timer = setTimeout(() => {
      archive.findItemsByProduct("0");
      archive.findSeriesByName("comic", "");
    }, WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [archive]);
}
