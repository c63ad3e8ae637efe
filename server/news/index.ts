import { newsQuerySchema, newsSchema } from "@rafta/core/news";
import type { Subject } from "../context";
import { openCuratedList } from "../curated";
import { listNews } from "./listNews";
import { pollFeeds } from "./poll";
import { sourcesSchema } from "./sources";

export const newsRoutes: Subject = async (app, context) => {
  const { db, now, settings, schedule } = context;
  const getSources = await openCuratedList(
    settings.NEWS_SOURCES_FILE,
    sourcesSchema,
    (err) =>
      app.log.error(
        { err },
        "invalid NEWS_SOURCES_FILE; using the previous list",
      ),
  );

  // Runs more often than a feed is due, so that a new source is fetched soon.
  schedule({
    name: "news",
    everyMs: 60_000,
    async run(signal) {
      const urls = (await getSources()).map(({ url }) => url);
      await pollFeeds(urls, { db, now, log: app.log, signal });
    },
  });

  app.get(
    "/news",
    { schema: { querystring: newsQuerySchema, response: { 200: newsSchema } } },
    async ({ query }) => {
      const sources = (await getSources()).filter(
        ({ language }) => !query.language || language === query.language,
      );
      return listNews(db, sources);
    },
  );
};
