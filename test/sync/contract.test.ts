import { randomUUID } from "node:crypto";
import { SYNC_LIMITS, tombstoneOf } from "@rafta/core/sync";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { createHttpClient, getErrorCode } from "@/lib/api/client";
import { createMediaApi } from "@/lib/api/media";
import { createSyncApi } from "@/lib/api/sync";
import { createMemoryBackend } from "../standIns/memoryBackend";
import {
  createItem,
  createJpeg,
  createPhoto,
  createReminder,
  editRecord,
} from "../support/records";
import { startTestServer } from "../support/server";
import { directHttpAdapter } from "../support/syncClient";

const server = await startTestServer();
afterAll(() => server.close());

describe.each([
  ["the server", { ...server, adapter: directHttpAdapter }],
  ["the in-memory backend", createMemoryBackend()],
])("%s", (_name, backend) => {
  function createClient(accessToken) {
    const http = createHttpClient({
      apiUrl: backend.url,
      adapter: backend.adapter,
    });
    http.defaults.headers.Authorization = `Bearer ${accessToken}`;
    return { ...createSyncApi(http, {}), ...createMediaApi(http, {}) };
  }

  async function createAccountClient() {
    return createClient((await backend.signUp()).accessToken);
  }

  let client;
  beforeEach(async () => {
    client = await createAccountClient();
  });

  describe("POST /sync", () => {
    test("returns the items, images and reminders that were pushed", async () => {
      const lists = {
        items: [createItem()],
        images: [createPhoto()],
        reminders: [createReminder()],
      };
      await client.exchangePage(lists);
      expect(await client.exchangePage({})).toMatchObject(lists);
    });

    test("stores any text unchanged", async () => {
      const notes =
        "a\nb\t\\n \u0000 \ud800 '); drop table records; -- {x} 進撃";
      const item = createItem({ notes });
      await client.exchangePage({ items: [item] });
      expect((await client.exchangePage({})).items).toEqual([item]);
    });

    test("does not echo the records of the request", async () => {
      const reply = await client.exchangePage({ items: [createItem()] });
      expect(reply).toMatchObject({ items: [], more: false });
    });

    test("returns only the changes after lastSyncAt", async () => {
      const { lastSyncAt, token } = await client.exchangePage({
        items: [createItem()],
      });
      const laterItem = createItem();
      await client.exchangePage({ items: [laterItem] });
      const reply = await client.exchangePage({ lastSyncAt, token });
      expect(reply.items).toEqual([laterItem]);
    });

    test("commits nothing for a repeated request", async () => {
      const request = { items: [createItem()] };
      const { lastSyncAt, token } = await client.exchangePage(request);
      const reply = await client.exchangePage(request);
      expect(reply).toMatchObject({ lastSyncAt, token });
    });

    test("keeps the later updatedAt when an earlier version arrives last", async () => {
      const original = createItem();
      const edited = editRecord(original, "second", 2000, { notes: "Signed" });
      await client.exchangePage({ items: [edited] });
      await client.exchangePage({ items: [original] });
      expect((await client.exchangePage({})).items).toEqual([edited]);
    });

    test("keeps a concurrent edit that loses as a deleted copy", async () => {
      const original = createItem();
      const winner = editRecord(original, "first", 3000, { notes: "Winner" });
      const loser = editRecord(original, "second", 2000, { notes: "Loser" });
      await client.exchangePage({ items: [winner] });
      const reply = await client.exchangePage({ items: [loser] });
      expect(reply.items).toMatchObject([
        winner,
        { notes: "Loser", deletedAt: expect.any(Number) },
      ]);
    });

    test("replaces a deleted item's content with its tombstone", async () => {
      const deletedItem = createItem({ deletedAt: 1000 });
      await client.exchangePage({ items: [deletedItem] });
      await client.exchangePage({ items: [tombstoneOf(deletedItem)] });
      const reply = await client.exchangePage({});
      expect(reply.items).toEqual([tombstoneOf(deletedItem)]);
    });

    test("reports an invalid record and stores the others", async () => {
      const invalidItem = createItem({ quantity: 0 });
      const validItem = createItem();
      const reply = await client.exchangePage({
        items: [invalidItem, validItem],
      });
      expect(reply.rejected).toMatchObject([
        { id: invalidItem.id, reason: expect.stringContaining("quantity") },
      ]);
      expect((await client.exchangePage({})).items).toEqual([validItem]);
    });

    test.each([
      ["record count", 600, null],
      ["byte length", 60, "x".repeat(10_000)],
    ])("splits a pull into pages by %s", async (_limit, length, notes) => {
      const createItems = () =>
        Array.from({ length }, () => createItem({ notes }));
      const batches = [createItems(), createItems()];
      for (const items of batches) await client.exchangePage({ items });
      const first = await client.exchangePage({});
      const second = await client.exchangePage({
        lastSyncAt: first.lastSyncAt,
      });
      expect([first.more, second.more]).toEqual([true, false]);
      expect([...first.items, ...second.items]).toEqual(batches.flat());
    });

    test("rejects a request over the record limit", async () => {
      const items = Array(SYNC_LIMITS.records + 1).fill(createItem());
      const errorCode = await client
        .exchangePage({ items })
        .catch(getErrorCode);
      expect(errorCode).toBe("invalid");
    });

    test.each([
      ["an unknown token", { token: randomUUID() }],
      ["a cursor beyond the last commit", { lastSyncAt: 1 }],
    ])(
      "reports a restore and stores nothing for %s",
      async (_case, bookmark) => {
        const request = { ...bookmark, items: [createItem()] };
        expect((await client.exchangePage(request)).restored).toBe(true);
        expect((await client.exchangePage({})).items).toEqual([]);
      },
    );
  });

  describe("/media/{key}", () => {
    const key = randomUUID();

    test("returns the uploaded bytes", async () => {
      await client.uploadPhoto(key, createJpeg());
      expect(await client.downloadPhoto(key)).toEqual(createJpeg());
    });

    test("returns null for an unknown key", async () => {
      expect(await client.downloadPhoto(key)).toBeNull();
    });

    test("accepts a JPEG of exactly 5 MB", async () => {
      const byteLength = 5 * 1024 * 1024;
      await client.uploadPhoto(key, createJpeg({ byteLength }));
      expect((await client.downloadPhoto(key)).length).toBe(byteLength);
    });

    test("rejects a file that is not a JPEG", async () => {
      const bytes = new TextEncoder().encode("<svg></svg>");
      const errorCode = await client
        .uploadPhoto(key, bytes)
        .catch(getErrorCode);
      expect(errorCode).toBe("unsupportedType");
    });

    test("rejects a key that is not a UUID", async () => {
      const upload = client.uploadPhoto("cover.jpg", createJpeg());
      expect(await upload.catch(getErrorCode)).toBe("invalid");
    });
  });

  describe("isolation between accounts", () => {
    const key = randomUUID();
    let otherClient;
    beforeEach(async () => {
      otherClient = await createAccountClient();
    });

    test("POST /sync does not return another account's records", async () => {
      await client.exchangePage({
        items: [createItem()],
        images: [createPhoto()],
        reminders: [createReminder()],
      });
      const reply = await otherClient.exchangePage({});
      expect(reply).toMatchObject({ items: [], images: [], reminders: [] });
    });

    test("POST /sync does not change another account's record with the same id", async () => {
      const item = createItem();
      await client.exchangePage({ items: [item] });
      const tombstone = tombstoneOf(editRecord(item, "other", 9000));
      await otherClient.exchangePage({ items: [tombstone] });
      expect((await client.exchangePage({})).items).toEqual([item]);
    });

    test("POST /sync does not accept another account's commit token", async () => {
      const { token } = await client.exchangePage({ items: [createItem()] });
      const reply = await otherClient.exchangePage({ token });
      expect(reply).toMatchObject({ restored: true, items: [] });
    });

    test("GET /media does not return another account's photo, even if a record names it", async () => {
      await client.uploadPhoto(key, createJpeg());
      const images = [createPhoto({ id: key, remoteKey: key })];
      await otherClient.exchangePage({ images });
      expect(await otherClient.downloadPhoto(key)).toBeNull();
    });

    test("PUT /media does not replace another account's photo", async () => {
      await client.uploadPhoto(key, createJpeg());
      await otherClient.uploadPhoto(key, createJpeg({ width: 16 }));
      expect(await client.downloadPhoto(key)).toEqual(createJpeg());
    });
  });

  test.each([
    ["POST /sync", (api) => api.exchangePage({})],
    ["PUT /media", (api) => api.uploadPhoto(randomUUID(), createJpeg())],
    ["GET /media", (api) => api.downloadPhoto(randomUUID())],
  ])("%s returns 401 for an unknown token", async (_route, sendRequest) => {
    await expect(sendRequest(createClient("unknown"))).rejects.toMatchObject({
      response: { status: 401 },
    });
  });
});
