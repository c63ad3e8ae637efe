import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";
import { startTestServer } from "../../../test/support/server";
import {
  DAY_MS,
  deleteAccount,
  generateEmail,
  getStatusCodes,
  MINUTE_MS,
  NEW_PASSWORD,
  refreshTokens,
  resetPassword,
  runConcurrently,
  signIn,
} from "./requests";

const ATTEMPTS_PER_HOUR = 40;

// Two servers that share only the database, as two processes do.
let server;
let secondServer;
beforeAll(async () => {
  const settings = { ACCOUNT_ATTEMPTS_PER_HOUR: ATTEMPTS_PER_HOUR };
  server = await startTestServer({ settings });
  const { database, now } = server;
  secondServer = await startTestServer({ settings, database, now });
});
beforeEach(() => server.advanceClock(DAY_MS));
afterAll(async () => {
  await secondServer.close();
  await server.close();
});

function sendToBothServers(requestCount, sendRequest) {
  return runConcurrently(requestCount, (index) =>
    sendRequest(index % 2 === 0 ? server : secondServer),
  );
}

function submitWrongPasswords(attemptCount, { email }) {
  return sendToBothServers(attemptCount, (target) =>
    signIn(target, { email, password: "wrong" }),
  );
}

describe("the password limit", () => {
  it("allows 10 attempts per address across servers", async () => {
    const responses = await submitWrongPasswords(12, await server.signUp());
    const expectedStatuses = [...Array(10).fill(403), 429, 429];
    expect(getStatusCodes(responses)).toEqual(expectedStatuses);
  });

  it("blocks the correct password too", async () => {
    const user = await server.signUp();
    await submitWrongPasswords(10, user);
    expect((await signIn(server, user)).json().error).toBe("tooManyRequests");
  });

  it("resets at the time given in Retry-After, within 15 minutes", async () => {
    const user = await server.signUp();
    await submitWrongPasswords(10, user);
    const { headers } = await signIn(server, user);
    const retryAfterMs = Number(headers["retry-after"]) * 1000;
    expect(retryAfterMs).toBeLessThanOrEqual(15 * MINUTE_MS);
    server.advanceClock(retryAfterMs);
    expect((await signIn(server, user)).statusCode).toBe(200);
  });

  it("resets on a successful sign-in", async () => {
    const user = await server.signUp();
    await submitWrongPasswords(9, user);
    await signIn(server, user);
    expect((await signIn(server, user)).statusCode).toBe(200);
  });

  it("resets on a password reset", async () => {
    const { email } = await server.signUp();
    await submitWrongPasswords(10, { email });
    await resetPassword(server, email);
    const response = await signIn(server, { email, password: NEW_PASSWORD });
    expect(response.statusCode).toBe(200);
  });

  it("also applies to account deletion", async () => {
    const user = await server.signUp();
    await sendToBothServers(10, (target) =>
      deleteAccount(target, { ...user, password: "wrong" }),
    );
    expect((await deleteAccount(server, user)).statusCode).toBe(429);
  });

  it("does not affect signed-in devices", async () => {
    const user = await server.signUp();
    await submitWrongPasswords(11, user);
    expect((await refreshTokens(server, user)).statusCode).toBe(200);
  });

  it("does not affect other addresses", async () => {
    await submitWrongPasswords(11, await server.signUp());
    expect((await signIn(server, await server.signUp())).statusCode).toBe(200);
  });
});

it("sends an address at most 10 emails a day across servers", async () => {
  const email = generateEmail();
  await sendToBothServers(14, (target) =>
    target.post("/auth/signup", { email }),
  );
  const sentEmails = [...server.mails, ...secondServer.mails];
  expect(sentEmails.filter(({ to }) => to === email)).toHaveLength(10);
});

describe("the limit per IP address", () => {
  function requestSignUp(target, remoteAddress) {
    return target.app.inject({
      method: "POST",
      url: "/auth/signup",
      payload: { email: generateEmail() },
      remoteAddress,
    });
  }

  it.each([
    ["blocks the same address", "192.0.2.1", "192.0.2.1", 429],
    ["allows another address", "192.0.2.1", "192.0.2.2", 204],
    ["blocks the same IPv6 /64", "2001:db8::1", "2001:db8::2", 429],
  ])("%s", async (_description, limitedIp, clientIp, expectedStatus) => {
    await sendToBothServers(ATTEMPTS_PER_HOUR, (target) =>
      requestSignUp(target, limitedIp),
    );
    const response = await requestSignUp(server, clientIp);
    expect(response.statusCode).toBe(expectedStatus);
  });
});
