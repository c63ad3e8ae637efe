import type { collection as english } from "../en/collection";

export const collection: typeof english = {};
