import { statSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { migrateDatabase, openDatabase, type Database } from "../database";
import { readSettings, settingsSchema } from "../settings";
import { describeStartFailure } from "../startFailure";
import { loadCatalogue, type LoadReport, type ReadReport } from "./load";
import { readCatalogueFile } from "./readers";

const USAGE = "Usage: npm run catalogue -- load FILE [--prefix 978605,9781421]";
const PROGRESS_INTERVAL_MS = 5000;

const formatCount = (count: number) => count.toLocaleString("en");

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function parseIsbnPrefix(argument: string): string {
  const prefix = argument.replace(/[\s-]/g, "");
  if (!/^97[89]\d{0,10}$/.test(prefix)) {
    exitWithError(
      `--prefix must be the start of an ISBN-13, such as 978605, not "${argument}".`,
    );
  }
  return prefix;
}

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      prefix: { type: "string", multiple: true, default: [] },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) {
    console.log(USAGE);
    process.exit(0);
  }
  const [action, file, ...extraArguments] = positionals;
  if (action !== "load" || !file || extraArguments.length > 0) {
    exitWithError(USAGE);
  }
  // npm runs scripts in the project root, and sets INIT_CWD to the caller's directory.
  const path = resolve(process.env.INIT_CWD ?? "", file);
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    exitWithError(`There is no file at ${path}.`);
  }
  const isbnPrefixes = values.prefix
    .flatMap((list) => list.split(","))
    .map(parseIsbnPrefix);
  return { path, isbnPrefixes };
}

function printReadReport({ rowCount, skippedByReason }: ReadReport) {
  console.log(`Rows read: ${formatCount(rowCount)}`);
  for (const [reason, { count, firstLocation }] of skippedByReason) {
    console.log(
      `  skipped ${formatCount(count)}: ${reason} (first at ${firstLocation})`,
    );
  }
}

function printLoadReport({
  codeCount,
  writtenCount,
  ambiguousCount,
}: LoadReport) {
  const unchangedCount = codeCount - writtenCount - ambiguousCount;
  console.log(`Distinct codes: ${formatCount(codeCount)}`);
  console.log(`  added or updated ${formatCount(writtenCount)}`);
  if (unchangedCount > 0) {
    console.log(
      `  unchanged ${formatCount(unchangedCount)}: already loaded, from this source or a preferred one`,
    );
  }
  if (ambiguousCount > 0) {
    console.log(
      `  skipped ${formatCount(ambiguousCount)}: listed under more than one series`,
    );
  }
}

async function loadWithProgress(
  database: Database,
  path: string,
  isbnPrefixes: string[],
): Promise<LoadReport> {
  let status = `Reading ${path}`;
  console.log(status);
  const timer = setInterval(() => {
    console.log(`${status} (${Math.round(process.uptime())} s)`);
  }, PROGRESS_INTERVAL_MS);
  const batches = readCatalogueFile(path, {
    isbnPrefixes,
    onProgress: (fraction) => {
      status = `Reading: ${(fraction * 100).toFixed(1)}%`;
    },
  });
  try {
    return await loadCatalogue(database.pool, batches, (report) => {
      printReadReport(report);
      status = "Merging into the catalogue";
    });
  } finally {
    clearInterval(timer);
  }
}

try {
  const { path, isbnPrefixes } = parseCommandLine();
  const { DATABASE_URL } = readSettings(
    settingsSchema.pick({ DATABASE_URL: true }),
    process.env,
  );
  const database = openDatabase(DATABASE_URL);
  await migrateDatabase(database);
  const report = await loadWithProgress(database, path, isbnPrefixes);
  await database.pool.end();
  if (report.codeCount === 0) exitWithError("The file has no usable row.");
  printLoadReport(report);
} catch (error) {
  exitWithError(describeStartFailure(error));
}
