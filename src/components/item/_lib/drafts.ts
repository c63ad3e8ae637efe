import { itemFieldsSchema } from "@rafta/core/item";
import { z } from "zod";
import { slot, type Slot } from "@/lib/kept";
import { formValuesSchema } from "./formValues";
import { runValuesSchema } from "./run";

/** Unsaved forms, keyed by the href that reopens each. */
export type DraftsSlot<Draft> = Slot<Record<string, Draft>>;

const itemDraftSchema = z.object({
  /** Assigned when the form opens, so that saving a restored draft cannot add the item twice. */
  itemId: z.uuid(),
  /** The item as it was when editing began, or null for a new item. */
  original: itemFieldsSchema.nullable(),
  initialValues: formValuesSchema,
  values: formValuesSchema,
});
export type ItemDraft = z.infer<typeof itemDraftSchema>;

export const itemDraftsSlot = slot(
  "itemDrafts",
  z.record(z.string(), itemDraftSchema),
  {},
);

export const runDraftsSlot = slot(
  "runDrafts",
  z.record(z.string(), runValuesSchema),
  {},
);
