import { mkdtemp, rm, utimes, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** A curator's file. Each save is a second later than the last, as a person's would be. */
export async function createListFile() {
  const folder = await mkdtemp(join(tmpdir(), "rafta-list-"));
  const path = join(folder, "list.json");
  let savedAt = 0;
  async function save(content) {
    await writeFile(
      path,
      Array.isArray(content) ? JSON.stringify(content) : content,
    );
    await utimes(path, ++savedAt, savedAt);
  }
  await save([]);
  const remove = () => rm(folder, { recursive: true, force: true });
  return { path, save, remove };
}
