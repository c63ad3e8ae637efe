import type { Item } from "@rafta/core/records";
import type { Notation } from "../mapping/types";
import type { PhotoReference } from "../photoReferences";

export type SkipReason = "missingTitle" | "invalidType" | "importedBefore";

export type WarningReason =
  | "invalidAmount"
  | "invalidDate"
  | "invalidNumber"
  | "unknownValue"
  | "overLimit"
  | "otherCurrency"
  | "lostDigits"
  | "extraCells"
  | "missingCells"
  | "notesTruncated";

/** Why a row was skipped, or why one of its values was not stored in its field. */
export interface Diagnostic<Reason = SkipReason | WarningReason> {
  reason: Reason;
  rowNumber: number;
  /** Null when no single column is at fault. */
  columnIndex: number | null;
  value: string;
}

/** The mutable state of a row while its cells are parsed. */
export interface RowState {
  item: Item;
  /** The row has a UUID, so it comes from an export and its text is stored verbatim. */
  isExported: boolean;
  /** The first currency that a cell of the row specified. */
  currency: string | null;
  noteLines: string[];
  missingPhotoCount: number;
}

export interface ColumnContext {
  header: string;
  valueNotation: Notation | undefined;
  isNativeLayout: boolean;
  defaultCurrency: string;
  isPhotoAvailable(reference: PhotoReference): boolean;
}

/**
 * Writes a non-empty `cell` into `state`. Returns nothing on success, "empty"
 * for a cell that means no value, or the reason for a warning.
 */
export type CellParser = (
  cell: string,
  state: RowState,
) => WarningReason | "empty" | void;
