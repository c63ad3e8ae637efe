import { readCode } from "@rafta/core/codes";
import {
  blankItem,
  fieldsInSeries,
  TYPE_LAYOUTS,
  type ItemFields,
} from "@rafta/core/item";
import { nextNumber } from "@rafta/core/numbering";
import type { Suggestion } from "@rafta/core/recommendations";
import type { Language } from "@rafta/core/text";
import type { SeriesGroup } from "@/lib/archive";

export interface Candidate {
  item: ItemFields;
  /** `name` is the series name, or the tag when `kind` is "tag". */
  reason: { kind: "nextIssue" | "nextVolume" | "tag"; name: string };
  suggestionId?: string;
}

/** Captures 13 from "13a" and 4 from "3-4". Does not match "Annual 2". */
const LEADING_NUMBER = /^#?(?:\d+ ?[-–] ?)?(\d+)/;

function findHighestNumber(numbers: readonly string[]): string | undefined {
  let highest: string | undefined;
  for (const number of numbers) {
    const digits = LEADING_NUMBER.exec(number)?.[1];
    if (digits && Number(digits) > Number(highest ?? -1)) highest = digits;
  }
  return highest;
}

/** Returns null if `group` has no owned item with a sequential number. */
export function createSeriesCandidate(
  group: SeriesGroup,
  language: Language,
  currency: string,
): Candidate | null {
  const { series } = group;
  if (!series) return null;
  const highest = findHighestNumber(group.listNumbers("owned"));
  const number = highest && nextNumber(highest);
  if (!number) return null;
  return {
    item: {
      ...blankItem(series.type, currency),
      ...fieldsInSeries(series, number, language),
      status: "wishlist",
    },
    reason: {
      kind: series.type === "manga" ? "nextVolume" : "nextIssue",
      name: series.name,
    },
  };
}

export function createTagCandidate(
  suggestion: Suggestion,
  currency: string,
): Candidate {
  const { id, title, type, series, number, maker, code, tag } = suggestion;
  const layout = TYPE_LAYOUTS[type];
  const item: ItemFields = {
    ...blankItem(type, currency),
    status: "wishlist",
    title,
  };
  item[layout.series] = series;
  if (layout.maker) item[layout.maker] = maker;
  if (layout.number === "volume") item.volume = number ? Number(number) : null;
  else if (layout.number) item[layout.number] = number;
  if (code !== null) {
    const parsedCode = readCode(code);
    item.code = parsedCode.code;
    item.codeType = parsedCode.codeType;
  }
  return { item, reason: { kind: "tag", name: tag }, suggestionId: id };
}
