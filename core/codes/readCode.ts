import type { CodeType } from "../item/types";
import { caseless } from "../text";
import { isbn10AsGtin, passesCheck, upcEAsGtin } from "./checkDigits";

type BarcodeKind =
  | "isbn"
  | "upc"
  | "ean"
  | "periodical"
  /** The lower barcode of a Japanese book: its class and price, not the book. */
  | "jp_book_price";

export type Code = {
  /** What an item stores: a barcode's digits as printed, or other text as typed. */
  code: string;
  codeType: CodeType;
} & (
  | { kind: BarcodeKind; gtin13: string; addOn: string | null }
  /** An invalid code looks like a barcode and fails its checksum: warn, and save. */
  | { kind: "invalid" | "other"; gtin13: null; addOn: null }
);

const BARCODE = /^(\d{8,18}|\d{9}X)$/;
const LABEL =
  /^(ISBN|EAN|UPC|JAN|GTIN)(-?(8|10|13|A|E)(?=[\s:])| 1[03](?=\s*:))?[\s:]*/;
const SEPARATORS = /[\s\-\u2010-\u2015\u2212]+/g;
/** Text copied from a shop's page often carries direction marks and soft hyphens. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** The add-on's length, by the length of the whole code. */
const ADD_ON_LENGTHS: Record<number, number> = { 14: 2, 15: 2, 17: 5, 18: 5 };

function normalizeInput(text: string): string {
  return text.normalize("NFKC").replace(INVISIBLE, "").trim();
}

function barcodeDigits(text: string): string | null {
  if (BARCODE.test(text)) return text;
  const digits = normalizeInput(text)
    .toUpperCase()
    .replace(LABEL, "")
    .replace(/(\d\s*)\+(?=\s*\d)/, "$1")
    .replace(SEPARATORS, "");
  return BARCODE.test(digits) ? digits : null;
}

function asGtin(digits: string): string | null {
  if (digits.length === 10) return isbn10AsGtin(digits);
  const padded = passesCheck(digits) ? digits.padStart(13, "0") : null;
  if (digits.length === 12 || digits.length === 13) return padded;
  if (digits.length !== 8) return null;
  // EAN-8s that start with 0 are for use inside one shop, so UPC-E goes first.
  return digits[0] === "0"
    ? (upcEAsGtin(digits) ?? padded)
    : (padded ?? upcEAsGtin(digits));
}

function kindOf(gtin13: string): BarcodeKind {
  if (gtin13[0] === "0") return gtin13.startsWith("00000") ? "ean" : "upc";
  // 979-0 is sheet music.
  if (/^97(8|9[1-9])/.test(gtin13)) return "isbn";
  if (/^(977|491)/.test(gtin13)) return "periodical";
  return /^19[12]/.test(gtin13) ? "jp_book_price" : "ean";
}

/** Reads whatever was typed, pasted, scanned or imported. Never throws. */
export function readCode(input: string): Code {
  const digits = barcodeDigits(input);
  const unread = { codeType: "other", gtin13: null, addOn: null } as const;
  if (!digits) return { kind: "other", code: input.trim(), ...unread };

  const mainLength = digits.length - (ADD_ON_LENGTHS[digits.length] ?? 0);
  const main = digits.slice(0, mainLength);
  const gtin13 = asGtin(main);
  if (!gtin13) return { kind: "invalid", code: digits, ...unread };

  const kind = kindOf(gtin13);
  const addOn = digits.slice(mainLength) || null;
  if (kind === "isbn") {
    return { kind, gtin13, addOn, code: main, codeType: "isbn" };
  }
  if (kind === "upc") {
    const code = mainLength === 13 ? digits.slice(1) : digits;
    return { kind, gtin13, addOn, code, codeType: "upc" };
  }
  return { kind, gtin13, addOn, code: digits, codeType: "ean" };
}

function productKeyOf({ kind, gtin13, code }: Code): string {
  if (kind !== "other") return gtin13 ?? code;
  // Breaks are kept, since SV1-25 and SV12-5 are two cards.
  return caseless(normalizeInput(code)).replace(SEPARATORS, "-");
}

/** The GTIN-13 without any add-on, else the tidied text. */
export function productKey(code: string): string {
  return productKeyOf(readCode(code));
}

/**
 * Equal exactly when two codes mean the same thing. For a barcode it is the
 * GTIN-13 followed by the add-on, unless that add-on is only a price.
 */
export function codeKey(code: string): string {
  const read = readCode(code);
  const isPrice = read.kind === "isbn" || read.gtin13?.startsWith("491");
  return productKeyOf(read) + (isPrice ? "" : (read.addOn ?? ""));
}
