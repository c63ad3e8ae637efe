import {
  isSearchMatch,
  parseSearchQuery,
  type SearchQuery,
} from "../searchText";
import type { ItemTable } from "../storage/itemColumns";
import { getIndexedPrefix, type PrefixIndex } from "./PrefixIndex";

/** Testing the text of fewer rows is faster than an index lookup. */
const MIN_ROWS_FOR_INDEX = 1000;

interface SearchResult {
  query: SearchQuery;
  rows: Uint32Array;
}

/** Whether every match of `query` is also a match of `broaderQuery`. */
function isRefinement(query: SearchQuery, broaderQuery: SearchQuery): boolean {
  return query.every((terms) => isSearchMatch(terms.join(" "), broaderQuery));
}

function filterByFlags(rows: Uint32Array, flags: Uint8Array) {
  const rowCount = rows.length;
  const matches = new Uint32Array(rowCount);
  let matchCount = 0;
  for (let position = 0; position < rowCount; position++) {
    const rowIndex = rows[position]!;
    if (flags[rowIndex]) matches[matchCount++] = rowIndex;
  }
  return matches.subarray(0, matchCount);
}

function filterByText(rows: Uint32Array, texts: string[], term: string) {
  const rowCount = rows.length;
  const matches = new Uint32Array(rowCount);
  let matchCount = 0;
  for (let position = 0; position < rowCount; position++) {
    const rowIndex = rows[position]!;
    if (texts[rowIndex]!.includes(term)) matches[matchCount++] = rowIndex;
  }
  return matches.subarray(0, matchCount);
}

/** The two filters above are plain loops because a callback per row is much slower on Hermes. */
function refineResult(
  table: ItemTable,
  prefixIndex: PrefixIndex,
  previous: SearchResult,
  query: SearchQuery,
): Uint32Array {
  const { searchText } = table.columns;
  const [terms = [], ...otherReadings] = query;
  let { rows } = previous;
  if (otherReadings.length > 0) {
    return rows.filter((row) => isSearchMatch(searchText[row]!, query));
  }
  const isNewTerm = (term: string) => !isRefinement(previous.query, [[term]]);
  for (const term of terms.filter(isNewTerm)) {
    const prefix = getIndexedPrefix(term);
    const isIndexUseful =
      prefix && isNewTerm(prefix) && rows.length >= MIN_ROWS_FOR_INDEX;
    const flags = isIndexUseful && prefixIndex.getMatchFlags(prefix);
    if (flags) rows = filterByFlags(rows, flags);
    if (!flags || term !== prefix) rows = filterByText(rows, searchText, term);
  }
  return rows;
}

/**
 * Returns a search over `rows` that preserves their order. It keeps a stack of
 * ever narrower results, so a keystroke scans only the previous matches and a
 * backspace scans nothing.
 */
export function createSearch(
  table: ItemTable,
  prefixIndex: PrefixIndex,
  rows: Uint32Array,
) {
  const unfiltered: SearchResult = { query: [[]], rows };
  let results: SearchResult[] = [];
  return (text: string): Uint32Array => {
    const query = parseSearchQuery(text);
    results = results.filter((result) => isRefinement(query, result.query));
    const previous = results[results.length - 1] ?? unfiltered;
    if (isRefinement(previous.query, query)) return previous.rows;
    const matches = refineResult(table, prefixIndex, previous, query);
    results.push({ query, rows: matches });
    return matches;
  };
}
