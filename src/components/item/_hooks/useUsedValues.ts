import type { ItemType } from "@rafta/core/item";
import { useCallback, useDeferredValue } from "react";
import { useArchiveRead } from "@/hooks/useArchive";
import type { Archive, SuggestedField } from "@/lib/archive/types";

const SUGGESTION_LIMIT = 8;

/** Values of `field` in the collection that match `text`, most used first. */
export function useUsedValues(
  field: SuggestedField,
  text: string,
  type?: ItemType,
): string[] {
  // Null in the first render, so that a form appears before the archive builds its index.
  const typed = useDeferredValue<string | null>(text.trim(), null);
  return useArchiveRead(
    useCallback(
      (archive: Archive) =>
        typed === null
          ? []
          : archive
              .listUsedValues(field, { typed, type, limit: SUGGESTION_LIMIT })
              .map(({ value }) => value),
      [field, typed, type],
    ),
  );
}
