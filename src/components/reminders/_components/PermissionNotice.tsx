import { useTranslation } from "react-i18next";
import { useServices } from "@/services/context";
import { Button, Notice, openAppSettings } from "@/ui";
import {
  requestPermission,
  useNotificationPermission,
} from "../_hooks/useNotificationPermission";
import { showAlarmFailure } from "../_lib/showAlarmFailure";

/** Renders only while notification permission is denied. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { alarms } = useServices();
  const isDenied = useNotificationPermission() === false;

  async function enableNotifications() {
    const isGranted = await requestPermission(alarms);
    if (!isGranted) openAppSettings();
  }

  if (!isDenied) return null;
  return (
    <Notice
      tint="warning"
      icon="notifications-off"
      message={t("reminders.permissionDenied")}
    >
      <Button
        compact
        kind="secondary"
        label={t("reminders.enableNotifications")}
        onPress={() => enableNotifications().catch(showAlarmFailure)}
      />
    </Notice>
  );
}
