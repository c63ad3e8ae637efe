import "../loadEnv";
import cors from "@fastify/cors";
import { buildServer } from "../../server/buildServer";
import { migrateDatabase, openDatabase } from "../../server/database";
import { startServer } from "../../server/startServer";
import { loadSampleCatalogue } from "./catalogue";
import { CORS_OPTIONS } from "./cors";
import { createDatabaseIfMissing, describeLocalFailure } from "./localDatabase";
import { loadLogins } from "./logins";
import { serveSampleFeeds } from "./news";
import { devSettings } from "./settings";
import { terminalMailer } from "./terminalMailer";

try {
  const feeds = await serveSampleFeeds();
  const settings = devSettings(feeds.settings);
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const database = openDatabase(settings.DATABASE_URL);
  await migrateDatabase(database);
  await loadLogins(database, settings);
  await loadSampleCatalogue(database);

  const services = {
    settings,
    database,
    mailer: terminalMailer,
    now: Date.now,
    log: process.stdout,
  };
  const server = await buildServer(services);
  server.app.register(cors, CORS_OPTIONS);
  server.app.addHook("onClose", () => feeds.close());
  console.log(`Rafta's server is at ${await startServer(server, services)}`);
} catch (error) {
  console.error(describeLocalFailure(error));
  process.exit(1);
}
