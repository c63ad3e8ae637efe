import { normalizeIP } from "@fastify/rate-limit";
import {
  CODE_PURPOSES,
  codeAnswerSchema,
  codeRequestSchema,
  credentialsSchema,
  deletionSchema,
  refreshSchema,
} from "@rafta/core/accounts";
import type { FastifyRequest } from "fastify";
import type { Subject } from "../context";
import { attemptLimit } from "./attempts";
import { createMembership } from "./membership";
import { removeExpired } from "./removeExpired";
import type { AccountServices } from "./services";
import { createSessions } from "./sessions";

type CleanUp = (accountId: string) => Promise<void>;

export function createAccounts(services: AccountServices) {
  const sessions = createSessions(services);
  const membership = createMembership(services, sessions.begin);
  const cleanUps: CleanUp[] = [];
  const callers = attemptLimit(services, {
    name: "caller",
    max: services.settings.ACCOUNT_ATTEMPTS_PER_HOUR,
    minutes: 60,
  });

  const limitCaller = (request: FastifyRequest) =>
    callers.spend(normalizeIP(request.ip));

  async function requireAccount(request: FastifyRequest) {
    const { authorization } = request.headers;
    request.accountId = await sessions.accountIdOf(authorization);
  }

  const routes: Subject = async (app, { schedule }) => {
    schedule({
      name: "expired sign-ins",
      everyMs: 3_600_000,
      run: () => removeExpired(services),
    });

    app.addHook("onRequest", async (_request, reply) => {
      reply.header("cache-control", "no-store");
    });

    for (const purpose of CODE_PURPOSES) {
      app.post(
        `/auth/${purpose}`,
        { preHandler: limitCaller, schema: { body: codeRequestSchema } },
        async ({ body }, reply) => {
          await membership.sendCode(purpose, body);
          return reply.code(204).send();
        },
      );
      app.post(
        `/auth/${purpose}/confirm`,
        { preHandler: limitCaller, schema: { body: codeAnswerSchema } },
        ({ body }) => membership.confirm(purpose, body),
      );
    }

    app.post(
      "/auth/signin",
      { preHandler: limitCaller, schema: { body: credentialsSchema } },
      ({ body }) => membership.signIn(body),
    );

    app.post("/auth/refresh", { schema: { body: refreshSchema } }, ({ body }) =>
      sessions.refresh(body.refreshToken),
    );

    app.post(
      "/auth/signout",
      { schema: { body: refreshSchema } },
      async ({ body }, reply) => {
        await sessions.end(body.refreshToken);
        return reply.code(204).send();
      },
    );

    app.delete(
      "/account",
      { onRequest: requireAccount, schema: { body: deletionSchema } },
      async ({ accountId, body, log }, reply) => {
        await membership.leave(accountId, body.password);
        for (const cleanUp of cleanUps) {
          // The account is gone whatever happens here, and the reply must say so.
          await cleanUp(accountId).catch((err: unknown) =>
            log.error({ accountId, err }, "a deleted account left files"),
          );
        }
        return reply.code(204).send();
      },
    );
  };

  return {
    routes,
    requireAccount,
    onDeleted(cleanUp: CleanUp) {
      cleanUps.push(cleanUp);
    },
  };
}
