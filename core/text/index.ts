export * from "./caseless";
export * from "./fold";
export * from "./language";
export * from "./sortKey";
