import { blankItem, ITEM_TYPES, itemFieldsSchema } from "@rafta/core/item";
import { lookupResultSchema } from "@rafta/core/lookup";
import fc from "fast-check";
import { expect, test } from "vitest";
import { fieldsFromLookup } from "..";

function fieldsFor(answer, type, code = "9781506711980", language = "en") {
  const result = lookupResultSchema.parse({ code, source: "test", ...answer });
  return fieldsFromLookup(result, { code, type, language });
}

const ANSWER = { title: "T", series: "S", number: "007", publisher: "P" };

test.each([
  ["comic", { series: "S", issueNumber: "007", publisher: "P" }],
  ["manga", { series: "S", volume: 7, publisher: "P" }],
  ["figure", { series: "S", brand: "P" }],
  ["card", { set: "S", cardNumber: "007" }],
  ["model_car", { series: "S", brand: "P" }],
])("a match fills the fields that a %s has", (type, fields) => {
  expect(fieldsFor({ ...ANSWER, releaseDate: "1993-05" }, type)).toEqual({
    title: "T",
    releaseDate: "1993-05",
    lookupSource: "test",
    ...fields,
  });
});

test.each([
  ["Omnibus Vol. 3-4", "3-4", "Omnibus Vol. 3-4"],
  ["Side Story", "3.1", "Side Story Vol. 3.1"],
])("in %j, volume %s stays in the title", (title, number, expected) => {
  expect(fieldsFor({ title, number }, "manga")).toEqual({
    title: expected,
    lookupSource: "test",
  });
});

test("an answer with another code or type changes neither", () => {
  const fields = fieldsFor({ ...ANSWER, code: "1", type: "card" }, "comic");
  expect(fields).not.toHaveProperty("code");
  expect(fields).not.toHaveProperty("type");
});

test("a series from the catalogue and an issue from the add-on make the title", () => {
  const series = { title: "Doomsday Clock", series: "Doomsday Clock" };
  expect(fieldsFor(series, "comic", "76194135306700511")).toMatchObject({
    title: "Doomsday Clock #5",
    issueNumber: "5",
  });
  expect(fieldsFor(series, "manga", "76194135306700511")).not.toHaveProperty(
    "volume",
  );
});

test("no answer makes an item that cannot be saved", () => {
  const text = fc.oneof(
    fc.string({ unit: "binary", maxLength: 400, size: "max" }),
    fc.bigInt().map(String),
    fc.constantFrom("", " ", "2021-02-30", "c1999"),
  );
  const answers = fc.record({
    title: text.map((rest) => `T${rest}`),
    series: text,
    number: text,
    publisher: text,
    releaseDate: text,
    source: text,
  });
  fc.assert(
    fc.property(answers, fc.constantFrom(...ITEM_TYPES), (answer, type) => {
      const item = { ...blankItem(type, "TRY"), ...fieldsFor(answer, type) };
      expect(itemFieldsSchema.safeParse(item).error).toBeUndefined();
    }),
    { seed: 7, numRuns: 300 },
  );
});
