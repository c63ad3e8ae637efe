import { addCopy, type ItemFields } from "@rafta/core/item";
import type { Item } from "@rafta/core/records";
import type { Archive, Undo } from "@/lib/archive";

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

/**
 * Adds `purchased` to the quantity of the item `ownedId`, then deletes it from
 * the wishlist. In this order, an interruption between the writes loses nothing.
 */
export async function mergePurchase(
  archive: Archive,
  purchased: Item,
  ownedId: string,
): Promise<Undo> {
  const undoMerge = await archive.updateItems([ownedId], (owned) => ({
    ...addCopy(owned, purchased),
    purchasePrice:
      owned.purchasePrice ??
      (owned.currency === purchased.currency ? purchased.purchasePrice : null),
  }));
  try {
    const undoDeletion = await archive.deleteRecords("item", [purchased.id]);
    return async () => {
      await undoDeletion();
      await undoMerge();
    };
  } catch (error) {
    await undoMerge();
    throw error;
  }
}
