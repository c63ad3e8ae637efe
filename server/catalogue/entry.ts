import { codeKey, isSeriesCode, readCode, sharedBy } from "@rafta/core/codes";
import { ITEM_LIMITS, normalizeFieldText } from "@rafta/core/item";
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

/** Applies the rules that all file formats share. */
export function validateRow(
  location: string,
  codes: readonly string[],
  rawFields: EntryFields,
): ParsedRow {
  const skipRow = (skipReason: string) => ({ skipReason, location });
  const { type } = rawFields;
  const title = normalizeFieldText(rawFields.title, ITEM_LIMITS.title);
  const series = normalizeFieldText(rawFields.series);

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

  const number = normalizeFieldText(rawFields.number);
  const publisher = normalizeFieldText(rawFields.publisher);
  const source = normalizeFieldText(rawFields.source) ?? "server";
  return {
    keys,
    fields: { ...rawFields, title, series, number, publisher, source },
  };
}
