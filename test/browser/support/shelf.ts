import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { blankItem } from "@rafta/core/item";
import type { Item } from "@rafta/core/records";
import { openArchive, type Archive } from "@/lib/archive";
import { memoryStorage } from "../../standIns/memoryStorage";

const openLocal = (storage: ReturnType<typeof memoryStorage>) =>
  openArchive({ storage, name: "local", deviceId: "seed", language: "en" });

/** Writes straight into the browser's stand-in storage, with the app closed. */
export async function storeEntries(
  page: Page,
  entries: Iterable<[string, string]>,
) {
  await page.goto("/blank");
  await page.evaluate(
    async (json) => {
      const opening = indexedDB.open("rafta");
      opening.onupgradeneeded = () =>
        opening.result.createObjectStore("entries");
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const transaction = opening.result.transaction("entries", "readwrite");
      for (const [key, value] of JSON.parse(json))
        transaction.objectStore("entries").put(value, key);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    JSON.stringify([...entries]),
  );
}

/** Opens the app on a phone that already holds these items: comics priced in dollars, unless they say otherwise. */
export async function openWith(
  page: Page,
  items: Partial<Item>[],
  path = "/",
  prepare?: (archive: Archive) => Promise<unknown>,
) {
  const storage = memoryStorage();
  const archive = await openLocal(storage);
  await archive.save({
    items: items.map((item) => ({
      ...blankItem("comic", "USD"),
      id: randomUUID(),
      ...item,
    })),
  });
  await prepare?.(archive);
  await storeEntries(page, storage.entries);
  await page.goto(path);
}

/** Makes every write fail as on a full phone, until it is undone or the page reloads. */
export async function fillStorage(page: Page) {
  const put = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The disk is full.", "QuotaExceededError");
    };
  });
  return () =>
    put.evaluate((original) => void (IDBObjectStore.prototype.put = original));
}
