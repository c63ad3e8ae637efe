import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { grantSchema } from "@rafta/core/accounts";
import { buildServer } from "../../server/buildServer";
import type { Mail, Mailer } from "../../server/mail";
import {
  readSettings,
  settingsSchema,
  type Settings,
} from "../../server/settings";
import { createTestDatabase, type TestDatabase } from "./database";

interface Options {
  settings?: Partial<Settings>;
  now?: () => number;
  mailer?: Mailer;
  /** Shared with another server, and left for its maker to drop. */
  database?: TestDatabase;
}

export const extractCode = (text = "") => /\b\d{6}\b/.exec(text)?.[0];

/** The real server on a free loopback port, with its own database and media folder. */
export async function startTestServer(options: Options = {}) {
  const database = options.database ?? (await createTestDatabase());
  const mediaDir = await mkdtemp(join(tmpdir(), "rafta-media-"));
  const settings = {
    ...readSettings(settingsSchema, {
      DATABASE_URL: database.url,
      TOKEN_SECRET: "a token secret that only the tests use",
      MEDIA_DIR: mediaDir,
      REQUESTS_PER_MINUTE: 1e9,
      ACCOUNT_ATTEMPTS_PER_HOUR: 1e9,
    }),
    ...options.settings,
  };
  const mails: Mail[] = [];
  const logs: string[] = [];
  let skippedMs = 0;
  const now = () => (options.now ?? Date.now)() + skippedMs;

  const { app, jobs } = await buildServer({
    settings,
    database,
    now,
    mailer: options.mailer ?? { send: async (mail) => void mails.push(mail) },
    log: { write: (line) => logs.push(line) },
  });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  const post = (path: string, payload: object) =>
    app.inject({ method: "POST", url: path, payload });
  const lastCode = (email: string) =>
    extractCode(mails.findLast(({ to }) => to === email)?.text);

  return {
    app,
    url,
    database,
    settings,
    mails,
    logs,
    now,
    post,
    lastCode,
    /** Timed jobs run only when a test asks. */
    runJob: jobs.run,
    advanceClock(ms: number) {
      skippedMs += ms;
    },
    async signUp(
      email = `${randomUUID()}@example.com`,
      password = "a password for tests",
    ) {
      await post("/auth/signup", { email });
      const answer = { email, password, code: lastCode(email) };
      const reply = await post("/auth/signup/confirm", answer);
      const grant = grantSchema.parse(reply.json());
      const headers = { authorization: `Bearer ${grant.accessToken}` };
      return { ...grant, email, password, headers };
    },
    async close() {
      await app.close();
      if (!options.database) await database.drop();
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
