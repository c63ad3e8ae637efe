import { afterAll, beforeAll, expect, it, onTestFinished, vi } from "vitest";
import { startTestServer } from "../../test/support/server";
import { createSmtpMailer } from "../mail";
import { startSmtpListener } from "./smtpListener";

const SENDER = "Rafta <no-reply@example.com>";
const UNDELIVERABLE_EMAIL = "undeliverable@example.com";
const REGISTERED_EMAIL = "registered@example.com";
const UNREGISTERED_EMAIL = "unregistered@example.com";

let smtp;
let server;
beforeAll(async () => {
  smtp = await startSmtpListener({
    onRcptTo({ address }, _session, callback) {
      callback(
        address === UNDELIVERABLE_EMAIL ? new Error("No mailbox") : null,
      );
    },
  });
  server = await startTestServer({
    mailer: createSmtpMailer(smtp.url, SENDER),
  });
  await signUpOverSmtp(REGISTERED_EMAIL);
});
afterAll(async () => {
  await server.close();
  await smtp.close();
});

async function signUpOverSmtp(email) {
  await server.post("/auth/signup", { email });
  const { code } = smtp.messages.at(-1);
  return server.post("/auth/signup/confirm", {
    email,
    code,
    password: "password",
  });
}

it("completes a sign-up with the code that arrives over SMTP", async () => {
  const response = await signUpOverSmtp("new@example.com");
  expect(response.json().account.email).toBe("new@example.com");
});

it("sends from MAIL_FROM to the requested address only", async () => {
  await server.post("/auth/signup", { email: UNREGISTERED_EMAIL });
  const { recipients, headers } = smtp.messages.at(-1);
  expect(recipients).toEqual([UNREGISTERED_EMAIL]);
  expect(headers).toContain(`From: ${SENDER}`);
});

it.each([
  ["en", "signup", UNREGISTERED_EMAIL, /create your account:\s+\d{6}\s/],
  ["tr", "signup", UNREGISTERED_EMAIL, /Hesabını oluşturmak.*:\s+\d{6}\s/],
  ["en", "signup", REGISTERED_EMAIL, /it already has one/],
  ["tr", "signup", REGISTERED_EMAIL, /zaten bir hesaba kayıtlı/],
  ["en", "reset", REGISTERED_EMAIL, /choose a new password:\s+\d{6}\s/],
  ["tr", "reset", REGISTERED_EMAIL, /Yeni bir şifre.*:\s+\d{6}\s/],
  ["en", "reset", UNREGISTERED_EMAIL, /this address has no account/],
  ["tr", "reset", UNREGISTERED_EMAIL, /kayıtlı bir hesap yok/],
])(
  "delivers the %s %s email to %s",
  async (language, purpose, email, expectedBody) => {
    await server.post(`/auth/${purpose}`, { email, language });
    expect(smtp.messages.at(-1).body).toMatch(expectedBody);
  },
);

it.each([
  "a@example.com, b@example.com",
  "a@example.com\r\nBcc: b@example.com",
  "Name <a@example.com>",
])("rejects the recipient %j", async (email) => {
  const response = await server.post("/auth/signup", { email });
  expect(response.json().error).toBe("invalid");
});

it("responds with mailFailed when the SMTP server rejects the message", async () => {
  const response = await server.post("/auth/signup", {
    email: UNDELIVERABLE_EMAIL,
  });
  expect(response.statusCode).toBe(502);
  expect(response.json().error).toBe("mailFailed");
});

it("does not send the SMTP password over an unencrypted connection", async () => {
  const onAuth = vi.fn((_auth, _session, callback) =>
    callback(null, { user: "rafta" }),
  );
  const plaintextSmtp = await startSmtpListener({
    allowInsecureAuth: true,
    onAuth,
  });
  onTestFinished(plaintextSmtp.close);
  const mailer = createSmtpMailer(
    plaintextSmtp.url.replace("//", "//rafta:secret@"),
    SENDER,
  );
  await expect(
    mailer.send({ to: REGISTERED_EMAIL, subject: "Test", text: "Test" }),
  ).rejects.toThrow("STARTTLS");
  expect(onAuth).not.toHaveBeenCalled();
});
