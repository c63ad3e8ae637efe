import type { NewsItem } from "@rafta/core/news";
import { inArray } from "drizzle-orm";
import type { Db } from "../database";
import type { NewsSource } from "./sources";
import { newsFeeds } from "./tables";

const NEWS_LIMIT = 100;

/** Newest first. A URL that several feeds list appears once, with the types of all of them. */
export async function listNews(
  db: Db,
  sources: readonly NewsSource[],
): Promise<NewsItem[]> {
  const feedUrls = sources.map(({ url }) => url);
  const feeds = await db
    .select()
    .from(newsFeeds)
    .where(inArray(newsFeeds.url, feedUrls));

  const itemsById = new Map<string, NewsItem>();
  for (const source of sources) {
    const feed = feeds.find(({ url }) => url === source.url);
    for (const headline of feed?.headlines ?? []) {
      const id = headline.url;
      const existingItem = itemsById.get(id);
      itemsById.set(id, {
        ...(existingItem ?? { ...headline, id, source: source.name }),
        types: [...new Set([...(existingItem?.types ?? []), ...source.types])],
      });
    }
  }
  return [...itemsById.values()]
    .sort((a, b) => b.publishedAt - a.publishedAt)
    .slice(0, NEWS_LIMIT);
}
