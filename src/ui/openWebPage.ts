import { openBrowserAsync, type WebBrowserOpenOptions } from "expo-web-browser";
import { i18n } from "@/i18n";
import { showSnack } from "./overlays/Snackbar";

/** Opens `url` in the in-app browser. Shows a failure on an Android phone that has no browser. */
export function openWebPage(url: string, options?: WebBrowserOpenOptions) {
  openBrowserAsync(url, options).catch(() =>
    showSnack({ failure: true, message: i18n.t("common.browserFailed") }),
  );
}
