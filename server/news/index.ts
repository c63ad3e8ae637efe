import type { Subject } from "../context";

export const newsRoutes: Subject = async () => {};
