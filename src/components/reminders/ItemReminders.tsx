import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useArchiveRead } from "@/hooks/useArchive";
import type { Archive } from "@/lib/archive";
import { Column, SectionHeading } from "@/ui";
import { PermissionNotice } from "./_components/PermissionNotice";
import { ReminderRow } from "./_components/ReminderRow";

/** The unfinished reminders of one item. Renders nothing when there are none. */
export function ItemReminders({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const reminders = useArchiveRead(
    useCallback(
      (archive: Archive) =>
        archive
          .listReminders()
          .filter((reminder) => reminder.itemId === itemId && !reminder.done),
      [itemId],
    ),
  );
  if (reminders.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeading title={t("reminders.title")} />
      <PermissionNotice />
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} />
      ))}
    </Column>
  );
}
