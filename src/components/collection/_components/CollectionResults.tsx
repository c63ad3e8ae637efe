import { memo, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useArchiveRead } from "@/hooks/useArchive";
import { useKept } from "@/hooks/useKept";
import type { Archive, Query } from "@/lib/archive";
import { Button, EmptyState } from "@/ui";
import { useDeferredQuery } from "../_hooks/useDeferredQuery";
import { clearSearchAndFilters } from "../_hooks/useFilterStore";
import { viewModeSlot } from "../_lib/preferences";
import { AppliedFilterChips } from "./filter/AppliedFilterChips";
import { GridList } from "./list/GridList";
import { RowList } from "./list/RowList";
import { SeriesList } from "./list/SeriesList";
import { ResultsToolbar } from "./ResultsToolbar";

const LISTS_BY_VIEW_MODE = {
  rows: RowList,
  grid: GridList,
  series: SeriesList,
};

function NoResults() {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState
        icon="search"
        title={t("collection.noResults.title")}
        message={t("collection.noResults.message")}
      >
        <Button
          kind="secondary"
          label={t("collection.noResults.showAll")}
          onPress={clearSearchAndFilters}
        />
      </EmptyState>
    </ScrollView>
  );
}

/** Memoized, so that it renders once per deferred `query` and not on each urgent update. */
const QueryResults = memo(function QueryResults({ query }: { query: Query }) {
  const [viewMode] = useKept(viewModeSlot);
  const items = useArchiveRead(
    useCallback((archive: Archive) => archive.findItems(query), [query]),
  );
  const List = LISTS_BY_VIEW_MODE[viewMode];
  return (
    <>
      <ResultsToolbar items={items} />
      <AppliedFilterChips />
      {items.length > 0 ? <List query={query} items={items} /> : <NoResults />}
    </>
  );
});

export function CollectionResults() {
  return <QueryResults query={useDeferredQuery()} />;
}
