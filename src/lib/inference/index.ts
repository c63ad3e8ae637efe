export * from "./inferFromShelf";
