import type { ItemFields } from "@rafta/core/item";

/** The fields that change when a wishlist item is bought. A null `amount` leaves the purchase price empty. */
export function getPurchaseFields(
  item: ItemFields,
  { amount, currency }: { amount: string | null; currency: string },
) {
  return {
    status: "owned",
    purchasePrice: amount,
    currency,
    // An item has one currency, so a target price in the previous one would become a wrong amount.
    targetPrice: currency === item.currency ? item.targetPrice : null,
  } satisfies Partial<ItemFields>;
}
