import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { createMemoryPhotoFiles } from "../../../../test/standIns/memoryPhotoFiles";
import { createPhotoStore } from "../photoStore";

async function createFixture(fileNames: string[] = []) {
  const files = createMemoryPhotoFiles();
  for (const name of fileNames) await files.write(name, new Uint8Array(1));
  const resizeImage = vi.fn(async (_uri, longEdge) => ({
    bytes: new Uint8Array(1),
    width: longEdge,
    height: longEdge,
  }));
  return {
    files,
    resizeImage,
    store: createPhotoStore(files, resizeImage, randomUUID),
  };
}

test("an added photo is resized to a long edge of 1600 pixels", async () => {
  const { store, resizeImage } = await createFixture();
  await store.add("file:///source.heic");
  expect(resizeImage).toHaveBeenCalledExactlyOnceWith(
    "file:///source.heic",
    1600,
  );
});

test("a thumbnail is generated once and then reused", async () => {
  const { store, resizeImage } = await createFixture(["cover.jpg"]);
  await store.address("cover", "thumbnail");
  expect(await store.address("cover", "thumbnail")).toBe(
    "memory:cover.small.jpg",
  );
  expect(resizeImage).toHaveBeenCalledOnce();
});

test("concurrent requests for one thumbnail resize the photo once", async () => {
  const { store, resizeImage } = await createFixture(["cover.jpg"]);
  await Promise.all([1, 2, 3].map(() => store.address("cover", "thumbnail")));
  expect(resizeImage).toHaveBeenCalledOnce();
});

test("the full photo is returned when its thumbnail cannot be written", async () => {
  const { store, files } = await createFixture(["cover.jpg"]);
  files.isFull = true;
  expect(await store.address("cover", "thumbnail")).toBe("memory:cover.jpg");
});

test("a source that cannot be decoded is rejected as notAnImage", async () => {
  const { store, resizeImage } = await createFixture();
  resizeImage.mockRejectedValue(new Error("Decoding failed."));
  await expect(store.add("file:///notes.txt")).rejects.toMatchObject({
    reason: "notAnImage",
  });
});

test("clean-up deletes only unreferenced photos and their thumbnails", async () => {
  const { store, files } = await createFixture([
    "used.jpg",
    "orphan.jpg",
    "orphan.small.jpg",
  ]);
  await store.sweep((id) => id === "used");
  expect(await files.names()).toEqual(["used.jpg"]);
});

test("clean-up skips a photo added since launch", async () => {
  const { store } = await createFixture();
  const { id } = await store.add("file:///source.jpg");
  await store.sweep(() => false);
  expect(await store.has(id)).toBe(true);
});
