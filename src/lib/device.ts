import { currencyForRegion } from "@rafta/core/money";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { currentLanguage, i18n, phoneLanguage } from "@/i18n";
import type { Services } from "@/services/types";
import { openArchive, type Archive } from "./archive";
import { openKept, type Kept } from "./kept";
import { createPhotoStore, type PhotoStore } from "./photos/photoStore";
import { shrinkWith } from "./photos/shrink";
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

async function identify(kept: Kept): Promise<string> {
  const known = kept.get(deviceIdSlot);
  if (known) return known;
  // Every record carries the id, so it is short.
  const id = randomUUID().slice(-12);
  const currency = currencyForRegion(getLocales()[0].regionCode);
  // A full phone still opens, and says so at the first save.
  await Promise.allSettled([
    kept.set(defaultCurrencySlot, currency),
    kept.set(deviceIdSlot, id),
  ]);
  return id;
}

export async function openDevice(services: Services): Promise<Device> {
  const { storage, photoFiles, documents } = services;
  const kept = await openKept(storage);
  const id = await identify(kept);
  await i18n.changeLanguage(kept.get(languageSlot) ?? phoneLanguage());
  const archives = new Map<string, Promise<Archive>>();
  return {
    id,
    services,
    kept,
    photos: createPhotoStore(photoFiles, shrinkWith(documents), randomUUID),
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
      return archive;
    },
  };
}
