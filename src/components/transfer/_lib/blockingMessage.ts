import type { TFunction } from "i18next";
import {
  hasTitleSource,
  hasTypeSource,
  type Ambiguity,
  type Mapping,
  type Table,
} from "@/lib/transfer";
import { getColumnLabel } from "./labels";

/** What the user must still choose before the import can run, if anything. */
export function getBlockingMessage(
  t: TFunction,
  table: Table,
  mapping: Mapping,
  ambiguities: readonly Ambiguity[],
): string | undefined {
  if (!hasTitleSource(mapping)) return t("transfer.questions.needsTitle");
  if (!hasTypeSource(mapping)) return t("transfer.questions.needsType");
  const unanswered = ambiguities.find(
    ({ columnIndex }) => !mapping.columns[columnIndex]?.valueNotation,
  );
  if (!unanswered) return undefined;
  const column = getColumnLabel(t, table, unanswered.columnIndex);
  return t("transfer.questions.needsAnswer", { column });
}
