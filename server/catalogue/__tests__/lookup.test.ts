import { describe, expect, it, vi } from "vitest";
import { formatEditionLine, setUpCatalogue } from "./harness";

const { server, writeFile, loadFile, loadCsvRows, lookUpCode } =
  await setUpCatalogue();

const BERSERK =
  "9781506711980,manga,Berserk Deluxe,1,Dark Horse,Berserk Deluxe Vol. 1,2019-02-27";
const COMIC_UPC = "761941349190";

function formatIssueRow(number, series = "Batman") {
  const addOn = `${String(number).padStart(3, "0")}11`;
  return `${COMIC_UPC}${addOn},comic,${series},${number},DC,${series} #${number},2018-01`;
}

const SERIES_RESULT = {
  title: "Batman",
  series: "Batman",
  publisher: "DC",
  number: null,
  releaseDate: null,
};

describe("GET /lookup", () => {
  it("returns every field of a match", async () => {
    await loadCsvRows(BERSERK);
    expect(await lookUpCode("9781506711980", { type: "manga" })).toEqual({
      code: "9781506711980",
      title: "Berserk Deluxe Vol. 1",
      publisher: "Dark Horse",
      releaseDate: "2019-02-27",
      coverUrl: null,
      source: "server",
      type: "manga",
      series: "Berserk Deluxe",
      number: "1",
    });
  });

  it.each(["1506711987", "ISBN 978-1-5067-1198-0", "9781506711980 54999"])(
    "matches the ISBN when it is written as %s",
    async (code) => {
      await loadCsvRows(BERSERK);
      expect(await lookUpCode(code)).toMatchObject({ code, number: "1" });
    },
  );

  it.each(["042100005264", "0042100005264", "04252614"])(
    "matches the UPC when it is written as %s",
    async (code) => {
      await loadCsvRows("042100005264,figure,Pop!,434,Funko,Rey,");
      expect(await lookUpCode(code)).toMatchObject({ title: "Rey" });
    },
  );

  it("returns a match whose type differs from the requested one", async () => {
    await loadCsvRows("889698514842,figure,Pop!,434,Funko,Rey,");
    expect(await lookUpCode("889698514842", { type: "comic" })).toMatchObject({
      title: "Rey",
      type: "figure",
    });
  });

  it("gives each of several concurrent requests its own result", async () => {
    await loadCsvRows(BERSERK, formatIssueRow(2));
    const codes = [
      "1506711987",
      COMIC_UPC,
      "4006381333931",
      `${COMIC_UPC}00211`,
    ];
    const results = await Promise.all(codes.map((code) => lookUpCode(code)));
    expect(results.map((result) => result?.title)).toEqual([
      "Berserk Deluxe Vol. 1",
      "Batman",
      undefined,
      "Batman #2",
    ]);
  });

  it("recovers after a failed query", async () => {
    await loadCsvRows(BERSERK);
    vi.spyOn(server.database.pool, "query").mockRejectedValueOnce(
      new Error("query failed"),
    );
    expect(await lookUpCode("1506711987")).toMatchObject({ error: "failed" });
    expect(await lookUpCode("1506711987")).toMatchObject({ number: "1" });
  });

  it.each(["4006381333931", "9781506711981", "HW-2019", "' or 1=1 --", "\0"])(
    "returns 404 for %j",
    async (code) => {
      await loadCsvRows(BERSERK);
      expect(await lookUpCode(code)).toBeNull();
    },
  );

  it.each(["", "?code=", "?code=1&code=2", "?code=1&type=book"])(
    "returns 400 for the query %j",
    async (query) => {
      const response = await server.app.inject(`/lookup${query}`);
      expect(response.statusCode).toBe(400);
    },
  );
});

describe("a comic's UPC", () => {
  it("matches one issue when it has that issue's add-on", async () => {
    await loadCsvRows(formatIssueRow(2), formatIssueRow(3));
    expect(await lookUpCode(`${COMIC_UPC} 00311`)).toMatchObject({
      title: "Batman #3",
      number: "3",
    });
  });

  it("matches only the series when it has no add-on", async () => {
    await loadCsvRows(formatIssueRow(2));
    expect(await lookUpCode(COMIC_UPC)).toMatchObject(SERIES_RESULT);
  });

  it("matches only the series when its add-on is not in the catalogue", async () => {
    await loadCsvRows(formatIssueRow(2));
    expect(await lookUpCode(`${COMIC_UPC}00911`)).toMatchObject(SERIES_RESULT);
  });

  it.each([COMIC_UPC, `${COMIC_UPC}05`])(
    "matches only the series although an issue was loaded as %s",
    async (code) => {
      await loadCsvRows(`${code},comic,Batman,7,DC,Batman #7,1991-05`);
      expect(await lookUpCode(code)).toMatchObject(SERIES_RESULT);
    },
  );

  it("matches only the series when the row has no type and the request is for a comic", async () => {
    await loadCsvRows(`${COMIC_UPC},,Batman,7,DC,Batman #7,1991-05`);
    expect(await lookUpCode(COMIC_UPC, { type: "comic" })).toMatchObject(
      SERIES_RESULT,
    );
  });

  it("matches nothing when two series use it", async () => {
    await loadCsvRows(
      formatIssueRow(1),
      formatIssueRow(2),
      formatIssueRow(3, "Robin"),
    );
    expect(await lookUpCode(COMIC_UPC)).toBeNull();
  });

  it("matches a long series despite one misfiled issue", async () => {
    const issueRows = Array.from({ length: 20 }, (_, index) =>
      formatIssueRow(index + 2),
    );
    await loadCsvRows(formatIssueRow(1, "Robin"), ...issueRows);
    expect(await lookUpCode(COMIC_UPC)).toMatchObject(SERIES_RESULT);
  });
});

describe("a code that two sources list", () => {
  const loadEdition = () =>
    loadFile(
      writeFile(
        formatEditionLine({ title: "BERSERK", isbn_10: ["1506711987"] }),
      ),
    );

  it("matches the operator's row when that was loaded first", async () => {
    await loadCsvRows(BERSERK);
    await loadEdition();
    expect(await lookUpCode("1506711987")).toMatchObject({ source: "server" });
  });

  it("matches the operator's row when that was loaded last", async () => {
    await loadEdition();
    await loadCsvRows(BERSERK);
    expect(await lookUpCode("1506711987")).toMatchObject({ source: "server" });
  });
});
