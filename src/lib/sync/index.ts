export {
  archiveOwnersSlot,
  findArchiveOwner,
  markOwnerDeleted,
  openAccountArchive,
  type ArchiveOwner,
} from "./archiveOwners";
export { getCheckpointSlot } from "./checkpoint";
export { copyItems, listCopyableIds } from "./copyItems";
export { cleanUpDevice, eraseDevice } from "./deviceCleanup";
export { createSyncEngine, type SyncEngine } from "./engine";
export { getSyncErrorCode, type SyncErrorCode } from "./errors";
export { importRecords } from "./importRecords";
export type { SyncState } from "./types";
