import { describe, expect, it } from "vitest";
import { assignField, listOmittedColumns, setNotation } from "..";
import { importIntoEmptyArchive } from "./support";

const importComics = (csv, editMapping?) =>
  importIntoEmptyArchive(csv, { type: "comic", editMapping });

describe("the proposed mapping", () => {
  it.each([
    ["ÜRÜN ADI", "Saga", "title"],
    ["alis_fiyati", "5", "purchasePrice"],
    ["Card #", "045", "cardNumber"],
    ["Value (TL)", "5", "currentValue"],
    ["Değer（TL）", "5", "currentValue"],
    ["Price (total)", "30", null],
    ["Durum", "Çok iyi", "condition"],
    ["Durum", "Alınacak", "status"],
    ["Tür", "Figür", "type"],
    ["Tür", "Macera", null],
    ["Status", "Reading", null],
    ["ID", "18c09eb5-c88c-4a34-998a-e86b8098abaa", null],
  ])("maps %s with the value %s to %s", async (header, value, field) => {
    const { mapping } = await importComics(`Seri,${header}\nSaga,${value}\n`);
    expect(mapping.columns[1].field).toBe(field);
  });

  it("prefers a plain header to one with a qualifier", async () => {
    const { items } = await importComics(
      "Title,Title (original)\nAttack on Titan,進撃の巨人\n",
    );
    expect(items[0].title).toBe("Attack on Titan");
  });

  it("lists the omitted columns that have values", async () => {
    const { table, mapping } = await importComics(
      "Name,Artist,Inker\nBone,Jeff Smith,\n",
    );
    expect(listOmittedColumns(table, mapping)).toEqual([1]);
  });

  it("builds titles from the series when the title column is empty", async () => {
    const { items } = await importIntoEmptyArchive(
      "Name,Series,Vol\n,Berserk,3\n",
      { type: "manga" },
    );
    expect(items[0].title).toBe("Berserk Vol. 3");
  });

  it("applies the chosen type only to rows without one", async () => {
    const { items } = await importComics("title,type\nAkira,manga\nBone,\n");
    expect(items.map(({ type }) => type)).toEqual(["manga", "comic"]);
  });
});

describe("an edited mapping", () => {
  const CSV = "Name,Artist,Genre,Notes\nBone,Jeff Smith,Fantasy,Signed\n";
  const assignBoth = (field) => (mapping) =>
    assignField(assignField(mapping, 1, field), 2, field);

  it("combines several columns into tags", async () => {
    const { items } = await importComics(CSV, assignBoth("tags"));
    expect(items[0].tags).toEqual(["Jeff Smith", "Fantasy"]);
  });

  it("combines several columns into notes, under their headers", async () => {
    const { items } = await importComics(CSV, assignBoth("notes"));
    expect(items[0].notes).toBe("Signed\nArtist: Jeff Smith\nGenre: Fantasy");
  });

  it("omits the column that had the reassigned field", async () => {
    const { mapping } = await importComics(CSV, (proposal) =>
      assignField(proposal, 2, "title"),
    );
    expect(mapping.columns.map(({ field }) => field)).toEqual([
      null,
      null,
      "title",
      "notes",
    ]);
  });

  it("applies the chosen currency only to prices without one", async () => {
    const { items } = await importComics(
      "Name,Price\nA,5\nB,£5\n",
      (mapping) => ({ ...mapping, defaultCurrency: "EUR" }),
    );
    expect(items.map(({ currency }) => currency)).toEqual(["EUR", "GBP"]);
  });
});

describe("notation", () => {
  it("is detected separately for each price column", async () => {
    const { items } = await importComics(
      "Name;Paid;Value\nA;1.250;1,250\nB;3,50;3.50\n",
    );
    expect(items[0]).toMatchObject({
      purchasePrice: "1250.00",
      currentValue: "1250.00",
    });
  });

  it.each([
    ["decimalMark", "1.250", "Name;Paid\nA;40\nB;1.250\n"],
    ["decimalMark", "1.250", "Name;Paid\nA;3.50\nB;3,50\nC;1.250\n"],
    ["dateOrder", "03/04/2019", "Name;Released\nA;03/04/2019\n"],
  ])("asks for the %s of %s in %j", async (kind, value, csv) => {
    const { plan } = await importComics(csv);
    expect(plan.ambiguities).toEqual([{ kind, columnIndex: 1, value }]);
  });

  it.each([
    ["Paid", "1.250", ",", { purchasePrice: "1250.00" }],
    ["Paid", "1,250", ".", { purchasePrice: "1250.00" }],
    ["Released", "03/04/2019", "dayFirst", { releaseDate: "2019-04-03" }],
    ["Released", "03/04/2019", "monthFirst", { releaseDate: "2019-03-04" }],
  ])(
    "reads %s %s with the answer %s",
    async (header, value, notation, expected) => {
      const { items } = await importComics(
        `Name;${header}\nA;${value}\n`,
        (mapping) => setNotation(mapping, 1, notation),
      );
      expect(items[0]).toMatchObject(expected);
    },
  );
});
