import { blankItem } from "@rafta/core/item";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { selectType } from "../_lib/formUpdates";
import { loadFormValues, TEXT_FIELDS } from "../_lib/formValues";
import { listVisibleInputs } from "../_lib/formLayout";
import { parseFormValues } from "../_lib/parseFormValues";
import {
  createBlankForm,
  english,
  enterTexts,
  parseValidForm,
  turkish,
} from "./support";

function createTitledForm(texts, locale = english, type = "manga") {
  return enterTexts(
    createBlankForm(type, "TRY"),
    { title: "Akira", ...texts },
    locale,
  );
}

describe("accepted text", () => {
  test.each([
    ["purchasePrice", "19,99", english, "19.99"],
    ["purchasePrice", "19.99", turkish, "19.99"],
    ["purchasePrice", "1.250", turkish, "1250.00"],
    ["purchasePrice", "1,250", english, "1250.00"],
    ["purchasePrice", "1 234,56 TL", english, "1234.56"],
    ["currentValue", "0", english, "0.00"],
    ["currentValue", " ", english, null],
    ["releaseDate", "1993", english, "1993"],
    ["releaseDate", "May 1993", english, "1993-05"],
    ["releaseDate", "03/04/2019", turkish, "2019-04-03"],
    ["volume", "0", english, 0],
    ["quantity", "9999", english, 9999],
    ["cardNumber", "045", english, "045"],
    ["issueNumber", "007", english, "007"],
    ["series", "  Akira ", english, "Akira"],
  ])("%s %j is saved", (name, text, locale, expected) => {
    const fields = parseValidForm(
      createTitledForm({ [name]: text }, locale),
      locale,
    );
    expect(fields[name]).toBe(expected);
  });

  test("a code that fails its checksum is saved with type other", () => {
    const fields = parseValidForm(createTitledForm({ code: "9780306406158" }));
    expect(fields).toMatchObject({ code: "9780306406158", codeType: "other" });
  });

  test("notes of exactly 10,000 characters are saved", () => {
    const notes = "n".repeat(10_000);
    expect(parseValidForm(createTitledForm({ notes })).notes).toBe(notes);
  });
});

describe("rejected text", () => {
  test.each([
    ["title", " ", english, "titleRequired"],
    ["purchasePrice", "1,250", turkish, "tooManyDecimals"],
    ["purchasePrice", "1.250", english, "tooManyDecimals"],
    ["purchasePrice", "-5", english, "negative"],
    ["purchasePrice", "1e3", english, "notANumber"],
    ["quantity", "", english, "wholeNumber"],
    ["quantity", "0", english, "wholeNumber"],
    ["quantity", "10000", english, "wholeNumber"],
    ["quantity", "1e3", english, "wholeNumber"],
    ["volume", "3.1", english, "wholeNumber"],
    ["releaseDate", "31.02.2020", turkish, "notADate"],
    ["releaseDate", "03/04/2019", english, "ambiguous"],
  ])("%s %j gets an error at that field", (name, text, locale, expected) => {
    const parsed = parseFormValues(
      createTitledForm({ [name]: text }, locale),
      locale,
    );
    expect(parsed.errors).toEqual({ [name]: expected });
  });

  test.each([
    ["title", 201],
    ["series", 201],
    ["code", 201],
    ["notes", 10_001],
  ])("%s of %i characters is too long", (name, length) => {
    const parsed = parseFormValues(
      createTitledForm({ [name]: "x".repeat(length) }),
      english,
    );
    expect(parsed.errors).toEqual({ [name]: "tooLong" });
  });

  test.each([
    ["tooManyTags", Array.from({ length: 21 }, (_, index) => `tag${index}`)],
    ["tagTooLong", ["t".repeat(31)]],
  ])("tags over a limit get %s", (expected, tags) => {
    const parsed = parseFormValues({ ...createTitledForm({}), tags }, english);
    expect(parsed.errors).toEqual({ tags: expected });
  });
});

describe("fields hidden by the type", () => {
  test("valid values are saved", () => {
    const comic = createTitledForm(
      { series: "Saga", issueNumber: "7" },
      english,
      "comic",
    );
    expect(parseValidForm(selectType(comic, "card", "en"))).toMatchObject({
      type: "card",
      series: "Saga",
      issueNumber: "7",
    });
  });

  test("an invalid value does not block saving", () => {
    const manga = createTitledForm({ volume: "three" });
    expect(parseValidForm(selectType(manga, "card", "en")).volume).toBeNull();
  });
});

test.each([english, turkish])(
  "an unedited item is saved unchanged in $language",
  (locale) => {
    const item = {
      ...blankItem("card", "JPY"),
      title: "進撃の巨人",
      cardNumber: "045/165",
      volume: 0,
      releaseDate: "2021-08-01",
      purchasePrice: "1250.00",
      currentValue: "0.50",
      targetPrice: "999999999.99",
      notes: "First line\nSecond line",
      tags: ["kar", "kâr", "a, b"],
      code: "9780306406157",
      codeType: "isbn",
    };
    expect(
      parseValidForm(loadFormValues(item, locale.language), locale),
    ).toEqual(item);
  },
);

test("any text gives either an item or an error at a visible input", () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.stringMatching(/^[$€₺]?[\d., -]{0,14}$/),
  );
  fc.assert(
    fc.property(
      fc.dictionary(fc.constantFrom(...TEXT_FIELDS), textArbitrary),
      (texts) => {
        const values = createTitledForm(texts);
        const parsed = parseFormValues(values, english);
        return (
          parsed.ok ||
          listVisibleInputs(values).some((name) => parsed.errors[name])
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
