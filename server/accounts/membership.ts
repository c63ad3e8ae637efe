import type {
  CodeAnswer,
  CodePurpose,
  CodeRequest,
  Credentials,
  Grant,
} from "@rafta/core/accounts";
import { and, eq } from "drizzle-orm";
import { Refusal } from "../refusals";
import { attemptLimit } from "./attempts";
import { createCodes } from "./codes";
import { LETTERS } from "./letters";
import { hashPassword, isPassword } from "./passwords";
import type { AccountServices } from "./services";
import { signedOut, type createSessions } from "./sessions";
import { accounts, pendingCleanups, sessions } from "./tables";

const wrongPassword = () =>
  new Refusal("wrongPassword", "The email address or the password is wrong.");
const wrongCode = () =>
  new Refusal("wrongCode", "The code is wrong, used up or expired.");

/** Joining, signing in and leaving. No answer depends on whether an address has an account. */
export function createMembership(
  services: AccountServices,
  beginSession: ReturnType<typeof createSessions>["begin"],
) {
  const { db, settings, mailer } = services;
  const codes = createCodes(services);
  const guesses = attemptLimit(services, {
    name: "password",
    max: 10,
    minutes: 15,
  });
  const mails = attemptLimit(services, {
    name: "mail",
    max: 10,
    minutes: 24 * 60,
  });

  async function accountAt(email: string) {
    const [account] = await db
      .select()
      .from(accounts)
      .where(eq(accounts.email, email));
    return account;
  }

  async function prove({ email, password }: Credentials) {
    await guesses.spend(email);
    const account = await accountAt(email);
    const isRight = await isPassword(settings, password, account?.passwordHash);
    if (!account || !isRight) throw wrongPassword();
    await guesses.forgive(email);
    return account;
  }

  return {
    async sendCode(purpose: CodePurpose, { email, language }: CodeRequest) {
      await mails.spend(email);
      const code = await codes.issue(purpose, email);
      const usable = (await accountAt(email)) ? "reset" : "signup";
      const letters = LETTERS[language][purpose];
      const letter =
        purpose === usable ? letters.withCode(code) : letters.withoutCode;
      await mailer.send({ to: email, ...letter }).catch((cause: unknown) => {
        const refusal = new Refusal("mailFailed", "The email was not sent.");
        throw Object.assign(refusal, { cause });
      });
    },

    /** Sets the password, signs every other device out and signs this one in. */
    async confirm(purpose: CodePurpose, answer: CodeAnswer): Promise<Grant> {
      const { email, code, password } = answer;
      if (!(await codes.redeem(purpose, email, code))) throw wrongCode();
      await guesses.forgive(email);
      const passwordHash = await hashPassword(settings, password);
      return db.transaction(async (tx) => {
        const [account] =
          purpose === "signup"
            ? await tx
                .insert(accounts)
                .values({ email, passwordHash })
                .onConflictDoNothing()
                .returning()
            : await tx
                .update(accounts)
                .set({ passwordHash })
                .where(eq(accounts.email, email))
                .returning();
        if (!account) throw wrongCode();
        await tx.delete(sessions).where(eq(sessions.accountId, account.id));
        return beginSession(tx, account);
      });
    },

    async signIn(credentials: Credentials): Promise<Grant> {
      const { id, passwordHash } = await prove(credentials);
      return db.transaction(async (tx) => {
        // A reset may have landed while the old password was being checked.
        const [account] = await tx
          .select()
          .from(accounts)
          .where(
            and(eq(accounts.id, id), eq(accounts.passwordHash, passwordHash)),
          )
          .for("share");
        if (!account) throw wrongPassword();
        return beginSession(tx, account);
      });
    },

    async hasAccount(accountId: string): Promise<boolean> {
      return (await db.$count(accounts, eq(accounts.id, accountId))) > 0;
    },

    async deleteAccount(accountId: string, password: string) {
      const hasAccountId = eq(accounts.id, accountId);
      const [account] = await db.select().from(accounts).where(hasAccountId);
      if (!account) throw signedOut();
      await prove({ email: account.email, password });
      await db.transaction(async (tx) => {
        await tx.delete(accounts).where(hasAccountId);
        await tx
          .insert(pendingCleanups)
          .values({ accountId })
          .onConflictDoNothing();
      });
    },
  };
}
