import { caseless, compareKeys } from "../text";
import {
  parseIrregularNumber,
  parseCounter,
  formatCounter,
  type Counter,
} from "./counter";
import { RUN_LIMIT } from "./run";

/** Consecutive numbers with one prefix. A variant such as "7A" holds the place of 7. */
interface Run {
  family: string;
  first: Counter;
  last: Counter;
}

function runsOf(numbers: readonly string[]): Run[] {
  const counted = numbers
    .flatMap((number) => parseCounter(number) ?? [])
    .map((counter) => ({ counter, family: caseless(counter.prefix) }))
    .sort(
      (a, b) =>
        compareKeys(a.family, b.family) ||
        a.counter.value - b.counter.value ||
        compareKeys(a.counter.suffix, b.counter.suffix),
    );
  const runs: Run[] = [];
  for (const { counter, family } of counted) {
    const run = runs.at(-1);
    if (run?.family === family && counter.value <= run.last.value + 1) {
      run.last = counter;
    } else runs.push({ family, first: counter, last: counter });
  }
  return runs;
}

function describeRun({ first, last }: Run): string {
  const bare = (end: Counter) =>
    formatCounter({ ...end, suffix: "" }, end.value);
  return first.value === last.value
    ? bare(first) + first.suffix.replace(/\/.*/, "")
    : `${bare(first)}–${bare(last)}`;
}

/** "1–7, 9, 12" for numbers in any order. Those that do not count, such as "TP", come last. */
export function describeRuns(numbers: readonly string[]): string {
  const runs = runsOf(numbers).map((run) => ({
    text: describeRun(run),
    place: run.family ? Number.MAX_VALUE : run.first.value,
  }));
  const others = [...new Set(numbers)]
    .filter((number) => !parseCounter(number))
    .sort(compareKeys)
    .map((text) => ({
      text,
      place: parseIrregularNumber(text) ?? Number.MAX_VALUE,
    }));
  return [...runs, ...others]
    .sort((a, b) => a.place - b.place)
    .map(({ text }) => text)
    .join(", ");
}

/** The first `limit` numbers missing between those held, written as their neighbours are. */
export function missingNumbers(
  numbers: readonly string[],
  limit = RUN_LIMIT,
): string[] {
  const missing: string[] = [];
  let below: Run | undefined;
  for (const run of runsOf(numbers)) {
    if (below?.family === run.family) {
      const setSize = below.last.suffix.replace(/^[^/]*/, "");
      const style = { ...below.last, suffix: setSize };
      let value = style.value + 1;
      while (value < run.first.value && missing.length < limit) {
        missing.push(formatCounter(style, value++));
      }
    }
    below = run;
  }
  return missing;
}

/** Equal for two spellings of one number: "25", "025" and "025/165", but not "25A". */
export function numberKey(number: string): string {
  const counter = parseCounter(number);
  if (!counter) return caseless(number);
  const variant = counter.suffix.replace(/\/.*/, "");
  return caseless(`${counter.prefix}${counter.value}${variant}`);
}
