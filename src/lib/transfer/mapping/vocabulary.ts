import { isPriceField, type Status } from "@rafta/core/item";
import { createLazy } from "@rafta/core/memoize";
import { currencyOfSign } from "@rafta/core/money";
import { fold } from "@rafta/core/text";
import {
  BOOLEAN_SYNONYMS,
  CONDITION_SYNONYMS,
  HEADER_SYNONYMS,
  STATUS_SYNONYMS,
  TOTAL_SYNONYMS,
  TYPE_SYNONYMS,
} from "./synonyms";
import { NATIVE_FIELDS, type Field } from "./types";

interface SynonymMatch<Key> {
  key: Key;
  /** The synonym's 1-based position in its list, or 0 for the key itself. */
  rank: number;
}

const MAX_TERM_LENGTH = 60;
const SPACE_OR_PUNCTUATION = /[\s!-/:-@[-`{-~]/g;

/** Ranks "Title (original)" below "Title" and above the next synonym. */
const QUALIFIER_PENALTY = 0.5;

export function normalizeTerm(term: string): string {
  return fold(term.slice(0, MAX_TERM_LENGTH))
    .replace("#", "no")
    .replace(SPACE_OR_PUNCTUATION, "");
}

function buildIndex<Key extends string>(synonyms: Record<Key, string>) {
  const index = new Map<string, SynonymMatch<Key>[]>();
  for (const key of Object.keys(synonyms) as Key[]) {
    const terms = [key, ...synonyms[key].split(",")].map(normalizeTerm);
    terms.filter(Boolean).forEach((term, rank) => {
      index.set(term, [...(index.get(term) ?? []), { key, rank }]);
    });
  }
  return index;
}

/** The index is built on first use, so it adds nothing to the app's launch time. */
function createMatcher<Key extends string>(synonyms: Record<Key, string>) {
  const getIndex = createLazy(() => buildIndex(synonyms));
  return (term: string) => getIndex().get(normalizeTerm(term)) ?? [];
}

function createEnumParser<Key extends string>(synonyms: Record<Key, string>) {
  const findMatches = createMatcher(synonyms);
  return (term: string) => findMatches(term)[0]?.key;
}

export const parseItemType = createEnumParser(TYPE_SYNONYMS);
export const parseCondition = createEnumParser(CONDITION_SYNONYMS);
const parseStatusName = createEnumParser(STATUS_SYNONYMS);
const parseYesOrNo = createEnumParser(BOOLEAN_SYNONYMS);
const parseTotalLabel = createEnumParser(TOTAL_SYNONYMS);

export function parseBoolean(term: string): boolean | undefined {
  const answer = parseYesOrNo(term);
  return answer && answer === "yes";
}

/** Accepts a status name, or a boolean that means "owned". */
export function parseStatus(term: string): Status | undefined {
  const isOwned = parseBoolean(term);
  if (isOwned === undefined) return parseStatusName(term);
  return isOwned ? "owned" : "wishlist";
}

export function isTotalLabel(term: string): boolean {
  return parseTotalLabel(term) !== undefined;
}

const findFieldMatches = createMatcher({
  ...HEADER_SYNONYMS,
  ...Object.fromEntries(NATIVE_FIELDS.map((field) => [field, ""])),
} as Record<Field, string>);

/** Splits off a bracketed qualifier or a trailing currency: "Value (TL)", "Price USD". */
function splitHeader(header: string) {
  const text = header.slice(0, MAX_TERM_LENGTH).normalize("NFKC");
  const bracketMatch = /^(.+?)[([](.*)[)\]]$/.exec(text);
  const [, name = "", qualifier = ""] =
    bracketMatch ?? /^(.+)[ _](\S{1,3})$/.exec(text) ?? [];
  const currency = qualifier ? currencyOfSign(qualifier.trim()) : null;
  return { name: bracketMatch || currency ? name : "", currency };
}

/** The fields that `header` may refer to. */
export function findHeaderMatches(header: string): SynonymMatch<Field>[] {
  const exactMatches = findFieldMatches(header);
  if (exactMatches.length > 0) return exactMatches;
  const { name, currency } = splitHeader(header);
  // A qualifier other than a currency can change what a price means: "Price (total)".
  const matches = findFieldMatches(name).filter(
    ({ key }) => currency || !isPriceField(key),
  );
  return matches.map(({ key, rank }) => ({
    key,
    rank: rank + QUALIFIER_PENALTY,
  }));
}

export function getHeaderCurrency(header: string): string | null {
  return splitHeader(header).currency;
}
