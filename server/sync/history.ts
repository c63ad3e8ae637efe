import { randomUUID } from "node:crypto";
import { RESTORE_DAYS, type RecordKind } from "@rafta/core/records";
import { isTombstone, itemIn, keyOf, type Version } from "@rafta/core/sync";
import { and, desc, eq, sql, type Column } from "drizzle-orm";
import { accounts } from "../accounts/tables";
import type { ServerContext } from "../context";
import type { Transaction } from "../database";
import { Refusal } from "../refusals";
import { commits, records } from "./tables";

export const DAY_MS = 86_400_000;

/** One account's records, locked so that places are given out in commit order. */
export interface History {
  tx: Transaction;
  accountId: string;
  now: number;
  /** The newest commit. */
  head: { seq: number; token: string | null };
}

export type Stored = Version & { purgeAt: Date | null };

export function withHistory<T>(
  { db, now }: Pick<ServerContext, "db" | "now">,
  accountId: string,
  work: (history: History) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    const [account] = await tx
      .select({ id: accounts.id })
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for("no key update");
    if (!account) throw new Refusal("signedOut", "The account was deleted.");
    const [head = { seq: 0, token: null }] = await tx
      .select({ seq: commits.seq, token: commits.token })
      .from(commits)
      .where(eq(commits.accountId, accountId))
      .orderBy(desc(commits.seq))
      .limit(1);
    return work({ tx, accountId, now: now(), head });
  });
}

/** One parameter however many ids there are. */
export function among(column: Column, ids: readonly string[]) {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** When what is deleted now can no longer be restored. */
export function restoreDeadline({ now }: History): Date {
  return new Date(now + RESTORE_DAYS * DAY_MS);
}

export async function knowsToken(history: History, token: string) {
  const { tx, accountId, head } = history;
  if (token === head.token) return true;
  const own = and(eq(commits.accountId, accountId), eq(commits.token, token));
  return (await tx.$count(commits, own)) > 0;
}

/** Returns the stored versions of `ids`, keyed by `keyOf`. */
export async function loadVersions(
  { tx, accountId }: History,
  ids: readonly string[],
): Promise<Map<string, Stored>> {
  if (ids.length === 0) return new Map();
  // With outdated statistics, PostgreSQL spends ten times this query's run time compiling it.
  await tx.execute(sql`set local jit = off`);
  // "offset 0" keeps the account condition out of the subquery, which forces one
  // primary key lookup per id. The planner underestimates a new account's row
  // count, and would otherwise scan all of its rows.
  const { rows } = await tx.execute<{
    kind: RecordKind;
    body: string;
    purgeAt: string | null;
  }>(sql`
    select kind, body, purge_at as "purgeAt"
    from unnest(${sql.param(ids)}::uuid[]) as requested(id), lateral (
      select * from ${records} where id = requested.id offset 0) as stored
    where account_id = ${accountId}`);
  return new Map(
    rows.map(({ kind, body, purgeAt }) => {
      const stored = {
        kind,
        record: JSON.parse(body),
        purgeAt: purgeAt === null ? null : new Date(purgeAt),
      } as Stored;
      return [keyOf(stored), stored];
    }),
  );
}

/** Commits the versions, of distinct records, to the next places in order. */
export async function append(history: History, versions: readonly Version[]) {
  if (versions.length === 0) return;
  const { tx, accountId, now, head } = history;
  // JSON holds no raw line break, so lines spare escaping every body again.
  const column = (value: (version: Version) => string | boolean) =>
    sql`string_to_array(${versions.map(value).join("\n")}, E'\n')`;
  await tx.execute(sql`
    insert into ${records} (account_id, id, kind, seq, body, photo_ids, purge_at)
    select ${accountId}::uuid, id::uuid, kind, ${head.seq}::bigint + place, body,
      nullif(photo_ids, '{}')::uuid[],
      case when expires::boolean then ${restoreDeadline(history)}::timestamptz end
    from unnest(
      ${column(({ record }) => record.id)},
      ${column(({ kind }) => kind)},
      ${column(({ record }) => JSON.stringify(record))},
      ${column((version) => `{${itemIn(version)?.photoIds.join() ?? ""}}`)},
      ${column(expires)}
    ) with ordinality as version(id, kind, body, photo_ids, expires, place)
    on conflict (id, account_id, kind) do update set
      seq = excluded.seq, body = excluded.body,
      photo_ids = excluded.photo_ids, purge_at = excluded.purge_at`);
  const commit = { seq: head.seq + versions.length, token: randomUUID() };
  await tx
    .insert(commits)
    .values({ ...commit, accountId, madeAt: new Date(now) });
  history.head = commit;
}

/** A photo's record goes with its file, once no item lists it. */
function expires({ kind, record }: Version): boolean {
  return kind !== "photo" && record.deletedAt !== null && !isTombstone(record);
}
