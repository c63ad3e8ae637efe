import { jsonb, pgTable, text, timestamp } from "drizzle-orm/pg-core";
import type { Headline } from "./readFeed";

/** What each listed feed last held. A failed poll moves only `checkedAt`. */
export const newsFeeds = pgTable("news_feeds", {
  url: text("url").primaryKey(),
  etag: text("etag"),
  lastModified: text("last_modified"),
  headlines: jsonb("headlines").$type<Headline[]>().notNull(),
  checkedAt: timestamp("checked_at", { withTimezone: true }).notNull(),
});
