export { AppFrame } from "./AppFrame";
export { CrashScreen } from "./CrashScreen";
export { NotFoundScreen } from "./NotFoundScreen";
export { TabsFrame } from "./TabsFrame";
