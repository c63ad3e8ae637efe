import { parseIrregularNumber, parseCounter, formatCounter } from "./counter";

/** "7" to "8", "025/165" to "026/165", "1.5" to "2". Null when nothing in it counts. */
export function nextNumber(number: string): string | null {
  const counter = parseCounter(number);
  if (counter) return formatCounter(counter, counter.value + 1);
  const between = parseIrregularNumber(number);
  return between === null ? null : String(Math.floor(between) + 1);
}
