import { fold } from "@rafta/core/text";
import fc from "fast-check";
import { expect, test } from "vitest";
import { isPlainText, markPlainWords } from "../searchText/plainText";
import { markWordStart, splitWords } from "../searchText/words";

test.each(["Örümcek Adam #12", "IŞIK, İğne.", "Pokémon (Base Set)"])(
  "%s is plain text",
  (text) => {
    expect(isPlainText(text)).toBe(true);
  },
);

test.each(["Spider-Man", "JoJo's", "Straße", "Ranma ½", "e\u0301", "巨人"])(
  "%s is not plain text",
  (text) => {
    expect(isPlainText(text)).toBe(false);
  },
);

test("a repeated word is stored once", () => {
  expect(markPlainWords(["Işık 12", "isik", "12"])).toBe("Isik#12");
});

test("long words that differ only in their last character are both stored", () => {
  expect(markPlainWords(["9780743419260 9780743419261"])).toBe(
    "#9780743419260#9780743419261",
  );
});

test("the single pass equals folding, splitting and marking in turn", () => {
  const plainCharacters = Array.from({ length: 0x10000 }, (_, charCode) =>
    String.fromCharCode(charCode),
  ).filter(isPlainText);
  const text = fc.string({ unit: fc.constantFrom(...plainCharacters) });
  fc.assert(
    fc.property(fc.array(text), (texts) => {
      const words = [...new Set(splitWords(fold(texts.join(" "))))];
      expect(markPlainWords(texts)).toBe(words.map(markWordStart).join(""));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
