import type { Item } from "@rafta/core/records";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { runWrite } from "@/hooks/write";
import { Button, EmptyState, Screen } from "@/ui";

/** The screen for an id that has no live item. `deletedItem` is set if it can be restored. */
export function MissingItem({ deletedItem }: { deletedItem?: Item }) {
  const { t } = useTranslation();
  const archive = useArchive();
  return (
    <Screen title={t("item.detail.title")}>
      {deletedItem ? (
        <EmptyState
          icon="trash-outline"
          title={t("item.detail.inRecentlyDeleted")}
          message={deletedItem.title}
        >
          <Button
            label={t("item.detail.restore")}
            onPress={() =>
              void runWrite(() => archive.restoreItems([deletedItem.id]))
            }
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="help"
          title={t("item.detail.notFound")}
          message={t("item.detail.notFoundMessage")}
        >
          <Button
            label={t("common.notFound.home")}
            onPress={() => router.dismissTo("/")}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
