import { readCode } from "@rafta/core/codes";
import { parseCalendarDate } from "@rafta/core/dates";
import { z } from "zod";
import { PRIORITIES, validateRow, type ParsedRow } from "../entry";

/** In characters. Bounds memory when the input has no line endings. */
const MAX_LINE_LENGTH = 10_000_000;

/** Matches "One Piece, Vol. 3", "Naruto: Volume 12: The Great Flight" and "Berserk Cilt 2". */
const VOLUME_TITLE =
  /^(?<series>.{1,200}?)[,:.\s-]{1,4}(?:vol\.?|volume|cilt|tome|band) ?(?<number>\d{1,4}(?:-\d{1,4})?)(?:$|[:,]| [(-])/i;

// The records are user-edited, so a field of the wrong type is treated as absent.
const text = z.string().optional().catch(undefined);
const textList = z.array(z.string()).optional().catch(undefined);
const editionSchema = z.object({
  title_prefix: text,
  title: text,
  subtitle: text,
  publishers: textList,
  publish_date: text,
  isbn_10: textList,
  isbn_13: textList,
});
type Edition = z.infer<typeof editionSchema>;

function parseEdition(json: string): Edition | null {
  try {
    return editionSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

function formatTitle({ title_prefix = "", title, subtitle }: Edition): string {
  if (!title?.trim()) return "";
  const mainTitle = `${title_prefix} ${title}`.trim();
  return subtitle?.trim() ? `${mainTitle}: ${subtitle}` : mainTitle;
}

/** `publish_date` is free text. Only the year is taken from "c1999" or "03/04/1999". */
function parsePublishDate(publishDate = ""): string | null {
  const parsed = parseCalendarDate(publishDate);
  if (parsed.ok) return parsed.date;
  return /(?<!\d)(18|19|20)\d\d(?!\d)/.exec(publishDate)?.[0] ?? null;
}

function parseLine(
  line: string,
  location: string,
  isbnPrefixes: readonly string[],
): ParsedRow {
  const skipLine = (skipReason: string) => ({ skipReason, location });
  // The columns are type, key, revision, timestamp and JSON, without quoting.
  const [recordType, , , , json = ""] = line.split("\t");
  if (recordType !== "/type/edition") return skipLine("not an edition");
  const edition = parseEdition(json);
  if (!edition) return skipLine("invalid JSON");

  const rawIsbns = [...(edition.isbn_13 ?? []), ...(edition.isbn_10 ?? [])];
  if (rawIsbns.length === 0) return skipLine("no ISBN");
  const isbns = rawIsbns
    .map(readCode)
    .flatMap(({ kind, gtin13 }) => (kind === "isbn" ? gtin13 : []));
  if (isbns.length === 0) return skipLine("invalid ISBN");
  const selectedIsbns = isbnPrefixes.length
    ? isbns.filter((isbn) =>
        isbnPrefixes.some((prefix) => isbn.startsWith(prefix)),
      )
    : isbns;
  if (selectedIsbns.length === 0) return skipLine("ISBN outside --prefix");

  const title = formatTitle(edition);
  const volume = VOLUME_TITLE.exec(title)?.groups;
  return validateRow(location, selectedIsbns, {
    priority: PRIORITIES.openLibrary,
    type: null,
    title,
    series: volume?.series ?? null,
    number: volume?.number ?? null,
    publisher: edition.publishers?.[0] ?? null,
    releaseDate: parsePublishDate(edition.publish_date),
    source: "openlibrary",
  });
}

/** Reads an Open Library dump. An empty `isbnPrefixes` selects every ISBN. */
export async function* readOpenLibrary(
  chunks: AsyncIterable<string>,
  isbnPrefixes: readonly string[],
): AsyncGenerator<ParsedRow[]> {
  let lineNumber = 0;
  const parseNextLine = (line: string) =>
    parseLine(line, `line ${++lineNumber}`, isbnPrefixes);

  let partialLine = "";
  for await (const chunk of chunks) {
    const lines = chunk.split("\n");
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? "";
    yield lines.map(parseNextLine);
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new Error(
        `Line ${lineNumber + 1} is longer than ${MAX_LINE_LENGTH} characters.`,
      );
    }
  }
  if (partialLine) yield [parseNextLine(partialLine)];
}
