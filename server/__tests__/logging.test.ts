import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  it,
  onTestFinished,
} from "vitest";
import { z } from "zod";
import { createItem } from "../../test/support/records";
import { startTestServer } from "../../test/support/server";
import { postSync } from "../../test/support/syncRequests";

const PRIVATE_TEXT = "confidential";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => {
  server.logs.length = 0;
});
afterAll(() => server.close());

function getLogEntries() {
  return server.logs.map((line) => JSON.parse(line));
}

/** Omits the numeric fields, whose digits could match a code by chance. */
function getLogText() {
  return JSON.stringify(getLogEntries(), (_key, value) =>
    typeof value === "number" ? undefined : value,
  );
}

async function rejectInserts(tableName) {
  const alterTable = (action) =>
    server.database.pool.query(`alter table ${tableName} ${action}`);
  await alterTable("add constraint always_fails check (false) not valid");
  onTestFinished(() => alterTable("drop constraint always_fails"));
}

it("logs the method, route and error code of a rejected request", async () => {
  await server.app.inject(`/media/${PRIVATE_TEXT}?tags=${PRIVATE_TEXT}`);
  const { req, reason } = getLogEntries().at(-1);
  expect({ req, reason }).toEqual({
    req: { method: "GET", route: "/media/:key" },
    reason: "signedOut",
  });
});

it("logs no email, password, code or token", async () => {
  const user = await server.signUp();
  const { email, password, accessToken, refreshToken } = user;
  const code = server.lastCode(email);
  await server.post("/auth/signup/confirm", { email, password, code });
  await server.post("/auth/signin", { email, password: `${password}!` });
  await server.post("/auth/signout", { refreshToken });
  await server.post("/auth/refresh", { refreshToken });
  await postSync(server, user);

  expect(getLogEntries()).toHaveLength(4);
  for (const secret of [email, password, code, accessToken, refreshToken]) {
    expect(getLogText()).not.toContain(secret);
  }
});

it.each([
  `/recommendations?tags=${PRIVATE_TEXT}`,
  `/recommendations?tags=a,b,c,${PRIVATE_TEXT}`,
  `/lookup?code=${PRIVATE_TEXT}&type=${PRIVATE_TEXT}`,
  `/${PRIVATE_TEXT}`,
  `/media/${PRIVATE_TEXT}%zz`,
])("does not log the URL %s", async (url) => {
  await fetch(server.url + url);
  expect(getLogText()).not.toContain(PRIVATE_TEXT);
});

it("logs a failed item insert without the item's text", async () => {
  const user = await server.signUp();
  await rejectInserts("records");
  const item = createItem({ title: PRIVATE_TEXT, tags: [PRIVATE_TEXT] });
  await postSync(server, user, { items: [item] });
  expect(getLogText()).toContain("always_fails");
  expect(getLogText()).not.toContain(PRIVATE_TEXT);
});

it("logs a failed account insert without the email or the password hash", async () => {
  await rejectInserts("accounts");
  await expect(server.signUp(`${PRIVATE_TEXT}@example.com`)).rejects.toThrow();
  expect(getLogText()).toContain("always_fails");
  expect(getLogText()).not.toMatch(new RegExp(`${PRIVATE_TEXT}|argon2id`));
});

it.each([
  ["SyntaxError", async () => JSON.parse(PRIVATE_TEXT)],
  ["ZodError", async () => z.strictObject({}).parse({ [PRIVATE_TEXT]: 1 })],
  [
    "DatabaseError",
    () => server.database.pool.query("select $1::uuid", [PRIVATE_TEXT]),
  ],
])(
  "logs a %s without the input that it quotes",
  async (errorType, parseInput) => {
    await parseInput().catch((err) => server.app.log.error({ err }, "failed"));
    expect(getLogEntries().at(-1).err.type).toBe(errorType);
    expect(getLogText()).not.toContain(PRIVATE_TEXT);
  },
);
