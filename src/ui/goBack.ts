import { router } from "expo-router";

/** A screen opened by a link or a notification may have nothing behind it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
