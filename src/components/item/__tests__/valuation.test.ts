import { expect, test } from "vitest";
import { calculateGain } from "../_lib/valuation";

test.each([
  ["0.10", "0.30", 3, { direction: "gain", amount: "0.60", ratio: 2 }],
  ["10.00", "0.00", 1, { direction: "loss", amount: "10.00", ratio: 1 }],
  ["0.00", "5.00", 1, { direction: "gain", amount: "5.00", ratio: null }],
  ["5.00", "5.00", 2, { direction: "noChange", amount: "0.00", ratio: null }],
  ["5.00", null, 1, null],
  [null, "5.00", 1, null],
])(
  "paid %s, worth %s, quantity %i gives %j",
  (purchasePrice, currentValue, quantity, expected) => {
    expect(calculateGain({ purchasePrice, currentValue, quantity })).toEqual(
      expected,
    );
  },
);
