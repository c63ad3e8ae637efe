import Papa from "papaparse";
import { expect, it } from "vitest";
import { EXPORTED_ITEMS } from "./fixtures/exports/items";
import { importIntoEmptyArchive, readFixture } from "./support";

const CSV = readFixture("exports/v1.csv").toString();

/** Applies the conversions of Excel's General format to each cell of `CSV`. */
function simulateExcelSave({ delimiter, decimalMark, formatDate, booleans }) {
  const rows = Papa.parse(CSV).data.map((cells) =>
    cells.map((cell) => {
      if (/^\d{12,}$/.test(cell)) return Number(cell).toExponential(5);
      if (/^[\d.]+$/.test(cell)) return `${+cell}`.replace(".", decimalMark);
      if (/^\d+-\d+-\d+$/.test(cell)) return formatDate(...cell.split("-"));
      return booleans[cell] ?? cell;
    }),
  );
  return Papa.unparse(rows, { delimiter });
}

/** Excel splits lines at its own `delimiter` only, and pads rows to one width. */
function simulateMismatchedExcelSave(fileName, delimiter) {
  const lines = readFixture(`exports/${fileName}`)
    .toString()
    .trim()
    .split(/\r?\n/);
  const rows = lines.map((line) => line.split(delimiter));
  const length = Math.max(...rows.map((cells) => cells.length));
  return Papa.unparse(
    rows.map((cells) => Array.from({ length }, (_, index) => cells[index])),
    { delimiter },
  );
}

const RESAVED_FILES = {
  "English Excel": simulateExcelSave({
    delimiter: ",",
    decimalMark: ".",
    formatDate: (year, month, day) => `${+month}/${+day}/${year}`,
    booleans: { true: "TRUE", false: "FALSE" },
  }),
  "Turkish Excel": simulateExcelSave({
    delimiter: ";",
    decimalMark: ",",
    formatDate: (year, month, day) => `${+day}.${month}.${year}`,
    booleans: { true: "DOĞRU", false: "YANLIŞ" },
  }),
  "Turkish Excel, from commas": simulateMismatchedExcelSave("v1.csv", ";"),
  "English Excel, from semicolons": simulateMismatchedExcelSave(
    "v1-semicolons.csv",
    ",",
  ),
  "an editor that indents JSON and writes prices as numbers": JSON.stringify(
    JSON.parse(readFixture("exports/v1.json").toString()),
    (key, value) => (value && /Price|Value/.test(key) ? Number(value) : value),
    2,
  ),
};

it.each(["v1.csv", "v1-semicolons.csv", "v1.json"])(
  "imports the committed export %s",
  async (fileName) => {
    const { items } = await importIntoEmptyArchive(
      readFixture(`exports/${fileName}`),
    );
    expect(items).toEqual(EXPORTED_ITEMS);
  },
);

it.each(Object.keys(RESAVED_FILES))(
  "imports an export saved again by %s",
  async (name) => {
    const { items } = await importIntoEmptyArchive(RESAVED_FILES[name]);
    expect(items).toEqual(EXPORTED_ITEMS);
  },
);
