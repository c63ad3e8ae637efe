import {
  addCopy,
  canAddCopy,
  leadsWithSeparate,
  PRICE_FIELDS,
  type ItemFields,
} from "@rafta/core/item";
import { ItemSummary } from "@/components/shelf";
import { i18n } from "@/i18n";
import { ask, Notice } from "@/ui";

type SameCodeAnswer = "addCopy" | "saveSeparately";

function listAnswers(
  existing: ItemFields,
  incoming: ItemFields,
): SameCodeAnswer[] {
  if (!canAddCopy(existing, incoming)) return ["saveSeparately"];
  return leadsWithSeparate(existing, incoming)
    ? ["saveSeparately", "addCopy"]
    : ["addCopy", "saveSeparately"];
}

/** Whether adding `incoming` as a copy would drop its condition or one of its prices. */
function hasDroppedValue(existing: ItemFields, incoming: ItemFields): boolean {
  const merged = { ...existing, ...addCopy(existing, incoming) };
  const hasDroppedPrice = PRICE_FIELDS.some(
    (name) =>
      incoming[name] !== null &&
      (incoming[name] !== merged[name] ||
        incoming.currency !== merged.currency),
  );
  return (
    hasDroppedPrice ||
    (incoming.condition !== null && incoming.condition !== merged.condition)
  );
}

/** Asks how to save `incoming`, whose code `existing` also has. Resolves to null on cancel. */
export function askSameCode(
  existing: ItemFields,
  incoming: ItemFields,
): Promise<SameCodeAnswer | null> {
  const answers = listAnswers(existing, incoming);
  return ask({
    title: i18n.t(`item.sameCode.title.${existing.status}`),
    message: answers.includes("addCopy")
      ? i18n.t("item.sameCode.question", { count: incoming.quantity })
      : i18n.t("item.sameCode.overLimit"),
    body: (
      <>
        <ItemSummary item={existing} />
        {answers.includes("addCopy") && hasDroppedValue(existing, incoming) && (
          <Notice message={i18n.t("item.sameCode.droppedValue")} />
        )}
      </>
    ),
    answers: answers.map((value) => ({
      value,
      label: i18n.t(`item.sameCode.${value}`),
    })),
  });
}
