import { betweenValue, counterOf, spell } from "./counter";

/** "7" to "8", "025/165" to "026/165", "1.5" to "2". Null when nothing in it counts. */
export function nextNumber(number: string): string | null {
  const counter = counterOf(number);
  if (counter) return spell(counter, counter.value + 1);
  const between = betweenValue(number);
  return between === null ? null : String(Math.floor(between) + 1);
}
