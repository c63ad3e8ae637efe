import { tombstoneOf, type Version } from "@rafta/core/sync";
import { and, eq, lte, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { MediaStore } from "../media/store";
import {
  append,
  DAY_MS,
  loadVersions,
  withHistory,
  type History,
} from "./history";
import { planReviews, reviewPhotos, reviewsAfter } from "./photos";
import { commits, photoReviews, records } from "./tables";

const PURGES_AT_ONCE = 1000;

/** A phone that stays away for longer resends everything, as after a restore. */
const TOKEN_DAYS = 180;

/** True while more may remain. */
async function purgeRecords(history: History, due: Date): Promise<boolean> {
  const { tx, accountId } = history;
  const rows = await tx
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.accountId, accountId), lte(records.purgeAt, due)))
    .limit(PURGES_AT_ONCE);
  const before = await loadVersions(
    history,
    rows.map(({ id }) => id),
  );
  const tombstones = [...before.values()]
    .filter(({ purgeAt }) => purgeAt && purgeAt <= due)
    .map(({ kind, record }): Version => ({
      kind,
      record: tombstoneOf(record),
    }));
  await append(history, tombstones);
  await planReviews(history, reviewsAfter(history, tombstones, before));
  return rows.length === PURGES_AT_ONCE;
}

/** Removes the content of what was deleted 30 days ago, and the photos left unlisted. */
export async function purge(
  context: ServerContext,
  store: MediaStore,
  signal: AbortSignal,
) {
  const { db, now } = context;
  const due = new Date(now());
  const reviewIsDue = lte(photoReviews.dueAt, due);
  const owners = await db
    .select({ id: records.accountId })
    .from(records)
    .where(lte(records.purgeAt, due))
    .union(
      db
        .select({ id: photoReviews.accountId })
        .from(photoReviews)
        .where(reviewIsDue),
    );
  for (const { id } of owners) {
    let more = true;
    while (more && !signal.aborted) {
      more = await withHistory(context, id, (h) => purgeRecords(h, due));
      // Files cannot be rolled back, so they go only once their items' purge is committed.
      more ||= await withHistory(context, id, (history) =>
        reviewPhotos(history, store, reviewIsDue),
      );
    }
  }
  await db.execute(sql`
    delete from ${commits} as old
    where made_at < ${new Date(now() - TOKEN_DAYS * DAY_MS)} and exists (
      select from ${commits} where account_id = old.account_id and seq > old.seq)`);
}
