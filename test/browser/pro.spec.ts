import { writeStorageEntries } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getTab,
  getText,
  test,
} from "./support/test";

const DAY_MS = 86_400_000;

const getBanners = (page) => page.getByTestId("ad-banner");

async function openProFromCollection(page) {
  await page.goto("/");
  await expect(getBanners(page)).toBeVisible();
  await getTab(page, "More").click();
  await getButton(page, "Rafta Pro").click();
}

async function expectNoBannerAfterRestart(page) {
  await page.goto("/");
  await expect(getText(page, "No items yet")).toBeVisible();
  await expect(getBanners(page)).toHaveCount(0);
}

test("acceptance 12: buying Pro removes the banner at once and after a restart", async ({
  page,
}) => {
  await openProFromCollection(page);
  await expect(getButton(page, "Buy Pro")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Buy Pro").click();
  await expect(getText(page, "Pro is on. The ads are gone.")).toBeVisible();
  await expect(getBanners(page)).toHaveCount(0);
  await expectNoBannerAfterRestart(page);
});

test("acceptance 12: restoring Pro removes the banner at once and after a restart", async ({
  page,
  context,
}) => {
  await openProFromCollection(page);
  // Written from a second page, so the app does not restart and verify the purchase by itself.
  await writeStorageEntries(await context.newPage(), [
    ["dev/proPurchase", "2026-01-05"],
  ]);
  await getButton(page, "Restore purchase").click();
  await expect(getText(page, /^Purchase restored/)).toBeVisible();
  await expect(getBanners(page)).toHaveCount(0);
  await expectNoBannerAfterRestart(page);
});

test("the banner returns only after the seventh day without verification", async ({
  page,
}) => {
  await page.goto("/pro");
  await getButton(page, "Buy Pro").click();
  await expect(getText(page, "Pro is on. The ads are gone.")).toBeVisible();
  await page.route("**/health", (route) => route.abort());

  await page.clock.setSystemTime(Date.now() + 6.9 * DAY_MS);
  await expectNoBannerAfterRestart(page);

  await page.clock.setSystemTime(Date.now() + 7.1 * DAY_MS);
  await page.reload();
  await expect(getBanners(page)).toBeVisible();
});

test("an expired entitlement offers Restore purchase and not Buy Pro", async ({
  page,
}) => {
  await writeStorageEntries(page, [
    ["kept/entitlement", JSON.stringify({ status: "expired", verifiedAt: 0 })],
  ]);
  await page.route("**/health", (route) => route.abort());
  await page.goto("/pro");
  await expect(getButton(page, "Restore purchase")).toBeVisible();
  await expect(getButton(page, "Buy Pro")).toHaveCount(0);
});
