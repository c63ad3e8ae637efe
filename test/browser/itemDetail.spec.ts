import { randomUUID } from "node:crypto";
import { expectFieldValues, fillFields, saveForm } from "./support/itemForm";
import { openAppWithItems } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getItemCards,
  getRadio,
  getTab,
  getText,
  test,
} from "./support/test";

test.beforeEach(async ({ page }) => {
  const item = {
    id: randomUUID(),
    title: "Saga #7",
    series: "Saga",
    issueNumber: "7",
    purchasePrice: "8.00",
    currentValue: "10.00",
    quantity: 3,
  };
  await openAppWithItems(page, [item], `/item/${item.id}`);
});

test("prices and the gain are totals over all copies", async ({ page }) => {
  await expect(getText(page, "$30.00")).toBeVisible();
  await expect(getText(page, "$24.00")).toBeVisible();
  await expect(getText(page, "+$6.00")).toBeVisible();
  await expectAccessible(page);
});

test("deleting an item just added can be undone", async ({ page }) => {
  await page.goto("/add");
  await getButton(page, "Manual").click();
  await fillFields(page, { Title: "Watchmen" });
  await saveForm(page);
  await getButton(page, "Delete").click();
  await getButton(page.getByRole("dialog"), "Delete").click();
  await expect(getText(page, "Item deleted")).toBeVisible();
  await expect(getItemCards(page)).toHaveCount(1);
  await getButton(page, "Undo").click();
  await expect(getItemCards(page)).toHaveCount(2);
});

test("an item moves to the wishlist", async ({ page }) => {
  await getButton(page, "Move to wishlist").click();
  await expect(getButton(page, "Move to collection")).toBeVisible();
  await getButton(page, "Back").click();
  await getTab(page, "Wishlist").click();
  await expect(getItemCards(page)).toContainText(["Saga #7"]);
});

test("Undo does not follow into the edit form", async ({ page }) => {
  await getButton(page, "Move to wishlist").click();
  await expect(getButton(page, "Undo")).toBeVisible();
  await getButton(page, "Edit").click();
  await expect(getButton(page, "Save")).toBeVisible();
  // The timeout is below the 10 s after which the snackbar hides by itself.
  await expect(getButton(page, "Undo")).toBeHidden({ timeout: 5_000 });
});

test("a comic saved as a card keeps its series and issue", async ({ page }) => {
  await getButton(page, "Edit").click();
  await getRadio(page, "Card").click();
  await saveForm(page);
  await getButton(page, "Edit").click();
  await expect(getRadio(page, "Card")).toBeChecked();
  await getRadio(page, "Comic").click();
  await expectFieldValues(page, { Series: "Saga", Issue: "7" });
});
