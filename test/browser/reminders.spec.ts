import { randomUUID } from "node:crypto";
import { openAppWithItems } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getCheckbox,
  getField,
  getRadio,
  getText,
  test,
} from "./support/test";

const ITEM = { id: randomUUID(), title: "Saga #7" };

test.use({ timezoneId: "UTC" });

/** Replaces the Notification API, which headless Chromium denies, with one that records its instances. */
function stubNotifications(page, permission) {
  return page.addInitScript((permission) => {
    window.notifications = [];
    window.Notification = function (title, { body }) {
      window.notifications.push(Object.assign(this, { title, body }));
    };
    Notification.permission = permission;
    Notification.requestPermission = async () => permission;
  }, permission);
}

function listNotifications(page) {
  return page.evaluate(() =>
    window.notifications.map(({ title, body }) => ({ title, body })),
  );
}

async function openItemAtNoon(page, permission = "granted") {
  await stubNotifications(page, permission);
  await page.clock.install({ time: "2026-03-05T12:00:00Z" });
  await openAppWithItems(page, [ITEM], `/item/${ITEM.id}`);
}

async function submitReminderForToday(page, time) {
  await getButton(page, "Add reminder").click();
  await getRadio(page, "Today").click();
  await getButton(page, /^Time:/).click();
  await getField(page, "Time").fill(time);
  await getButton(page, "Done").click();
  await getField(page, "Note").fill("Bid");
  // Resets the clock, so the test does not depend on how long the steps above took.
  await page.clock.setSystemTime("2026-03-05T12:00:00Z");
  await getButton(page, "Save").click();
}

async function saveReminderOneMinuteAhead(page) {
  await submitReminderForToday(page, "12:01");
  await expect(getText(page, "Reminder saved")).toBeVisible();
}

async function deleteItem(page) {
  await getButton(page, "Delete").click();
  await getButton(page.getByRole("dialog"), "Delete").click();
  await expect(page).toHaveURL("/");
}

test("acceptance 8: a reminder one minute ahead fires a notification", async ({
  page,
}) => {
  await openItemAtNoon(page);
  await saveReminderOneMinuteAhead(page);
  expect(await listNotifications(page)).toEqual([]);
  await page.clock.fastForward("01:00");
  expect(await listNotifications(page)).toEqual([
    { title: "Saga #7", body: "Bid" },
  ]);
});

test("acceptance 8: deleting the item cancels the notification", async ({
  page,
}) => {
  await openItemAtNoon(page);
  await saveReminderOneMinuteAhead(page);
  await deleteItem(page);
  await page.clock.fastForward("02:00");
  expect(await listNotifications(page)).toEqual([]);
});

test("tapping a notification opens its item", async ({ page }) => {
  await openItemAtNoon(page);
  await saveReminderOneMinuteAhead(page);
  await getButton(page, "Back").click();
  await expect(page).toHaveURL("/");
  await page.clock.fastForward("01:00");
  await page.evaluate(() => window.notifications[0].onclick());
  await expect(page).toHaveURL(`/item/${ITEM.id}`);
});

test("a time in the past is rejected", async ({ page }) => {
  await openItemAtNoon(page);
  await submitReminderForToday(page, "11:59");
  await expect(getText(page, /^That time has passed/)).toBeVisible();
  await expectAccessible(page);
});

test("with permission denied, the reminder is saved and a banner is shown", async ({
  page,
}) => {
  await openItemAtNoon(page, "denied");
  await saveReminderOneMinuteAhead(page);
  await expect(getText(page, /^Notifications are off/)).toBeVisible();
  await expect(page.getByTestId("reminder")).toContainText("Bid");
});

test.describe("the reminder list", () => {
  test.beforeEach(async ({ page }) => {
    const reminder = {
      id: randomUUID(),
      itemId: ITEM.id,
      note: "Bid",
      fireAt: Date.now(),
      done: false,
    };
    await openAppWithItems(page, [ITEM], "/reminders", (archive) =>
      archive.saveRecords({ reminders: [reminder] }),
    );
  });

  test("finishes a due reminder", async ({ page }) => {
    await expect(getText(page, "Due")).toBeVisible();
    await expectAccessible(page);
    await getCheckbox(page, "Done: Saga #7").click();
    await expect(getCheckbox(page, "Done: Saga #7")).toBeChecked();
    await expect(getText(page, "Due")).toBeHidden();
  });

  test("removes a reminder", async ({ page }) => {
    await getButton(page, "Remove reminder: Saga #7").click();
    await expect(getText(page, "No reminders")).toBeVisible();
  });
});
