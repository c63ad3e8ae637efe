import { describe, expect, it } from "vitest";
import { readFeed } from "../readFeed";

const NOW = Date.parse("2026-03-10T12:00:00Z");
const FEED = { url: "https://news.example/feeds/all.xml", headlines: [] };

const rss = (...items) =>
  `<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"><channel><title>T</title>${items
    .map((item) => `<item>${item}</item>`)
    .join("")}</channel></rss>`;
const atom = (entry) =>
  `<feed xmlns="http://www.w3.org/2005/Atom"><title>T</title><entry><id>1</id>${entry}</entry></feed>`;
const read = (text) => readFeed(text, FEED, NOW);

describe("formats", () => {
  it("reads RSS, newest first", () => {
    const text = rss(
      "<title>Old</title><link>https://news.example/old</link><pubDate>Sun, 01 Mar 2026 09:00:00 +0300</pubDate>",
      '<title>New</title><link>/new</link><pubDate>Mon, 02 Mar 2026 09:00:00 GMT</pubDate><media:thumbnail url="new.jpg"/>',
    );
    expect(read(text)).toEqual([
      {
        title: "New",
        url: "https://news.example/new",
        publishedAt: Date.parse("2026-03-02T09:00:00Z"),
        imageUrl: "https://news.example/feeds/new.jpg",
      },
      {
        title: "Old",
        url: "https://news.example/old",
        publishedAt: Date.parse("2026-03-01T06:00:00Z"),
        imageUrl: null,
      },
    ]);
  });

  it("takes an Atom entry's page rather than its other links", () => {
    const text = atom(
      '<title>A</title><link rel="replies" href="https://news.example/c"/><link href="https://news.example/a"/><updated>2026-03-03T00:00:00Z</updated>',
    );
    expect(read(text)).toMatchObject([
      { url: "https://news.example/a", publishedAt: Date.parse("2026-03-03") },
    ]);
  });

  it("uses a guid as the link only when it is an address", () => {
    const text = rss(
      "<title>A</title><guid>https://news.example/a</guid>",
      "<title>B</title><guid>4711</guid>",
    );
    expect(read(text).map(({ title }) => title)).toEqual(["A"]);
  });

  it("refuses a page that is no feed", () => {
    expect(() => read("<html><body>Moved</body></html>")).toThrow();
  });

  it("keeps the newest thirty, each once", () => {
    const items = Array.from(
      { length: 80 },
      (_, index) =>
        `<title>${index % 40}</title><link>/${index % 40}</link><pubDate>${new Date(NOW - 100_000 + (index % 40) * 1000).toUTCString()}</pubDate>`,
    );
    const titles = read(rss(...items)).map(({ title }) => Number(title));
    expect(titles).toEqual(Array.from({ length: 30 }, (_, i) => 39 - i));
  });
});

describe("headlines are plain text", () => {
  it.each([
    ["<![CDATA[<b>Bold</b> move &amp; more]]>", "Bold move & more"],
    ["&lt;em&gt;Saga&lt;/em&gt; returns", "Saga returns"],
    ["<![CDATA[Hi<script>alert(1)</script> there]]>", "Hi there"],
    ["It&amp;#8217;s here", "It’s here"],
    ["I &lt;3 comics: 1 &lt; 2 &gt; 0", "I <3 comics: 1 < 2 > 0"],
    ["Two\n\t  lines", "Two lines"],
    ["Çizgi roman: 進撃", "Çizgi roman: 進撃"],
  ])("%s", (title, plain) => {
    expect(read(rss(`<title>${title}</title><link>/a</link>`))[0].title).toBe(
      plain,
    );
  });

  it("leaves angle brackets in an Atom title that is declared to be text", () => {
    const text = atom('<title>The &lt;Zero&gt; issue</title><link href="/a"/>');
    expect(read(text)[0].title).toBe("The <Zero> issue");
  });

  it("cuts a long one without splitting a character", () => {
    const text = rss(`<title>${"🚗".repeat(400)}</title><link>/a</link>`);
    expect(read(text)[0].title).toBe(`${"🚗".repeat(149)}…`);
  });
});

it.each([
  "javascript:alert(1)",
  " JavaScript:alert(1)",
  "data:text/html,hi",
  "ftp://news.example/a",
  "rafta://item/1",
  "http://",
])("keeps no link or picture at %s", (link) => {
  const text = rss(
    `<title>Bad link</title><link>${link}</link>`,
    `<title>Bad picture</title><link>/a</link><media:thumbnail url="${link}"/>`,
  );
  expect(read(text)).toMatchObject([{ title: "Bad picture", imageUrl: null }]);
});

it.each(["", "<pubDate>soon</pubDate>", "<pubDate>2099-01-01</pubDate>"])(
  "dates a headline with %j by when it was first seen",
  (date) => {
    const text = rss(`<title>A</title><link>/a</link>${date}`);
    const later = readFeed(
      text,
      { ...FEED, headlines: read(text) },
      NOW + 5000,
    );
    expect(later[0].publishedAt).toBe(NOW);
  },
);
