import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from "vitest";
import { startTestServer } from "../../test/support/server";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function postRawBody(body, contentType = "application/json") {
  return fetch(`${server.url}/auth/signout`, {
    method: "POST",
    headers: { "content-type": contentType },
    body,
  });
}

describe("the default body limit", () => {
  const createBody = (byteCount) => '{"refreshToken":""}'.padEnd(byteCount);

  it("accepts 16 KiB", async () => {
    expect((await postRawBody(createBody(16_384))).status).toBe(204);
  });

  it("rejects one byte more and states the limit", async () => {
    const response = await postRawBody(createBody(16_385));
    expect(response.status).toBe(413);
    expect(await response.json()).toEqual({
      error: "tooLarge",
      message: expect.stringContaining("16384 bytes"),
    });
  });
});

describe("a malformed request gets the API's error body", () => {
  it.each([
    ["truncated JSON", () => postRawBody('{"refreshToken":'), "invalid"],
    ["an empty body", () => postRawBody(""), "invalid"],
    ["a JSON null", () => postRawBody("null"), "invalid"],
    ["XML", () => postRawBody("<a/>", "application/xml"), "unsupportedType"],
    ["an unknown route", () => fetch(`${server.url}/unknown`), "notFound"],
    ["a bad URL escape", () => fetch(`${server.url}/media/%zz`), "invalid"],
  ])("for %s", async (_description, sendRequest, expectedError) => {
    const response = await sendRequest();
    expect(await response.json()).toEqual({
      error: expectedError,
      message: expect.any(String),
    });
  });
});

describe("the request rate limit", () => {
  /** Returns a function that injects a request into a server allowing 1 per minute. */
  async function startLimitedServer() {
    const limitedServer = await startTestServer({
      database: server.database,
      settings: { REQUESTS_PER_MINUTE: 1 },
    });
    onTestFinished(limitedServer.close);
    return (options) =>
      limitedServer.app.inject({ url: "/health", ...options });
  }

  it("states the limit and when to retry", async () => {
    const sendRequest = await startLimitedServer();
    await sendRequest();
    const response = await sendRequest();
    expect(response.json()).toEqual({
      error: "tooManyRequests",
      message: expect.stringContaining("1 requests per minute"),
    });
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  });

  it.each([
    ["GET", "/lookup?code=9780306406157"],
    ["GET", "/news"],
    ["POST", "/auth/refresh"],
    ["POST", "/sync"],
    ["GET", "/media/key"],
    ["DELETE", "/account"],
    ["GET", "/unknown"],
  ])("applies to an unauthenticated %s %s", async (method, url) => {
    const sendRequest = await startLimitedServer();
    await sendRequest({ method, url });
    expect((await sendRequest({ method, url })).statusCode).toBe(429);
  });

  it.each([
    ["uses X-Forwarded-For from a trusted proxy", "127.0.0.1", 200],
    ["ignores X-Forwarded-For from other peers", "198.51.100.1", 429],
  ])("%s", async (_description, remoteAddress, expectedStatus) => {
    const sendRequest = await startLimitedServer();
    const forwardRequest = (clientIp) =>
      sendRequest({ remoteAddress, headers: { "x-forwarded-for": clientIp } });
    await forwardRequest("192.0.2.1");
    expect((await forwardRequest("192.0.2.2")).statusCode).toBe(expectedStatus);
  });
});
