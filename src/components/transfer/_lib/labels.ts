import type { TFunction } from "i18next";
import {
  getSampleValues,
  isAssignableField,
  type Field,
  type Table,
} from "@/lib/transfer";

const MAX_DISPLAY_LENGTH = 120;
const SAMPLE_COUNT = 3;

/** A cell can hold megabytes, which native text layout would measure in full. */
export function abbreviateText(text: string): string {
  if (text.length <= MAX_DISPLAY_LENGTH) return text;
  return `${text.slice(0, MAX_DISPLAY_LENGTH)}…`;
}

export function getColumnLabel(
  t: TFunction,
  table: Table,
  columnIndex: number,
) {
  return (
    abbreviateText(table.headers[columnIndex] ?? "") ||
    t("transfer.columns.numbered", { number: columnIndex + 1 })
  );
}

export function getFieldLabel(t: TFunction, field: Field): string {
  if (!isAssignableField(field)) return t("transfer.columns.native");
  if (field === "onWishlist") return t("transfer.columns.onWishlist");
  return t(`common.fields.${field}`);
}

export function formatSampleValues(table: Table, columnIndex: number): string {
  return getSampleValues(table, columnIndex, SAMPLE_COUNT)
    .map(abbreviateText)
    .join(" · ");
}
