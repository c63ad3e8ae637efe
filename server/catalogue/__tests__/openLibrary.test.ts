import { gzipSync } from "node:zlib";
import { describe, expect, it } from "vitest";
import { formatEditionLine, setUpCatalogue } from "./harness";

const { writeFile, loadFile, lookUpCode } = await setUpCatalogue();

const ISBN = "9780306406157";
const EDITION = { title: "Akira", isbn_13: [ISBN] };

function loadLines(lines, options = {}) {
  return loadFile(writeFile(gzipSync(lines.join("")), ".txt.gz"), options);
}

async function loadAndLookUp(fields) {
  await loadLines([formatEditionLine({ ...EDITION, ...fields })]);
  return lookUpCode(ISBN);
}

describe("an Open Library dump", () => {
  it("gives an edition's full title, first publisher and source, but no cover", async () => {
    const result = await loadAndLookUp({
      title_prefix: "The ",
      title: "Sandman",
      subtitle: "Dream Country",
      publishers: ["Vertigo", "Titan"],
      covers: [12345],
    });
    expect(result).toMatchObject({
      title: "The Sandman: Dream Country",
      publisher: "Vertigo",
      source: "openlibrary",
      coverUrl: null,
      type: null,
    });
  });

  it("loads each distinct ISBN of an edition once", async () => {
    const report = await loadLines([
      formatEditionLine({
        ...EDITION,
        isbn_10: ["0-306-40615-2", "074341926x", "n/a"],
      }),
    ]);
    expect(report.codeCount).toBe(2);
    expect(await lookUpCode("9780743419260")).toMatchObject({ title: "Akira" });
  });

  it.each([
    ["December 31, 1996", "1996-12-31"],
    ["Mar 1999", "1999-03"],
    ["1999", "1999"],
    ["2019-02-27", "2019-02-27"],
    ["c1999", "1999"],
    ["03/04/2019", "2019"],
    ["19??", null],
    [1999, null],
  ])("converts the date %j to %j", async (publish_date, releaseDate) => {
    expect(await loadAndLookUp({ publish_date })).toMatchObject({
      releaseDate,
    });
  });

  it.each([
    ["One Piece, Vol. 3", "One Piece", "3"],
    ["Naruto Volume 12: The Great Flight", "Naruto", "12"],
    ["Berserk Cilt 2", "Berserk", "2"],
    ["Nana, Vol. 3-4 (Omnibus)", "Nana", "3-4"],
    ["Fahrenheit 451", null, null],
    ["Spy x Family, Vol. 3.5", null, null],
    ["Broadband 2", null, null],
  ])(
    "splits %j into series %j and number %j",
    async (title, series, number) => {
      expect(await loadAndLookUp({ title })).toMatchObject({
        title,
        series,
        number,
      });
    },
  );

  it.each([
    ["not an edition", '/type/author\t/authors/OL1A\t1\t2020\t{"name":"A"}\n'],
    ["invalid JSON", '/type/edition\t/books/OL1M\t1\t2020\t{"title":\n'],
    ["no ISBN", formatEditionLine({ title: "Akira" })],
    [
      "invalid ISBN",
      formatEditionLine({ title: "A", isbn_13: ["4006381333931"] }),
    ],
    ["no title", formatEditionLine({ isbn_13: [ISBN], subtitle: "A" })],
  ])("counts lines skipped for %s", async (reason, line) => {
    const report = await loadLines([formatEditionLine(EDITION), line]);
    expect(Object.fromEntries(report.skippedByReason)).toEqual({
      [reason]: { count: 1, firstLocation: "line 2" },
    });
  });

  it("is limited to the given prefixes, which also select ISBN-10s", async () => {
    await loadLines(
      [formatEditionLine({ ...EDITION, isbn_10: ["1421501686"] })],
      {
        isbnPrefixes: ["978605", "97814215"],
      },
    );
    expect(await lookUpCode("9781421501680")).not.toBeNull();
    expect(await lookUpCode(ISBN)).toBeNull();
  });

  it("loads uncompressed, with a long line and no final line ending", async () => {
    const line = formatEditionLine({ notes: "ğ".repeat(100_000), ...EDITION });
    await loadFile(writeFile(line.trimEnd(), ".txt"));
    expect(await lookUpCode(ISBN)).toMatchObject({ title: "Akira" });
  });

  it("loads nothing when the download was cut short", async () => {
    const dump = gzipSync(formatEditionLine(EDITION).repeat(5000));
    const path = writeFile(dump.subarray(0, -50), ".txt.gz");
    await expect(loadFile(path)).rejects.toThrow("truncated or corrupt");
    expect(await lookUpCode(ISBN)).toBeNull();
  });

  it("is rejected when a line exceeds the length limit", async () => {
    await expect(loadLines(["/type/", "a".repeat(11_000_000)])).rejects.toThrow(
      "Line 1 is longer than",
    );
  });
});
