import fc from "fast-check";
import { expect, test } from "vitest";
import {
  buildSearchText,
  isSearchMatch,
  parseSearchQuery,
} from "../searchText";
import { createArchive, createItem, listTitles } from "./support";

const character = fc.constantFrom(..."aaazzç1 -г");

function generateTexts(count, maxLength, seed) {
  const text = fc.string({ unit: character, minLength: 1, maxLength });
  return fc.sample(text, { seed, numRuns: count });
}

/** Large enough for searches to use the index. */
async function createLargeArchive() {
  const titles = generateTexts(2500, 10, 1);
  return (await createArchive(titles.map((title) => ({ title })))).archive;
}

function saveNewTitles(archive, firstNumber, count) {
  const items = generateTexts(count, 10, 2).map((title, index) =>
    createItem(firstNumber + index, { title }),
  );
  return archive.saveRecords({ items });
}

function expectSameResultsAsFullScan(archive) {
  const titles = listTitles(archive);
  const searchTexts = titles.map((title) => buildSearchText([title]));
  for (const text of generateTexts(100, 5, 3)) {
    const query = parseSearchQuery(text);
    const expected = titles.filter((_, index) =>
      isSearchMatch(searchTexts[index], query),
    );
    expect(listTitles(archive, { text }), text).toEqual(expected);
  }
}

test("an indexed search equals a full scan", async () => {
  const archive = await createLargeArchive();
  await archive.warmUpIndexes();
  expectSameResultsAsFullScan(archive);
});

test("it reflects items edited and added after the index was built", async () => {
  const archive = await createLargeArchive();
  await archive.warmUpIndexes();
  await saveNewTitles(archive, 2400, 200);
  expectSameResultsAsFullScan(archive);
});

test("it reflects a write large enough to cause a rebuild", async () => {
  const archive = await createLargeArchive();
  await archive.warmUpIndexes();
  await saveNewTitles(archive, 500, 2500);
  expectSameResultsAsFullScan(archive);
});
