import { productKey } from "@rafta/core/codes";
import type { Item, Unstamped } from "@rafta/core/records";
import type { Shelf } from "@/lib/inference";
import { concatListings } from "./concatListings";

/** Returns a factory for views of `shelf` that also contain `extraItems`, except the one with `excludedId`. */
export function extendShelf(
  shelf: Shelf,
  extraItems: readonly Unstamped<Item>[],
) {
  const entries = extraItems.map((item) => ({
    item,
    key: productKey(item.code ?? ""),
  }));
  return (excludedId: string): Shelf => {
    const findExtraItems = (from: string, to: string) =>
      entries
        .filter(
          ({ item, key }) => from <= key && key <= to && item.id !== excludedId,
        )
        .map(({ item }) => item);
    return {
      findItemsByProduct(code) {
        const key = productKey(code);
        return [...findExtraItems(key, key), ...shelf.findItemsByProduct(code)];
      },
      findItemsInProductRange: (from, to) =>
        concatListings(
          findExtraItems(from, to),
          shelf.findItemsInProductRange(from, to),
        ),
    };
  };
}
