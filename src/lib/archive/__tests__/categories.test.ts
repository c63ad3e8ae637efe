import { expect, test } from "vitest";
import { CATEGORIES, getCategoryIndex } from "../storage/categories";

test("getCategoryIndex returns the index of every category", () => {
  const categories = CATEGORIES.filter(Boolean);
  const indexes = categories.map((category) =>
    getCategoryIndex(category, category.priceSource),
  );
  expect(indexes.map((index) => CATEGORIES[index])).toEqual(categories);
});
