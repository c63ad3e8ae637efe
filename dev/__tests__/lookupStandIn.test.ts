import { readFileSync } from "node:fs";
import { afterAll, describe, expect, it } from "vitest";
import { startTestServer } from "../../test/support/server";
import { loadSampleCatalogue } from "../server/catalogue";
import { buildLookupStandIn } from "../standIns/lookup";

const standIn = await buildLookupStandIn();
const server = await startTestServer();
await loadSampleCatalogue(server.database);
afterAll(() => Promise.all([standIn.close(), server.close()]));

const sampleCodes = readFileSync("dev/samples/catalogue.csv", "utf8").match(
  /^\d+/gm,
);

async function requestLookup(app, code) {
  const response = await app.inject({ url: "/lookup", query: { code } });
  return { status: response.statusCode, body: response.json() };
}

describe("the lookup stand-in", () => {
  it("matches every sample code as the real server does", async () => {
    for (const code of sampleCodes) {
      const expected = await requestLookup(server.app, code);
      expect(expected.status, code).toBe(200);
      expect(await requestLookup(standIn, code)).toEqual(expected);
    }
  });

  it.each([
    ["a bare comic UPC", "759606041992"],
    ["an unknown code", "4006381333931"],
    ["an empty code", ""],
  ])("responds to %s as the real server does", async (_, code) => {
    expect(await requestLookup(standIn, code)).toEqual(
      await requestLookup(server.app, code),
    );
  });

  it("allows the web build's origin", async () => {
    const origin = "http://localhost:8081";
    const response = await standIn.inject({
      url: "/lookup?code=1",
      headers: { origin },
    });
    expect(response.headers["access-control-allow-origin"]).toBe(origin);
  });

  it("reports routes that need the database as unavailable", async () => {
    const response = await standIn.inject({
      method: "POST",
      url: "/auth/signin",
    });
    expect(response.json()).toMatchObject({ error: "unavailable" });
  });
});
