import cors from "@fastify/cors";
import { fastify } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { lookupRoute } from "../../server/catalogue/lookupRoute";
import type { CatalogueEntry } from "../../server/catalogue/tables";
import { handleError, refuse } from "../../server/refusals";
import { readSampleCatalogue } from "../server/catalogue";
import { CORS_OPTIONS } from "../server/cors";

async function readSampleEntries(): Promise<CatalogueEntry[]> {
  const entries: CatalogueEntry[] = [];
  for await (const batch of readSampleCatalogue()) {
    for (const row of batch) {
      if ("skipReason" in row) continue;
      entries.push(...row.keys.map((key) => ({ ...key, ...row.fields })));
    }
  }
  return entries;
}

/** Serves `/lookup` from the sample catalogue without PostgreSQL. Routes that need it return 503. */
export async function buildLookupStandIn() {
  const entries = await readSampleEntries();
  const app = fastify({ forceCloseConnections: true });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) =>
    refuse(reply, "unavailable", "Only /lookup is served without PostgreSQL."),
  );
  await app.register(cors, CORS_OPTIONS);
  app.get("/health", async () => ({ status: "ok" }));
  app.register(lookupRoute, {
    findEntries: async (gtin) => entries.filter((entry) => entry.gtin === gtin),
  });
  return app;
}
