import { expect, test } from "vitest";
import { memoryStorage } from "../../../../test/standIns/memoryStorage";
import expectedRecords from "./fixtures/records-v1.json";
import storedEntries from "./fixtures/storage-v1.json";
import { listTitles, openTestArchive } from "./support";

function openFixture() {
  const storage = memoryStorage(new Map(Object.entries(storedEntries)));
  return openTestArchive(storage, { language: "tr", now: () => 1000 });
}

test("every record of format 1 opens unchanged", async () => {
  const { records, unreadableEntries } = await openFixture();
  const storedRecords = ["item", "photo", "reminder"].flatMap((kind) => [
    ...records.listRecords(kind),
  ]);
  expect(storedRecords).toEqual(expectedRecords);
  expect(unreadableEntries).toBe(0);
});

test("its title order includes the items saved after the snapshot", async () => {
  expect(listTitles(await openFixture()).slice(0, 5)).toEqual([
    "Conan",
    "Çelik Blek #½",
    "Fire Drake",
    "Örümcek Adam",
    "Zagor #1",
  ]);
});

test("its search text is found", async () => {
  const archive = await openFixture();
  expect(listTitles(archive, { text: "imzali 進撃" })).toEqual([
    "進撃の巨人 3",
  ]);
});

test("its totals are kept", async () => {
  const { byCurrency } = (await openFixture()).getSummary();
  expect([byCurrency.TRY.value, byCurrency.USD.value]).toEqual([
    "2509.12",
    "12.50",
  ]);
});

test("its clock offset is kept", async () => {
  const { records } = await openFixture();
  expect(records.createEditStamps("id").updatedAt).toBe(6000);
});

async function storeFixtureRecords() {
  const storage = memoryStorage();
  const archive = await openTestArchive(storage);
  await archive.records.putRecords(() => expectedRecords);
  return Object.fromEntries(storage.entries);
}

test("the same records are still stored as the same chunks", async () => {
  const entries = await storeFixtureRecords();
  const omitVariableParts = (text) =>
    text.replace(/"length":\d+|"(revision|searchText)":\[.*?\]/g, "");
  for (const kind of ["item", "photo", "reminder"]) {
    const key = `archive/local/${kind}/0`;
    expect(omitVariableParts(entries[key])).toBe(
      omitVariableParts(storedEntries[key]),
    );
  }
});

function listSearchTexts(entries) {
  const [, columnsLine] = entries["archive/local/item/0"].split("\n");
  return JSON.parse(columnsLine).searchText;
}

/** The words of each of `searchTexts` that do not match the same row of `otherTexts`. */
function listUnmatchedWords(searchTexts, otherTexts) {
  return searchTexts.flatMap((text, rowIndex) =>
    text
      .split(/(?=[A-Z# ])/)
      .filter((word) => !otherTexts[rowIndex].includes(word)),
  );
}

test("the same records still match the same search words", async () => {
  const expected = listSearchTexts(storedEntries);
  const actual = listSearchTexts(await storeFixtureRecords());
  expect(listUnmatchedWords(expected, actual)).toEqual([]);
  expect(listUnmatchedWords(actual, expected)).toEqual([]);
});
