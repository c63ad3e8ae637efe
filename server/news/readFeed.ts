import { collapseWhitespace } from "@rafta/core/item";
import { HEADLINE_LIMIT, webAddressSchema } from "@rafta/core/news";
import { decodeHTMLStrict } from "entities";
import { parseFeed, type MediaNs } from "feedsmith";

const ENTRIES_READ = 500;
const HEADLINES_KEPT = 30;

export interface Headline {
  title: string;
  url: string;
  publishedAt: number;
  imageUrl: string | null;
}

interface Entry {
  title?: string;
  /** False only where the format promises that angle brackets are text. */
  mayBeHtml: boolean;
  link?: string;
  date?: string;
  image?: string;
}

function pictureOf(media: MediaNs.ItemOrFeed | undefined) {
  return (
    media?.thumbnails?.[0]?.url ??
    media?.contents?.find(({ medium }) => medium === "image")?.url
  );
}

function entriesOf(text: string): Entry[] {
  const { format, feed } = parseFeed(text, { maxItems: ENTRIES_READ });
  switch (format) {
    case "rss":
      return (feed.items ?? []).map((item) => ({
        title: item.title,
        mayBeHtml: true,
        link:
          item.link ??
          (item.guid?.isPermaLink === false
            ? undefined
            : webAddressSchema.safeParse(item.guid?.value).data),
        date: item.pubDate ?? item.dc?.dates?.[0],
        image:
          pictureOf(item.media) ??
          item.enclosures?.find(({ type }) => type?.startsWith("image/"))?.url,
      }));
    case "rdf":
      return (feed.items ?? []).map((item) => ({
        title: item.title,
        mayBeHtml: true,
        link: item.link,
        date: item.dc?.dates?.[0],
        image: pictureOf(item.media),
      }));
    case "atom":
      return (feed.entries ?? []).map((entry) => ({
        title: entry.title?.value,
        mayBeHtml: entry.title?.type?.includes("html") ?? false,
        link: entry.links?.find(({ rel }) => !rel || rel === "alternate")?.href,
        date: entry.published ?? entry.updated,
        image: pictureOf(entry.media),
      }));
    case "json":
      throw new Error("Not an RSS or Atom feed");
  }
}

function extractPlainTitle({ title = "", mayBeHtml }: Entry): string {
  // Truncated first, to bound the cost of the patterns below.
  const source = title.slice(0, HEADLINE_LIMIT * 10);
  const text = mayBeHtml
    ? decodeHTMLStrict(
        source
          .replace(/<(script|style)\b.*?<\/\1>|<(br|\/p)\b[^<>]*>/gis, " ")
          .replace(/<\/?[a-z][^<>]*>/gi, ""),
      )
    : source;
  const line = collapseWhitespace(text);
  const truncatedLine =
    line.length > HEADLINE_LIMIT
      ? `${line.slice(0, HEADLINE_LIMIT - 1)}…`
      : line;
  // PostgreSQL rejects a lone surrogate, which either truncation may leave.
  return truncatedLine.replace(/\p{Cs}/gu, "");
}

function webAddress(link: string | undefined, base: string): string | null {
  if (!link || !URL.canParse(link, base)) return null;
  return webAddressSchema.safeParse(new URL(link, base).href).data ?? null;
}

/**
 * The newest headlines of a feed. One without a believable date is dated when
 * it was first seen, so it does not return to the top at every poll.
 */
export function readFeed(
  text: string,
  feed: { url: string; headlines: readonly Headline[] },
  now: number,
): Headline[] {
  const seenAt = new Map(feed.headlines.map((h) => [h.url, h.publishedAt]));
  const byUrl = new Map<string, Headline>();
  for (const entry of entriesOf(text)) {
    const title = extractPlainTitle(entry);
    const url = webAddress(entry.link, feed.url);
    if (!title || !url || byUrl.has(url)) continue;
    const stated = Date.parse(entry.date ?? "");
    byUrl.set(url, {
      title,
      url,
      publishedAt: stated <= now ? stated : (seenAt.get(url) ?? now),
      imageUrl: webAddress(entry.image, feed.url),
    });
  }
  return [...byUrl.values()]
    .sort((a, b) => b.publishedAt - a.publishedAt)
    .slice(0, HEADLINES_KEPT);
}
