import type { Progress } from "@/lib/archive";
import { photoFileName } from "@/lib/photos/photoStore";
import { createBackgroundTask } from "./backgroundTask";
import { getSyncErrorCode } from "./errors";
import type { SyncContext } from "./types";

/** Downloads every cover in the background, and any photo that a screen requests first. */
export function createDownloadQueue(context: SyncContext) {
  const { device, archive, mediaApi, stateStore, signal } = context;
  /** In request order. An id stays here until its record has a `remoteKey` and it is downloaded. */
  const requestedIds = new Set<string>();
  /** A stack: the last id is downloaded next. */
  let queuedIds: string[] = [];
  /** Caches the directory listing, which is slow on a phone with many photos. */
  let storedFileNames: Set<string> | undefined;

  function isUploaded(photoId: string): boolean {
    return Boolean(archive.getPhoto(photoId)?.remoteKey);
  }

  async function filterDownloadable(photoIds: string[]): Promise<string[]> {
    const uploadedIds = photoIds.filter(isUploaded);
    if (uploadedIds.length === 0) return [];
    storedFileNames ??= new Set(await device.services.photoFiles.names());
    return uploadedIds.filter((id) => !storedFileNames?.has(photoFileName(id)));
  }

  async function downloadPhoto(photoId: string) {
    if (!(await device.photos.has(photoId))) {
      const bytes = await mediaApi.downloadPhoto(photoId);
      if (!bytes) return;
      await device.photos.storeDownloadedPhoto(photoId, bytes);
    }
    storedFileNames?.add(photoFileName(photoId));
    requestedIds.delete(photoId);
  }

  async function downloadQueuedPhotos() {
    const coverIds = (await archive.listItemsWithPhotos()).flatMap(
      ({ photoIds }) => photoIds.slice(0, 1),
    );
    queuedIds = await filterDownloadable([...coverIds, ...requestedIds]);
    for (let id = queuedIds.pop(); id !== undefined; id = queuedIds.pop()) {
      await downloadPhoto(id);
    }
  }

  const task = createBackgroundTask(signal, async () => {
    try {
      await downloadQueuedPhotos();
      stateStore.setState({ downloadError: null });
    } catch (error) {
      stateStore.setState({ downloadError: getSyncErrorCode(error) });
      throw error;
    }
  });

  return {
    ...task,

    requestPhoto(photoId: string) {
      requestedIds.add(photoId);
      if (!isUploaded(photoId)) return;
      queuedIds.push(photoId);
      void task.requestRun();
    },

    /** Includes the photos of recently deleted items. Rejects at the first failure. */
    async downloadAllPhotos(reportProgress?: Progress) {
      const items = await archive.listItemsWithPhotos();
      const listedIds = new Set(items.flatMap(({ photoIds }) => photoIds));
      const photoIds = await filterDownloadable([...listedIds]);
      for (const [index, photoId] of photoIds.entries()) {
        reportProgress?.(index, photoIds.length);
        await downloadPhoto(photoId);
      }
    },
  };
}
