import { expect, test } from "vitest";
import {
  createComic,
  createManga,
} from "@/lib/inference/__tests__/fixtures/archive";
import {
  COMIC_UPC,
  createMatch,
  MANGA_ISBN,
  MANGA_MATCH,
  openTray,
  UNKNOWN_EAN,
} from "./fixtures/tray";

const OWNED_ISSUE = createComic("Metal", "2", `${COMIC_UPC}00211`);
const SERIES_MATCH = createMatch({
  type: "comic",
  title: "Metal",
  series: "Metal",
});

async function resolveCode(code, overrides, items = [OWNED_ISSUE]) {
  const tray = await openTray(items);
  await tray.addRow(code, overrides);
  return tray.getPlan().rows[0];
}

test.each([
  [
    "a lookup match",
    MANGA_ISBN,
    { match: MANGA_MATCH },
    "matched",
    "Berserk Vol. 1",
  ],
  [
    "another issue of an owned series",
    `${COMIC_UPC}00311`,
    {},
    "suggested",
    "Metal #3",
  ],
  ["an owned series without an add-on", COMIC_UPC, {}, "needsIssue", ""],
  [
    "a series match without an add-on",
    COMIC_UPC,
    { match: SERIES_MATCH },
    "needsIssue",
    "",
  ],
  [
    "a typed issue",
    COMIC_UPC,
    { edits: { number: "5" } },
    "edited",
    "Metal #5",
  ],
  ["an unknown code", UNKNOWN_EAN, {}, "needsTitle", ""],
  ["a pending lookup", UNKNOWN_EAN, { lookupStatus: "pending" }, "loading", ""],
])("resolves %s", async (_, code, overrides, state, title) => {
  expect(await resolveCode(code, overrides)).toMatchObject({
    state,
    fields: { title },
  });
});

test("a typed title takes precedence over the match", async () => {
  const { fields } = await resolveCode(MANGA_ISBN, {
    match: MANGA_MATCH,
    edits: { title: "Signed copy" },
  });
  expect(fields).toMatchObject({ title: "Signed copy", series: "Berserk" });
});

test("a cleared title falls back to the match", async () => {
  const { fields } = await resolveCode(MANGA_ISBN, {
    match: MANGA_MATCH,
    edits: { title: " " },
  });
  expect(fields.title).toBe("Berserk Vol. 1");
});

test("add-on 001 asks for the issue and suggests 1", async () => {
  expect(
    await resolveCode(`${COMIC_UPC}00111`, { match: SERIES_MATCH }),
  ).toMatchObject({
    state: "needsIssue",
    chips: [{ field: "issueNumber", value: "1" }],
  });
});

test("a matched one-shot needs no issue", async () => {
  const match = { ...SERIES_MATCH, releaseDate: "2018-01" };
  expect(await resolveCode(`${COMIC_UPC}00111`, { match })).toMatchObject({
    state: "matched",
    hasIssueInput: false,
  });
});

test("the issue input stays while the user types in it", async () => {
  const edits = { series: "Metal", number: "1" };
  const { hasIssueInput } = await resolveCode(
    `${COMIC_UPC}00111`,
    { edits },
    [],
  );
  expect(hasIssueInput).toBe(true);
});

test("an owned code takes the owned item's type", async () => {
  const { fields } = await resolveCode(MANGA_ISBN, { type: "figure" }, [
    createManga("Berserk", 1, MANGA_ISBN),
  ]);
  expect(fields).toMatchObject({ type: "manga", title: "Berserk Vol. 1" });
});

test("a series typed on one row applies to the other rows with its UPC", async () => {
  const tray = await openTray();
  await tray.addRow(`${COMIC_UPC}00211`);
  await tray.addRow(`${COMIC_UPC}00311`, { edits: { series: "Metal" } });
  expect(tray.getPlan().rows.map(({ fields }) => fields.title)).toEqual([
    "Metal #2",
    "Metal #3",
  ]);
});
