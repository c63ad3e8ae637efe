import { createReadStream } from "node:fs";
import { text } from "node:stream/consumers";
import type { ParsedRow } from "../entry";
import { readCsv } from "./csv";
import { readGcd } from "./gcd";
import { readOpenLibrary } from "./openLibrary";
import { readTextChunks, type ProgressListener } from "./textFile";

interface ReadOptions {
  /** Leading digits of ISBN-13s. Only an Open Library dump accepts them. */
  isbnPrefixes?: readonly string[];
  onProgress?: ProgressListener;
}

async function detectFormat(path: string) {
  const signature = await text(createReadStream(path, { end: 15 }));
  if (signature === "SQLite format 3\0") return "gcd";
  if (signature.startsWith("PK\x03\x04")) {
    throw new Error(
      'The file is a ZIP archive. Extract it, or save a workbook as "CSV UTF-8".',
    );
  }
  for await (const firstChunk of readTextChunks(path)) {
    if (firstChunk.startsWith("/type/")) return "openLibrary";
    break;
  }
  return "csv";
}

/** Yields the rows of a catalogue file of any supported format, in small batches. */
export async function* readCatalogueFile(
  path: string,
  { isbnPrefixes = [], onProgress }: ReadOptions = {},
): AsyncGenerator<ParsedRow[]> {
  const format = await detectFormat(path);
  if (format === "openLibrary") {
    yield* readOpenLibrary(readTextChunks(path, onProgress), isbnPrefixes);
  } else if (isbnPrefixes.length > 0) {
    throw new Error("--prefix applies only to an Open Library dump.");
  } else if (format === "gcd") {
    yield* readGcd(path, onProgress);
  } else {
    yield* readCsv(readTextChunks(path, onProgress));
  }
}
