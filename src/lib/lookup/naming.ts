import {
  ITEM_LIMITS,
  normalizeFieldText,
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
  const title = normalizeFieldText(naming.title, ITEM_LIMITS.title);
  const series = normalizeFieldText(naming.series);
  const number = normalizeFieldText(naming.number);
  const maker = normalizeFieldText(naming.maker);

  const fields: Partial<ItemFields> = {};
  if (title) fields.title = title;
  if (series) fields[layout.series] = series;
  if (maker && layout.maker) fields[layout.maker] = maker;
  if (!number) return fields;
  if (layout.number === "volume") {
    const volume = asVolume(number);
    if (volume !== null) fields.volume = volume;
  } else if (layout.number) fields[layout.number] = number;
  return fields;
}
