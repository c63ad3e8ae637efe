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

test("the same records are still stored as the same chunks", async () => {
  const storage = memoryStorage();
  const archive = await openTestArchive(storage);
  await archive.records.putRecords(() => expectedRecords);
  const omitRevisions = (text) =>
    text.replace(/"length":\d+|"revision":\[.*?\]/g, "");
  for (const kind of ["item", "photo", "reminder"]) {
    const key = `archive/local/${kind}/0`;
    expect(omitRevisions(storage.entries.get(key))).toBe(
      omitRevisions(storedEntries[key]),
    );
  }
});
