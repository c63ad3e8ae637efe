import { buildServer } from "../../server/buildServer";
import { openDatabase } from "../../server/database";
import { settingsSchema } from "../../server/settings";
import { startServer } from "../../server/startServer";

const settings = settingsSchema.parse(JSON.parse(process.argv[2]!));
const services = {
  settings,
  database: openDatabase(settings.DATABASE_URL),
  mailer: { send: () => Promise.reject(new Error("Mail is not configured.")) },
  now: Date.now,
  log: { write() {} },
};
process.on("disconnect", () => process.exit());
process.send?.(await startServer(await buildServer(services), services));
