import { randomUUID } from "node:crypto";
import { blankItem } from "@rafta/core/item";
import { beforeEach, describe, expect, it } from "vitest";
import { openArchive } from "@/lib/archive";
import { memoryStorage } from "../../../../test/standIns/memoryStorage";
import { getDismissalKeys } from "../_lib/dismissals";
import { listRecommendations, listTopTags } from "../_lib/listRecommendations";

const SUGGESTION = {
  id: "tale-1",
  title: "Sword Tale Vol. 1",
  type: "manga",
  series: "Sword Tale",
  number: "1",
  maker: "Example Press",
  code: "9780306406157",
  tag: "fantasy",
};
let archive;

function addItems(...items) {
  return archive.saveRecords({
    items: items.map((fields) => ({
      ...blankItem("comic", "USD"),
      id: randomUUID(),
      title: "Untitled",
      ...fields,
    })),
  });
}

function createIssue(issueNumber, fields = {}) {
  return { series: "Saga", issueNumber, ...fields };
}

function getRecommendations(options = {}) {
  return listRecommendations(archive, {
    suggestions: [],
    dismissedKeys: [],
    language: "en",
    currency: "TRY",
    seriesLimit: 10,
    ...options,
  });
}

function getTitles(options = {}) {
  const { bySeries, byTag } = getRecommendations(options);
  return [...bySeries, ...byTag].map(({ item }) => item.title);
}

beforeEach(async () => {
  archive = await openArchive({
    storage: memoryStorage(),
    name: "local",
    deviceId: "a",
    language: "en",
  });
});

describe("series recommendations", () => {
  it("creates a wishlist item for the next issue", async () => {
    await addItems(createIssue("7", { publisher: "Image" }));
    expect(getRecommendations().bySeries).toMatchObject([
      {
        reason: { kind: "nextIssue", name: "Saga" },
        item: {
          title: "Saga #8",
          status: "wishlist",
          series: "Saga",
          issueNumber: "8",
          publisher: "Image",
          currency: "TRY",
        },
      },
    ]);
  });

  it("titles the next volume in the app's language", async () => {
    await addItems({ type: "manga", series: "Berserk", volume: 3 });
    expect(getTitles({ language: "tr" })).toEqual(["Berserk Cilt 4"]);
  });

  it.each([
    [["1", "10", "9"], ["Saga #11"]],
    [["007"], ["Saga #008"]],
    [["12", "13a"], ["Saga #14"]],
    [["3-4"], ["Saga #5"]],
    [["1", "1.5"], ["Saga #2"]],
    [["3", "Annual 9"], ["Saga #4"]],
    [["TP", null], []],
  ])("follows the issues %j with %j", async (numbers, expected) => {
    await addItems(...numbers.map((number) => createIssue(number)));
    expect(getTitles()).toEqual(expected);
  });

  it("ignores a series that is only on the wishlist", async () => {
    await addItems(createIssue("1", { status: "wishlist" }));
    expect(getTitles()).toEqual([]);
  });

  it("ignores card sets", async () => {
    await addItems({ type: "card", set: "Core", cardNumber: "045" });
    expect(getTitles()).toEqual([]);
  });

  it.each([
    [
      "is on the wishlist",
      createIssue("08", { status: "wishlist", publisher: "Image" }),
    ],
    [
      "is on the wishlist without a publisher",
      createIssue("8", { status: "wishlist" }),
    ],
    ["is owned with only a title", { title: "saga #8" }],
  ])("omits a next issue that %s", async (_, fields) => {
    await addItems(createIssue("7", { publisher: "Image" }), fields);
    expect(getTitles()).toEqual([]);
  });

  it("treats each publisher's edition as a separate series", async () => {
    await addItems(
      createIssue("7", { publisher: "Image" }),
      createIssue("8", { publisher: "Marmara" }),
    );
    expect(getTitles().sort()).toEqual(["Saga #8", "Saga #9"]);
  });

  it("omits a volume above the maximum", async () => {
    await addItems({ type: "manga", series: "Berserk", volume: 99_999 });
    expect(getTitles()).toEqual([]);
  });

  it.each([
    [2, true],
    [3, false],
  ])(
    "with three series and a limit of %i, hasMoreSeries is %s",
    async (seriesLimit, expected) => {
      await addItems(
        ...["A", "B", "C"].map((series) => createIssue("1", { series })),
      );
      const { bySeries, hasMoreSeries } = getRecommendations({ seriesLimit });
      expect(bySeries).toHaveLength(seriesLimit);
      expect(hasMoreSeries).toBe(expected);
    },
  );
});

describe("tag recommendations", () => {
  const suggestions = [SUGGESTION];

  it("maps a suggestion to the fields of its type", () => {
    expect(getRecommendations({ suggestions }).byTag).toMatchObject([
      {
        reason: { kind: "tag", name: "fantasy" },
        item: {
          status: "wishlist",
          series: "Sword Tale",
          volume: 1,
          publisher: "Example Press",
          code: "9780306406157",
          codeType: "isbn",
        },
      },
    ]);
  });

  it.each([
    ["title", { title: "SWORD TALE VOL. 1" }],
    ["ISBN-10", { code: "0306406152", status: "wishlist" }],
    [
      "series and number",
      { series: "sword tale", volume: 1, status: "wishlist" },
    ],
  ])("omits a suggestion that matches an item by %s", async (_, fields) => {
    await addItems({ type: "manga", ...fields });
    expect(getTitles({ suggestions })).toEqual([]);
  });

  it("omits a suggestion that duplicates a series recommendation", async () => {
    await addItems({ type: "manga", series: "Sword Tale", volume: 0 });
    expect(getTitles({ suggestions })).toEqual(["Sword Tale Vol. 1"]);
  });
});

describe("dismissal", () => {
  async function dismissNextIssue() {
    await addItems(createIssue("7"));
    return getRecommendations().bySeries.flatMap(getDismissalKeys);
  }

  it("survives a language change", async () => {
    await addItems({ type: "manga", series: "Berserk", volume: 3 });
    const dismissedKeys =
      getRecommendations().bySeries.flatMap(getDismissalKeys);
    expect(getTitles({ dismissedKeys, language: "tr" })).toEqual([]);
  });

  it("survives an edit of the publisher", async () => {
    const dismissedKeys = await dismissNextIssue();
    const ids = archive.findItems({ status: "owned" }).getIds();
    await archive.updateItems(ids, () => ({ publisher: "Image" }));
    expect(getTitles({ dismissedKeys })).toEqual([]);
  });

  it("does not hide later issues", async () => {
    const dismissedKeys = await dismissNextIssue();
    await addItems(createIssue("8"));
    expect(getTitles({ dismissedKeys })).toEqual(["Saga #9"]);
  });

  it("hides a dismissed suggestion when it becomes the next volume", async () => {
    const dismissedKeys = getRecommendations({
      suggestions: [SUGGESTION],
    }).byTag.flatMap(getDismissalKeys);
    await addItems({ type: "manga", series: "Sword Tale", volume: 0 });
    expect(getTitles({ dismissedKeys })).toEqual([]);
  });
});

it("lists the three most used tags", async () => {
  await addItems(
    { tags: ["a", "b", "c", "d"] },
    { tags: ["b", "c", "d"] },
    { tags: ["c", "d"] },
    { tags: ["d"] },
  );
  expect(listTopTags(archive)).toEqual(["d", "c", "b"]);
});
