import { randomUUID } from "node:crypto";
import { blankItem } from "@rafta/core/item";
import { describe, expect, test } from "vitest";
import { findNextInput } from "../_lib/formLayout";
import { createNextValues, listRepeatedInputs } from "../_lib/nextItem";
import { createBlankForm, enterTexts, parseValidForm } from "./support";

describe("createNextValues", () => {
  test("keeps the shared fields, increments the number and clears the rest", () => {
    const shared = {
      ...blankItem("card", "EUR"),
      status: "wishlist",
      set: "151",
      condition: "mint",
      tags: ["holo"],
    };
    const saved = {
      ...shared,
      title: "Pikachu",
      cardNumber: "025/165",
      grade: "PSA 10",
      releaseDate: "2023",
      targetPrice: "5.00",
      quantity: 3,
      notes: "Gift",
      favorite: true,
      code: "96385074",
      lookupSource: "gcd",
      photoIds: [randomUUID()],
    };
    expect(parseValidForm(createNextValues(saved, "en"))).toEqual({
      ...shared,
      title: "151 #026/165",
      cardNumber: "026/165",
    });
  });

  test("leaves the title empty for a type without a number", () => {
    const shared = {
      brand: "Maisto",
      scale: "1:18",
      series: "Special Edition",
    };
    const saved = {
      ...blankItem("model_car", "USD"),
      ...shared,
      title: "Boxster",
    };
    expect(createNextValues(saved, "en")).toMatchObject({
      ...shared,
      title: "",
    });
  });
});

describe("listRepeatedInputs", () => {
  test.each([
    [[], {}],
    [["title"], { title: "Year One" }],
    [["purchasePrice", "notes"], { purchasePrice: "5", notes: "Signed" }],
  ])("is %j after also entering %j", (expected, texts) => {
    const previous = enterTexts(createBlankForm(), {
      series: "Batman",
      issueNumber: "404",
      ...texts,
    });
    const next = createNextValues(parseValidForm(previous), "en");
    expect(listRepeatedInputs(previous, next)).toEqual(expected);
  });
});

describe("findNextInput with the title and value repeated", () => {
  test.each([
    ["title", "currentValue"],
    ["currentValue", "quantity"],
    ["set", "cardNumber"],
  ])("moves from %s to %s", (current, expected) => {
    expect(
      findNextInput(createBlankForm("card"), current, [
        "title",
        "currentValue",
      ]),
    ).toBe(expected);
  });
});
