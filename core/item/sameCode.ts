import { codeKey, sharedBy } from "../codes";
import { numberKey } from "../numbering";
import { caseless } from "../text";
import { itemFieldsSchema, type ItemFields } from "./fields";
import { numberOf } from "./series";
import { distinctTags } from "./tags";

/** Whether the new item looks like something else than the one that has its code. What it leaves empty is no difference. */
export function leadsWithSeparate(
  existing: ItemFields,
  incoming: ItemFields,
): boolean {
  const traits = (item: ItemFields) => [
    caseless(item.title),
    numberKey(numberOf(item) ?? ""),
    item.purchasePrice && item.purchasePrice + item.currency,
    item.currentValue && item.currentValue + item.currency,
    item.condition,
  ];
  const known = traits(existing);
  const provesNothing =
    sharedBy(incoming.code ?? "", incoming.type) !== null &&
    numberOf(incoming) === null;
  return (
    provesNothing ||
    traits(incoming).some((trait, index) => trait && trait !== known[index])
  );
}

/** The item to ask about before saving `incoming`: of those with its code and status, the most alike. */
export function sameCodeItem<Held extends ItemFields>(
  candidates: readonly Held[],
  incoming: ItemFields,
): Held | undefined {
  if (incoming.code === null) return undefined;
  const key = codeKey(incoming.code);
  const matches = candidates.filter(
    ({ code, status }) =>
      status === incoming.status && code !== null && codeKey(code) === key,
  );
  return (
    matches.find((item) => !leadsWithSeparate(item, incoming)) ?? matches[0]
  );
}

/**
 * The changes to `existing` when `incoming` is added to it as more copies.
 * Notes, photos and tags are merged; an empty price is filled in if the currencies match.
 */
export function addCopy(existing: ItemFields, incoming: ItemFields) {
  const notes = new Set([existing.notes, incoming.notes].filter(Boolean));
  const priceSource =
    incoming.currency === existing.currency ? incoming : existing;
  return {
    purchasePrice: existing.purchasePrice ?? priceSource.purchasePrice,
    currentValue: existing.currentValue ?? priceSource.currentValue,
    quantity: existing.quantity + incoming.quantity,
    notes: [...notes].join("\n\n") || null,
    photoIds: [...new Set([...existing.photoIds, ...incoming.photoIds])],
    tags: distinctTags([...existing.tags, ...incoming.tags]),
    favorite: existing.favorite || incoming.favorite,
  } satisfies Partial<ItemFields>;
}

/** False when the two together would pass a limit, such as ten photos. */
export function canAddCopy(
  existing: ItemFields,
  incoming: ItemFields,
): boolean {
  const joined = { ...existing, ...addCopy(existing, incoming) };
  return itemFieldsSchema.safeParse(joined).success;
}
