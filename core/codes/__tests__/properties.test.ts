import fc from "fast-check";
import isbn3 from "isbn3";
import { expect, test } from "vitest";
import {
  codeKey,
  comicAddOn,
  formatCode,
  makerPrefix,
  readCode,
  sharedBy,
  withCheckDigit,
} from "..";

const RUNS = { seed: 7, numRuns: 1000 };

const digits = (minLength, maxLength = minLength) =>
  fc.string({ unit: fc.constantFrom(..."0123456789"), minLength, maxLength });

const spelled = (code) =>
  fc
    .tuple(
      fc.constantFrom("", " ", "ISBN ", "isbn:", "EAN-13: ", "UPC "),
      fc.array(fc.constantFrom("", "", " ", "-", "\u2013", "\u00a0"), {
        minLength: code.length,
        maxLength: code.length,
      }),
    )
    .map(([label, gaps]) => label + gaps.map((g, i) => code[i] + g).join(""));

const spellingOf = (key, forms) =>
  fc.tuple(fc.constant(key), fc.constantFrom(...forms).chain(spelled));

const books = fc.tuple(digits(8), digits(5)).chain(([body, price]) => {
  const isbn = withCheckDigit(`9780${body}`);
  const short = isbn3.asIsbn10(isbn) ?? isbn;
  return spellingOf(isbn, [isbn, isbn + price, short, short.toLowerCase()]);
});

const products = fc
  .tuple(digits(10), fc.oneof(digits(0), digits(2), digits(5)))
  .chain(([body, addOn]) => {
    const upc = withCheckDigit(`7${body}`) + addOn;
    return spellingOf(`0${upc}`, [upc, `0${upc}`]);
  });

const anything = fc.oneof(
  fc.string({ unit: "binary" }),
  digits(0, 20).chain(spelled),
  fc
    .tuple(digits(7, 12).map(withCheckDigit), digits(0, 5))
    .map((parts) => parts.join("")),
);

test("every spelling of a code has one identity", () => {
  fc.assert(
    fc.property(fc.oneof(books, products), ([key, spelling]) => {
      expect(codeKey(spelling)).toBe(key);
    }),
    RUNS,
  );
});

test("storing or showing a code keeps its identity", () => {
  fc.assert(
    fc.property(anything, (input) => {
      expect(codeKey(readCode(input).code)).toBe(codeKey(input));
      expect(codeKey(formatCode(input))).toBe(codeKey(input));
    }),
    RUNS,
  );
});

test("one wrong digit always gets the checksum warning", () => {
  const slips = [fc.nat(12), fc.integer({ min: 1, max: 9 })];
  fc.assert(
    fc.property(digits(12), ...slips, (body, place, shift) => {
      const typed = [...withCheckDigit(body)];
      typed[place] = String((Number(typed[place]) + shift) % 10);
      expect(readCode(typed.join("")).kind).toBe("invalid");
    }),
    RUNS,
  );
});

test("no input makes the parser throw", () => {
  fc.assert(
    fc.property(anything, (input) => {
      for (const read of [readCode, comicAddOn, makerPrefix, sharedBy]) {
        expect(() => read(input, "comic")).not.toThrow();
      }
    }),
    RUNS,
  );
});
