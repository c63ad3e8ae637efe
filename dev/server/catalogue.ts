import { fileURLToPath } from "node:url";
import { loadCatalogue } from "../../server/catalogue/load";
import { readCsv } from "../../server/catalogue/readers/csv";
import { readTextChunks } from "../../server/catalogue/readers/textFile";
import type { Database } from "../../server/database";

const SAMPLE_PATH = fileURLToPath(
  new URL("../samples/catalogue.csv", import.meta.url),
);

export function readSampleCatalogue() {
  return readCsv(readTextChunks(SAMPLE_PATH));
}

export async function loadSampleCatalogue({ pool }: Database) {
  await loadCatalogue(pool, readSampleCatalogue());
}
