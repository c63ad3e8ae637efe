import { openAppWithItems } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getField,
  getText,
  test,
} from "./support/test";

const ITEMS = [
  { title: "Akira", tags: ["signed", "autograph"] },
  { title: "Berserk", tags: ["signed"] },
  { title: "Saga", tags: ["autograph"], status: "wishlist" },
];

function getTagRows(page) {
  return getButton(page, /\d+ items?$/);
}

test.beforeEach(async ({ page }) => {
  await openAppWithItems(page, ITEMS, "/tags");
  await getButton(page, "autograph 2 items").click();
});

test("renaming a tag to an existing one merges them across collection and wishlist", async ({
  page,
}) => {
  await getField(page, "Tag name").fill("SIGNED");
  await getButton(page, "Merge").click();
  await expect(getTagRows(page)).toHaveText([/signed3 items/]);
  await expectAccessible(page);
});

test("a tag name with a separator is rejected", async ({ page }) => {
  await getField(page, "Tag name").fill("one; two");
  await getButton(page, "Rename").click();
  await expect(getText(page, /^Enter one tag/)).toBeVisible();
  await expectAccessible(page);
});

test("removing a tag leaves the other tags", async ({ page }) => {
  await getButton(page, "Remove tag").click();
  await getButton(page, "Remove").click();
  await expect(getTagRows(page)).toHaveText([/signed2 items/]);
});
