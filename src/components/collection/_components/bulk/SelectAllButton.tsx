import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { ItemListing } from "@/lib/archive";
import { Button } from "@/ui";
import { selectItems, useSelectionStore } from "../../_hooks/useSelectionStore";

/** Adds `items` to the selection, or clears the selection if it already holds them all. */
export function SelectAllButton({ items }: { items: ItemListing }) {
  const { t } = useTranslation();
  const selectedIds = useSelectionStore((state) => state.selectedIds);
  const matchingIds = useMemo(() => items.getIds(), [items]);
  const areAllSelected = matchingIds.every((id) => selectedIds.has(id));
  return (
    <Button
      compact
      kind="quiet"
      label={t(
        areAllSelected ? "collection.selectNone" : "collection.selectAll",
      )}
      onPress={() =>
        selectItems(areAllSelected ? [] : [...selectedIds, ...matchingIds])
      }
    />
  );
}
