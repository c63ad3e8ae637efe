import { DatabaseError } from "pg";
import { isDatabaseOutage, unwrapQueryError } from "./database";

/** One line on why a server or a command could not start. */
export function describeStartFailure(thrown: unknown): string {
  const error = unwrapQueryError(thrown);
  if (error instanceof AggregateError) {
    return describeStartFailure(error.errors[0]);
  }
  if (!(error instanceof Error)) return String(error);
  if (isDatabaseOutage(error)) {
    return `PostgreSQL is not reachable (${error.message}). Start it, or correct DATABASE_URL.`;
  }
  if (error instanceof DatabaseError) {
    return `PostgreSQL refused: ${error.message}. Check DATABASE_URL.`;
  }
  if ("code" in error && error.code === "EADDRINUSE" && "port" in error) {
    return `Port ${String(error.port)} is in use. Stop the program that holds it, or set PORT.`;
  }
  return error.message;
}
