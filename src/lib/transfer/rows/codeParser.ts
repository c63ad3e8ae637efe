import { readCode } from "@rafta/core/codes";
import { ITEM_LIMITS } from "@rafta/core/item";
import type { CellParser } from "./types";

/** A barcode that a spreadsheet has rounded: 9,78606E+12. */
const EXPONENT_NOTATION = /^\d([.,]\d+)?E\+\d\d$/i;

/** A barcode formatted as a number, with group separators or zero decimals. */
const FORMATTED_INTEGER = /^(\d+|\d{1,3}([.,])\d{3}(\2\d{3})+)([.,]00?)?$/;

/** The lengths of an ISBN-10 and a UPC-A that lost a leading zero. */
const LENGTHS_WITHOUT_LEADING_ZERO = [9, 11];

/** Reverses a spreadsheet's number formatting, if the result passes its checksum. */
function repairBarcode(cell: string) {
  const digits = FORMATTED_INTEGER.exec(cell)?.[1]?.replace(/\D/g, "") ?? "";
  const prefix = LENGTHS_WITHOUT_LEADING_ZERO.includes(digits.length)
    ? "0"
    : "";
  const code = readCode(prefix + digits);
  return code.gtin13 ? code : null;
}

export const parseCodeCell: CellParser = (cell, { item, isExported }) => {
  if (EXPONENT_NOTATION.test(cell)) return "lostDigits";
  if (cell.length > ITEM_LIMITS.line) return "overLimit";
  item.code = cell;
  if (isExported) return;

  const code = readCode(cell);
  const repairedCode = code.gtin13 ? null : repairBarcode(cell);
  item.codeType = (repairedCode ?? code).codeType;
  // A digits-only cell is stored verbatim, because `readCode` drops an ISBN's add-on.
  if (repairedCode || /\D/.test(cell)) item.code = (repairedCode ?? code).code;
};
