import { codeKey, readCode, sharedBy } from "@rafta/core/codes";
import {
  composeTitle,
  makerOf,
  numberOf,
  TYPE_LAYOUTS,
  type ItemFields,
  type ItemType,
  type TypeField,
} from "@rafta/core/item";
import type { Language } from "@rafta/core/text";
import { namingFields, type Naming } from "../lookup";
import { collectComicEvidence, seriesDigits } from "./comics";
import {
  seriesName,
  findUnanimousValue,
  type Evidence,
  type Shelf,
} from "./evidence";
import { collectNeighbourEvidence } from "./neighbours";

const MAX_CHIPS_PER_FIELD = 3;

export interface Inference {
  /** Safe to take in one tap. */
  card: Partial<ItemFields> | null;
  /** Weaker guesses, each offered under its field. */
  chips: { field: TypeField; value: string }[];
}

function collectEvidence(shelf: Shelf, code: string, type: ItemType): Evidence {
  const read = readCode(code);
  const digits = type === "comic" ? seriesDigits(read) : null;
  if (digits) return collectComicEvidence(shelf, digits, code);
  if (read.gtin13) return collectNeighbourEvidence(shelf, read.gtin13, type);
  return { sure: {}, likelySeries: [], likelyNumbers: [], likelyMakers: [] };
}

/** The naming of the existing items with `code`, if it identifies one product and they agree on a title. */
function findSameProduct(shelf: Shelf, code: string, type: ItemType) {
  if (!readCode(code).gtin13 || sharedBy(code, type)) return null;
  const key = codeKey(code);
  const items = shelf
    .findItemsByProduct(code)
    .filter((item) => item.type === type && codeKey(item.code ?? "") === key);
  const title = findUnanimousValue(items.map((item) => item.title));
  const naming: Naming = {
    title,
    series: findUnanimousValue(items.map(seriesName)),
    number: findUnanimousValue(items.map(numberOf)),
    maker: findUnanimousValue(items.map(makerOf)),
  };
  return title ? naming : null;
}

/** Infers item fields from `code` and the user's own items, for codes that the catalogue lacks. */
export function inferFromShelf(
  shelf: Shelf,
  code: string,
  type: ItemType,
  language: Language,
): Inference {
  const evidence = collectEvidence(shelf, code, type);
  const sure = findSameProduct(shelf, code, type) ?? evidence.sure;
  const composedTitle =
    sure.series &&
    sure.number &&
    composeTitle(type, sure.series, sure.number, language);
  const card = namingFields(type, {
    ...sure,
    title: sure.title ?? composedTitle,
  });

  const createChips = (field: TypeField | null, values: string[]) =>
    field && !(field in card)
      ? values.slice(0, MAX_CHIPS_PER_FIELD).map((value) => ({ field, value }))
      : [];
  return {
    card: Object.keys(card).length ? card : null,
    chips: [
      ...createChips(TYPE_LAYOUTS[type].series, evidence.likelySeries),
      ...createChips(TYPE_LAYOUTS[type].number, evidence.likelyNumbers),
      ...createChips(TYPE_LAYOUTS[type].maker, evidence.likelyMakers),
    ],
  };
}
