import { setImmediate } from "node:timers/promises";
import type { Pool } from "pg";
import type { CatalogueEntry } from "./tables";

export interface CatalogueStore {
  /** The entries that have `gtin`, with any add-on. */
  findEntries: (gtin: number) => Promise<CatalogueEntry[]>;
}

/**
 * Not a prepared statement: a sequential scan planned for a small table would
 * stay cached while a load grows it. The driver parses float8 as a number,
 * and bigint as a string.
 */
const SELECT_ENTRIES = `
  select gtin::float8, add_on as "addOn", priority, type, title, series, number,
    publisher, release_date as "releaseDate", source
  from catalogue_entries where gtin = any($1)`;

/** Lookups that arrive in the same event loop iteration share one query. */
export function createCatalogueStore(pool: Pool): CatalogueStore {
  let queuedGtins: number[] = [];
  let nextBatch: Promise<CatalogueEntry[]> | null = null;

  async function queryNextBatch() {
    await setImmediate();
    const gtins = queuedGtins;
    queuedGtins = [];
    nextBatch = null;
    const { rows } = await pool.query<CatalogueEntry>(SELECT_ENTRIES, [gtins]);
    return rows;
  }

  return {
    async findEntries(gtin) {
      queuedGtins.push(gtin);
      nextBatch ??= queryNextBatch();
      const entries = await nextBatch;
      return entries.filter((entry) => entry.gtin === gtin);
    },
  };
}
