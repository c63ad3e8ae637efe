import { randomUUID } from "node:crypto";
import { postSync } from "../../../test/support/syncRequests";

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const NEW_PASSWORD = "a new password";

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

export function getStatusCodes(responses) {
  return responses.map(({ statusCode }) => statusCode).sort();
}

export function runConcurrently(requestCount, sendRequest) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
}

/** Returns the emailed code, or undefined if the email has none. */
export async function requestCode(server, purpose, email) {
  await server.post(`/auth/${purpose}`, { email });
  return server.lastCode(email);
}

export function confirmCode(server, purpose, fields) {
  return server.post(`/auth/${purpose}/confirm`, {
    password: NEW_PASSWORD,
    ...fields,
  });
}

export async function resetPassword(server, email) {
  const code = await requestCode(server, "reset", email);
  return confirmCode(server, "reset", { email, code });
}

export function signIn(server, { email, password }) {
  return server.post("/auth/signin", { email, password });
}

export function refreshTokens(server, { refreshToken }) {
  return server.post("/auth/refresh", { refreshToken });
}

export function signOut(server, { refreshToken }) {
  return server.post("/auth/signout", { refreshToken });
}

export function deleteAccount(server, { headers, password }) {
  return server.app.inject({
    method: "DELETE",
    url: "/account",
    headers,
    payload: { password },
  });
}

/** Returns the status code of an empty sync that is sent with `accessToken`. */
export async function getAccessStatus(server, { accessToken }) {
  const headers = { authorization: `Bearer ${accessToken}` };
  return (await postSync(server, { headers })).statusCode;
}

/** Returns every row of every table as a "table: values" string. */
export async function dumpRows({ database: { pool } }) {
  const tables = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const rows = [];
  for (const { tablename } of tables.rows) {
    const result = await pool.query(`select t::text from "${tablename}" t`);
    rows.push(...result.rows.map(({ t }) => `${tablename}: ${t}`));
  }
  return rows;
}
