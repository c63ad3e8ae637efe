import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { blankItem } from "@rafta/core/item";
import type { Item } from "@rafta/core/records";
import { openArchive, type Archive } from "@/lib/archive";
import { memoryStorage } from "../../standIns/memoryStorage";

/** Writes key-value `entries` directly to the IndexedDB storage stand-in while the app is closed. */
export async function writeStorageEntries(
  page: Page,
  entries: Iterable<[string, string]>,
) {
  await page.goto("/blank");
  await page.evaluate(
    async (entriesJson) => {
      const openRequest = indexedDB.open("rafta");
      openRequest.onupgradeneeded = () =>
        openRequest.result.createObjectStore("entries");
      await new Promise((resolve) => (openRequest.onsuccess = resolve));
      const transaction = openRequest.result.transaction(
        "entries",
        "readwrite",
      );
      for (const [key, value] of JSON.parse(entriesJson))
        transaction.objectStore("entries").put(value, key);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    JSON.stringify([...entries]),
  );
}

/**
 * Seeds the local archive with `items`, then opens the app at `path`. Omitted
 * fields default to an owned comic priced in USD. `prepareArchive` runs after
 * the items are saved.
 */
export async function openAppWithItems(
  page: Page,
  items: Partial<Item>[],
  path = "/",
  prepareArchive?: (archive: Archive) => Promise<unknown>,
) {
  const storage = memoryStorage();
  const archive = await openArchive({
    storage,
    name: "local",
    deviceId: "seed",
    language: "en",
  });
  await archive.saveRecords({
    items: items.map((item) => ({
      ...blankItem("comic", "USD"),
      id: randomUUID(),
      ...item,
    })),
  });
  await prepareArchive?.(archive);
  await writeStorageEntries(page, storage.entries);
  await page.goto(path);
}

/** Makes every storage write throw until the page reloads. Returns a function that restores writes. */
export async function simulateFullStorage(page: Page) {
  const originalPut = await page.evaluateHandle(
    () => IDBObjectStore.prototype.put,
  );
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Storage quota exceeded.", "QuotaExceededError");
    };
  });
  return () =>
    originalPut.evaluate((put) => {
      IDBObjectStore.prototype.put = put;
    });
}
