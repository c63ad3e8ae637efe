export type { Shelf } from "./evidence";
export * from "./inferFromShelf";
