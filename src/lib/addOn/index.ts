export { readAddOn } from "./readAddOn";
export type { Picture } from "./scanLine";
