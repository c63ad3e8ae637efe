import { keyOf, type Version } from "@rafta/core/sync";
import type { Pool } from "pg";
import type { Archive } from "@/lib/archive";

const SYNC_TABLES = ["records", "commits", "photo_files", "photo_reviews"];

function indexVersions(versions: Version[]) {
  return Object.fromEntries(
    versions.map((version) => [keyOf(version), version.record]),
  );
}

/** Every record of `archive`, tombstones included, keyed by kind and id. */
export function getArchiveRecords({ records }: Archive) {
  return indexVersions([
    ...records.listRecords("item"),
    ...records.listRecords("photo"),
    ...records.listRecords("reminder"),
  ]);
}

/** The server's records for `accountId`, in the format of `getArchiveRecords`. */
export async function getServerRecords(pool: Pool, accountId: string) {
  const { rows } = await pool.query(
    "select kind, body from records where account_id = $1",
    [accountId],
  );
  return indexVersions(
    rows.map(({ kind, body }) => ({ kind, record: JSON.parse(body) })),
  );
}

/** Copies the sync rows of `accountId`. Returns a function that restores them. */
export async function backUpAccount(pool: Pool, accountId: string) {
  const jsonByTable = new Map<string, string>();
  for (const table of SYNC_TABLES) {
    const { rows } = await pool.query(
      `select * from ${table} where account_id = $1`,
      [accountId],
    );
    jsonByTable.set(table, JSON.stringify(rows));
  }
  return async function restoreAccount() {
    for (const [table, json] of jsonByTable) {
      await pool.query(`delete from ${table} where account_id = $1`, [
        accountId,
      ]);
      await pool.query(
        `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
        [json],
      );
    }
  };
}
