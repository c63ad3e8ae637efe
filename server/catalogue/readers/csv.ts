import { Readable } from "node:stream";
import { parseCalendarDate } from "@rafta/core/dates";
import { ITEM_TYPES } from "@rafta/core/item";
import Papa, { type ParseResult } from "papaparse";
import { PRIORITIES, validateRow, type ParsedRow } from "../entry";

const REQUIRED_COLUMNS = ["code", "title"];
/** In characters. After an unclosed quote, the parser would buffer the rest of the file. */
const MAX_ROW_LENGTH = 1_000_000;

/** Converts CRLF and CR to LF. A CRLF may be split between two chunks. */
async function* normalizeLineEndings(chunks: AsyncIterable<string>) {
  let followsCarriageReturn = false;
  for await (const chunk of chunks) {
    const text = followsCarriageReturn ? chunk.replace(/^\n/, "") : chunk;
    followsCarriageReturn = chunk.endsWith("\r");
    yield text.replace(/\r\n?/g, "\n");
  }
}

/** Yields the cells of each chunk's rows, and reads no further until they are consumed. */
function splitCells(chunks: AsyncIterable<string>): AsyncIterable<string[][]> {
  const input = Readable.from(normalizeLineEndings(chunks));
  const output = new Readable({
    objectMode: true,
    highWaterMark: 1,
    read: () => input.resume(),
  });
  output.on("close", () => input.destroy());

  let characterCount = 0;
  let rowCount = 0;
  input.on("data", (chunk: string) => (characterCount += chunk.length));

  Papa.parse(input, {
    newline: "\n",
    delimiter: (text) => /[,;\t]/.exec(text)?.[0] ?? ",",
    chunk({ data: rows, errors, meta }: ParseResult<string[]>) {
      // An error in the chunk's unfinished last row is not final.
      const malformedIndex =
        characterCount - meta.cursor > MAX_ROW_LENGTH
          ? rows.length
          : errors.find(({ row = 0 }) => row < rows.length)?.row;
      if (malformedIndex !== undefined) {
        throw new Error(
          `Row ${rowCount + malformedIndex + 1} has an unmatched quote or no line ending.`,
        );
      }
      rowCount += rows.length;
      if (!output.push(rows)) input.pause();
    },
    complete: () => output.push(null),
    error(error) {
      input.destroy();
      output.destroy(error);
    },
  });
  return output;
}

function parseHeader(cells: string[]): string[] {
  const columns = cells.map((cell) => cell.toLowerCase().replace(/[\s_]/g, ""));
  const missingColumn = REQUIRED_COLUMNS.find(
    (name) => !columns.includes(name),
  );
  if (missingColumn) {
    throw new Error(`The header row has no "${missingColumn}" column.`);
  }
  return columns;
}

function parseRow(
  cells: string[],
  columns: string[],
  location: string,
): ParsedRow {
  const getCell = (column: string) =>
    cells[columns.indexOf(column)]?.trim() ?? "";

  // An unquoted delimiter in a title shifts every later value.
  if (cells.slice(columns.length).some((cell) => cell.trim())) {
    return { skipReason: "more cells than columns", location };
  }
  const typeName = getCell("type").toLowerCase();
  const type = ITEM_TYPES.find((name) => name === typeName) ?? null;
  if (typeName && !type) return { skipReason: "invalid type", location };
  const releaseDate = parseCalendarDate(getCell("releasedate"));
  if (!releaseDate.ok) {
    return { skipReason: "invalid or ambiguous releaseDate", location };
  }

  const code = getCell("code");
  return validateRow(location, code ? [code] : [], {
    priority: PRIORITIES.csv,
    type,
    title: getCell("title"),
    series: getCell("series"),
    number: getCell("number"),
    publisher: getCell("publisher"),
    releaseDate: releaseDate.date,
    source: getCell("source"),
  });
}

export async function* readCsv(
  chunks: AsyncIterable<string>,
): AsyncGenerator<ParsedRow[]> {
  let columns: string[] | undefined;
  let rowNumber = 0;
  for await (const rows of splitCells(chunks)) {
    const batch: ParsedRow[] = [];
    for (const cells of rows) {
      rowNumber++;
      if (cells.every((cell) => !cell.trim())) continue;
      if (columns) batch.push(parseRow(cells, columns, `row ${rowNumber}`));
      else columns = parseHeader(cells);
    }
    yield batch;
  }
}
