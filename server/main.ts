import { buildServer } from "./buildServer";
import { migrateDatabase, openDatabase } from "./database";
import { smtpMailer } from "./mail";
import { serve } from "./serve";
import { productionSettingsSchema, readSettings } from "./settings";
import { describeStartFailure } from "./startFailure";

try {
  const settings = readSettings(productionSettingsSchema, process.env);
  const services = {
    settings,
    database: openDatabase(settings.DATABASE_URL),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    now: Date.now,
    log: process.stdout,
  };
  await migrateDatabase(services.database);
  await serve(await buildServer(services), services);
} catch (error) {
  console.error(describeStartFailure(error));
  process.exit(1);
}
