import type { FastifyRequest } from "fastify";
import { DatabaseError } from "pg";
import { ZodError } from "zod";
import { unwrapQueryError } from "./database";

/** Parsers quote the text they could not read, as does PostgreSQL in a data exception. */
function quotesItsInput(error: Error): boolean {
  return (
    error instanceof SyntaxError ||
    error instanceof ZodError ||
    (error instanceof DatabaseError && /^22/.test(error.code ?? ""))
  );
}

interface LoggedError {
  [detail: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

function describeError(thrown: unknown): LoggedError {
  const error = unwrapQueryError(thrown);
  if (!(error instanceof Error)) {
    return { type: typeof error, message: "", stack: "" };
  }
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    message: quotesItsInput(error) ? "(withheld)" : error.message,
    stack: (error.stack ?? "").replace(error.message, ""),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** A log names the route but not the URL, whose query holds codes and tags. */
export const logSerializers = {
  err: describeError,
  req: ({ method, routeOptions }: FastifyRequest) => ({
    method,
    route: routeOptions.url,
  }),
};
