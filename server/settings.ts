import { z } from "zod";

const text = z.string({ error: "must be set" });
const secret = text.min(32, "must be at least 32 characters long");
const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

/** PostgreSQL's `user@/name` form has no host, which `URL` requires. */
const databaseUrl = text
  .regex(/^postgres(ql)?:\/\//, {
    error: "must begin postgres://",
    abort: true,
  })
  .refine(
    (url) => URL.canParse(url.replace("@/", "@localhost/")),
    "must be a valid URL, with special characters in the password percent-encoded",
  );

const proxyAddress = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const proxyList = text.refine(
  (list) =>
    list
      .split(",")
      .every((entry) => proxyAddress.safeParse(entry.trim()).success),
  "must be comma-separated IP addresses or CIDR ranges",
);

export const settingsSchema = z.object({
  DATABASE_URL: databaseUrl,
  TOKEN_SECRET: secret,
  PASSWORD_PEPPER: secret.optional(),
  MEDIA_DIR: text,
  MEDIA_QUOTA_MB: whole(1, 10_000_000).default(2048),
  NEWS_SOURCES_FILE: text.optional(),
  RECOMMENDATIONS_FILE: text.optional(),
  HOST: text.default("127.0.0.1"),
  PORT: whole(0, 65_535).default(4000),
  TRUSTED_PROXIES: proxyList.default("loopback"),
  REQUESTS_PER_MINUTE: whole(1, 1e9).default(1200),
  ACCOUNT_ATTEMPTS_PER_HOUR: whole(1, 1e9).default(100),
  LOG_LEVEL: z
    .enum(["silent", "error", "warn", "info"], {
      error: "must be silent, error, warn or info",
    })
    .default("info"),
});
export type Settings = z.infer<typeof settingsSchema>;

export const productionSettingsSchema = settingsSchema.extend({
  SMTP_URL: text.pipe(
    z.url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: "must be an smtp:// or smtps:// URL",
    }),
  ),
  MAIL_FROM: text.includes("@", "must contain an email address"),
});

/** An empty variable counts as unset. The error names settings, never their values. */
export function readSettings<T>(
  schema: z.ZodType<T>,
  ...sources: Record<string, string | number | undefined>[]
): T {
  const given = sources
    .flatMap((source) => Object.entries(source))
    .filter(([, value]) => value !== undefined && value !== "");
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map(({ path, message }) => `${path.join(".")} ${message}.`)
      .join(" "),
  );
}
