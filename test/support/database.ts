import "../../dev/loadEnv";
import { randomBytes } from "node:crypto";
import {
  createDatabase,
  describeLocalFailure,
  devDatabaseUrl,
  runMaintenanceStatement,
  withDatabaseName,
} from "../../dev/server/localDatabase";
import { migrateDatabase, openDatabase } from "../../server/database";

/** A throwaway database without tables, on the server at DATABASE_URL. */
export async function createEmptyDatabase() {
  const name = `rafta_test_${randomBytes(6).toString("hex")}`;
  const url = withDatabaseName(devDatabaseUrl(), name);
  await createDatabase(url).catch((error: unknown) => {
    throw new Error(describeLocalFailure(error));
  });

  // WITH (FORCE) fails for a non-superuser while an autovacuum worker is connected.
  async function dropDatabase() {
    await runMaintenanceStatement(
      url,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = '${name}' and usename = current_user`,
    );
    await runMaintenanceStatement(url, `drop database ${name}`);
  }

  return { name, url, drop: dropDatabase };
}

/** A throwaway database without tables, and its connection pool. */
export async function openEmptyDatabase() {
  const emptyDatabase = await createEmptyDatabase();
  const connection = openDatabase(emptyDatabase.url);
  return {
    ...emptyDatabase,
    ...connection,
    async drop() {
      await connection.pool.end();
      await emptyDatabase.drop();
    },
  };
}

/** A throwaway database, migrated and open. */
export async function createTestDatabase() {
  const database = await openEmptyDatabase();
  await migrateDatabase(database);
  return database;
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
