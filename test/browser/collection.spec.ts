import { openAppWithItems, simulateFullStorage } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getCheckbox,
  getField,
  getItemCards,
  getRadio,
  getSwitch,
  getTab,
  getText,
  test,
} from "./support/test";

const ITEMS = [
  { type: "manga", title: "Akira", currentValue: "8.00", condition: "good" },
  {
    type: "manga",
    title: "Berserk",
    purchasePrice: "20.00",
    tags: ["signed"],
    favorite: true,
  },
  {
    type: "card",
    title: "Pokémon Pikachu",
    currentValue: "50.00",
    quantity: 2,
    tags: ["signed"],
  },
  { type: "comic", title: "Zagor", currentValue: "300.00", currency: "TRY" },
];

function createSagaIssues(numbers) {
  return numbers.map((number) => ({
    title: `Saga #${number}`,
    series: "Saga",
    publisher: "Image",
    issueNumber: String(number),
  }));
}

async function sortBy(page, field, direction) {
  await getButton(page, "Sort").click();
  await getRadio(page, field).click();
  await getRadio(page, direction).click();
  await getButton(page, "Done").click();
}

async function selectView(page, viewName) {
  await getButton(page, "View").click();
  await getRadio(page, viewName).click();
}

test("acceptance check 6: manga are filtered and sorted by price descending", async ({
  page,
}) => {
  await openAppWithItems(page, ITEMS);
  await getButton(page, "Filter").click();
  await getCheckbox(page, "Manga").click();
  await expectAccessible(page);
  await getButton(page, "Show 2 items").click();
  await sortBy(page, "Price", "High to low");
  await expect(getItemCards(page)).toHaveText([/Berserk/, /Akira/]);
});

test("the totals list each currency separately", async ({ page }) => {
  await openAppWithItems(page, ITEMS);
  await expect(getText(page, "$128.00 · ₺300.00")).toBeVisible();
  await expectAccessible(page);
});

test("a type chip limits the totals to that type", async ({ page }) => {
  await openAppWithItems(page, ITEMS);
  await getRadio(page, "Manga").click();
  await expect(getText(page, "2 items")).toBeVisible();
  await expect(getText(page, "$28.00")).toBeVisible();
});

test("search ignores accents and word order", async ({ page }) => {
  await openAppWithItems(page, ITEMS);
  await getField(page, "Search").pressSequentially("pika pokemon");
  await expect(getItemCards(page)).toHaveText([/Pokémon Pikachu/]);
});

test("a search with no results offers to show everything", async ({ page }) => {
  await openAppWithItems(page, ITEMS);
  await getField(page, "Search").fill("tintin");
  await getButton(page, "Show everything").click();
  await expect(getItemCards(page)).toHaveCount(4);
});

test("pressing an active filter chip removes only that filter", async ({
  page,
}) => {
  await openAppWithItems(page, ITEMS);
  await getButton(page, "Filter").click();
  await getCheckbox(page, "signed").click();
  await getSwitch(page, "Favourites only").click();
  await getButton(page, "Show 1 item").click();
  await getButton(page, "Remove filter: Favourites").click();
  await expect(getItemCards(page)).toHaveCount(2);
});

test("a price range matches only its own currency", async ({ page }) => {
  await openAppWithItems(page, ITEMS);
  await getButton(page, "Filter").click();
  await getField(page, "Lowest price").fill("30");
  await getButton(page, "Show 1 item").click();
  await expect(getItemCards(page)).toHaveText([/Pikachu/]);
});

test("a reversed price range is rejected at the field", async ({ page }) => {
  await openAppWithItems(page, ITEMS);
  await getButton(page, "Filter").click();
  await getField(page, "Lowest price").fill("30");
  await getField(page, "Highest price").fill("9");
  await expect(getText(page, "This is below the lowest price.")).toBeVisible();
  await expect(getButton(page, /^Show \d/)).toBeDisabled();
});

test("the sort and view persist across a restart", async ({ page }) => {
  await openAppWithItems(page, ITEMS);
  await sortBy(page, "Title", "Z to A");
  await selectView(page, "Covers");
  await expectAccessible(page);
  await page.reload();
  await expect(getItemCards(page)).toHaveText([
    /Zagor/,
    /Pikachu/,
    /Berserk/,
    /Akira/,
  ]);
  await getButton(page, "View").click();
  await expect(getRadio(page, "Covers")).toBeChecked();
});

test("closing a sheet returns focus to the button that opened it", async ({
  page,
}) => {
  await openAppWithItems(page, ITEMS);
  await getButton(page, "Sort").click();
  await expectAccessible(page);
  await page.keyboard.press("Escape");
  await expect(getButton(page, "Sort")).toBeFocused();
});

test("a long press toggles favourite", async ({ page }) => {
  await openAppWithItems(page, [{ title: "Akira" }]);
  await getText(page, "Akira").hover();
  await page.mouse.down();
  await expect(getCheckbox(page, "Favourite: Akira")).toBeChecked();
});

test("a favourite that cannot be stored shows an error and stays unset", async ({
  page,
}) => {
  await openAppWithItems(page, [{ title: "Akira" }]);
  const favoriteButton = getCheckbox(page, "Favourite: Akira");
  await favoriteButton.waitFor();
  await simulateFullStorage(page);
  await favoriteButton.click();
  await expect(getText(page, /^Could not save/)).toBeVisible();
  await expect(favoriteButton).not.toBeChecked();
});

test("expanding a series lists its items in number order", async ({ page }) => {
  await openAppWithItems(page, createSagaIssues([10, 2, 1]));
  await selectView(page, "By series");
  await getText(page, "1–2, 10").click();
  await expect(getItemCards(page)).toContainText([
    "Saga #1",
    "Saga #2",
    "Saga #10",
  ]);
});

test("a missing number goes to the wishlist in one tap", async ({ page }) => {
  await openAppWithItems(page, createSagaIssues([1, 2, 3, 4, 5, 6, 7, 9, 12]));
  await selectView(page, "By series");
  await getButton(page, "Add 8 to the wishlist").click();
  await expect(getButton(page, "8 is on your wishlist")).toBeVisible();
  await expectAccessible(page);
  await getTab(page, "Wishlist").click();
  await expect(getItemCards(page)).toHaveText([/Saga #8/]);
});

test("scrolling reaches the last item of a long list", async ({ page }) => {
  const numbers = Array.from({ length: 200 }, (_, index) => index + 1);
  await openAppWithItems(page, createSagaIssues(numbers));
  await sortBy(page, "Title", "A to Z");
  await getText(page, "Saga #2").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await getText(page, "Saga #200").count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test("the scroll position is preserved after opening an item", async ({
  page,
}) => {
  const numbers = Array.from({ length: 5000 }, (_, index) => index + 1);
  await openAppWithItems(page, createSagaIssues(numbers));
  await sortBy(page, "Title", "A to Z");
  await getText(page, "Saga #2").hover();
  await page.mouse.wheel(0, 3000);
  await getText(page, "Saga #32").click();
  await getButton(page, "Back").click();
  await expect(
    getItemCards(page).filter({ hasText: "Saga #32" }),
  ).toBeInViewport();
});

async function addItemManually(page, title) {
  await getTab(page, "Add").click();
  await getButton(page, "Manual").click();
  await getField(page, "Title").fill(title);
  await getButton(page, "Save").click();
  await getButton(page, "Edit").waitFor();
  await getButton(page, "Back").click();
}

test("an earlier search does not hide a newly added item", async ({ page }) => {
  await openAppWithItems(page, ITEMS);
  await getField(page, "Search").fill("berserk");
  await addItemManually(page, "Tex");
  await getTab(page, "Collection").click();
  await expect(getItemCards(page).first()).toContainText("Tex");
});

test("selecting the filter's currency removes a typed sign", async ({
  page,
}) => {
  await openAppWithItems(page, [
    { title: "Zagor", purchasePrice: "8.00", currency: "GBP" },
  ]);
  await getButton(page, "Filter").click();
  await getField(page, "Lowest price").fill("€5");
  await getButton(page, "Currency").click();
  await getRadio(page, "GBP · Pound sterling").click();
  await expect(getButton(page, "Show 1 item")).toBeEnabled();
});
