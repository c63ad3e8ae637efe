export * from "./jpeg";
export * from "./merge";
export * from "./versions";
export * from "./wire";
