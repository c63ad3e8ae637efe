import { access, constants, mkdir } from "node:fs/promises";
import { buildServer } from "./buildServer";
import { migrateDatabase, openDatabase } from "./database";
import { createSmtpMailer } from "./mail";
import { productionSettingsSchema, readSettings } from "./settings";
import { describeStartFailure } from "./startFailure";
import { startServer } from "./startServer";

async function prepareMediaDirectory(path: string) {
  try {
    await mkdir(path, { recursive: true, mode: 0o700 });
    await access(path, constants.W_OK);
  } catch (error) {
    throw new Error(`MEDIA_DIR must be a writable directory. ${String(error)}`);
  }
}

try {
  const settings = readSettings(productionSettingsSchema, process.env);
  await prepareMediaDirectory(settings.MEDIA_DIR);
  const services = {
    settings,
    database: openDatabase(settings.DATABASE_URL),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    now: Date.now,
    log: process.stdout,
  };
  await migrateDatabase(services.database);
  await startServer(await buildServer(services), services);
} catch (error) {
  console.error(describeStartFailure(error));
  process.exit(1);
}
