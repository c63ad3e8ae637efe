import { constants } from "node:zlib";
import compress from "@fastify/compress";
import {
  parseLists,
  LIST_OF,
  SYNC_LIMITS,
  syncRequestSchema,
  type SyncReply,
} from "@rafta/core/sync";
import type { Subject } from "../context";
import { directoryStore } from "../media/store";
import { knowsToken, withHistory } from "./history";
import { pullChanges, type Row } from "./pull";
import { purge } from "./purge";
import { pushVersions } from "./push";

const HOUR_MS = 3_600_000;

type Envelope = Omit<SyncReply, "items" | "images" | "reminders">;

/** Stored bodies are JSON already, and go out without being parsed. */
function replyText(envelope: Envelope, rows: readonly Row[]): string {
  const lists = Object.entries(LIST_OF).map(([kind, name]) => {
    const own = rows.filter((row) => row.kind === kind);
    return `"${name}":[${own.map(({ body }) => body).join()}]`;
  });
  return `${JSON.stringify(envelope).slice(0, -1)},${lists.join()}}`;
}

export const syncRoutes: Subject = async (app, context) => {
  const store = directoryStore(context.settings.MEDIA_DIR);
  context.schedule({
    name: "purge",
    everyMs: HOUR_MS,
    run: (signal) => purge(context, store, signal),
  });

  await app.register(compress, {
    encodings: ["gzip"],
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });

  app.post(
    "/sync",
    {
      onRequest: context.requireAccount,
      bodyLimit: SYNC_LIMITS.bodyBytes,
      schema: { body: syncRequestSchema },
    },
    async ({ accountId, body }, reply) => {
      const { versions, rejected } = parseLists(body);
      const cursor = body.lastSyncAt ?? 0;
      const text = await withHistory(context, accountId, async (history) => {
        const { seq } = history.head;
        const restored =
          cursor > seq ||
          (body.token !== null && !(await knowsToken(history, body.token)));
        if (restored) {
          const start = { lastSyncAt: null, token: null, more: true };
          const serverTime = history.now;
          return replyText(
            { ...start, serverTime, restored, rejected: [] },
            [],
          );
        }
        const acceptedCount = await pushVersions(history, store, versions);
        const pushedRange = { from: seq + 1, to: seq + acceptedCount };
        const page = await pullChanges(history, cursor, pushedRange);
        const envelope = {
          lastSyncAt: page.cursor,
          token: history.head.token,
          more: page.cursor < history.head.seq,
          serverTime: context.now(),
          restored,
          rejected,
        };
        return replyText(envelope, page.rows);
      });
      return reply.type("application/json").send(text);
    },
  );
};
