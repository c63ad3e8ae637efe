import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { Client, DatabaseError, escapeIdentifier } from "pg";
import { describeStartFailure } from "../../server/startFailure";

/** Where Debian and macOS keep PostgreSQL's socket. */
const SOCKET_FOLDERS = ["/var/run/postgresql", "/tmp"];

const NO_SUCH_DATABASE = "3D000";
const NOT_AUTHORISED = "28000";
const NOT_PERMITTED = "42501";

/** DATABASE_URL, or else the local socket as the current user. */
export function devDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socket = `.s.PGSQL.${process.env.PGPORT ?? 5432}`;
  const host =
    SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/${socket}`)) ??
    SOCKET_FOLDERS.find(existsSync);
  const user = encodeURIComponent(userInfo().username);
  return `postgres:///rafta_dev?host=${host}&user=${user}`;
}

/** Not done with `URL`, which rejects PostgreSQL's `user@/name` form. */
export function withDatabaseName(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function runStatement(url: string, statement: string) {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** For statements about a database, which cannot be run from inside it. */
export function runMaintenanceStatement(url: string, statement: string) {
  return runStatement(withDatabaseName(url, "postgres"), statement);
}

export function createDatabase(url: string) {
  const { database = "" } = new Client(url);
  return runMaintenanceStatement(
    url,
    `create database ${escapeIdentifier(database)} template template0 encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(url: string) {
  try {
    await runStatement(url, "select 1");
  } catch (error) {
    const isMissing =
      error instanceof DatabaseError && error.code === NO_SUCH_DATABASE;
    if (!isMissing) throw error;
    await createDatabase(url);
  }
}

/** Adds the cures that apply on a developer's own machine. */
export function describeLocalFailure(error: unknown): string {
  if (error instanceof DatabaseError) {
    const { user } = new Client(devDatabaseUrl());
    const isMissingRole =
      error.code === NOT_AUTHORISED &&
      error.routine === "InitializeSessionUserId";
    if (isMissingRole) {
      return `PostgreSQL has no role "${user}". Run: sudo -u postgres createuser --createdb "${user}"`;
    }
    if (error.code === NOT_PERMITTED && error.routine === "createdb") {
      return `PostgreSQL does not let "${user}" create databases. Run: sudo -u postgres psql -c 'alter role "${user}" createdb'`;
    }
  }
  return describeStartFailure(error);
}
