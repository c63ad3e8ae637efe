import "fake-indexeddb/auto";
import { afterEach, describe, expect, test } from "@jest/globals";
import { Directory, File, Paths } from "expo-file-system";
import { phoneServices } from "@/services/phone";
import { alarms } from "../../dev/standIns/browser/alarms";
import { photoFiles } from "../../dev/standIns/browser/photoFiles";
import { secrets } from "../../dev/standIns/browser/secrets";
import { storage } from "../../dev/standIns/browser/storage";
import { createMemoryPhotoFiles } from "../standIns/memoryPhotoFiles";
import { createMemorySecrets } from "../standIns/memorySecrets";
import { memoryStorage } from "../standIns/memoryStorage";

describe.each([
  ["phone", phoneServices.storage],
  ["browser", storage],
  ["in-memory", memoryStorage()],
])("%s storage", (_name, store) => {
  afterEach(async () => store.remove(await store.keys()));

  test("reads values in key order, with null for a missing key", async () => {
    await store.write("a", "çizgi 進撃");
    await store.write("b", "2");
    expect(await store.read(["b", "missing", "a"])).toEqual([
      "2",
      null,
      "çizgi 進撃",
    ]);
  });

  test("overwrites an existing key", async () => {
    await store.write("a", "old");
    await store.write("a", "new");
    expect(await store.read(["a"])).toEqual(["new"]);
  });

  test("removes only the given keys", async () => {
    await store.write("a", "1");
    await store.write("b", "2");
    await store.remove(["a", "missing"]);
    expect(await store.keys()).toEqual(["b"]);
  });
});

describe.each([
  ["phone", phoneServices.secrets],
  ["browser", secrets],
  ["in-memory", createMemorySecrets()],
])("%s secrets", (_name, store) => {
  test("reads a written value", async () => {
    await store.write("token", "value");
    expect(await store.read("token")).toBe("value");
  });

  test("reads null after removal", async () => {
    await store.write("token", "value");
    await store.remove("token");
    expect(await store.read("token")).toBeNull();
  });
});

describe.each([
  ["phone", phoneServices.photoFiles],
  ["browser", photoFiles],
  ["in-memory", createMemoryPhotoFiles()],
])("%s photo files", (_name, files) => {
  afterEach(() => files.remove("cover.jpg"));

  test("reads the bytes that were written last", async () => {
    await files.write("cover.jpg", new Uint8Array([1, 2, 3]));
    await files.write("cover.jpg", new Uint8Array([255, 216]));
    expect([...(await files.read("cover.jpg"))]).toEqual([255, 216]);
  });

  test("lists file names without a directory", async () => {
    await files.write("cover.jpg", new Uint8Array([1]));
    expect(await files.names()).toEqual(["cover.jpg"]);
  });

  test("returns no URI for a removed file", async () => {
    await files.write("cover.jpg", new Uint8Array([1]));
    await files.remove("cover.jpg");
    expect(await files.address("cover.jpg")).toBeNull();
  });
});

describe("clearing the phone's cache", () => {
  test("deletes exports and picked photos", async () => {
    const pickerDirectory = new Directory(Paths.cache, "ImagePicker");
    pickerDirectory.create();
    new File(pickerDirectory, "picked.jpg").write("photo");
    new File(Paths.cache, "export.csv").write("title");
    await phoneServices.documents.clearCache();
    expect(Paths.cache.list()).toEqual([]);
  });

  test("retains stored photos", async () => {
    await phoneServices.photoFiles.write("cover.jpg", new Uint8Array([1]));
    await phoneServices.documents.clearCache();
    expect(await phoneServices.photoFiles.names()).toEqual(["cover.jpg"]);
  });
});

describe.each([
  ["phone", phoneServices.alarms],
  ["browser", alarms],
])("%s alarms", (_name, scheduler) => {
  const alarm = {
    id: "reminder",
    fireAt: Date.now() + 3_600_000,
    title: "Saga #8",
    body: "Out today",
    itemId: null,
  };
  afterEach(() => scheduler.cancel(alarm.id));

  test("scheduling an id again replaces the pending alarm", async () => {
    const updatedAlarm = { ...alarm, body: "Delayed" };
    await scheduler.schedule(alarm);
    await scheduler.schedule(updatedAlarm);
    expect(await scheduler.pending()).toEqual([updatedAlarm]);
  });

  test("a cancelled alarm is not pending", async () => {
    await scheduler.schedule(alarm);
    await scheduler.cancel(alarm.id);
    expect(await scheduler.pending()).toEqual([]);
  });
});
