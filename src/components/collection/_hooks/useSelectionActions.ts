import { RESTORE_DAYS } from "@rafta/core/records";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { runWrite } from "@/hooks/write";
import { ask } from "@/ui";
import type { ItemUpdate } from "../_lib/itemUpdates";
import { exitSelection, useSelectionStore } from "./useSelectionStore";

/** Why an `ItemUpdate` returned null. Selects the message that reports skipped items. */
export type SkipReason = "tagLimit" | "otherCurrency" | "otherType";

export function useSelectionActions() {
  const { t } = useTranslation();
  const archive = useArchive();
  const selectedIds = useSelectionStore((state) => state.selectedIds);
  const count = selectedIds.size;

  async function updateSelectedItems(
    update: ItemUpdate,
    skipReason?: SkipReason,
  ) {
    let skippedCount = 0;
    function formatResult() {
      const updatedText = t("collection.bulk.updated", {
        count: count - skippedCount,
      });
      return skipReason && skippedCount > 0
        ? `${updatedText} ${t(`collection.bulk.skipped.${skipReason}`, { count: skippedCount })}`
        : updatedText;
    }
    const isSaved = await runWrite(
      (onProgress) =>
        archive.updateItems(
          [...selectedIds],
          (item) => {
            const changes = update(item);
            if (changes === null) skippedCount += 1;
            return changes ?? {};
          },
          onProgress,
        ),
      formatResult,
    );
    if (isSaved) exitSelection();
  }

  async function moveSelectedItemsToWishlist() {
    const isSaved = await runWrite(
      (onProgress) =>
        archive.updateItems(
          [...selectedIds],
          () => ({ status: "wishlist" }),
          onProgress,
        ),
      t("collection.bulk.moved", { count }),
    );
    if (isSaved) exitSelection();
  }

  async function deleteSelectedItems() {
    const isConfirmed = await ask({
      title: t("collection.bulk.deleteTitle", { count }),
      message: t("collection.bulk.deleteMessage", { days: RESTORE_DAYS }),
      answers: [{ value: true, label: t("common.delete"), kind: "danger" }],
    });
    if (!isConfirmed) return;
    const isSaved = await runWrite(
      (onProgress) =>
        archive.deleteRecords("item", [...selectedIds], onProgress),
      t("collection.bulk.deleted", { count }),
    );
    if (isSaved) exitSelection();
  }

  return {
    selectedCount: count,
    updateSelectedItems,
    moveSelectedItemsToWishlist,
    deleteSelectedItems,
  };
}
