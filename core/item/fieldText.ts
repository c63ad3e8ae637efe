import { ITEM_LIMITS } from "./fields";

/** Any run of whitespace or control characters other than a single space. */
const IRREGULAR_WHITESPACE = /[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu;

export function collapseWhitespace(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE, " ").trim();
}

/** Truncates `text` without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, "")
    .trimEnd();
}

/** Converts external text to the value of a one-line field. Returns null when it is blank. */
export function normalizeFieldText(
  text: string | null | undefined,
  maxLength: number = ITEM_LIMITS.line,
): string | null {
  if (!text) return null;
  return truncateText(collapseWhitespace(text), maxLength) || null;
}
