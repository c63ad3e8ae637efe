import { RESTORE_DAYS, type Item } from "@rafta/core/records";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ItemSummary } from "@/components/shelf";
import { useArchive } from "@/hooks/useArchive";
import { runWrite } from "@/hooks/write";
import { ask, IconButton } from "@/ui";

export function HeaderActions({ item }: { item: Item }) {
  const { t } = useTranslation();
  const archive = useArchive();

  function toggleFavorite() {
    void runWrite(() =>
      archive.updateItems([item.id], ({ favorite }) => ({
        favorite: !favorite,
      })),
    );
  }

  async function confirmDelete() {
    const isConfirmed = await ask({
      title: t("item.detail.deleteTitle"),
      message: t("item.detail.deleteMessage", { days: RESTORE_DAYS }),
      body: <ItemSummary item={item} />,
      answers: [{ value: true, label: t("common.delete"), kind: "danger" }],
    });
    if (!isConfirmed) return;
    // Navigating first keeps the deleted state from flashing during the transition.
    router.dismissTo(item.status === "wishlist" ? "/wishlist" : "/");
    await runWrite(
      () => archive.deleteRecords("item", [item.id]),
      t("item.detail.deleted"),
    );
  }

  return (
    <>
      <IconButton
        role="checkbox"
        aria-checked={item.favorite}
        icon={item.favorite ? "star" : "star-outline"}
        color="onFill"
        label={t("common.fields.favorite")}
        onPress={toggleFavorite}
      />
      <IconButton
        icon="trash-outline"
        color="onFill"
        label={t("common.delete")}
        onPress={() => void confirmDelete()}
      />
    </>
  );
}
