import { normalizeIP } from "@fastify/rate-limit";
import {
  accountStatusSchema,
  CODE_PURPOSES,
  codeAnswerSchema,
  codeRequestSchema,
  credentialsSchema,
  deletionSchema,
  refreshSchema,
} from "@rafta/core/accounts";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import type { Subject } from "../context";
import { attemptLimit } from "./attempts";
import { createAccountCleanup } from "./cleanup";
import { createMembership } from "./membership";
import { removeExpired } from "./removeExpired";
import type { AccountServices } from "./services";
import { createSessions } from "./sessions";

export function createAccounts(services: AccountServices) {
  const sessions = createSessions(services);
  const membership = createMembership(services, sessions.begin);
  const cleanup = createAccountCleanup(services.db);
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
    schedule({
      name: "account cleanup",
      everyMs: 3_600_000,
      run: cleanup.retryPendingCleanups,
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

    // Public, because a deletion revokes the tokens of the client that must confirm it.
    app.get(
      "/account/:id",
      {
        schema: {
          params: z.object({ id: z.uuid() }),
          response: { 200: accountStatusSchema },
        },
      },
      async ({ params }) => ({
        exists: await membership.hasAccount(params.id),
      }),
    );

    app.delete(
      "/account",
      { onRequest: requireAccount, schema: { body: deletionSchema } },
      async ({ accountId, body, log }, reply) => {
        await membership.deleteAccount(accountId, body.password);
        // The deletion is committed, so the response is 204 even if the cleanup fails.
        await cleanup
          .runCleanup(accountId)
          .catch((err: unknown) =>
            log.error(
              { accountId, err },
              "account cleanup failed and will be retried",
            ),
          );
        return reply.code(204).send();
      },
    );
  };

  return {
    routes,
    requireAccount,
    onDeleted: cleanup.addHandler,
  };
}
