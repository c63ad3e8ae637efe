import type { Subject } from "../context";

export const catalogueRoutes: Subject = async () => {};
