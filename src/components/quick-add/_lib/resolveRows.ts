import { isComicUpc, isSeriesCode, readCode } from "@rafta/core/codes";
import {
  blankItem,
  composeTitle,
  makerOf,
  numberOf,
  seriesOf,
  TYPE_LAYOUTS,
  type ItemFields,
  type ItemType,
} from "@rafta/core/item";
import type { Language } from "@rafta/core/text";
import { inferFromShelf, type Inference, type Shelf } from "@/lib/inference";
import { fieldsFromLookup, namingFields } from "@/lib/lookup";
import { extendShelf } from "./extendShelf";
import type { TrayRow } from "./tray";

export type RowState =
  "matched" | "suggested" | "edited" | "loading" | "needsIssue" | "needsTitle";

export interface ResolvedRow {
  row: TrayRow;
  state: RowState;
  /** `title` is empty while the row cannot be saved. */
  fields: ItemFields;
  chips: Inference["chips"];
  /** True if the code identifies a series and the user supplies the issue. */
  hasIssueInput: boolean;
}

export interface NewItemSettings {
  language: Language;
  currency: string;
}

/** A batch may mix types, so `row.type` is the last resort. */
function resolveType(row: TrayRow, shelf: Shelf): ItemType {
  return (
    row.edits.type ??
    row.match?.type ??
    shelf.findItemsByProduct(row.code)[0]?.type ??
    (isComicUpc(row.code, row.type) ? "comic" : row.type)
  );
}

/** Whether `defaults` describe a whole series of `code` rather than one issue. */
function isSeriesOnly(code: string, defaults: ItemFields): boolean {
  const { type, title, series, releaseDate } = defaults;
  if (!TYPE_LAYOUTS[type].number || numberOf(defaults) !== null) return false;
  if (isSeriesCode(code, type)) return true;
  const isOneShot = releaseDate !== null || (title !== "" && title !== series);
  return isComicUpc(code, type) && !isOneShot;
}

function getRowState(
  row: TrayRow,
  title: string,
  hasIssueInput: boolean,
): RowState {
  if (title && Object.keys(row.edits).length > 0) return "edited";
  if (title) return row.match ? "matched" : "suggested";
  if (row.lookupStatus === "pending") return "loading";
  return hasIssueInput ? "needsIssue" : "needsTitle";
}

/** Merges a row's edits over its lookup match or, without a match, over inferred values. */
function resolveRow(
  row: TrayRow,
  shelf: Shelf,
  { language, currency }: NewItemSettings,
): ResolvedRow {
  const { edits, match, status } = row;
  const type = resolveType(row, shelf);
  const { code, codeType } = readCode(row.code);
  const baseFields = { ...blankItem(type, currency), status, code, codeType };
  const inference = match?.number
    ? null
    : inferFromShelf(shelf, code, type, language);
  const defaults = {
    ...baseFields,
    ...(match
      ? fieldsFromLookup(match, { code, type, language })
      : inference?.card),
  };

  const series = (edits.series ?? seriesOf(defaults)?.name)?.trim();
  const number = (edits.number ?? numberOf(defaults))?.trim();
  const requiresIssue = isSeriesOnly(code, defaults);

  function getDefaultTitle() {
    if (requiresIssue && !number) return null;
    const isRenumbered =
      edits.series !== undefined || edits.number !== undefined;
    return isRenumbered && series && number
      ? composeTitle(type, series, number, language)
      : defaults.title;
  }

  const fields = {
    ...baseFields,
    releaseDate: defaults.releaseDate,
    lookupSource: defaults.lookupSource,
    photoIds: row.cover ? [row.cover.id] : [],
    ...namingFields(type, {
      title: edits.title?.trim() || getDefaultTitle(),
      maker: edits.maker ?? makerOf(defaults),
      series,
      number,
    }),
  };
  const hasIssueInput = requiresIssue && Boolean(series);
  return {
    row,
    fields,
    hasIssueInput,
    state: getRowState(row, fields.title, hasIssueInput),
    chips: inference?.chips ?? [],
  };
}

/** Edited rows count as owned items for the other rows, so naming one issue names its whole series. */
export function resolveRows(
  rows: readonly TrayRow[],
  shelf: Shelf,
  settings: NewItemSettings,
): ResolvedRow[] {
  const editedItems = rows
    .filter(({ edits }) => edits.title || edits.series || edits.maker)
    .map((row) => ({ ...resolveRow(row, shelf, settings).fields, id: row.id }));
  const getShelfWithout = extendShelf(shelf, editedItems);
  return rows.map((row) => resolveRow(row, getShelfWithout(row.id), settings));
}
