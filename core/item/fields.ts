import { z } from "zod";
import { STORED_AMOUNT } from "../money/amounts";
import { caseless } from "../text";
import {
  CODE_TYPES,
  CONDITIONS,
  ITEM_TYPES,
  STATUSES,
  type ItemType,
  type Status,
} from "./types";

export const ITEM_LIMITS = {
  title: 200,
  /** Series, publisher, code and every other one-line field. */
  line: 200,
  notes: 10_000,
  quantity: 9999,
  volume: 99_999,
  tags: 20,
  tag: 30,
  photos: 10,
} as const;

const line = z.string().min(1).max(ITEM_LIMITS.line).nullable();

const amount = z.string().regex(STORED_AMOUNT).nullable();

const calendarDate = z.union([
  z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/),
  z.iso.date(),
]);

/** A semicolon separates tags in a CSV file, so no tag holds one. */
const tag = z
  .string()
  .min(1)
  .max(ITEM_LIMITS.tag)
  .regex(/^[^;]*$/);

/** Everything about an item that a person can change. Empty is always null. */
export const itemFieldsSchema = z.object({
  type: z.enum(ITEM_TYPES),
  status: z.enum(STATUSES),
  title: z.string().min(1).max(ITEM_LIMITS.title),
  series: line,
  issueNumber: line,
  volume: z.int().min(0).max(ITEM_LIMITS.volume).nullable(),
  set: line,
  cardNumber: line,
  brand: line,
  publisher: line,
  scale: line,
  releaseDate: calendarDate.nullable(),
  condition: z.enum(CONDITIONS).nullable(),
  grade: line,
  purchasePrice: amount,
  currentValue: amount,
  targetPrice: amount,
  currency: z.string().regex(/^[A-Z]{3}$/),
  quantity: z.int().min(1).max(ITEM_LIMITS.quantity),
  notes: z.string().min(1).max(ITEM_LIMITS.notes).nullable(),
  tags: z
    .array(tag)
    .max(ITEM_LIMITS.tags)
    .refine((tags) => new Set(tags.map(caseless)).size === tags.length),
  favorite: z.boolean(),
  code: line,
  codeType: z.enum(CODE_TYPES).nullable(),
  lookupSource: line,
  /** In order, the cover first. Several items may list one photo. */
  photoIds: z.array(z.uuid()).max(ITEM_LIMITS.photos),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

/** The fields that hold an amount in the item's `currency`, in the form's order. */
export const PRICE_FIELDS = [
  "targetPrice",
  "purchasePrice",
  "currentValue",
] as const satisfies (keyof ItemFields)[];
export type PriceField = (typeof PRICE_FIELDS)[number];

/** The price that is asked for first when an item is added. */
export const MAIN_PRICE_FIELDS = {
  owned: "purchasePrice",
  wishlist: "targetPrice",
} as const satisfies Record<Status, PriceField>;

export function isPriceField(name: string | null): name is PriceField {
  return PRICE_FIELDS.some((field) => field === name);
}

/** An owned item with nothing filled in. It needs a title before it can be saved. */
export function blankItem(type: ItemType, currency: string): ItemFields {
  return {
    type,
    status: "owned",
    title: "",
    series: null,
    issueNumber: null,
    volume: null,
    set: null,
    cardNumber: null,
    brand: null,
    publisher: null,
    scale: null,
    releaseDate: null,
    condition: null,
    grade: null,
    purchasePrice: null,
    currentValue: null,
    targetPrice: null,
    currency,
    quantity: 1,
    notes: null,
    tags: [],
    favorite: false,
    code: null,
    codeType: null,
    lookupSource: null,
    photoIds: [],
  };
}

/** What one copy counts for. Zero is a value; empty is not. */
export function priceOf(
  item: Pick<ItemFields, "currentValue" | "purchasePrice">,
): string | null {
  return item.currentValue ?? item.purchasePrice;
}
