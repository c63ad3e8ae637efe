import { describe, expect, test } from "vitest";
import {
  createArchive,
  createItems,
  listTitles,
  openTestArchive,
  OWNED,
} from "./support";

const toItems = (titles) => titles.map((title) => ({ title }));

describe("title order", () => {
  test.each([
    ["100, 13a, 2, 13, 10, 1", "1, 2, 10, 13, 13a, 100"],
    ["1.5, ½, -1, 0, 1", "-1, 0, ½, 1, 1.5"],
  ])("issues %s sort as %s", async (issues, expected) => {
    const toTitles = (list) => list.split(", ").map((each) => `Saga #${each}`);
    const { archive } = await createArchive(toItems(toTitles(issues)));
    expect(listTitles(archive)).toEqual(toTitles(expected));
  });

  test("equal titles sort by number", async () => {
    const { archive, ids } = await createArchive([
      { title: "Saga", issueNumber: "10" },
      { title: "Saga", issueNumber: "2" },
    ]);
    expect(archive.findItems(OWNED).getIds()).toEqual([ids[1], ids[0]]);
  });

  const TITLES = ["Zagor", "Çizgi", "Conan", "Ölüm", "Orman"];

  test("it follows the language as soon as that changes", async () => {
    const { archive } = await createArchive(toItems(TITLES));
    expect(listTitles(archive).join()).toBe("Çizgi,Conan,Ölüm,Orman,Zagor");
    archive.setLanguage("tr");
    expect(listTitles(archive).join()).toBe("Conan,Çizgi,Orman,Ölüm,Zagor");
  });

  test("a change of language raises the revision and notifies", async () => {
    const { archive } = await createArchive(toItems(TITLES));
    const previousRevision = archive.getRevision();
    const notification = new Promise((resolve) => archive.subscribe(resolve));
    archive.setLanguage("tr");
    await notification;
    expect(archive.getRevision()).toBeGreaterThan(previousRevision);
  });

  test("an order stored in English is not used in Turkish", async () => {
    const { storage } = await createArchive([
      ...toItems(["Çizgi", "Conan"]),
      ...Array(100).fill({}),
    ]);
    const archive = await openTestArchive(storage, { language: "tr" });
    expect(listTitles(archive).slice(0, 2)).toEqual(["Conan", "Çizgi"]);
  });
});

describe("other orders", () => {
  test.each([
    [false, ["$0", "$9", "$10", "€5", "₺1", "₺700", "none"]],
    [true, ["$10", "$9", "$0", "€5", "₺700", "₺1", "none"]],
  ])(
    "prices sort per currency, home first, unpriced last (descending: %s)",
    async (descending, expected) => {
      const { archive } = await createArchive([
        { title: "none" },
        { title: "₺700", currency: "TRY", currentValue: "700.00" },
        { title: "$10", purchasePrice: "10.00" },
        { title: "$0", purchasePrice: "99.00", currentValue: "0.00" },
        { title: "€5", currency: "EUR", currentValue: "5.00" },
        { title: "$9", currentValue: "9.00" },
        { title: "₺1", currency: "TRY", currentValue: "1.00" },
      ]);
      const query = { sort: { by: "price", descending }, homeCurrency: "USD" };
      expect(listTitles(archive, query)).toEqual(expected);
    },
  );

  test.each([
    [false, ["1993", "1993-05", "1993-05-12", "2001", "none"]],
    [true, ["2001", "1993-05-12", "1993-05", "1993", "none"]],
  ])(
    "undated items sort last (descending: %s)",
    async (descending, expected) => {
      const { archive } = await createArchive(
        ["1993-05", null, "2001", "1993", "1993-05-12"].map((releaseDate) => ({
          title: releaseDate ?? "none",
          releaseDate,
        })),
      );
      const sort = { by: "released", descending };
      expect(listTitles(archive, { sort })).toEqual(expected);
    },
  );

  test("an edit does not move an item in the order of addition", async () => {
    let time = 1000;
    const { archive, ids } = await createArchive(toItems(["B", "C", "A"]), {
      now: () => time++,
    });
    await archive.updateItems([ids[0]], () => ({ favorite: true }));
    const sort = { by: "added", descending: true };
    expect(listTitles(archive, { sort })).toEqual(["A", "C", "B"]);
  });
});

describe("filters", () => {
  const ITEMS = [
    { title: "A", type: "manga", condition: "mint", currentValue: "5.00" },
    { title: "B", favorite: true, tags: ["İlk", "kar"], currentValue: "9.00" },
    { title: "C", tags: ["ilk", "kâr"], condition: "good" },
    { title: "D", type: "card", currency: "TRY", currentValue: "5.00" },
    { title: "E", status: "wishlist", tags: ["ilk"] },
  ];

  test.each([
    [{}, "ABCD"],
    [{ types: [], conditions: [], tags: [], favorite: false }, "ABCD"],
    [{ status: "wishlist" }, "E"],
    [{ types: ["manga", "card"] }, "AD"],
    [{ conditions: ["mint", "good"] }, "AC"],
    [{ favorite: true }, "B"],
    [{ tags: ["ILK"] }, "BC"],
    [{ tags: ["ilk", "kâr"] }, "C"],
    [{ tags: ["il"] }, ""],
    [{ price: { currency: "USD", min: "5.00", max: "9.00" } }, "AB"],
    [{ price: { currency: "USD", min: null, max: "8.99" } }, "A"],
    [{ price: { currency: "USD", min: null, max: null } }, "ABCD"],
    [{ types: ["comic"], tags: ["ilk"], text: "c" }, "C"],
  ])("%j selects %s", async (query, expected) => {
    const { archive } = await createArchive(ITEMS);
    expect(listTitles(archive, query).join("")).toBe(expected);
  });
});

describe("totals", () => {
  async function getDollarTotal(items) {
    const { archive } = await createArchive(items);
    return archive.getSummary().byCurrency.USD.value;
  }

  test("a current value of zero overrides the purchase price", async () => {
    const items = [{ currentValue: "0.00", purchasePrice: "10.00" }];
    expect(await getDollarTotal(items)).toBe("0.00");
  });

  test("0.10 × 3 plus 0.20 is exactly 0.50", async () => {
    const items = [
      { currentValue: "0.10", quantity: 3 },
      { currentValue: "0.20" },
    ];
    expect(await getDollarTotal(items)).toBe("0.50");
  });

  test("a sum beyond the safe integers is exact", async () => {
    const fields = { currentValue: "999999999.99", quantity: 9999 };
    expect(await getDollarTotal(createItems(101, fields))).toBe(
      "1009898999989901.01",
    );
  });

  test("quantity multiplies the total and every subtotal", async () => {
    const { archive } = await createArchive([
      { currentValue: "10.00", quantity: 3, condition: "mint" },
    ]);
    const summary = archive.getSummary();
    const values = [
      summary,
      summary.byType.comic,
      summary.byCondition.mint,
      archive.findItems(OWNED).getTotals(),
      archive.findItems({ ...OWNED, text: "item" }).getTotals(),
    ].map(({ byCurrency }) => byCurrency.USD.value);
    expect(values).toEqual(Array(5).fill("30.00"));
  });

  test("the summary separates currencies and omits the wishlist", async () => {
    const { archive } = await createArchive([
      { currentValue: "10.00", quantity: 2 },
      { purchasePrice: "5.00" },
      {},
      { currency: "TRY", currentValue: "7.00" },
      { status: "wishlist", currentValue: "100.00" },
    ]);
    expect(archive.getSummary()).toMatchObject({
      count: 4,
      byCurrency: {
        USD: { count: 3, value: "25.00", atPurchasePrice: 1, unpriced: 1 },
        TRY: { count: 1, value: "7.00", atPurchasePrice: 0, unpriced: 0 },
      },
    });
  });

  test("the wishlist adds up target prices", async () => {
    const { archive } = await createArchive([
      { status: "wishlist", currentValue: "100.00", targetPrice: "8.00" },
    ]);
    const totals = archive.findItems({ status: "wishlist" }).getTotals();
    expect(totals.byCurrency.USD.value).toBe("8.00");
  });
});
