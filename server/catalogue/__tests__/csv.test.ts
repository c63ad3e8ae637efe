import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { readCsv } from "../readers/csv";
import { setUpCatalogue } from "./harness";

const { writeFile, loadFile, loadCsvRows, lookUpCode } = await setUpCatalogue();

const ISBN = "9786257590341";

describe("a CSV file", () => {
  it.each([
    ["commas", `code,title,releaseDate\n${ISBN},"Şeytan, 1",2021-03-25\n`],
    [
      "a byte-order mark",
      `\ufeff"code",title,releaseDate\n${ISBN},"Şeytan, 1",2021-03-25`,
    ],
    [
      "semicolons and a Turkish date",
      `code;title;releaseDate\r\n${ISBN};Şeytan, 1;25.03.2021\r\n`,
    ],
    [
      "CR line endings",
      `code,title,releaseDate\r${ISBN},"Şeytan, 1",2021-03-25\r`,
    ],
    ["tabs", `code\ttitle\treleaseDate\n${ISBN}\tŞeytan, 1\t2021-03-25\n`],
    [
      "mixed line endings and empty rows",
      `\r\nreleaseDate,code,title\n,,\r\n2021-03-25,${ISBN},"Şeytan, 1"\r\n\n`,
    ],
    [
      "respelled and unknown columns",
      `Price,Title, CODE ,Release Date\n9,"Şeytan,\n1",978-625-7590-34-1,2021-03-25`,
    ],
  ])("loads with %s", async (_, content) => {
    await loadFile(writeFile(content));
    expect(await lookUpCode(ISBN)).toMatchObject({
      title: "Şeytan, 1",
      releaseDate: "2021-03-25",
    });
  });

  it("loads when it is gzipped", async () => {
    await loadFile(writeFile(gzipSync(`code,title\n${ISBN},Akira`), ".csv.gz"));
    expect(await lookUpCode(ISBN)).toMatchObject({ title: "Akira" });
  });

  it("sets the source of its entries", async () => {
    await loadFile(writeFile(`code,title,source\n${ISBN},Akira,mangarelease`));
    expect(await lookUpCode(ISBN)).toMatchObject({ source: "mangarelease" });
  });

  it.each(["\\N", "\\.", "C:\\temp\\", "<b>{x}</b>", "=1+1", "進撃の巨人"])(
    "preserves the title %s",
    async (title) => {
      await loadCsvRows(`${ISBN},,,,,${title},`);
      expect(await lookUpCode(ISBN)).toMatchObject({ title });
    },
  );

  it("has its control characters replaced with spaces", async () => {
    await loadCsvRows(`${ISBN},,,,,A\0B\tC,`);
    expect(await lookUpCode(ISBN)).toMatchObject({ title: "A B C" });
  });

  it("has a long title truncated at a character boundary", async () => {
    await loadCsvRows(`${ISBN},,,,,${"a".repeat(199)}😀,`);
    expect(await lookUpCode(ISBN)).toMatchObject({ title: "a".repeat(199) });
  });

  it.each([
    ["no code", ",manga,,,,Akira,"],
    ["no title", `${ISBN},manga,,,, ,`],
    ["invalid code", "9780306406158,manga,,,,Akira,"],
    ["invalid code", "9.78626E+12,manga,,,,Akira,"],
    ["invalid type", `${ISBN},novel,,,,Akira,`],
    ["invalid or ambiguous releaseDate", `${ISBN},manga,,,,Akira,03/04/2019`],
    ["more cells than columns", `${ISBN},manga,,,,Akira, Vol. 1,1984`],
    [
      "code is shared by unrelated products",
      "027084120134,model_car,,,,McLaren F1,",
    ],
    [
      "code identifies a series, but series is empty",
      "761941349190,comic,,7,,Batman #7,",
    ],
  ])("counts rows skipped for %s", async (reason, row) => {
    const report = await loadCsvRows("9780306406157,,,,,Valid,", "", row, row);
    expect(report.codeCount).toBe(1);
    expect(Object.fromEntries(report.skippedByReason)).toEqual({
      [reason]: { count: 2, firstLocation: "row 4" },
    });
  });

  it.each([
    [
      "lacks a required column",
      `isbn,title\n${ISBN},Akira`,
      'no "code" column',
    ],
    [
      "is not UTF-8",
      Buffer.from(`code,title\n${ISBN},Ölüm`, "latin1"),
      "CSV UTF-8",
    ],
    [
      "is UTF-16",
      Buffer.from(`\ufeffcode,title\n${ISBN},A`, "utf16le"),
      "CSV UTF-8",
    ],
    ["is a workbook", "PK\x03\x04", "ZIP archive"],
    [
      "has an unclosed quote",
      `code,title\n${ISBN},A\n${ISBN},"B\n${ISBN},C`,
      "Row 3 has an unmatched quote",
    ],
  ])("is rejected when it %s", async (_, content, message) => {
    await expect(loadFile(writeFile(content))).rejects.toThrow(message);
  });
});

describe("readCsv", () => {
  async function readAllRows(chunks) {
    const rows = [];
    for await (const batch of readCsv(chunks)) rows.push(...batch);
    return rows;
  }

  it("yields the same rows wherever the input is split into chunks", async () => {
    const header = "code,title\r\n";
    const body = `${ISBN},"A ""B"",\r\nC"\r\n"${ISBN}","D"\r\n${ISBN},E`;
    const expectedRows = await readAllRows([header + body]);
    expect(expectedRows).toHaveLength(3);
    await fc.assert(
      fc.asyncProperty(fc.nat(body.length), async (index) => {
        const chunks = [header + body.slice(0, index), body.slice(index)];
        expect(await readAllRows(chunks)).toEqual(expectedRows);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it("stops at an unclosed quote without reading the rest of the input", async () => {
    let chunkCount = 0;
    function* generateLongInput() {
      yield `code,title\n${ISBN},"Akira\n`;
      while (++chunkCount < 500) yield `${ISBN},Akira\n`.repeat(3000);
    }
    await expect(readAllRows(generateLongInput())).rejects.toThrow(
      "Row 2 has an unmatched quote",
    );
    expect(chunkCount).toBeLessThan(50);
  });
});
