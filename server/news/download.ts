import { setTimeout } from "node:timers";
import { decodeBuffer } from "encoding-sniffer";

const LIMITS = { milliseconds: 10_000, bytes: 3_000_000 };
const REDIRECT_LIMIT = 3;

/** What lets a publisher answer "unchanged" in place of the whole feed. */
interface Validators {
  etag: string | null;
  lastModified: string | null;
}

/** Follows redirects within the listed host only, because the operator approved no other. */
async function request(address: string, init: RequestInit): Promise<Response> {
  let url = new URL(address);
  for (let hop = 0; hop <= REDIRECT_LIMIT; hop++) {
    const response = await fetch(url, { ...init, redirect: "manual" });
    const location = response.headers.get("location");
    if (!location || response.ok || response.status === 304) return response;
    await response.body?.cancel();
    const target = new URL(location, url);
    if (target.host !== url.host) {
      throw new Error(`Moved to ${target.href}; list that address to read it`);
    }
    url = target;
  }
  throw new Error("Too many redirects");
}

/** Null when the feed has not changed. */
export async function downloadFeed(
  { url, etag, lastModified }: Validators & { url: string },
  shutdown: AbortSignal,
  limits = LIMITS,
): Promise<(Validators & { text: string }) | null> {
  // Not AbortSignal.timeout: inside AbortSignal.any, Node 20 may collect it before it fires.
  const deadline = new AbortController();
  setTimeout(
    () => deadline.abort(new Error(`Over ${limits.milliseconds} ms`)),
    limits.milliseconds,
  ).unref();
  const response = await request(url, {
    signal: AbortSignal.any([shutdown, deadline.signal]),
    headers: {
      accept: "application/rss+xml, application/atom+xml, */*;q=0.5",
      "user-agent": "Rafta news reader",
      ...(etag && { "if-none-match": etag }),
      ...(lastModified && { "if-modified-since": lastModified }),
      // Left out, fetch adds "no-cache" to a conditional request, and many servers then never answer 304.
      "cache-control": "max-age=0",
    },
  });
  if (response.status === 304) return null;
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`Answered ${response.status}`);
  }

  // Counted after decompression, and as it arrives.
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body) {
    size += chunk.length;
    if (size > limits.bytes) throw new Error(`Over ${limits.bytes} bytes`);
    chunks.push(chunk);
  }
  const { headers } = response;
  return {
    etag: headers.get("etag"),
    lastModified: headers.get("last-modified"),
    text: decodeBuffer(Buffer.concat(chunks), {
      transportLayerEncodingLabel: headers
        .get("content-type")
        ?.match(/charset="?([\w-]+)/i)?.[1],
      defaultEncoding: "utf-8",
    }),
  };
}
