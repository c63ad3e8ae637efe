import { productKey, readCode, sharedBy } from "@rafta/core/codes";
import {
  blankItem,
  composeTitle,
  makerOf,
  numberOf,
  seriesOf,
  TYPE_LAYOUTS,
  type ItemFields,
} from "@rafta/core/item";
import type { Language } from "@rafta/core/text";
import { inferFromShelf, type Inference, type Shelf } from "@/lib/inference";
import { fieldsFromLookup, namingFields } from "@/lib/lookup";
import type { TrayRow } from "./tray";

export type RowState =
  "matched" | "suggested" | "edited" | "looking" | "needsIssue" | "needsTitle";

export interface NamedRow {
  row: TrayRow;
  state: RowState;
  /** With an empty title until the row has a name. */
  fields: ItemFields;
  chips: Inference["chips"];
}

export interface Locale {
  language: Language;
  currency: string;
}

export function matchOf({ answer }: TrayRow) {
  return typeof answer === "string" ? null : answer;
}

/** What was typed comes first, then the catalogue's answer, then the shelf's. */
export function nameRow(
  row: TrayRow,
  shelf: Shelf,
  { language, currency }: Locale,
): NamedRow {
  const { typed, status } = row;
  const match = matchOf(row);
  // A stack may mix types, and the one chosen before scanning is only its default.
  const type = typed.type ?? match?.type ?? row.type;
  const { code, codeType } = readCode(row.code);
  const blank = { ...blankItem(type, currency), status, code, codeType };
  const inferred =
    match && !sharedBy(code, type)
      ? null
      : inferFromShelf(shelf, code, type, language);
  const offered = {
    ...blank,
    ...(match
      ? fieldsFromLookup(match, { code, type, language })
      : inferred?.card),
  };

  const series = (typed.series ?? seriesOf(offered)?.name)?.trim();
  const number = (typed.number ?? numberOf(offered))?.trim();
  const lacksIssue =
    !number && TYPE_LAYOUTS[type].number && sharedBy(code, type) === "series";
  const isRenamed = typed.series !== undefined || typed.number !== undefined;
  const impliedTitle =
    isRenamed && series && number
      ? composeTitle(type, series, number, language)
      : offered.title;
  const fields = {
    ...blank,
    releaseDate: offered.releaseDate,
    lookupSource: offered.lookupSource,
    ...namingFields(type, {
      title: typed.title ?? (lacksIssue ? null : impliedTitle),
      maker: typed.maker ?? makerOf(offered),
      series,
      number,
    }),
  };

  function state(): RowState {
    if (fields.title && Object.keys(typed).length) return "edited";
    if (fields.title) return match ? "matched" : "suggested";
    if (lacksIssue && series) return "needsIssue";
    return row.answer === "waiting" ? "looking" : "needsTitle";
  }
  return { row, fields, state: state(), chips: inferred?.chips ?? [] };
}

const teachesOthers = ({ typed }: TrayRow) =>
  Boolean(typed.title || typed.series || typed.maker);

/** The shelf, with the rows named by hand on it: naming one issue names its whole stack. */
export function shelfWithTray(
  shelf: Shelf,
  rows: readonly TrayRow[],
  locale: Locale,
): Shelf {
  const named = rows.filter(teachesOthers).map((row) => ({
    key: productKey(row.code),
    fields: nameRow(row, shelf, locale).fields,
  }));
  const between = (from: string, to: string) =>
    named
      .filter(({ key }) => from <= key && key <= to)
      .map(({ fields }) => fields);
  return {
    withProduct: (code) => [
      ...between(productKey(code), productKey(code)),
      ...shelf.withProduct(code),
    ],
    inProductRange(from, to) {
      const first = between(from, to);
      const rest = shelf.inProductRange(from, to);
      const inRest = (index: number) => Math.max(0, index - first.length);
      return {
        length: first.length + rest.length,
        slice: (start, end) => [
          ...first.slice(start, end),
          ...rest.slice(inRest(start), inRest(end)),
        ],
      };
    },
  };
}

export function nameRows(
  rows: readonly TrayRow[],
  shelf: Shelf,
  locale: Locale,
): NamedRow[] {
  const known = shelfWithTray(shelf, rows, locale);
  return rows.map((row) => nameRow(row, known, locale));
}
