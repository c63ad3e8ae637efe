import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { onForeground } from "@/lib/lifecycle";
import { useServices } from "@/services/context";
import {
  refreshPermission,
  useNotificationPermission,
} from "./_hooks/useNotificationPermission";
import { reconcileAlarms } from "./_lib/reconcileAlarms";
import { showAlarmFailure } from "./_lib/showAlarmFailure";

/** Serializes `reconcileAlarms` calls across effect runs. */
let reconcileQueue = Promise.resolve();

/** Keeps local notifications consistent with the reminders, and opens the item of a tapped notification. */
export function ReminderRunner() {
  const { t } = useTranslation();
  const { alarms } = useServices();
  const archive = useArchive();

  useEffect(() => {
    const fallback = {
      title: t("reminders.defaultTitle"),
      body: t("reminders.defaultBody"),
    };
    function enqueueReconcile() {
      reconcileQueue = reconcileQueue
        .then(() => refreshPermission(alarms))
        .then(() => reconcileAlarms(alarms, archive, fallback))
        .catch(showAlarmFailure);
    }
    const unsubscribers = [
      archive.subscribe(enqueueReconcile),
      useNotificationPermission.subscribe(enqueueReconcile),
      onForeground(enqueueReconcile),
    ];
    enqueueReconcile();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [alarms, archive, t]);

  useEffect(
    () =>
      alarms.onOpen(({ itemId }) =>
        router.push(itemId ? `/item/${itemId}` : "/reminders"),
      ),
    [alarms],
  );

  return null;
}
