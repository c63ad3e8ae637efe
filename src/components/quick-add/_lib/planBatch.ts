import { productKey, sharedBy } from "@rafta/core/codes";
import {
  addCopy,
  canAddCopy,
  leadsWithSeparate,
  MAIN_PRICE_FIELDS,
  sameCodeItem,
  type Condition,
} from "@rafta/core/item";
import type { Item, Unstamped } from "@rafta/core/records";
import { caseless } from "@rafta/core/text";
import type { Archive } from "@/lib/archive/types";
import type { ResolvedRow } from "./resolveRows";

type DraftItem = Unstamped<Item>;

/** Validated values that apply to every row. */
export interface BatchFields {
  condition: Condition | null;
  price: string | null;
  currency: string;
  tags: string[];
}

interface Duplicate {
  item: DraftItem;
  /** True if `item` comes from an earlier row instead of the archive. */
  isInTray: boolean;
  isCopyAllowed: boolean;
  /** True if the row will increase the quantity of `item`. */
  isCopy: boolean;
}

export interface PlannedRow extends ResolvedRow {
  duplicate: Duplicate | null;
  /** The item that the row creates or adds a copy to. Null if the row stays in the tray. */
  itemId: string | null;
}

export interface BatchPlan {
  rows: PlannedRow[];
  /** New items, and existing items with their added copies. */
  itemsById: Map<string, DraftItem>;
}

function createDraft(
  { row, fields }: ResolvedRow,
  { price, ...otherFields }: BatchFields,
): DraftItem {
  const priceField = MAIN_PRICE_FIELDS[row.status];
  return { ...fields, ...otherFields, [priceField]: price, id: row.id };
}

/** Under a code that a series or an assortment shares, the title must match too. */
function findOriginalItem(candidates: DraftItem[], draft: DraftItem) {
  const isSharedCode = sharedBy(draft.code ?? "", draft.type) !== null;
  return sameCodeItem(
    candidates.filter(
      ({ title }) => !isSharedCode || caseless(title) === caseless(draft.title),
    ),
    draft,
  );
}

/** Computes what saving the tray would write, without writing it. */
export function planBatch(
  resolvedRows: readonly ResolvedRow[],
  archive: Archive,
  batchFields: BatchFields,
): BatchPlan {
  const itemsById = new Map<string, DraftItem>();
  const draftsByProduct = new Map<string, DraftItem[]>();
  const getEarlierDrafts = (code: string) =>
    draftsByProduct.get(productKey(code)) ?? [];

  function findDuplicate(
    { row }: ResolvedRow,
    draft: DraftItem,
  ): Duplicate | null {
    const earlierDrafts = getEarlierDrafts(row.code);
    const original = findOriginalItem(
      [...archive.findItemsByProduct(row.code), ...earlierDrafts],
      draft,
    );
    if (!original) return null;
    const item = itemsById.get(original.id) ?? original;
    const isCopyAllowed = canAddCopy(item, draft);
    const defaultAction = leadsWithSeparate(item, draft)
      ? "saveSeparately"
      : "addCopy";
    return {
      item,
      isInTray: earlierDrafts.includes(original),
      isCopyAllowed,
      isCopy:
        isCopyAllowed && (row.duplicateAction ?? defaultAction) === "addCopy",
    };
  }

  function planRow(resolved: ResolvedRow): PlannedRow {
    const draft = createDraft(resolved, batchFields);
    // A copy must not add the catalogue's cover to the item a second time.
    const copy = { ...draft, photoIds: [] };
    const duplicate = findDuplicate(resolved, copy);
    if (duplicate?.isCopy) {
      const { item } = duplicate;
      itemsById.set(item.id, { ...item, ...addCopy(item, copy) });
      return { ...resolved, duplicate, itemId: item.id };
    }
    if (!draft.title) return { ...resolved, duplicate, itemId: null };
    const { code } = resolved.row;
    itemsById.set(draft.id, draft);
    draftsByProduct.set(productKey(code), [...getEarlierDrafts(code), draft]);
    return { ...resolved, duplicate, itemId: draft.id };
  }

  return { rows: resolvedRows.map(planRow), itemsById };
}
