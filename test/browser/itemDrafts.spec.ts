import {
  createJpegFile,
  expectFieldValues,
  fillFields,
  pickPhotos,
  saveForm,
  waitForStoredDraft,
} from "./support/itemForm";
import { openAppWithItems, simulateFullStorage } from "./support/storage";
import {
  expect,
  getButton,
  getField,
  getItemCards,
  getText,
  test,
} from "./support/test";

test("three quick taps on Save store one item", async ({ page }) => {
  await page.goto("/item/new?type=comic");
  await fillFields(page, { Title: "Watchmen" });
  await getButton(page, "Save").evaluate((button: HTMLElement) => {
    button.click();
    button.click();
    button.click();
  });
  await expect(getButton(page, "Edit")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getItemCards(page)).toHaveCount(1);
});

test("a double tap on Save and add next stores one item", async ({ page }) => {
  await page.goto("/item/new?type=comic");
  await fillFields(page, { Series: "Saga", Issue: "1" });
  const button = getButton(page, "Save and add next");
  // Taps the same position as soon as the next item's form replaces this one.
  await button.evaluate((element) => {
    const { x, y } = element.getBoundingClientRect();
    new MutationObserver((_, observer) => {
      if (element.isConnected) return;
      observer.disconnect();
      document.elementFromPoint(x + 10, y + 10).click();
    }).observe(document.body, { childList: true, subtree: true });
  });
  await button.click();
  await expectFieldValues(page, { Issue: "2" });
  await getButton(page, "Back").click();
  await expect(getItemCards(page)).toHaveCount(1);
});

test("a half-filled form comes back after the app is killed", async ({
  page,
}) => {
  const texts = {
    Series: "Akira",
    Volume: "3",
    "Purchase price": "12,",
    Notes: "Half a sen",
  };
  await page.goto("/item/new?type=manga");
  await pickPhotos(page, "Camera", [createJpegFile(30, 40)]);
  await expect(getButton(page, "Cover, photo 1 of 1")).toBeVisible();
  await fillFields(page, texts);
  await waitForStoredDraft(page, texts.Notes);

  await page.goto("/");
  await expectFieldValues(page, texts);
  await expect(
    getButton(page, "Cover, photo 1 of 1").locator("img"),
  ).toHaveJSProperty("naturalWidth", 30);
});

test("an empty form comes back if the app is killed while the camera is open", async ({
  page,
}) => {
  await page.goto("/item/new?type=model_car");
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Camera").click();
  await fileChooser;
  await waitForStoredDraft(page, "model_car");

  await page.goto("/");
  await expect(getField(page, "Scale")).toBeVisible();
});

test("a half-filled run comes back after the app is killed", async ({
  page,
}) => {
  const texts = { Series: "Akira", Numbers: "1-6" };
  await page.goto("/item/run?type=manga");
  await fillFields(page, texts);
  await waitForStoredDraft(page, texts.Numbers);

  await page.goto("/");
  await expectFieldValues(page, texts);
});

test("leaving a half-filled form needs a confirmed Discard", async ({
  page,
}) => {
  await page.goto("/item/new?type=comic");
  await fillFields(page, { Title: "Watchmen" });
  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();
  await expectFieldValues(page, { Title: "Watchmen" });

  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();
  await expect(getText(page, "No items yet")).toBeVisible();
  await page.goto("/item/new?type=comic");
  await expect(getField(page, "Title")).toBeEmpty();
});

test("full storage keeps the form until it can be saved", async ({ page }) => {
  await openAppWithItems(page, [{ title: "Maus" }], "/item/new?type=comic");
  await fillFields(page, { Title: "Watchmen" });
  const restoreStorage = await simulateFullStorage(page);
  await getButton(page, "Save").click();
  await expect(getText(page, /^Could not save/)).toBeVisible();
  await expectFieldValues(page, { Title: "Watchmen" });

  await restoreStorage();
  await saveForm(page);
  await page.goto("/");
  await expect(getItemCards(page)).toHaveCount(2);
});
