import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { Agent, request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from "vitest";
import devLogins from "../../dev/logins.json";
import { loadLogins } from "../../dev/server/logins";
import { devSettings } from "../../dev/server/settings";
import { createEmptyDatabase } from "../../test/support/database";
import { createItem } from "../../test/support/records";
import { openDatabase } from "../database";
import { startSmtpListener } from "./smtpListener";

let database;
let smtp;
let mediaDirectory;
beforeAll(async () => {
  database = await createEmptyDatabase();
  smtp = await startSmtpListener();
  mediaDirectory = await mkdtemp(join(tmpdir(), "rafta-media-"));
});
afterAll(async () => {
  await smtp.close();
  await database.drop();
  await rm(mediaDirectory, { recursive: true });
});

/** Runs `npm run server` in a child process. `overrides` replace valid settings. */
function spawnServer(overrides = {}) {
  const child = spawn("npm", ["run", "--silent", "server"], {
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      TOKEN_SECRET: "a token secret that only the tests use",
      MEDIA_DIR: mediaDirectory,
      SMTP_URL: smtp.url,
      MAIL_FROM: "no-reply@example.com",
      NEWS_SOURCES_FILE: "",
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
      ...overrides,
    },
  });
  const output = { stdout: "", stderr: "" };
  child.stdout.on("data", (chunk) => (output.stdout += chunk));
  child.stderr.on("data", (chunk) => (output.stderr += chunk));
  const exitCode = once(child, "close").then(([code]) => code);
  const waitForLog = (pattern) =>
    vi.waitUntil(() => pattern.exec(output.stdout)?.[0], { timeout: 50_000 });
  return {
    output,
    exitCode,
    waitForLog,
    waitForUrl: () => waitForLog(/http:\/\/127\.0\.0\.1:\d+/),
    terminateProcess() {
      child.kill("SIGTERM");
      return exitCode;
    },
  };
}

describe("started on an empty database", () => {
  let server;
  let url;
  beforeAll(async () => {
    server = spawnServer();
    url = await server.waitForUrl();
  });
  afterAll(() => server.terminateProcess());

  function postJson(path, body, headers = {}) {
    return fetch(url + path, {
      method: "POST",
      headers: { "content-type": "application/json", ...headers },
      body: JSON.stringify(body),
    });
  }

  it("syncs for an account that signed up over SMTP", async () => {
    const email = "new@example.com";
    await postJson("/auth/signup", { email });
    const { code } = smtp.messages.at(-1);
    const confirmation = await postJson("/auth/signup/confirm", {
      email,
      code,
      password: "password",
    });
    const { accessToken } = await confirmation.json();
    const headers = { authorization: `Bearer ${accessToken}` };
    const items = [createItem()];
    await postJson("/sync", { items }, headers);
    const response = await postJson("/sync", {}, headers);
    expect(await response.json()).toMatchObject({ items });
  });

  it("rejects the dev logins, even if the dev server has used the database", async () => {
    const connection = openDatabase(database.url);
    await loadLogins(connection, devSettings());
    await connection.pool.end();
    for (const login of devLogins) {
      expect((await postJson("/auth/signin", login)).status).toBe(403);
    }
  });

  it("makes a second server on the same port exit with a message", async () => {
    const { port } = new URL(url);
    const secondServer = spawnServer({ PORT: port });
    expect(await secondServer.exitCode).toBe(1);
    expect(secondServer.output.stderr).toContain(`Port ${port} is in use`);
  });
});

it("completes an in-flight keep-alive request on SIGTERM, then exits with 0", async () => {
  const server = spawnServer();
  onTestFinished(server.terminateProcess);
  const signUpRequest = request(`${await server.waitForUrl()}/auth/signup`, {
    method: "POST",
    headers: { "content-type": "application/json", expect: "100-continue" },
    agent: new Agent({ keepAlive: true }),
  });
  await once(signUpRequest, "continue");

  const exitCode = server.terminateProcess();
  await server.waitForLog(/shutting down/);
  signUpRequest.end(JSON.stringify({ email: "late@example.com" }));

  const [response] = await once(signUpRequest, "response");
  expect(response.statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});

it("exits with one line that names the missing settings", async () => {
  const server = spawnServer({ TOKEN_SECRET: "", SMTP_URL: "" });
  expect(await server.exitCode).toBe(1);
  expect(server.output.stderr).toBe(
    "TOKEN_SECRET must be set. SMTP_URL must be set.\n",
  );
});

it("exits with one line when PostgreSQL is unreachable", async () => {
  // The directory contains no PostgreSQL socket.
  const server = spawnServer({
    DATABASE_URL: `postgres:///rafta?host=${mediaDirectory}`,
  });
  expect(await server.exitCode).toBe(1);
  expect(server.output.stderr).toMatch(/^PostgreSQL is not reachable.*\n$/);
});
