import { mkdirSync, truncateSync } from "node:fs";
import sqlite from "node-sqlite3-wasm";
import { describe, expect, it } from "vitest";
import { writeGcdDump } from "../../../test/support/gcdDump";
import { setUpCatalogue } from "./harness";

const { createPath, loadFile, loadCsvRows, lookUpCode } =
  await setUpCatalogue();

const UPC = "761941244389";
const BARCODE = `${UPC}00111`;

function createDump(...issues) {
  const path = createPath(".db");
  writeGcdDump(path, {
    gcd_publisher: [{ id: 54, name: "DC" }],
    gcd_series: [
      { id: 1, name: "Green Lantern", publisher_id: 54 },
      { id: 2, name: "Duplicate", publisher_id: 54, deleted: 1 },
    ],
    gcd_issue: issues.map((issue) => ({
      series_id: 1,
      number: "1",
      barcode: BARCODE,
      ...issue,
    })),
  });
  return path;
}

function alterDump(path, statement) {
  const database = new sqlite.Database(path);
  database.exec(statement);
  database.close();
}

describe("a Grand Comics Database dump", () => {
  it("gives an issue with its series, publisher and source", async () => {
    await loadFile(createDump({ on_sale_date: "2005-05-25" }));
    expect(await lookUpCode(BARCODE)).toMatchObject({
      title: "Green Lantern #1",
      series: "Green Lantern",
      number: "1",
      publisher: "DC",
      releaseDate: "2005-05-25",
      type: "comic",
      source: "gcd",
    });
  });

  it("loads every barcode and ISBN of an issue", async () => {
    const report = await loadFile(
      createDump({
        barcode: `${BARCODE}; ${UPC}00121`,
        isbn: "978-1-60706-601-9; 1-60706-692-0",
      }),
    );
    expect(report.codeCount).toBe(4);
  });

  it("does not say whether a book is a comic or a manga", async () => {
    await loadFile(createDump({ barcode: "978160706601950999" }));
    expect(await lookUpCode("9781607066019")).toMatchObject({ type: null });
  });

  it("gives the issue when a variant has the same barcode", async () => {
    await loadFile(
      createDump({ id: 1 }, { variant_of_id: 1, variant_name: "Sketch" }),
    );
    expect(await lookUpCode(BARCODE)).toMatchObject({ number: "1" });
  });

  it("loads more issues than fit in one batch", async () => {
    const issues = Array.from({ length: 2500 }, (_, index) => ({
      barcode: UPC + String(index).padStart(5, "0"),
    }));
    expect(await loadFile(createDump(...issues))).toMatchObject({
      codeCount: 2500,
    });
  });

  it("yields to the operator's spelling of a series", async () => {
    await loadFile(createDump({}));
    await loadCsvRows(`${UPC}00211,comic,Green Lantern (2005),2,DC,GL 2,`);
    expect(await lookUpCode(UPC)).toMatchObject({
      series: "Green Lantern (2005)",
    });
  });

  it.each([
    ["[nn]", null, "Green Lantern"],
    ["[2]", "2", "Green Lantern #2"],
    ["4/2009", "4/2009", "Green Lantern #4/2009"],
  ])("converts the number %j to %j", async (rawNumber, number, title) => {
    await loadFile(createDump({ number: rawNumber }));
    expect(await lookUpCode(BARCODE)).toMatchObject({ number, title });
  });

  it.each([
    [{ on_sale_date: "2005-05-25", key_date: "2005-07-00" }, "2005-05-25"],
    [{ on_sale_date: "2005-05-2?" }, "2005-05"],
    [{ on_sale_date: "200?", key_date: "1985-12-00" }, "1985-12"],
    [{ key_date: "1985-00-10" }, "1985"],
    [{}, null],
  ])("converts the dates %j to %j", async (dates, releaseDate) => {
    await loadFile(createDump(dates));
    expect(await lookUpCode(BARCODE)).toMatchObject({ releaseDate });
  });

  it.each([
    [{ deleted: 1 }, "deleted"],
    [{ series_id: 2 }, "deleted"],
    [{ series_id: 3 }, "no title"],
    [{ barcode: "" }, "no code"],
    [{ barcode: "76194124438" }, "invalid code"],
  ])("skips the issue %j as %j", async (issue, reason) => {
    const report = await loadFile(createDump({ id: 7, ...issue }));
    expect(Object.fromEntries(report.skippedByReason)).toEqual({
      [reason]: { count: 1, firstLocation: "issue id 7" },
    });
  });

  it("loads when no lock can be created next to the file", async () => {
    const path = createDump({});
    mkdirSync(`${path}.lock`);
    expect(await loadFile(path)).toMatchObject({ codeCount: 1 });
  });

  it("loads when the file is in WAL mode", async () => {
    const path = createDump({});
    alterDump(
      path,
      "pragma locking_mode = exclusive; pragma journal_mode = wal",
    );
    expect(await loadFile(path)).toMatchObject({ codeCount: 1 });
  });

  it("is rejected with the name of a missing column", async () => {
    const path = createDump({});
    alterDump(path, "alter table gcd_issue drop column barcode");
    await expect(loadFile(path)).rejects.toThrow(
      "no such column: issue.barcode",
    );
  });

  it("is rejected when it is truncated", async () => {
    const path = createDump({});
    truncateSync(path, 5000);
    await expect(loadFile(path)).rejects.toThrow("not a complete Grand Comics");
  });
});
