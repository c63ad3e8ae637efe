import { readFile } from "node:fs/promises";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { runMaintenanceStatement } from "../../dev/server/localDatabase";
import { createItem } from "../../test/support/records";
import { startTestServer } from "../../test/support/server";
import { postSync } from "../../test/support/syncRequests";
import { isDatabaseOutage } from "../database";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Affects only this file's own database. */
function terminateConnections() {
  const { url, name } = server.database;
  return runMaintenanceStatement(
    url,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = '${name}' and usename = current_user`,
  );
}

function setConnectionsAllowed(isAllowed) {
  const { url, name } = server.database;
  return runMaintenanceStatement(
    url,
    `alter database ${name} allow_connections ${isAllowed}`,
  );
}

async function startOutage() {
  onTestFinished(() => setConnectionsAllowed(true));
  await setConnectionsAllowed(false);
  await terminateConnections();
}

it.each([
  ["/health", () => server.app.inject("/health")],
  ["/lookup", () => server.app.inject("/lookup?code=9780306406157")],
  ["/sync", (user) => postSync(server, user)],
  ["/auth/signin", (user) => server.post("/auth/signin", user)],
  ["/auth/refresh", (user) => server.post("/auth/refresh", user)],
])("responds to %s with 503 during an outage", async (_route, sendRequest) => {
  const user = await server.signUp();
  await startOutage();
  const response = await sendRequest(user);
  expect(response.statusCode).toBe(503);
  expect(response.json().error).toBe("unavailable");
  expect(response.headers["retry-after"]).toBe("5");
});

it("serves the same session and data after an outage", async () => {
  const user = await server.signUp();
  const item = createItem();
  await postSync(server, user, { items: [item] });
  await startOutage();
  await postSync(server, user);
  await setConnectionsAllowed(true);
  expect((await postSync(server, user)).json().items).toEqual([item]);
});

it("releases a connection that is lost during a transaction", async () => {
  const { db, pool } = server.database;
  await expect(db.transaction(terminateConnections)).rejects.toSatisfy(
    isDatabaseOutage,
  );
  expect(pool.totalCount).toBe(pool.idleCount);
});

it("releases a connection that is lost before BEGIN", async () => {
  const { db, pool } = server.database;
  pool.once("acquire", (client) => client.end());
  await expect(db.transaction(async () => {})).rejects.toSatisfy(
    isDatabaseOutage,
  );
  expect(pool.totalCount).toBe(pool.idleCount);
});

it("does not mistake a missing file named connect.json for an outage", async () => {
  const error = await readFile("connect.json").catch((readError) => readError);
  expect(isDatabaseOutage(error)).toBe(false);
});
