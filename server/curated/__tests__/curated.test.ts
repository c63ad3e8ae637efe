import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { z } from "zod";
import { openCuratedList } from "..";
import { createListFile } from "./listFile";

let file, onBadEdit;
const open = (path) => openCuratedList(path, z.array(z.string()), onBadEdit);

beforeEach(async () => {
  file = await createListFile();
  onBadEdit = vi.fn();
});
afterEach(() => file.remove());

it("is empty when no file is named", async () => {
  expect(await (await open(undefined))()).toEqual([]);
});

it("follows edits, a byte-order mark included", async () => {
  const list = await open(file.path);
  await file.save('\ufeff["Işık"]');
  expect(await list()).toEqual(["Işık"]);
});

it("refuses to open a bad file, naming it and the fault", async () => {
  await file.save(["a", 2]);
  await expect(open(file.path)).rejects.toThrow(/list\.json.*string.*\[1\]/s);
  await file.save(Buffer.from('["I\xfe\xfdk"]', "latin1"));
  await expect(open(file.path)).rejects.toThrow(/utf-8/);
});

it("keeps the last good list through a bad edit or a removal, and reports each once", async () => {
  await file.save(["a"]);
  const list = await open(file.path);
  await file.save('["a", ');
  expect([await list(), await list()]).toEqual([["a"], ["a"]]);
  await file.remove();
  expect([await list(), await list()]).toEqual([["a"], ["a"]]);
  expect(onBadEdit).toHaveBeenCalledTimes(2);
});
