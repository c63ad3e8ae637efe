import { jpegSize } from "@rafta/core/sync";
import { getErrorCode, type ApiErrorCode } from "@/lib/api/client";
import { createYielder } from "@/lib/timeSlicing";
import {
  createBackgroundTask,
  getBackoffMs,
  waitForDelay,
} from "./backgroundTask";
import type { SyncContext } from "./types";

const MAX_UPLOAD_RETRIES = 5;

/** These suspend the queue and use no retry. */
const SUSPENDING_ERRORS: ApiErrorCode[] = ["unreachable", "signedOut"];
/** These fail every queued upload at once, since each would get the same reply. */
const CAPACITY_ERRORS: ApiErrorCode[] = ["quotaFull", "diskFull"];

interface Upload {
  photoId: string;
  itemId: string;
}

/** The queue is derived from the archive, so it survives a restart without being stored. */
export function createUploadQueue(context: SyncContext) {
  const { device, archive, mediaApi, stateStore, signal } = context;
  const failureCounts = new Map<string, number>();

  /** Includes a listed photo whose record the server purged: its file recreates the record. */
  async function listPendingUploads(): Promise<Upload[]> {
    const { failedUploads } = stateStore.getState();
    const uploadsByPhotoId = new Map<string, Upload>();
    const yieldIfDue = createYielder();
    for (const item of await archive.listItemsWithPhotos()) {
      await yieldIfDue();
      for (const photoId of item.photoIds) {
        if (archive.getPhoto(photoId)?.remoteKey) continue;
        if (failedUploads.has(photoId)) continue;
        if (!(await device.photos.has(photoId))) continue;
        uploadsByPhotoId.set(photoId, { photoId, itemId: item.id });
      }
    }
    return [...uploadsByPhotoId.values()];
  }

  async function uploadPhoto({ photoId, itemId }: Upload) {
    const bytes = await device.photos.read(photoId);
    const size = bytes && jpegSize(bytes);
    if (!size) throw new Error(`Photo ${photoId} is missing or not a JPEG.`);
    await mediaApi.uploadPhoto(photoId, bytes);
    await archive.records.putRecords(() => {
      const previous = archive.records.getRecord("photo", photoId)?.record;
      const stamps = archive.records.createEditStamps(photoId, previous);
      const record = { ...stamps, ...size, itemId, remoteKey: photoId };
      return [{ kind: "photo", record, isDirty: true }];
    });
  }

  /** Returns null on success, or the last error's code once no retry is left. */
  async function uploadWithRetries(
    upload: Upload,
  ): Promise<ApiErrorCode | null> {
    try {
      await uploadPhoto(upload);
      return null;
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (signal.aborted || SUSPENDING_ERRORS.includes(errorCode)) throw error;
      if (CAPACITY_ERRORS.includes(errorCode)) return errorCode;
      const failureCount = (failureCounts.get(upload.photoId) ?? 0) + 1;
      if (failureCount > MAX_UPLOAD_RETRIES) return errorCode;
      failureCounts.set(upload.photoId, failureCount);
      await waitForDelay(getBackoffMs(failureCount), signal);
      return uploadWithRetries(upload);
    }
  }

  function markFailed(uploads: Upload[], errorCode: ApiErrorCode) {
    const failedUploads = new Map(stateStore.getState().failedUploads);
    for (const { photoId } of uploads) failedUploads.set(photoId, errorCode);
    stateStore.setState({ failedUploads });
  }

  function clearFailures(shouldClear: (photoId: string) => boolean) {
    const entries = [...stateStore.getState().failedUploads];
    stateStore.setState({
      failedUploads: new Map(entries.filter(([id]) => !shouldClear(id))),
    });
  }

  async function clearObsoleteFailures() {
    if (stateStore.getState().failedUploads.size === 0) return;
    const items = await archive.listItemsWithPhotos();
    const listedIds = new Set(items.flatMap(({ photoIds }) => photoIds));
    clearFailures(
      (id) => !listedIds.has(id) || Boolean(archive.getPhoto(id)?.remoteKey),
    );
  }

  const task = createBackgroundTask(signal, async () => {
    await clearObsoleteFailures();
    const uploads = await listPendingUploads();
    for (const [index, upload] of uploads.entries()) {
      stateStore.setState({ pendingUploadCount: uploads.length - index });
      const errorCode = await uploadWithRetries(upload);
      failureCounts.delete(upload.photoId);
      if (errorCode && CAPACITY_ERRORS.includes(errorCode)) {
        markFailed(uploads.slice(index), errorCode);
        break;
      }
      if (errorCode) markFailed([upload], errorCode);
    }
    stateStore.setState({ pendingUploadCount: 0 });
  });

  return {
    ...task,
    retryUploads(photoIds: Iterable<string>) {
      const retriedIds = new Set(photoIds);
      clearFailures((photoId) => retriedIds.has(photoId));
      return task.requestRun();
    },
  };
}
