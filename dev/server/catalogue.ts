import type { Database } from "../../server/database";

export async function loadSampleCatalogue(_database: Database) {}
