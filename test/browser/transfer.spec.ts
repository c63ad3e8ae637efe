import { readFile } from "node:fs/promises";
import { EXPORTED_ITEMS } from "../../src/lib/transfer/__tests__/fixtures/exports/items";
import { openAppWithItems, simulateFullStorage } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getItemCards,
  getRadio,
  getSwitch,
  getText,
  test,
} from "./support/test";

const SAMPLES_DIRECTORY = "src/lib/transfer/__tests__/fixtures/samples";
const THREE_ROW_CSV = "title,type\nSaga,comic\n,manga\nPikachu,card\n";

/** `file` is a path or a Playwright file payload. */
async function chooseFile(page, file) {
  const chooserPromise = page.waitForEvent("filechooser");
  await getButton(page, "Choose file").click();
  await (await chooserPromise).setFiles(file);
}

function createFilePayload(content, name = "list.csv") {
  return {
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  };
}

async function openPreview(page, content, name?) {
  await page.goto("/import");
  await chooseFile(page, createFilePayload(content, name));
}

async function downloadExport(page, buttonName = "Export file") {
  const downloadPromise = page.waitForEvent("download");
  await getButton(page, buttonName).click();
  const download = await downloadPromise;
  const text = await readFile(await download.path(), "utf8");
  return { name: download.suggestedFilename(), text };
}

async function exportJson(page) {
  await page.goto("/export");
  await getRadio(page, "JSON").click();
  return downloadExport(page);
}

function parseItemsWithoutUpdatedAt({ text }) {
  return JSON.parse(text).items.map(({ updatedAt, ...fields }) => fields);
}

test("acceptance check 9: a CSV row without a title is skipped with its reason", async ({
  page,
}) => {
  await openPreview(page, THREE_ROW_CSV);
  await expect(getText(page, "2 valid")).toBeVisible();
  await expect(getText(page, "1 invalid")).toBeVisible();
  await expectAccessible(page);

  await getButton(page, "Import 2 items").click();
  await expect(getText(page, "2 added")).toBeVisible();
  await expect(getText(page, "1 skipped")).toBeVisible();
  await expect(getText(page, "missing title")).toBeVisible();
  await expectAccessible(page);

  await getButton(page, "View collection").click();
  await expect(getItemCards(page)).toHaveCount(2);
});

test("acceptance check 10: a JSON export restores deleted items with equal values", async ({
  page,
}) => {
  const items = EXPORTED_ITEMS.map((item) => ({ ...item, status: "owned" }));
  await openAppWithItems(page, items);
  const firstExport = await exportJson(page);

  await page.goto("/");
  await getButton(page, "Select").click();
  await getButton(page, "Select all").click();
  await getButton(page, "Delete").click();
  await getButton(page.getByRole("dialog"), "Delete").click();
  await expect(getText(page, "No items yet")).toBeVisible();

  await getButton(page, "Import").click();
  await chooseFile(page, createFilePayload(firstExport.text, firstExport.name));
  await getButton(page, "Import 5 items").click();
  await getButton(page, "View collection").click();
  await expect(getItemCards(page)).toHaveCount(5);
  expect(parseItemsWithoutUpdatedAt(await exportJson(page))).toEqual(
    parseItemsWithoutUpdatedAt(firstExport),
  );
});

test("another app's file imports with the chosen type, titles and columns", async ({
  page,
}) => {
  await page.goto("/import");
  await chooseFile(page, `${SAMPLES_DIRECTORY}/clz-comics-full.csv`);
  await expect(getText(page, /^Left out: Age, .*Cover Price/)).toBeVisible();
  await expect(getButton(page, "Import")).toBeDisabled();
  await getRadio(page, "Comic").click();
  await getSwitch(page, "Build titles from series and number").click();

  await getButton(page, "Change columns").click();
  await getButton(page, "Age: Left out").click();
  await expectAccessible(page);
  await getRadio(page, "Tags").click();
  await getButton(page, "Done").click();
  await getButton(page, "Import 8 items").click();
  await expect(getText(page, "8 added")).toBeVisible();

  expect(JSON.parse((await exportJson(page)).text).items[2]).toMatchObject({
    type: "comic",
    title: "Saga #7A",
    tags: ["Modern"],
  });
});

test("the preview asks which of two Price columns to use", async ({ page }) => {
  await page.goto("/import");
  await chooseFile(page, `${SAMPLES_DIRECTORY}/myfigurecollection.csv`);
  await getRadio(page, "Figure").click();
  await expect(getText(page, "$142.50")).toBeVisible();
  await expectAccessible(page);
  await getRadio(page, "Column 6").click();
  await expect(getText(page, "$18,800.00")).toBeVisible();
});

test("an ambiguous price column blocks the import until it is answered", async ({
  page,
}) => {
  await openPreview(page, "title;type;purchasePrice\nSaga;comic;1.250\n");
  await expect(getText(page, /^Answer the question/)).toBeVisible();
  await expect(getButton(page, "Import")).toBeDisabled();
  await getRadio(page, "Decimal comma").click();
  await expect(getText(page, "$1,250.00")).toBeVisible();
  await expect(getButton(page, "Import 1 item")).toBeEnabled();
});

test("cancelling Change file keeps the preview", async ({ page }) => {
  await openPreview(page, THREE_ROW_CSV);
  const chooserPromise = page.waitForEvent("filechooser");
  await getButton(page, "Change file").click();
  await (await chooserPromise).element().dispatchEvent("cancel");
  await getButton(page, "Import 2 items").click();
  await expect(getText(page, "2 added")).toBeVisible();
});

test("the preview shows only the first 20 rows", async ({ page }) => {
  await openPreview(page, `title,type\n${"Saga,comic\n".repeat(25)}`);
  await expect(getText(page, "and 5 more rows")).toBeVisible();
  await expect(page.getByRole("listitem")).toHaveCount(20);
});

test("the summary names the row, column and value of a bad price", async ({
  page,
}) => {
  await openPreview(page, "title,type,purchasePrice\nSaga,comic,abc\n");
  await getButton(page, "Import 1 item").click();
  await expect(getText(page, "1 added")).toBeVisible();
  await expect(getText(page, "Row 2 · purchasePrice · “abc”")).toBeVisible();
});

test("Undo removes the whole import", async ({ page }) => {
  await openAppWithItems(page, [{ title: "Bone" }], "/import");
  await chooseFile(page, createFilePayload(THREE_ROW_CSV));
  await getButton(page, "Import 2 items").click();
  await getButton(page, "Undo").click();
  await expect(getText(page, "Undone")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getItemCards(page)).toHaveText([/Bone/]);
});

test("a double tap on Import leaves the summary open", async ({ page }) => {
  await openPreview(page, THREE_ROW_CSV);
  const importButton = getButton(page, "Import 2 items");
  const { x, y, width, height } = await importButton.boundingBox();
  await importButton.click();
  await expect(getText(page, "2 added")).toBeVisible();
  await page.mouse.click(x + width / 2, y + height / 2);
  await getButton(page, "View collection").click();
  await expect(getItemCards(page)).toHaveCount(2);
});

test("rows imported before are added again only on request", async ({
  page,
}) => {
  await openPreview(page, THREE_ROW_CSV);
  await getButton(page, "Import 2 items").click();
  await getButton(page, "Import another file").click();
  await chooseFile(page, createFilePayload(THREE_ROW_CSV));
  await expect(getText(page, "2 imported before")).toBeVisible();
  await expect(getButton(page, "Import 0 items")).toBeVisible();

  await getSwitch(page, "Import them again").click();
  await getButton(page, "Import 2 items").click();
  await getButton(page, "View collection").click();
  await expect(getItemCards(page)).toHaveCount(4);
});

test("a file that is not UTF-8 gets the cause and the fix", async ({
  page,
}) => {
  await page.goto("/import");
  await chooseFile(page, `${SAMPLES_DIRECTORY}/turkish-sheet-windows-1254.csv`);
  await expect(page.getByRole("alert")).toHaveText(
    /not UTF-8.*Save it as CSV UTF-8/,
  );
  await expectAccessible(page);
});

test("an import that fails on full storage can be retried", async ({
  page,
}) => {
  await openPreview(page, THREE_ROW_CSV);
  const restoreStorage = await simulateFullStorage(page);
  await getButton(page, "Import 2 items").click();
  await expect(page.getByRole("alert")).toHaveText(/storage may be full/);
  await restoreStorage();
  await getButton(page, "Import 2 items").click();
  await expect(getText(page, "2 added")).toBeVisible();
});

test("a CSV export of the wishlist has only wishlist items", async ({
  page,
}) => {
  await openAppWithItems(
    page,
    [{ title: "Saga" }, { title: "Işık", status: "wishlist" }],
    "/export",
  );
  await getRadio(page, "CSV").click();
  await getRadio(page, "Wishlist only").click();
  await expectAccessible(page);
  const { name, text } = await downloadExport(page);
  expect(name).toMatch(/^rafta-wishlist-[\d-]+\.csv$/);
  expect(text.trim().split("\r\n").slice(1)).toEqual([
    expect.stringContaining(",Işık,"),
  ]);
});

test("each part of a large export is shared by its own tap", async ({
  page,
}) => {
  await openAppWithItems(page, Array(5001).fill({ title: "Saga" }), "/export");
  await getRadio(page, "JSON").click();
  const parts = [
    await downloadExport(page),
    await downloadExport(page, "Export part 2 of 2"),
  ];
  expect(parts.map(({ text }) => JSON.parse(text).items.length)).toEqual([
    5000, 1,
  ]);
  await expectAccessible(page);
});

test("an empty archive has nothing to export", async ({ page }) => {
  await page.goto("/export");
  await expect(getText(page, "Nothing to export yet")).toBeVisible();
  await expectAccessible(page);
});

test.describe("in Turkey", () => {
  test.use({ locale: "tr-TR" });

  test("a CSV export has semicolons and decimal commas", async ({ page }) => {
    await openAppWithItems(
      page,
      [{ title: "Zagor", purchasePrice: "85.50" }],
      "/export",
    );
    const { text } = await downloadExport(page, "Dosyayı dışa aktar");
    expect(text).toContain(";85,50;");
  });
});
