import { createAccountApi, createSyncClient } from "../support/syncClient";
import { createJpeg } from "../support/records";
import {
  createAccount,
  getAccountsApi,
  signIn,
  submitSignInForm,
} from "./support/accounts";
import { openAppWithItems } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getDialog,
  getField,
  getItemCards,
  getText,
  test,
} from "./support/test";

const ITEM = { id: "5b0c1c52-6a0e-4f3b-9a55-0d0c6f1f7a11", title: "Zagor 1" };
const COPY_QUESTION = "Copy 1 item to this account?";

const getBackend = () => ({ url: process.env.TEST_API_URL });

async function fetchServerItems(credentials) {
  const grant = await getAccountsApi().signIn(credentials);
  const api = await createAccountApi(getBackend(), grant);
  return (await api.exchangePage({})).items;
}

/** Returns an account whose one item has a cover and a second photo. */
async function createAccountWithPhotos() {
  const credentials = await createAccount();
  const grant = await getAccountsApi().signIn(credentials);
  const client = await createSyncClient(getBackend(), grant);
  await client.addItem(ITEM);
  await client.addPhoto(ITEM.id, createJpeg({ width: 16 }));
  await client.addPhoto(ITEM.id, createJpeg({ width: 24 }));
  await client.syncAll();
  await client.engine.stopEngine();
  return credentials;
}

function waitForBackup(page) {
  return expect(getText(page, "Everything is backed up")).toBeVisible();
}

async function signInWithItem(page) {
  const credentials = await createAccount();
  await openAppWithItems(page, [ITEM], "/account");
  await submitSignInForm(page, credentials);
  await waitForBackup(page);
  return credentials;
}

async function editItem(page, { notes, photoWidth }) {
  await getButton(page, "Edit").click();
  if (notes) await getField(page, "Notes").fill(notes);
  if (photoWidth) {
    const fileChooser = page.waitForEvent("filechooser");
    await getButton(page, "Gallery").click();
    const buffer = Buffer.from(createJpeg({ width: photoWidth }));
    const file = { name: "cover.jpg", mimeType: "image/jpeg", buffer };
    await (await fileChooser).setFiles(file);
    await expect(getButton(page, "Cover, photo 1 of 1")).toBeVisible();
  }
  await getButton(page, "Save").click();
  await expect(getButton(page, "Edit")).toBeVisible();
}

function waitForPush(page, expectedText) {
  return page.waitForResponse(
    (response) =>
      response.url().endsWith("/sync") &&
      response.request().postData().includes(expectedText),
  );
}

function expectLoadedImage(page, expectedWidth) {
  const getImageWidths = () =>
    page.evaluate(() =>
      [...document.images].map((image) => image.naturalWidth),
    );
  return expect.poll(getImageWidths).toContain(expectedWidth);
}

test("acceptance check 11: edited notes and the cover reach another device", async ({
  page,
  secondDevicePage,
}) => {
  await signIn(secondDevicePage, await signInWithItem(page));
  await waitForBackup(secondDevicePage);

  await page.goto(`/item/${ITEM.id}`);
  const photoKeyPush = waitForPush(page, '"remoteKey":"');
  await editItem(page, { notes: "Signed by Ferri", photoWidth: 40 });
  await photoKeyPush;

  const coverDownload = secondDevicePage.waitForResponse(/\/media\//);
  await getButton(secondDevicePage, "Sync now").click();
  await coverDownload;
  await secondDevicePage.goto(`/item/${ITEM.id}`);
  await expect(getText(secondDevicePage, "Signed by Ferri")).toBeVisible();
  await expectLoadedImage(secondDevicePage, 40);
});

test("a photo other than the cover is downloaded when first shown", async ({
  page,
}) => {
  await signIn(page, await createAccountWithPhotos());
  await waitForBackup(page);
  await page.goto(`/item/${ITEM.id}`);
  await expectLoadedImage(page, 24);
});

test("an offline edit is sent as soon as the network returns", async ({
  page,
  context,
}) => {
  await page.clock.install();
  await signInWithItem(page);
  await page.goto(`/item/${ITEM.id}`);
  await expect(getButton(page, "Edit")).toBeVisible();
  await context.setOffline(true);
  await editItem(page, { notes: "Written offline" });
  // Stops the retry timer, so that only the network event can start the sync.
  await page.clock.pauseAt(Date.now() + 60_000);
  const push = waitForPush(page, "Written offline");
  await context.setOffline(false);
  expect((await push).ok()).toBe(true);
});

test("a failed upload shows a retry button on the item", async ({ page }) => {
  await signInWithItem(page);
  const json = { error: "quotaFull", message: "" };
  await page.route(/\/media\//, (route) =>
    route.fulfill({ status: 507, json }),
  );
  await page.goto(`/item/${ITEM.id}`);
  await editItem(page, { photoWidth: 40 });
  await expect(
    getText(page, /1 photo is not backed up.*no room/),
  ).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  const photoKeyPush = waitForPush(page, '"remoteKey":"');
  await getButton(page, "Retry upload").click();
  await photoKeyPush;
  await expect(getButton(page, "Retry upload")).toBeHidden();
});

test("the Account screen names an item that the server rejected", async ({
  page,
}) => {
  await page.route(/\/sync$/, (route) =>
    route.continue({
      postData: route.request().postData().replace(ITEM.title, ""),
    }),
  );
  await openAppWithItems(page, [ITEM], "/account");
  await submitSignInForm(page, await createAccount());
  await expect(getText(page, /did not accept 1 change/)).toBeVisible();
  await expect(getButton(page, ITEM.title)).toBeVisible();
  await expectAccessible(page);
});

test("the More tab shows the sync status", async ({ page }) => {
  await signInWithItem(page);
  await page.goto("/more");
  await expect(getButton(page, "Account")).toContainText(
    /Last sync: today, \d+:\d\d [AP]M/,
  );
});

test("signing out with changes waiting asks first", async ({ page }) => {
  await page.route(/\/sync$/, (route) => route.abort());
  await openAppWithItems(page, [ITEM], "/account");
  await submitSignInForm(page, await createAccount());
  await expect(getText(page, "1 change waiting")).toBeVisible();
  await getButton(page, "Sign out").click();
  await expect(getDialog(page, "Not everything is backed up")).toBeVisible();
  await expectAccessible(page);
});

test.describe("signing in to another account", () => {
  let otherCredentials;
  test.beforeEach(async ({ page }) => {
    await signInWithItem(page);
    await getButton(page, "Sign out").click();
    otherCredentials = await createAccount();
    await submitSignInForm(page, otherCredentials);
    await expect(getDialog(page, COPY_QUESTION)).toBeVisible();
  });

  test("asks again after a restart, and sends nothing meanwhile", async ({
    page,
  }) => {
    await page.reload();
    await expect(getDialog(page, COPY_QUESTION)).toBeVisible();
    await expectAccessible(page);
    await getButton(page, "Cancel sign-in").click();
    await expect(getButton(page, "Sign in")).toBeVisible();
    expect(await fetchServerItems(otherCredentials)).toEqual([]);
  });

  test("copies the items on request", async ({ page }) => {
    await getButton(page, "Copy to this account").click();
    await waitForBackup(page);
    expect(await fetchServerItems(otherCredentials)).toMatchObject([ITEM]);
  });

  test("keeps the items separate on request", async ({ page }) => {
    await getButton(page, "Keep separate").click();
    await waitForBackup(page);
    expect(await fetchServerItems(otherCredentials)).toEqual([]);
    await page.goto("/");
    await expect(getText(page, "No items yet")).toBeVisible();
  });

  test("can copy separate items later", async ({ page }) => {
    await getButton(page, "Keep separate").click();
    await waitForBackup(page);
    await getButton(page, "Copy to this account").click();
    await expect(getText(page, "1 item copied")).toBeVisible();
    await page.goto("/");
    await expect(getItemCards(page)).toHaveCount(1);
  });
});

test.describe("deleting the account without erasing the device", () => {
  test.beforeEach(async ({ page }) => {
    const credentials = await createAccountWithPhotos();
    await signIn(page, credentials);
    await waitForBackup(page);
    await page.goto("/delete-account");
    await getField(page, "Password").fill(credentials.password);
    await getButton(page, "Delete account").click();
  });

  test("downloads every photo first", async ({ page }) => {
    await getButton(page, "Delete permanently").click();
    await expect(getText(page, "Your account is deleted")).toBeVisible();
    await page.goto(`/item/${ITEM.id}`);
    await expectLoadedImage(page, 24);
  });

  test("keeps the account if a photo cannot be downloaded", async ({
    page,
  }) => {
    await page.route(/\/media\//, (route) => route.abort());
    await getButton(page, "Delete permanently").click();
    await expect(getText(page, /Your account was not deleted/)).toBeVisible();
  });
});
