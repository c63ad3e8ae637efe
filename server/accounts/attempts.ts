import { eq, lte, sql } from "drizzle-orm";
import { Refusal } from "../refusals";
import { keyedHash } from "./keyedHash";
import type { AccountServices } from "./services";
import { attempts } from "./tables";

interface Limit {
  name: string;
  max: number;
  minutes: number;
}

/** Counted in the database, so that the limit holds across processes. */
export function attemptLimit(
  { db, settings, now }: AccountServices,
  { name, max, minutes }: Limit,
) {
  const keyOf = (who: string) => keyedHash(settings, "attempts", name, who);

  return {
    /** Counts an attempt before it is made, so that many at once gain nothing. */
    async spend(who: string) {
      const expiresAt = new Date(now() + minutes * 60_000);
      const lapsed = lte(attempts.expiresAt, new Date(now()));
      const [spent] = await db
        .insert(attempts)
        .values({ keyHash: keyOf(who), count: 1, expiresAt })
        .onConflictDoUpdate({
          target: attempts.keyHash,
          set: {
            count: sql`case when ${lapsed} then 1 else ${attempts.count} + 1 end`,
            expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${attempts.expiresAt} end`,
          },
        })
        .returning();
      if (!spent || spent.count <= max) return;
      const seconds = Math.ceil((spent.expiresAt.getTime() - now()) / 1000);
      throw new Refusal(
        "tooManyRequests",
        `Too many attempts. Try again in ${seconds} seconds.`,
        seconds,
      );
    },
    async forgive(who: string) {
      await db.delete(attempts).where(eq(attempts.keyHash, keyOf(who)));
    },
  };
}
