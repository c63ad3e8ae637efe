import type { Version } from "@rafta/core/sync";
import type { StoreApi } from "zustand/vanilla";
import type { MediaApi } from "@/lib/api/media";
import type { SyncApi } from "@/lib/api/sync";
import type { Archive } from "@/lib/archive";
import type { Device } from "@/lib/device";
import type { SyncErrorCode } from "./errors";

export interface SyncState {
  isSyncing: boolean;
  /** The number of records that the current or last sync received. */
  receivedCount: number;
  /** Dirty versions that the server rejected. They are resent after an edit or a restart. */
  rejectedVersions: readonly Version[];
  syncError: SyncErrorCode | null;
  downloadError: SyncErrorCode | null;
  /** Excludes `failedUploads`. */
  pendingUploadCount: number;
  /** The last error of each photo id that has no retries left. */
  failedUploads: ReadonlyMap<string, SyncErrorCode>;
}

/** The dependencies of one archive's sync with one account. */
export interface SyncContext {
  device: Device;
  archive: Archive;
  syncApi: SyncApi;
  mediaApi: MediaApi;
  stateStore: StoreApi<SyncState>;
  /** Aborted when the engine stops. */
  signal: AbortSignal;
  now(): number;
}
