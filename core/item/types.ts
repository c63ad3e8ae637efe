export const ITEM_TYPES = [
  "comic",
  "manga",
  "figure",
  "card",
  "model_car",
] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const STATUSES = ["owned", "wishlist"] as const;
export type Status = (typeof STATUSES)[number];

/** Best first. */
export const CONDITIONS = [
  "mint",
  "near_mint",
  "very_good",
  "good",
  "fair",
  "poor",
] as const;
export type Condition = (typeof CONDITIONS)[number];

export const CODE_TYPES = ["isbn", "ean", "upc", "other"] as const;
export type CodeType = (typeof CODE_TYPES)[number];

export type TypeField =
  | "series"
  | "issueNumber"
  | "volume"
  | "publisher"
  | "brand"
  | "scale"
  | "set"
  | "cardNumber"
  | "grade";

interface TypeLayout {
  /** The fields that this type shows, in order. */
  fields: readonly TypeField[];
  /** Which of them names the series, numbers an item in it, and names its maker. */
  series: "series" | "set";
  number: "issueNumber" | "volume" | "cardNumber" | null;
  maker: "publisher" | "brand" | null;
}

export const TYPE_LAYOUTS: Record<ItemType, TypeLayout> = {
  comic: {
    fields: ["series", "issueNumber", "publisher"],
    series: "series",
    number: "issueNumber",
    maker: "publisher",
  },
  manga: {
    fields: ["series", "volume", "publisher"],
    series: "series",
    number: "volume",
    maker: "publisher",
  },
  figure: {
    fields: ["brand", "series", "scale"],
    series: "series",
    number: null,
    maker: "brand",
  },
  card: {
    fields: ["set", "cardNumber", "grade"],
    series: "set",
    number: "cardNumber",
    maker: null,
  },
  model_car: {
    fields: ["brand", "scale", "series"],
    series: "series",
    number: null,
    maker: "brand",
  },
};
