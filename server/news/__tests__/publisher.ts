import { once } from "node:events";
import { createServer } from "node:http";

/** A loopback site whose pages a test sets, and whose visits it can read. */
export async function startPublisher() {
  const pages = {};
  const visits = [];
  const server = createServer((request, response) => {
    visits.push({ path: request.url, headers: request.headers });
    const page = pages[request.url];
    if (typeof page === "function") page(response, request);
    else response.writeHead(page ? 200 : 404).end(page);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    pages,
    visits,
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

export const rssOf = (...titles) =>
  `<rss version="2.0"><channel><title>T</title>${titles
    .map(
      (title, index) =>
        `<item><title>${title}</title><link>/${encodeURIComponent(title)}</link><pubDate>2026-01-0${index + 1}</pubDate></item>`,
    )
    .join("")}</channel></rss>`;
