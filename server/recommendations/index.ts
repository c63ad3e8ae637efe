import type { Subject } from "../context";

export const recommendationsRoutes: Subject = async () => {};
