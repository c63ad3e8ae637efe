import { rmSync } from "node:fs";
import { mkdtemp, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { fastify } from "fastify";
import { generateAtomFeed, generateRssFeed } from "feedsmith";
import { SAMPLE_FEEDS, type SampleFeed } from "../samples/feeds";

const HOUR = 3_600_000;

const DISCLAIMER = {
  en: "This is a sample story, served by Rafta’s development server.",
  tr: "Bu, Rafta’nın geliştirme sunucusundan gelen örnek bir haberdir.",
};

function feedText(feed: SampleFeed, address: string, newest: number) {
  const stories = feed.headlines.map((title, index) => ({
    title,
    link: `${address}/${index}`,
    pubDate: new Date(newest - index * 40 * HOUR),
  }));
  if (feed.format === "rss") {
    return generateRssFeed({ title: feed.name, link: address, items: stories });
  }
  return generateAtomFeed({
    id: address,
    title: { value: feed.name },
    entries: stories.map(({ title, link, pubDate }) => ({
      id: link,
      title: { value: title },
      links: [{ href: link }],
      updated: pubDate,
    })),
  });
}

function storyPage({ language }: SampleFeed, title: string) {
  return `<!doctype html><html lang="${language}"><title>${title}</title>
<meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
<body style="font-family: system-ui; margin: 2rem"><h1>${title}</h1><p>${DISCLAIMER[language]}`;
}

/** Plays the publishers on loopback, and lists them as a curator would. */
export async function serveSampleFeeds() {
  const publishers = fastify({ forceCloseConnections: true });
  SAMPLE_FEEDS.forEach((feed, place) => {
    publishers.get(`/${place}`, (_request, reply) => {
      const address = `${publishers.listeningOrigin}/${place}`;
      const newest = Date.now() - (place + 1) * HOUR;
      return reply.type("text/xml").send(feedText(feed, address, newest));
    });
    feed.headlines.forEach((title, index) => {
      publishers.get(`/${place}/${index}`, (_request, reply) =>
        reply.type("text/html; charset=utf-8").send(storyPage(feed, title)),
      );
    });
  });
  const origin = await publishers.listen({ host: "127.0.0.1", port: 0 });

  const folder = await mkdtemp(join(tmpdir(), "rafta-news-"));
  process.once("exit", () => rmSync(folder, { recursive: true, force: true }));
  const sourcesFile = join(folder, "sources.json");
  const sources = SAMPLE_FEEDS.map(({ name, language, types }, place) => ({
    name,
    url: `${origin}/${place}`,
    language,
    types,
  }));
  await writeFile(sourcesFile, JSON.stringify(sources));

  return {
    settings: {
      NEWS_SOURCES_FILE: sourcesFile,
      RECOMMENDATIONS_FILE: fileURLToPath(
        new URL("../samples/recommendations.json", import.meta.url),
      ),
    },
    close: () => publishers.close(),
  };
}
