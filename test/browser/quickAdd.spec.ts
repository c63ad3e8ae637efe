import { openAppWithItems } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getDialog,
  getField,
  getHeading,
  getItemCards,
  getRadio,
  getTab,
  getText,
  test,
} from "./support/test";

const NO_MATCH = "No match — fill in manually";
const MANGA_ISBN = "9781506711980";
const UNKNOWN_EAN = "4006381333931";
const COMIC_UPC = "761941349190";

/** Types each code and Enter without touching the screen, as a Bluetooth scanner does. */
async function typeCodes(page, codes) {
  await expect(getField(page, "Code")).toBeFocused();
  for (const code of codes) await page.keyboard.type(`${code}\n`);
}

async function checkTypedCode(page, code) {
  await getButton(page, "Type code").click();
  await typeCodes(page, [code]);
}

function getTrayRows(page) {
  return page.getByTestId("tray-row").filter({ visible: true });
}

test.describe("Add tab", () => {
  test("preselects the last used type after a restart", async ({ page }) => {
    await page.goto("/add");
    await getRadio(page, "Card").click();
    await expectAccessible(page);
    await page.reload();
    await expect(getRadio(page, "Card")).toBeChecked();
  });

  test("returns to the collection when reopened from the tab bar", async ({
    page,
  }) => {
    await page.goto("/add?status=wishlist");
    await expect(getRadio(page, "To wishlist")).toBeChecked();
    await getTab(page, "Collection").click();
    await getTab(page, "Add").click();
    await expect(getRadio(page, "To collection")).toBeChecked();
  });
});

test.describe("Type code", () => {
  test("an unknown code opens the form with only the code", async ({
    page,
  }) => {
    await page.goto("/add");
    await getRadio(page, "Figure").click();
    await getButton(page, "Type code").click();
    await getField(page, "Code").fill(UNKNOWN_EAN);
    await expectAccessible(page);
    await getButton(page, "Look up").click();
    await expect(getText(page, NO_MATCH)).toBeVisible();
    await expect(getField(page, "Code")).toHaveValue(UNKNOWN_EAN);
    await expect(getField(page, "Title")).toHaveValue("");
    await expect(getField(page, "Brand")).toHaveValue("");
  });

  test("offline, the form opens with a notice and the item saves", async ({
    page,
    context,
  }) => {
    await page.goto("/type-code");
    await getField(page, "Code").fill("9780306406157");
    await context.setOffline(true);
    await getButton(page, "Look up").click();
    await expect(getText(page, NO_MATCH)).toBeVisible();
    await expect(getText(page, /You are offline/)).toBeVisible();
    await getField(page, "Title").fill("Offline book");
    await getButton(page, "Save").click();
    await expect(getButton(page, "Edit")).toBeVisible();

    await context.setOffline(false);
    await page.goto("/");
    await expect(getItemCards(page)).toHaveText([/Offline book/]);
  });

  test("a lookup without a response times out after 8 seconds", async ({
    page,
  }) => {
    await page.route("**/api/lookup?*", () => {});
    await page.goto("/type-code");
    await getField(page, "Code").fill(MANGA_ISBN);
    const startTime = Date.now();
    await getButton(page, "Look up").click();
    await expect(getField(page, "Title")).toBeEditable();
    await expect(getText(page, NO_MATCH)).toBeVisible();
    expect(Date.now() - startTime).toBeGreaterThanOrEqual(8000);
  });

  test("a failed checksum warns without blocking", async ({ page }) => {
    await page.goto("/type-code");
    await getField(page, "Code").fill("9780306406158");
    await expect(page.getByRole("alert")).toContainText("checksum");
    await expect(getButton(page, "Look up")).toBeEnabled();
  });
});

test.describe("brands that share a code's prefix", () => {
  const CODE = "887961189599";
  const CARS = [
    { brand: "Tomica" },
    { brand: "Tomica" },
    { brand: "Hot Wheels", code: "887961100006" },
    { brand: "Matchbox", code: "887961100013" },
  ].map((car) => ({ type: "model_car", title: "Car", ...car }));
  const EXPECTED_BRANDS = ["Hot Wheels", "Matchbox", "Tomica"];
  const getBrandChips = (page) =>
    getButton(page, /^(Hot Wheels|Matchbox|Tomica)$/);

  test("are suggested first in the form", async ({ page }) => {
    await openAppWithItems(page, CARS, `/item/new?type=model_car&code=${CODE}`);
    await expect(getBrandChips(page)).toHaveText(EXPECTED_BRANDS);
  });

  test("are suggested first for a tray row", async ({ page }) => {
    await openAppWithItems(page, CARS, "/type-code?mode=batch&type=model_car");
    await typeCodes(page, [CODE]);
    await getButton(page, "Review").click();
    await getButton(page, /Needs a title/).click();
    await expect(getBrandChips(page)).toHaveText(EXPECTED_BRANDS);
  });
});

test.describe("tray", () => {
  test("survives a restart", async ({ page }) => {
    await page.goto("/type-code?mode=batch");
    await typeCodes(page, [UNKNOWN_EAN, MANGA_ISBN]);
    await expect(getText(page, "Matched")).toBeVisible();
    await page.goto("/add");
    await getButton(page, "Review").click();
    await expect(getTrayRows(page)).toHaveText([
      /Needs a title/,
      /Berserk Deluxe Vol. 1/,
    ]);
  });

  test("looks codes up again when the network returns", async ({
    page,
    context,
  }) => {
    await page.goto("/type-code?mode=batch");
    await expect(getField(page, "Code")).toBeFocused();
    await context.setOffline(true);
    await typeCodes(page, [MANGA_ISBN]);
    await getButton(page, "Review").click();
    await expect(getText(page, /No connection/)).toBeVisible();
    await context.setOffline(false);
    await expect(getTrayRows(page)).toHaveText([/Berserk Deluxe Vol. 1/]);
  });

  test("keeps an untitled row until it has a title", async ({ page }) => {
    await page.goto("/type-code?mode=batch");
    await typeCodes(page, [MANGA_ISBN, UNKNOWN_EAN]);
    await getButton(page, "Review").click();
    await getButton(page, "Add 1 item").click();
    await expect(getTrayRows(page)).toHaveText([/Needs a title/]);

    await getButton(page, /Needs a title/).click();
    await expect(getField(page, "Title")).toBeFocused();
    await expectAccessible(page);
    await page.keyboard.type("Highlighter\n");
    await getButton(page, "Add 1 item").click();
    await expect(getItemCards(page)).toHaveCount(2);
  });

  test("applies a condition and a price to every item", async ({ page }) => {
    await page.goto("/type-code?mode=batch");
    await typeCodes(page, [MANGA_ISBN, "9781506711997"]);
    await getButton(page, "Review").click();
    await getButton(page, "Apply to all").click();
    await getRadio(page, "Near mint").click();
    await getField(page, "Purchase price").fill("19,99");
    await expectAccessible(page);
    await getButton(page, "Done").click();
    await getButton(page, "Add 2 items").click();
    const expected = /\$19\.99.*Near mint/;
    await expect(getItemCards(page)).toHaveText([expected, expected]);
  });

  test("adds a copy of an owned item, and Undo reverts it", async ({
    page,
  }) => {
    const ownedItem = {
      type: "manga",
      title: "Berserk Deluxe Vol. 1",
      code: MANGA_ISBN,
    };
    await openAppWithItems(page, [ownedItem], "/type-code?mode=batch");
    await typeCodes(page, [MANGA_ISBN]);
    await getButton(page, "Review").click();
    await getRadio(page, "Add another copy").click();
    await expectAccessible(page);
    await getButton(page, "Add 1 item").click();
    await expect(getItemCards(page)).toHaveText([/×2/]);
    await getButton(page, "Undo").click();
    await expect(getItemCards(page)).not.toContainText("×2");
  });
});

test.describe("Scan to check", () => {
  test("a double tap on Add another copy adds one copy", async ({ page }) => {
    const ownedItem = { type: "manga", title: "Berserk", code: MANGA_ISBN };
    await openAppWithItems(page, [ownedItem], "/check");
    await checkTypedCode(page, MANGA_ISBN);
    await getButton(page, "Add another copy").dblclick();
    await expect(getButton(page, "Add another copy")).toBeDisabled();
    await getButton(page, "Back").click();
    await expect(getItemCards(page)).toHaveText([/×2/]);
  });

  test("a bare comic UPC asks for the issue and passes it to the form", async ({
    page,
  }) => {
    const ownedItem = {
      title: "Metal #2",
      series: "Metal",
      issueNumber: "2",
      code: COMIC_UPC,
    };
    await openAppWithItems(page, [ownedItem], "/check");
    await checkTypedCode(page, COMIC_UPC);
    await expect(getHeading(page, "Which issue is it?")).toBeVisible();
    await getField(page, "Issue").fill("3");
    await expect(getHeading(page, "No item has this issue")).toBeVisible();
    await getButton(page, "Add to collection").click();
    await expect(getField(page, "Code")).toHaveValue(COMIC_UPC);
    await expect(getField(page, "Issue")).toHaveValue("3");
  });

  test("an item without a code is matched by series and number", async ({
    page,
  }) => {
    const ownedItem = {
      type: "manga",
      title: "Berserk I",
      series: "Berserk Deluxe",
      volume: 1,
    };
    await openAppWithItems(page, [ownedItem], "/check");
    await getButton(page, "Type code").click();
    await expectAccessible(page);
    await typeCodes(page, [MANGA_ISBN]);
    await expect(getHeading(page, "You may own this")).toBeVisible();
    await getButton(page, "Attach the code to Berserk I").click();
    await expect(getHeading(page, "You own this")).toBeVisible();
  });

  test("Got it moves a wishlist item to the collection", async ({ page }) => {
    const wishlistItem = {
      title: "Berserk I",
      code: MANGA_ISBN,
      status: "wishlist",
    };
    await openAppWithItems(page, [wishlistItem], "/check");
    await checkTypedCode(page, MANGA_ISBN);
    await getButton(page, "Got it").click();
    await getButton(page, "Save").click();
    await expect(getHeading(page, "You own this")).toBeVisible();
  });

  test("an unknown code is attached to an item found by search", async ({
    page,
  }) => {
    await openAppWithItems(
      page,
      [{ title: "Zagor" }, { title: "Conan" }],
      "/check",
    );
    await checkTypedCode(page, UNKNOWN_EAN);
    await getButton(page, "Attach the code to an item").click();
    const sheet = getDialog(page, "Attach the code to an item");
    await getField(sheet, "Search").fill("zag");
    await expectAccessible(page);
    await getButton(sheet, /Zagor/).click();
    await expect(getHeading(page, "You own this")).toBeVisible();
    await expect(getItemCards(page)).toHaveText([/Zagor/]);
  });
});
