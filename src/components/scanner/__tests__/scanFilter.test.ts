import { expect, test } from "vitest";
import { TICK_MS, createScanFilter } from "../_lib/scanFilter";

const BOOK = "9784088736211";
const OTHER_BOOK = "9780306406157";

/** Plays codes, and pauses given in milliseconds, and returns the scans. */
function collectScans(...events) {
  const scanFilter = createScanFilter();
  return events.flatMap((event) => {
    if (typeof event === "number") {
      for (let ms = TICK_MS; ms <= event; ms += TICK_MS)
        scanFilter.advanceTick();
      return [];
    }
    const reading = event.type ? event : { type: "ean13", data: event };
    return scanFilter.addReading(reading) ?? [];
  });
}

test("a code seen for 30 frames is one scan, however slowly they come", () => {
  const frames = Array.from({ length: 30 }, () => [BOOK, 900]).flat();
  expect(collectScans(...frames)).toEqual([BOOK]);
});

test("a code that leaves the frame and comes back is a new scan", () => {
  expect(collectScans(BOOK, 1500, BOOK)).toEqual([BOOK, BOOK]);
});

test("two codes in view at once are one scan each", () => {
  expect(collectScans(BOOK, OTHER_BOOK, 500, BOOK, OTHER_BOOK)).toEqual([
    BOOK,
    OTHER_BOOK,
  ]);
});

test("a Japanese book's price barcode and a misread are passed over", () => {
  expect(collectScans("1929979004637", "9780306406158", BOOK)).toEqual([BOOK]);
});

test("a UPC is the same scan with or without a leading zero", () => {
  expect(collectScans("0050000463916", "050000463916")).toEqual([
    "050000463916",
  ]);
});

test("the camera's word decides between a UPC-E and an EAN-8", () => {
  expect(
    collectScans(
      { type: "ean8", data: "12345670" },
      { type: "upc_e", data: "12345670" },
    ),
  ).toEqual(["12345670", "123456000070"]);
});
