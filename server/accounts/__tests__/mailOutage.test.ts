import { afterAll, beforeAll, expect, it, vi } from "vitest";
import { extractCode, startTestServer } from "../../../test/support/server";
import { confirmCode, generateEmail } from "./requests";

const sendMail = vi.fn(async () => {});

let server;
beforeAll(async () => {
  server = await startTestServer({ mailer: { send: sendMail } });
});
afterAll(() => server.close());

function requestSignUp(email) {
  return server.post("/auth/signup", { email });
}

function requestSignUpDuringOutage(email) {
  sendMail.mockRejectedValueOnce(new Error("SMTP error"));
  return requestSignUp(email);
}

function getLastCode() {
  return extractCode(sendMail.mock.lastCall[0].text);
}

it("does not count unsent emails towards the daily limit", async () => {
  const email = generateEmail();
  for (let index = 0; index < 10; index++)
    await requestSignUpDuringOutage(email);
  expect((await requestSignUp(email)).statusCode).toBe(204);
});

it("accepts a delivered code after a later email was not sent", async () => {
  const email = generateEmail();
  await requestSignUp(email);
  const code = getLastCode();
  await requestSignUpDuringOutage(email);
  const response = await confirmCode(server, "signup", { email, code });
  expect(response.statusCode).toBe(200);
});

it("rejects the code of an unsent email", async () => {
  const email = generateEmail();
  await requestSignUpDuringOutage(email);
  const code = getLastCode();
  const response = await confirmCode(server, "signup", { email, code });
  expect(response.json().error).toBe("wrongCode");
});
