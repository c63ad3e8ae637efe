import {
  CODE_TYPES,
  CONDITIONS,
  distinctTags,
  ITEM_LIMITS,
  ITEM_TYPES,
  STATUSES,
} from "@rafta/core/item";
import { fromCents } from "@rafta/core/money";
import fc from "fast-check";
import { expect, it } from "vitest";
import { escapeCell, unescapeCell } from "../spreadsheetEscape";
import { createTestDevice, importIntoEmptyArchive } from "./support";

/** Fragments that are special to CSV, to spreadsheets or to the importer. */
const SPECIAL_FRAGMENTS = [
  ..."\"',;|=+-@\\/:. \t\n\0\u00a0\ufeff019",
  ...[
    '="',
    ', "',
    "e\u0301",
    "E+12",
    "İı",
    "true",
    "n/a",
    "#N/A",
    "May",
    "title",
    "Total",
    "sep=;",
  ],
];

const anyText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...SPECIAL_FRAGMENTS), maxLength: 6 }),
  fc.string({ unit: "binary", maxLength: 15 }),
);
// The app stores text trimmed and with LF line ends.
const text = anyText
  .map((value) => value.replaceAll("\r", "\n").trim())
  .filter(Boolean);
const line = fc.option(text);
const amount = fc.option(
  fc.integer({ min: 0, max: 99_999_999_999 }).map(fromCents),
);
const releaseDate = fc
  .tuple(
    fc.date({
      min: new Date("1800-01-01"),
      max: new Date("2199-12-31"),
      noInvalidDate: true,
    }),
    fc.constantFrom(4, 7, 10),
  )
  .map(([date, length]) => date.toISOString().slice(0, length));

const item = fc.record({
  id: fc.uuid(),
  type: fc.constantFrom(...ITEM_TYPES),
  status: fc.constantFrom(...STATUSES),
  title: text,
  series: line,
  issueNumber: line,
  volume: fc.option(fc.nat(ITEM_LIMITS.volume)),
  set: line,
  cardNumber: line,
  brand: line,
  publisher: line,
  scale: line,
  releaseDate: fc.option(releaseDate),
  condition: fc.option(fc.constantFrom(...CONDITIONS)),
  grade: line,
  purchasePrice: amount,
  currentValue: amount,
  targetPrice: amount,
  currency: fc.stringMatching(/^[A-Z]{3}$/),
  quantity: fc.integer({ min: 1, max: ITEM_LIMITS.quantity }),
  notes: line,
  tags: fc.array(text.filter((tag) => !tag.includes(";"))).map(distinctTags),
  favorite: fc.boolean(),
  code: line,
  codeType: fc.option(fc.constantFrom(...CODE_TYPES)),
  lookupSource: line,
  photoIds: fc.uniqueArray(fc.uuid(), { maxLength: ITEM_LIMITS.photos }),
});
const items = fc.uniqueArray(item, { minLength: 1, selector: ({ id }) => id });

it.each([
  ["csv", "."],
  ["csv", ","],
  ["json", "."],
])(
  "round-trips arbitrary items through %s with the decimal mark %j",
  async (format, decimalMark) => {
    await fc.assert(
      fc.asyncProperty(items, async (sourceItems) => {
        const source = await createTestDevice(sourceItems);
        const result = await importIntoEmptyArchive(
          await source.exportText(format, decimalMark),
        );
        const expectedItems = source
          .listItems()
          .map((each) => ({ ...each, edits: {} }));
        expect(result.items).toEqual(expectedItems);
      }),
      { seed: 1, numRuns: 120 },
    );
  },
);

it("reverses the spreadsheet escape of any text", () => {
  fc.assert(
    fc.property(anyText, (value) => {
      expect(unescapeCell(escapeCell(value))).toBe(value);
    }),
    { seed: 1, numRuns: 20_000 },
  );
});
