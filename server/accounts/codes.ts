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

const MAX_TRIES = 5;

export function generateCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
}

export function createCodeStore({ db, settings, now }: AccountServices) {
  const hashEmail = (email: string) => keyedHash(settings, "email", email);
  const hashCode = (email: string, code: string) =>
    keyedHash(settings, "code", email, code);

  return {
    /** A new code replaces the address's last one for the same purpose. */
    async storeCode(purpose: CodePurpose, email: string, code: string) {
      const values = {
        codeHash: hashCode(email, code),
        tries: 0,
        expiresAt: new Date(now() + CODE_MINUTES * 60_000),
      };
      await db
        .insert(emailCodes)
        .values({ emailHash: hashEmail(email), purpose, ...values })
        .onConflictDoUpdate({
          target: [emailCodes.emailHash, emailCodes.purpose],
          set: values,
        });
    },

    /** Resolves to true at most once, because the row stays locked from the update to the delete. */
    redeemCode(purpose: CodePurpose, email: string, code: string) {
      const isRedeemable = and(
        eq(emailCodes.emailHash, hashEmail(email)),
        eq(emailCodes.purpose, purpose),
        gt(emailCodes.expiresAt, new Date(now())),
        lt(emailCodes.tries, MAX_TRIES),
      );
      return db.transaction(async (tx) => {
        const [row] = await tx
          .update(emailCodes)
          .set({ tries: sql`${emailCodes.tries} + 1` })
          .where(isRedeemable)
          .returning();
        if (row?.codeHash !== hashCode(email, code)) return false;
        await tx
          .delete(emailCodes)
          .where(eq(emailCodes.emailHash, row.emailHash));
        return true;
      });
    },
  };
}
