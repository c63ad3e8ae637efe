import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Column, MenuTile, Sheet } from "@/ui";
import { useSelectionActions } from "../../_hooks/useSelectionActions";
import { ConditionEditor, TextFieldEditor } from "./FieldEditors";
import { CurrencyEditor, PriceEditor } from "./PriceEditors";
import { AddTagsEditor, RemoveTagsEditor } from "./TagEditors";

const BULK_ACTIONS = [
  {
    labelKey: "collection.bulk.addTags",
    icon: "pricetag-outline",
    editor: <AddTagsEditor />,
  },
  {
    labelKey: "collection.bulk.removeTags",
    icon: "remove-circle-outline",
    editor: <RemoveTagsEditor />,
  },
  {
    labelKey: "common.fields.condition",
    icon: "ribbon-outline",
    editor: <ConditionEditor />,
  },
  {
    labelKey: "common.fields.purchasePrice",
    icon: "receipt-outline",
    editor: <PriceEditor field="purchasePrice" />,
  },
  {
    labelKey: "common.fields.currentValue",
    icon: "trending-up",
    editor: <PriceEditor field="currentValue" />,
  },
  {
    labelKey: "common.fields.currency",
    icon: "cash-outline",
    editor: <CurrencyEditor />,
  },
  {
    labelKey: "common.fields.series",
    icon: "albums-outline",
    editor: <TextFieldEditor field="series" />,
  },
  {
    labelKey: "common.fields.set",
    icon: "copy-outline",
    editor: <TextFieldEditor field="set" />,
  },
  {
    labelKey: "common.fields.publisher",
    icon: "business-outline",
    editor: <TextFieldEditor field="publisher" />,
  },
  {
    labelKey: "common.fields.brand",
    icon: "cube-outline",
    editor: <TextFieldEditor field="brand" />,
  },
] as const;

export function BulkEditSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { selectedCount, moveSelectedItemsToWishlist } = useSelectionActions();
  const [activeAction, setActiveAction] =
    useState<(typeof BULK_ACTIONS)[number]>();
  return (
    <Sheet
      title={t("collection.bulk.title", { count: selectedCount })}
      onClose={onClose}
    >
      {activeAction?.editor ?? (
        <Column gap="none">
          <MenuTile
            icon="heart-outline"
            label={t("collection.bulk.moveToWishlist")}
            onPress={() => void moveSelectedItemsToWishlist()}
          />
          {BULK_ACTIONS.map((action) => (
            <MenuTile
              key={action.labelKey}
              icon={action.icon}
              label={t(action.labelKey)}
              onPress={() => setActiveAction(action)}
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}
