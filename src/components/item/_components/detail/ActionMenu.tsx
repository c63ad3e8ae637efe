import type { Item } from "@rafta/core/records";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ReminderSheet } from "@/components/reminders";
import { useArchive } from "@/hooks/useArchive";
import { Menu, MenuTile } from "@/ui";
import { createEditSubmission } from "../../_lib/saveItem";
import { submitItem } from "../../_lib/submitItem";
import { PurchaseSheet } from "../../PurchaseSheet";

export function ActionMenu({ item }: { item: Item }) {
  const { t } = useTranslation();
  const archive = useArchive();
  const [openSheet, setOpenSheet] = useState<"reminder" | "purchase">();
  const closeSheet = () => setOpenSheet(undefined);

  /** Adding `item` as another copy merges it into the item with `savedId`. */
  function showSavedItem(savedId: string) {
    if (savedId !== item.id) router.replace(`/item/${savedId}`);
  }

  async function moveToWishlist() {
    const savedId = await submitItem(
      archive,
      createEditSubmission(item, { status: "wishlist" }),
      t("item.detail.movedToWishlist"),
    );
    if (savedId !== null) showSavedItem(savedId);
  }

  return (
    <>
      <Menu>
        <MenuTile
          icon="alarm-outline"
          label={t("item.detail.addReminder")}
          onPress={() => setOpenSheet("reminder")}
        />
        {item.status === "owned" ? (
          <MenuTile
            icon="heart-outline"
            label={t("item.detail.moveTo.wishlist")}
            onPress={() => void moveToWishlist()}
          />
        ) : (
          <MenuTile
            icon="library-outline"
            label={t("item.detail.moveTo.owned")}
            onPress={() => setOpenSheet("purchase")}
          />
        )}
      </Menu>
      {openSheet === "reminder" && (
        <ReminderSheet itemId={item.id} onClose={closeSheet} />
      )}
      {openSheet === "purchase" && (
        <PurchaseSheet
          item={item}
          onSaved={showSavedItem}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
