import { ITEM_LIMITS } from "@rafta/core/item";
import { memoizeByKey } from "@rafta/core/memoize";
import type { Item } from "@rafta/core/records";
import { validate as isUuid } from "uuid";
import type { Field } from "../mapping/types";
import { parseBoolean, parseStatus } from "../mapping/vocabulary";
import { parsePhotoReference } from "../photoReferences";
import { parseCodeCell } from "./codeParser";
import { createCurrencyParser, createPriceParser } from "./moneyParsers";
import {
  createConditionParser,
  createGradeParser,
  createItemNumberParser,
  createLineParser,
  createNotesParser,
  createTagsParser,
  splitListCell,
} from "./textParsers";
import type { CellParser, ColumnContext, WarningReason } from "./types";
import {
  parseCodeType,
  parseQuantity,
  parseDateCell,
  parseTimestamp,
  parseVolume,
  parseWishlistFlag,
} from "./valueParsers";

type ParserFactory = (column: ColumnContext) => CellParser;

/** For a field that depends on its own cell only. `parseValue` returns undefined for an invalid cell. */
function defineValueField<Name extends keyof Item>(
  field: Name,
  parseValue: (cell: string, column: ColumnContext) => Item[Name] | undefined,
  failureReason: WarningReason = "unknownValue",
): ParserFactory {
  return (column) => {
    const getValue = memoizeByKey((cell: string) => parseValue(cell, column));
    return (cell, { item }) => {
      const value = getValue(cell);
      if (value === undefined) return failureReason;
      item[field] = value;
    };
  };
}

/** Not memoized, since timestamps rarely repeat. */
function createTimestampParser(field: "createdAt" | "updatedAt"): CellParser {
  return (cell, { item }) => {
    const timestamp = parseTimestamp(cell);
    if (timestamp === undefined) return "invalidDate";
    item[field] = timestamp;
  };
}

const parseIdCell: CellParser = (cell, state) => {
  if (!isUuid(cell)) return "unknownValue";
  state.item.id = cell.toLowerCase();
  state.isExported = true;
};

function createImagesParser(column: ColumnContext): CellParser {
  return (cell, state) => {
    const names = splitListCell(cell);
    const references = names.flatMap((name) => parsePhotoReference(name) ?? []);
    const available = references.filter(column.isPhotoAvailable);
    const photoIds = [...new Set(available.map(({ id }) => id))];
    state.item.photoIds = photoIds.slice(0, ITEM_LIMITS.photos);
    state.missingPhotoCount = references.length - available.length;
    if (references.length < names.length) return "unknownValue";
    if (photoIds.length > ITEM_LIMITS.photos) return "overLimit";
  };
}

/**
 * The row parser reads `type` and `title` itself. `userId` and `deletedAt` are
 * ignored: an imported item is live and belongs to the importing user.
 */
type ParsedField = Exclude<Field, "type" | "title" | "userId" | "deletedAt">;

/** In parse order: `id` precedes text, `condition` precedes `grade`, and `currency` precedes prices. */
export const PARSER_FACTORIES: Record<ParsedField, ParserFactory> = {
  id: () => parseIdCell,
  notes: createNotesParser,
  series: () => createLineParser("series"),
  issueNumber: () => createItemNumberParser("issueNumber"),
  volume: defineValueField("volume", parseVolume, "invalidNumber"),
  set: () => createLineParser("set"),
  cardNumber: () => createItemNumberParser("cardNumber"),
  publisher: () => createLineParser("publisher"),
  brand: () => createLineParser("brand"),
  scale: () => createLineParser("scale"),
  releaseDate: defineValueField("releaseDate", parseDateCell, "invalidDate"),
  condition: createConditionParser,
  grade: createGradeParser,
  currency: createCurrencyParser,
  purchasePrice: (column) => createPriceParser("purchasePrice", column),
  currentValue: (column) => createPriceParser("currentValue", column),
  targetPrice: (column) => createPriceParser("targetPrice", column),
  quantity: defineValueField("quantity", parseQuantity, "invalidNumber"),
  status: defineValueField("status", parseStatus),
  onWishlist: defineValueField("status", parseWishlistFlag),
  favorite: defineValueField("favorite", parseBoolean),
  code: () => parseCodeCell,
  codeType: defineValueField("codeType", parseCodeType),
  tags: createTagsParser,
  lookupSource: () => createLineParser("lookupSource"),
  images: createImagesParser,
  createdAt: () => createTimestampParser("createdAt"),
  updatedAt: () => createTimestampParser("updatedAt"),
};

export const PARSED_FIELDS = Object.keys(PARSER_FACTORIES) as ParsedField[];
