import {
  canAddCopy,
  leadsWithSeparate,
  type ItemFields,
} from "@rafta/core/item";
import { ItemSummary } from "@/components/shelf";
import { i18n } from "@/i18n";
import { ask } from "@/ui";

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
    body: <ItemSummary item={existing} />,
    answers: answers.map((value) => ({
      value,
      label: i18n.t(`item.sameCode.${value}`),
    })),
  });
}
