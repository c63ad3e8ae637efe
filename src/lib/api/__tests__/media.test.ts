import { create } from "axios";
import { expect, test } from "vitest";
import {
  createErrorResponse,
  settleResponse,
} from "../../../../test/standIns/memoryBackend";
import { getErrorCode } from "../client";
import { createMediaApi } from "../media";

function createClient(response) {
  const adapter = (request) => settleResponse(request, response);
  return createMediaApi(create({ adapter }), { accountId: "account" });
}

test("a download resolves to null when the server has no such photo", async () => {
  const client = createClient(createErrorResponse("notFound"));
  expect(await client.downloadPhoto("key")).toBeNull();
});

test("a proxy's 404 is not mistaken for a missing photo", async () => {
  const client = createClient({ status: 404, data: "404 page not found" });
  await expect(client.downloadPhoto("key")).rejects.toThrow("HTTP 404");
});

test("a failed download reports the server's error code", async () => {
  const client = createClient(createErrorResponse("unavailable"));
  expect(await client.downloadPhoto("key").catch(getErrorCode)).toBe(
    "unavailable",
  );
});

test("a proxy's 200 is not mistaken for a completed upload", async () => {
  const client = createClient({ status: 200, data: "<html></html>" });
  const upload = client.uploadPhoto("key", new Uint8Array(1));
  await expect(upload).rejects.toThrow("HTTP 200");
});
