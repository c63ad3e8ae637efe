import { eq, lte, sql } from "drizzle-orm";
import { Refusal } from "../refusals";
import { keyedHash } from "./keyedHash";
import type { AccountServices } from "./services";
import { attempts } from "./tables";

interface LimitOptions {
  name: string;
  maxAttempts: number;
  windowMinutes: number;
}

/** Counts attempts per email or IP address in the database, so that the limit holds across processes. */
export function createAttemptLimiter(
  { db, settings, now }: AccountServices,
  { name, maxAttempts, windowMinutes }: LimitOptions,
) {
  const hashKey = (key: string) => keyedHash(settings, "attempts", name, key);
  const hasKey = (key: string) => eq(attempts.keyHash, hashKey(key));

  return {
    /** Throws over the limit. Call it before the attempt, so that concurrent attempts all count. */
    async recordAttempt(key: string) {
      const expiresAt = new Date(now() + windowMinutes * 60_000);
      const isExpired = lte(attempts.expiresAt, new Date(now()));
      const [counter] = await db
        .insert(attempts)
        .values({ keyHash: hashKey(key), count: 1, expiresAt })
        .onConflictDoUpdate({
          target: attempts.keyHash,
          set: {
            count: sql`case when ${isExpired} then 1 else ${attempts.count} + 1 end`,
            expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${attempts.expiresAt} end`,
          },
        })
        .returning();
      if (!counter || counter.count <= maxAttempts) return;
      const retryAfterSeconds = Math.ceil(
        (counter.expiresAt.getTime() - now()) / 1000,
      );
      throw new Refusal(
        "tooManyRequests",
        `Too many attempts. Try again in ${retryAfterSeconds} seconds.`,
        retryAfterSeconds,
      );
    },

    async revertAttempt(key: string) {
      await db
        .update(attempts)
        .set({ count: sql`${attempts.count} - 1` })
        .where(hasKey(key));
    },

    async resetAttempts(key: string) {
      await db.delete(attempts).where(hasKey(key));
    },
  };
}
