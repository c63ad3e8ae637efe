export * from "./fields";
export * from "./fieldText";
export * from "./sameCode";
export * from "./series";
export * from "./tags";
export * from "./types";
