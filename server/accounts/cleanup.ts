import { eq } from "drizzle-orm";
import type { Db } from "../database";
import { pendingCleanups } from "./tables";

type CleanupHandler = (accountId: string) => Promise<void>;

/** Removes a deleted account's data outside the database. Handlers must be idempotent. */
export function createAccountCleanup(db: Db) {
  const handlers: CleanupHandler[] = [];

  async function runCleanup(accountId: string) {
    for (const handler of handlers) await handler(accountId);
    await db
      .delete(pendingCleanups)
      .where(eq(pendingCleanups.accountId, accountId));
  }

  return {
    runCleanup,
    addHandler(handler: CleanupHandler) {
      handlers.push(handler);
    },
    async retryPendingCleanups() {
      const rows = await db.select().from(pendingCleanups);
      await Promise.all(rows.map(({ accountId }) => runCleanup(accountId)));
    },
  };
}
