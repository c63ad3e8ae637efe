import { gzipSync } from "node:zlib";
import { afterAll, beforeAll, expect, it } from "vitest";
import { downloadFeed } from "../download";
import { startPublisher } from "./publisher";

let site, otherSite;
beforeAll(async () => {
  [site, otherSite] = [await startPublisher(), await startPublisher()];
});
afterAll(() => [site, otherSite].forEach(({ close }) => close()));

function download(page, limits) {
  site.pages["/feed"] = page;
  const feed = { url: `${site.origin}/feed`, etag: null, lastModified: null };
  return downloadFeed(feed, new AbortController().signal, limits);
}
const movedTo = (location) => (response) =>
  response.writeHead(301, { location }).end();

it("reads Turkish in the encoding that the feed or its header declares", async () => {
  const declared = '<?xml version="1.0" encoding="ISO-8859-9"?>';
  const bytes = (start) => Buffer.from(`${start}I\xfe\xfdk`, "latin1");
  const byHeader = (response) =>
    response
      .writeHead(200, { "content-type": "text/xml; charset=windows-1254" })
      .end(bytes(""));
  expect((await download(bytes(declared))).text).toBe(`${declared}Işık`);
  expect((await download(byHeader)).text).toBe("Işık");
  expect((await download("\ufeffIşık")).text).toBe("Işık");
});

it("gives up on a feed that stalls half way", async () => {
  const limits = { milliseconds: 100, bytes: 1000 };
  await expect(
    download((response) => response.write("<rss>"), limits),
  ).rejects.toThrow("Over 100 ms");
});

it("refuses a feed that is too large once unpacked", async () => {
  const packed = gzipSync(Buffer.alloc(20_000_000, " "));
  await expect(
    download((response) =>
      response.writeHead(200, { "content-encoding": "gzip" }).end(packed),
    ),
  ).rejects.toThrow("Over 3000000 bytes");
});

it("follows a redirect within the listed host, but not in circles", async () => {
  site.pages["/feed/"] = "moved here";
  expect((await download(movedTo("/feed/"))).text).toBe("moved here");
  await expect(download(movedTo("/feed"))).rejects.toThrow("redirects");
});

it("never visits a host that only a redirect names", async () => {
  await expect(download(movedTo(`${otherSite.origin}/feed`))).rejects.toThrow(
    `Moved to ${otherSite.origin}/feed`,
  );
  expect(otherSite.visits).toEqual([]);
});
