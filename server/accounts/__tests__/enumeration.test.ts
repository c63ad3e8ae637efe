import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { startTestServer } from "../../../test/support/server";
import {
  confirmCode,
  generateEmail,
  getWrongCode,
  requestCode,
  signIn,
} from "./requests";

/** More than any per-address limit, so that the 429 responses are compared too. */
const REQUEST_COUNT = 12;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Omits header values and the remaining seconds, which depend on the clock. */
async function recordResponses(sendRequest) {
  const responses = [];
  for (let index = 0; index < REQUEST_COUNT; index++) {
    const { statusCode, headers, body } = await sendRequest();
    responses.push({
      statusCode,
      headerNames: Object.keys(headers).join(),
      body: body.replace(/\d+ seconds/, ""),
    });
  }
  return responses;
}

describe("a registered and an unregistered address get identical responses", () => {
  async function submitWrongCode(purpose, email) {
    const code = getWrongCode(await requestCode(server, purpose, email));
    return confirmCode(server, purpose, { email, code });
  }

  it.each([
    ["a sign-in", (email) => signIn(server, { email, password: "wrong" })],
    ["a sign-up request", (email) => server.post("/auth/signup", { email })],
    ["a reset request", (email) => server.post("/auth/reset", { email })],
    ["a wrong sign-up code", (email) => submitWrongCode("signup", email)],
    ["a wrong reset code", (email) => submitWrongCode("reset", email)],
  ])("to %s", async (_description, sendRequest) => {
    const registeredEmail = (await server.signUp()).email;
    const unregisteredEmail = generateEmail();
    // An abandoned sign-up, so that both addresses have been sent one email.
    await requestCode(server, "signup", unregisteredEmail);
    expect(await recordResponses(() => sendRequest(registeredEmail))).toEqual(
      await recordResponses(() => sendRequest(unregisteredEmail)),
    );
  });
});

describe("the email to the address's owner", () => {
  it("has no sign-up code if the account exists", async () => {
    const { email } = await server.signUp();
    expect(await requestCode(server, "signup", email)).toBeUndefined();
    expect(server.mails.at(-1).subject).toBe(
      "You already have a Rafta account",
    );
  });

  it("has no reset code if no account exists", async () => {
    expect(await requestCode(server, "reset", generateEmail())).toBeUndefined();
    expect(server.mails.at(-1).subject).toBe(
      "No Rafta account has this address",
    );
  });
});
