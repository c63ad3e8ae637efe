import type { item as english } from "../en/item";

export const item: typeof english = {};
