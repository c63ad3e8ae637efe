import { productKey, sharedBy } from "@rafta/core/codes";
import {
  addCopy,
  canAddCopy,
  leadsWithSeparate,
  sameCodeItem,
  type Condition,
} from "@rafta/core/item";
import type { Item, Unstamped } from "@rafta/core/records";
import { caseless } from "@rafta/core/text";
import type { Archive } from "@/lib/archive/types";
import type { NamedRow } from "./nameRows";

type Draft = Unstamped<Item>;

/** What Review applies to every row. */
export interface Common {
  condition: Condition | null;
  price: string | null;
  currency: string;
  tags: string[];
}

export interface ReviewRow extends NamedRow {
  /** The item, or the earlier row, that this one repeats. */
  twin: { item: Draft; isInTray: boolean; takesCopy: boolean } | null;
  /** Other products that are held under the same shared code. */
  sharers: Draft[];
  isCopy: boolean;
  /** The item that the row becomes or joins. Null while it must stay in the tray. */
  itemId: string | null;
}

export interface Review {
  rows: ReviewRow[];
  /** New items, and existing ones with their added copies. */
  items: Map<string, Draft>;
}

function draftOf({ row, fields }: NamedRow, { price, ...rest }: Common): Draft {
  const priceField = row.status === "owned" ? "purchasePrice" : "targetPrice";
  return { ...fields, ...rest, [priceField]: price, id: row.id };
}

/** What adding the tray would do, row by row. */
export function reviewRows(
  named: readonly NamedRow[],
  archive: Pick<Archive, "withProduct">,
  common: Common,
): Review {
  const items = new Map<string, Draft>();
  const newByProduct = new Map<string, Draft[]>();

  const rows = named.map((entry): ReviewRow => {
    const { code } = entry.row;
    const draft = draftOf(entry, common);
    const earlier = newByProduct.get(productKey(code)) ?? [];
    const held = [...archive.findItemsByProduct(code), ...earlier];
    const isOther = (item: Draft) =>
      caseless(item.title) !== caseless(draft.title);
    const isShared = sharedBy(code, draft.type) !== null;
    const found = sameCodeItem(
      isShared ? held.filter((item) => !isOther(item)) : held,
      draft,
    );
    const target = found && (items.get(found.id) ?? found);
    const takesCopy = !!target && canAddCopy(target, draft);
    const isCopy =
      takesCopy &&
      (entry.row.choice
        ? entry.row.choice === "copy"
        : !leadsWithSeparate(target, draft));

    if (isCopy) items.set(target.id, { ...target, ...addCopy(target, draft) });
    else if (draft.title) {
      items.set(draft.id, draft);
      newByProduct.set(productKey(code), [...earlier, draft]);
    }
    return {
      ...entry,
      twin: found
        ? { item: found, isInTray: earlier.includes(found), takesCopy }
        : null,
      sharers: isShared ? held.filter(isOther) : [],
      isCopy,
      itemId: isCopy ? target.id : draft.title ? draft.id : null,
    };
  });
  return { rows, items };
}
