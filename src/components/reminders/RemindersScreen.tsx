import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AdBanner } from "@/components/pro";
import { useArchiveRead } from "@/hooks/useArchive";
import type { Archive } from "@/lib/archive";
import { space } from "@/theme";
import { Button, EmptyState, IconButton, PagedList, Screen } from "@/ui";
import { PermissionNotice } from "./_components/PermissionNotice";
import { ReminderRow } from "./_components/ReminderRow";
import { ReminderSheet } from "./ReminderSheet";

/** Unfinished reminders by ascending `fireAt`, then finished ones by descending `fireAt`. */
function listReminderRows(archive: Archive) {
  const reminders = archive.listReminders();
  return [
    ...reminders.filter(({ done }) => !done),
    ...reminders.filter(({ done }) => done).reverse(),
  ].map((reminder) => ({
    reminder,
    item: reminder.itemId ? archive.getItem(reminder.itemId) : undefined,
  }));
}

export function RemindersScreen() {
  const { t } = useTranslation();
  const rows = useArchiveRead(listReminderRows);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasRows = rows.length > 0;
  const openSheet = () => setIsSheetOpen(true);

  return (
    <Screen
      title={t("reminders.title")}
      fixed={hasRows}
      actions={
        hasRows && (
          <IconButton
            icon="add"
            color="onFill"
            label={t("reminders.add")}
            onPress={openSheet}
          />
        )
      }
    >
      {hasRows ? (
        <>
          <PagedList
            rows={rows}
            ListHeaderComponent={PermissionNotice}
            renderItem={({ item: row }) => (
              <View style={styles.row}>
                <ReminderRow {...row} />
              </View>
            )}
          />
          <AdBanner />
        </>
      ) : (
        <EmptyState
          icon="alarm-outline"
          title={t("reminders.empty.title")}
          message={t("reminders.empty.message")}
        >
          <Button icon="add" label={t("reminders.add")} onPress={openSheet} />
        </EmptyState>
      )}
      {isSheetOpen && (
        <ReminderSheet itemId={null} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: space.sm } });
