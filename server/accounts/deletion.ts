import { eq } from "drizzle-orm";
import type { Authentication } from "./authentication";
import type { AccountServices } from "./services";
import { createSignedOutError } from "./sessions";
import { accounts, pendingCleanups } from "./tables";

/** Removes a deleted account's data outside the database. Must be idempotent. */
type CleanupHandler = (accountId: string) => Promise<void>;

export function createDeletion(
  { db }: AccountServices,
  { verifyCredentials }: Authentication,
) {
  const cleanupHandlers: CleanupHandler[] = [];

  async function runCleanup(accountId: string) {
    for (const handler of cleanupHandlers) await handler(accountId);
    await db
      .delete(pendingCleanups)
      .where(eq(pendingCleanups.accountId, accountId));
  }

  return {
    async deleteAccount(accountId: string, password: string) {
      const hasAccountId = eq(accounts.id, accountId);
      const [account] = await db.select().from(accounts).where(hasAccountId);
      if (!account) throw createSignedOutError();
      await verifyCredentials({ email: account.email, password });
      await db.transaction(async (tx) => {
        await tx.delete(accounts).where(hasAccountId);
        await tx
          .insert(pendingCleanups)
          .values({ accountId })
          .onConflictDoNothing();
      });
    },

    async hasAccount(accountId: string): Promise<boolean> {
      return (await db.$count(accounts, eq(accounts.id, accountId))) > 0;
    },

    runCleanup,

    addCleanupHandler(handler: CleanupHandler) {
      cleanupHandlers.push(handler);
    },

    async retryPendingCleanups() {
      const rows = await db.select().from(pendingCleanups);
      await Promise.all(rows.map(({ accountId }) => runCleanup(accountId)));
    },
  };
}
