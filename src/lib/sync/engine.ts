import type { AxiosInstance } from "axios";
import { createStore } from "zustand/vanilla";
import { createMediaApi } from "@/lib/api/media";
import { createSyncApi } from "@/lib/api/sync";
import type { Archive } from "@/lib/archive";
import type { Device } from "@/lib/device";
import { createBackgroundTask } from "./backgroundTask";
import { getSyncErrorCode } from "./errors";
import { createDownloadQueue } from "./photoDownloads";
import { createUploadQueue } from "./photoUploads";
import { hasSendableRecords, syncRecords } from "./syncRecords";
import type { SyncContext, SyncState } from "./types";

const SYNC_INTERVAL_MS = 15 * 60_000;
/** Edits within this delay share one request. */
const EDIT_DELAY_MS = 1000;

interface SyncEngineOptions {
  device: Device;
  archive: Archive;
  /** The account that owns `archive`. No request is sent as another account. */
  accountId: string;
  http: AxiosInstance;
  now?: () => number;
}

/** Syncs one archive's records and photos with one account, until `stopEngine` is called. */
export function createSyncEngine(options: SyncEngineOptions) {
  const { device, archive, accountId, http, now = Date.now } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  const stateStore = createStore<SyncState>(() => ({
    isSyncing: false,
    receivedCount: 0,
    rejectedVersions: [],
    syncError: null,
    downloadError: null,
    pendingUploadCount: 0,
    failedUploads: new Map(),
  }));
  const context: SyncContext = {
    device,
    archive,
    syncApi: createSyncApi(http, { accountId, signal }),
    mediaApi: createMediaApi(http, { accountId, signal }),
    stateStore,
    signal,
    now,
  };

  const uploadQueue = createUploadQueue(context);
  const downloadQueue = createDownloadQueue(context);

  /** Resolves when both photo queues are empty or suspended. */
  async function transferPhotos() {
    await Promise.all([uploadQueue.requestRun(), downloadQueue.requestRun()]);
  }

  const recordTask = createBackgroundTask(signal, async () => {
    stateStore.setState({ isSyncing: true, receivedCount: 0 });
    try {
      await syncRecords(context);
      stateStore.setState({ isSyncing: false, syncError: null });
    } catch (error) {
      const syncError = getSyncErrorCode(error);
      stateStore.setState({ isSyncing: false, syncError });
      throw error;
    } finally {
      void transferPhotos();
    }
  });

  /** Syncs now, after each edit and on an interval. */
  function startAutoSync() {
    let editTimer: ReturnType<typeof setTimeout> | undefined;
    const intervalTimer = setInterval(recordTask.requestRun, SYNC_INTERVAL_MS);
    const unsubscribe = archive.subscribe(() => {
      editTimer ??= setTimeout(() => {
        editTimer = undefined;
        if (hasSendableRecords(context)) void recordTask.requestRun();
      }, EDIT_DELAY_MS);
    });
    signal.addEventListener("abort", () => {
      unsubscribe();
      clearTimeout(editTimer);
      clearInterval(intervalTimer);
    });
    void recordTask.requestRun();
  }

  /** Aborts every request, and resolves once the engine can no longer write to the device. */
  async function stopEngine() {
    abortController.abort();
    for (const task of [recordTask, uploadQueue, downloadQueue]) {
      await task.waitUntilIdle();
    }
  }

  return {
    stateStore,
    startAutoSync,
    stopEngine,
    /** Resolves to whether the records synced. Photo transfers continue afterwards. */
    requestSync: recordTask.requestRun,
    transferPhotos,
    retryUploads: uploadQueue.retryUploads,
    requestPhoto: downloadQueue.requestPhoto,
    downloadAllPhotos: downloadQueue.downloadAllPhotos,
  };
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;
