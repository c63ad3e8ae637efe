import { openAppWithItems } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getField,
  getTab,
  getText,
  test,
} from "./support/test";

test.use({ timezoneId: "America/New_York" });

test("acceptance 1: a fresh install shows the empty collection and zero totals", async ({
  page,
}) => {
  await page.goto("/");
  await expect(getText(page, "No items yet")).toBeVisible();
  await expect(getButton(page, "Add")).toBeVisible();
  await expect(getButton(page, "Import")).toBeVisible();
  await getTab(page, "Stats").click();
  await expect(page.getByTestId("total-items")).toHaveText("0");
  await expect(page.getByTestId("total-value")).toHaveText("$0.00");
  await expect(getButton(page, "Add items")).toBeVisible();
});

test("acceptance 5: the total multiplies by quantity and excludes the wishlist", async ({
  page,
}) => {
  await openAppWithItems(
    page,
    [
      { title: "A", currentValue: "10.00", quantity: 2 },
      { title: "B", currentValue: "5.00" },
      { title: "C", currentValue: "100.00", status: "wishlist" },
    ],
    "/stats",
  );
  await expect(page.getByTestId("total-value")).toHaveText("$25.00");
  await expect(page.getByTestId("total-items")).toHaveText("2");
});

test("an 11-digit total fits on one line at 320 wide", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openAppWithItems(
    page,
    [{ title: "A", currentValue: "999999999.99", quantity: 12 }],
    "/stats",
  );
  const total = page.getByTestId("total-value");
  await expect(total).toHaveText("$11,999,999,999.88");
  await expect(total).toHaveCSS("height", "38px");
  expect(
    await total.evaluate((node) => node.scrollWidth - node.clientWidth),
  ).toBe(0);
});

test("the footnotes and breakdowns account for every owned item", async ({
  page,
}) => {
  await openAppWithItems(
    page,
    [
      { title: "A", purchasePrice: "10.00", quantity: 3, condition: "mint" },
      { title: "B", purchasePrice: "10.00", currentValue: "0.00" },
      { title: "C", type: "card" },
      { title: "D", type: "card", currentValue: "70.00", currency: "EUR" },
    ],
    "/stats",
  );
  await expect(getText(page, "1 item counted at purchase price")).toBeVisible();
  await expect(getText(page, "1 item has no price")).toBeVisible();
  await expect(getText(page, "1 item in other currencies")).toBeVisible();
  await expect(page.getByTestId("breakdown-row")).toContainText([
    "Comic2 items$30.00",
    "Card2 items—",
    "Mint1 item$30.00",
    "Not set3 items$0.00",
  ]);
  await expectAccessible(page);
});

test("an edit after local midnight adds a day to the chart", async ({
  page,
}) => {
  await page.clock.setSystemTime("2026-03-07T23:50-05:00");
  await openAppWithItems(
    page,
    [
      { title: "A", currentValue: "25.00" },
      { title: "B", status: "wishlist" },
    ],
    "/stats",
  );
  await expect(getText(page, /^Starting at \$25\.00/)).toBeVisible();

  await page.clock.setSystemTime("2026-03-08T00:01-05:00");
  await getTab(page, "Wishlist").click();
  await getButton(page, "Got it").click();
  await getField(page, "Purchase price").fill("8");
  await getButton(page, "Save").click();
  await getTab(page, "Stats").click();
  await expect(
    getText(page, "Up $8.00 since 7 March 2026, from $25.00 to $33.00."),
  ).toBeVisible();
});
