import { setTimeout } from "node:timers";
import type { Server, ServerServices } from "./buildServer";

const SHUTDOWN_GRACE_MS = 10_000;

/** Listens until a signal comes, then lets requests and jobs in flight finish. */
export async function serve(
  { app, jobs }: Server,
  { settings, database }: ServerServices,
): Promise<string> {
  const address = await app.listen({
    host: settings.HOST,
    port: settings.PORT,
  });
  jobs.start();

  async function shutDown() {
    app.log.info("shutting down");
    setTimeout(() => {
      app.log.error("requests were still open at shutdown");
      process.exit(1);
    }, SHUTDOWN_GRACE_MS).unref();
    await app.close();
    await database.pool.end();
  }

  // npm and tsx each pass a signal on, so one Ctrl-C can arrive several times.
  let closing: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      closing ??= shutDown();
    });
  }
  return address;
}
