import { parseCalendarDate } from "@rafta/core/dates";
import { parseAmount } from "@rafta/core/money";
import { isPriceField } from "../fileFormat";
import { getSampleValues } from "../table/columns";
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
  /** The notation of `value`, if only one is possible. */
  detectNotation(value: string): Notation | undefined;
  isAmbiguous(value: string): boolean;
}

/** A mark before one or two final digits, or two group separators of the other kind. */
const DECIMAL_POINT = /\.\d\d?(?![\d.,])|,\d{3},/;
const DECIMAL_COMMA = /,\d\d?(?![\d.,])|\.\d{3}\./;
const DAY_AND_MONTH = /^(\d\d?)[ ./-](\d\d?)[ ./-]/;

const AMOUNT_DETECTOR: NotationDetector = {
  kind: "decimalMark",
  detectNotation(value) {
    if (DECIMAL_POINT.test(value)) return ".";
    return DECIMAL_COMMA.test(value) ? "," : undefined;
  },
  isAmbiguous: (value) =>
    /[.,]\d{3}/.test(value) &&
    parseAmount(value, { decimalMark: "." }).ok !==
      parseAmount(value, { decimalMark: "," }).ok,
};

const DATE_DETECTOR: NotationDetector = {
  kind: "dateOrder",
  detectNotation(value) {
    const match = DAY_AND_MONTH.exec(value);
    const isFirstDay = Number(match?.[1]) > 12;
    const isSecondDay = Number(match?.[2]) > 12;
    if (isFirstDay === isSecondDay) return undefined;
    return isFirstDay ? "dayFirst" : "monthFirst";
  },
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
      const values = getSampleValues(table, columnIndex, Infinity);
      const detected = new Set(values.map(detector.detectNotation));
      detected.delete(undefined);
      if (table.format === "json" && isPriceField(field)) detected.add(".");
      if (detected.size === 1) return [...detected][0];

      const value = values.find(detector.isAmbiguous);
      if (value) ambiguities.push({ kind: detector.kind, columnIndex, value });
      return valueNotation;
    },
  );
  return { notations, ambiguities };
}
