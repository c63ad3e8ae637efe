import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { setHasHeader } from "..";
import { createTestDevice, importIntoEmptyArchive, parseFile } from "./support";

const ROWS = [
  ["title", "type", "purchasePrice", "releaseDate", "tags", "notes"],
  [
    "Işık, Gölge",
    "comic",
    "1250.50",
    "2019-04-23",
    "eski;ilk",
    'The "1st"\nedition',
  ],
  ["Akira", "manga", "9.99", "2020-01-02", "", ""],
  ["Pokémon", "card", "", "1999", "", "Sealed"],
];

const formatCsv = (rows, options = {}) =>
  `${Papa.unparse(rows, { newline: "\n", ...options })}\n`;

const CLEAN_CSV = formatCsv(ROWS);
const SEMICOLON_CSV = formatCsv(ROWS, { delimiter: ";" });
const DECIMAL_COMMA_CSV = SEMICOLON_CSV.replace("1250.50", "1250,5").replace(
  "9.99",
  "9,99",
);

/** Variants whose cells equal the clean file's, so their rows get the same ids. */
const LAYOUT_VARIANTS = {
  "a byte-order mark": `\ufeff${CLEAN_CSV}`,
  semicolons: SEMICOLON_CSV,
  tabs: formatCsv(ROWS, { delimiter: "\t" }),
  "decimal commas": DECIMAL_COMMA_CSV,
  "every cell quoted": formatCsv(ROWS, { quotes: true }),
  "CRLF line ends": CLEAN_CSV.replaceAll("\n", "\r\n"),
  "CR line ends": CLEAN_CSV.replaceAll("\n", "\r"),
  "mixed line ends": CLEAN_CSV.replace("\n", "\r\n").replace("\nPok", "\rPok"),
  "no final line end": CLEAN_CSV.trimEnd(),
  "empty rows": CLEAN_CSV.replace("\nAkira", "\n\n,,,,,\n  \nAkira"),
  "a title above the header": `My collection\n\n${CLEAN_CSV}`,
  "a sep= line": `sep=;\n${SEMICOLON_CSV}`,
  "a space after each delimiter": formatCsv(ROWS, { delimiter: ", " }),
  "a delimiter after each row": formatCsv(ROWS.map((row) => [...row, ""])),
  "reversed columns": formatCsv(ROWS.map((row) => row.toReversed())),
  "a repeated header": formatCsv(ROWS.toSpliced(2, 0, ROWS[0])),
  "headers as capitalised words": CLEAN_CSV.replace("title", "TITLE").replace(
    "purchasePrice",
    "Purchase Price ",
  ),
};

const VALUE_VARIANTS = {
  "group separators": DECIMAL_COMMA_CSV.replace("1250,5", "1.250,50"),
  "month-first dates": CLEAN_CSV.replace("2019-04-23", "4/23/2019").replace(
    "2020-01-02",
    "1/2/2020",
  ),
  "day-first dates": CLEAN_CSV.replace("2019-04-23", "23/04/2019").replace(
    "2020-01-02",
    "02/01/2020",
  ),
  "decomposed accents": CLEAN_CSV.normalize("NFD"),
  "no-break spaces": CLEAN_CSV.replace(", G", ",\u00a0G"),
};

async function importFields(csv) {
  const { items } = await importIntoEmptyArchive(csv);
  return items.map(({ id, createdAt, ...fields }) => fields);
}

it("imports the clean file", async () => {
  expect(await importFields(CLEAN_CSV)).toMatchObject([
    {
      title: "Işık, Gölge",
      purchasePrice: "1250.50",
      tags: ["eski", "ilk"],
      notes: 'The "1st"\nedition',
    },
    { title: "Akira", type: "manga", releaseDate: "2020-01-02" },
    { title: "Pokémon", purchasePrice: null, releaseDate: "1999" },
  ]);
});

const ALL_VARIANTS = { ...LAYOUT_VARIANTS, ...VALUE_VARIANTS };

it.each(Object.keys(ALL_VARIANTS))(
  "imports the same items from a file with %s",
  async (name) => {
    expect(await importFields(ALL_VARIANTS[name])).toEqual(
      await importFields(CLEAN_CSV),
    );
  },
);

it.each(Object.keys(LAYOUT_VARIANTS))(
  "recognises an imported file that was saved again with %s",
  async (name) => {
    const device = await createTestDevice();
    await device.importFile(CLEAN_CSV);
    expect((await device.importFile(LAYOUT_VARIANTS[name])).addedCount).toBe(0);
  },
);

describe("a row of the wrong length", () => {
  it("is reported when an unquoted comma adds a cell", async () => {
    const { warnings } = await importIntoEmptyArchive(
      "title,type,purchasePrice,currentValue\nSaga,comic,12,50,\nBone,comic,3,\n",
    );
    expect(warnings).toMatchObject([{ reason: "extraCells", rowNumber: 2 }]);
  });

  it("keeps its extra cells in the notes", async () => {
    const { items } = await importIntoEmptyArchive(
      "title,type\nSaga,comic,signed\n",
    );
    expect(items[0].notes).toBe("Saga | comic | signed");
  });

  it("is reported when the file is truncated in it", async () => {
    const { warnings } = await importIntoEmptyArchive(
      CLEAN_CSV.slice(0, CLEAN_CSV.indexOf(".99")),
    );
    expect(warnings).toMatchObject([{ reason: "missingCells", rowNumber: 3 }]);
  });

  it("is accepted when other rows also omit trailing cells", async () => {
    const { warnings } = await importIntoEmptyArchive(
      "title,type,notes\nSaga,comic\nBone,comic",
    );
    expect(warnings).toEqual([]);
  });
});

describe("a file with no known header", () => {
  it("is read as titles if it has one column", async () => {
    const { items } = await importIntoEmptyArchive("Saga\nBone\n", {
      type: "comic",
    });
    expect(items.map(({ title }) => title)).toEqual(["Saga", "Bone"]);
  });

  it("keeps a comma inside one of its titles", async () => {
    const { items } = await importIntoEmptyArchive(
      "Saga\nBone, Vol. 1\nAkira\n",
      { type: "comic" },
    );
    expect(items.map(({ title }) => title)).toEqual([
      "Saga",
      "Bone, Vol. 1",
      "Akira",
    ]);
  });

  it("keeps its first row as data", async () => {
    const table = await parseFile("Saga,comic,3\nPikachu,card,5\n");
    expect(table.rows.map(({ cells }) => cells[0])).toEqual([
      "Saga",
      "Pikachu",
    ]);
  });

  it("can have its first row made the header", async () => {
    const table = setHasHeader(await parseFile("Titel;Preis\nSaga;3\n"), true);
    expect(table).toMatchObject({
      headers: ["Titel", "Preis"],
      rows: [{ cells: ["Saga", "3"] }],
    });
  });
});
