import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { runWrite } from "@/hooks/write";
import { ask } from "@/ui";

/** Each action resolves to whether the change was stored. */
export function useDeletedItemActions() {
  const { t } = useTranslation();
  const archive = useArchive();

  function restoreItems(itemIds: readonly string[]) {
    return runWrite(
      (onProgress) => archive.restoreItems(itemIds, onProgress),
      t("collection.deleted.restored", { count: itemIds.length }),
    );
  }

  async function purgeItems(itemIds: readonly string[]) {
    const count = itemIds.length;
    const isConfirmed = await ask({
      title: t("collection.deleted.purgeTitle", { count }),
      message: t("collection.deleted.purgeMessage"),
      answers: [{ value: true, label: t("common.delete"), kind: "danger" }],
    });
    if (!isConfirmed) return false;
    return runWrite(
      () => archive.purgeItems(itemIds),
      t("collection.deleted.purged", { count }),
    );
  }

  return { restoreItems, purgeItems };
}
