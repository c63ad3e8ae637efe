import {
  createAccount,
  generateEmail,
  getAccountsApi,
  submitSignInForm,
  waitForEmail,
} from "./support/accounts";
import { openAppWithItems } from "./support/storage";
import {
  expect,
  expectAccessible,
  getButton,
  getCheckbox,
  getField,
  getHeading,
  getItemCards,
  getTab,
  getText,
  test,
} from "./support/test";

const ITEMS = [{ title: "Fire Drake" }];
const NEW_PASSWORD = "a new password";

async function requestSignUpCode(page) {
  const email = generateEmail();
  await page.goto("/sign-up");
  await getField(page, "Email").fill(email);
  await getButton(page, "Send code").click();
  const { code } = await waitForEmail(email);
  return { email, code };
}

async function submitSignUpCode(page, code) {
  await getField(page, "Code").fill(code);
  await getField(page, "Password").fill(NEW_PASSWORD);
  await getButton(page, "Create account").click();
}

async function signInWithItems(page) {
  const credentials = await createAccount();
  await openAppWithItems(page, ITEMS, "/account");
  await submitSignInForm(page, credentials);
  await expect(getText(page, "Everything is backed up")).toBeVisible();
  return credentials;
}

async function submitDeletion(page, password) {
  await getField(page, "Password").fill(password);
  await getButton(page, "Delete account").click();
  await getButton(page, "Delete permanently").click();
}

async function expectItemsAfterRestart(page) {
  await page.goto("/");
  await expect(getItemCards(page)).toHaveText([/Fire Drake/]);
}

test("makes no account or sync request while signed out", async ({ page }) => {
  const requestedUrls = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  await openAppWithItems(page, ITEMS);
  await getTab(page, "More").click();
  await getButton(page, "Account").click();
  await expect(getButton(page, "Sign in")).toBeVisible();
  expect(requestedUrls.join()).not.toMatch(/\/api\/(auth|account|sync|media)/);
});

test.describe("sign-up", () => {
  test("creates an account with the emailed code", async ({ page }) => {
    const { email, code } = await requestSignUpCode(page);
    await submitSignUpCode(page, code);
    await expect(getText(page, email)).toBeVisible();
    await expect(getButton(page, "Sync now")).toBeEnabled();
    await expectAccessible(page);
  });

  test("keeps the typed password after a wrong code", async ({ page }) => {
    const { code } = await requestSignUpCode(page);
    await submitSignUpCode(page, code === "000000" ? "000001" : "000000");
    await expect(getText(page, /This code is wrong/)).toBeVisible();
    await expect(getField(page, "Password")).toHaveValue(NEW_PASSWORD);
    await expectAccessible(page);
  });

  test("accepts a resent code", async ({ page }) => {
    const { email } = await requestSignUpCode(page);
    await getButton(page, "Send a new code").click();
    await submitSignUpCode(page, (await waitForEmail(email, 1)).code);
    await expect(getButton(page, "Sign out")).toBeVisible();
  });
});

test.describe("in Turkish", () => {
  test.use({ locale: "tr-TR" });

  test("requests the email in the app's language", async ({ page }) => {
    const email = generateEmail();
    await page.goto("/account");
    await getField(page, "E-posta").fill(email);
    await getButton(page, "Hesap oluştur").click();
    await getButton(page, "Kod gönder").click();
    expect((await waitForEmail(email)).text).toContain("Rafta kayıt kodun");
  });
});

test("resets the password with the emailed code", async ({ page }) => {
  const { email } = await createAccount();
  await page.goto("/account");
  await getField(page, "Email").fill(email);
  await getButton(page, "Forgot password?").click();
  await expect(getHeading(page, "Reset password")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Send code").click();
  await getField(page, "Code").fill((await waitForEmail(email, 1)).code);
  await getField(page, "New password").fill(NEW_PASSWORD);
  await getButton(page, "Change password").click();

  await expect(getButton(page, "Sign out")).toBeVisible();
  const grant = await getAccountsApi().signIn({
    email,
    password: NEW_PASSWORD,
  });
  expect(grant.account.email).toBe(email);
});

test.describe("sign-in", () => {
  test("shows validation errors at the fields", async ({ page }) => {
    await page.goto("/account");
    await submitSignInForm(page, { email: "collector", password: "" });
    await expect(page.getByRole("alert")).toHaveText([
      /Enter an email address/,
      "Enter your password.",
    ]);
    await expectAccessible(page);
  });

  test("reports wrong credentials", async ({ page }) => {
    await page.goto("/account");
    await submitSignInForm(page, { email: generateEmail(), password: "wrong" });
    await expect(page.getByRole("alert")).toHaveText(
      "The email or the password is wrong.",
    );
  });

  test("can be retried after a network error", async ({ page, context }) => {
    const credentials = await createAccount();
    await page.goto("/account");
    await expect(getButton(page, "Sign in")).toBeVisible();
    await context.setOffline(true);
    await submitSignInForm(page, credentials);
    await expect(getText(page, /Check your connection/)).toBeVisible();
    await context.setOffline(false);
    await getButton(page, "Sign in").click();
    await expect(getText(page, credentials.email)).toBeVisible();
  });
});

test("keeps the collection after sign-out", async ({ page }) => {
  await signInWithItems(page);
  await getButton(page, "Sign out").click();
  await expect(getButton(page, "Sign in")).toBeVisible();
  await expectItemsAfterRestart(page);
});

test("keeps the collection after the server revokes the session", async ({
  page,
}) => {
  const { email } = await signInWithItems(page);
  const api = getAccountsApi();
  await api.requestCode("reset", { email, language: "en" });
  const { code } = await waitForEmail(email, 1);
  await api.confirmCode("reset", { email, code, password: NEW_PASSWORD });

  await page.reload();
  await expect(getText(page, /You have been signed out/)).toBeVisible();
  await expectItemsAfterRestart(page);
});

test.describe("account deletion", () => {
  test("keeps the collection by default", async ({ page }) => {
    const credentials = await signInWithItems(page);
    await page.goto("/delete-account");
    await submitDeletion(page, credentials.password);
    await expect(getHeading(page, "Your account is deleted")).toBeVisible();
    await expect(getAccountsApi().signIn(credentials)).rejects.toThrow("403");
    await expectItemsAfterRestart(page);
  });

  test("erases the device on request", async ({ page }) => {
    const { password } = await signInWithItems(page);
    await page.goto("/delete-account");
    await getCheckbox(page, "Also erase this device").check();
    await submitDeletion(page, password);
    await expect(getText(page, /has been erased/)).toBeVisible();
    await page.goto("/");
    await expect(getText(page, "No items yet")).toBeVisible();
  });

  test("can be repeated after a lost response", async ({ page }) => {
    const { password } = await signInWithItems(page);
    await page.goto("/delete-account");
    await page.route(/\/api\/account/, async (route) => {
      await route.fetch();
      await route.abort();
    });
    await submitDeletion(page, password);
    await expect(getText(page, /Could not reach Rafta/)).toBeVisible();
    await page.unrouteAll();
    await submitDeletion(page, password);
    await expect(getHeading(page, "Your account is deleted")).toBeVisible();
  });

  test("erases nothing after a wrong password", async ({ page }) => {
    await signInWithItems(page);
    await page.goto("/delete-account");
    await getCheckbox(page, "Also erase this device").check();
    await submitDeletion(page, "wrong");
    await expect(getText(page, "The password is wrong.")).toBeVisible();
    await expectAccessible(page);
    // A sync would download erased items again.
    await page.route("**/api/sync", (route) => route.abort());
    await expectItemsAfterRestart(page);
  });
});
