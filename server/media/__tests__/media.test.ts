import { randomUUID } from "node:crypto";
import { readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, beforeEach, expect, test, vi } from "vitest";
import {
  createItem,
  createJpeg,
  editRecord,
} from "../../../test/support/records";
import { startTestServer } from "../../../test/support/server";

vi.mock("node:fs/promises", { spy: true });

const KB = 1024;

const server = await startTestServer({ settings: { MEDIA_QUOTA_MB: 1 } });
afterAll(() => server.close());

let user;
beforeEach(async () => {
  user = await server.signUp();
});

function sendRequest(method, url, payload, headers = {}) {
  const allHeaders = { ...user.headers, ...headers };
  return server.app.inject({ method, url, payload, headers: allHeaders });
}

function uploadPhoto(byteLength, key = randomUUID()) {
  const payload = Buffer.from(createJpeg({ byteLength }));
  const headers = { "content-type": "image/jpeg" };
  return sendRequest("PUT", `/media/${key}`, payload, headers);
}

test("a photo over 5 MB is rejected as tooLarge", async () => {
  const response = await uploadPhoto(5120 * KB + 1);
  expect(response.json().error).toBe("tooLarge");
});

test("a JPEG sent with another content type is rejected", async () => {
  const response = await sendRequest(
    "PUT",
    `/media/${randomUUID()}`,
    Buffer.from(createJpeg()),
    { "content-type": "image/png" },
  );
  expect(response.json().error).toBe("unsupportedType");
});

test("an upload over the quota is rejected, and the message states the quota", async () => {
  await uploadPhoto(600 * KB);
  expect((await uploadPhoto(600 * KB)).json()).toEqual({
    error: "quotaFull",
    message: expect.stringContaining("1 MB"),
  });
});

test("concurrent uploads cannot exceed the quota together", async () => {
  const responses = await Promise.all(
    [1, 2, 3].map(() => uploadPhoto(400 * KB)),
  );
  const statusCodes = responses.map(({ statusCode }) => statusCode);
  expect(statusCodes.sort()).toEqual([204, 204, 507]);
});

test("a repeated upload counts once towards the quota", async () => {
  const key = randomUUID();
  await uploadPhoto(600 * KB, key);
  expect((await uploadPhoto(600 * KB, key)).statusCode).toBe(204);
});

test("each account has its own quota", async () => {
  await uploadPhoto(600 * KB);
  user = await server.signUp();
  expect((await uploadPhoto(600 * KB)).statusCode).toBe(204);
});

test("removing a photo from its item frees quota at once", async () => {
  const key = randomUUID();
  const item = createItem({ photoIds: [key] });
  await uploadPhoto(600 * KB, key);
  await sendRequest("POST", "/sync", { items: [item] });
  const editedItem = editRecord(item, "first", 2000, { photoIds: [] });
  await sendRequest("POST", "/sync", { items: [editedItem] });
  expect((await uploadPhoto(600 * KB)).statusCode).toBe(204);
});

test("a full disk is reported as diskFull and leaves no partial file", async () => {
  vi.mocked(writeFile).mockImplementationOnce(async (path) => {
    await writeFile(path, "partial");
    throw Object.assign(new Error("No space left"), { code: "ENOSPC" });
  });
  expect((await uploadPhoto(KB)).json().error).toBe("diskFull");
  const directory = join(server.settings.MEDIA_DIR, user.account.id);
  expect(await readdir(directory)).toEqual([]);
});

async function hasPhotoDirectory() {
  return (await readdir(server.settings.MEDIA_DIR)).includes(user.account.id);
}

test("the cleanup job removes the photos that an interrupted account deletion left", async () => {
  await uploadPhoto(KB);
  vi.mocked(rm).mockRejectedValueOnce(new Error("Interrupted."));
  await sendRequest("DELETE", "/account", { password: user.password });
  expect(await hasPhotoDirectory()).toBe(true);
  await server.runJob("account cleanup");
  expect(await hasPhotoDirectory()).toBe(false);
});

test("a server on an empty database removes no photos", async () => {
  await uploadPhoto(KB);
  const { MEDIA_DIR } = server.settings;
  const otherServer = await startTestServer({ settings: { MEDIA_DIR } });
  await otherServer.runJob("account cleanup");
  await otherServer.runJob("purge");
  await otherServer.close();
  expect(await readdir(join(MEDIA_DIR, user.account.id))).toHaveLength(1);
});
