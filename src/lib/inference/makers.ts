import { makerPrefix } from "@rafta/core/codes";
import {
  makerOf,
  TYPE_LAYOUTS,
  type ItemFields,
  type ItemType,
} from "@rafta/core/item";
import type { Listing } from "../archive/types";
import prefixesByMaker from "./makers.json";
import { distinct, findDominantValue, type Shelf } from "./evidence";

/** Bounds the cost under a prefix with many items. */
const SAMPLE_SIZE = 40;

/** Below this, the prefix is shared by several makers or brands, as Mattel's is. */
const MIN_AGREEMENT = 0.95;

/** Newsstand prefixes that appear on the comics of several publishers. */
const DISTRIBUTOR_PREFIXES = ["0070989", "0074470"];

function sampleItems(listing: Listing<ItemFields>): ItemFields[] {
  if (listing.length <= SAMPLE_SIZE) return listing.slice(0, listing.length);
  return Array.from({ length: SAMPLE_SIZE }, (_, step) => {
    const index = Math.floor((step * listing.length) / SAMPLE_SIZE);
    return listing.slice(index, index + 1);
  }).flat();
}

function listMakersWithPrefix(shelf: Shelf, gtin13: string, type: ItemType) {
  const prefix = makerPrefix(gtin13);
  if (!prefix || DISTRIBUTOR_PREFIXES.includes(prefix)) return [];
  const items = shelf.findItemsInProductRange(
    prefix.padEnd(13, "0"),
    prefix.padEnd(13, "9"),
  );
  // Comics and manga share publishers, but a toy maker uses a different brand per type.
  const isComparable = (item: ItemFields) =>
    TYPE_LAYOUTS[type].maker === "publisher"
      ? TYPE_LAYOUTS[item.type].maker === "publisher"
      : item.type === type;
  return sampleItems(items).filter(isComparable).map(makerOf);
}

/** No prefix in the table starts with another, so the first match is the only one. */
function findMakerInTable(gtin13: string): string | null {
  const match = Object.entries(prefixesByMaker).find(([, prefixes]) =>
    prefixes.some((prefix) => gtin13.startsWith(prefix)),
  );
  return match?.[0] ?? null;
}

/** The spelling in the user's items takes precedence over makers.json. */
export function inferMaker(shelf: Shelf, gtin13: string, type: ItemType) {
  const makers = listMakersWithPrefix(shelf, gtin13, type);
  const likelyMakers = distinct(makers);
  const maker =
    likelyMakers.length > 0
      ? findDominantValue(makers, MIN_AGREEMENT)
      : findMakerInTable(gtin13);
  return { maker, likelyMakers };
}
