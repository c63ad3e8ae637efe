export * from "./held";
export * from "./next";
export * from "./run";
