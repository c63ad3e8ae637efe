import { codeKey, comicAddOn, readCode, sharedBy } from "@rafta/core/codes";
import {
  blankItem,
  numberOf,
  seriesOf,
  STATUSES,
  type ItemFields,
  type ItemType,
} from "@rafta/core/item";
import type { LookupResult } from "@rafta/core/lookup";
import { numberKey } from "@rafta/core/numbering";
import type { Item } from "@rafta/core/records";
import { fold } from "@rafta/core/text";
import type { Archive } from "@/lib/archive/types";
import { inferFromShelf } from "@/lib/inference";
import { fieldsFromLookup } from "@/lib/lookup";
import type { Locale } from "./nameRows";

const TITLES_COMPARED = 30;

export type Verdict =
  /** The code itself is on an item, and names one product. */
  | "owned"
  | "wishlist"
  /** An item has the same series and number, or the same title. */
  | "maybeOwned"
  | "maybeWishlist"
  /** The code names many products, some of which are held. */
  | "series"
  | "assortment"
  | "none";

export interface Check {
  verdict: Verdict;
  /** What the verdict rests on, owned first. */
  items: Item[];
  /** What the code is thought to be. Its title may be empty. */
  product: ItemFields;
  /** The numbers owned in the product's series. */
  ownedNumbers: string[];
  /** True when the code leaves the issue open. */
  asksIssue: boolean;
}

interface Question {
  code: string;
  match: LookupResult | null;
  /** The issue that the person typed for a code that lacks one. */
  issue: string;
  lastType: ItemType;
}

const titleKey = ({ title }: ItemFields) =>
  fold(title).replace(/[\s\p{P}]/gu, "");

function sameNumber(item: ItemFields, number: string): boolean {
  const own = numberOf(item);
  return own !== null && numberKey(own) === numberKey(number);
}

function inSeriesOf(archive: Archive, product: ItemFields): Item[] {
  const name = seriesOf(product)?.name;
  if (!name) return [];
  // One collector's comic is another's manga.
  const books: ItemType[] = ["comic", "manga"];
  return (books.includes(product.type) ? books : [product.type])
    .flatMap((type) => archive.findSeriesByName(type, name))
    .flatMap((series) => archive.findItemsInSeries(series));
}

function titledLike(archive: Archive, product: ItemFields): Item[] {
  if (!titleKey(product)) return [];
  return STATUSES.flatMap((status) =>
    archive
      .findItems({ status, text: product.title })
      .slice(0, TITLES_COMPARED),
  ).filter((item) => titleKey(item) === titleKey(product));
}

/** Each item once, the owned before the wished for. */
function ownedFirst(items: readonly Item[]): Item[] {
  const once = [...new Map(items.map((item) => [item.id, item])).values()];
  return STATUSES.flatMap((status) => once.filter((i) => i.status === status));
}

/** Whether the shelf holds what a code names, claiming no more than the code proves. */
export function checkShelf(
  archive: Archive,
  { code, match, issue, lastType }: Question,
  { language, currency }: Locale,
): Check {
  const underProduct = archive.findItemsByProduct(code);
  const type =
    underProduct[0]?.type ??
    match?.type ??
    (comicAddOn(code) ? "comic" : lastType);
  const product = {
    ...blankItem(type, currency),
    ...(match
      ? fieldsFromLookup(match, { code, type, language })
      : inferFromShelf(archive, code, type, language).card),
  };
  const exact = underProduct.filter(
    (item) => codeKey(item.code ?? "") === codeKey(code),
  );
  // Two differently named products under one code show that it is an assortment's.
  const namesSeveral =
    readCode(code).kind !== "isbn" && new Set(exact.map(titleKey)).size > 1;
  const shared = sharedBy(code, type) ?? (namesSeveral ? "assortment" : null);
  const series = ownedFirst([...inSeriesOf(archive, product), ...underProduct]);
  const asksIssue = shared === "series" && series.length > 0;

  const answer = (verdict: Verdict, items: Item[]): Check => ({
    verdict,
    items: ownedFirst(items),
    product,
    asksIssue,
    ownedNumbers: series.flatMap((item) =>
      item.status === "owned" ? (numberOf(item) ?? []) : [],
    ),
  });
  const ownsAny = (items: Item[]) => items.some((i) => i.status === "owned");

  if (exact.length && shared === "assortment") return answer(shared, exact);
  if (exact.length && !shared) {
    return answer(ownsAny(exact) ? "owned" : "wishlist", exact);
  }
  const number = issue.trim() || (numberOf(product) ?? comicAddOn(code)?.issue);
  if (asksIssue && !number) return answer("series", series);

  // Two whole add-ons that differ are two covers or printings of the issue.
  const isOtherCover = (item: Item) =>
    !shared && underProduct.includes(item) && comicAddOn(item.code ?? "");
  const numbered = number ? series.filter((i) => sameNumber(i, number)) : [];
  const named = [...numbered, ...(shared ? [] : titledLike(archive, product))];
  const alike = named.filter((item) => !isOtherCover(item));
  if (!alike.length) return answer("none", named);
  return answer(ownsAny(alike) ? "maybeOwned" : "maybeWishlist", alike);
}
