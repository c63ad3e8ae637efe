export { WishlistScreen } from "./WishlistScreen";
