import { codeKey } from "@rafta/core/codes";
import {
  addCopy,
  isPriceField,
  itemFieldsSchema,
  sameCodeItem,
  type ItemFields,
} from "@rafta/core/item";
import type { Item } from "@rafta/core/records";
import type { Archive, Undo } from "@/lib/archive";
import type { ItemDraft } from "./drafts";
import type { FormValues } from "./formValues";
import { getChanges } from "./getChanges";

export interface Submission extends Pick<ItemDraft, "itemId" | "original"> {
  fields: ItemFields;
  newPhotos: FormValues["newPhotos"];
}

export function createEditSubmission(
  item: Item,
  changes: Partial<ItemFields>,
): Submission {
  const original = itemFieldsSchema.parse(item);
  return {
    itemId: item.id,
    original,
    fields: { ...original, ...changes },
    newPhotos: [],
  };
}

function createPhotoRecords({ newPhotos }: Submission, itemId: string) {
  return newPhotos.map((photo) => ({ ...photo, itemId, remoteKey: null }));
}

/** The other item to ask about before saving. An edit asks only if it changes the code or status. */
export function findSameCodeItem(
  archive: Archive,
  { itemId, original, fields }: Submission,
): Item | undefined {
  if (fields.code === null) return undefined;
  const isUnchanged =
    original?.status === fields.status &&
    codeKey(original.code ?? "") === codeKey(fields.code);
  if (isUnchanged) return undefined;
  const candidates = archive
    .findItemsByProduct(fields.code)
    .filter(({ id }) => id !== itemId);
  return sameCodeItem(candidates, fields);
}

/** Prices and currency are written together, so that no amount ends up in another currency. */
function getEditedFields(
  original: ItemFields,
  fields: ItemFields,
): Partial<ItemFields> {
  const changes = getChanges(original, fields);
  const hasMoneyChange = Object.keys(changes).some(
    (name) => name === "currency" || isPriceField(name),
  );
  if (!hasMoneyChange) return changes;
  const { currency, purchasePrice, currentValue, targetPrice } = fields;
  return { ...changes, currency, purchasePrice, currentValue, targetPrice };
}

/** An edit writes only the edited fields, which keeps changes that synced while the form was open. */
export function saveItem(
  archive: Archive,
  submission: Submission,
): Promise<Undo> {
  const { itemId, original, fields } = submission;
  const stored = archive.getItem(itemId);
  const item =
    original && stored
      ? { ...stored, ...getEditedFields(original, fields) }
      : { ...fields, id: itemId };
  return archive.saveRecords({
    items: [item],
    photos: createPhotoRecords(submission, itemId),
  });
}

/** Adds the submitted item to `existing` as more copies, and deletes it if it was stored separately. */
export async function saveAsCopy(
  archive: Archive,
  submission: Submission,
  existing: Item,
): Promise<Undo> {
  const stored = archive.getItem(existing.id) ?? existing;
  const undoSave = await archive.saveRecords({
    items: [{ ...stored, ...addCopy(stored, submission.fields) }],
    photos: createPhotoRecords(submission, existing.id),
  });
  if (!submission.original) return undoSave;
  try {
    const undoDelete = await archive.deleteRecords("item", [submission.itemId]);
    return async () => {
      await undoDelete();
      await undoSave();
    };
  } catch (error) {
    // Without the rollback, a retry would count the copies twice.
    await undoSave();
    throw error;
  }
}
