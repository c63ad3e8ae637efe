import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { caseless, compareKeys, fold, LANGUAGES, sortKey } from "..";

const sorted = (texts, language) =>
  [...texts].sort((a, b) =>
    compareKeys(sortKey(a, language), sortKey(b, language)),
  );

describe.each(LANGUAGES)("natural order in %s", (language) => {
  test.each([
    ["100, 13a, 2, 13, 10, 1", "1, 2, 10, 13, 13a, 100"],
    ["1.5, ½, -1, 0, 1", "-1, 0, ½, 1, 1.5"],
    ["-1, 2, -10, 1½, -1.5, 1.25, -2", "-10, -2, -1.5, -1, 1.25, 1½, 2"],
    [
      "100, 045, 7, 12345678901, 999999999",
      "7, 045, 100, 999999999, 12345678901",
    ],
  ])("issues %s sort as %s, alone and in titles", (given, wanted) => {
    for (const lead of ["", "Saga ", "Saga #", "Berserk Vol. "]) {
      const titles = (list) => list.split(", ").map((issue) => lead + issue);
      expect(sorted(titles(given), language)).toEqual(titles(wanted));
    }
  });

  test("a dash inside a name is no minus", () => {
    expect(sorted(["X-23", "X-9"], language)).toEqual(["X-9", "X-23"]);
  });

  test("a series stays together, ahead of longer names", () => {
    const wanted = [
      "Batman",
      "batman 2",
      "Batman #10",
      "Batman Beyond",
      "進撃",
    ];
    expect(sorted([...wanted].reverse(), language)).toEqual(wanted);
  });
});

test("Turkish titles sort in the Turkish alphabet, composed or not", () => {
  const titles = ["Zagor", "Çizgi", "Conan", "Ölüm", "Orman"];
  expect(sorted(titles, "tr").join()).toBe("Conan,Çizgi,Orman,Ölüm,Zagor");
  expect(sorted(titles, "en").join()).toBe("Çizgi,Conan,Ölüm,Orman,Zagor");
  expect(sortKey("İçöş".normalize("NFD"), "tr")).toBe(sortKey("İçöş", "tr"));
});

test("Turkish words sort as ICU sorts them", () => {
  const letters = "abcçdefgğhıijklmnoöprsştuüvyzCÇGĞHIİOÖSŞUÜ";
  const word = fc.string({ unit: fc.constantFrom(...letters), maxLength: 4 });
  const icu = new Intl.Collator("tr", { sensitivity: "base" });
  fc.assert(
    fc.property(word, word, (a, b) => {
      expect(compareKeys(sortKey(a, "tr"), sortKey(b, "tr"))).toBe(
        icu.compare(a, b),
      );
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test.each([
  ["Pokémon", "pokemon"],
  ["IRON MAN", "iron man"],
  ["IŞIK ışık", "isik isik"],
  ["İstanbul", "istanbul"],
  ["Straße Œuf", "strasse oeuf"],
  ["ＡＫＩＲＡ", "akira"],
  ["進撃の巨人", "進撃の巨人"],
])("%s folds to %s", (text, wanted) => {
  expect(fold(text)).toBe(wanted);
});

test("caseless text ignores case and keeps accents", () => {
  expect(caseless("İlk")).toBe(caseless("ilk"));
  expect(caseless("VINTAGE")).toBe(caseless("vintage"));
  expect(caseless("kâr")).not.toBe(caseless("kar"));
});
