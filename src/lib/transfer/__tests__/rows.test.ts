import { ITEM_LIMITS } from "@rafta/core/item";
import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { PARSED_FIELDS } from "../rows/cellParsers";
import { importIntoEmptyArchive } from "./support";

async function importRow(cells) {
  const csv = Papa.unparse([{ title: "Saga", type: "comic", ...cells }]);
  const result = await importIntoEmptyArchive(csv);
  return { ...result, item: result.items[0] };
}

describe("a row is skipped", () => {
  it("when its title is blank", async () => {
    const { skipped } = await importRow({ title: "  " });
    expect(skipped).toEqual([
      { reason: "missingTitle", rowNumber: 2, columnIndex: 0, value: "" },
    ]);
  });

  it("when its type is invalid", async () => {
    const { skipped } = await importRow({ type: "stamp" });
    expect(skipped).toEqual([
      { reason: "invalidType", rowNumber: 2, columnIndex: 1, value: "stamp" },
    ]);
  });

  it("when it is a closing totals row", async () => {
    const { skipped } = await importIntoEmptyArchive(
      "Name,Price\nSaga,3\nTotal,3\n",
      { type: "comic" },
    );
    expect(skipped).toMatchObject([{ reason: "missingTitle", rowNumber: 3 }]);
  });

  it("when a JSON entry is not an object", async () => {
    const { skipped } = await importIntoEmptyArchive(
      '{"version":1,"items":[{"title":"Saga","type":"comic"},null]}',
    );
    expect(skipped).toMatchObject([{ reason: "missingTitle", rowNumber: 2 }]);
  });
});

describe("a formula error", () => {
  it("as a title is kept and reported", async () => {
    const { item, warnings } = await importRow({ title: "#YOK" });
    expect(item.title).toBe("#YOK");
    expect(warnings).toMatchObject([{ reason: "unknownValue", value: "#YOK" }]);
  });

  it("is left out of a title built from series and number", async () => {
    const { items } = await importIntoEmptyArchive(
      "Series,Issue\nSaga,#REF!\n",
      { type: "comic" },
    );
    expect(items[0].title).toBe("Saga");
  });

  it("in an exported row is the user's own text", async () => {
    const id = "79a9e198-f6c2-49f5-8c77-596bdc1e7a06";
    const { item, warnings } = await importRow({
      id,
      title: "#N/A",
      series: "#N/A",
    });
    expect(item).toMatchObject({ title: "#N/A", series: "#N/A", notes: null });
    expect(warnings).toEqual([]);
  });

  it("is not confused with a hashtag", async () => {
    const { item } = await importRow({ tags: "#WOW!" });
    expect(item.tags).toEqual(["#WOW!"]);
  });
});

it("names the row, column and value of a bad price in row 7", async () => {
  const { table, warnings } = await importIntoEmptyArchive(
    `title,type,purchasePrice\n${"Saga,comic,3\n".repeat(5)}Bone,comic,abc\n`,
  );
  expect(warnings).toMatchObject([
    { reason: "invalidAmount", rowNumber: 7, value: "abc" },
  ]);
  expect(table.headers[warnings[0].columnIndex]).toBe("purchasePrice");
});

it.each([
  ["purchasePrice", "invalidAmount", "-5"],
  ["purchasePrice", "invalidAmount", "0.125"],
  ["currentValue", "invalidAmount", "1e3"],
  ["releaseDate", "invalidDate", "2021-02-30"],
  ["releaseDate", "invalidDate", "4/3/19"],
  ["quantity", "invalidNumber", "0"],
  ["quantity", "invalidNumber", "10000"],
  ["volume", "invalidNumber", "3-4"],
  ["condition", "unknownValue", "chewed"],
  ["status", "unknownValue", "sold"],
  ["favorite", "unknownValue", "maybe"],
  ["currency", "unknownValue", "doubloons"],
  ["issueNumber", "unknownValue", "#DIV/0!"],
  ["publisher", "unknownValue", "#N/A"],
  ["code", "unknownValue", "#BAŞV!"],
  ["code", "lostDigits", "9.78606E+12"],
  ["series", "overLimit", "x".repeat(201)],
  ["tags", "overLimit", "x".repeat(31)],
])(
  "reports %s as %s and keeps it in the notes (%#)",
  async (field, reason, value) => {
    const defaultValue = (await importRow({})).item[field];
    const { item, warnings } = await importRow({ [field]: value });
    expect(warnings).toEqual([{ reason, rowNumber: 2, columnIndex: 2, value }]);
    expect(item).toMatchObject({
      [field]: defaultValue,
      notes: `${field}: ${value}`,
    });
  },
);

it.each([
  ["issueNumber", "45.0", "45"],
  ["issueNumber", "23.2", "23.2"],
  ["cardNumber", "#045", "045"],
  ["currency", "usd.", "USD"],
  ["currency", "TL", "TRY"],
  ["createdAt", "2026-01-02 12:30:00+0300", Date.UTC(2026, 0, 2, 9, 30)],
])("reads the %s %s as %s", async (field, value, expected) => {
  expect((await importRow({ [field]: value })).item[field]).toBe(expected);
});

it.each([
  ["Name,Owned\nA,\nB,x\n", "wishlist"],
  ["Name,Owned\nA,\nB,no\n", "owned"],
  ["Name,Status\nA,\nB,owned\n", "owned"],
])("reads the blank status in %j as %s", async (csv, expected) => {
  const { items } = await importIntoEmptyArchive(csv, { type: "comic" });
  expect(items[0].status).toBe(expected);
});

it("keeps a price in a second currency in the notes", async () => {
  const { item } = await importRow({
    purchasePrice: "₺500",
    currentValue: "$20",
  });
  expect(item).toMatchObject({
    currency: "TRY",
    currentValue: null,
    notes: "currentValue: $20",
  });
});

it("reads zero as a price in the native layout", async () => {
  expect((await importRow({ currentValue: "0" })).item.currentValue).toBe(
    "0.00",
  );
});

it("truncates a long title and keeps all of it in the notes", async () => {
  const title = `${"x".repeat(199)}😀 end`;
  const { item } = await importRow({ title });
  expect(item).toMatchObject({
    title: "x".repeat(199),
    notes: `title: ${title}`,
  });
});

it("reports the text that does not fit in the notes", async () => {
  const { warnings } = await importRow({
    notes: `${"x".repeat(ITEM_LIMITS.notes)} end`,
  });
  expect(warnings).toMatchObject([{ reason: "notesTruncated", value: "end" }]);
});

it("stores a grade from the condition column verbatim", async () => {
  const { item } = await importRow({ condition: "CGC 9.4 Near Mint" });
  expect(item).toMatchObject({
    grade: "CGC 9.4 Near Mint",
    condition: "near_mint",
  });
});

it.each([
  ["50000463916", "050000463916"],
  ["9780306406157.0", "9780306406157"],
  ["9,780,306,406,157", "9780306406157"],
  ["9780306406158", "9780306406158"],
  ["HW-2019-FYB72", "HW-2019-FYB72"],
])("reads the code %s as %s", async (code, expected) => {
  expect((await importRow({ code })).item.code).toBe(expected);
});

it("reports a JSON barcode that is too long for a number", async () => {
  const { warnings } = await importIntoEmptyArchive(
    '[{"title":"Saga","type":"comic","code":76194134919000211}]',
  );
  expect(warnings).toMatchObject([{ reason: "lostDigits" }]);
});

it("imports two rows that share a barcode as two items", async () => {
  const { items } = await importIntoEmptyArchive(
    `title,type,code\n${"Saga,comic,9780306406157\n".repeat(2)}`,
  );
  expect(items).toMatchObject([{ quantity: 1 }, { quantity: 1 }]);
});

it("splits a JSON tag that contains a semicolon", async () => {
  const { items } = await importIntoEmptyArchive(
    '[{"title":"Saga","type":"comic","tags":["rare;signed"]}]',
  );
  expect(items[0].tags).toEqual(["rare", "signed"]);
});

it("removes tags that differ only in case", async () => {
  const { item } = await importRow({ tags: "İlk;ilk;kar;kâr" });
  expect(item.tags).toEqual(["İlk", "kar", "kâr"]);
});

it("makes a valid item of a titled row, whatever its other cells hold", async () => {
  const cell = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.stringMatching(/^[\d.,/;:$ -]{0,14}$/),
    fc.string({ minLength: 190, maxLength: 210 }),
    fc.uuid(),
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  );
  const cells = fc.dictionary(fc.constantFrom(...PARSED_FIELDS, "Price"), cell);
  await fc.assert(
    fc.asyncProperty(cells, async (row) => {
      expect((await importRow(row)).item.title).toBe("Saga");
    }),
    { seed: 1, numRuns: 500 },
  );
});
