import { ITEM_TYPES } from "@rafta/core/item";
import {
  newsQuerySchema,
  newsSchema,
  webAddressSchema,
  type NewsItem,
} from "@rafta/core/news";
import { LANGUAGES } from "@rafta/core/text";
import { inArray } from "drizzle-orm";
import { z } from "zod";
import type { Subject } from "../context";
import { openCuratedList } from "../curated";
import { pollFeeds } from "./poll";
import { newsFeeds } from "./tables";

const NEWS_LIMIT = 100;

const sourceSchema = z.strictObject({
  name: z.string().trim().min(1).max(80),
  url: webAddressSchema,
  language: z.enum(LANGUAGES),
  types: z.array(z.enum(ITEM_TYPES)).min(1),
});

export const newsRoutes: Subject = async (app, context) => {
  const { db, now, settings, schedule } = context;
  const sources = await openCuratedList(
    settings.NEWS_SOURCES_FILE,
    z.array(sourceSchema),
    (err) => app.log.error({ err }, "the last good news sources stay in use"),
  );

  // Far more often than a feed is due, so that a newly listed one shows soon.
  schedule({
    name: "news",
    everyMs: 60_000,
    async run(signal) {
      const urls = (await sources()).map(({ url }) => url);
      await pollFeeds(urls, { db, now, log: app.log, signal });
    },
  });

  app.get(
    "/news",
    { schema: { querystring: newsQuerySchema, response: { 200: newsSchema } } },
    async ({ query }) => {
      const listed = (await sources()).filter(
        ({ language }) => language === (query.language ?? language),
      );
      const urls = listed.map(({ url }) => url);
      const feeds = await db
        .select()
        .from(newsFeeds)
        .where(inArray(newsFeeds.url, urls));

      // A story that several feeds carry is shown once, with the types of all.
      const stories = new Map<string, NewsItem>();
      for (const source of listed) {
        const feed = feeds.find(({ url }) => url === source.url);
        for (const headline of feed?.headlines ?? []) {
          const id = headline.url;
          const earlier = stories.get(id);
          stories.set(id, {
            ...(earlier ?? { ...headline, id, source: source.name }),
            types: [...new Set([...(earlier?.types ?? []), ...source.types])],
          });
        }
      }
      return [...stories.values()]
        .sort((a, b) => b.publishedAt - a.publishedAt)
        .slice(0, NEWS_LIMIT);
    },
  );
};
