import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { onForeground } from "@/lib/lifecycle";
import { useServices } from "@/services/context";
import {
  refreshPermission,
  useNotificationPermission,
} from "./_hooks/useNotificationPermission";
import { createAlarmScheduler } from "./_lib/alarmScheduler";
import { showAlarmFailure } from "./_lib/showAlarmFailure";

/** Keeps local notifications consistent with the reminders, and opens the item of a tapped notification. */
export function ReminderRunner() {
  const { t } = useTranslation();
  const { alarms } = useServices();
  const archive = useArchive();
  const [scheduler] = useState(() => createAlarmScheduler(alarms));

  useEffect(() => {
    const fallback = {
      title: t("reminders.defaultTitle"),
      body: t("reminders.defaultBody"),
    };
    function refreshAlarms() {
      refreshPermission(alarms)
        .then(() => scheduler.reconcileAlarms(archive, fallback))
        .catch(showAlarmFailure);
    }
    const unsubscribers = [
      archive.subscribe(refreshAlarms),
      useNotificationPermission.subscribe(refreshAlarms),
      onForeground(refreshAlarms),
    ];
    refreshAlarms();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [alarms, archive, scheduler, t]);

  useEffect(
    () =>
      alarms.onOpen(({ itemId }) =>
        router.push(itemId ? `/item/${itemId}` : "/reminders"),
      ),
    [alarms],
  );

  return null;
}
