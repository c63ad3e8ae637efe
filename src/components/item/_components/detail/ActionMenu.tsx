import { itemFieldsSchema } from "@rafta/core/item";
import type { Item } from "@rafta/core/records";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ReminderSheet } from "@/components/reminders";
import { useArchive } from "@/hooks/useArchive";
import { Menu, MenuTile } from "@/ui";
import { submitItem } from "../../_lib/submitItem";

export function ActionMenu({ item }: { item: Item }) {
  const { t } = useTranslation();
  const archive = useArchive();
  const [isReminderOpen, setIsReminderOpen] = useState(false);
  const targetStatus = item.status === "owned" ? "wishlist" : "owned";

  async function moveItem() {
    const original = itemFieldsSchema.parse(item);
    const savedId = await submitItem(
      archive,
      {
        itemId: item.id,
        original,
        fields: { ...original, status: targetStatus },
        newPhotos: [],
      },
      t(`item.detail.movedTo.${targetStatus}`),
    );
    // Adding it as another copy merges this item into an existing one.
    if (savedId !== null && savedId !== item.id)
      router.replace(`/item/${savedId}`);
  }

  return (
    <>
      <Menu>
        <MenuTile
          icon="alarm-outline"
          label={t("item.detail.addReminder")}
          onPress={() => setIsReminderOpen(true)}
        />
        <MenuTile
          icon={
            targetStatus === "wishlist" ? "heart-outline" : "library-outline"
          }
          label={t(`item.detail.moveTo.${targetStatus}`)}
          onPress={() => void moveItem()}
        />
      </Menu>
      {isReminderOpen && (
        <ReminderSheet
          itemId={item.id}
          onClose={() => setIsReminderOpen(false)}
        />
      )}
    </>
  );
}
