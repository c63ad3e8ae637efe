import { parseCalendarDate } from "@rafta/core/dates";
import { isPriceField } from "@rafta/core/item";
import { parseAmount } from "@rafta/core/money";
import type { Table } from "../table/types";
import type { Field, Mapping, Notation } from "./types";

/** A column whose notation the user must choose, with its first ambiguous value. */
export interface Ambiguity {
  kind: "decimalMark" | "dateOrder";
  columnIndex: number;
  value: string;
}

interface NotationDetector {
  kind: Ambiguity["kind"];
  /** Each notation, with a pattern for the values that are possible only in it. */
  patterns: [Notation, RegExp][];
  isAmbiguous(value: string): boolean;
}

/** A mark before one or two final digits, or two group separators of the other kind. */
const DECIMAL_POINT = /\.\d\d?(?![\d.,])|,\d{3},/;
const DECIMAL_COMMA = /,\d\d?(?![\d.,])|\.\d{3}\./;
const DAY_AND_MONTH = /^\d\d?[ ./-]\d\d?[ ./-]/;
/** One of the first two numbers is over 12. */
const DAY_FIRST = /^(1[3-9]|[2-9]\d)[ ./-](0?\d|1[0-2])[ ./-]/;
const MONTH_FIRST = /^(0?\d|1[0-2])[ ./-](1[3-9]|[2-9]\d)[ ./-]/;

const AMOUNT_DETECTOR: NotationDetector = {
  kind: "decimalMark",
  patterns: [
    [".", DECIMAL_POINT],
    [",", DECIMAL_COMMA],
  ],
  isAmbiguous: (value) =>
    /[.,]\d{3}/.test(value) &&
    parseAmount(value, { decimalMark: "." }).ok !==
      parseAmount(value, { decimalMark: "," }).ok,
};

const DATE_DETECTOR: NotationDetector = {
  kind: "dateOrder",
  patterns: [
    ["dayFirst", DAY_FIRST],
    ["monthFirst", MONTH_FIRST],
  ],
  isAmbiguous(value) {
    if (!DAY_AND_MONTH.test(value)) return false;
    const result = parseCalendarDate(value);
    return !result.ok && result.problem === "ambiguous";
  },
};

function getDetector(field: Field | null): NotationDetector | undefined {
  if (field === "releaseDate") return DATE_DETECTOR;
  return isPriceField(field) ? AMOUNT_DETECTOR : undefined;
}

/**
 * Returns each column's notation: the one that its values agree on, else the
 * user's choice. `ambiguities` includes the columns that the user has answered.
 */
export function resolveNotations(table: Table, mapping: Mapping) {
  const ambiguities: Ambiguity[] = [];
  const notations = mapping.columns.map(
    ({ field, valueNotation }, columnIndex) => {
      const detector = getDetector(field);
      if (!detector) return undefined;
      const values = table.rows.map(({ cells }) => cells[columnIndex] ?? "");
      const detected = new Set(
        detector.patterns
          .filter(([, pattern]) => values.some((value) => pattern.test(value)))
          .map(([notation]) => notation),
      );
      if (table.format === "json" && isPriceField(field)) detected.add(".");
      if (detected.size === 1) return [...detected][0];

      const value = values.find(detector.isAmbiguous);
      if (value) ambiguities.push({ kind: detector.kind, columnIndex, value });
      return valueNotation;
    },
  );
  return { notations, ambiguities };
}
