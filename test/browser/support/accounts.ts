import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import type { Credentials } from "@rafta/core/accounts";
import { createAccountsApi } from "@/lib/api/accounts";
import { createHttpClient } from "@/lib/api/client";
import { expect, getButton, getField } from "./test";

export function generateEmail() {
  return `collector+${randomUUID().slice(0, 8)}@example.com`;
}

export function getAccountsApi() {
  return createAccountsApi(
    createHttpClient({ apiUrl: process.env.TEST_API_URL! }),
  );
}

/** Returns the emails to `recipient` that the dev server has printed, oldest first. */
async function readEmails(recipient: string) {
  const log = await readFile(process.env.TEST_SERVER_LOG!, "utf8");
  return log
    .split("\nMail to ")
    .filter((email) => email.startsWith(`${recipient}:`))
    .map((email) => email.slice(recipient.length));
}

/** `emailIndex` counts every email sent to `recipient`, from 0. */
export async function waitForEmail(recipient: string, emailIndex = 0) {
  await expect
    .poll(async () => (await readEmails(recipient)).length)
    .toBeGreaterThan(emailIndex);
  const text = (await readEmails(recipient))[emailIndex]!;
  return { text, code: /\| (\d{6})$/m.exec(text)?.[1] ?? "" };
}

/** Signs up through the API. */
export async function createAccount(): Promise<Credentials> {
  const email = generateEmail();
  const password = "a password for tests";
  await getAccountsApi().requestCode("signup", { email, language: "en" });
  const { code } = await waitForEmail(email);
  await getAccountsApi().confirmCode("signup", { email, password, code });
  return { email, password };
}

/** Requires the sign-in form to be on screen. */
export async function submitSignInForm(page: Page, credentials: Credentials) {
  await getField(page, "Email").fill(credentials.email);
  await getField(page, "Password").fill(credentials.password);
  await getButton(page, "Sign in").click();
}

/** Loads /account, signs in and leaves the page there. */
export async function signIn(page: Page, credentials: Credentials) {
  await page.goto("/account");
  await submitSignInForm(page, credentials);
  await expect(page.getByText("Signed in as")).toBeVisible();
}
