import { codeKey, isSeriesCode, readCode, sharedBy } from "@rafta/core/codes";
import { ITEM_LIMITS, type ItemType } from "@rafta/core/item";
import type { CatalogueEntry } from "./tables";

/** An operator's own file outranks a comics database, which outranks a general one. */
export const PRIORITIES = { openLibrary: 1, gcd: 2, csv: 3 } as const;

export type EntryKey = Pick<CatalogueEntry, "gtin" | "addOn">;
type EntryFields = Omit<CatalogueEntry, keyof EntryKey>;

/** One row of an input file. `location` identifies it in a report, as in "row 7". */
export type ParsedRow =
  | { keys: EntryKey[]; fields: EntryFields }
  | { skipReason: string; location: string };

/** Null when `code` is not a barcode with a valid check digit. */
export function parseEntryKey(code: string): EntryKey | null {
  const { gtin13 } = readCode(code);
  if (gtin13 === null) return null;
  return { gtin: Number(gtin13), addOn: codeKey(code).slice(gtin13.length) };
}

/** Any run of whitespace or control characters other than a single space. */
const IRREGULAR_WHITESPACE = /[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu;

/** One line without control characters that fits an item's field, or null when blank. */
function normalizeText(text: string | null): string | null {
  if (!text) return null;
  const line = text.replace(IRREGULAR_WHITESPACE, " ").trim();
  return (
    line.slice(0, ITEM_LIMITS.line).replace(/[ \ud800-\udbff]+$/, "") || null
  );
}

/** Applies the rules that all file formats share. */
export function validateRow(
  location: string,
  codes: readonly string[],
  rawFields: EntryFields,
): ParsedRow {
  const skipRow = (skipReason: string) => ({ skipReason, location });
  const { type } = rawFields;
  const title = normalizeText(rawFields.title);
  const series = normalizeText(rawFields.series);

  if (codes.length === 0) return skipRow("no code");
  if (title === null) return skipRow("no title");

  const keys: EntryKey[] = [];
  for (const code of codes) {
    const key = parseEntryKey(code);
    if (key === null) continue;
    if (sharedBy(code, type ?? "comic") === "assortment") {
      return skipRow("code is shared by unrelated products");
    }
    if (series === null && isSeriesCode(code, type)) {
      return skipRow("code identifies a series, but series is empty");
    }
    // An ISBN-10 and its ISBN-13 have the same key.
    const isDuplicate = keys.some(
      ({ gtin, addOn }) => gtin === key.gtin && addOn === key.addOn,
    );
    if (!isDuplicate) keys.push(key);
  }
  if (keys.length === 0) return skipRow("invalid code");

  const number = normalizeText(rawFields.number);
  const publisher = normalizeText(rawFields.publisher);
  const source = normalizeText(rawFields.source) ?? "server";
  return {
    keys,
    fields: { ...rawFields, title, series, number, publisher, source },
  };
}
