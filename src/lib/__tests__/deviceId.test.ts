import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { createMemorySecrets } from "../../../test/standIns/memorySecrets";
import { memoryStorage } from "../../../test/standIns/memoryStorage";
import { loadDeviceId } from "../deviceId";
import { openKept } from "../kept";

async function launchDevice(storage, secrets) {
  return loadDeviceId(await openKept(storage), secrets, randomUUID);
}

test("the device id is stable across launches", async () => {
  const storage = memoryStorage();
  const secrets = createMemorySecrets();
  const firstId = await launchDevice(storage, secrets);
  expect(await launchDevice(storage, secrets)).toBe(firstId);
});

test("a backup restored on another phone gets a new device id", async () => {
  const storage = memoryStorage();
  const originalId = await launchDevice(storage, createMemorySecrets());
  const restoredStorage = memoryStorage(new Map(storage.entries));
  expect(await launchDevice(restoredStorage, createMemorySecrets())).not.toBe(
    originalId,
  );
});

test("a device id is returned when storage is full", async () => {
  const storage = memoryStorage();
  storage.beforeWrite = () => {
    throw new Error("Storage is full.");
  };
  expect(await launchDevice(storage, createMemorySecrets())).toMatch(
    /^[0-9a-f]{12}$/,
  );
});
