import { RESTORE_DAYS, type Item } from "@rafta/core/records";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ItemRow } from "@/components/shelf";
import { useArchiveRead } from "@/hooks/useArchive";
import type { Archive } from "@/lib/archive";
import { space } from "@/theme";
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Row,
  Screen,
  Text,
} from "@/ui";
import { DeletedItemSheet } from "./_components/DeletedItemSheet";
import { DeletionStatus } from "./_components/DeletionStatus";
import { useDeletedItemActions } from "./_hooks/useDeletedItemActions";

function listDeletedItems(archive: Archive) {
  return archive.listDeletedItems();
}

export function DeletedItemsScreen() {
  const { t } = useTranslation();
  const items = useArchiveRead(listDeletedItems);
  const { restoreItems, purgeItems } = useDeletedItemActions();
  const [openItem, setOpenItem] = useState<Item | null>(null);
  const title = t("collection.deleted.title");
  const retentionText = t("collection.deleted.retention", {
    days: RESTORE_DAYS,
  });

  if (items.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="trash-outline"
          title={t("collection.deleted.emptyTitle")}
          message={retentionText}
        />
      </Screen>
    );
  }
  return (
    <Screen
      fixed
      title={title}
      footer={
        <Row wrap>
          <Button
            grow
            kind="secondary"
            label={t("collection.deleted.purgeAll")}
            onPress={() => void purgeItems(items.getIds())}
          />
          <Button
            grow
            label={t("collection.deleted.restoreAll")}
            onPress={() => void restoreItems(items.getIds())}
          />
        </Row>
      }
    >
      <PagedList
        rows={items}
        ListHeaderComponent={
          <Text variant="small" color="muted" style={styles.intro}>
            {retentionText}
          </Text>
        }
        renderItem={({ item }) => (
          <ItemRow
            item={item}
            onPress={() => setOpenItem(item)}
            end={
              <IconButton
                icon="arrow-undo-outline"
                color="accent"
                label={t("collection.deleted.restoreItem", {
                  title: item.title,
                })}
                onPress={() => void restoreItems([item.id])}
              />
            }
          >
            <DeletionStatus item={item} />
          </ItemRow>
        )}
      />
      {openItem && (
        <DeletedItemSheet item={openItem} onClose={() => setOpenItem(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { marginBottom: space.md } });
