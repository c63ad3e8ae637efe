import { expect, test } from "vitest";
import { composeTitle, normalizeFieldText } from "..";

test.each([
  [" Saga\n\t#1 ", "Saga #1"],
  ["A\0B\u00a0C", "A B C"],
  [" \n", null],
  [undefined, null],
])("the field text %j is normalized to %j", (text, expected) => {
  expect(normalizeFieldText(text)).toBe(expected);
});

test("truncated field text does not end in half a character", () => {
  expect(normalizeFieldText("ab 🚗", 4)).toBe("ab");
});

test("a composed title truncates the series name at a character boundary", () => {
  expect(composeTitle("comic", "🚗".repeat(100), "7", "en")).toBe(
    `${"🚗".repeat(98)} #7`,
  );
});
