import isbn3 from "isbn3";
import type { ItemType } from "../item/types";
import { readCode } from "./readCode";

interface ComicAddOn {
  issue: string;
  cover: number;
  printing: number;
  /** Annuals, one-shots and reprints also say 001. */
  isCertain: boolean;
}

/** What the five small digits say, provided that the item is a comic. */
export function comicAddOn(code: string): ComicAddOn | null {
  const { kind, addOn } = readCode(code);
  if (kind !== "upc" || addOn?.length !== 5) return null;
  const issue = Number(addOn.slice(0, 3));
  // Publishers use 900 and above for specials that have no such number.
  if (issue >= 900) return null;
  return {
    issue: String(issue),
    cover: Number(addOn[3]),
    printing: Number(addOn[4]),
    isCertain: issue >= 2,
  };
}

/** GTIN-13 prefixes of Marvel (two), DC, Image, Dark Horse, Boom! and IDW. */
const COMIC_PUBLISHER_PREFIX =
  /^0(759606|071486|761941|709853|761568|844284|827714)/;

/** Whether `code` is a UPC on a comic, judged by `expectedType` or by its publisher prefix. */
export function isComicUpc(code: string, expectedType: ItemType): boolean {
  const { kind, gtin13 } = readCode(code);
  return (
    kind === "upc" &&
    (expectedType === "comic" || COMIC_PUBLISHER_PREFIX.test(gtin13))
  );
}

/** Every basic Hot Wheels car carries one of these GTINs. */
const ASSORTMENTS = new Set(["0027084120134", "0074299057854"]);

/** What else carries this code, or null when it names one product. */
export function sharedBy(
  code: string,
  type: ItemType,
): "series" | "assortment" | null {
  const { kind, gtin13, addOn } = readCode(code);
  if (gtin13 === null) return null;
  if (ASSORTMENTS.has(gtin13) || kind === "jp_book_price") return "assortment";
  if (gtin13.startsWith("977")) return addOn?.length === 5 ? null : "series";
  // A two-digit add-on is the cover month, which comes round every year.
  const lacksIssue = kind === "upc" && addOn?.length !== 5;
  return type === "comic" && lacksIssue ? "series" : null;
}

/** Whether every issue of a series carries `code`, as with a comic's UPC without its add-on. */
export function isSeriesCode(code: string, type?: ItemType | null): boolean {
  return !!type && sharedBy(code, type) === "series";
}

/**
 * The start of the GTIN-13 that one publisher or maker owns: an ISBN's true
 * registrant, and otherwise the usual length of a GS1 company prefix.
 */
export function makerPrefix(code: string): string | null {
  const { kind, gtin13 } = readCode(code);
  if (kind === "isbn") {
    const parts = isbn3.parse(gtin13);
    return parts && parts.prefix + parts.group + parts.publisher;
  }
  if (kind !== "upc" && kind !== "ean") return null;
  // EAN-8s are given out one by one, and 02, 04 and 2 are shops' own labels.
  if (/^(00000|02|04|2)/.test(gtin13)) return null;
  // Japan's newer prefixes have nine digits.
  return gtin13.slice(0, /^45[6-9]/.test(gtin13) ? 9 : 7);
}

/** A code as it is printed under the bars. */
export function formatCode(code: string): string {
  const read = readCode(code);
  if (read.kind === "isbn") return isbn3.hyphenate(read.code) ?? read.code;
  if (!read.addOn) return read.code;
  return `${read.code.slice(0, -read.addOn.length)} ${read.addOn}`;
}
