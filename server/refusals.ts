import {
  HTTP_STATUS_BY_ERROR_CODE,
  type RefusalBody,
  type RefusalReason,
} from "@rafta/core/api";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDatabaseOutage } from "./database";

export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** Answers as a thrown `Refusal` does, without the cost of an exception or a log line. */
export function refuse(
  reply: FastifyReply,
  error: RefusalReason,
  message: string,
) {
  const body: RefusalBody = { error, message };
  return reply
    .code(HTTP_STATUS_BY_ERROR_CODE[error])
    .type("application/json")
    .send(body);
}

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  const { statusCode = 500, message } = error;
  if (error instanceof Refusal) return error;
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new Refusal("tooLarge", `The body is over ${bodyLimit} bytes.`);
  }
  if (statusCode === 415) return new Refusal("unsupportedType", message);
  if (statusCode < 500) return new Refusal("invalid", message);
  return isDatabaseOutage(error)
    ? new Refusal("unavailable", "The database is unreachable.", 5)
    : new Refusal("failed", "The server could not finish this request.");
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { reason, message, retryAfterSeconds } = asRefusal(error, request);
  if (HTTP_STATUS_BY_ERROR_CODE[reason] >= 500 && reason !== "quotaFull") {
    request.log.error({ req: request, reason, err: error }, "request failed");
  } else {
    request.log.info({ req: request, reason }, "request refused");
  }
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  return refuse(reply, reason, message);
}
