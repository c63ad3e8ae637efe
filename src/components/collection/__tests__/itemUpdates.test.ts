import { blankItem } from "@rafta/core/item";
import { describe, expect, test } from "vitest";
import {
  addTags,
  removeTags,
  renameTag,
  setPrice,
  setTextField,
} from "../_lib/itemUpdates";

function createItem(fields) {
  return { ...blankItem("comic", "TRY"), title: "Zagor #1", ...fields };
}

describe("tags", () => {
  test("adding skips a tag that differs only in case", () => {
    expect(addTags(createItem({ tags: ["İlk"] }), ["ilk", "imzalı"])).toEqual({
      tags: ["İlk", "imzalı"],
    });
  });

  test("adding does not apply to an item at the tag limit", () => {
    const tags = Array.from({ length: 20 }, (_, index) => `tag ${index}`);
    expect(addTags(createItem({ tags }), ["extra"])).toBeNull();
  });

  test("removing ignores case but not accents", () => {
    expect(removeTags(createItem({ tags: ["KAR", "kâr"] }), ["kar"])).toEqual({
      tags: ["kâr"],
    });
  });

  test("renaming preserves tag order", () => {
    expect(
      renameTag(createItem({ tags: ["a", "old", "b"] }), "OLD", "new"),
    ).toEqual({ tags: ["a", "new", "b"] });
  });

  test("renaming to an existing tag merges the two", () => {
    expect(
      renameTag(createItem({ tags: ["old", "new"] }), "old", "new"),
    ).toEqual({ tags: ["new"] });
  });
});

describe("setPrice", () => {
  test("sets the currency of an item with no other price", () => {
    expect(setPrice(createItem({}), "currentValue", "20.00", "USD")).toEqual({
      currentValue: "20.00",
      currency: "USD",
    });
  });

  test("does not apply when another price is in a different currency", () => {
    expect(
      setPrice(
        createItem({ purchasePrice: "500.00" }),
        "currentValue",
        "20.00",
        "USD",
      ),
    ).toBeNull();
  });

  test("clears a price without changing the currency", () => {
    expect(
      setPrice(
        createItem({ currentValue: "5.00" }),
        "currentValue",
        null,
        "USD",
      ),
    ).toEqual({ currentValue: null });
  });
});

describe("setTextField", () => {
  test("does not apply to a type without the field", () => {
    expect(
      setTextField(createItem({ type: "card" }), "publisher", "Lal"),
    ).toBeNull();
  });

  test("regenerates a generated title in its original language", () => {
    const item = createItem({
      type: "manga",
      series: "Bersek",
      volume: 3,
      title: "Bersek Cilt 3",
    });
    expect(setTextField(item, "series", "Berserk")?.title).toBe(
      "Berserk Cilt 3",
    );
  });

  test("preserves a custom title", () => {
    const item = createItem({
      series: "Zagr",
      issueNumber: "1",
      title: "Baltalı İlah",
    });
    expect(setTextField(item, "series", "Zagor")?.title).toBe("Baltalı İlah");
  });
});
