import { expect, it, vi } from "vitest";
import { FILE_LIMITS, readTable } from "..";
import { createTestDevice, parseFile } from "./support";

const createCsv = (rowCount) =>
  `title,type\n${"Saga,comic\n".repeat(rowCount)}`;
const createJson = (itemCount, version = 1) =>
  JSON.stringify({
    version,
    items: Array(itemCount).fill({ title: "Saga", type: "comic" }),
  });

it.each(
  [
    ["an empty file", "", "noRows"],
    ["a header with no rows", createCsv(0), "noRows"],
    ["only delimiters", ";;;\n;;;\n", "noRows"],
    ["JSON with no items", createJson(0), "noRows"],
    ["5,001 CSV rows", createCsv(5001), "tooManyRows"],
    ["500,000 CSV rows", createCsv(500_000), "tooManyRows"],
    ["5,001 JSON items", createJson(5001), "tooManyRows"],
    ["501 columns", `title,type\n${"x,".repeat(501)}`, "tooManyColumns"],
    ["Latin-1", Buffer.from("title\nPokémon\n", "latin1"), "notUtf8"],
    ["UTF-16", Buffer.from("\ufefftitle\nSaga\n", "utf16le"), "notUtf8"],
    [
      "UTF-16 without a byte-order mark",
      Buffer.from("title\nIşık\n", "utf16le"),
      "notUtf8",
    ],
    ["JSON of a newer version", createJson(1, 2), "newerVersion"],
    ["JSON of another shape", '{"books": []}', "unknownJson"],
  ].map(([name, content, code]) => ({ name, content, code })),
)("rejects $name with $code", async ({ content, code }) => {
  await expect(parseFile(content)).rejects.toMatchObject({ code });
});

it("accepts exactly 5,000 rows", async () => {
  expect((await parseFile(createCsv(5000))).rows).toHaveLength(5000);
});

it("does not count blank rows towards the limit", async () => {
  const table = await parseFile(createCsv(2) + ",\n".repeat(10_000));
  expect(table.rows).toHaveLength(2);
});

it("names the row of an unclosed quote", async () => {
  await expect(
    parseFile('title,type\nSaga,comic\n"Bone,comic\nAkira,manga\n'),
  ).rejects.toMatchObject({ code: "malformedQuotes", rowNumber: 3 });
});

it.each([
  ["list.xlsx", 1000, "workbook"],
  ["LIST.XLS", 1000, "workbook"],
  ["list.numbers", 1000, "workbook"],
  ["list.csv", FILE_LIMITS.bytes + 1, "tooLarge"],
])("rejects %s of %i bytes without reading it", async (name, size, code) => {
  const readBytes = vi.fn();
  await expect(readTable({ name, size, readBytes })).rejects.toMatchObject({
    code,
  });
  expect(readBytes).not.toHaveBeenCalled();
});

it("rejects an oversized file whose size the picker did not report", async () => {
  const readBytes = async () => new Uint8Array(FILE_LIMITS.bytes + 1);
  await expect(
    readTable({ name: "list.csv", readBytes }),
  ).rejects.toMatchObject({ code: "tooLarge" });
});

it("rejects truncated JSON and changes nothing in storage", async () => {
  const device = await createTestDevice([{ title: "Saga" }]);
  const entriesBefore = new Map(device.storage.entries);
  const json = createJson(10);
  await expect(
    device.importFile(json.slice(0, json.length / 2)),
  ).rejects.toMatchObject({ code: "malformedJson" });
  expect(device.storage.entries).toEqual(entriesBefore);
});
