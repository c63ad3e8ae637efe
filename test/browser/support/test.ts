import AxeBuilder from "@axe-core/playwright";
import {
  test as base,
  expect,
  type BrowserContext,
  type Locator,
  type Page,
} from "@playwright/test";

export { expect };

/** The browser itself logs each 404 and each request made while offline. */
const BROWSER_NOISE = /^Failed to load resource|willReadFrequently/;

function watch(context: BrowserContext, faults: string[]) {
  context.on("weberror", (failure) =>
    faults.push(failure.error().stack || String(failure.error())),
  );
  context.on("console", (message) => {
    if (
      ["error", "warning"].includes(message.type()) &&
      !BROWSER_NOISE.test(message.text())
    )
      faults.push(message.text());
  });
  return context.route(
    /^https?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/,
    (route) => {
      faults.push(`A request left localhost: ${route.request().url()}`);
      return route.abort();
    },
  );
}

/** Fails on a page error, a console warning, or a request that leaves localhost. */
export const test = base.extend<{ faults: string[]; otherPhone: Page }>({
  faults: [
    async ({ context }, run) => {
      const faults: string[] = [];
      await watch(context, faults);
      await run(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  async otherPhone({ browser, faults }, run) {
    const context = await browser.newContext();
    await watch(context, faults);
    await run(await context.newPage());
    await context.close();
  },
});

const named =
  (role: Parameters<Page["getByRole"]>[0]) =>
  (scope: Page | Locator, name: string | RegExp) =>
    scope.getByRole(role, { name, exact: true });

export const button = named("button");
export const checkbox = named("checkbox");
export const field = named("textbox");
export const radio = named("radio");
export const tab = named("tab");

/** Screens behind the one in front stay in the page, hidden. */
export const text = (scope: Page | Locator, words: string | RegExp) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });
export const cards = (page: Page) =>
  page.getByTestId("item-card").filter({ visible: true });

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
