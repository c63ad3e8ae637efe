import { afterAll, beforeAll, expect, it } from "vitest";
import { startTestServer } from "../../../test/support/server";
import { generateEmail, getAccessStatus, signIn } from "./requests";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it("returns the account and a valid access token", async () => {
  const user = await server.signUp();
  const grant = (await signIn(server, user)).json();
  expect(grant.account).toEqual({ id: user.account.id, email: user.email });
  expect(await getAccessStatus(server, grant)).toBe(200);
});

it("forbids caching of the tokens", async () => {
  const response = await signIn(server, await server.signUp());
  expect(response.headers["cache-control"]).toBe("no-store");
});

it("rejects a wrong password with 403, which triggers no token refresh", async () => {
  const { email } = await server.signUp();
  const response = await signIn(server, { email, password: "wrong" });
  expect(response.statusCode).toBe(403);
  expect(response.json().error).toBe("wrongPassword");
});

it("ignores case and surrounding spaces in the email, including a Turkish İ", async () => {
  const { password } = await server.signUp("ilk.sayi@example.com");
  const email = " İlk.SAYI@Example.com ";
  expect((await signIn(server, { email, password })).statusCode).toBe(200);
});

it("treats composed and decomposed letters in a password as equal", async () => {
  const { email } = await server.signUp(generateEmail(), "çok gizli şifre");
  const password = "çok gizli şifre".normalize("NFD");
  expect((await signIn(server, { email, password })).statusCode).toBe(200);
});

it("compares all 200 characters of the longest password", async () => {
  const { email } = await server.signUp(generateEmail(), "a".repeat(200));
  const password = `${"a".repeat(199)}b`;
  expect((await signIn(server, { email, password })).statusCode).toBe(403);
});

it("stores the password as an argon2id hash of 19 MiB and two passes", async () => {
  const { email } = await server.signUp();
  const { rows } = await server.database.pool.query(
    "select password_hash from accounts where email = $1",
    [email],
  );
  expect(rows[0].password_hash).toContain("$argon2id$v=19$m=19456,t=2,p=1$");
});

it.each([
  ["a missing password", "a@example.com", undefined],
  ["an empty password", "a@example.com", ""],
  ["a 201-character password", "a@example.com", "a".repeat(201)],
  ["an email without a domain", "a@", "password"],
  ["a NUL in the email", "a\0@example.com", "password"],
  ["a non-string email", 7, "password"],
])("rejects %s as invalid", async (_description, email, password) => {
  const response = await signIn(server, { email, password });
  expect(response.json().error).toBe("invalid");
});
