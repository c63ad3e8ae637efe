import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import {
  createErrorResponse,
  createMemoryBackend,
  settleResponse,
} from "../../../../test/standIns/memoryBackend";
import { createJpeg } from "../../../../test/support/records";
import { createSyncClient } from "../../../../test/support/syncClient";

const HOUR_MS = 3_600_000;

let backend, client, otherClient, itemId, coverId;
beforeEach(async () => {
  vi.useFakeTimers({ shouldAdvanceTime: true });
  backend = createMemoryBackend();
  const grant = await backend.signUp();
  client = await createSyncClient(backend, grant);
  otherClient = await createSyncClient(backend, grant);
  itemId = await client.addItem();
  coverId = await client.addPhoto(itemId);
});
afterEach(() => vi.useRealTimers());

/** Answers each /media request with `response`. Returns the times of those requests. */
function stubMediaResponse({ network }, response) {
  const requestTimes = [];
  network.interceptor = (request, sendRequest) => {
    if (!request.url.startsWith("/media/")) return sendRequest();
    requestTimes.push(Date.now());
    return settleResponse(request, response);
  };
  return requestTimes;
}

async function syncForAnHour({ engine }) {
  void engine.requestSync();
  await vi.advanceTimersByTimeAsync(HOUR_MS);
}

describe("uploads", () => {
  test("an uploaded photo's remoteKey syncs without a further edit", async () => {
    client.engine.startAutoSync();
    await vi.advanceTimersByTimeAsync(5000);
    await otherClient.syncRecords();
    expect(otherClient.archive.getPhoto(coverId).remoteKey).toBe(coverId);
  });

  test("a failing upload is retried 5 times with exponential backoff", async () => {
    const times = stubMediaResponse(client, createErrorResponse("failed"));
    await syncForAnHour(client);
    const delaysInSeconds = times
      .slice(1)
      .map((time, index) => Math.round((time - times[index]) / 1000));
    expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32]);
  });

  describe("with no retries left", () => {
    beforeEach(async () => {
      stubMediaResponse(client, createErrorResponse("failed"));
      await syncForAnHour(client);
      client.network.interceptor = null;
    });

    test("the photo stays failed through later syncs", async () => {
      await syncForAnHour(client);
      expect([...client.getState().failedUploads]).toEqual([
        [coverId, "failed"],
      ]);
    });

    test("a manual retry uploads the photo", async () => {
      await client.engine.retryUploads([coverId]);
      expect(client.archive.getPhoto(coverId).remoteKey).toBe(coverId);
      expect(client.getState().failedUploads.size).toBe(0);
    });

    test("other photos still upload", async () => {
      const photoId = await client.addPhoto(itemId);
      await client.syncAll();
      expect(client.archive.getPhoto(photoId).remoteKey).toBe(photoId);
    });

    test("removing the photo clears the failure", async () => {
      await client.editItem(itemId, { photoIds: [] });
      await client.syncAll();
      expect(client.getState().failedUploads.size).toBe(0);
    });
  });

  test("time offline uses no retries", async () => {
    backend.switches.isOffline = true;
    await syncForAnHour(client);
    backend.switches.isOffline = false;
    const times = stubMediaResponse(client, createErrorResponse("failed"));
    await syncForAnHour(client);
    expect(times).toHaveLength(6);
  });

  test.each(["quotaFull", "diskFull"])(
    "%s fails every queued upload after one request",
    async (errorCode) => {
      await client.addPhoto(itemId);
      const times = stubMediaResponse(client, createErrorResponse(errorCode));
      await syncForAnHour(client);
      const errorCodes = [...client.getState().failedUploads.values()];
      expect(errorCodes).toEqual([errorCode, errorCode]);
      expect(times).toHaveLength(1);
    },
  );

  test("a pending upload survives a restart", async () => {
    await client.restartApp();
    await client.syncAll();
    expect(client.archive.getPhoto(coverId).remoteKey).toBe(coverId);
  });
});

describe("downloads", () => {
  let secondPhotoId;
  beforeEach(async () => {
    secondPhotoId = await client.addPhoto(itemId);
    await client.syncAll();
  });

  test("only covers are downloaded in the background", async () => {
    await otherClient.syncAll();
    expect(await otherClient.device.photos.read(coverId)).toEqual(createJpeg());
    expect(await otherClient.device.photos.has(secondPhotoId)).toBe(false);
  });

  test("another photo is downloaded when a screen requests it", async () => {
    await otherClient.syncAll();
    otherClient.engine.requestPhoto(secondPhotoId);
    await vi.advanceTimersByTimeAsync(1000);
    expect(await otherClient.device.photos.has(secondPhotoId)).toBe(true);
  });

  test("a photo requested before its record arrives is downloaded before the covers", async () => {
    otherClient.engine.requestPhoto(secondPhotoId);
    await syncForAnHour(otherClient);
    expect(otherClient.network.requestLog).toEqual([
      "POST /sync",
      `GET /media/${secondPhotoId}`,
      `GET /media/${coverId}`,
    ]);
  });

  test("a stored photo is not downloaded again after a restart", async () => {
    await otherClient.syncAll();
    await otherClient.restartApp();
    otherClient.network.requestLog.length = 0;
    await syncForAnHour(otherClient);
    expect(otherClient.network.requestLog).toEqual(["POST /sync"]);
  });

  test("a captive portal's page is not stored as the photo", async () => {
    const data = new TextEncoder().encode("<html>Log in to Wi-Fi</html>");
    stubMediaResponse(otherClient, { status: 200, data });
    await otherClient.syncAll();
    expect(await otherClient.device.photos.has(coverId)).toBe(false);
  });

  test("a full device is reported, and the download is retried", async () => {
    otherClient.photoFiles.isFull = true;
    await otherClient.syncAll();
    expect(otherClient.getState().downloadError).toBe("storageFailed");
    otherClient.photoFiles.isFull = false;
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(await otherClient.device.photos.has(coverId)).toBe(true);
  });
});
