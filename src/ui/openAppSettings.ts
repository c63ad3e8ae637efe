import { openSettings } from "expo-linking";
import { i18n } from "@/i18n";
import { showSnack } from "./overlays/Snackbar";

/** Opens this app's page in the system settings, or shows directions if that fails. */
export function openAppSettings() {
  openSettings().catch(() =>
    showSnack({ message: i18n.t("common.settingsUnavailable") }),
  );
}
