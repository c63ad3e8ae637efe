export * from "./caseless";
export * from "./language";
