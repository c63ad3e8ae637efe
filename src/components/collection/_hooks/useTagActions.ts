import { STATUSES, type ItemFields } from "@rafta/core/item";
import { caseless } from "@rafta/core/text";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { runWrite } from "@/hooks/write";
import { ask } from "@/ui";
import { removeTags, renameTag } from "../_lib/itemUpdates";
import { updateFilters, useFilterStore } from "./useFilterStore";

/** Renames or removes `tag` on every owned and wishlist item, then calls `onDone`. */
export function useTagActions(tag: string, onDone: () => void) {
  const { t } = useTranslation();
  const archive = useArchive();

  function findTaggedItemIds() {
    return STATUSES.flatMap((status) =>
      archive.findItems({ status, tags: [tag] }).getIds(),
    );
  }

  async function updateTaggedItems(
    update: (item: ItemFields) => Partial<ItemFields>,
    doneMessage: string,
  ) {
    const isSaved = await runWrite(
      (onProgress) =>
        archive.updateItems(findTaggedItemIds(), update, onProgress),
      doneMessage,
    );
    if (!isSaved) return;
    // A filter on the old name would match nothing.
    const { tags } = useFilterStore.getState().filters;
    updateFilters({
      tags: tags.filter((other) => caseless(other) !== caseless(tag)),
    });
    onDone();
  }

  function renameTagEverywhere(newName: string) {
    return updateTaggedItems(
      (item) => renameTag(item, tag, newName),
      t("collection.tags.renamed", { tag, newName }),
    );
  }

  async function removeTagEverywhere() {
    const isConfirmed = await ask({
      title: t("collection.tags.removeTitle", { tag }),
      message: t("collection.tags.removeMessage", {
        count: findTaggedItemIds().length,
      }),
      answers: [
        {
          value: true,
          label: t("collection.tags.confirmRemove"),
          kind: "danger",
        },
      ],
    });
    if (!isConfirmed) return;
    await updateTaggedItems(
      (item) => removeTags(item, [tag]),
      t("collection.tags.removed", { tag }),
    );
  }

  return { renameTagEverywhere, removeTagEverywhere };
}
