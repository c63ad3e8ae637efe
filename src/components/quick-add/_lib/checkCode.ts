import {
  codeKey,
  comicAddOn,
  isComicUpc,
  readCode,
  sharedBy,
} from "@rafta/core/codes";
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
import type { NewItemSettings } from "./resolveRows";

const MAX_TITLE_CANDIDATES = 30;
/** Catalogues and collectors disagree on which of these a book is. */
const BOOK_TYPES: ItemType[] = ["comic", "manga"];

export type Verdict =
  /** An item has the code, and the code identifies one product. */
  | "owned"
  | "wishlist"
  /** An item has the same series and number, or the same title. */
  | "probablyOwned"
  | "probablyWishlist"
  /** Several products share the code, and the archive has some of them. */
  | "series"
  | "assortment"
  /** The archive has the series but not the issue that the user typed. */
  | "issueMissing"
  | "none";

export interface CheckResult {
  verdict: Verdict;
  /** The matching items, owned first. For `none`, other covers of the same issue. */
  items: Item[];
  /** The looked-up or inferred product. Its title may be empty. */
  product: ItemFields;
  /** The owned numbers of the product's series. */
  ownedNumbers: string[];
  /** True if the verdict depends on an issue number that the code lacks. */
  hasIssueInput: boolean;
}

interface CheckRequest {
  code: string;
  match: LookupResult | null;
  issueText: string;
  defaultType: ItemType;
}

function getTitleKey({ title }: ItemFields): string {
  return fold(title).replace(/[\s\p{P}]/gu, "");
}

function hasNumber(item: ItemFields, number: string): boolean {
  const itemNumber = numberOf(item);
  return itemNumber !== null && numberKey(itemNumber) === numberKey(number);
}

function isOwned(item: Item): boolean {
  return item.status === "owned";
}

/** Also removes duplicates. */
function sortOwnedFirst(items: readonly Item[]): Item[] {
  const distinctItems = [
    ...new Map(items.map((item) => [item.id, item])).values(),
  ];
  return STATUSES.flatMap((status) =>
    distinctItems.filter((item) => item.status === status),
  );
}

function findSeriesItems(archive: Archive, product: ItemFields): Item[] {
  const name = seriesOf(product)?.name;
  if (!name) return [];
  return (BOOK_TYPES.includes(product.type) ? BOOK_TYPES : [product.type])
    .flatMap((type) => archive.findSeriesByName(type, name))
    .flatMap((series) => archive.findItemsInSeries(series));
}

function findItemsByTitle(archive: Archive, product: ItemFields): Item[] {
  const titleKey = getTitleKey(product);
  if (!titleKey) return [];
  return STATUSES.flatMap((status) =>
    archive
      .findItems({ status, text: product.title })
      .slice(0, MAX_TITLE_CANDIDATES),
  ).filter((item) => getTitleKey(item) === titleKey);
}

function identifyProduct(
  archive: Archive,
  { code, match, defaultType }: CheckRequest,
  { language, currency }: NewItemSettings,
): ItemFields {
  const type =
    archive.findItemsByProduct(code)[0]?.type ??
    match?.type ??
    (isComicUpc(code, defaultType) ? "comic" : defaultType);
  return {
    ...blankItem(type, currency),
    ...(match
      ? fieldsFromLookup(match, { code, type, language })
      : inferFromShelf(archive, code, type, language).card),
  };
}

/** Differently titled items under one non-ISBN code show that an assortment shares it. */
function isAssortment(code: string, itemsWithCode: Item[]): boolean {
  return (
    readCode(code).kind !== "isbn" &&
    new Set(itemsWithCode.map(getTitleKey)).size > 1
  );
}

/** Checks whether the archive has the product of `request.code`. Only an unshared code gives `owned`. */
export function checkCode(
  archive: Archive,
  request: CheckRequest,
  settings: NewItemSettings,
): CheckResult {
  const { code, issueText } = request;
  const product = identifyProduct(archive, request, settings);
  const productItems = archive.findItemsByProduct(code);
  const exactItems = productItems.filter(
    (item) => codeKey(item.code ?? "") === codeKey(code),
  );
  const seriesItems = sortOwnedFirst([
    ...findSeriesItems(archive, product),
    ...productItems,
  ]);
  const sharing =
    sharedBy(code, product.type) ??
    (isAssortment(code, exactItems) ? "assortment" : null);
  const hasIssueInput = sharing === "series" && seriesItems.length > 0;

  const createResult = (verdict: Verdict, items: Item[]): CheckResult => ({
    verdict,
    items: sortOwnedFirst(items),
    product,
    hasIssueInput,
    ownedNumbers: seriesItems
      .filter(isOwned)
      .flatMap((item) => numberOf(item) ?? []),
  });

  if (exactItems.length > 0 && sharing !== "series") {
    const ownership = exactItems.some(isOwned) ? "owned" : "wishlist";
    return createResult(sharing ?? ownership, exactItems);
  }

  const number = hasIssueInput
    ? issueText.trim()
    : (numberOf(product) ?? comicAddOn(code)?.issue);
  if (hasIssueInput && !number) return createResult("series", seriesItems);

  const candidates = [
    ...(number ? seriesItems.filter((item) => hasNumber(item, number)) : []),
    ...(sharing ? [] : findItemsByTitle(archive, product)),
  ];
  // Two different add-ons for one issue are two covers or printings.
  const isOtherCover = (item: Item) =>
    comicAddOn(code) !== null && comicAddOn(item.code ?? "") !== null;
  const similarItems = candidates.filter((item) => !isOtherCover(item));
  if (similarItems.length === 0) {
    return createResult(hasIssueInput ? "issueMissing" : "none", candidates);
  }
  return createResult(
    similarItems.some(isOwned) ? "probablyOwned" : "probablyWishlist",
    similarItems,
  );
}
