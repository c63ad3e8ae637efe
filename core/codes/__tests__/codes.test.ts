import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import {
  codeKey,
  comicAddOn,
  formatCode,
  isSeriesCode,
  makerPrefix,
  productKey,
  readCode,
  sharedBy,
} from "..";

const { data: cases } = Papa.parse(
  readFileSync(new URL("fixtures/code-cases.csv", import.meta.url), "utf8"),
  { header: true, newline: "\n", skipEmptyLines: true },
);

describe("reading a code", () => {
  test.each(cases)("$input is read as $kind ($note)", (row) => {
    expect(readCode(row.input)).toMatchObject({
      kind: row.kind,
      gtin13: row.gtin13 || null,
      addOn: row.addOn || null,
    });
    const addOn = comicAddOn(row.input);
    expect(addOn?.isCertain ? addOn.issue : "").toBe(row.prefillIssue);
  });

  test.each([
    ["96385074", "ean", "96385074", "ean"],
    ["9780306406158", "invalid", "9780306406158", "other"],
    ["0-306-40615-3", "invalid", "0306406153", "other"],
    ["76194135306", "invalid", "76194135306", "other"],
    [" HW-2019-FYB72 ", "other", "HW-2019-FYB72", "other"],
    ["JAN240123", "other", "JAN240123", "other"],
    ["75192", "other", "75192", "other"],
    ["", "other", "", "other"],
    ["074341926x", "isbn", "074341926X", "isbn"],
    ["ISBN 1302945017", "isbn", "1302945017", "isbn"],
    ["9780306406157 51999", "isbn", "9780306406157", "isbn"],
    ["0050000463916", "upc", "050000463916", "upc"],
    ["0761941349190 00211", "upc", "76194134919000211", "upc"],
  ])("%j is %s, and is stored as %j", (input, kind, code, codeType) => {
    expect(readCode(input)).toMatchObject({ kind, code, codeType });
  });

  test.each([
    ["04252614", "0042100005264"],
    ["01234531", "0012300000451"],
    ["01234543", "0012340000053"],
    ["01234565", "0012345000065"],
  ])("the UPC-E %s expands to %s", (short, gtin13) => {
    expect(readCode(short).gtin13).toBe(gtin13);
  });
});

describe("identity", () => {
  test.each([
    [["0-7434-1926-X", "074341926x", "ISBN 978-0-7434-1926-0"]],
    [["9780743419260", "ISBN-13 \u200f : \u200e 978-0743419260"]],
    [["9784088736211", "ＩＳＢＮ９７８－４－０８－８７３６２１－１"]],
    [["050000463916", "0050000463916", "0 50000 46391 6"]],
    [["761941349190 00211", "76194134919000211", "761941349190+00211"]],
    [["9780306406157 51999", "9780306406157"]],
    [["4910277430560 00571", "4910277430560"]],
    [["HW-2019-FYB72", "hw 2019 fyb72"]],
  ])("%j are one code", (spellings) => {
    expect(new Set(spellings.map(codeKey)).size).toBe(1);
    expect(spellings.map((text) => readCode(text).kind)).not.toContain(
      "invalid",
    );
  });

  test.each([
    ["9791032705728", "9781032705729"],
    ["76194134919000211", "76194134919000311"],
    ["76194134919000211", "76194134919000221"],
    ["76194134919000211", "761941349190"],
    ["SV1-25", "SV12-5"],
  ])("%s and %s are two codes", (one, other) => {
    expect(codeKey(one)).not.toBe(codeKey(other));
  });

  test("every issue of a comic has one product key", () => {
    expect(productKey("76194134919000211")).toBe("0761941349190");
    expect(productKey("761941349190")).toBe("0761941349190");
  });
});

describe("what a code says", () => {
  test("a comic's add-on holds its issue, cover and printing", () => {
    expect(comicAddOn("761941349190 00211")).toEqual({
      issue: "2",
      cover: 1,
      printing: 1,
      isCertain: true,
    });
  });

  test("a book's price add-on is no issue 519", () => {
    expect(comicAddOn("9780306406157 51999")).toBeNull();
  });

  test.each([
    ["761941349190", "comic", "series"],
    ["72527401772011", "comic", "series"],
    ["9771467779051", "manga", "series"],
    ["027084120134", "model_car", "assortment"],
    ["1929979004637", "manga", "assortment"],
    ["76194134919000211", "comic", null],
    ["9781779526014", "comic", null],
    ["889698514842", "figure", null],
  ])("%s on a %s is shared by: %s", (code, type, sharers) => {
    expect(sharedBy(code, type)).toBe(sharers);
  });

  test.each([
    ["761941349190", "comic", true],
    ["761941349190", null, false],
    ["76194134919000211", "comic", false],
    ["027084120134", "model_car", false],
  ])("%s on a %s is a series code: %s", (code, type, expected) => {
    expect(isSeriesCode(code, type)).toBe(expected);
  });

  test.each([
    ["9781421530673", "97814215"],
    ["9786257590341", "9786257590"],
    ["9798888778425", "979888877"],
    ["889698514842", "0889698"],
    ["4580590128217", "458059012"],
    ["96385074", null],
    ["1929979004637", null],
    ["HW-2019-FYB72", null],
  ])("the maker of %s owns %s", (code, prefix) => {
    expect(makerPrefix(code)).toBe(prefix);
  });

  test.each([
    ["9786257590341", "978-625-7590-34-1"],
    ["76194134919000211", "761941349190 00211"],
    ["HW-2019-FYB72", "HW-2019-FYB72"],
  ])("%s is shown as %s", (code, shown) => {
    expect(formatCode(code)).toBe(shown);
  });
});
