import type { recommendations as english } from "../en/recommendations";

export const recommendations: typeof english = {};
