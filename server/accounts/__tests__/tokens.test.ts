import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { startTestServer } from "../../../test/support/server";
import {
  DAY_MS,
  deleteAccount,
  dumpRows,
  generateEmail,
  getAccessStatus,
  getStatusCodes,
  MINUTE_MS,
  refreshTokens,
  requestCode,
  resetPassword,
  runConcurrently,
  signIn,
  signOut,
} from "./requests";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function rotateGrant(grant) {
  const response = await refreshTokens(server, grant);
  expect(response.statusCode).toBe(200);
  return response.json();
}

async function getRefreshStatus(grant) {
  return (await refreshTokens(server, grant)).statusCode;
}

describe("an access token", () => {
  it("is valid after 14 minutes", async () => {
    const user = await server.signUp();
    server.advanceClock(14 * MINUTE_MS);
    expect(await getAccessStatus(server, user)).toBe(200);
  });

  it("expires after 15 minutes", async () => {
    const user = await server.signUp();
    server.advanceClock(15 * MINUTE_MS);
    expect(await getAccessStatus(server, user)).toBe(401);
  });

  it("is rejected with another token's signature", async () => {
    const [header, payload] = (await server.signUp()).accessToken.split(".");
    const signature = (await server.signUp()).accessToken.split(".")[2];
    const accessToken = [header, payload, signature].join(".");
    expect(await getAccessStatus(server, { accessToken })).toBe(401);
  });

  it("is not interchangeable with a refresh token", async () => {
    const user = await server.signUp();
    const swappedTokens = {
      accessToken: user.refreshToken,
      refreshToken: user.accessToken,
    };
    expect(await getAccessStatus(server, swappedTokens)).toBe(401);
    expect(await getRefreshStatus(swappedTokens)).toBe(401);
  });
});

describe("a refresh token", () => {
  it("replaces an expired access token", async () => {
    const user = await server.signUp();
    server.advanceClock(DAY_MS);
    expect(await getAccessStatus(server, await rotateGrant(user))).toBe(200);
  });

  it("rotates on use", async () => {
    const user = await server.signUp();
    expect((await rotateGrant(user)).refreshToken).not.toBe(user.refreshToken);
  });

  it("returns the same successor when retried weeks after a lost response", async () => {
    const user = await server.signUp();
    const lostGrant = await rotateGrant(user);
    server.advanceClock(60 * DAY_MS);
    expect((await rotateGrant(user)).refreshToken).toBe(lostGrant.refreshToken);
  });

  it("is accepted in concurrent requests", async () => {
    const user = await server.signUp();
    const responses = await runConcurrently(3, () =>
      refreshTokens(server, user),
    );
    expect(getStatusCodes(responses)).toEqual([200, 200, 200]);
  });

  it("is rejected once its successor has been used", async () => {
    const user = await server.signUp();
    await rotateGrant(await rotateGrant(user));
    expect(await getRefreshStatus(user)).toBe(401);
  });

  it("revokes its session when reused after its successor", async () => {
    const user = await server.signUp();
    const latestGrant = await rotateGrant(await rotateGrant(user));
    await refreshTokens(server, user);
    expect(await getRefreshStatus(latestGrant)).toBe(401);
  });

  it("stays valid when the database is restored to an earlier rotation", async () => {
    const user = await server.signUp();
    const latestGrant = await rotateGrant(await rotateGrant(user));
    await server.database.pool.query(
      "update sessions set turn = 1 where account_id = $1",
      [user.account.id],
    );
    expect(await getRefreshStatus(latestGrant)).toBe(200);
  });

  it("is rejected with an altered rotation counter", async () => {
    const user = await server.signUp();
    const refreshToken = user.refreshToken.replace(".1.", ".2.");
    expect(await getRefreshStatus({ refreshToken })).toBe(401);
  });

  it.each(["", ".", "a.b.c", "ş.1.ş"])(
    "is rejected when malformed: %j",
    async (refreshToken) => {
      expect(await getRefreshStatus({ refreshToken })).toBe(401);
    },
  );

  it("expires after 365 days without use", async () => {
    const user = await server.signUp();
    server.advanceClock(365 * DAY_MS);
    expect(await getRefreshStatus(user)).toBe(401);
  });

  it("extends its session on each use", async () => {
    const user = await server.signUp();
    server.advanceClock(364 * DAY_MS);
    const grant = await rotateGrant(user);
    server.advanceClock(364 * DAY_MS);
    expect(await getRefreshStatus(grant)).toBe(200);
  });

  it("is not stored in the database", async () => {
    const [key, , signature] = (await server.signUp()).refreshToken.split(".");
    const databaseText = (await dumpRows(server)).join();
    expect(databaseText).not.toContain(key);
    expect(databaseText).not.toContain(signature);
  });
});

describe("revocation", () => {
  it.each([
    ["sign-out", (user) => signOut(server, user)],
    ["a password reset", (user) => resetPassword(server, user.email)],
    ["account deletion", (user) => deleteAccount(server, user)],
  ])("by %s invalidates both tokens", async (_description, revokeSession) => {
    const user = await server.signUp();
    await revokeSession(user);
    expect(await getAccessStatus(server, user)).toBe(401);
    expect(await getRefreshStatus(user)).toBe(401);
  });

  it("by sign-out does not affect the account's other devices", async () => {
    const user = await server.signUp();
    const otherDeviceGrant = (await signIn(server, user)).json();
    await signOut(server, user);
    expect(await getAccessStatus(server, otherDeviceGrant)).toBe(200);
  });

  it("by sign-out also covers a successor whose response was lost", async () => {
    const user = await server.signUp();
    const lostGrant = await rotateGrant(user);
    await signOut(server, user);
    expect(await getRefreshStatus(lostGrant)).toBe(401);
  });

  it("by sign-out is idempotent", async () => {
    const user = await server.signUp();
    await signOut(server, user);
    expect((await signOut(server, user)).statusCode).toBe(204);
  });

  it("by a password reset does not affect other accounts", async () => {
    const otherUser = await server.signUp();
    await resetPassword(server, (await server.signUp()).email);
    expect(await getAccessStatus(server, otherUser)).toBe(200);
  });
});

describe("the expiry job", () => {
  it("deletes expired sessions, codes and attempt counters", async () => {
    await server.signUp();
    await requestCode(server, "signup", generateEmail());
    server.advanceClock(366 * DAY_MS);
    await server.runJob("expired sign-ins");
    expect((await dumpRows(server)).join("\n")).not.toMatch(
      /^(sessions|email_codes|attempts):/m,
    );
  });

  it("keeps a session that has not expired", async () => {
    const user = await server.signUp();
    server.advanceClock(364 * DAY_MS);
    await server.runJob("expired sign-ins");
    expect(await getRefreshStatus(user)).toBe(200);
  });
});
