import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { LANGUAGES } from "../../text";
import {
  amountAsTyped,
  CURRENCIES,
  currencyForRegion,
  DECIMAL_MARKS,
  formatMoney,
  fromCents,
  parseAmount,
  splitAmount,
  toCents,
} from "..";

const read = (text, language, currency?) =>
  parseAmount(text, { decimalMark: DECIMAL_MARKS[language], currency });
const anyAmount = fc.integer({ min: 0, max: 99_999_999_999 }).map(fromCents);
const seeded = { seed: 3, numRuns: 500 };

describe.each(LANGUAGES)("a price typed in %s", (language) => {
  test.each([
    ["19,99", "19.99", null],
    ["19.99", "19.99", null],
    ["74,5", "74.50", null],
    [",5", "0.50", null],
    ["5.", "5.00", null],
    ["0", "0.00", null],
    ["007", "7.00", null],
    ["1.234.567", "1234567.00", null],
    ["1,234,567", "1234567.00", null],
    ["1 250", "1250.00", null],
    ["$1,234.56", "1234.56", "USD"],
    ["₺1.234,56", "1234.56", "TRY"],
    ["1 234,56 TL", "1234.56", "TRY"],
    ["1\u202f234,56\u00a0€", "1234.56", "EUR"],
    ["CHF 1’234.50", "1234.50", "CHF"],
    ["$ 4.50", "4.50", "USD"],
    ["40tl.", "40.00", "TRY"],
    ["$20 CAD", "20.00", "CAD"],
    ["￥５８００", "5800.00", "JPY"],
    ["999999999.99", "999999999.99", null],
    ["  ", null, null],
  ])("%j is %s %s", (text, amount, currency) => {
    expect(read(text, language)).toEqual({ ok: true, amount, currency });
  });

  test.each([
    ["-5", "negative"],
    ["-$5", "negative"],
    ["$-5", "negative"],
    ["1e3", "notANumber"],
    ["9,78606E+12", "notANumber"],
    ["5-10", "notANumber"],
    ["12 34", "notANumber"],
    ["1,23,4", "notANumber"],
    ["1.234.56", "notANumber"],
    ["1.234,567.89", "notANumber"],
    ["5k", "notANumber"],
    ["20 kr", "notANumber"],
    ["$20 TL", "notANumber"],
    [".", "notANumber"],
    ["$", "notANumber"],
    ["0.125", "tooManyDecimals"],
    ["0,125", "tooManyDecimals"],
    ["1234.567", "tooManyDecimals"],
    ["1,234.567", "tooManyDecimals"],
    ["1000000000", "tooLarge"],
  ])("%j is refused as %s", (text, problem) => {
    expect(read(text, language)).toEqual({ ok: false, problem });
  });

  test("whatever the app shows reads back the same", () => {
    fc.assert(
      fc.property(anyAmount, fc.constantFrom(...CURRENCIES), (amount, code) => {
        expect(read(formatMoney(amount, code, language), language)).toEqual({
          ok: true,
          amount,
          currency: code,
        });
        expect(read(amountAsTyped(amount, language), language)).toMatchObject({
          amount,
        });
      }),
      seeded,
    );
  });

  test("any text gives a storable amount or a problem", () => {
    const unit = fc.constantFrom(..."0019.,  $₺-e'TL");
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const result = read(text, language);
        const amount = (result.ok && result.amount) || "0.00";
        expect(amount).toMatch(/^(0|[1-9]\d{0,8})\.\d\d$/);
      }),
      seeded,
    );
  });
});

test("three digits after a mark are thousands only for the language's group mark", () => {
  expect(read("1.250", "tr")).toMatchObject({ amount: "1250.00" });
  expect(read("1,250", "en")).toMatchObject({ amount: "1250.00" });
  expect(read("1,250", "tr")).toMatchObject({ problem: "tooManyDecimals" });
  expect(read("1.250", "en")).toMatchObject({ problem: "tooManyDecimals" });
});

test("a shared sign means the currency in use when that has it", () => {
  expect(read("$20", "en", "CAD")).toMatchObject({ currency: "CAD" });
  expect(read("$20", "en", "TRY")).toMatchObject({ currency: "USD" });
  expect(read("20 kr", "en", "NOK")).toMatchObject({ currency: "NOK" });
  expect(read("20 GEL", "en", "GEL")).toMatchObject({ currency: "GEL" });
});

test.each([
  ["1234.56", "USD", "en", "$1,234.56"],
  ["1234.56", "TRY", "tr", "₺1.234,56"],
  ["0.00", "EUR", "en", "€0.00"],
  ["-7.50", "USD", "en", "-$7.50"],
  ["5800.00", "JPY", "en", "¥5,800"],
  ["33.33", "JPY", "en", "¥33.33"],
  ["12.00", "GEL", "tr", "GEL\u00a012,00"],
  ["99999999999999999.99", "USD", "en", "$99,999,999,999,999,999.99"],
] as const)("%s %s in %s is shown as %s", (amount, code, language, shown) => {
  expect(formatMoney(amount, code, language)).toBe(shown);
});

test("0.10 times 3 plus 0.20 is exactly 0.50", () => {
  expect(fromCents(toCents("0.10") * 3 + toCents("0.20"))).toBe("0.50");
  expect(fromCents(-5)).toBe("-0.05");
  expect(fromCents(10n ** 20n)).toBe("1000000000000000000.00");
});

test("a lot's price is split to the cent", () => {
  expect(splitAmount("100.00", 3)).toEqual(["33.34", "33.33", "33.33"]);
  fc.assert(
    fc.property(anyAmount, fc.integer({ min: 1, max: 500 }), (total, count) => {
      const shares = splitAmount(total, count).map(toCents);
      expect(shares.reduce((sum, share) => sum + share)).toBe(toCents(total));
      expect(Math.max(...shares) - Math.min(...shares)).toBeLessThan(2);
    }),
    seeded,
  );
});

test("the region gives the default currency", () => {
  expect(["TR", "DE", "GB", "ZZ", null].map(currencyForRegion)).toEqual([
    "TRY",
    "EUR",
    "GBP",
    "USD",
    "USD",
  ]);
});
