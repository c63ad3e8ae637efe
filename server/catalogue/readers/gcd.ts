import { mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { setImmediate } from "node:timers/promises";
import { readCode } from "@rafta/core/codes";
import { parseCalendarDate } from "@rafta/core/dates";
import { composeTitle } from "@rafta/core/item";
import sqlite, { type Database } from "node-sqlite3-wasm";
import { z } from "zod";
import { PRIORITIES, validateRow, type ParsedRow } from "../entry";
import type { ProgressListener } from "./textFile";

const BATCH_SIZE = 1000;

/** In SQLite, a left join also keeps `gcd_issue` as the outer loop, so the file is read in order. */
const SELECT_ISSUES = `
  select issue.id, issue.number, issue.barcode, issue.isbn,
    issue.on_sale_date as onSaleDate, issue.key_date as coverDate,
    series.name as series, publisher.name as publisher,
    issue.deleted or series.deleted as isDeleted
  from gcd_issue as issue
  left join gcd_series as series on series.id = issue.series_id
  left join gcd_publisher as publisher on publisher.id = series.publisher_id`;

const text = z.preprocess((value) => String(value ?? ""), z.string());
const issueSchema = z.object({
  id: text,
  number: text,
  barcode: text,
  isbn: text,
  onSaleDate: text,
  coverDate: text,
  series: text,
  publisher: text,
  isDeleted: z.coerce.boolean(),
});
type Issue = z.infer<typeof issueSchema>;

/** "[nn]" means unnumbered, and "[2]" is a number that is not printed on the issue. */
function parseIssueNumber(number: string): string | null {
  if (number === "[nn]") return null;
  return number.replace(/^\[([^\]]*)\]$/, "$1") || null;
}

/** The known leading parts of a date such as "1985-12-00" or "2005-05-2?". */
function parsePartialDate(date: string): string | null {
  const knownParts = /^\d{4}(-(?!00)\d\d){0,2}/.exec(date)?.[0] ?? "";
  const parsed = parseCalendarDate(knownParts);
  return parsed.ok ? parsed.date : null;
}

function parseIssue(issue: Issue): ParsedRow {
  const location = `issue id ${issue.id}`;
  if (issue.isDeleted) return { skipReason: "deleted", location };

  const codes = `${issue.barcode};${issue.isbn}`
    .split(";")
    .filter((code) => code.trim());
  const number = parseIssueNumber(issue.number);
  // The database lists manga and comic books alike, without saying which is which.
  const isBook = codes.every((code) => readCode(code).kind === "isbn");
  return validateRow(location, codes, {
    priority: PRIORITIES.gcd,
    type: isBook ? null : "comic",
    title: issue.series && composeTitle("comic", issue.series, number, "en"),
    series: issue.series,
    number,
    publisher: issue.publisher,
    releaseDate:
      parsePartialDate(issue.onSaleDate) ?? parsePartialDate(issue.coverDate),
    source: "gcd",
  });
}

async function* readIssues(
  database: Database,
  onProgress?: ProgressListener,
): AsyncGenerator<ParsedRow[]> {
  const statement = database.prepare(SELECT_ISSUES);
  const issueCount = Number(
    database.get("select count(*) as count from gcd_issue")?.count,
  );
  let batch: ParsedRow[] = [];
  let readCount = 0;
  for (const row of statement.iterate()) {
    batch.push(parseIssue(issueSchema.parse(row)));
    if (++readCount % BATCH_SIZE === 0) {
      onProgress?.(readCount / issueCount);
      yield batch;
      batch = [];
      // SQLite reads synchronously, which would otherwise block timers and signals.
      await setImmediate();
    }
  }
  statement.finalize();
  yield batch;
}

/** Reads the Grand Comics Database's SQLite file. */
export async function* readGcd(
  path: string,
  onProgress?: ProgressListener,
): AsyncGenerator<ParsedRow[]> {
  // node-sqlite3-wasm locks a file by creating a directory next to it. Opening
  // a symlink supports read-only locations and leaves no stale lock at `path`.
  const linkDirectory = await mkdtemp(join(tmpdir(), "rafta-gcd-"));
  const linkPath = join(linkDirectory, "gcd.db");
  let database: Database | undefined;
  try {
    await symlink(resolve(path), linkPath);
    database = new sqlite.Database(linkPath, { readOnly: true });
    // The library has no shared memory, which a file in WAL mode otherwise needs.
    database.exec("pragma locking_mode = exclusive");
    yield* readIssues(database, onProgress);
  } catch (error) {
    if (!(error instanceof sqlite.SQLite3Error)) throw error;
    throw new Error(
      `The file is not a complete Grand Comics Database dump (${error.message}).`,
    );
  } finally {
    database?.close();
    await rm(linkDirectory, { recursive: true, force: true });
  }
}
