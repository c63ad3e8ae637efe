import { randomBytes, randomUUID } from "node:crypto";
import type { Account, Grant } from "@rafta/core/accounts";
import { and, eq, gt, lte } from "drizzle-orm";
import type { Transaction } from "../database";
import { Refusal } from "../refusals";
import { keyedHash } from "./keyedHash";
import type { AccountServices } from "./services";
import { accounts, sessions } from "./tables";
import { createTokens } from "./tokens";

const IDLE_DAYS = 365;

export const createSignedOutError = () =>
  new Refusal("signedOut", "The token is missing, expired or revoked.");

export function createSessionStore(services: AccountServices) {
  const { db, settings, now } = services;
  const tokens = createTokens(services);
  const hashKey = (key: string) => keyedHash(settings, "session", key);
  const nextExpiry = () => new Date(now() + IDLE_DAYS * 86_400_000);

  async function createGrant(
    { id, email }: Account,
    session: { id: string; key: string; turn: number },
  ): Promise<Grant> {
    return {
      account: { id, email },
      accessToken: await tokens.accessToken(session.id),
      refreshToken: tokens.refreshToken(session.key, session.turn),
    };
  }

  async function revokeSession(refreshToken: string) {
    const token = tokens.readRefreshToken(refreshToken);
    if (!token) return;
    await db.delete(sessions).where(eq(sessions.keyHash, hashKey(token.key)));
  }

  return {
    revokeSession,

    async createSession(tx: Transaction, account: Account): Promise<Grant> {
      const key = randomBytes(32).toString("base64url");
      const session = { id: randomUUID(), turn: 1 };
      await tx.insert(sessions).values({
        ...session,
        accountId: account.id,
        keyHash: hashKey(key),
        expiresAt: nextExpiry(),
      });
      return createGrant(account, { ...session, key });
    },

    /**
     * A token always yields the same successor and works until that one is
     * used, so a lost reply costs nothing. A token ahead of the stored turn
     * means that the database was restored, and works too. One further behind
     * has been copied, which ends the session for both holders.
     */
    async refreshSession(refreshToken: string): Promise<Grant> {
      const token = tokens.readRefreshToken(refreshToken);
      if (!token) throw createSignedOutError();
      const turn = token.turn + 1;
      const [found] = await db
        .update(sessions)
        .set({ turn, expiresAt: nextExpiry() })
        .from(accounts)
        .where(
          and(
            eq(sessions.keyHash, hashKey(token.key)),
            eq(sessions.accountId, accounts.id),
            lte(sessions.turn, turn),
            gt(sessions.expiresAt, new Date(now())),
          ),
        )
        .returning({
          sessionId: sessions.id,
          id: sessions.accountId,
          email: accounts.email,
        });
      if (!found) {
        await revokeSession(refreshToken);
        throw createSignedOutError();
      }
      return createGrant(found, { id: found.sessionId, key: token.key, turn });
    },

    /** Reads the session too, so that an access token ends when its session does. */
    async getAccountId(authorization = ""): Promise<string> {
      const bearer = /^Bearer (.+)$/i.exec(authorization)?.[1];
      const sessionId = bearer && (await tokens.readAccessToken(bearer));
      if (!sessionId) throw createSignedOutError();
      const [session] = await db
        .select({ accountId: sessions.accountId })
        .from(sessions)
        .where(eq(sessions.id, sessionId));
      if (!session) throw createSignedOutError();
      return session.accountId;
    },
  };
}

export type SessionStore = ReturnType<typeof createSessionStore>;
