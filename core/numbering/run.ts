import { parseCounter, formatCounter, type Counter } from "./counter";

export const RUN_LIMIT = 500;

type RunProblem = "unreadable" | "backwards" | "tooMany";

/** Blank text gives no numbers. `part` is the piece of the text at fault. */
export type ParsedRun =
  | { ok: true; numbers: string[] }
  | { ok: false; problem: RunProblem; part: string };

const LONGEST_PART = 40;

/** "1-20", "001-045/165", "TG01-TG30" and "OP01-001-020", but not the card "CON-15". */
function parseRange(part: string): { from: Counter; last: number } | null {
  for (const { index } of part.matchAll(/-/g)) {
    const from = parseCounter(part.slice(0, index));
    const to = parseCounter(part.slice(index + 1));
    if (!from || !to || to.suffix.includes("-")) continue;
    const samePrefix =
      from.prefix === to.prefix ||
      (/^\D.*-$/.test(from.prefix) && to.prefix === "");
    const sameSuffix =
      from.suffix === to.suffix ||
      (from.suffix === "" && to.suffix.startsWith("/"));
    if (samePrefix && sameSuffix) {
      return { from: { ...from, suffix: to.suffix }, last: to.value };
    }
  }
  return null;
}

/** A dash after a leading digit can only be a range gone wrong. */
function isOneNumber(part: string): boolean {
  return /[\d¼½¾]/.test(part) && !/^-?\d.*-|-$/.test(part);
}

/** The numbers that "1-20, 25" stands for, in order, each once, with their zeros. */
export function parseRun(text: string): ParsedRun {
  const parts = text
    .replace(/[\s#]+/g, " ")
    .replace(/[–—…]|\.{2,}/g, "-")
    .replace(/([^,; ]) ?- ?/g, "$1-")
    .split(/[,; ]+/)
    .filter(Boolean);

  const numbers = new Set<string>();
  for (const part of parts) {
    const refusal = (problem: RunProblem) =>
      ({ ok: false, problem, part: part.slice(0, LONGEST_PART) }) as const;
    if (part.length > LONGEST_PART) return refusal("unreadable");

    const range = parseRange(part);
    if (range) {
      const { from, last } = range;
      if (last < from.value) return refusal("backwards");
      if (last - from.value >= RUN_LIMIT) return refusal("tooMany");
      for (let value = from.value; value <= last; value++) {
        numbers.add(formatCounter(from, value));
      }
    } else if (isOneNumber(part)) numbers.add(part);
    else return refusal("unreadable");

    if (numbers.size > RUN_LIMIT) return refusal("tooMany");
  }
  return { ok: true, numbers: [...numbers] };
}
