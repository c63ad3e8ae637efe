import { fileURLToPath } from "node:url";
import { readSettings, settingsSchema } from "../../server/settings";
import { devDatabaseUrl } from "./localDatabase";

const DEFAULTS = {
  MEDIA_DIR: fileURLToPath(new URL("../../.cache/media", import.meta.url)),
  REQUESTS_PER_MINUTE: 1_000_000,
  ACCOUNT_ATTEMPTS_PER_HOUR: 1_000_000,
  LOG_LEVEL: "warn",
};

/**
 * Never read from the environment, so that a production server refuses the dev
 * logins and tokens even when it is pointed at the same database.
 */
const SECRETS = {
  TOKEN_SECRET: "this token secret is for development only",
  PASSWORD_PEPPER: "this password pepper is for development only",
};

export function devSettings(samples: Record<string, string | undefined> = {}) {
  return readSettings(settingsSchema, DEFAULTS, samples, process.env, {
    ...SECRETS,
    DATABASE_URL: devDatabaseUrl(),
  });
}
