import { blankItem } from "@rafta/core/item";
import { expect, it } from "vitest";
import { getPurchaseFields } from "../_lib/purchase";

const ITEM = {
  ...blankItem("manga", "USD"),
  status: "wishlist",
  targetPrice: "10.00",
};

it("marks the item as owned at the paid price", () => {
  const price = { amount: "8.00", currency: "USD" };
  expect(getPurchaseFields(ITEM, price)).toEqual({
    status: "owned",
    purchasePrice: "8.00",
    currency: "USD",
    targetPrice: "10.00",
  });
});

it("clears the target price when the currency changes", () => {
  const price = { amount: "300.00", currency: "TRY" };
  expect(getPurchaseFields(ITEM, price)).toMatchObject({
    currency: "TRY",
    targetPrice: null,
  });
});
