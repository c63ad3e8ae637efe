import AxeBuilder from "@axe-core/playwright";
import {
  test as base,
  expect,
  type BrowserContext,
  type Locator,
  type Page,
} from "@playwright/test";

export { expect };

/** Messages that Chromium logs itself: each 404, each offline request, and a canvas hint. */
const IGNORED_CONSOLE_MESSAGES = /^Failed to load resource|willReadFrequently/;
const NON_LOOPBACK_URL = /^https?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/;

async function collectPageErrors(
  context: BrowserContext,
  pageErrors: string[],
) {
  context.on("weberror", (event) =>
    pageErrors.push(event.error().stack || String(event.error())),
  );
  context.on("console", (message) => {
    if (
      ["error", "warning"].includes(message.type()) &&
      !IGNORED_CONSOLE_MESSAGES.test(message.text())
    )
      pageErrors.push(message.text());
  });
  await context.route(NON_LOOPBACK_URL, (route) => {
    pageErrors.push(`Request to a non-loopback host: ${route.request().url()}`);
    return route.abort();
  });
}

/** Fails on an uncaught error, a console warning, or a request to a non-loopback host. */
export const test = base.extend<{
  pageErrors: string[];
  secondDevicePage: Page;
}>({
  pageErrors: [
    async ({ context }, runTest) => {
      const pageErrors: string[] = [];
      await collectPageErrors(context, pageErrors);
      await runTest(pageErrors);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
  async secondDevicePage({ browser, pageErrors }, runTest) {
    const context = await browser.newContext();
    await collectPageErrors(context, pageErrors);
    await runTest(await context.newPage());
    await context.close();
  },
});

type Scope = Page | Locator;

function createRoleLocator(role: Parameters<Page["getByRole"]>[0]) {
  return (scope: Scope, name: string | RegExp) =>
    scope.getByRole(role, { name, exact: true });
}

export const getButton = createRoleLocator("button");
export const getCheckbox = createRoleLocator("checkbox");
export const getDialog = createRoleLocator("dialog");
export const getField = createRoleLocator("textbox");
export const getHeading = createRoleLocator("heading");
export const getRadio = createRoleLocator("radio");
export const getSwitch = createRoleLocator("switch");
export const getTab = createRoleLocator("tab");

/** Matches visible elements only, because unfocused screens stay mounted. */
export function getText(scope: Scope, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getItemCards(page: Page) {
  return page.getByTestId("item-card").filter({ visible: true });
}

/** Fails if axe reports a serious or critical violation on the current screen. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  const serious = violations.filter(
    ({ impact }) => impact === "serious" || impact === "critical",
  );
  expect(
    serious.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
    ),
  ).toEqual([]);
}
