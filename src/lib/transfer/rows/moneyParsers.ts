import { currencyOfSign, parseAmount } from "@rafta/core/money";
import { memoizeByKey } from "@/lib/archive/reads/memoize";
import type { PriceField } from "../fileFormat";
import { getHeaderCurrency } from "../mapping/vocabulary";
import type { CellParser, ColumnContext } from "./types";

const CURRENCY_CODE = /^[a-z]{3}$/i;

export function createCurrencyParser(column: ColumnContext): CellParser {
  const getSignCurrency = memoizeByKey((cell: string) =>
    currencyOfSign(cell, column.defaultCurrency),
  );
  return (cell, state) => {
    const code = CURRENCY_CODE.test(cell) ? cell.toUpperCase() : null;
    state.currency =
      state.isExported && code ? code : (getSignCurrency(cell) ?? code);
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
