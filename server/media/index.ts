import type { Subject } from "../context";

export const mediaRoutes: Subject = async () => {};
