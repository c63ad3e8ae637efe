import {
  ITEM_LIMITS,
  TYPE_LAYOUTS,
  type ItemFields,
  type ItemType,
} from "@rafta/core/item";

/** What names an item, in words that suit every type. */
export interface Naming {
  title?: string | null;
  series?: string | null;
  number?: string | null;
  maker?: string | null;
}

/** Cuts to the limit without leaving half of a character behind. */
function fitted(text: string | null | undefined, limit: number): string {
  return (text ?? "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .slice(0, limit)
    .replace(/[ \ud800-\udbff]+$/, "");
}

export function asVolume(number: string): number | null {
  const fits = /^\d+$/.test(number) && Number(number) <= ITEM_LIMITS.volume;
  return fits ? Number(number) : null;
}

/** The type's own fields for a naming. Whatever could not be saved is left out. */
export function namingFields(
  type: ItemType,
  naming: Naming,
): Partial<ItemFields> {
  const layout = TYPE_LAYOUTS[type];
  const title = fitted(naming.title, ITEM_LIMITS.title);
  const series = fitted(naming.series, ITEM_LIMITS.line);
  const number = fitted(naming.number, ITEM_LIMITS.line);
  const maker = fitted(naming.maker, ITEM_LIMITS.line);

  const fields: Partial<ItemFields> = {};
  if (title) fields.title = title;
  if (series) fields[layout.series] = series;
  if (maker && layout.maker) fields[layout.maker] = maker;
  if (layout.number === "volume") {
    const volume = asVolume(number);
    if (volume !== null) fields.volume = volume;
  } else if (number && layout.number) fields[layout.number] = number;
  return fields;
}
