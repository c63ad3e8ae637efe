import { readFile } from "node:fs/promises";
import { afterAll, beforeAll, expect, it } from "vitest";
import { startTestServer } from "../../../test/support/server";
import { createListFile } from "../../curated/__tests__/listFile";
import { listSchema } from "../list";

let server, list;

beforeAll(async () => {
  list = await createListFile();
  server = await startTestServer({
    settings: { RECOMMENDATIONS_FILE: list.path },
  });
});
afterAll(() => Promise.all([server.close(), list.remove()]));

const entry = (id, tags, fields) => ({
  id,
  title: id,
  type: "manga",
  tags,
  ...fields,
});
const ask = async (tags) =>
  (
    await server.app.inject({ url: "/recommendations", query: { tags } })
  ).json();

it("answers tag by tag, each entry once, whatever the case", async () => {
  await list.save([
    entry("both", ["korku", "ilk baskı"], { series: "Destan", number: 3 }),
    entry("other", ["holo"]),
    entry("second", ["Korku"]),
  ]);
  const blank = { type: "manga", maker: null, code: null };
  expect(await ask("İLK BASKI, korku")).toEqual([
    {
      ...blank,
      id: "both",
      title: "both",
      series: "Destan",
      number: "3",
      tag: "İLK BASKI",
    },
    {
      ...blank,
      id: "second",
      title: "second",
      series: null,
      number: null,
      tag: "korku",
    },
  ]);
});

it("gives at most twenty for a tag, and none for an unknown or missing one", async () => {
  await list.save(Array.from({ length: 30 }, (_, n) => entry(`${n}`, ["a"])));
  expect(await ask("a")).toHaveLength(20);
  expect([await ask("b"), await ask("")]).toEqual([[], []]);
});

it("refuses more than three tags", async () => {
  expect(await ask("a,b,c,d")).toMatchObject({ error: "invalid" });
});

it.each([
  [[entry("a", ["x"]), entry("a", ["y"])], "used twice"],
  [[entry("a", ["x"], { number: "3-4" })], "whole volume"],
  [[entry("a", ["x"], { publisher: "P" })], "publisher"],
])("tells the curator what is wrong with %j", (entries, fault) => {
  expect(() => listSchema.parse(entries)).toThrow(fault);
});

it("accepts the example in the curator's manual", async () => {
  const manual = await readFile("docs/curating.md", "utf8");
  const [, example] = /## Suggestions.*?```json(.*?)```/s.exec(manual);
  await list.save(example);
  expect(await ask("fantasy")).toHaveLength(1);
});
