import {
  distinctTags,
  ITEM_LIMITS,
  splitTags,
  type TypeField,
} from "@rafta/core/item";
import { memoizeByKey } from "@rafta/core/memoize";
import { LIST_SEPARATOR } from "../fileFormat";
import { findHeaderMatches, parseCondition } from "../mapping/vocabulary";
import { formatNoteLine, normalizeItemNumber, normalizeLine } from "./text";
import type { CellParser, ColumnContext } from "./types";

export function createLineParser(
  field: Exclude<TypeField, "volume"> | "lookupSource",
): CellParser {
  return (cell, state) => {
    const line = normalizeLine(cell, state);
    if (line.length > ITEM_LIMITS.line) return "overLimit";
    state.item[field] = line;
  };
}

export function createItemNumberParser(
  field: "issueNumber" | "cardNumber",
): CellParser {
  const parseLine = createLineParser(field);
  return (cell, state) =>
    parseLine(state.isExported ? cell : normalizeItemNumber(cell), state);
}

/** A column that is not named as notes keeps its header: "Artist: Jeff Smith". */
export function createNotesParser({ header }: ColumnContext): CellParser {
  const isNotesHeader = findHeaderMatches(header)[0]?.key === "notes";
  return (cell, { noteLines, isExported }) => {
    const text = isExported ? cell : cell.normalize("NFC");
    noteLines.push(isNotesHeader ? text : formatNoteLine(header, text));
  };
}

export function splitListCell(cell: string): string[] {
  return cell
    .split(LIST_SEPARATOR)
    .map((element) => element.trim())
    .filter(Boolean);
}

/** Bounds the work of removing duplicates from a cell of any size. */
const MAX_TAG_CANDIDATES = 2 * ITEM_LIMITS.tags;

export function createTagsParser(column: ColumnContext): CellParser {
  const parseTags = memoizeByKey((cell: string) => {
    const cellTags = column.isNativeLayout
      ? splitListCell(cell)
      : splitTags(cell.normalize("NFC"));
    const validTags = cellTags
      .filter((tag) => tag.length <= ITEM_LIMITS.tag)
      .slice(0, MAX_TAG_CANDIDATES);
    const isComplete = validTags.length === cellTags.length;
    return { tags: distinctTags(validTags), isComplete };
  });
  return (cell, { item }) => {
    const { tags, isComplete } = parseTags(cell);
    const allTags =
      item.tags.length > 0 ? distinctTags([...item.tags, ...tags]) : tags;
    item.tags = allTags.slice(0, ITEM_LIMITS.tags);
    if (!isComplete || allTags.length > ITEM_LIMITS.tags) return "overLimit";
  };
}

/** A value more precise than a condition: "9.4 Near Mint", "PSA 10", "VF/NM", "NM-". */
const GRADE = /[\d/]|[+-]$/;
const GRADER_OR_SCORE = /\b(psa|cgc|cbcs|bgs|sgc)\b|[\d.,]/gi;

const storeGrade = createLineParser("grade");

function extractCondition(cell: string) {
  return parseCondition(cell.replace(GRADER_OR_SCORE, "")) ?? null;
}

export function createConditionParser(): CellParser {
  const getCondition = memoizeByKey(extractCondition);
  return (cell, state) => {
    const condition = getCondition(cell);
    if (condition !== "none") state.item.condition = condition;
    if (GRADE.test(cell)) return storeGrade(cell, state);
    if (!condition) return "unknownValue";
  };
}

export function createGradeParser(column: ColumnContext): CellParser {
  const getCondition = memoizeByKey(extractCondition);
  return (cell, state) => {
    const { item } = state;
    // The condition column may already have stored a different grade.
    if (item.grade && item.grade !== cell) state.noteLines.push(item.grade);
    const condition = column.isNativeLayout ? null : getCondition(cell);
    if (condition !== "none") item.condition ??= condition;
    return storeGrade(cell, state);
  };
}
