import type { SecretStore } from "@/services/types";
import type { Kept } from "./kept";
import { deviceIdSlot } from "./settings";

const SECRET_KEY = "deviceId";
/** Every record stores device ids, so they are shorter than a UUID. */
const DEVICE_ID_LENGTH = 12;

/**
 * Returns the id that sync uses to tell this device's edits from others'.
 * Backups copy `settings` to another phone but not `secrets`, so a mismatch
 * between the two generates a new id.
 */
export async function loadDeviceId(
  settings: Kept,
  secrets: SecretStore,
  createUuid: () => string,
): Promise<string> {
  const storedId = settings.get(deviceIdSlot);
  const secretId = await secrets.read(SECRET_KEY).catch(() => null);
  if (storedId !== null && storedId === secretId) return storedId;

  const deviceId = createUuid().slice(-DEVICE_ID_LENGTH);
  // If either write fails, the next launch generates another id, which is safe.
  await Promise.allSettled([
    settings.set(deviceIdSlot, deviceId),
    secrets.write(SECRET_KEY, deviceId),
  ]);
  return deviceId;
}
