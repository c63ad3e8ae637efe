import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { test } from "./support/camera";
import { openAppWithItems } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getField,
  getHeading,
  getItemCards,
  getSwitch,
  getTab,
  getText,
} from "./support/test";

const MANGA_ISBN = "9781506711980";
const COMIC_UPC = "761941353067";

function readSampleCatalogue() {
  const csv = readFileSync("dev/samples/catalogue.csv", "utf8");
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

test("one item is added by camera in 3 taps", async ({ page, camera }) => {
  camera.showBarcode(MANGA_ISBN);
  await page.goto("/");
  await getTab(page, "Add").click();
  await getButton(page, "Scan").click();
  await expect(getField(page, "Title")).toHaveValue("Berserk Deluxe Vol. 1");
  await getButton(page, "Save").click();
  await expect(getButton(page, "Edit")).toBeVisible();

  await page.goto("/");
  await expect(getItemCards(page)).toHaveText([/Berserk Deluxe Vol. 1/]);
});

test("20 barcodes become 20 items in 5 taps", async ({ page, camera }) => {
  const products = readSampleCatalogue()
    .filter(({ code }) => code.length <= 13)
    .slice(0, 20);
  await page.goto("/");
  await getTab(page, "Add").click();
  await getButton(page, "Scan").click();
  await getSwitch(page, "Keep scanning").click();
  for (const { code, title } of products) {
    camera.showBarcode(code);
    await expect(getText(page, title)).toBeVisible();
  }
  await expectAccessible(page);
  await getButton(page, "Review").click();
  await getButton(page, "Add 20 items").click();
  await expect(getText(page, "20 items added")).toBeVisible();
  await expect(getTab(page, "Collection")).toHaveAttribute(
    "aria-selected",
    "true",
  );

  await page.goto("/stats");
  await expect(page.getByTestId("total-items")).toHaveText("20");
});

test("a comic's issue is read from a vertical barcode's add-on", async ({
  page,
  camera,
}) => {
  camera.showBarcode(`${COMIC_UPC}00311`, 90);
  await page.goto("/add");
  await getButton(page, "Scan").click();
  await expect(getField(page, "Issue")).toHaveValue("3");
  await expect(getField(page, "Title")).toHaveValue("Doomsday Clock #3");
});

test("a comic without a readable add-on asks for the issue", async ({
  page,
  camera,
}) => {
  await page.goto("/scan");
  await getSwitch(page, "Keep scanning").click();
  camera.showBarcode(COMIC_UPC);
  await getField(page, "Issue").fill("7");
  await expect(getText(page, "Doomsday Clock #7")).toBeVisible();
});

test("a stalled add-on read does not block the next scan", async ({
  page,
  camera,
}) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.toBlob = () => {};
  });
  await page.goto("/scan");
  await getSwitch(page, "Keep scanning").click();
  camera.showBarcode(`${COMIC_UPC}00311`);
  await expect(getText(page, "Reading the issue number…")).toBeVisible();
  camera.showBarcode(MANGA_ISBN);
  await expect(getText(page, "Berserk Deluxe Vol. 1")).toBeVisible();
  await expect(getText(page, "Reading the issue number…")).toBeVisible();
});

test("the camera stops behind another screen", async ({ page, camera }) => {
  await page.goto("/scan");
  await getSwitch(page, "Keep scanning").click();
  camera.showBarcode(`${COMIC_UPC}00311`);
  await expect(getText(page, "Doomsday Clock #3")).toBeVisible();
  const stream = await page
    .locator("video")
    .evaluateHandle((video) => video.srcObject);
  await getButton(page, "Review").click();
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});

test("the form's Code field is filled by camera", async ({ page, camera }) => {
  await page.goto("/item/new?type=manga");
  await getButton(page, "Scan a barcode").click();
  await expect(getSwitch(page, "Torch")).toBeVisible();
  await expectAccessible(page);
  camera.showBarcode(MANGA_ISBN);
  await expect(getField(page, "Code")).toHaveValue(MANGA_ISBN);
});

test("Scan to check answers offline in 1 tap", async ({ page, camera }) => {
  await openAppWithItems(page, [
    { title: "Berserk 1", code: MANGA_ISBN, condition: "good", quantity: 2 },
    { title: "Berserk 2", code: "9781506711997", status: "wishlist" },
  ]);
  await page.route("**/api/**", (route) => route.abort("internetdisconnected"));
  await getButton(page, "Scan to check").click();

  camera.showBarcode(MANGA_ISBN);
  await expect(getHeading(page, "You own this")).toBeVisible();
  await expect(getItemCards(page)).toHaveText([/Berserk 1.*2 copies.*Good/]);
  await expectAccessible(page);
  camera.showBarcode("9781506711997");
  await expect(getHeading(page, "On your wishlist")).toBeVisible();
  camera.showBarcode("9781506712000");
  await expect(getHeading(page, "No item has this code")).toBeVisible();
});

test.describe("without the camera permission", () => {
  test.use({ permissions: [] });

  test("the scanner explains why and offers Type code", async ({ page }) => {
    await page.goto("/scan");
    await expect(
      getHeading(page, "Rafta needs the camera to scan"),
    ).toBeVisible();
    await expect(getButton(page, "Open Settings")).toBeVisible();
    await expectAccessible(page);
    await getButton(page, "Type code").click();
    await expect(getField(page, "Code")).toBeFocused();
  });
});
