export { protectImported } from "./imported";
