import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from "vitest";
import { startTestServer } from "../../../test/support/server";
import { createListFile } from "../../curated/__tests__/listFile";
import { rssOf, startPublisher } from "./publisher";

const MINUTE = 60_000;
let server, sources, site;

beforeAll(async () => {
  sources = await createListFile();
  server = await startTestServer({
    settings: { NEWS_SOURCES_FILE: sources.path },
  });
});
afterAll(() => Promise.all([server.close(), sources.remove()]));
beforeEach(async () => {
  site = await startPublisher();
  await server.database.pool.query("truncate news_feeds");
});
afterEach(() => site.close());

const source = (path, fields) => ({
  name: "Panel",
  url: site.origin + path,
  language: "en",
  types: ["comic"],
  ...fields,
});
const news = async (query = "") =>
  (await server.app.inject(`/news${query}`)).json();
const titles = async (query) => (await news(query)).map(({ title }) => title);

function pollAfter(minutes) {
  server.advanceClock(minutes * MINUTE);
  return server.runJob("news");
}

it("fetches a source once it is listed, and drops it once it is not", async () => {
  site.pages["/a"] = rssOf("One");
  await sources.save([]);
  await pollAfter(0);
  expect(site.visits).toEqual([]);

  await sources.save([source("/a")]);
  await pollAfter(1);
  expect(await news()).toEqual([
    {
      id: `${site.origin}/One`,
      title: "One",
      source: "Panel",
      url: `${site.origin}/One`,
      publishedAt: Date.parse("2026-01-01"),
      types: ["comic"],
      imageUrl: null,
    },
  ]);

  await sources.save([]);
  expect(await news()).toEqual([]);
  await pollAfter(25 * 60);
  expect(site.visits).toHaveLength(1);
  const kept = await server.database.pool.query("table news_feeds");
  expect(kept.rows).toEqual([]);
});

it("serves the sources of the asked language, newest first", async () => {
  site.pages["/en"] = rssOf("Old", "New");
  site.pages["/tr"] = rssOf("Çizgi");
  await sources.save([source("/en"), source("/tr", { language: "tr" })]);
  await pollAfter(0);
  expect(await titles("?language=en")).toEqual(["New", "Old"]);
  expect(await titles("?language=tr")).toEqual(["Çizgi"]);
  expect(await titles()).toHaveLength(3);
  expect(await news("?language=de")).toMatchObject({ error: "invalid" });
});

it("shows a story from two feeds once, with the types of both", async () => {
  site.pages["/a"] = site.pages["/b"] = rssOf("Both");
  await sources.save([source("/a"), source("/b", { types: ["manga"] })]);
  await pollAfter(0);
  expect(await news()).toMatchObject([{ types: ["comic", "manga"] }]);
});

it("asks again after 15 minutes, and only for what changed", async () => {
  const headers = {
    etag: '"v1"',
    "last-modified": "Thu, 01 Jan 2026 00:00:00 GMT",
  };
  site.pages["/a"] = (response, request) =>
    request.headers["if-none-match"]
      ? response.writeHead(304).end()
      : response.writeHead(200, headers).end(rssOf("One"));
  await sources.save([source("/a")]);
  await pollAfter(0);
  await pollAfter(10);
  expect(site.visits).toHaveLength(1);
  await pollAfter(5);
  expect(site.visits[1].headers).toMatchObject({
    "if-none-match": headers.etag,
    "if-modified-since": headers["last-modified"],
    "cache-control": "max-age=0",
  });
  expect(await titles()).toEqual(["One"]);
});

it.each([
  ["an error", (response) => response.writeHead(500).end()],
  ["a web page", "<html><body>Maintenance</body></html>"],
  ["a dropped connection", (response) => response.destroy()],
])("keeps every headline when one feed turns into %s", async (_, page) => {
  site.pages["/bad"] = rssOf("Earlier");
  await sources.save([source("/bad"), source("/good")]);
  await pollAfter(0);
  site.pages["/bad"] = page;
  site.pages["/good"] = rssOf("Fine");
  await pollAfter(15);
  expect(await titles()).toEqual(["Earlier", "Fine"]);
  expect(server.logs.at(-1)).toContain(`${site.origin}/bad`);
});

it("stores a headline with characters that PostgreSQL refuses", async () => {
  site.pages["/a"] = rssOf("Nul\0byte");
  await sources.save([source("/a")]);
  await pollAfter(0);
  expect(await titles()).toEqual(["Nul byte"]);
});
