import { useDeferredValue, useMemo } from "react";
import { useDefaultCurrency, useKept } from "@/hooks/useKept";
import type { Query } from "@/lib/archive";
import { sortSlot } from "../_lib/preferences";
import { useFilterStore } from "./useFilterStore";

/** The current search, filters and sort. Deferred, so that rendering results never blocks typing. */
export function useDeferredQuery(): Query {
  const { searchText, filters } = useFilterStore();
  const [sort] = useKept(sortSlot);
  const homeCurrency = useDefaultCurrency();
  const query = useMemo<Query>(
    () => ({
      ...filters,
      status: "owned",
      text: searchText,
      sort,
      homeCurrency,
    }),
    [filters, searchText, sort, homeCurrency],
  );
  return useDeferredValue(query);
}
