import { makerPrefix, readCode } from "@rafta/core/codes";
import type { ItemFields, ItemType } from "@rafta/core/item";
import type { Naming } from "../lookup";
import {
  distinct,
  seriesName,
  unanimous,
  type Evidence,
  type Shelf,
} from "./evidence";
import { inferMaker } from "./makers";

/** How far along a maker's numbering a series is still a fair guess. */
const BOOK_REACH = 10;
const TOY_REACH = 3;
const SEARCHED = 20;

interface Neighbour {
  item: ItemFields;
  /** Product numbers from the scanned code to the item's; negative before it. */
  offset: number;
}

/** Nearest first. */
function neighboursOf(shelf: Shelf, gtin13: string, type: ItemType) {
  const serial = (gtin: string) => Number(gtin.slice(0, 12));
  const shifted = (by: number) =>
    String(Math.max(0, serial(gtin13) + by)).padStart(12, "0");
  const prefix = makerPrefix(gtin13);
  if (!prefix) return [];
  const near = shelf.inProductRange(
    `${shifted(-SEARCHED)}0`,
    `${shifted(SEARCHED)}9`,
  );
  return near
    .slice(0, near.length)
    .flatMap((item): Neighbour[] => {
      const other = readCode(item.code ?? "").gtin13;
      return item.type === type && other?.startsWith(prefix)
        ? [{ item, offset: serial(other) - serial(gtin13) }]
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
  const series = unanimous([before.item.series, after.item.series]);
  const volume = before.item.volume - before.offset;
  const isInStep = volume === after.item.volume - after.offset;
  return series && isInStep ? { series, number: String(volume) } : {};
}

/** Makers number their products in order, so close codes are often of one series. */
export function neighbourEvidence(
  shelf: Shelf,
  gtin13: string,
  type: ItemType,
): Evidence {
  const neighbours = neighboursOf(shelf, gtin13, type);
  const reach = readCode(gtin13).kind === "isbn" ? BOOK_REACH : TOY_REACH;
  const close = neighbours.filter(({ offset }) => Math.abs(offset) <= reach);
  return {
    sure: {
      ...(type === "manga" && volumeInStep(neighbours)),
      maker: inferMaker(shelf, gtin13, type),
    },
    likelySeries: distinct([
      ...new Set(close.map(({ item }) => seriesName(item))),
    ]),
    likelyNumbers: [],
  };
}
