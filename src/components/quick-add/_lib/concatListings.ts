import type { Listing } from "@/lib/archive/types";

export function concatListings<Row>(
  first: Listing<Row>,
  second: Listing<Row>,
): Listing<Row> {
  const toSecondIndex = (index: number) => Math.max(0, index - first.length);
  return {
    length: first.length + second.length,
    slice: (start, end) => [
      ...first.slice(start, end),
      ...second.slice(toSecondIndex(start), toSecondIndex(end)),
    ],
  };
}
