export { PurchaseSheet } from "./PurchaseSheet";
export { WishlistScreen } from "./WishlistScreen";
