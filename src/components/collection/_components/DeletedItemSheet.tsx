import type { Item } from "@rafta/core/records";
import { isConflictCopy } from "@rafta/core/sync";
import { useTranslation } from "react-i18next";
import { ItemSummary } from "@/components/shelf";
import { Button, Notice, Pill, Row, Sheet, Text } from "@/ui";
import { useDeletedItemActions } from "../_hooks/useDeletedItemActions";

export function DeletedItemSheet({
  item,
  onClose,
}: {
  item: Item;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { restoreItems, purgeItems } = useDeletedItemActions();

  async function runAction(action: (itemIds: string[]) => Promise<boolean>) {
    if (await action([item.id])) onClose();
  }

  return (
    <Sheet
      title={t("collection.deleted.itemTitle")}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            grow
            kind="secondary"
            label={t("collection.deleted.purge")}
            onPress={() => void runAction(purgeItems)}
          />
          <Button
            grow
            label={t("collection.deleted.restore")}
            onPress={() => void runAction(restoreItems)}
          />
        </Row>
      }
    >
      {isConflictCopy(item) && (
        <Notice message={t("collection.deleted.conflictMessage")} />
      )}
      <ItemSummary item={item} />
      {item.tags.length > 0 && (
        <Row wrap>
          {item.tags.map((tag) => (
            <Pill key={tag} label={tag} />
          ))}
        </Row>
      )}
      {item.notes !== null && (
        <Text selectable variant="small">
          {item.notes}
        </Text>
      )}
    </Sheet>
  );
}
