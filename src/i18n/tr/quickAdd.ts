import type { quickAdd as english } from "../en/quickAdd";

export const quickAdd: typeof english = {};
