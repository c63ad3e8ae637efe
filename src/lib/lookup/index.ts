export * from "./fieldsFromLookup";
export * from "./naming";
