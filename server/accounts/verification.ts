import type {
  CodeAnswer,
  CodePurpose,
  CodeRequest,
  Grant,
} from "@rafta/core/accounts";
import { eq } from "drizzle-orm";
import { Refusal } from "../refusals";
import { createAttemptLimiter } from "./attempts";
import type { Authentication } from "./authentication";
import { createCodeStore, generateCode } from "./codes";
import { EMAIL_TEMPLATES } from "./emailTemplates";
import { hashPassword } from "./passwords";
import type { AccountServices } from "./services";
import type { SessionStore } from "./sessions";
import { accounts, sessions } from "./tables";

const createCodeError = () =>
  new Refusal("wrongCode", "The code is wrong, used or expired.");

/** Sign-up and password reset by emailed code. No response reveals whether an address has an account. */
export function createVerification(
  services: AccountServices,
  sessionStore: SessionStore,
  { resetPasswordAttempts }: Authentication,
) {
  const { db, settings, mailer } = services;
  const codeStore = createCodeStore(services);
  const mailLimiter = createAttemptLimiter(services, {
    name: "mail",
    maxAttempts: 10,
    windowMinutes: 24 * 60,
  });

  return {
    async sendCode(purpose: CodePurpose, { email, language }: CodeRequest) {
      await mailLimiter.recordAttempt(email);
      const accountCount = await db.$count(accounts, eq(accounts.email, email));
      const validPurpose = accountCount > 0 ? "reset" : "signup";
      const code = generateCode();
      const templates = EMAIL_TEMPLATES[language][purpose];
      const content =
        purpose === validPurpose
          ? templates.withCode(code)
          : templates.withoutCode;
      try {
        await mailer.send({ to: email, ...content });
      } catch (cause) {
        await mailLimiter.revertAttempt(email);
        const error = new Refusal("mailFailed", "The email was not sent.");
        throw Object.assign(error, { cause });
      }
      // Only a counted email stores a code, because that limit also bounds code guessing.
      await codeStore.storeCode(purpose, email, code);
    },

    /** Sets the password, revokes the account's sessions and creates a new one. */
    async confirmCode(
      purpose: CodePurpose,
      { email, code, password }: CodeAnswer,
    ): Promise<Grant> {
      const isValid = await codeStore.redeemCode(purpose, email, code);
      if (!isValid) throw createCodeError();
      await resetPasswordAttempts(email);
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
        if (!account) throw createCodeError();
        await tx.delete(sessions).where(eq(sessions.accountId, account.id));
        return sessionStore.createSession(tx, account);
      });
    },
  };
}
