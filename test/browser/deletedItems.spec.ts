import { openAppWithItems } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getItemCards,
  getText,
  test,
} from "./support/test";

test.beforeEach(({ page }) =>
  openAppWithItems(
    page,
    [{ title: "Akira" }, { title: "Berserk" }],
    "/deleted",
    (archive) =>
      archive.deleteRecords(
        "item",
        archive.findItems({ status: "owned" }).getIds(),
      ),
  ),
);

test("a restored item returns to the collection", async ({ page }) => {
  await getButton(page, "Restore Akira").click();
  await expect(getItemCards(page)).toHaveText([/Berserk.*30 days left/]);
  await expectAccessible(page);
  await getButton(page, "Back").click();
  await expect(getItemCards(page)).toHaveText([/Akira/]);
});

test("a purged item is still gone after a restart", async ({ page }) => {
  await getText(page, "Akira").click();
  await expectAccessible(page);
  await getButton(page, "Delete for good").click();
  await getButton(page, "Delete").click();
  await expect(getText(page, "1 item deleted for good")).toBeVisible();
  await page.reload();
  await expect(getItemCards(page)).toHaveText([/Berserk/]);
});
