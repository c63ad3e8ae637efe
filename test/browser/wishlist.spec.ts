import { saveForm } from "./support/itemForm";
import { openAppWithItems, simulateFullStorage } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getField,
  getItemCards,
  getRadio,
  getTab,
  getText,
  test,
} from "./support/test";

const WISHLIST_ITEM = {
  type: "manga",
  status: "wishlist",
  title: "Berserk Vol. 4",
  targetPrice: "10.00",
  code: "9780306406157",
} as const;

async function submitPurchase(page, price) {
  await getButton(page, "Got it").click();
  await getField(page, "Purchase price").fill(price);
  await getButton(page, "Save").click();
}

test("the empty wishlist links to adding a wishlist item", async ({ page }) => {
  await page.goto("/wishlist");
  await expect(getText(page, "Your wishlist is empty")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Add").click();
  await expect(page).toHaveURL("/add?status=wishlist");
});

test("search lists only matching wishlist items, with their target price", async ({
  page,
}) => {
  await openAppWithItems(
    page,
    [
      WISHLIST_ITEM,
      { title: "Saga #8", status: "wishlist" },
      { title: "Berserk Vol. 3" },
    ],
    "/wishlist",
  );
  await expect(getItemCards(page)).toHaveCount(2);
  await expectAccessible(page);
  await getField(page, "Search").fill("berserk");
  await expect(getItemCards(page)).toHaveText([
    /Berserk Vol\. 4.*Target \$10\.00/,
  ]);
});

test("adding a wishlist item clears the search", async ({ page }) => {
  await openAppWithItems(page, [WISHLIST_ITEM], "/wishlist");
  await getField(page, "Search").fill("berserk");
  await getButton(page, "Add to wishlist").click();
  await getButton(page, "Manual").click();
  await getField(page, "Title").fill("Saga #8");
  await saveForm(page);
  await getButton(page, "Back").click();
  await getTab(page, "Wishlist").click();
  await expect(getItemCards(page)).toHaveCount(2);
});

test("opening an item keeps the search", async ({ page }) => {
  await openAppWithItems(page, [WISHLIST_ITEM], "/wishlist");
  await getField(page, "Search").fill("berserk");
  await getItemCards(page).getByText(WISHLIST_ITEM.title).click();
  await getButton(page, "Back").click();
  await expect(getField(page, "Search")).toHaveValue("berserk");
});

test("system back to the Add tab hides the snackbar", async ({ page }) => {
  await page.goto("/add?status=wishlist");
  await getButton(page, "Manual").click();
  await getField(page, "Title").fill("Saga #8");
  await saveForm(page);
  await expect(getButton(page, "Undo")).toBeVisible();
  await page.goBack();
  await expect(getButton(page, "Manual")).toBeVisible();
  // The timeout is below the 10 s after which the snackbar hides by itself.
  await expect(getButton(page, "Undo")).toBeHidden({ timeout: 5_000 });
});

test("acceptance 7: Got it moves the item to the collection with its purchase price", async ({
  page,
}) => {
  await openAppWithItems(page, [WISHLIST_ITEM], "/wishlist");
  await submitPurchase(page, "8");
  await expect(getText(page, "Your wishlist is empty")).toBeVisible();
  await getTab(page, "Collection").click();
  await getItemCards(page).getByText(WISHLIST_ITEM.title).click();
  await getButton(page, "Edit").click();
  await expect(getField(page, "Purchase price")).toHaveValue("8");
});

test("Move to collection on the detail screen asks for the price", async ({
  page,
}) => {
  await openAppWithItems(page, [WISHLIST_ITEM], "/wishlist");
  await getItemCards(page).getByText(WISHLIST_ITEM.title).click();
  await getButton(page, "Move to collection").click();
  await getField(page, "Purchase price").fill("8");
  await getButton(page, "Save").click();
  await expect(getText(page, "Purchase price$8.00")).toBeVisible();
});

test("a currency selected after typing a sign is the one saved", async ({
  page,
}) => {
  await openAppWithItems(page, [WISHLIST_ITEM], "/wishlist");
  await getButton(page, "Got it").click();
  await getField(page, "Purchase price").fill("€8");
  await getButton(page, "Currency").click();
  await getRadio(page, "GBP · Pound sterling").click();
  await getButton(page, "Save").click();
  await getTab(page, "Collection").click();
  await expect(getItemCards(page)).toHaveText([/£8\.00/]);
});

test("Got it shows an error for an invalid price", async ({ page }) => {
  await openAppWithItems(page, [WISHLIST_ITEM], "/wishlist");
  await submitPurchase(page, "-5");
  await expect(getField(page, "Purchase price")).toHaveAttribute(
    "aria-invalid",
    "true",
  );
  await expectAccessible(page);
});

test("Got it keeps the typed price when storage is full", async ({ page }) => {
  await openAppWithItems(page, [WISHLIST_ITEM], "/wishlist");
  await expect(getItemCards(page)).toHaveCount(1);
  await simulateFullStorage(page);
  await submitPurchase(page, "8");
  await expect(getText(page, /Could not save/)).toBeVisible();
  await expect(getField(page, "Purchase price")).toHaveValue("8");
});

test("Got it adds a copy and its price to an owned item with the same code", async ({
  page,
}) => {
  const ownedItem = { ...WISHLIST_ITEM, status: "owned" } as const;
  await openAppWithItems(page, [WISHLIST_ITEM, ownedItem], "/wishlist");
  await submitPurchase(page, "8");
  await getButton(page, "Add another copy").click();
  await expect(getText(page, "Your wishlist is empty")).toBeVisible();
  await getTab(page, "Collection").click();
  await expect(getItemCards(page)).toHaveText([/\$8\.00 ×2/]);
});
