import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createArchive, createId, openTestArchive, OWNED } from "./support";

const getTitles = (items) => items.map(({ title }) => title);

describe("series", () => {
  const createIssue = (issueNumber, fields = {}) => ({
    title: `Zagor ${issueNumber}`,
    series: "Zagor",
    publisher: "Lal",
    issueNumber,
    ...fields,
  });
  const ITEMS = [
    { title: "One-shot" },
    createIssue("10", { title: "A late issue", favorite: true }),
    createIssue("2"),
    createIssue("3", { series: "ZAGOR", status: "wishlist" }),
    createIssue("1", { publisher: "Tay" }),
    createIssue("1", { series: "Conan" }),
  ];
  const LAL_ZAGOR = { type: "comic", name: "Zagor", maker: "Lal" } as const;

  test("groups are in name order, per publisher, with loose items last", async () => {
    const { archive } = await createArchive(ITEMS);
    const groups = archive.findSeriesGroups(OWNED).slice(0, 10);
    expect(groups.map(({ series }) => series)).toEqual([
      { ...LAL_ZAGOR, name: "Conan" },
      LAL_ZAGOR,
      { ...LAL_ZAGOR, maker: "Tay" },
      null,
    ]);
  });

  test("a group lists its items in number order", async () => {
    const { archive } = await createArchive(ITEMS);
    const [group] = archive.findSeriesGroups(OWNED).slice(1, 2);
    expect(getTitles(group.items.slice(0, 10))).toEqual([
      "Zagor 2",
      "A late issue",
    ]);
  });

  test("a filter narrows a group's items but not its numbers", async () => {
    const { archive } = await createArchive(ITEMS);
    const groups = archive.findSeriesGroups({ ...OWNED, favorite: true });
    const [group] = groups.slice(0, 1);
    expect([groups.length, group.items.length]).toEqual([1, 1]);
    expect(group.listNumbers("owned").sort()).toEqual(["10", "2"]);
    expect(group.listNumbers("wishlist")).toEqual(["3"]);
  });

  test("a series holds owned and wishlist items of any letter case", async () => {
    const { archive } = await createArchive(ITEMS);
    expect(getTitles(archive.findItemsInSeries(LAL_ZAGOR)).sort()).toEqual([
      "A late issue",
      "Zagor 2",
      "Zagor 3",
    ]);
  });

  test("an edited item leaves its former series", async () => {
    const { archive, ids } = await createArchive([createIssue("1")]);
    expect(archive.findItemsInSeries(LAL_ZAGOR)).toHaveLength(1);
    await archive.updateItems(ids, () => ({ publisher: "Tay" }));
    expect(archive.findItemsInSeries(LAL_ZAGOR)).toEqual([]);
  });

  test("a name finds one series per maker, largest first", async () => {
    const { archive } = await createArchive(ITEMS);
    expect(archive.findSeriesByName("comic", "zagor")).toEqual([
      LAL_ZAGOR,
      { ...LAL_ZAGOR, maker: "Tay" },
    ]);
    expect(archive.findSeriesByName("manga", "zagor")).toEqual([]);
  });
});

describe("codes and titles", () => {
  test("every spelling of a product's code finds it", async () => {
    const { archive } = await createArchive([
      { title: "Book", code: "074341926X" },
      { title: "Comic", code: "76194134919000211", status: "wishlist" },
      { title: "No code" },
    ]);
    const findTitles = (code) => getTitles(archive.findItemsByProduct(code));
    expect(findTitles("978-0-7434-1926-0")).toEqual(["Book"]);
    expect(findTitles("0761941349190")).toEqual(["Comic"]);
    expect(findTitles("")).toEqual([]);
  });

  test("a product range is inclusive and in key order", async () => {
    const { archive } = await createArchive(
      ["d", "b", "a", "c", "e"].map((code) => ({ title: code, code })),
    );
    const listing = archive.findItemsInProductRange("b", "d");
    expect(getTitles(listing.slice(0, 10))).toEqual(["b", "c", "d"]);
  });

  test.each(["en", "tr"])(
    "a title lookup ignores case only, in %s",
    async (language) => {
      const titles = ["IRON Man", "iron man", "Iron-Man", "Iron Man 2"];
      const { archive } = await createArchive(
        titles.map((title) => ({ title })),
        { language },
      );
      expect(getTitles(archive.findItemsByTitle("Iron Man")).sort()).toEqual([
        "IRON Man",
        "iron man",
      ]);
    },
  );

  test("a deleted item is not found by code", async () => {
    const { archive, ids } = await createArchive([{ code: "96385074" }]);
    await archive.deleteRecords("item", ids);
    expect(archive.findItemsByProduct("96385074")).toEqual([]);
  });
});

describe("used values", () => {
  const ITEMS = [
    { publisher: "Marvel", tags: ["vintage", "kar"] },
    { publisher: "Marmara Çizgi", tags: ["VINTAGE", "kâr"] },
    { publisher: "Marmara Çizgi", tags: ["vintage"], status: "wishlist" },
    { publisher: "VIZ", type: "manga", tags: ["kar"] },
  ];

  test("tags merge by case, not by accent, most used first", async () => {
    const { archive } = await createArchive(ITEMS);
    expect(archive.listUsedValues("tags")).toEqual([
      { value: "vintage", count: 3 },
      { value: "kar", count: 2 },
      { value: "kâr", count: 1 },
    ]);
  });

  test.each([
    ["publisher", { typed: "mar" }, ["Marmara Çizgi", "Marvel"]],
    ["publisher", { typed: "ciz" }, ["Marmara Çizgi"]],
    ["publisher", { typed: "mar", limit: 1 }, ["Marmara Çizgi"]],
    ["publisher", { type: "manga" }, ["VIZ"]],
    ["tags", { type: "manga" }, ["kar"]],
  ])("%s with %j suggests %j", async (field, options, expected) => {
    const { archive } = await createArchive(ITEMS);
    const usedValues = archive.listUsedValues(field, options);
    expect(usedValues.map(({ value }) => value)).toEqual(expected);
  });

  test("edits before and after the index warm-up are both counted", async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const { storage, ids } = await createArchive(
      Array(2000).fill({ tags: ["old"] }),
    );
    const archive = await openTestArchive(storage);
    await archive.updateItems([ids[0]], () => ({ tags: ["new"] }));
    await vi.runAllTimersAsync();
    await archive.updateItems([ids[1]], () => ({ tags: ["new"] }));
    expect(archive.listUsedValues("tags")).toEqual([
      { value: "old", count: 1998 },
      { value: "new", count: 2 },
    ]);
  });

  test("a field that the item's type hides is not suggested", async () => {
    const { archive } = await createArchive([{ type: "card", series: "Saga" }]);
    expect(archive.listUsedValues("series")).toEqual([]);
  });
});

test("items with photos include deleted ones, but not purged ones", async () => {
  const photoIds = [createId(100), createId(101)];
  const { archive, ids } = await createArchive([
    { photoIds },
    { photoIds },
    { photoIds },
    {},
  ]);
  await archive.deleteRecords("item", [ids[0], ids[1]]);
  await archive.purgeItems([ids[0]]);
  expect(await archive.listItemsWithPhotos()).toEqual([
    { id: ids[1], photoIds },
    { id: ids[2], photoIds },
  ]);
});
