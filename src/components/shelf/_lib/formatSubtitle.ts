import {
  makerOf,
  numberOf,
  seriesOf,
  TYPE_LAYOUTS,
  type ItemFields,
} from "@rafta/core/item";
import { caseless } from "@rafta/core/text";

/** Joins the series, number, maker and scale of `item`, omitting a series or number that its title contains. */
export function formatSubtitle(item: ItemFields): string {
  const title = caseless(item.title);
  const series = seriesOf(item)?.name;
  const number = numberOf(item);
  return [
    series && !title.includes(caseless(series)) && series,
    number &&
      !title.split(/[\s#,:()]+/).includes(caseless(number)) &&
      `#${number}`,
    makerOf(item),
    TYPE_LAYOUTS[item.type].fields.includes("scale") && item.scale,
  ]
    .filter(Boolean)
    .join(" · ");
}
