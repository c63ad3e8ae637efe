export { ArchiveError } from "./ArchiveError";
export { openArchive } from "./openArchive";
export * from "./types";
