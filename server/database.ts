import { fileURLToPath } from "node:url";
import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { DatabaseError, Pool, type PoolClient } from "pg";

export type Db = NodePgDatabase;
export type Transaction = Parameters<Parameters<Db["transaction"]>[0]>[0];

export interface Database {
  db: Db;
  pool: Pool;
}

/** A lost connection also fails the query that was using it, which is where it is reported. */
function ignoreConnectionError() {}

export function openDatabase(url: string): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));

  const db = drizzle({ client: pool });
  // On a pool, drizzle never returns a connection whose BEGIN failed, so a few
  // database restarts would leave the pool empty for good.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client }).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return { db, pool };
}

/** The connection is closed afterwards, which frees any advisory lock it took. */
export async function withDedicatedConnection<T>(
  pool: Pool,
  work: (client: PoolClient) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  try {
    return await work(client);
  } finally {
    client.release(true);
  }
}

/** Safe to call from several processes at once. */
export function migrateDatabase({ pool }: Database): Promise<void> {
  return withDedicatedConnection(pool, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), {
      migrationsFolder: fileURLToPath(new URL("migrations", import.meta.url)),
    });
  });
}

/** The driver's own error, without drizzle's wrapper, whose message lists the query's values. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** SQLSTATE: connection exception, too many connections, not accepting them, shutting down. */
const OUTAGE_STATES = /^(08|53300|55000|57P)/;

/** Node's socket and DNS errors, such as "connect ECONNREFUSED". */
const NETWORK_ERROR_MESSAGE = /^(connect|read|write|getaddrinfo) E[A-Z]/;

/** pg's own connection errors have no `code`, only these messages. */
const DRIVER_ERROR_MESSAGE =
  /^(Connection terminated|timeout (expired|exceeded)|Client .* not queryable)/;

export function isDatabaseOutage(wrappedError: unknown): boolean {
  const error = unwrapQueryError(wrappedError);
  if (error instanceof AggregateError) {
    return error.errors.some(isDatabaseOutage);
  }
  if (error instanceof DatabaseError) {
    return OUTAGE_STATES.test(error.code ?? "");
  }
  return (
    error instanceof Error &&
    (NETWORK_ERROR_MESSAGE.test(error.message) ||
      DRIVER_ERROR_MESSAGE.test(error.message))
  );
}
