export {
  AppFrame as default,
  CrashScreen as ErrorBoundary,
} from "@/components/frame";

/** A link or a notification opens its screen on top of the tabs. */
export const unstable_settings = { anchor: "(tabs)" };
