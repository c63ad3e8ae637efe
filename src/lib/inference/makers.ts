import { makerPrefix } from "@rafta/core/codes";
import {
  makerOf,
  TYPE_LAYOUTS,
  type ItemFields,
  type ItemType,
} from "@rafta/core/item";
import type { Listing } from "../archive/types";
import prefixesByMaker from "./makers.json";
import { majority, type Shelf } from "./evidence";

/** Enough to find a majority, at the same cost under a prefix of any size. */
const SAMPLE_SIZE = 41;

/** Newsstand prefixes that appear on the comics of several publishers. */
const DISTRIBUTOR_PREFIXES = ["0070989", "0074470"];

function sample(listing: Listing<ItemFields>): ItemFields[] {
  if (listing.length <= SAMPLE_SIZE) return listing.slice(0, listing.length);
  return Array.from({ length: SAMPLE_SIZE }, (_, step) => {
    const index = Math.floor((step * listing.length) / SAMPLE_SIZE);
    return listing.slice(index, index + 1);
  }).flat();
}

function findMakerInArchive(shelf: Shelf, gtin13: string, type: ItemType) {
  const prefix = makerPrefix(gtin13);
  if (!prefix || DISTRIBUTOR_PREFIXES.includes(prefix)) return null;
  const items = shelf.findItemsInProductRange(
    prefix.padEnd(13, "0"),
    prefix.padEnd(13, "9"),
  );
  // Comics and manga share publishers, but a toy maker uses a different brand per type.
  const isComparable = (item: ItemFields) =>
    TYPE_LAYOUTS[type].maker === "publisher"
      ? TYPE_LAYOUTS[item.type].maker === "publisher"
      : item.type === type;
  return majority(sample(items).filter(isComparable).map(makerOf));
}

/** No prefix in the table starts with another, so the first match is the only one. */
function knownMaker(gtin13: string): string | null {
  const match = Object.entries(prefixesByMaker).find(([, prefixes]) =>
    prefixes.some((prefix) => gtin13.startsWith(prefix)),
  );
  return match?.[0] ?? null;
}

/** The spelling in the user's items takes precedence over makers.json. */
export function inferMaker(shelf: Shelf, gtin13: string, type: ItemType) {
  return findMakerInArchive(shelf, gtin13, type) ?? knownMaker(gtin13);
}
