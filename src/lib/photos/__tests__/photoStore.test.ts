import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { createPhotoStore } from "../photoStore";

function createFixture(fileNames: string[] = []) {
  const entries = new Map(fileNames.map((name) => [name, new Uint8Array(1)]));
  const files = {
    names: async () => [...entries.keys()],
    address: async (name) => (entries.has(name) ? `file:///${name}` : null),
    read: async (name) => entries.get(name) ?? null,
    write: vi.fn(async (name, bytes) => void entries.set(name, bytes)),
    remove: async (name) => void entries.delete(name),
  };
  const resizeImage = vi.fn(async (_uri, longEdge) => ({
    bytes: new Uint8Array(1),
    width: longEdge,
    height: longEdge,
  }));
  return {
    entries,
    files,
    resizeImage,
    store: createPhotoStore(files, resizeImage, randomUUID),
  };
}

test("an added photo is resized to a long edge of 1600 pixels", async () => {
  const { store, resizeImage } = createFixture();
  await store.add("file:///source.heic");
  expect(resizeImage).toHaveBeenCalledExactlyOnceWith(
    "file:///source.heic",
    1600,
  );
});

test("a thumbnail is generated once and then reused", async () => {
  const { store, resizeImage } = createFixture(["cover.jpg"]);
  await store.address("cover", "thumbnail");
  expect(await store.address("cover", "thumbnail")).toBe(
    "file:///cover.small.jpg",
  );
  expect(resizeImage).toHaveBeenCalledOnce();
});

test("the full photo is returned when its thumbnail cannot be written", async () => {
  const { store, files } = createFixture(["cover.jpg"]);
  files.write.mockRejectedValue(new Error("Storage is full."));
  expect(await store.address("cover", "thumbnail")).toBe("file:///cover.jpg");
});

test("a source that cannot be decoded is rejected as notAnImage", async () => {
  const { store, resizeImage } = createFixture();
  resizeImage.mockRejectedValue(new Error("Decoding failed."));
  await expect(store.add("file:///notes.txt")).rejects.toMatchObject({
    reason: "notAnImage",
  });
});

test("clean-up deletes only unreferenced photos and their thumbnails", async () => {
  const { store, entries } = createFixture([
    "used.jpg",
    "orphan.jpg",
    "orphan.small.jpg",
  ]);
  await store.sweep((id) => id === "used");
  expect([...entries.keys()]).toEqual(["used.jpg"]);
});

test("clean-up skips a photo added since launch", async () => {
  const { store } = createFixture();
  const { id } = await store.add("file:///source.jpg");
  await store.sweep(() => false);
  expect(await store.has(id)).toBe(true);
});
