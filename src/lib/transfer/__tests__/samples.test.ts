import { fromCents, toCents } from "@rafta/core/money";
import { describe, expect, it } from "vitest";
import { findDuplicateHeaders } from "..";
import {
  createTestDevice,
  DEFAULT_CURRENCY,
  importIntoEmptyArchive,
  parseFile,
  readFixture,
} from "./support";

const CHOICES = {
  "clz-comics-full": {
    type: "comic",
    editMapping: (mapping) => ({ ...mapping, isTitleFromSeries: true }),
  },
  "clz-comics-short": { type: "comic" },
  libib: { type: "manga" },
  goodreads: { type: "manga" },
  myfigurecollection: { type: "figure" },
  manabox: { type: "card" },
  tcgplayer: { type: "card" },
  "dragon-shield": { type: "card" },
  "turkish-sheet-utf8-bom": {},
};

const readSample = (name) => readFixture(`samples/${name}.csv`);
const importSample = (name) =>
  importIntoEmptyArchive(readSample(name), CHOICES[name]);

function sumPurchasePrices(items) {
  const totals = {};
  for (const { purchasePrice, quantity, currency } of items) {
    if (purchasePrice === null) continue;
    const previousCents = toCents(totals[currency] ?? "0.00");
    totals[currency] = fromCents(
      previousCents + toCents(purchasePrice) * quantity,
    );
  }
  return totals;
}

it.each([
  ["clz-comics-full", 8, 0, 0, 8, { USD: "67.90" }],
  ["clz-comics-short", 8, 0, 0, 8, {}],
  ["libib", 7, 0, 0, 10, { [DEFAULT_CURRENCY]: "102.73" }],
  ["goodreads", 7, 0, 0, 8, {}],
  ["myfigurecollection", 7, 0, 3, 8, { [DEFAULT_CURRENCY]: "402.65" }],
  ["manabox", 8, 0, 0, 15, { USD: "1254.86", EUR: "12.80" }],
  ["tcgplayer", 7, 0, 0, 14, {}],
  ["dragon-shield", 7, 0, 0, 14, { [DEFAULT_CURRENCY]: "84.80" }],
  ["turkish-sheet-utf8-bom", 10, 1, 2, 16, { TRY: "6161.90" }],
])(
  "%s adds %i, skips %i, wishes for %i, and totals %i copies at %o",
  async (name, addedCount, skippedCount, wishlistCount, copyCount, totals) => {
    const { items, skipped } = await importSample(name);
    expect(items).toHaveLength(addedCount);
    expect(skipped).toHaveLength(skippedCount);
    expect(items.filter(({ status }) => status === "wishlist")).toHaveLength(
      wishlistCount,
    );
    expect(items.reduce((sum, { quantity }) => sum + quantity, 0)).toBe(
      copyCount,
    );
    expect(sumPurchasePrices(items)).toEqual(totals);
  },
);

/** Keyed by the item's 1-based position in the file. */
const EXPECTED_FIELDS = {
  "clz-comics-full": {
    1: { grade: "6.0 Fine", condition: "good", releaseDate: "1984-04" },
    2: {
      code: "07148609314504",
      condition: "very_good",
      notes: 'The "Last" Witness',
    },
    3: {
      title: "Saga #7A",
      series: "Saga",
      issueNumber: "7A",
      publisher: "Image Comics",
      releaseDate: "2012-11-07",
      currentValue: "30.00",
      condition: "near_mint",
    },
    4: { grade: "NG - No Grade", condition: null },
    5: { releaseDate: "1987", purchasePrice: null },
    6: { code: "978177959041152499", issueNumber: "TP" },
    8: { issueNumber: "½-A" },
  },
  "clz-comics-short": {
    1: { title: "300 #1" },
    5: { title: "Persepolis" },
    6: { currentValue: "1250.00" },
    7: { issueNumber: "23.2" },
  },
  libib: {
    1: { tags: ["shonen", "fantasy"], releaseDate: "2005-05-03" },
    2: { status: "owned" },
    3: { quantity: 2, notes: "Second copy still sealed" },
    4: { code: "9781421593623", codeType: "isbn" },
  },
  goodreads: {
    1: {
      code: "9781593095116",
      releaseDate: "2003",
      tags: ["manga", "seinen"],
    },
    2: { quantity: 1 },
    4: { notes: "One copy has a bent corner" },
    6: { code: null, releaseDate: null },
  },
  myfigurecollection: {
    1: { purchasePrice: "142.50", scale: "1/7", code: "4560228291018" },
    2: { releaseDate: "2023-06", notes: 'One boxed; one on the "top" shelf' },
    5: { status: "wishlist", purchasePrice: "165.00" },
    7: { purchasePrice: null },
  },
  manabox: {
    1: { purchasePrice: "0.50", set: "Seventh Edition", code: null },
    5: { currency: "EUR" },
    7: { cardNumber: "134s" },
  },
  tcgplayer: {
    3: { title: "Sheoldred, the Apocalypse (Showcase)", code: null },
    5: { cardNumber: "CON-15" },
  },
  "dragon-shield": {
    1: {
      title: "Counterspell",
      quantity: 4,
      currentValue: "1.75",
      releaseDate: null,
    },
  },
  "turkish-sheet-utf8-bom": {
    1: {
      title: "Zagor - Bataklığın Sırrı",
      type: "comic",
      issueNumber: "45",
      publisher: "Örnek Yayınları",
      releaseDate: "2019-04-03",
      tags: ["fumetti", "macera"],
    },
    3: { type: "manga", volume: 1, issueNumber: null, code: "9786259903019" },
    4: {
      title: "Ölüm Defteri 2",
      code: null,
      notes: 'Arka kapakta "2. baskı" yazıyor\nBarkod: 9,78606E+12',
    },
    5: {
      type: "figure",
      currentValue: "5500.00",
      brand: "Kotobukiya",
      publisher: null,
    },
    6: { type: "card", cardNumber: "025/165" },
    7: { type: "model_car", purchasePrice: "1250.00", scale: "1/43" },
  },
};

describe.each(Object.entries(EXPECTED_FIELDS))("%s", (name, expectedItems) => {
  it.each(Object.entries(expectedItems))(
    "item %s has %j",
    async (position, expected) => {
      const { items } = await importSample(name);
      expect(items[position - 1]).toMatchObject(expected);
    },
  );

  it("adds nothing when imported a second time", async () => {
    const device = await createTestDevice();
    const first = await device.importFile(readSample(name), CHOICES[name]);
    await device.importFile(readSample(name), CHOICES[name]);
    expect(device.listItems()).toHaveLength(first.addedCount);
  });

  it("has no ambiguous price or date column", async () => {
    expect((await importSample(name)).plan.ambiguities).toEqual([]);
  });
});

it.each([
  ["manabox", "near_mint good mint very_good good poor fair near_mint"],
  ["tcgplayer", "near_mint very_good near_mint good near_mint fair poor"],
  ["dragon-shield", "near_mint mint very_good good good fair poor"],
  [
    "turkish-sheet-utf8-bom",
    "very_good good near_mint fair mint near_mint very_good poor",
  ],
])("%s has the conditions %s", async (name, expected) => {
  const { items } = await importSample(name);
  expect(items.flatMap(({ condition }) => condition ?? [])).toEqual(
    expected.split(" "),
  );
});

it("asks which of MyFigureCollection's two Price columns to use", async () => {
  const { table, mapping } = await importSample("myfigurecollection");
  expect(findDuplicateHeaders(table, mapping)).toEqual([
    { field: "purchasePrice", selectedIndex: 14, columnIndexes: [5, 14] },
  ]);
});

it("skips the Turkish sheet's totals row for its missing title", async () => {
  const { skipped } = await importSample("turkish-sheet-utf8-bom");
  expect(skipped).toMatchObject([{ reason: "missingTitle", rowNumber: 14 }]);
});

it("rejects the Windows-1254 sheet as not UTF-8", async () => {
  await expect(
    parseFile(readSample("turkish-sheet-windows-1254")),
  ).rejects.toMatchObject({ code: "notUtf8" });
});
