import { readFile } from "node:fs/promises";
import { expect, it, onTestFinished, vi } from "vitest";
import { devSettings } from "../../dev/server/settings";
import { productionSettingsSchema, readSettings } from "../settings";

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://localhost/rafta",
  TOKEN_SECRET: "x".repeat(32),
  MEDIA_DIR: "media",
  SMTP_URL: "smtps://user:password@localhost:465",
  MAIL_FROM: "no-reply@example.com",
};

function parseSettings(overrides = {}) {
  return readSettings(productionSettingsSchema, {
    ...REQUIRED_SETTINGS,
    ...overrides,
  });
}

it.each(Object.keys(REQUIRED_SETTINGS))("has no default for %s", (name) => {
  expect(() => parseSettings({ [name]: "" })).toThrow(`${name} must be set.`);
});

it.each([
  ["DATABASE_URL", "mysql://user:password@localhost/rafta"],
  ["DATABASE_URL", "postgres://user:pass/word@localhost/rafta"],
  ["TRUSTED_PROXIES", "proxy.example"],
  ["TOKEN_SECRET", "x".repeat(31)],
  ["SMTP_URL", "localhost:25"],
  ["SMTP_URL", "smtp://user:pass/word@localhost"],
  ["MAIL_FROM", "Rafta"],
  ["PORT", "70000"],
  ["MEDIA_QUOTA_MB", "2 GB"],
  ["LOG_LEVEL", "trace"],
])("rejects %s=%s without printing the value", (name, value) => {
  const parseInvalidSettings = () => parseSettings({ [name]: value });
  expect(parseInvalidSettings).toThrow(`${name} must`);
  expect(parseInvalidSettings).not.toThrow(value);
});

it.each([
  ["DATABASE_URL", "postgres://rafta@/rafta?host=/var/run/postgresql"],
  ["DATABASE_URL", "postgresql://user:pass%2Fword@localhost:5433/rafta"],
  ["TRUSTED_PROXIES", "loopback, 192.0.2.1,2001:db8::/32"],
])("accepts %s=%s", (name, value) => {
  expect(parseSettings({ [name]: value })[name]).toBe(value);
});

it("defaults HOST to loopback in production and development", () => {
  vi.stubEnv("HOST", "");
  onTestFinished(vi.unstubAllEnvs);
  expect(parseSettings().HOST).toBe("127.0.0.1");
  expect(devSettings().HOST).toBe("127.0.0.1");
});

it.each([".env.example", "docs/server.md"])(
  "lists every setting in %s",
  async (path) => {
    const text = await readFile(path, "utf8");
    const names = Object.keys(productionSettingsSchema.shape);
    expect(names.filter((name) => !text.includes(name))).toEqual([]);
  },
);
