import { openAppWithItems } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getCheckbox,
  getDialog,
  getField,
  getItemCards,
  getRadio,
  getTab,
  getText,
  test,
} from "./support/test";

const ITEMS = [
  { type: "manga", title: "Akira", tags: ["read"] },
  { type: "manga", title: "Berserk", tags: ["read"] },
  { type: "comic", title: "Zagor", purchasePrice: "300.00", currency: "TRY" },
];

async function openBulkAction(page, actionName) {
  await getButton(page, "Select").click();
  await getButton(page, "Select all").click();
  await getButton(page, "Change").click();
  await getButton(page, actionName).click();
}

test.beforeEach(({ page }) => openAppWithItems(page, ITEMS));

test("Select all changes only the items that match the filter", async ({
  page,
}) => {
  await getRadio(page, "Manga").click();
  await openBulkAction(page, "Condition");
  await getRadio(page, "Fair").click();
  await expectAccessible(page);
  await getButton(page, "Apply").click();
  await getRadio(page, "All").click();
  await expect(getItemCards(page).filter({ hasNotText: "Fair" })).toHaveText([
    /Zagor/,
  ]);
});

test("a bulk price skips items priced in another currency", async ({
  page,
}) => {
  await openBulkAction(page, "Current value");
  await getField(page, "Current value").fill("$20");
  await getButton(page, "Apply").click();
  await expect(
    getText(page, "2 items changed. 1 skipped: priced in another currency."),
  ).toBeVisible();
  await expect(getText(page, "$40.00 · ₺300.00")).toBeVisible();
});

test("a tag added in bulk is searchable", async ({ page }) => {
  await openBulkAction(page, "Add tags");
  await getField(page, "Tags").fill("attic");
  await getButton(page, "Apply").click();
  await expect(getText(page, "3 items changed.")).toBeVisible();
  await getField(page, "Search").fill("attic zagor");
  await expect(getItemCards(page)).toHaveText([/Zagor/]);
});

test("Undo restores a tag that was removed in bulk", async ({ page }) => {
  await getField(page, "Search").fill("read");
  await openBulkAction(page, "Remove tags");
  await getCheckbox(page, "read").click();
  await getButton(page, "Apply").click();
  await expect(getText(page, "Nothing matches")).toBeVisible();
  await getButton(page, "Undo").click();
  await expect(getItemCards(page)).toHaveCount(2);
});

test("selected items move to the wishlist", async ({ page }) => {
  await openBulkAction(page, "Move to wishlist");
  await expect(getText(page, "No items yet")).toBeVisible();
  await getTab(page, "Wishlist").click();
  await expect(getItemCards(page)).toHaveCount(3);
});

test("only the selected items are deleted", async ({ page }) => {
  await getButton(page, "Select").click();
  await getCheckbox(page, /^Akira/).click();
  await getCheckbox(page, /^Zagor/).click();
  await expectAccessible(page);
  await getButton(page, "Delete").click();
  await getButton(getDialog(page, "Delete 2 items?"), "Delete").click();
  await expect(getItemCards(page)).toHaveText([/Berserk/]);
});
