import { i18n } from "@/i18n";
import { showSnack } from "@/ui";

export function showAlarmFailure() {
  showSnack({ failure: true, message: i18n.t("reminders.alarmFailed") });
}
