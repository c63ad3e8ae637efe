export * from "./credits";
export * from "./wire";
