import type { ItemFields } from "@rafta/core/item";
import { fromCents, toCents } from "@rafta/core/money";

export interface Gain {
  direction: "gain" | "loss" | "noChange";
  /** The absolute difference between value and purchase price, over all copies. */
  amount: string;
  /** `amount` as a fraction of what was paid, or null if that is zero. */
  ratio: number | null;
}

export function multiplyAmount(amount: string, quantity: number): string {
  return fromCents(toCents(amount) * quantity);
}

/** Returns null unless the item has both a purchase price and a current value. */
export function calculateGain({
  purchasePrice,
  currentValue,
  quantity,
}: Pick<
  ItemFields,
  "purchasePrice" | "currentValue" | "quantity"
>): Gain | null {
  if (purchasePrice === null || currentValue === null) return null;
  const paidCents = toCents(purchasePrice);
  const differenceCents = toCents(currentValue) - paidCents;
  if (differenceCents === 0)
    return { direction: "noChange", amount: "0.00", ratio: null };
  return {
    direction: differenceCents > 0 ? "gain" : "loss",
    amount: fromCents(Math.abs(differenceCents) * quantity),
    ratio: paidCents === 0 ? null : Math.abs(differenceCents) / paidCents,
  };
}
