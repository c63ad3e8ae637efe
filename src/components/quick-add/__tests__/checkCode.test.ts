import { describe, expect, test } from "vitest";
import {
  createArchive,
  createComic,
  createManga,
} from "@/lib/inference/__tests__/fixtures/archive";
import { checkCode } from "../_lib/checkCode";
import {
  ASSORTMENT_UPC,
  COMIC_UPC,
  createMatch,
  NEW_ITEM_SETTINGS,
  MANGA_MATCH,
} from "./fixtures/tray";

const ISBN = "9780743419260";

async function runCheck(items, code, { match = null, issueText = "" } = {}) {
  const request = { code, match, issueText, defaultType: "figure" };
  const result = checkCode(
    await createArchive(items),
    request,
    NEW_ITEM_SETTINGS,
  );
  return {
    verdict: result.verdict,
    titles: result.items.map(({ title }) => title),
  };
}

function createCar(title, code) {
  return { type: "model_car", title, code };
}

describe("a code of one product", () => {
  const ownedItem = createManga("Owned", 1, "074341926X");
  const wishlistItem = createManga("Wished", 1, ISBN, { status: "wishlist" });

  test("is owned under any spelling", async () => {
    expect(await runCheck([ownedItem], `${ISBN} 51999`)).toEqual({
      verdict: "owned",
      titles: ["Owned Vol. 1"],
    });
  });

  test("is found on the wishlist", async () => {
    expect(await runCheck([wishlistItem], ISBN)).toEqual({
      verdict: "wishlist",
      titles: ["Wished Vol. 1"],
    });
  });

  test("lists the owned item before the wishlist item", async () => {
    expect(await runCheck([wishlistItem, ownedItem], ISBN)).toEqual({
      verdict: "owned",
      titles: ["Owned Vol. 1", "Wished Vol. 1"],
    });
  });

  test("matches no item with another code", async () => {
    expect(await runCheck([ownedItem], "9780306406157")).toEqual({
      verdict: "none",
      titles: [],
    });
  });
});

describe("a comic owned with add-on 00211", () => {
  const items = [createComic("Metal", "2", `${COMIC_UPC}00211`)];

  test.each([
    ["00211", "owned", ["Metal #2"]],
    ["00311", "none", []],
    ["00221", "none", ["Metal #2"]],
    ["", "series", ["Metal #2"]],
  ])("checked with add-on %j gives %s", async (addOn, verdict, titles) => {
    expect(await runCheck(items, COMIC_UPC + addOn)).toEqual({
      verdict,
      titles,
    });
  });

  test.each([
    ["02", "probablyOwned", ["Metal #2"]],
    ["3", "issueMissing", []],
  ])(
    "checked with typed issue %s gives %s",
    async (issueText, verdict, titles) => {
      expect(await runCheck(items, COMIC_UPC, { issueText })).toEqual({
        verdict,
        titles,
      });
    },
  );

  test("links the UPC to an issue entered without a code", async () => {
    expect(
      await runCheck(
        [...items, createComic("Metal", "3")],
        `${COMIC_UPC}00311`,
      ),
    ).toEqual({ verdict: "probablyOwned", titles: ["Metal #3"] });
  });
});

test.each([
  ["", "series"],
  ["00211", "probablyOwned"],
])(
  "a comic owned under a bare UPC, checked with add-on %j, gives %s",
  async (addOn, verdict) => {
    expect(
      await runCheck([createComic("Metal", "2", COMIC_UPC)], COMIC_UPC + addOn),
    ).toEqual({ verdict, titles: ["Metal #2"] });
  },
);

describe("assortments", () => {
  test("a known assortment code lists its cars", async () => {
    expect(
      await runCheck([createCar("McLaren F1", ASSORTMENT_UPC)], ASSORTMENT_UPC),
    ).toEqual({ verdict: "assortment", titles: ["McLaren F1"] });
  });

  test("two titles under one code make it an assortment", async () => {
    const code = "3467452054970";
    const { verdict } = await runCheck(
      [createCar("Clio", code), createCar("Twingo", code)],
      code,
    );
    expect(verdict).toBe("assortment");
  });
});

describe("an item without a code", () => {
  test("matches the looked-up series and number", async () => {
    const items = [
      createManga("berserk", 1, null, { status: "wishlist", title: "First" }),
      createManga("berserk", 2),
    ];
    expect(await runCheck(items, ISBN, { match: MANGA_MATCH })).toEqual({
      verdict: "probablyWishlist",
      titles: ["First"],
    });
  });

  test("matches the looked-up title, ignoring case and punctuation", async () => {
    const items = [{ type: "figure", title: "rey - two lightsabers" }];
    const match = createMatch({
      type: "figure",
      title: "Rey (Two Lightsabers)",
    });
    expect(await runCheck(items, "889698514842", { match })).toEqual({
      verdict: "probablyOwned",
      titles: ["rey - two lightsabers"],
    });
  });
});
