import { caseless, type Language } from "../text";
import { ITEM_LIMITS, type ItemFields } from "./fields";
import { truncateText } from "./fieldText";
import { TYPE_LAYOUTS, type ItemType } from "./types";

/** A series, or a card set. Two publishers' Zagor are two series. */
export interface Series {
  type: ItemType;
  name: string;
  maker: string | null;
}

export function makerOf(item: ItemFields): string | null {
  const field = TYPE_LAYOUTS[item.type].maker;
  return field && item[field];
}

/** The issue, volume or card number, whichever the item's type has. */
export function numberOf(item: ItemFields): string | null {
  const field = TYPE_LAYOUTS[item.type].number;
  return (field && item[field]?.toString()) ?? null;
}

export function seriesOf(item: ItemFields): Series | null {
  const name = item[TYPE_LAYOUTS[item.type].series];
  return name === null ? null : { type: item.type, name, maker: makerOf(item) };
}

export function seriesKey({ type, name, maker }: Series): string {
  return `${type}\n${caseless(name)}\n${caseless(maker ?? "")}`;
}

const VOLUME_WORD: Record<Language, string> = { en: "Vol.", tr: "Cilt" };

/** "Saga #7", "Berserk Vol. 3". A long `seriesName` is truncated so that the number fits. */
export function composeTitle(
  type: ItemType,
  seriesName: string,
  number: string | null,
  language: Language,
): string {
  const numberLabel = type === "manga" ? `${VOLUME_WORD[language]} ` : "#";
  const suffix = number ? ` ${numberLabel}${number}` : "";
  const maxNameLength = Math.max(1, ITEM_LIMITS.title - suffix.length);
  return truncateText(
    truncateText(seriesName, maxNameLength) + suffix,
    ITEM_LIMITS.title,
  );
}

/** The fields that make an item the given number of a series. */
export function fieldsInSeries(
  series: Series,
  number: string,
  language: Language,
): Partial<ItemFields> {
  const layout = TYPE_LAYOUTS[series.type];
  const fields: Partial<ItemFields> = {
    type: series.type,
    title: composeTitle(series.type, series.name, number, language),
    [layout.series]: series.name,
  };
  if (layout.maker) fields[layout.maker] = series.maker;
  if (layout.number === "volume") fields.volume = Number(number);
  else if (layout.number) fields[layout.number] = number;
  return fields;
}
