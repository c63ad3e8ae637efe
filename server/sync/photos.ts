import {
  isTombstone,
  itemIn,
  keyOf,
  tombstoneOf,
  type Version,
} from "@rafta/core/sync";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { MediaStore } from "../media/store";
import {
  among,
  append,
  loadVersions,
  restoreDeadline,
  type History,
  type Stored,
} from "./history";
import { photoFiles, photoReviews, records } from "./tables";

const REVIEWS_AT_ONCE = 1000;

type Review = Omit<typeof photoReviews.$inferSelect, "accountId">;

export async function planReviews(history: History, reviews: Review[]) {
  if (reviews.length === 0) return;
  await history.tx.execute(sql`
    insert into ${photoReviews} (account_id, photo_id, due_at, dropped)
    select ${history.accountId}::uuid, "photoId", max("dueAt"), bool_or(dropped)
    from json_to_recordset(${JSON.stringify(reviews)})
      as review("photoId" uuid, "dueAt" timestamptz, dropped boolean)
    group by "photoId"
    on conflict (account_id, photo_id) do update set
      due_at = greatest(${photoReviews.dueAt}, excluded.due_at),
      dropped = ${photoReviews.dropped} or excluded.dropped`);
}

/**
 * The photos that these versions may leave unlisted. Like any delete they wait
 * 30 days, in which an undo, or a duplicate made offline, can still claim them.
 */
export function reviewsAfter(
  history: History,
  versions: readonly Version[],
  before: ReadonlyMap<string, Stored>,
): Review[] {
  const deadline = restoreDeadline(history);
  return versions.flatMap((version): Review[] => {
    if (version.kind === "photo") {
      return [{ photoId: version.record.id, dueAt: deadline, dropped: false }];
    }
    const previous = before.get(keyOf(version));
    const kept = itemIn(version)?.photoIds;
    const dueAt = (!kept && previous?.purgeAt) || deadline;
    return (itemIn(previous)?.photoIds ?? [])
      .filter((photoId) => !kept?.includes(photoId))
      .map((photoId) => ({ photoId, dueAt, dropped: true }));
  });
}

/** Settles a batch of reviews, removing the photos that no item lists. True while more may remain. */
export async function reviewPhotos(
  history: History,
  store: MediaStore,
  which: SQL,
): Promise<boolean> {
  const { tx, accountId } = history;
  const { rows } = await tx.execute<{ id: string; listed: boolean }>(sql`
    with reviewed as (
      delete from ${photoReviews}
      where account_id = ${accountId} and photo_id in (
        select photo_id from ${photoReviews}
        where account_id = ${accountId} and ${which} limit ${REVIEWS_AT_ONCE})
      returning photo_id)
    select photo_id as id, photo_id in (
      select unnest(photo_ids) from ${records}
      where account_id = ${accountId} and photo_ids is not null) as listed
    from reviewed`);
  const unlisted = rows.filter(({ listed }) => !listed).map(({ id }) => id);
  const stored = await loadVersions(history, unlisted);
  await append(
    history,
    [...stored.values()]
      .filter(({ kind, record }) => kind === "photo" && !isTombstone(record))
      .map(({ record }) => ({ kind: "photo", record: tombstoneOf(record) })),
  );
  await tx.delete(photoFiles).where(ownFiles(history, unlisted));
  for (const key of unlisted) await store.remove(accountId, key);
  return rows.length === REVIEWS_AT_ONCE;
}

function ownFiles({ accountId }: History, keys: readonly string[]) {
  return and(eq(photoFiles.accountId, accountId), among(photoFiles.key, keys));
}

/**
 * Checks each photo's `remoteKey` against `store`, which may be older or newer
 * than a restored database. For each missing file, returns a new version without
 * `remoteKey`, which makes a device that has the file upload it again.
 */
export async function reconcilePhotoFiles(
  history: History,
  store: MediaStore,
  versions: Iterable<Version>,
): Promise<Version[]> {
  const { tx, accountId } = history;
  const storedFiles: (typeof photoFiles.$inferInsert)[] = [];
  const correctedVersions: Version[] = [];
  for (const { kind, record } of versions) {
    if (kind !== "photo" || isTombstone(record) || !record.remoteKey) continue;
    const bytes = await store.size(accountId, record.id);
    if (bytes === null) {
      const changes = { remoteKey: null, updatedAt: record.updatedAt + 1 };
      correctedVersions.push({ kind, record: { ...record, ...changes } });
    } else {
      storedFiles.push({ accountId, key: record.id, bytes });
    }
  }
  if (storedFiles.length > 0) {
    await tx.insert(photoFiles).values(storedFiles).onConflictDoNothing();
  }
  if (correctedVersions.length > 0) {
    const missingKeys = correctedVersions.map(({ record }) => record.id);
    await tx.delete(photoFiles).where(ownFiles(history, missingKeys));
  }
  return correctedVersions;
}
