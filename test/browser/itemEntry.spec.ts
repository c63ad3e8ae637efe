import { expectFieldValues, fillFields, saveForm } from "./support/itemForm";
import { openAppWithItems } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getCheckbox,
  getField,
  getItemCards,
  getRadio,
  getTab,
  getText,
  test,
} from "./support/test";

/** Starts counting in the page. Returns a function that reads the counts. */
async function startInputCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0, fields: new Set() };
    addEventListener("pointerdown", () => state.tapCount++, true);
    addEventListener("input", (event) => state.fields.add(event.target), true);
    return state;
  });
  return () =>
    counter.evaluate(({ tapCount, fields }) => ({
      tapCount,
      fieldCount: fields.size,
    }));
}

test("a card added by hand is listed and shows its set and number", async ({
  page,
}) => {
  await page.goto("/add");
  await getRadio(page, "Card").click();
  await getButton(page, "Manual").click();
  await fillFields(page, {
    Title: "Fire Drake",
    Set: "Core",
    "Card number": "045",
    "Current value": "12.50",
  });
  await expectAccessible(page);
  await saveForm(page);

  await page.goto("/");
  await expect(getItemCards(page)).toContainText(["Fire Drake"]);
  await getItemCards(page).click();
  await expect(getButton(page, "Edit")).toBeVisible();
  await expect(getText(page, "Core")).toBeVisible();
  await expect(getText(page, "Card number045")).toBeVisible();
  await expect(getText(page, "$12.50")).toBeVisible();
});

test("one item takes 3 taps and 1 field", async ({ page }) => {
  await page.goto("/");
  const readCounts = await startInputCounter(page);
  await getTab(page, "Add").click();
  await getButton(page, "Manual").click();
  await expect(getField(page, "Title")).toBeFocused();
  await page.keyboard.type("Watchmen");
  await saveForm(page);
  await expect(getText(page, "Watchmen")).toBeVisible();
  expect(await readCounts()).toEqual({ tapCount: 3, fieldCount: 1 });
});

test("numbers 1 to 20 take 4 taps and 2 fields", async ({ page }) => {
  await page.goto("/");
  const readCounts = await startInputCounter(page);
  await getTab(page, "Add").click();
  await getButton(page, "Manual").click();
  await getButton(page, "Add a run").click();
  await expect(getField(page, "Series")).toBeFocused();
  await page.keyboard.type("Berserk\n1-20");
  await getButton(page, "Add 20 items").click();
  await expect(getText(page, "Added 20 items")).toBeVisible();
  await expect(getItemCards(page).first()).toContainText("Berserk");
  expect(await readCounts()).toEqual({ tapCount: 4, fieldCount: 2 });
});

test("the next item in a series takes 1 tap", async ({ page }) => {
  await page.goto("/item/new?type=card");
  await fillFields(page, { Set: "151", "Card number": "025/165" });
  await getButton(page, "Save and add next").click();
  await expectFieldValues(page, { Title: "151 #026/165" });

  const readCounts = await startInputCounter(page);
  await getButton(page, "Save and add next").click();
  await expectFieldValues(page, { Title: "151 #027/165" });
  expect(await readCounts()).toEqual({ tapCount: 1, fieldCount: 0 });
  await getButton(page, "Back").click();
  await expect(getItemCards(page)).toHaveCount(2);
});

test.describe("Undo after Save and add next", () => {
  test.beforeEach(async ({ page }) => {
    await page.goto("/item/new?type=comic");
    await fillFields(page, { Series: "Saga", Issue: "1", Notes: "Signed" });
    await getButton(page, "Save and add next").click();
    await expectFieldValues(page, { Issue: "2" });
  });

  test("puts the item back in the form", async ({ page }) => {
    await getButton(page, "Undo").click();
    await expectFieldValues(page, { Issue: "1", Notes: "Signed" });
    await saveForm(page);
  });

  test("keeps a next item that has been edited", async ({ page }) => {
    await fillFields(page, { Notes: "Torn" });
    await getButton(page, "Undo").click();
    await expect(getText(page, "Undone")).toBeVisible();
    await expectFieldValues(page, { Issue: "2", Notes: "Torn" });
  });
});

test("a suggested series fills in its publisher and the title", async ({
  page,
}) => {
  await openAppWithItems(
    page,
    [{ title: "Zagor #1", series: "Zagor", publisher: "Lal Kitap" }],
    "/item/new?type=comic",
  );
  await fillFields(page, { Issue: "2", Series: "zag" });
  await getButton(page, "Zagor").click();
  await expectFieldValues(page, { Title: "Zagor #2", Publisher: "Lal Kitap" });
});

test("Use suggestion fills in what an unknown code implies", async ({
  page,
}) => {
  await openAppWithItems(
    page,
    [
      {
        title: "Daredevil #2",
        series: "Daredevil",
        issueNumber: "2",
        publisher: "Marvel",
        code: "75960608936900211",
      },
    ],
    "/item/new?type=comic&code=75960608936900311",
  );
  await expect(getText(page, "No match — fill in manually")).toBeVisible();
  await expectFieldValues(page, { Title: "", Series: "" });
  await expectAccessible(page);
  await getButton(page, "Use suggestion").click();
  await expectFieldValues(page, {
    Title: "Daredevil #3",
    Series: "Daredevil",
    Issue: "3",
    Publisher: "Marvel",
  });
});

test("Next moves through the fields from top to bottom", async ({ page }) => {
  await page.goto("/item/new?type=manga");
  const labels = [
    "Title",
    "Series",
    "Volume",
    "Publisher",
    "Purchase price",
    "Current value",
    "Quantity",
    "Tags",
    "Notes",
  ];
  for (const label of labels) {
    await expect(getField(page, label)).toBeFocused();
    await page.keyboard.press("Enter");
  }
});

test("a failed Save focuses the first invalid field", async ({ page }) => {
  await page.goto("/item/new?type=comic");
  await fillFields(page, {
    "Release date": "soon",
    "Current value": "1.250",
    Title: "Watchmen",
  });
  await getButton(page, "Save").click();
  await expect(getField(page, "Current value")).toBeFocused();
  await expect(getText(page, /^Use at most two decimals/)).toBeInViewport();
});

for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("a release date keeps its day through the picker", async ({
      page,
    }) => {
      await page.goto("/item/new?type=comic");
      await fillFields(page, { Title: "Geiger", "Release date": "2021-04-01" });
      await getButton(page, "Pick a date").click();
      await expect(page.locator("input[type=date]")).toHaveValue("2021-04-01");
      await getButton(page, "Done").click();
      await saveForm(page);
      await expect(getText(page, "1 April 2021")).toBeVisible();
    });
  });
}

test("another spelling of a saved code can be added as a copy", async ({
  page,
}) => {
  await openAppWithItems(
    page,
    [{ title: "Maus", code: "074341926X", codeType: "isbn" }],
    "/item/new?type=comic",
  );
  await fillFields(page, {
    Title: "Maus",
    "Purchase price": "€8",
    Notes: "Signed",
    Code: "ISBN 978-0-7434-1926-0",
  });
  await getButton(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText("Maus");
  await expect(getText(page, /^A copy takes the price/)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Add another copy").click();
  await expect(getText(page, "Quantity2")).toBeVisible();
  await expect(getText(page, "Signed")).toBeVisible();
});

test.describe("a run beside owned issues", () => {
  test.beforeEach(async ({ page }) => {
    await openAppWithItems(
      page,
      [
        {
          title: "Zagor #1",
          series: "Zagor",
          issueNumber: "1",
          publisher: "Tay",
        },
        {
          title: "Zagor #2",
          series: "Zagor",
          issueNumber: "2",
          publisher: "Lal",
        },
      ],
      "/item/run?type=comic",
    );
    await fillFields(page, {
      Series: "Zagor",
      Numbers: "1-3",
      Publisher: "Lal",
    });
  });

  test("deselects only the same publisher's issues", async ({ page }) => {
    await expect(getCheckbox(page, "1")).toBeChecked();
    await expect(getCheckbox(page, "2")).not.toBeChecked();
    await expectAccessible(page);
  });

  test("can be undone", async ({ page }) => {
    await getButton(page, "Add 2 items").click();
    await expect(getItemCards(page)).toHaveCount(4);
    await getButton(page, "Undo").click();
    await expect(getItemCards(page)).toHaveCount(2);
  });
});
