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
import { comicEvidence, seriesDigits } from "./comics";
import { seriesName, unanimous, type Evidence, type Shelf } from "./evidence";
import { neighbourEvidence } from "./neighbours";

const CHIPS_A_FIELD = 3;

export interface Inference {
  /** Safe to take in one tap. */
  card: Partial<ItemFields> | null;
  /** Weaker guesses, each offered under its field. */
  chips: { field: TypeField; value: string }[];
}

function evidenceFor(shelf: Shelf, code: string, type: ItemType): Evidence {
  const read = readCode(code);
  const digits = type === "comic" ? seriesDigits(read) : null;
  if (digits) return comicEvidence(shelf, digits, code);
  if (read.gtin13) return neighbourEvidence(shelf, read.gtin13, type);
  return { sure: {}, likelySeries: [], likelyNumbers: [] };
}

/** A barcode that names one product, and is on the shelf already, is that item. */
function sameProduct(shelf: Shelf, code: string, type: ItemType) {
  if (!readCode(code).gtin13 || sharedBy(code, type)) return null;
  const key = codeKey(code);
  const items = shelf
    .withProduct(code)
    .filter((item) => item.type === type && codeKey(item.code ?? "") === key);
  const title = unanimous(items.map((item) => item.title));
  const naming: Naming = {
    title,
    series: unanimous(items.map(seriesName)),
    number: unanimous(items.map(numberOf)),
    maker: unanimous(items.map(makerOf)),
  };
  return title ? naming : null;
}

/** What a code and the person's own items imply when no catalogue knows it. */
export function inferFromShelf(
  shelf: Shelf,
  code: string,
  type: ItemType,
  language: Language,
): Inference {
  const evidence = evidenceFor(shelf, code, type);
  const sure = sameProduct(shelf, code, type) ?? evidence.sure;
  const madeTitle =
    sure.series &&
    sure.number &&
    composeTitle(type, sure.series, sure.number, language);
  const card = namingFields(type, { ...sure, title: sure.title ?? madeTitle });

  const chipsFor = (field: TypeField | null, values: string[]) =>
    field && !(field in card)
      ? values.slice(0, CHIPS_A_FIELD).map((value) => ({ field, value }))
      : [];
  return {
    card: Object.keys(card).length ? card : null,
    chips: [
      ...chipsFor(TYPE_LAYOUTS[type].series, evidence.likelySeries),
      ...chipsFor(TYPE_LAYOUTS[type].number, evidence.likelyNumbers),
    ],
  };
}
