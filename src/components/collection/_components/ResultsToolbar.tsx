import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useKept } from "@/hooks/useKept";
import type { ItemListing } from "@/lib/archive";
import { space } from "@/theme";
import { IconButton, Row } from "@/ui";
import { useSelectionStore } from "../_hooks/useSelectionStore";
import { viewModeSlot } from "../_lib/preferences";
import { SelectAllButton } from "./bulk/SelectAllButton";
import { FilterSheet } from "./filter/FilterSheet";
import { ResultsTotals } from "./ResultsTotals";
import { SortSheet } from "./SortSheet";
import { VIEW_MODE_ICONS, ViewModeSheet } from "./ViewModeSheet";

export function ResultsToolbar({ items }: { items: ItemListing }) {
  const { t } = useTranslation();
  const [viewMode] = useKept(viewModeSlot);
  const isSelecting = useSelectionStore((state) => state.isSelecting);
  const [openSheet, setOpenSheet] = useState<"view" | "sort" | "filter" | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  return (
    <Row gap="none" style={styles.toolbar}>
      <ResultsTotals items={items} />
      {isSelecting ? (
        <SelectAllButton items={items} />
      ) : (
        <>
          <IconButton
            icon={VIEW_MODE_ICONS[viewMode]}
            label={t("collection.view.title")}
            onPress={() => setOpenSheet("view")}
          />
          <IconButton
            icon="swap-vertical"
            label={t("collection.sort.title")}
            onPress={() => setOpenSheet("sort")}
          />
        </>
      )}
      <IconButton
        icon="options-outline"
        label={t("collection.filter.title")}
        onPress={() => setOpenSheet("filter")}
      />
      {openSheet === "view" && <ViewModeSheet onClose={closeSheet} />}
      {openSheet === "sort" && <SortSheet onClose={closeSheet} />}
      {openSheet === "filter" && <FilterSheet onClose={closeSheet} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 2,
  },
});
