import type { Credentials, Grant } from "@rafta/core/accounts";
import { and, eq } from "drizzle-orm";
import { Refusal } from "../refusals";
import { createAttemptLimiter } from "./attempts";
import { verifyPassword } from "./passwords";
import type { AccountServices } from "./services";
import type { SessionStore } from "./sessions";
import { accounts } from "./tables";

const createPasswordError = () =>
  new Refusal("wrongPassword", "The email address or the password is wrong.");

/** No response reveals whether an email address has an account. */
export function createAuthentication(
  services: AccountServices,
  sessionStore: SessionStore,
) {
  const { db, settings } = services;
  const passwordLimiter = createAttemptLimiter(services, {
    name: "password",
    maxAttempts: 10,
    windowMinutes: 15,
  });

  /** Returns the account's row, or throws. */
  async function verifyCredentials({ email, password }: Credentials) {
    await passwordLimiter.recordAttempt(email);
    const [account] = await db
      .select()
      .from(accounts)
      .where(eq(accounts.email, email));
    const isValid = await verifyPassword(
      settings,
      password,
      account?.passwordHash,
    );
    if (!account || !isValid) throw createPasswordError();
    await passwordLimiter.resetAttempts(email);
    return account;
  }

  async function signIn(credentials: Credentials): Promise<Grant> {
    const { id, passwordHash } = await verifyCredentials(credentials);
    return db.transaction(async (tx) => {
      // A reset may have committed while the old password was being verified.
      const [account] = await tx
        .select()
        .from(accounts)
        .where(
          and(eq(accounts.id, id), eq(accounts.passwordHash, passwordHash)),
        )
        .for("share");
      if (!account) throw createPasswordError();
      return sessionStore.createSession(tx, account);
    });
  }

  return {
    verifyCredentials,
    signIn,
    resetPasswordAttempts: passwordLimiter.resetAttempts,
  };
}

export type Authentication = ReturnType<typeof createAuthentication>;
