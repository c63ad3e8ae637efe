import { isTombstone } from "@rafta/core/sync";
import { validate as isUuid } from "uuid";
import type { Archive } from "@/lib/archive";
import { photoFileName } from "@/lib/photos/photoStore";

/** An export refers to a photo by its remote key, which equals its id, or by its local file name. */
export interface PhotoReference {
  id: string;
  isRemote: boolean;
}

export function formatPhotoReference(archive: Archive, id: string): string {
  return archive.getPhoto(id)?.remoteKey === null ? photoFileName(id) : id;
}

export function parsePhotoReference(text: string): PhotoReference | undefined {
  const [id = "", extension] = text.toLowerCase().split(".");
  return isUuid(id) ? { id, isRemote: extension === undefined } : undefined;
}

/**
 * Whether the device or the server has the photo. A remote key with no record
 * counts as available, because a new device gets the record on its first sync.
 */
export function isPhotoAvailable(
  { id, isRemote }: PhotoReference,
  archive: Archive,
  localFileNames: ReadonlySet<string>,
): boolean {
  if (localFileNames.has(photoFileName(id))) return true;
  const stored = archive.records.getRecord("photo", id);
  return stored ? !isTombstone(stored.record) : isRemote;
}
