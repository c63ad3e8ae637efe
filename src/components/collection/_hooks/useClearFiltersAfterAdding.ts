import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { useArchive } from "@/hooks/useArchive";
import { clearSearchAndFilters } from "./useFilterStore";

/** Clears the search and filters if items were added on another screen, so that they are visible. */
export function useClearFiltersAfterAdding() {
  const archive = useArchive();
  const itemCountAtBlur = useRef(Infinity);
  useFocusEffect(
    useCallback(() => {
      if (archive.countItems("owned") > itemCountAtBlur.current)
        clearSearchAndFilters();
      return () => {
        itemCountAtBlur.current = archive.countItems("owned");
      };
    }, [archive]),
  );
}
