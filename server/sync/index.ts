import type { Subject } from "../context";

export const syncRoutes: Subject = async () => {};
