import type { PriceField } from "@rafta/core/item";
import { memoizeByKey } from "@rafta/core/memoize";
import { currencyOfSign, parseAmount } from "@rafta/core/money";
import { getHeaderCurrency, normalizeTerm } from "../mapping/vocabulary";
import type { CellParser, ColumnContext } from "./types";

const CURRENCY_CODE = /^[A-Z]{3}$/;

export function createCurrencyParser(column: ColumnContext): CellParser {
  const getCurrency = memoizeByKey((cell: string) => {
    const code = normalizeTerm(cell).toUpperCase();
    return CURRENCY_CODE.test(code)
      ? code
      : currencyOfSign(cell, column.defaultCurrency);
  });
  return (cell, state) => {
    state.currency = getCurrency(cell);
    if (!state.currency) return "unknownValue";
  };
}

/** An item has one currency, so a price in a second currency is reported instead of stored. */
export function createPriceParser(
  field: PriceField,
  column: ColumnContext,
): CellParser {
  const decimalMark = column.valueNotation === "," ? "," : ".";
  const headerCurrency = getHeaderCurrency(column.header);
  return (cell, state) => {
    const result = parseAmount(cell, {
      decimalMark,
      currency: state.currency ?? headerCurrency ?? column.defaultCurrency,
    });
    if (!result.ok) return "invalidAmount";
    // Other apps write zero for an unknown price.
    if (result.amount === "0.00" && !column.isNativeLayout) return "empty";
    const currency = result.currency ?? headerCurrency;
    state.currency ??= currency;
    if (currency && currency !== state.currency) return "otherCurrency";
    state.item[field] = result.amount;
  };
}
