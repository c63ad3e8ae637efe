import { useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useArchiveRead } from "@/hooks/useArchive";
import type { Archive } from "@/lib/archive";
import { space } from "@/theme";
import { PagedList } from "@/ui";
import { toggleValue } from "../../_lib/filters";
import { createSeriesRows, type SeriesRow } from "../../_lib/seriesRows";
import { RowCard } from "./RowCard";
import { SeriesCard } from "./SeriesCard";
import type { ListProps } from "./types";

export function SeriesList({ query, items }: ListProps) {
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const groups = useArchiveRead(
    useCallback((archive: Archive) => archive.findSeriesGroups(query), [query]),
  );
  const rows = useMemo(
    () => createSeriesRows(groups, items.length, expandedKeys),
    [groups, items, expandedKeys],
  );
  const renderRow = useCallback(
    ({ item: row }: { item: SeriesRow }) =>
      row.kind === "group" ? (
        <SeriesCard
          group={row.group}
          isExpanded={row.isExpanded}
          onToggle={() =>
            setExpandedKeys((keys) => toggleValue(keys, row.group.key))
          }
        />
      ) : (
        <View style={styles.nestedRow}>
          <RowCard item={row.item} />
        </View>
      ),
    [],
  );
  return (
    <PagedList
      rows={rows}
      resetKey={query}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({ nestedRow: { paddingLeft: space.lg } });
