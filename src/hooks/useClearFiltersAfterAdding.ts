import type { Status } from "@rafta/core/item";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { useArchive } from "./useArchive";

/**
 * Calls `clearFilters` on focus if items of `status` were added on another
 * screen, so that they are visible. Keep `clearFilters` stable.
 */
export function useClearFiltersAfterAdding(
  status: Status,
  clearFilters: () => void,
) {
  const archive = useArchive();
  const itemCountAtBlur = useRef(Infinity);
  useFocusEffect(
    useCallback(() => {
      if (archive.countItems(status) > itemCountAtBlur.current) clearFilters();
      return () => {
        itemCountAtBlur.current = archive.countItems(status);
      };
    }, [archive, status, clearFilters]),
  );
}
