import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import { fastify, LogController } from "fastify";
import {
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { createAccounts } from "./accounts";
import { catalogueRoutes } from "./catalogue";
import type { ServerContext } from "./context";
import type { Database } from "./database";
import { createJobs } from "./jobs";
import { logSerializers } from "./logging";
import type { Mailer } from "./mail";
import { mediaRoutes } from "./media";
import { newsRoutes } from "./news";
import { recommendationsRoutes } from "./recommendations";
import { handleError, Refusal, refuse } from "./refusals";
import type { Settings } from "./settings";
import { syncRoutes } from "./sync";

/** Everything outside the server. */
export interface ServerServices {
  settings: Settings;
  database: Database;
  mailer: Mailer;
  now: () => number;
  log: { write(line: string): void };
}

/** The default. /sync and /media set their own `bodyLimit`. */
const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

export async function buildServer(services: ServerServices) {
  const { settings, database, mailer, now } = services;
  const app = fastify({
    logger: {
      level: settings.LOG_LEVEL,
      stream: services.log,
      serializers: logSerializers,
    },
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) =>
    refuse(reply, "notFound", "Route not found."),
  );
  app.decorateRequest("accountId", "");

  await app.register(rateLimit, {
    global: false,
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
    errorResponseBuilder: (_request, { max, after }) =>
      new Refusal(
        "tooManyRequests",
        `Rate limit of ${max} requests per minute exceeded. Retry in ${after}.`,
      ),
  });

  // A root hook runs before authentication and on unknown routes, unlike `global`.
  app.addHook("onRequest", app.rateLimit());

  const jobs = createJobs(database.pool, app.log);
  app.addHook("onClose", jobs.stop);

  const accounts = createAccounts({ db: database.db, settings, mailer, now });
  const context: ServerContext = {
    db: database.db,
    pool: database.pool,
    settings,
    now,
    requireAccount: accounts.requireAccount,
    onAccountDeleted: accounts.onDeleted,
    schedule: jobs.add,
  };

  app.get("/health", async (_request, reply) => {
    await database.pool.query("select 1");
    return reply.header("cache-control", "no-store").send({ status: "ok" });
  });

  // Lookups are the busiest route and public JSON, so they skip helmet's headers.
  app.register(catalogueRoutes, context);
  app.register(async (scope) => {
    await scope.register(helmet);
    for (const routes of [
      accounts.routes,
      syncRoutes,
      mediaRoutes,
      newsRoutes,
      recommendationsRoutes,
    ]) {
      scope.register(routes, context);
    }
  });

  return { app, jobs };
}

export type Server = Awaited<ReturnType<typeof buildServer>>;
