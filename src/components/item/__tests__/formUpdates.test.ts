import { blankItem } from "@rafta/core/item";
import { describe, expect, test } from "vitest";
import { listVisiblePriceFields } from "../_lib/formLayout";
import { fillMaker, selectCurrency, selectType } from "../_lib/formUpdates";
import { loadFormValues } from "../_lib/formValues";
import { parseFormValues } from "../_lib/parseFormValues";
import {
  createBlankForm,
  english,
  enterTexts,
  parseValidForm,
} from "./support";

describe("title", () => {
  test("follows the series and number", () => {
    const values = enterTexts(createBlankForm(), {
      series: "Saga",
      issueNumber: "7",
    });
    expect(values.title).toBe("Saga #7");
  });

  test("stays once typed, even if it equals the series", () => {
    const values = enterTexts(createBlankForm(), {
      title: "Saga",
      series: "Saga",
      issueNumber: "7",
    });
    expect(values.title).toBe("Saga");
  });

  test("follows again after it is cleared", () => {
    const typed = enterTexts(createBlankForm(), { title: "Typo" });
    const values = enterTexts(typed, {
      title: "",
      series: "Saga",
      issueNumber: "7",
    });
    expect(values.title).toBe("Saga #7");
  });

  test("of a saved item follows if it was derived, in either language", () => {
    const item = {
      ...blankItem("manga", "USD"),
      title: "Akira Cilt 1",
      series: "Akira",
      volume: 1,
    };
    expect(enterTexts(loadFormValues(item, "en"), { volume: "2" }).title).toBe(
      "Akira Vol. 2",
    );
  });

  test("of a saved item is not translated by an unrelated edit", () => {
    const item = {
      ...blankItem("manga", "USD"),
      title: "Akira Cilt 1",
      series: "Akira",
      volume: 1,
    };
    expect(
      enterTexts(loadFormValues(item, "en"), { notes: "Signed" }).title,
    ).toBe("Akira Cilt 1");
  });

  test("of a saved item stays if it was typed", () => {
    const item = {
      ...blankItem("comic", "USD"),
      title: "Year One",
      series: "Batman",
    };
    expect(
      enterTexts(loadFormValues(item, "en"), { issueNumber: "404" }).title,
    ).toBe("Year One");
  });

  test("is not emptied by a type that has no series yet", () => {
    const comic = enterTexts(createBlankForm(), {
      series: "Saga",
      issueNumber: "7",
    });
    expect(selectType(comic, "card", "en").title).toBe("Saga #7");
  });
});

describe("currency", () => {
  const liraForm = { ...createBlankForm("comic", "TRY"), title: "Zagor" };

  test("follows a typed sign", () => {
    expect(enterTexts(liraForm, { purchasePrice: "$20" }).currency).toBe("USD");
  });

  test("rejects another sign while the other price is in lira", () => {
    const values = enterTexts(liraForm, {
      purchasePrice: "100",
      currentValue: "$20",
    });
    expect(parseFormValues(values, english).errors).toEqual({
      currentValue: "currencyMismatch",
    });
  });

  test("follows the rejected sign once the other price is cleared", () => {
    const conflicting = enterTexts(liraForm, {
      purchasePrice: "100",
      currentValue: "$20",
    });
    const fields = parseValidForm(
      enterTexts(conflicting, { purchasePrice: "" }),
    );
    expect(fields).toMatchObject({ currentValue: "20.00", currency: "USD" });
  });

  test("from the picker replaces a typed sign", () => {
    const values = selectCurrency(
      enterTexts(liraForm, { purchasePrice: "$20" }),
      "EUR",
      english,
    );
    expect(parseValidForm(values)).toMatchObject({
      purchasePrice: "20.00",
      currency: "EUR",
    });
  });
});

describe("price fields", () => {
  test("a wishlist item has a target price in place of a purchase price", () => {
    const values = { ...createBlankForm(), status: "wishlist" };
    expect(listVisiblePriceFields(values)).toEqual([
      "targetPrice",
      "currentValue",
    ]);
  });

  test("an entered price stays visible after the status changes", () => {
    const values = {
      ...enterTexts(createBlankForm(), { purchasePrice: "5" }),
      status: "wishlist",
    };
    expect(listVisiblePriceFields(values)).toContain("purchasePrice");
  });
});

describe("fillMaker", () => {
  test("fills the brand of a figure", () => {
    expect(fillMaker(createBlankForm("figure"), "Funko").brand).toBe("Funko");
  });

  test("keeps a typed publisher", () => {
    const values = enterTexts(createBlankForm(), { publisher: "Tay" });
    expect(fillMaker(values, "Lal").publisher).toBe("Tay");
  });

  test("replaces the publisher that the previous series filled in", () => {
    expect(
      fillMaker(fillMaker(createBlankForm(), "Tay"), "Lal").publisher,
    ).toBe("Lal");
  });
});
