import fc from "fast-check";
import { expect, test } from "vitest";
import {
  describeRuns,
  missingNumbers,
  nextNumber,
  numberKey,
  parseRun,
} from "..";

const list = (text) => text.split(" ").filter(Boolean);

test.each([
  ["1-4, 25", "1 2 3 4 25"],
  ["8 – 10; #12 14", "8 9 10 12 14"],
  ["1..3", "1 2 3"],
  ["008-011", "008 009 010 011"],
  ["098-100/165", "098/165 099/165 100/165"],
  ["1/102-3/102", "1/102 2/102 3/102"],
  ["TG01-TG03", "TG01 TG02 TG03"],
  ["OP01-001-003", "OP01-001 OP01-002 OP01-003"],
  ["OP01-009-OP01-010", "OP01-009 OP01-010"],
  ["CON-15, OP01-001", "CON-15 OP01-001"],
  ["0, -1, ½, 1.5, 13a", "0 -1 ½ 1.5 13a"],
  ["1-3, 2-4,", "1 2 3 4"],
  [" ", ""],
])("the run %j is %s", (text, numbers) => {
  expect(parseRun(text)).toEqual({ ok: true, numbers: list(numbers) });
});

test.each([
  ["1-", "unreadable", "1-"],
  ["1 to 5", "unreadable", "to"],
  ["1-5-9", "unreadable", "1-5-9"],
  ["1.5-3", "unreadable", "1.5-3"],
  ["1, 20-3", "backwards", "20-3"],
  ["1-501", "tooMany", "1-501"],
  ["1-500, 777", "tooMany", "777"],
  ["1-999999999", "tooMany", "1-999999999"],
])("the run %j is refused as %s", (text, problem, part) => {
  expect(parseRun(text)).toEqual({ ok: false, problem, part });
});

test("a run may hold exactly 500 numbers", () => {
  expect(parseRun("1-500")).toHaveProperty("numbers.length", 500);
});

test.each([
  ["9", "10"],
  ["007", "008"],
  ["099", "100"],
  ["025/165", "026/165"],
  ["TG09/TG30", "TG10/TG30"],
  ["OP01-025", "OP01-026"],
  ["7A", "8A"],
  ["1.5", "2"],
  ["½", "1"],
  ["-1", "0"],
  ["TP", null],
  ["", null],
])("after %j comes %j", (number, next) => {
  expect(nextNumber(number)).toBe(next);
});

test.each([
  ["12 9 1 2 3 4 5 6 7", "1–7, 9, 12", "8 10 11"],
  ["6 7A 7B 8 13a", "6–8, 13a", "9 10 11 12"],
  ["1.5 ½ -1 TP 3 1", "-1, ½, 1, 1.5, 3, TP", "2"],
  ["001/165 002/165 005/165", "001–002, 005", "003/165 004/165"],
  ["TG01 TG03 1 2", "1–2, TG01, TG03", "TG02"],
  ["4 4 004", "4", ""],
  ["", "", ""],
])("holding %j reads %j and lacks %j", (held, described, missing) => {
  expect(describeRuns(list(held))).toBe(described);
  expect(missingNumbers(list(held))).toEqual(list(missing));
});

test("a huge gap lists only its first numbers", () => {
  expect(missingNumbers(["1", "1000000"], 3)).toEqual(["2", "3", "4"]);
});

test("a description typed back as a run gives the same numbers", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(60), { minLength: 1 }), (values) => {
      const held = values.map(String);
      const sorted = [...values].sort((a, b) => a - b);
      expect(parseRun(describeRuns(held))).toEqual({
        ok: true,
        numbers: sorted.map(String),
      });
      expect(missingNumbers(held).length + held.length).toBe(
        sorted.at(-1) - sorted[0] + 1,
      );
    }),
    { seed: 7 },
  );
});

test("zeros and the set's size do not make another number, but a variant does", () => {
  expect(new Set(["25", "025", "025/165"].map(numberKey)).size).toBe(1);
  expect(numberKey("25A")).toBe(numberKey("25a"));
  expect(numberKey("25A")).not.toBe(numberKey("25"));
});
