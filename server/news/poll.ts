import { eq, lt } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import type { ServerContext } from "../context";
import { downloadFeed } from "./download";
import { readFeed } from "./readFeed";
import { newsFeeds } from "./tables";

const POLL_EVERY_MS = 15 * 60_000;
const FORGET_AFTER_MS = 24 * 3_600_000;
const FEEDS_AT_ONCE = 4;

interface Poll extends Pick<ServerContext, "db" | "now"> {
  log: FastifyBaseLogger;
  signal: AbortSignal;
}

async function pollFeed(url: string, { db, now, log, signal }: Poll) {
  const [known] = await db
    .select()
    .from(newsFeeds)
    .where(eq(newsFeeds.url, url));
  if (known && now() - known.checkedAt.getTime() < POLL_EVERY_MS) return;

  const feed: typeof newsFeeds.$inferSelect = {
    ...(known ?? { url, etag: null, lastModified: null, headlines: [] }),
    checkedAt: new Date(now()),
  };
  try {
    const changed = await downloadFeed(feed, signal);
    if (changed) {
      feed.headlines = readFeed(changed.text, feed, now());
      feed.etag = changed.etag;
      feed.lastModified = changed.lastModified;
    }
  } catch (err) {
    signal.throwIfAborted();
    log.warn({ feed: url, err }, "a news feed could not be read");
  }
  await db
    .insert(newsFeeds)
    .values(feed)
    .onConflictDoUpdate({ target: newsFeeds.url, set: feed });
}

/** Fetches the feeds that are due, whichever process fetched them last. */
export async function pollFeeds(urls: readonly string[], poll: Poll) {
  const waiting = new Set(urls).values();
  await Promise.all(
    Array.from({ length: FEEDS_AT_ONCE }, async () => {
      for (const url of waiting) await pollFeed(url, poll);
    }),
  );
  await poll.db
    .delete(newsFeeds)
    .where(lt(newsFeeds.checkedAt, new Date(poll.now() - FORGET_AFTER_MS)));
}
