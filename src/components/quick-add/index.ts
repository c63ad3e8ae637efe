export { AddScreen } from "./AddScreen";
export { CheckScreen } from "./CheckScreen";
export { ReviewScreen } from "./ReviewScreen";
export { ScanScreen } from "./ScanScreen";
export { TrayRunner } from "./TrayRunner";
export { TypeCodeScreen } from "./TypeCodeScreen";
