import { blankItem } from "@rafta/core/item";
import { expect, test } from "vitest";
import { planRun } from "../_lib/run";
import { english } from "./support";

function createPlan(overrides, seriesItems = []) {
  const values = {
    type: "manga",
    status: "owned",
    seriesName: "Berserk",
    numbers: "1-3",
    maker: "",
    condition: null,
    price: "",
    priceMode: "each",
    currency: "TRY",
    tags: [],
    selection: {},
    ...overrides,
  };
  return planRun(values, seriesItems, english);
}

const createVolume = (volume, status = "owned") => ({
  ...blankItem("manga", "TRY"),
  volume,
  status,
});
const listFieldValues = (plan, name) => plan.items.map((item) => item[name]);

test("each item gets its title and the shared fields", () => {
  const plan = createPlan({
    maker: "Dark Horse",
    condition: "good",
    tags: ["seinen"],
    price: "$4",
  });
  expect(plan.items[2]).toEqual({
    ...blankItem("manga", "USD"),
    title: "Berserk Vol. 3",
    series: "Berserk",
    volume: 3,
    publisher: "Dark Horse",
    condition: "good",
    tags: ["seinen"],
    purchasePrice: "4.00",
  });
});

test("card numbers keep their zeros", () => {
  const plan = createPlan({ type: "card", numbers: "008-010" });
  expect(listFieldValues(plan, "cardNumber")).toEqual(["008", "009", "010"]);
});

test("two spellings of one number add one item", () => {
  expect(listFieldValues(createPlan({ numbers: "7, 007" }), "volume")).toEqual([
    7,
  ]);
});

test("an owned number is not selected", () => {
  expect(listFieldValues(createPlan({}, [createVolume(2)]), "volume")).toEqual([
    1, 3,
  ]);
});

test("an owned number can be selected again", () => {
  const plan = createPlan({ selection: { 2: true } }, [createVolume(2)]);
  expect(listFieldValues(plan, "volume")).toEqual([1, 2, 3]);
});

test.each([
  ["owned", [1, 2, 3]],
  ["wishlist", [1, 3]],
])(
  "with volume 2 on the wishlist, a run of status %s adds %j",
  (status, expected) => {
    const plan = createPlan({ status }, [createVolume(2, "wishlist")]);
    expect(listFieldValues(plan, "volume")).toEqual(expected);
  },
);

test("a number on the wishlist is marked", () => {
  const { entries } = createPlan({}, [createVolume(2, "wishlist")]);
  expect(entries.map((entry) => entry.isOnWishlist)).toEqual([
    false,
    true,
    false,
  ]);
});

test("a lot price is split to the cent over the selected numbers", () => {
  const plan = createPlan({
    numbers: "1-4",
    selection: { 4: false },
    price: "100",
    priceMode: "lot",
  });
  expect(listFieldValues(plan, "purchasePrice")).toEqual([
    "33.34",
    "33.33",
    "33.33",
  ]);
});

test("the price of a wishlist run is its target price", () => {
  const [item] = createPlan({ status: "wishlist", price: "9" }).items;
  expect(item).toMatchObject({ targetPrice: "9.00", purchasePrice: null });
});

test("a run of 500 is accepted", () => {
  expect(createPlan({ numbers: "1-500" }).items).toHaveLength(500);
});

test.each([
  ["seriesName", " ", "nameRequired"],
  ["numbers", "", "numbersRequired"],
  ["numbers", "1-501", "tooMany"],
  ["numbers", "9-1", "backwards"],
  ["numbers", "1.5", "notAVolume"],
  ["price", "-5", "negative"],
])("%s %j gets the error %s", (name, text, expected) => {
  expect(createPlan({ [name]: text }).errors).toEqual({ [name]: expected });
});

test("a run with no selected number gets an error", () => {
  const plan = createPlan({ numbers: "2", price: "10", priceMode: "lot" }, [
    createVolume(2),
  ]);
  expect(plan.errors).toEqual({ numbers: "noneSelected" });
});
