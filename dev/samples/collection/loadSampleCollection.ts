import { randomUUID } from "expo-crypto";
import { currentLanguage } from "@/i18n";
import { openArchive } from "@/lib/archive";
import { photoFileName } from "@/lib/photos/photoStore";
import { openArchiveSlot } from "@/lib/settings";
import type { Services } from "@/services/types";
import { COVER_SIZE, drawCover } from "./drawCover";
import { SAMPLE_ITEMS } from "./items";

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
    const itemId = randomUUID();
    const photo = { ...COVER_SIZE, id: randomUUID(), itemId, remoteKey: null };
    const jpegBytes = await drawCover(fields);
    await photoFiles.write(photoFileName(photo.id), jpegBytes);
    await photoFiles.write(photoFileName(photo.id, "thumbnail"), jpegBytes);
    await archive.saveRecords({
      items: [{ ...fields, id: itemId, photoIds: [photo.id] }],
      photos: [photo],
    });
  }
}
