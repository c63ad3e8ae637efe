export * from "./fields";
export * from "./series";
export * from "./tags";
export * from "./types";
