import { setInterval, setTimeout } from "node:timers";
import type { Server, ServerServices } from "./buildServer";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Starts the listener and the jobs, and returns the listening URL. On SIGINT or
 * SIGTERM, in-flight requests and jobs get SHUTDOWN_TIMEOUT_MS to complete.
 */
export async function startServer(
  { app, jobs }: Server,
  { settings, database }: ServerServices,
): Promise<string> {
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  jobs.start();

  async function stopServer() {
    app.log.info("shutting down");
    setTimeout(() => {
      app.log.error(`shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    // app.close() closes only the keep-alive connections that are already idle.
    setInterval(
      () => app.server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    ).unref();
    await app.close();
    await database.pool.end();
  }

  // npm forwards signals, so one Ctrl-C can arrive twice.
  let shutdown: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      shutdown ??= stopServer();
    });
  }
  return url;
}
