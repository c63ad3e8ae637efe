import { randomInt } from "node:crypto";
import {
  CODE_DIGITS,
  CODE_MINUTES,
  type CodePurpose,
} from "@rafta/core/accounts";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { keyedHash } from "./keyedHash";
import type { AccountServices } from "./services";
import { emailCodes } from "./tables";

const TRIES = 5;

export function createCodes({ db, settings, now }: AccountServices) {
  const hashEmail = (email: string) => keyedHash(settings, "email", email);
  const hashCode = (email: string, code: string) =>
    keyedHash(settings, "code", email, code);

  return {
    /** A new code replaces the address's last one for the same purpose. */
    async issue(purpose: CodePurpose, email: string): Promise<string> {
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(
        CODE_DIGITS,
        "0",
      );
      const fresh = {
        codeHash: hashCode(email, code),
        tries: 0,
        expiresAt: new Date(now() + CODE_MINUTES * 60_000),
      };
      await db
        .insert(emailCodes)
        .values({ emailHash: hashEmail(email), purpose, ...fresh })
        .onConflictDoUpdate({
          target: [emailCodes.emailHash, emailCodes.purpose],
          set: fresh,
        });
      return code;
    },

    /** True once at most: the row stays locked from the count to the delete. */
    redeem(purpose: CodePurpose, email: string, code: string) {
      const isOpen = and(
        eq(emailCodes.emailHash, hashEmail(email)),
        eq(emailCodes.purpose, purpose),
        gt(emailCodes.expiresAt, new Date(now())),
        lt(emailCodes.tries, TRIES),
      );
      return db.transaction(async (tx) => {
        const [tried] = await tx
          .update(emailCodes)
          .set({ tries: sql`${emailCodes.tries} + 1` })
          .where(isOpen)
          .returning();
        if (tried?.codeHash !== hashCode(email, code)) return false;
        await tx
          .delete(emailCodes)
          .where(eq(emailCodes.emailHash, tried.emailHash));
        return true;
      });
    },
  };
}
