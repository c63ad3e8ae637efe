import { itemSchema } from "@rafta/core/records";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { FILE_FORMATS, FILE_LIMITS } from "..";
import { createTestDevice } from "./support";

async function exportCsvRow(item) {
  const device = await createTestDevice([item]);
  return Papa.parse(await device.exportText("csv"), { header: true }).data[0];
}

it.each([
  ["all", ["Owned", "Wished for"]],
  ["owned", ["Owned"]],
  ["wishlist", ["Wished for"]],
])("exports the live items of the scope %s", async (scope, expectedTitles) => {
  const device = await createTestDevice([{ title: "Deleted" }]);
  await device.deleteAllItems();
  await device.importFile(
    "title,type,status\nOwned,comic,owned\nWished for,comic,wishlist\n",
  );
  const [{ text }] = await device.exportFiles("json", scope);
  expect(JSON.parse(text).items.map(({ title }) => title)).toEqual(
    expectedTitles,
  );
});

it("has a CSV column for every item field", async () => {
  const { edits, photoIds, ...fields } = itemSchema.shape;
  expect(Object.keys(await exportCsvRow({})).sort()).toEqual(
    [...Object.keys(fields), "images", "userId"].sort(),
  );
});

it("writes the version and the user's id in JSON", async () => {
  const device = await createTestDevice([{}]);
  const [{ text }] = await device.exportFiles("json", "all", "user-1");
  expect(JSON.parse(text)).toMatchObject({
    version: 1,
    items: [{ userId: "user-1" }],
  });
});

it("starts a CSV with a byte-order mark", async () => {
  const device = await createTestDevice([{}]);
  expect(await device.exportText("csv")).toMatch(/^\ufeffid,/);
});

it.each([
  "=1+1",
  "+90 555",
  "-1",
  "@SUM(A1)",
  "045",
  "1/7",
  "1:43",
  "3-4",
  "1E5",
  "May 1993",
  "TRUE",
  "9780306406157",
])(
  "escapes the text %s, which a spreadsheet would evaluate or convert",
  async (title) => {
    expect((await exportCsvRow({ title })).title).toBe(`'${title}`);
  },
);

it.each([
  "Saga #7",
  "300",
  "Marvel 1602",
  "Mart 13'ü",
  "'67 Camaro",
  "<b>{x}</b>",
])("does not escape the text %s", async (title) => {
  expect((await exportCsvRow({ title })).title).toBe(title);
});

it("starts no cell with a formula when split at semicolons and line ends", async () => {
  const device = await createTestDevice([
    { tags: ["a", "=1+1"], notes: 'x\n=2+2;"@a' },
  ]);
  const cells = (await device.exportText("csv")).split(/[;\n]/);
  expect(cells.filter((cell) => /^"*[=+\-@]/.test(cell))).toEqual([]);
});

describe.each(FILE_FORMATS)("a large %s export", (format) => {
  it("splits 12,000 items into parts of at most 5,000 that each import", async () => {
    const source = await createTestDevice(Array(12_000).fill({}));
    const target = await createTestDevice();
    const addedCounts = [];
    for (const { text } of await source.exportFiles(format)) {
      addedCounts.push((await target.importFile(text)).addedCount);
    }
    expect(addedCounts).toEqual([5000, 5000, 2000]);
  });

  it("splits items with long notes into numbered parts within the byte limit", async () => {
    const device = await createTestDevice(
      Array(850).fill({ notes: "。".repeat(10_000) }),
    );
    const [first, second] = await device.exportFiles(format);
    expect(Buffer.byteLength(first.text)).toBeLessThanOrEqual(
      FILE_LIMITS.bytes,
    );
    expect(second.name).toMatch(
      new RegExp(`^rafta-all-[\\d-]{10}-2-of-2\\.${format}$`),
    );
  });
});
