import { productKey } from "@rafta/core/codes";
import { numberOf, priceOf, type ItemFields } from "@rafta/core/item";
import { toCents } from "@rafta/core/money";
import type { Item } from "@rafta/core/records";
import { caseless } from "@rafta/core/text";
import { buildSearchText } from "../searchText";
import { getCategoryIndex, NO_CATEGORY, type Category } from "./categories";
import type { DerivedColumns, Table } from "./Table";

/** A missing value in a numeric column. */
export const NO_VALUE = -1;

/** What queries need from an item, so that they decode only the records they return. */
const EMPTY_VALUES = {
  /** An index into `CATEGORIES`. */
  category: NO_CATEGORY,
  /** See `encodeCurrency`. */
  currency: 0,
  /** The price of one copy. */
  cents: NO_VALUE,
  quantity: 0,
  createdAt: 0,
  /** YYYYMMDD, with zeros for an unknown month or day. */
  released: NO_VALUE,
  title: "",
  /** The issue, volume or card number. */
  number: "",
  /** See `hashTitle`. */
  titleHash: NO_VALUE,
  productKey: "",
  /** A JSON array of the `LABEL_FIELDS`. Items of one series mostly share it. */
  labels: "",
  /** Joined by `LIST_SEPARATOR`, like `photoIds`. */
  tags: "",
  photoIds: "",
  searchText: "",
};

export type ItemTable = Table<"item", typeof EMPTY_VALUES>;
export type ItemColumnName = keyof ItemTable["columns"];

export const LABEL_FIELDS = [
  "type",
  "series",
  "set",
  "publisher",
  "brand",
  "scale",
] as const;

/** No tag or id contains it. */
const LIST_SEPARATOR = ";";

export function splitList(joinedValues: string): string[] {
  return joinedValues ? joinedValues.split(LIST_SEPARATOR) : [];
}

/** A currency code as a base-36 number, which keeps alphabetical order. */
export function encodeCurrency(currency: string): number {
  return parseInt(currency, 36);
}

export function decodeCurrency(encodedCurrency: number): string {
  return encodedCurrency.toString(36).toUpperCase();
}

const HASH_MODULUS = 99_991;

/** A polynomial hash that is equal for titles that differ only in case. */
export function hashTitle(title: string): number {
  const text = caseless(title);
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 31 + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

/** The price that lists show, sort by and add up. */
function getListedPrice(item: ItemFields): string | null {
  return item.status === "wishlist" ? item.targetPrice : priceOf(item);
}

function getPriceSource(item: ItemFields): Category["priceSource"] {
  if (getListedPrice(item) === null) return "none";
  const hasOnlyPurchasePrice =
    item.status === "owned" && item.currentValue === null;
  return hasOnlyPurchasePrice ? "purchasePrice" : "value";
}

function isSeriesInTitle({ title, series }: ItemFields): boolean {
  return series !== null && title.startsWith(`${series} `);
}

function deriveValues(item: Item): typeof EMPTY_VALUES {
  const photoIds = item.photoIds.join(LIST_SEPARATOR);
  if (item.deletedAt !== null) return { ...EMPTY_VALUES, photoIds };

  const { releaseDate } = item;
  const price = getListedPrice(item);
  const itemProductKey = item.code === null ? "" : productKey(item.code);
  const tags = item.tags.join(LIST_SEPARATOR);
  const searchedValues = [
    item.title,
    isSeriesInTitle(item) ? null : item.series,
    item.set,
    item.issueNumber,
    item.volume?.toString() ?? null,
    item.cardNumber,
    item.publisher,
    item.brand,
    tags,
    item.code,
    itemProductKey === item.code ? null : itemProductKey,
    item.notes,
  ];
  return {
    category: getCategoryIndex(item, getPriceSource(item)),
    currency: encodeCurrency(item.currency),
    cents: price === null ? NO_VALUE : toCents(price),
    quantity: item.quantity,
    createdAt: item.createdAt,
    released:
      releaseDate === null
        ? NO_VALUE
        : Number(releaseDate.replace(/-/g, "").padEnd(8, "0")),
    title: item.title,
    number: numberOf(item) ?? "",
    titleHash: hashTitle(item.title),
    productKey: itemProductKey,
    labels: JSON.stringify(LABEL_FIELDS.map((field) => item[field])),
    tags,
    photoIds,
    searchText: buildSearchText(searchedValues),
  };
}

export const ITEM_COLUMNS: DerivedColumns<"item", typeof EMPTY_VALUES> = {
  emptyValues: EMPTY_VALUES,
  deriveValues,
};
