import { useTranslation } from "react-i18next";
import { AdBanner } from "@/components/pro";
import { useArchiveRead } from "@/hooks/useArchive";
import { useClearFiltersAfterAdding } from "@/hooks/useClearFiltersAfterAdding";
import type { Archive } from "@/lib/archive";
import { IconButton, Logo, Screen } from "@/ui";
import { SelectionFooter } from "./_components/bulk/SelectionFooter";
import { CollectionResults } from "./_components/CollectionResults";
import { CollectionSearchField } from "./_components/CollectionSearchField";
import { EmptyCollection } from "./_components/EmptyCollection";
import { TypeChips } from "./_components/filter/TypeChips";
import { UnreadableDataNotice } from "./_components/UnreadableDataNotice";
import { useExitSelectionOnBack } from "./_hooks/useExitSelectionOnBack";
import { clearSearchAndFilters } from "./_hooks/useFilterStore";
import {
  exitSelection,
  selectItems,
  useSelectionStore,
} from "./_hooks/useSelectionStore";

function hasOwnedItems(archive: Archive) {
  return archive.countItems("owned") > 0;
}

export function CollectionScreen() {
  const { t } = useTranslation();
  const hasItems = useArchiveRead(hasOwnedItems);
  const isSelecting = useSelectionStore((state) => state.isSelecting);
  const selectedCount = useSelectionStore((state) => state.selectedIds.size);
  useExitSelectionOnBack(isSelecting);
  useClearFiltersAfterAdding("owned", clearSearchAndFilters);

  const modeProps = isSelecting
    ? {
        title: t("collection.selectedCount", { count: selectedCount }),
        start: (
          <IconButton
            icon="close"
            color="onFill"
            label={t("collection.stopSelecting")}
            onPress={exitSelection}
          />
        ),
        footer: <SelectionFooter />,
      }
    : {
        title: "Rafta",
        start: <Logo size={44} />,
        actions: hasItems && (
          <IconButton
            icon="checkmark-circle-outline"
            color="onFill"
            label={t("collection.select")}
            onPress={() => selectItems([])}
          />
        ),
      };

  return (
    <Screen tab fixed below={<CollectionSearchField />} {...modeProps}>
      {hasItems && <TypeChips />}
      <UnreadableDataNotice />
      {hasItems ? <CollectionResults /> : <EmptyCollection />}
      {!isSelecting && <AdBanner />}
    </Screen>
  );
}
