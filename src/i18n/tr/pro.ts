import type { pro as english } from "../en/pro";

export const pro: typeof english = {};
