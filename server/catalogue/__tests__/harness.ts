import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeEach } from "vitest";
import { startTestServer } from "../../../test/support/server";
import { loadCatalogue } from "../load";
import { readCatalogueFile } from "../readers";
import { catalogueEntries } from "../tables";

export const CSV_HEADER = "code,type,series,number,publisher,title,releaseDate";

export function formatEditionLine(edition) {
  return `/type/edition\t/books/OL1M\t1\t2020-01-01T00:00:00\t${JSON.stringify(edition)}\n`;
}

/** Starts a server whose catalogue is emptied before each test of the calling file. */
export async function setUpCatalogue() {
  const server = await startTestServer();
  const { db, pool } = server.database;
  const directory = mkdtempSync(join(tmpdir(), "rafta-catalogue-"));
  beforeEach(async () => {
    await db.delete(catalogueEntries);
  });
  afterAll(async () => {
    await server.close();
    rmSync(directory, { recursive: true });
  });

  const createPath = (extension) => join(directory, randomUUID() + extension);

  function writeFile(content, extension = ".csv") {
    const path = createPath(extension);
    writeFileSync(path, content);
    return path;
  }

  const loadFile = (path, options = {}) =>
    loadCatalogue(pool, readCatalogueFile(path, options));

  const loadCsvRows = (...rows) =>
    loadFile(writeFile([CSV_HEADER, ...rows].join("\n")));

  /** Resolves to null for a 404. */
  async function lookUpCode(code, query = {}) {
    const response = await server.app.inject({
      url: "/lookup",
      query: { code, ...query },
    });
    return response.statusCode === 404 ? null : response.json();
  }

  return { server, createPath, writeFile, loadFile, loadCsvRows, lookUpCode };
}
