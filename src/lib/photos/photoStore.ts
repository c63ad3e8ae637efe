import type { PhotoFiles } from "@/services/types";

export type PhotoSize = "full" | "thumbnail";

const LONG_EDGE: Record<PhotoSize, number> = { full: 1600, thumbnail: 480 };

/** Gives an upright JPEG without metadata, no larger than `longEdge`. */
export type Shrink = (
  address: string,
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

function idSignal() {
  const listeners = new Set<(id: string) => void>();
  return {
    send: (id: string) => listeners.forEach((listener) => listener(id)),
    listen(listener: (id: string) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type PhotoStore = ReturnType<typeof createPhotoStore>;

/** The photo files of every archive on the device. */
export function createPhotoStore(
  files: PhotoFiles,
  shrink: Shrink,
  newId: () => string,
) {
  const arrived = idSignal();
  const missed = idSignal();
  const addedSinceLaunch = new Set<string>();

  async function makeThumbnail(id: string, fullAddress: string) {
    const name = photoFileName(id, "thumbnail");
    await files.write(
      name,
      (await shrink(fullAddress, LONG_EDGE.thumbnail)).bytes,
    );
    return files.address(name);
  }

  async function address(id: string, size: PhotoSize): Promise<string | null> {
    const found = await files.address(photoFileName(id, size));
    if (found) return found;
    if (size === "full") {
      missed.send(id);
      return null;
    }
    // A thumbnail is made when first wanted. With no room for one, the photo itself serves.
    const full = await address(id, "full");
    return full && makeThumbnail(id, full).catch(() => full);
  }

  async function remove(id: string) {
    await files.remove(photoFileName(id, "thumbnail"));
    await files.remove(photoFileName(id));
  }

  return {
    address,
    remove,
    onArrival: arrived.listen,
    /** Reports photos that a screen wanted and the device lacks. */
    onMissing: missed.listen,
    has: async (id: string) =>
      (await files.address(photoFileName(id))) !== null,
    read: (id: string) => files.read(photoFileName(id)),

    /** Resizes and keeps a picture. Rejects with a `PhotoError`. */
    async add(source: string) {
      const { bytes, width, height } = await shrink(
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
      await address(id, "thumbnail");
      arrived.send(id);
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
