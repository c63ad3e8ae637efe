import { pipeline } from "node:stream/promises";
import type { Pool } from "pg";
import { from as copyFrom } from "pg-copy-streams";
import { withDedicatedConnection } from "../database";
import type { ParsedRow } from "./entry";

export interface ReadReport {
  rowCount: number;
  skippedByReason: Map<string, { count: number; firstLocation: string }>;
}

/** Counts of distinct codes. The codes that are in neither subset were left as they were. */
interface MergeReport {
  codeCount: number;
  /** Inserted or updated. */
  writtenCount: number;
  /** Omitted because the file gives them to more than one series. */
  ambiguousCount: number;
}

export type LoadReport = ReadReport & MergeReport;

const FIELD_COLUMNS =
  "priority, type, title, series, number, publisher, release_date, source";

const BEGIN_LOAD = `
  begin;
  set local work_mem = '64MB';
  create temporary table staged_entries (like catalogue_entries, row_index bigint)
    on commit drop`;

const COPY_ENTRIES = `
  copy staged_entries (gtin, add_on, row_index, ${FIELD_COLUMNS}) from stdin`;

/**
 * Of the rows that share a code, the first is used. When they have different
 * numbers the entry names only the series, and when they have different series
 * the code is omitted. Untyped rows are exempt from the second rule, because
 * their series is parsed from a title and its spelling varies.
 */
const MERGE_ENTRIES = `
  with distinct_entries as (
    select distinct on (gtin, add_on) *,
      series is not null and (min(number) over code <> max(number) over code)
        as is_series_only,
      (min(series) filter (where type is not null) over code <>
        max(series) filter (where type is not null) over code) is true
        as is_ambiguous
    from staged_entries
    window code as (partition by gtin, add_on order by row_index
      rows between unbounded preceding and unbounded following)
    order by gtin, add_on, row_index
  ), written_entries as (
    insert into catalogue_entries as existing (gtin, add_on, ${FIELD_COLUMNS})
    select gtin, add_on, priority, type,
      case when is_series_only then series else title end,
      series,
      case when is_series_only then null else number end,
      publisher,
      case when is_series_only then null else release_date end,
      source
    from distinct_entries where not is_ambiguous
    on conflict (gtin, add_on) do update set
      priority = excluded.priority, type = excluded.type,
      title = excluded.title, series = excluded.series,
      number = excluded.number, publisher = excluded.publisher,
      release_date = excluded.release_date, source = excluded.source
    where existing.priority <= excluded.priority
      and existing is distinct from excluded
    returning 1
  )
  select count(*)::int as "codeCount",
    (select count(*) from written_entries)::int as "writtenCount",
    count(*) filter (where is_ambiguous)::int as "ambiguousCount"
  from distinct_entries`;

/** COPY's text format. Validated fields contain no tab or newline. */
function escapeCopyValue(value: string | null): string {
  return value === null ? "\\N" : value.replaceAll("\\", "\\\\");
}

/** Yields COPY input for the valid rows, and counts every row in `report`. */
async function* encodeBatches(
  batches: AsyncIterable<ParsedRow[]>,
  report: ReadReport,
): AsyncGenerator<string> {
  for await (const batch of batches) {
    let lines = "";
    for (const row of batch) {
      report.rowCount++;
      if ("skipReason" in row) {
        const skipped = report.skippedByReason.get(row.skipReason);
        report.skippedByReason.set(row.skipReason, {
          count: (skipped?.count ?? 0) + 1,
          firstLocation: skipped?.firstLocation ?? row.location,
        });
        continue;
      }
      const { fields } = row;
      const values = [
        String(fields.priority),
        fields.type,
        fields.title,
        fields.series,
        fields.number,
        fields.publisher,
        fields.releaseDate,
        fields.source,
      ]
        .map(escapeCopyValue)
        .join("\t");
      for (const { gtin, addOn } of row.keys) {
        lines += `${gtin}\t${addOn}\t${report.rowCount}\t${values}\n`;
      }
    }
    if (lines) yield lines;
  }
}

/**
 * Inserts and updates entries in one transaction. Lookups see the previous
 * entries until it commits, and a failure leaves them unchanged.
 */
export function loadCatalogue(
  pool: Pool,
  batches: AsyncIterable<ParsedRow[]>,
  onMergeStart?: (report: ReadReport) => void,
): Promise<LoadReport> {
  // Closing the connection rolls back an unfinished transaction.
  return withDedicatedConnection(pool, async (client) => {
    const report: ReadReport = { rowCount: 0, skippedByReason: new Map() };
    await client.query(BEGIN_LOAD);
    await pipeline(
      encodeBatches(batches, report),
      client.query(copyFrom(COPY_ENTRIES)),
    );
    onMergeStart?.(report);
    const { rows } = await client.query<MergeReport>(MERGE_ENTRIES);
    await client.query("commit");
    return { ...report, ...rows[0]! };
  });
}
