import { currencyForRegion } from "@rafta/core/money";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { currentLanguage, i18n, phoneLanguage } from "@/i18n";
import type { Services } from "@/services/types";
import { openArchive, type Archive } from "./archive";
import { loadDeviceId } from "./deviceId";
import { openKept, type Kept } from "./kept";
import { createPhotoStore, type PhotoStore } from "./photos/photoStore";
import { createImageResizer } from "./photos/imageResizer";
import { defaultCurrencySlot, deviceIdSlot, languageSlot } from "./settings";

/** All that Rafta keeps on this phone. */
export interface Device {
  id: string;
  services: Services;
  kept: Kept;
  photos: PhotoStore;
  /** One name always gives the same archive, so each has a single writer. */
  openArchive(name: string): Promise<Archive>;
}

export async function openDevice(services: Services): Promise<Device> {
  const { storage, secrets, photoFiles, documents } = services;
  const kept = await openKept(storage);
  const isFirstLaunch = kept.get(deviceIdSlot) === null;
  if (isFirstLaunch) {
    const currency = currencyForRegion(getLocales()[0].regionCode);
    // With full storage the app must still open. The first save reports the error.
    await Promise.allSettled([kept.set(defaultCurrencySlot, currency)]);
  }
  const id = await loadDeviceId(kept, secrets, randomUUID);
  await i18n.changeLanguage(kept.get(languageSlot) ?? phoneLanguage());
  const archives = new Map<string, Promise<Archive>>();
  return {
    id,
    services,
    kept,
    photos: createPhotoStore(
      photoFiles,
      createImageResizer(documents),
      randomUUID,
    ),
    openArchive(name) {
      const archive =
        archives.get(name) ??
        openArchive({
          storage,
          name,
          deviceId: id,
          language: currentLanguage(),
        });
      archives.set(name, archive);
      // A failed open is not cached, so that the error screen can retry it.
      archive.catch(() => archives.delete(name));
      return archive;
    },
  };
}
