import { create } from "axios";
import { expect, test, vi } from "vitest";
import { fetchLookup } from "../lookup";

const API_URL = "https://api.example";
const CODE = "9780306406157";

function createClient(coverUrl = null) {
  const data = {
    code: CODE,
    title: "Sample Title",
    source: "server",
    coverUrl,
  };
  const adapter = vi.fn(async () => ({ status: 200, data }));
  return { adapter, http: create({ baseURL: API_URL, adapter }) };
}

test("a lookup has a timeout of 8 seconds", async () => {
  const { adapter, http } = createClient();
  await fetchLookup(http, CODE, "manga");
  expect(adapter.mock.calls[0][0].timeout).toBe(8000);
});

test.each([
  ["/covers/1.jpg", `${API_URL}/covers/1.jpg`],
  [`${API_URL}/covers/1.jpg`, `${API_URL}/covers/1.jpg`],
  ["https://covers.example/1.jpg", null],
  [`${API_URL}.test/1.jpg`, null],
])("coverUrl %s resolves to %s", async (coverUrl, expected) => {
  const result = await fetchLookup(createClient(coverUrl).http, CODE, "manga");
  expect(result.coverUrl).toBe(expected);
});
