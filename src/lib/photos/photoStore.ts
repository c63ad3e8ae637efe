import type { PhotoFiles } from "@/services/types";

export type PhotoSize = "full" | "thumbnail";

const LONG_EDGE: Record<PhotoSize, number> = { full: 1600, thumbnail: 480 };

/** Returns an upright JPEG without metadata, no larger than `longEdge`. */
export type ImageResizer = (
  uri: string,
  longEdge: number,
) => Promise<{ bytes: Uint8Array<ArrayBuffer>; width: number; height: number }>;

export class PhotoError extends Error {
  constructor(
    readonly reason: "notAnImage" | "storageFailed",
    cause: unknown,
  ) {
    super(reason, { cause });
  }
}

function failAs(reason: PhotoError["reason"]) {
  return (cause: unknown): never => {
    throw new PhotoError(reason, cause);
  };
}

export function photoFileName(id: string, size: PhotoSize = "full"): string {
  return size === "full" ? `${id}.jpg` : `${id}.small.jpg`;
}

function createIdEmitter() {
  const listeners = new Set<(id: string) => void>();
  return {
    emit: (id: string) => listeners.forEach((listener) => listener(id)),
    subscribe(listener: (id: string) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type PhotoStore = ReturnType<typeof createPhotoStore>;

/** The photo files of every archive on the device. */
export function createPhotoStore(
  files: PhotoFiles,
  resizeImage: ImageResizer,
  newId: () => string,
) {
  const arrivalEvents = createIdEmitter();
  const missingEvents = createIdEmitter();
  const addedSinceLaunch = new Set<string>();
  const pendingThumbnails = new Map<string, Promise<string | null>>();

  async function writeThumbnail(id: string, photoUri: string) {
    const fileName = photoFileName(id, "thumbnail");
    const { bytes } = await resizeImage(photoUri, LONG_EDGE.thumbnail);
    await files.write(fileName, bytes);
    return files.address(fileName);
  }

  /** Concurrent callers share one resize. Falls back to `photoUri`, as when storage is full. */
  function generateThumbnail(id: string, photoUri: string) {
    const thumbnailUri =
      pendingThumbnails.get(id) ??
      writeThumbnail(id, photoUri)
        .catch(() => photoUri)
        .finally(() => pendingThumbnails.delete(id));
    pendingThumbnails.set(id, thumbnailUri);
    return thumbnailUri;
  }

  async function getUri(id: string, size: PhotoSize): Promise<string | null> {
    const storedUri = await files.address(photoFileName(id, size));
    if (storedUri) return storedUri;
    if (size === "full") {
      missingEvents.emit(id);
      return null;
    }
    const photoUri = await getUri(id, "full");
    return photoUri && generateThumbnail(id, photoUri);
  }

  async function remove(id: string) {
    await files.remove(photoFileName(id, "thumbnail"));
    await files.remove(photoFileName(id));
  }

  return {
    address: getUri,
    remove,
    onArrival: arrivalEvents.subscribe,
    /** Reports photos that a screen wanted and the device lacks. */
    onMissing: missingEvents.subscribe,
    has: async (id: string) =>
      (await files.address(photoFileName(id))) !== null,
    read: (id: string) => files.read(photoFileName(id)),

    /** Resizes and keeps a picture. Rejects with a `PhotoError`. */
    async add(source: string) {
      const { bytes, width, height } = await resizeImage(
        source,
        LONG_EDGE.full,
      ).catch(failAs("notAnImage"));
      const id = newId();
      addedSinceLaunch.add(id);
      await files
        .write(photoFileName(id), bytes)
        .catch(failAs("storageFailed"));
      return { id, width, height };
    },

    /** Stores a downloaded photo and generates its thumbnail, so that scrolling does not have to. */
    async storeDownloadedPhoto(id: string, bytes: Uint8Array<ArrayBuffer>) {
      await files
        .write(photoFileName(id), bytes)
        .catch(failAs("storageFailed"));
      await getUri(id, "thumbnail");
      arrivalEvents.emit(id);
    },

    /** Removes the photos that are not needed, sparing those that an open form may hold. */
    async sweep(isNeeded: (id: string) => boolean) {
      const ids = new Set(
        (await files.names()).map((name) => name.replace(/\..*/, "")),
      );
      for (const id of ids) {
        if (!addedSinceLaunch.has(id) && !isNeeded(id)) await remove(id);
      }
    },

    async erase() {
      for (const name of await files.names()) await files.remove(name);
    },
  };
}
