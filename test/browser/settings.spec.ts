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

async function switchToTurkish(page) {
  await getButton(page, "Language").click();
  await getRadio(page, "Türkçe").click();
}

test("changing the language reformats money immediately", async ({ page }) => {
  await openAppWithItems(page, [{ title: "Akira", currentValue: "1234.50" }]);
  await getTab(page, "More").click();
  await switchToTurkish(page);
  await getTab(page, "Koleksiyon").click();
  await expect(getItemCards(page)).toContainText(["$1.234,50"]);
});

test("the selected language persists across a restart", async ({ page }) => {
  await page.goto("/more");
  await switchToTurkish(page);
  await expectAccessible(page);
  await page.reload();
  await expect(getButton(page, "Dil")).toBeVisible();
});

test("a new item uses the selected default currency", async ({ page }) => {
  await page.goto("/more");
  await getButton(page, "Default currency").click();
  await expectAccessible(page);
  await getRadio(page, "EUR · Euro").click();
  await getTab(page, "Add").click();
  await getButton(page, "Manual").click();
  await expect(getButton(page, "Currency")).toContainText("EUR");
});

test("About shows the version and the data credits", async ({ page }) => {
  await page.goto("/more");
  await getButton(page, "About").click();
  await expect(getText(page, /^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(getButton(page, "Grand Comics Database")).toBeVisible();
  await expectAccessible(page);
});

test("a link that cannot be opened shows a failure", async ({ page }) => {
  await page.addInitScript(() => {
    window.open = () => {
      throw new Error("No browser is installed.");
    };
  });
  await page.goto("/about");
  await getButton(page, "Grand Comics Database").click();
  await expect(getText(page, /^Could not open the page/)).toBeVisible();
});

test("an unknown route links back to the collection", async ({ page }) => {
  await page.goto("/unknown");
  await expect(getText(page, "Page not found")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Go to my collection").click();
  await expect(getText(page, "No items yet")).toBeVisible();
});

test.describe("with a Turkish system locale", () => {
  test.use({ locale: "tr-TR" });

  test("the app starts in Turkish with lira as the default currency", async ({
    page,
  }) => {
    await page.goto("/more");
    await expect(getButton(page, "Varsayılan para birimi")).toContainText(
      "TRY",
    );
  });
});
