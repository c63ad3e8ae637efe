import { exportWebApp, serveWebApp } from "../../support/webApp";

export default async function globalSetup() {
  if (!process.env.REUSE_WEB_BUILD) await exportWebApp();
  const app = await serveWebApp();
  Object.assign(process.env, {
    TEST_APP_URL: app.url,
    TEST_API_URL: app.apiUrl,
    TEST_DATABASE_URL: app.databaseUrl,
    TEST_SERVER_LOG: app.serverLog,
  });
  return app.close;
}
