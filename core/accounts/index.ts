import { z } from "zod";
import { LANGUAGES } from "../text";

export const PASSWORD_LENGTH = { min: 8, max: 200 };
export const CODE_DIGITS = 6;
export const CODE_MINUTES = 15;

/** What can be wrong with a field. Forms translate these; the server sends them as they are. */
export type AccountFieldProblem =
  | "emailInvalid"
  | "passwordMissing"
  | "passwordShort"
  | "passwordLong"
  | "codeInvalid";

const problem = (error: AccountFieldProblem) => ({ error });

/** A Turkish keyboard capitalises a first "i" to "İ", which has no one-letter lower case. */
const email = z
  .string()
  .trim()
  .max(254, problem("emailInvalid"))
  .overwrite((text) => text.replaceAll("İ", "i").toLowerCase())
  .pipe(z.email(problem("emailInvalid")));

const password = z
  .string()
  .min(1, problem("passwordMissing"))
  .max(PASSWORD_LENGTH.max, problem("passwordLong"));

const newPassword = z
  .string()
  .min(PASSWORD_LENGTH.min, problem("passwordShort"))
  .max(PASSWORD_LENGTH.max, problem("passwordLong"));

const code = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ""))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), problem("codeInvalid"));

export const credentialsSchema = z.object({ email, password });
export type Credentials = z.infer<typeof credentialsSchema>;

export const codeRequestSchema = z.object({
  email,
  language: z.enum(LANGUAGES).default("en"),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** The password travels with the code, so only the address's owner ever sets one. */
export const codeAnswerSchema = z.object({
  email,
  code,
  password: newPassword,
});
export type CodeAnswer = z.infer<typeof codeAnswerSchema>;

export const CODE_PURPOSES = ["signup", "reset"] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

export const refreshSchema = z.object({ refreshToken: z.string().max(200) });

export const deletionSchema = z.object({ password });

export const accountStatusSchema = z.object({ exists: z.boolean() });

const accountSchema = z.object({ id: z.uuid(), email: z.string() });
export type Account = z.infer<typeof accountSchema>;

/** What signing in and refreshing return. */
export const grantSchema = z.object({
  account: accountSchema,
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Grant = z.infer<typeof grantSchema>;
