import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { startTestServer } from "../../../test/support/server";
import {
  confirmCode,
  dumpRows,
  generateEmail,
  getAccessStatus,
  getStatusCodes,
  getWrongCode,
  MINUTE_MS,
  NEW_PASSWORD,
  requestCode,
  resetPassword,
  runConcurrently,
  signIn,
} from "./requests";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe.each(["signup", "reset"])("a %s code", (purpose) => {
  async function issueCode() {
    const email = generateEmail();
    if (purpose === "reset") await server.signUp(email);
    return { email, code: await requestCode(server, purpose, email) };
  }

  function submitWrongCodes(attemptCount, { email, code }) {
    return runConcurrently(attemptCount, () =>
      confirmCode(server, purpose, { email, code: getWrongCode(code) }),
    );
  }

  async function getConfirmationError(fields) {
    return (await confirmCode(server, purpose, fields)).json().error;
  }

  it("signs the device in", async () => {
    const response = await confirmCode(server, purpose, await issueCode());
    expect(await getAccessStatus(server, response.json())).toBe(200);
  });

  it("sets the password", async () => {
    const { email, code } = await issueCode();
    await confirmCode(server, purpose, { email, code });
    const response = await signIn(server, { email, password: NEW_PASSWORD });
    expect(response.statusCode).toBe(200);
  });

  it("is accepted once, even in concurrent requests", async () => {
    const fields = await issueCode();
    const responses = await runConcurrently(4, () =>
      confirmCode(server, purpose, fields),
    );
    expect(getStatusCodes(responses)).toEqual([200, 400, 400, 400]);
  });

  it("is valid after 14 minutes", async () => {
    const fields = await issueCode();
    server.advanceClock(14 * MINUTE_MS);
    expect(await getConfirmationError(fields)).toBeUndefined();
  });

  it("expires after 15 minutes", async () => {
    const fields = await issueCode();
    server.advanceClock(15 * MINUTE_MS);
    expect(await getConfirmationError(fields)).toBe("wrongCode");
  });

  it("is valid after 4 wrong attempts", async () => {
    const fields = await issueCode();
    await submitWrongCodes(4, fields);
    expect(await getConfirmationError(fields)).toBeUndefined();
  });

  it("is invalid after 5 wrong attempts", async () => {
    const fields = await issueCode();
    await submitWrongCodes(5, fields);
    expect(await getConfirmationError(fields)).toBe("wrongCode");
  });

  it("is invalid for another email address", async () => {
    const { code } = await issueCode();
    const { email } = await issueCode();
    expect(await getConfirmationError({ email, code })).toBe("wrongCode");
  });

  it("is invalidated by a newer code", async () => {
    const fields = await issueCode();
    await requestCode(server, purpose, fields.email);
    expect(await getConfirmationError(fields)).toBe("wrongCode");
  });

  it("is not consumed by a request with a short password", async () => {
    const fields = await issueCode();
    const shortPasswordFields = { ...fields, password: "1234567" };
    expect(await getConfirmationError(shortPasswordFields)).toBe("invalid");
    expect(await getConfirmationError(fields)).toBeUndefined();
  });

  it("is accepted with pasted whitespace", async () => {
    const { email, code } = await issueCode();
    const pastedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
    expect(
      await getConfirmationError({ email, code: pastedCode }),
    ).toBeUndefined();
  });
});

it("generates a different code for each request", async () => {
  const codes = await runConcurrently(20, () =>
    requestCode(server, "signup", generateEmail()),
  );
  // Two random codes may be equal by chance.
  expect(new Set(codes).size).toBeGreaterThanOrEqual(19);
});

it("stores neither the code nor the unconfirmed address", async () => {
  const email = generateEmail();
  const rowsBefore = new Set(await dumpRows(server));
  const code = await requestCode(server, "signup", email);
  const newRows = (await dumpRows(server)).filter(
    (row) => !rowsBefore.has(row),
  );
  expect(newRows.join()).toContain("email_codes");
  expect(newRows.join()).not.toMatch(new RegExp(`${code}|${email}`));
});

it("does not accept a reset code for a sign-up", async () => {
  const { email } = await server.signUp();
  const code = await requestCode(server, "reset", email);
  const response = await confirmCode(server, "signup", { email, code });
  expect(response.json().error).toBe("wrongCode");
});

it("keeps the old password until a reset is confirmed", async () => {
  const user = await server.signUp();
  await requestCode(server, "reset", user.email);
  expect((await signIn(server, user)).statusCode).toBe(200);
});

it("rejects the old password after a reset", async () => {
  const user = await server.signUp();
  await resetPassword(server, user.email);
  expect((await signIn(server, user)).json().error).toBe("wrongPassword");
});
