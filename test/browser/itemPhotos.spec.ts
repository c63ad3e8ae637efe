import jpeg from "jpeg-js";
import {
  createJpegFile,
  fillFields,
  pickPhotos,
  saveForm,
} from "./support/itemForm";
import {
  expect,
  expectAccessible,
  getButton,
  getDialog,
  getText,
  test,
} from "./support/test";

/** A big-endian EXIF block with orientation 6 and a GPS latitude of 41°. */
const ROTATED_EXIF_WITH_GPS = Buffer.from(
  [
    "457869660000 4d4d002a00000008",
    "0002 011200030000000100060000 882500040000000100000026 00000000",
    "0001 000200050000000300000038 00000000",
    "0000002900000001 0000000000000001 0000000000000001",
  ]
    .join("")
    .replaceAll(" ", ""),
  "hex",
);

/** The full-size image of a carousel page, which is drawn over a blurred thumbnail. */
function getCarouselImage(page, name) {
  return getButton(page, name).locator("img").nth(1);
}

async function openFormWithPhotos(page, files) {
  await page.goto("/item/new?type=figure");
  await fillFields(page, { Title: "Boba Fett" });
  await pickPhotos(page, "Gallery", files);
}

test("a rotated photo is stored upright, resized and without its position", async ({
  page,
}) => {
  await openFormWithPhotos(page, [
    createJpegFile(2000, 500, ROTATED_EXIF_WITH_GPS),
  ]);
  await expect(getButton(page, "Cover, photo 1 of 1")).toBeVisible();
  await saveForm(page);
  const bytes = await getCarouselImage(page, "Photo 1 of 1").evaluate(
    async (image) => {
      const response = await fetch(image.src);
      return [...new Uint8Array(await response.arrayBuffer())];
    },
  );
  const { width, height, exifBuffer } = jpeg.decode(Buffer.from(bytes));
  expect({ width, height }).toEqual({ width: 400, height: 1600 });
  expect(exifBuffer).toBeUndefined();
});

test("photos after the tenth are refused", async ({ page }) => {
  await openFormWithPhotos(page, Array(11).fill(createJpegFile(30, 40)));
  await expect(
    getText(page, "An item can have up to 10 photos."),
  ).toBeVisible();
  await expect(getButton(page, "Cover, photo 1 of 10")).toBeVisible();
  await expect(getButton(page, "Camera")).toBeDisabled();
});

test("a photo made the cover comes first", async ({ page }) => {
  await openFormWithPhotos(page, [
    createJpegFile(30, 40),
    createJpegFile(50, 40),
  ]);
  await getButton(page, "Photo 2 of 2").click();
  await expectAccessible(page);
  await getButton(page, "Make cover").click();
  await saveForm(page);
  await expect(getCarouselImage(page, "Photo 1 of 2")).toHaveJSProperty(
    "naturalWidth",
    50,
  );
});

test("a swipe shows the next photo without opening it", async ({ page }) => {
  await openFormWithPhotos(page, Array(2).fill(createJpegFile(30, 40)));
  await expect(getButton(page, "Photo 2 of 2")).toBeVisible();
  await saveForm(page);
  await getButton(page, "Photo 1 of 2").hover({ position: { x: 350, y: 100 } });
  await page.mouse.down();
  await page.mouse.move(30, 156, { steps: 10 });
  await page.mouse.up();
  await expect(getButton(page, "Photo 2 of 2")).toBeInViewport({ ratio: 0.99 });
  await expect(getDialog(page, "Photos")).toBeHidden();
});

test("a full-screen photo zooms on a double tap", async ({
  page,
  viewport,
}) => {
  await openFormWithPhotos(page, [createJpegFile(30, 40)]);
  await expect(getButton(page, "Cover, photo 1 of 1")).toBeVisible();
  await saveForm(page);
  await getButton(page, "Photo 1 of 1").click();
  const image = getDialog(page, "Photos").locator("img");
  const measureWidth = async () => (await image.boundingBox()).width;
  await expect.poll(measureWidth).toBe(viewport.width);
  await expectAccessible(page);
  await page.mouse.dblclick(viewport.width / 2, viewport.height / 2);
  await expect.poll(measureWidth).toBeGreaterThan(viewport.width * 2);
});

test("a duplicate has the photo of its original", async ({ page }) => {
  await openFormWithPhotos(page, [createJpegFile(30, 40)]);
  await expect(getButton(page, "Cover, photo 1 of 1")).toBeVisible();
  await saveForm(page);
  await getButton(page, "Duplicate").click();
  await fillFields(page, { Title: "Jango Fett" });
  await saveForm(page);
  await expect(getText(page, "Jango Fett")).toBeVisible();
  await expect(getCarouselImage(page, "Photo 1 of 1")).toHaveJSProperty(
    "naturalWidth",
    30,
  );
});

test("a lookup's cover becomes an ordinary photo", async ({ page }) => {
  const code = "9780306406157";
  await page.route("**/api/lookup*", (route) =>
    route.fulfill({
      json: {
        code,
        title: "Sample Title",
        source: "server",
        coverUrl: "/cover.jpg",
      },
    }),
  );
  await page.route("**/api/cover.jpg", (route) =>
    route.fulfill({
      contentType: "image/jpeg",
      body: createJpegFile(60, 90).buffer,
    }),
  );
  await page.goto(`/item/new?type=comic&code=${code}`);
  await expect(getButton(page, "Cover, photo 1 of 1")).toBeVisible();
  await saveForm(page);
  await page.unroute("**/api/cover.jpg");
  await page.reload();
  await expect(getCarouselImage(page, "Photo 1 of 1")).toHaveJSProperty(
    "naturalWidth",
    60,
  );
});
