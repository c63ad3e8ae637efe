export { upcEAsGtin, withCheckDigit } from "./checkDigits";
export * from "./meaning";
export * from "./readCode";
