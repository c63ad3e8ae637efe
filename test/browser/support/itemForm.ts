import type { Page } from "@playwright/test";
import jpeg from "jpeg-js";
import { expect, getButton, getField } from "./test";

/** Fills the fields named by the keys of `textsByLabel`, in order. */
export async function fillFields(
  page: Page,
  textsByLabel: Record<string, string>,
) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(page, label).fill(text);
  }
}

export async function expectFieldValues(
  page: Page,
  valuesByLabel: Record<string, string>,
) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await expect(getField(page, label)).toHaveValue(value);
  }
}

/** Taps Save and waits for the detail screen. */
export async function saveForm(page: Page) {
  await getButton(page, "Save").click();
  await expect(getButton(page, "Edit")).toBeVisible();
}

export function createJpegFile(
  width: number,
  height: number,
  exifBuffer?: Buffer,
) {
  const image = {
    width,
    height,
    exifBuffer,
    data: Buffer.alloc(width * height * 4, 160),
  };
  return {
    name: "photo.jpg",
    mimeType: "image/jpeg",
    buffer: jpeg.encode(image).data,
  };
}

export async function pickPhotos(
  page: Page,
  source: "Camera" | "Gallery",
  files: ReturnType<typeof createJpegFile>[],
) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, source).click();
  await (await fileChooser).setFiles(files);
}

/** Waits until the stored drafts contain `text`, so that a reload cannot race the write. */
export async function waitForStoredDraft(page: Page, text: string) {
  const readDrafts = () =>
    page.evaluate(async () => {
      const openRequest = indexedDB.open("rafta");
      await new Promise((resolve) => (openRequest.onsuccess = resolve));
      const readRequest = openRequest.result
        .transaction("entries")
        .objectStore("entries")
        .getAll(IDBKeyRange.bound("kept/", "kept0"));
      await new Promise((resolve) => (readRequest.onsuccess = resolve));
      return readRequest.result.join();
    });
  await expect.poll(readDrafts).toContain(text);
}
