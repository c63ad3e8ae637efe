import { makerPrefix, readCode } from "@rafta/core/codes";
import type { ItemFields, ItemType } from "@rafta/core/item";
import type { Naming } from "../lookup";
import {
  distinct,
  seriesName,
  findUnanimousValue,
  type Evidence,
  type Shelf,
} from "./evidence";
import { inferMaker } from "./makers";

/** How far along a maker's numbering a series is still a fair guess. */
const MAX_BOOK_SERIES_OFFSET = 10;
const MAX_TOY_SERIES_OFFSET = 3;
const MAX_OFFSET = 20;

interface Neighbour {
  item: ItemFields;
  /** Product numbers from the scanned code to the item's; negative before it. */
  offset: number;
}

/** Items of `type` with the same maker prefix, within `MAX_OFFSET` product numbers, nearest first. */
function findNeighbours(shelf: Shelf, gtin13: string, type: ItemType) {
  const getProductNumber = (gtin: string) => Number(gtin.slice(0, 12));
  const productNumber = getProductNumber(gtin13);
  const formatBound = (offset: number) =>
    String(Math.max(0, productNumber + offset)).padStart(12, "0");
  const prefix = makerPrefix(gtin13);
  if (!prefix) return [];
  const candidates = shelf.findItemsInProductRange(
    `${formatBound(-MAX_OFFSET)}0`,
    `${formatBound(MAX_OFFSET)}9`,
  );
  return candidates
    .slice(0, candidates.length)
    .flatMap((item): Neighbour[] => {
      const itemGtin = readCode(item.code ?? "").gtin13;
      return item.type === type && itemGtin?.startsWith(prefix)
        ? [{ item, offset: getProductNumber(itemGtin) - productNumber }]
        : [];
    })
    .sort((a, b) => Math.abs(a.offset) - Math.abs(b.offset));
}

/** Between two volumes whose ISBNs run in step with their numbers lies only the rest of the run. */
function volumeInStep(neighbours: Neighbour[]): Naming {
  const before = neighbours.find(({ offset }) => offset < 0);
  const after = neighbours.find(({ offset }) => offset > 0);
  if (!before?.item.series || !after?.item.series) return {};
  if (before.item.volume === null || after.item.volume === null) return {};
  const series = findUnanimousValue([before.item.series, after.item.series]);
  const volume = before.item.volume - before.offset;
  const isInStep = volume === after.item.volume - after.offset;
  return series && isInStep ? { series, number: String(volume) } : {};
}

/** Makers number their products in order, so close codes are often of one series. */
export function collectNeighbourEvidence(
  shelf: Shelf,
  gtin13: string,
  type: ItemType,
): Evidence {
  const neighbours = findNeighbours(shelf, gtin13, type);
  const maxOffset =
    readCode(gtin13).kind === "isbn"
      ? MAX_BOOK_SERIES_OFFSET
      : MAX_TOY_SERIES_OFFSET;
  const nearest = neighbours.filter(
    ({ offset }) => Math.abs(offset) <= maxOffset,
  );
  const { maker, likelyMakers } = inferMaker(shelf, gtin13, type);
  return {
    sure: {
      ...(type === "manga" && volumeInStep(neighbours)),
      maker,
    },
    likelySeries: distinct([
      ...new Set(nearest.map(({ item }) => seriesName(item))),
    ]),
    likelyNumbers: [],
    likelyMakers,
  };
}
