import { withCheckDigit } from "@rafta/core/codes";
import { describe, expect, test } from "vitest";
import { inferFromShelf } from "..";
import prefixesByMaker from "../makers.json";
import { createArchive, createComic, createManga } from "./fixtures/archive";

async function inferFields(items, code, type, language = "en") {
  return inferFromShelf(await createArchive(items), code, type, language);
}

describe("comics", () => {
  const UPC = "761941349190";
  const ownedIssue = createComic("Metal", "2", `${UPC}00211`, {
    publisher: "DC",
  });

  test("another issue of an owned series gets a title, series, issue and publisher", async () => {
    expect(await inferFields([ownedIssue], `${UPC}00311`, "comic")).toEqual({
      card: {
        title: "Metal #3",
        series: "Metal",
        issueNumber: "3",
        publisher: "DC",
      },
      chips: [],
    });
  });

  test.each(["", "03", "99911"])(
    "with the add-on %j, the series is offered and no issue",
    async (addOn) => {
      expect(await inferFields([ownedIssue], UPC + addOn, "comic")).toEqual({
        card: { series: "Metal", publisher: "DC" },
        chips: [],
      });
    },
  );

  test("issue 001 is only a chip", async () => {
    const { card, chips } = await inferFields(
      [ownedIssue],
      `${UPC}00111`,
      "comic",
    );
    expect(card).toEqual({ series: "Metal", publisher: "DC" });
    expect(chips).toEqual([{ field: "issueNumber", value: "1" }]);
  });

  test("series that disagree are chips", async () => {
    const items = [
      ownedIssue,
      createComic("Metal", "3", UPC),
      createComic("Annual", "1", UPC),
    ];
    const { card, chips } = await inferFields(items, UPC, "comic");
    expect(card).toEqual({ publisher: "DC" });
    expect(chips.map(({ value }) => value)).toEqual(["Metal", "Annual"]);
  });

  test.each(["0714860246107", "071486024613"])(
    "%s finds a newsstand code that was stored without its check digit",
    async (code) => {
      const items = [createComic("Uncanny X-Men", "157", "0714860246105")];
      expect((await inferFields(items, code, "comic")).card).toEqual({
        series: "Uncanny X-Men",
        publisher: "Marvel Comics",
      });
    },
  );

  test("an add-on gives a number only for a comic", async () => {
    expect(
      (await inferFields([], "02701100695102601", "manga")).card,
    ).toBeNull();
  });
});

describe("books", () => {
  const createIsbn = (serial) => withCheckDigit(`9786257590${serial}`);

  test("a volume between two with equal ISBN and volume gaps is inferred", async () => {
    const items = [
      createManga("Naruto", 2, createIsbn(32)),
      createManga("Naruto", 6, createIsbn(36)),
    ];
    expect(
      (await inferFields(items, createIsbn(35), "manga", "tr")).card,
    ).toEqual({
      title: "Naruto Cilt 5",
      series: "Naruto",
      volume: 5,
      publisher: "Gerekli Şeyler",
    });
  });

  test("other near ISBNs give chips, the nearest first", async () => {
    const items = [
      createManga("Far", 1, createIsbn(20)),
      createManga("Naruto", 2, createIsbn(31)),
      createManga("Naruto", 3, createIsbn(32)),
      createManga("Bleach", 7, createIsbn(36)),
    ];
    const { card, chips } = await inferFields(items, createIsbn(35), "manga");
    expect(card).toEqual({ publisher: "Gerekli Şeyler" });
    expect(chips.map(({ value }) => value)).toEqual(["Bleach", "Naruto"]);
  });

  test("an owned ISBN gives the fields of the owned item", async () => {
    const items = [createManga("Naruto", 2, "074341926X", { title: "Signed" })];
    expect((await inferFields(items, "9780743419260", "manga")).card).toEqual({
      title: "Signed",
      series: "Naruto",
      volume: 2,
    });
  });

  test("the publisher is that of the items under the true registrant", async () => {
    const items = [
      createManga("A", 1, createIsbn(11), { publisher: "GŞ" }),
      createManga("B", 1, createIsbn(12), { publisher: "GŞ" }),
      ...[11, 12, 13].map((serial) =>
        createManga("D", 1, withCheckDigit(`9786257591${serial}`), {
          publisher: "Next door",
        }),
      ),
    ];
    expect((await inferFields(items, createIsbn(90), "manga")).card).toEqual({
      publisher: "GŞ",
    });
  });
});

describe("makers", () => {
  test.each([
    ["889698514842", "figure", { brand: "Funko" }],
    ["027084120134", "model_car", { brand: "Mattel" }],
    ["196214157422", "card", null],
    ["4006381333931", "figure", null],
    ["HW-2019-FYB72", "model_car", null],
  ])("with an empty archive, %s on a %s gives %j", async (code, type, card) => {
    expect(await inferFields([], code, type)).toEqual({ card, chips: [] });
  });

  test("an assortment's code gives the brand of owned items and no title", async () => {
    const code = "027084120134";
    const car = { type: "model_car", title: "McLaren F1", code };
    const items = [{ ...car, brand: "Hot Wheels", series: "Mainline" }];
    expect(await inferFields(items, code, "model_car")).toEqual({
      card: { brand: "Hot Wheels" },
      chips: [{ field: "series", value: "Mainline" }],
    });
  });

  const createCars = (brands) =>
    brands.map((brand, index) => ({
      type: "model_car",
      title: "Car",
      brand,
      code: withCheckDigit(`887961${10_000 + index}`),
    }));

  test("brands that share a prefix are chips, the most frequent first", async () => {
    const items = createCars(["Matchbox", "Hot Wheels", "Hot Wheels"]);
    expect(await inferFields(items, "887961189599", "model_car")).toEqual({
      card: null,
      chips: [
        { field: "brand", value: "Hot Wheels" },
        { field: "brand", value: "Matchbox" },
      ],
    });
  });

  test("one misspelled brand in twenty does not remove the brand from the card", async () => {
    const items = createCars(["Hot Whels", ...Array(19).fill("Hot Wheels")]);
    expect(await inferFields(items, "887961189599", "model_car")).toEqual({
      card: { brand: "Hot Wheels" },
      chips: [],
    });
  });

  test("a newsstand prefix that publishers share gives no publisher", async () => {
    const items = [
      createComic("Spawn", "1", withCheckDigit("07098933241"), {
        publisher: "Image",
      }),
    ];
    const { card } = await inferFields(
      items,
      withCheckDigit("07098930410"),
      "comic",
    );
    expect(card).toBeNull();
  });

  test("no prefix in the table starts with another", () => {
    const prefixes = Object.values(prefixesByMaker).flat().sort();
    const nestedPrefixes = prefixes.filter((prefix, index) =>
      prefix.startsWith(prefixes[index - 1]),
    );
    expect(nestedPrefixes).toEqual([]);
  });
});
