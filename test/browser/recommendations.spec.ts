import { openAppWithItems } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getItemCards,
  getText,
  test,
} from "./support/test";

const ITEMS = [
  { title: "Saga #7", series: "Saga", issueNumber: "7", tags: ["space"] },
];
const SERIES_CARD = /Saga #8.*Next issue in series Saga/;
const TAG_CARD = /Sample Space Opera #1.*Popular in tag space/;

test("a recommendation moves to the wishlist in one tap", async ({ page }) => {
  await openAppWithItems(page, ITEMS, "/recommendations");
  await expect(getItemCards(page)).toHaveText([SERIES_CARD, TAG_CARD]);
  await expectAccessible(page);
  await getButton(page, "Add to wishlist: Saga #8").click();
  await expect(getItemCards(page)).toHaveText([TAG_CARD]);
  await page.goto("/wishlist");
  await expect(getItemCards(page)).toHaveText([/Saga #8/]);
});

test("a dismissed recommendation stays hidden after a restart", async ({
  page,
}) => {
  await openAppWithItems(page, ITEMS, "/recommendations");
  await getButton(page, "Dismiss: Saga #8").click();
  await expect(getText(page, /^Will not be suggested again/)).toBeVisible();
  await page.reload();
  await expect(getItemCards(page)).toHaveText([TAG_CARD]);
});

test("series recommendations work offline", async ({ page }) => {
  await page.route("**/recommendations?tags=*", (route) => route.abort());
  await openAppWithItems(page, ITEMS, "/recommendations");
  await expect(getText(page, /^Could not load suggestions/)).toBeVisible();
  await expect(getItemCards(page)).toHaveText([SERIES_CARD]);
});
