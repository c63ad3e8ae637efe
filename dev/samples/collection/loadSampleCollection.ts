import type { Item, Unstamped } from "@rafta/core/records";
import { randomUUID } from "expo-crypto";
import { currentLanguage } from "@/i18n";
import { openArchive } from "@/lib/archive";
import { photoFileName } from "@/lib/photos/photoStore";
import { openArchiveSlot } from "@/lib/settings";
import type { PhotoFiles, Services } from "@/services/types";
import { COVER_SIZE, drawCover } from "./drawCover";
import { SAMPLE_ITEMS } from "./items";

async function createCoverPhoto(item: Unstamped<Item>, photoFiles: PhotoFiles) {
  const id = randomUUID();
  const jpegBytes = await drawCover(item);
  await photoFiles.write(photoFileName(id), jpegBytes);
  await photoFiles.write(photoFileName(id, "thumbnail"), jpegBytes);
  return { ...COVER_SIZE, id, itemId: item.id, remoteKey: null };
}

/** Adds the sample items to the local archive if it is empty. Call it before `startApp`. */
export async function loadSampleCollection({ storage, photoFiles }: Services) {
  const archive = await openArchive({
    storage,
    name: openArchiveSlot.initial,
    deviceId: "sample",
    language: currentLanguage(),
  });
  if (archive.countItems("owned") + archive.countItems("wishlist") > 0) return;

  for (const fields of SAMPLE_ITEMS) {
    const item = { ...fields, id: randomUUID() };
    const isBook = item.type === "comic" || item.type === "manga";
    const photos = isBook ? [await createCoverPhoto(item, photoFiles)] : [];
    await archive.saveRecords({
      items: [{ ...item, photoIds: photos.map(({ id }) => id) }],
      photos,
    });
  }
}
