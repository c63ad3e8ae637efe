import { readdirSync, readFileSync } from "node:fs";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from "vitest";
import {
  createTestDatabase,
  openEmptyDatabase,
} from "../../test/support/database";
import { createItem } from "../../test/support/records";
import { startTestServer } from "../../test/support/server";
import { postSync } from "../../test/support/syncRequests";
import { migrateDatabase, withDedicatedConnection } from "../database";

/** One directory per release. Add one for each release, and never edit an existing one. */
const FIXTURES_DIRECTORY = join(import.meta.dirname, "fixtures");

async function readSchema({ pool }) {
  const { rows } = await pool.query(`
    select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default)
      from information_schema.columns where table_schema = 'public'
    union select indexdef from pg_indexes where schemaname = 'public'
    union select concat_ws(' ', conname, pg_get_constraintdef(oid))
      from pg_constraint where connamespace = 'public'::regnamespace
    order by 1`);
  return rows;
}

async function expectCurrentSchema(database) {
  const newDatabase = await createTestDatabase();
  onTestFinished(newDatabase.drop);
  expect(await readSchema(database)).toEqual(await readSchema(newDatabase));
}

it("migrates an empty database from several connections at once", async () => {
  const database = await openEmptyDatabase();
  onTestFinished(database.drop);
  await Promise.all([migrateDatabase(database), migrateDatabase(database)]);
  await expectCurrentSchema(database);
});

describe.each(readdirSync(FIXTURES_DIRECTORY))(
  "a migrated %s database",
  (version) => {
    const getPath = (...segments) =>
      join(FIXTURES_DIRECTORY, version, ...segments);
    const manifest = JSON.parse(readFileSync(getPath("manifest.json"), "utf8"));
    const { account, password, refreshToken } = manifest;

    let server;
    beforeAll(async () => {
      const database = await openEmptyDatabase();
      // The dump changes session settings, so its connection must not be reused.
      await withDedicatedConnection(database.pool, (client) =>
        client.query(readFileSync(getPath("database.sql"), "utf8")),
      );
      await migrateDatabase(database);
      server = await startTestServer({
        database,
        now: () => manifest.createdAt,
        settings: {
          ...manifest.settings,
          NEWS_SOURCES_FILE: getPath("newsSources.json"),
        },
      });
      await cp(getPath("media"), server.settings.MEDIA_DIR, {
        recursive: true,
      });
    });
    afterAll(async () => {
      await server.close();
      await server.database.drop();
    });

    async function signIn() {
      const credentials = { email: account.email, password };
      const grant = (await server.post("/auth/signin", credentials)).json();
      const headers = { authorization: `Bearer ${grant.accessToken}` };
      return { ...grant, headers };
    }

    it("has the same schema as a new database", async () => {
      await expectCurrentSchema(server.database);
    });

    it("accepts the account's password", async () => {
      expect((await signIn()).account).toEqual(account);
    });

    it("accepts a device's refresh token", async () => {
      const response = await server.post("/auth/refresh", { refreshToken });
      expect(response.json().account).toEqual(account);
    });

    it("returns every record", async () => {
      const response = await postSync(server, await signIn());
      expect(response.json()).toMatchObject(manifest.records);
    });

    it("resumes from a device's sync cursor", async () => {
      const user = await signIn();
      const response = await postSync(server, user, manifest.checkpoint);
      expect(response.json()).toMatchObject({ restored: false, items: [] });
    });

    it("stores a new account's item", async () => {
      const user = await server.signUp();
      const items = [createItem()];
      await postSync(server, user, { items });
      expect((await postSync(server, user)).json().items).toHaveLength(1);
    });

    it("returns the photo", async () => {
      const [{ remoteKey }] = manifest.records.images;
      const { headers } = await signIn();
      const response = await server.app.inject({
        url: `/media/${remoteKey}`,
        headers,
      });
      expect(response.rawPayload).toEqual(
        readFileSync(getPath("media", account.id, `${remoteKey}.jpg`)),
      );
    });

    it("returns the catalogue entry", async () => {
      const { lookup } = manifest;
      const response = await server.app.inject(`/lookup?code=${lookup.code}`);
      expect(response.json()).toMatchObject(lookup);
    });

    it("returns the headlines", async () => {
      const response = await server.app.inject("/news");
      expect(response.json()).toMatchObject(manifest.news);
    });
  },
);
