import { createAccount, signIn } from "./support/accounts";
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  test,
} from "./support/test";

const NEWS_REQUEST = "**/news?language=*";
const HEADLINE = "Sleeves, top loaders or binders?";

function readPersistedQueries(page) {
  return page.evaluate(async () => {
    const awaitResult = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await awaitResult(indexedDB.open("rafta"));
    const store = database.transaction("entries").objectStore("entries");
    return (await awaitResult(store.get("savedQueries"))) ?? "";
  });
}

test("a headline shows its source, date and type, and opens its article", async ({
  page,
  context,
}) => {
  await page.goto("/news");
  const card = page.getByTestId("news-card").filter({ hasText: HEADLINE });
  await expect(card).toContainText(/Sample Cards Feed · \d+ \w+ \d{4}.*Card/);
  await expectAccessible(page);
  const articlePage = context.waitForEvent("page");
  await card.click();
  await expect(await articlePage).toHaveTitle(HEADLINE);
});

test("offline after a restart, the saved news is shown with a note", async ({
  page,
}) => {
  await page.goto("/news");
  await expect(getText(page, HEADLINE)).toBeVisible();
  await expect.poll(() => readPersistedQueries(page)).toContain(HEADLINE);
  await page.route(NEWS_REQUEST, (route) => route.abort());
  await page.reload();
  await expect(getText(page, "Offline — showing saved news")).toBeVisible();
  await expect(getText(page, HEADLINE)).toBeVisible();
});

test("a failed first load can be retried", async ({ page }) => {
  await page.route(NEWS_REQUEST, (route) => route.abort());
  await page.goto("/news");
  await expect(getText(page, "Could not load the news")).toBeVisible();
  await page.unroute(NEWS_REQUEST);
  await getButton(page, "Try again").click();
  await expect(getText(page, HEADLINE)).toBeVisible();
});

test("a failed refresh does not persist the access token", async ({ page }) => {
  await signIn(page, await createAccount());
  await page.goto("/news");
  await expect(getText(page, HEADLINE)).toBeVisible();
  await page.route(NEWS_REQUEST, (route) => route.abort());
  await getButton(page, "Refresh").click();
  await expect
    .poll(() => readPersistedQueries(page))
    .toContain('"status":"error"');
  expect(await readPersistedQueries(page)).not.toContain("Bearer");
});
