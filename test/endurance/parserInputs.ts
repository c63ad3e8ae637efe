import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import {
  codeKey,
  comicAddOn,
  formatCode,
  makerPrefix,
  readCode,
} from "@rafta/core/codes";
import { parseCalendarDate } from "@rafta/core/dates";
import { itemFieldsSchema } from "@rafta/core/item";
import { parseAmount } from "@rafta/core/money";
import { parseRun, RUN_LIMIT } from "@rafta/core/numbering";
import { itemSchema } from "@rafta/core/records";
import fc from "fast-check";
import { openArchive } from "@/lib/archive";
import {
  ImportFileError,
  planImport,
  proposeMapping,
  readTable,
} from "@/lib/transfer";
import { memoryStorage } from "../standIns/memoryStorage";
import { fuzzTarget, mutateText, mutateValue } from "./support/fuzz";

const FIXTURE_DIRECTORY = new URL(
  "../../src/lib/transfer/__tests__/fixtures/",
  import.meta.url,
);
const fieldSchemas = itemFieldsSchema.shape;

await fuzzTarget(
  "code",
  mutateText([
    "0-7434-1926-X",
    "ISBN 978-0-7434-1926-0",
    "9791032705728",
    "96385074",
    "761941349190 00211",
    "9780306406157 51999",
    "HW-2019-FYB72",
  ]),
  (text) => {
    const { kind, code } = readCode(text);
    assert.equal(codeKey(code), codeKey(text));
    assert.equal(codeKey(formatCode(code)), codeKey(text));
    comicAddOn(code);
    makerPrefix(code);
    return kind;
  },
);

await fuzzTarget(
  "money",
  fc.tuple(
    mutateText([
      "19,99",
      "$1,234.56",
      "₺1.234,56",
      "1 234,56 TL",
      "1.250",
      "0",
    ]),
    fc.constantFrom(".", ","),
  ),
  ([text, decimalMark]) => {
    const result = parseAmount(text, { decimalMark });
    if (!result.ok) return result.problem;
    fieldSchemas.purchasePrice.parse(result.amount);
    fieldSchemas.currency.nullable().parse(result.currency);
    return "value";
  },
);

await fuzzTarget(
  "date",
  fc.tuple(
    mutateText([
      "1993",
      "1993-05",
      "2021-04-01",
      "May 1993",
      "12 Mayıs 1993",
      "29.02.2024",
      "5/12/1993",
    ]),
    fc.constantFrom(undefined, "dayFirst", "monthFirst"),
  ),
  ([text, order]) => {
    const result = parseCalendarDate(text, { order });
    if (!result.ok) return result.problem;
    fieldSchemas.releaseDate.parse(result.date);
    return "value";
  },
);

await fuzzTarget(
  "range",
  mutateText([
    "1-20",
    "1-5, 7, 9-12",
    "025/165-030/165",
    "13a; ½; -1",
    "#1..3",
  ]),
  (text) => {
    const result = parseRun(text);
    if (!result.ok) return result.problem;
    assert.ok(result.numbers.length <= RUN_LIMIT);
    for (const number of result.numbers) fieldSchemas.issueNumber.parse(number);
    return "value";
  },
);

function readFixtures(extension: string): string[] {
  return readdirSync(FIXTURE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(extension))
    .map((path) => readFileSync(new URL(path, FIXTURE_DIRECTORY), "utf8"));
}

const csvExamples = readFixtures(".csv").map((text) =>
  text.split("\n", 3).join("\n"),
);
const jsonExport = JSON.parse(readFixtures(".json")[0]!);
const jsonExample = { ...jsonExport, items: jsonExport.items.slice(0, 1) };
const storage = memoryStorage();
const importContext = {
  archive: await openArchive({
    storage,
    name: "local",
    deviceId: "fuzz",
    language: "en",
  }),
  storage,
  photoFileNames: new Set<string>(),
  language: "en" as const,
};

await fuzzTarget(
  "file",
  fc.oneof(
    mutateText(csvExamples).map((text) => ({ name: "list.csv", text })),
    fc
      .oneof(
        mutateText([JSON.stringify(jsonExample)]),
        mutateValue(jsonExample).map((value) => JSON.stringify(value) ?? ""),
      )
      .map((text) => ({ name: "list.json", text })),
  ),
  async ({ name, text }) => {
    try {
      const readBytes = async () => new TextEncoder().encode(text);
      const table = await readTable({ name, readBytes });
      const mapping = { ...proposeMapping(table, "USD"), defaultType: "comic" };
      const { rows, validCount } = await planImport(
        importContext,
        table,
        mapping,
      );
      for (const { item, skip } of rows) {
        if (item) itemSchema.parse(item);
        else assert.ok(skip?.reason);
      }
      return validCount > 0 ? "items" : "skipped rows";
    } catch (error) {
      if (error instanceof ImportFileError) return error.code;
      throw error;
    }
  },
);
