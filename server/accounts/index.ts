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
import { createAttemptLimiter } from "./attempts";
import { createAuthentication } from "./authentication";
import { createDeletion } from "./deletion";
import { removeExpired } from "./removeExpired";
import type { AccountServices } from "./services";
import { createSessionStore } from "./sessions";
import { createVerification } from "./verification";

export function createAccounts(services: AccountServices) {
  const sessionStore = createSessionStore(services);
  const authentication = createAuthentication(services, sessionStore);
  const verification = createVerification(
    services,
    sessionStore,
    authentication,
  );
  const deletion = createDeletion(services, authentication);
  const ipLimiter = createAttemptLimiter(services, {
    name: "ip",
    maxAttempts: services.settings.ACCOUNT_ATTEMPTS_PER_HOUR,
    windowMinutes: 60,
  });

  const limitByIp = (request: FastifyRequest) =>
    ipLimiter.recordAttempt(normalizeIP(request.ip));

  async function requireAccount(request: FastifyRequest) {
    const { authorization } = request.headers;
    request.accountId = await sessionStore.getAccountId(authorization);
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
      run: deletion.retryPendingCleanups,
    });

    app.addHook("onRequest", async (_request, reply) => {
      reply.header("cache-control", "no-store");
    });

    for (const purpose of CODE_PURPOSES) {
      app.post(
        `/auth/${purpose}`,
        { preHandler: limitByIp, schema: { body: codeRequestSchema } },
        async ({ body }, reply) => {
          await verification.sendCode(purpose, body);
          return reply.code(204).send();
        },
      );
      app.post(
        `/auth/${purpose}/confirm`,
        { preHandler: limitByIp, schema: { body: codeAnswerSchema } },
        ({ body }) => verification.confirmCode(purpose, body),
      );
    }

    app.post(
      "/auth/signin",
      { preHandler: limitByIp, schema: { body: credentialsSchema } },
      ({ body }) => authentication.signIn(body),
    );

    app.post("/auth/refresh", { schema: { body: refreshSchema } }, ({ body }) =>
      sessionStore.refreshSession(body.refreshToken),
    );

    app.post(
      "/auth/signout",
      { schema: { body: refreshSchema } },
      async ({ body }, reply) => {
        await sessionStore.revokeSession(body.refreshToken);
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
        exists: await deletion.hasAccount(params.id),
      }),
    );

    app.delete(
      "/account",
      { onRequest: requireAccount, schema: { body: deletionSchema } },
      async ({ accountId, body, log }, reply) => {
        await deletion.deleteAccount(accountId, body.password);
        // The deletion is committed, so the response is 204 even if the cleanup fails.
        await deletion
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
    onDeleted: deletion.addCleanupHandler,
  };
}
