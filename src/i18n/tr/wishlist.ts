import type { wishlist as english } from "../en/wishlist";

export const wishlist: typeof english = {};
