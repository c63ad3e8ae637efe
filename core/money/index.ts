export * from "./amounts";
export * from "./currencies";
export * from "./format";
export * from "./parse";
