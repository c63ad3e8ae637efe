export { entitlementSlot } from "./_lib/entitlement";
export { AdBanner } from "./AdBanner";
export { ProRunner } from "./ProRunner";
export { ProScreen } from "./ProScreen";
