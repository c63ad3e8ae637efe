import type { ItemType } from "@rafta/core/item";
import type { Archive } from "@/lib/archive";

/** The publishers or brands under which the collection has this series, most used first. */
export function listSeriesMakers(
  archive: Archive,
  type: ItemType,
  seriesName: string,
): string[] {
  // Avoids building the series index while a blank form opens.
  if (seriesName === "") return [];
  return archive
    .findSeriesByName(type, seriesName.trim())
    .flatMap(({ maker }) => maker ?? []);
}
