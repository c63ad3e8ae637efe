import { grantSchema, type Grant } from "@rafta/core/accounts";
import { createTaskQueue } from "@/lib/taskQueue";
import type { SecretStore } from "@/services/types";

const STORAGE_KEY = "session";

/** Stores the account and both tokens in one entry, so that they change atomically. */
export function createGrantStore(secrets: SecretStore) {
  const enqueueWrite = createTaskQueue();

  return {
    /** Returns null if the entry is missing or cannot be decrypted, as after a device restore. */
    async readGrant(): Promise<Grant | null> {
      try {
        const json = await secrets.read(STORAGE_KEY);
        return json ? grantSchema.parse(JSON.parse(json)) : null;
      } catch {
        return null;
      }
    },
    writeGrant: (grant: Grant) =>
      enqueueWrite(() => secrets.write(STORAGE_KEY, JSON.stringify(grant))),
    removeGrant: () => enqueueWrite(() => secrets.remove(STORAGE_KEY)),
  };
}
