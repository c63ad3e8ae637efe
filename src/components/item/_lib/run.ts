import {
  blankItem,
  fieldsInSeries,
  ITEM_LIMITS,
  ITEM_TYPES,
  itemFieldsSchema,
  MAIN_PRICE_FIELDS,
  numberOf,
  TYPE_LAYOUTS,
  type ItemFields,
  type Series,
  type Status,
} from "@rafta/core/item";
import { splitAmount } from "@rafta/core/money";
import { numberKey, parseRun, RUN_LIMIT } from "@rafta/core/numbering";
import type { TFunction } from "i18next";
import { z } from "zod";
import { asVolume } from "@/lib/lookup";
import { parsePrice, type Locale } from "./parsePrice";
import { validateTags } from "./validateTags";

export const NUMBERED_TYPES = ITEM_TYPES.filter(
  (type) => TYPE_LAYOUTS[type].number !== null,
);

export const PRICE_MODES = ["each", "lot"] as const;

/** The run form's text inputs, from top to bottom. */
export const RUN_INPUTS = [
  "seriesName",
  "numbers",
  "maker",
  "price",
  "tags",
] as const;
export type RunInputName = (typeof RUN_INPUTS)[number];

export const runValuesSchema = itemFieldsSchema
  .pick({ type: true, status: true, condition: true, currency: true })
  .extend({
    seriesName: z.string(),
    numbers: z.string(),
    maker: z.string(),
    price: z.string(),
    priceMode: z.enum(PRICE_MODES),
    tags: z.array(z.string()),
    /** Whether each number that the user toggled is selected. */
    selection: z.record(z.string(), z.boolean()),
  });
export type RunValues = z.infer<typeof runValuesSchema>;

export interface RunEntry {
  number: string;
  isExisting: boolean;
  isOnWishlist: boolean;
  isSelected: boolean;
}

export interface RunPlan {
  entries: RunEntry[];
  /** One item per selected entry. Valid only if `errors` has no message. */
  items: ItemFields[];
  errors: Record<RunInputName, string | undefined>;
}

export function getRunSeries({
  type,
  seriesName,
  maker,
}: Pick<RunValues, "type" | "seriesName" | "maker">): Series {
  const hasMaker = TYPE_LAYOUTS[type].maker !== null;
  return {
    type,
    name: seriesName.trim(),
    maker: (hasMaker && maker.trim()) || null,
  };
}

function parseNumbers(
  values: RunValues,
  t: TFunction,
): { numbers: string[]; error?: string } {
  const parsed = parseRun(values.numbers);
  if (!parsed.ok) {
    const error = t(`item.run.errors.${parsed.problem}`, {
      part: parsed.part,
      limit: RUN_LIMIT,
    });
    return { numbers: [], error };
  }
  if (parsed.numbers.length === 0) {
    return { numbers: [], error: t("item.run.errors.numbersRequired") };
  }
  const part =
    TYPE_LAYOUTS[values.type].number === "volume" &&
    parsed.numbers.find((number) => asVolume(number) === null);
  if (part) {
    return {
      numbers: [],
      error: t("item.run.errors.notAVolume", {
        part,
        limit: ITEM_LIMITS.volume,
      }),
    };
  }
  // "7" and "007" are one number.
  const numbersByKey = new Map(
    parsed.numbers.map((number) => [numberKey(number), number]),
  );
  return { numbers: [...numbersByKey.values()] };
}

/** An owned number is not selected by default, nor is a wishlist number in a wishlist run. */
function listEntries(
  values: RunValues,
  numbers: string[],
  seriesItems: readonly ItemFields[],
): RunEntry[] {
  const getNumberKeys = (status: Status) =>
    new Set(
      seriesItems
        .filter((item) => item.status === status)
        .map((item) => numberKey(numberOf(item) ?? "")),
    );
  const ownedKeys = getNumberKeys("owned");
  const wishlistKeys = getNumberKeys("wishlist");
  return numbers.map((number) => {
    const isOnWishlist = wishlistKeys.has(numberKey(number));
    const isExisting =
      ownedKeys.has(numberKey(number)) ||
      (isOnWishlist && values.status === "wishlist");
    return {
      number,
      isExisting,
      isOnWishlist,
      isSelected: values.selection[number] ?? !isExisting,
    };
  });
}

function validateLength(text: string, t: TFunction): string | undefined {
  const limit = ITEM_LIMITS.line;
  return text.length > limit ? t("item.errors.tooLong", { limit }) : undefined;
}

/** Computes what `values` would add to a series that already has `seriesItems`. */
export function planRun(
  values: RunValues,
  seriesItems: readonly ItemFields[],
  locale: Locale,
): RunPlan {
  const { t, language } = locale;
  const { type, status, condition, tags } = values;
  const series = getRunSeries(values);
  const { numbers, error: numbersError } = parseNumbers(values, t);
  const entries = listEntries(values, numbers, seriesItems);
  const selected = entries.filter((entry) => entry.isSelected);

  const price = parsePrice(values.price, values.currency, locale);
  const { amount, currency } = price.ok
    ? price
    : { amount: null, currency: values.currency };
  const amounts =
    amount !== null && values.priceMode === "lot"
      ? splitAmount(amount, selected.length)
      : selected.map(() => amount);

  return {
    entries,
    items: selected.map(({ number }, index) => ({
      ...blankItem(type, currency),
      ...fieldsInSeries(series, number, language),
      status,
      condition,
      tags,
      [MAIN_PRICE_FIELDS[status]]: amounts[index],
    })),
    errors: {
      seriesName:
        series.name === ""
          ? t("item.run.errors.nameRequired")
          : validateLength(series.name, t),
      numbers:
        numbersError ??
        (selected.length === 0 ? t("item.run.errors.noneSelected") : undefined),
      maker: validateLength(series.maker ?? "", t),
      price: price.ok ? undefined : price.error,
      tags: validateTags(tags, t),
    },
  };
}
