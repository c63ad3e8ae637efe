import { ITEM_LIMITS } from "@rafta/core/item";
import { LANGUAGES } from "@rafta/core/text";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  buildSearchText,
  isSearchMatch,
  parseSearchQuery,
} from "../searchText";
import { createArchive, listTitles } from "./support";

async function isFound(fields, text, language = "en") {
  const { archive } = await createArchive([{ title: "Z", ...fields }], {
    language,
  });
  return listTitles(archive, { text }).length === 1;
}

describe.each(LANGUAGES)("in %s", (language) => {
  test.each([
    ["pokemon", "Pokémon"],
    ["iron", "IRON MAN"],
    ["isik", "IŞIK"],
    ["IŞIK", "ışık"],
    ["istanbul", "İstanbul"],
    ["spiderman", "Spider-Man"],
    ["進撃", "進撃の巨人"],
  ])("%s finds %s", async (text, title) => {
    expect(await isFound({ title }, text, language)).toBe(true);
  });
});

test.each([
  ["man spi", "Spider-Man"],
  ["spider-man", "Spider Man"],
  ["spider-man", "Spiderman"],
  ["shield", "S.H.I.E.L.D."],
  ["jojos", "JoJo’s Bizarre Adventure"],
  ["巨人", "進撃の巨人"],
  ["3", "進撃の巨人3"],
  ["ｶﾞﾝﾀﾞﾑ", "機動戦士ガンダム"],
  ["혼자", "나 혼자만 레벨업"],
  ["майор", "МАЙОР ГРОМ"],
  ["45", "Fire Drake 045"],
  ["45", "Fire Drake SV045"],
  ["45", "Fire Drake SV_045"],
  ["045", "Fire Drake 045"],
  ["25/165", "Pikachu 025/165"],
  ["3", "Berserk Vol.3"],
  ["#7", "Saga 7"],
  ["½", "Ranma ½"],
  ["🔥", "Hot 🔥"],
  ["=1+1", "=1+1"],
  ["<b>{x}</b>", "<b>{x}</b>"],
  ["  ", "Anything"],
])("%s finds %s", async (text, title) => {
  expect(await isFound({ title }, text)).toBe(true);
});

test.each([
  ["man", "Batman"],
  ["2", "Saga 12"],
  ["15", "Saga 1.5"],
  ["saga 3", "Saga 12"],
  ["人講", "巨人 講談社"],
  ["гром", "Погром"],
])("%s does not find %s", async (text, title) => {
  expect(await isFound({ title }, text)).toBe(false);
});

test.each([
  [{ series: "Zagor" }, "zag"],
  [{ series: "Zagor", title: "Zagor #1" }, "zagor 1"],
  [{ series: "Man", title: "Batman #1" }, "man"],
  [{ set: "Core" }, "core"],
  [{ issueNumber: "13a" }, "13a"],
  [{ volume: 0 }, "0"],
  [{ cardNumber: "SV045" }, "sv045"],
  [{ publisher: "Lal Kitap" }, "kitap"],
  [{ brand: "Hot Wheels" }, "wheels"],
  [{ tags: ["signed", "rare"] }, "rare"],
  [{ notes: "Torn\ncover" }, "cover"],
  [{ code: "HW-2019-FYB72" }, "fyb72"],
  [{ code: "9780743419260" }, "978074"],
  [{ code: "9780743419260" }, "978-0-74"],
  [{ code: "9780743419260" }, "0-7434-1926-X"],
  [{ code: "074341926X" }, "ISBN 978-0-7434-1926-0"],
  [{ code: "074341926X" }, "74341926"],
  [{ code: "050000463916" }, "0050000463916"],
])("an item with %j is found by %s", async (fields, text) => {
  expect(await isFound(fields, text)).toBe(true);
});

test.each(["torn cover", "Spider-Man 045", "進撃の巨人"])(
  "repeating %s does not lengthen the search text",
  (text) => {
    expect(buildSearchText([`${text} ${text}`])).toBe(buildSearchText([text]));
  },
);

test("the last word of the longest allowed notes is found", async () => {
  const notes = " cover".padStart(ITEM_LIMITS.notes, "1 ");
  expect(await isFound({ notes }, "cover")).toBe(true);
});

test("a search reflects an edit made between two keystrokes", async () => {
  const { archive, ids } = await createArchive([{ title: "Conan" }]);
  expect(listTitles(archive, { text: "z" })).toEqual([]);
  await archive.updateItems(ids, () => ({ title: "Zagor" }));
  expect(listTitles(archive, { text: "za" })).toEqual(["Zagor"]);
});

test("results do not depend on what was typed before", async () => {
  const character = fc.constantFrom(..."abç10 -.巨人г");
  const titles = fc.sample(
    fc.string({ unit: character, minLength: 3, maxLength: 10 }),
    { seed: 1, numRuns: 300 },
  );
  const { archive } = await createArchive(titles.map((title) => ({ title })));
  const sortedTitles = listTitles(archive);
  const keys = fc.oneof(character, fc.constantFrom("backspace", "clear"));
  let text = "";
  for (const key of fc.sample(fc.oneof(character, keys), {
    seed: 1,
    numRuns: 1000,
  })) {
    if (key === "clear") text = "";
    else text = key === "backspace" ? text.slice(0, -1) : text + key;
    const query = parseSearchQuery(text);
    const expected = sortedTitles.filter((title) =>
      isSearchMatch(buildSearchText([title]), query),
    );
    expect(listTitles(archive, { text }), text).toEqual(expected);
  }
});
