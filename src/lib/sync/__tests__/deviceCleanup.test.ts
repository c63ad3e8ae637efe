import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { z } from "zod";
import { slot } from "@/lib/kept";
import {
  cleanUpDevice,
  eraseDevice,
  markOwnerDeleted,
  openAccountArchive,
} from "..";
import { protectImported } from "../imported";
import { createMemoryPhotoFiles } from "../../../../test/standIns/memoryPhotoFiles";
import { memoryStorage } from "../../../../test/standIns/memoryStorage";
import { createItem, createJpeg } from "../../../../test/support/records";
import { openTestDevice } from "../../../../test/support/syncClient";

const DAY_MS = 86_400_000;
const draftSlot = slot("draft", z.array(z.string()), []);
const firstAccount = { id: randomUUID(), email: "first@example.com" };
const secondAccount = { id: randomUUID(), email: "second@example.com" };
const photoId = randomUUID();
const item = createItem({ title: "Private title", photoIds: [photoId] });

let services, currentTime, device, archive;

async function launchApp() {
  device = await openTestDevice(services, { now: () => currentTime });
  archive = await device.openArchive("local");
}

beforeEach(async () => {
  services = { storage: memoryStorage(), photoFiles: createMemoryPhotoFiles() };
  currentTime = Date.UTC(2027, 0, 1);
  await launchApp();
  await device.photos.storeDownloadedPhoto(photoId, createJpeg());
});

describe("a deleted item", () => {
  beforeEach(async () => {
    await archive.saveRecords({ items: [item] });
    await archive.deleteRecords("item", [item.id]);
  });

  async function cleanUpAfter(dayCount) {
    currentTime += dayCount * DAY_MS;
    await cleanUpDevice(device);
    return {
      hasItem: archive.getItem(item.id) !== undefined,
      hasPhoto: await device.photos.has(photoId),
    };
  }

  test("is retained with its photo for 29 days", async () => {
    expect(await cleanUpAfter(29)).toEqual({ hasItem: true, hasPhoto: true });
  });

  test("is purged with its photo after 31 days", async () => {
    expect(await cleanUpAfter(31)).toEqual({ hasItem: false, hasPhoto: false });
  });

  test("is left for the server to purge if the archive has an account", async () => {
    await openAccountArchive(device, firstAccount);
    expect(await cleanUpAfter(31)).toEqual({ hasItem: true, hasPhoto: true });
  });

  test("is purged by the device once the account is deleted", async () => {
    await openAccountArchive(device, firstAccount);
    await markOwnerDeleted(device, archive);
    expect(await cleanUpAfter(31)).toEqual({ hasItem: false, hasPhoto: false });
  });

  test("leaves its photo to a duplicate", async () => {
    await archive.saveRecords({ items: [createItem({ photoIds: [photoId] })] });
    expect(await cleanUpAfter(31)).toEqual({ hasItem: false, hasPhoto: true });
  });
});

describe("a photo file that the open archive does not list", () => {
  async function isPhotoRetained() {
    await cleanUpDevice(device);
    return device.photos.has(photoId);
  }

  test("is removed", async () => {
    expect(await isPhotoRetained()).toBe(false);
  });

  test("is retained while a draft of an earlier launch lists it", async () => {
    await device.kept.set(draftSlot, [photoId]);
    await launchApp();
    expect(await isPhotoRetained()).toBe(true);
  });

  test("is retained while another account's archive lists it", async () => {
    await openAccountArchive(device, firstAccount);
    const otherArchive = await openAccountArchive(device, secondAccount);
    await otherArchive.saveRecords({ items: [item] });
    await launchApp();
    expect(await isPhotoRetained()).toBe(true);
  });

  test("is retained if an item is saved with it during the clean-up", async () => {
    const listFileNames = services.photoFiles.names;
    services.photoFiles.names = async () => {
      await archive.saveRecords({ items: [item] });
      return listFileNames();
    };
    expect(await isPhotoRetained()).toBe(true);
  });

  test("is retained while a storage entry is unreadable", async () => {
    await archive.saveRecords({ items: [item] });
    for (const [key, value] of services.storage.entries) {
      if (value.includes(item.title)) services.storage.entries.set(key, "{");
    }
    await launchApp();
    expect(await isPhotoRetained()).toBe(true);
  });
});

test("erasing the device leaves no item, account or photo in storage", async () => {
  for (const account of [firstAccount, secondAccount]) {
    const accountArchive = await openAccountArchive(device, account);
    await protectImported(services.storage, accountArchive, [item.id]);
    await accountArchive.saveRecords({ items: [item] });
  }
  await eraseDevice(device, []);
  const storedText = JSON.stringify([...services.storage.entries]);
  expect(storedText).not.toMatch(
    new RegExp(`${item.id}|${item.title}|example.com`),
  );
  expect(await services.photoFiles.names()).toEqual([]);
});

test("erasing the device clears the cached exports and photo copies", async () => {
  const clearCache = vi.spyOn(device.services.documents, "clearCache");
  await eraseDevice(device, []);
  expect(clearCache).toHaveBeenCalledOnce();
});
