import { expect, test } from "vitest";
import { formatCompactMoney } from "../_lib/formatCompactMoney";

test.each([
  ["999999.99", "USD", "en", "$999,999.99"],
  ["1000000.00", "USD", "en", "$1.0M"],
  ["999999999.99", "USD", "en", "$999.9M"],
  ["123456789.00", "TRY", "tr", "₺123,4 Mn"],
  ["999.99", "CHF", "en", "CHF\u00a0999.99"],
  ["12345.00", "CHF", "tr", "CHF\u00a012,3 B"],
  ["120000000.00", "JPY", "en", "¥120M"],
] as const)(
  "formats %s %s in %s as %s",
  (amount, currency, language, expected) => {
    expect(formatCompactMoney(amount, currency, language)).toBe(expected);
  },
);
