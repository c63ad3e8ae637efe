import type { Credentials } from "@rafta/core/accounts";
import { createNetworkError } from "../../standIns/memoryBackend";
import type { TestServer } from "../../support/server";
import {
  createGrant,
  createSyncClient,
  type Interceptor,
} from "../../support/syncClient";

export const dropRequest: Interceptor = (request) =>
  Promise.reject(createNetworkError(request));

/** A device that is offline between steps, so that its retry timers cannot reach the server. */
export async function createSimulatedDevice(
  server: TestServer,
  credentials: Credentials,
  id: string,
) {
  const clock = { skewMs: 0 };
  const getDeviceTime = () => server.now() + clock.skewMs;
  const grant = await createGrant(server, credentials);
  const client = await createSyncClient(server, grant, {
    id,
    now: getDeviceTime,
  });
  const { network } = client;
  network.interceptor = dropRequest;
  let pausedSync: { resume(): void; completion: Promise<void> } | null = null;

  /** Applies `interceptor` to the next request only. */
  function interceptNextRequest(interceptor: Interceptor) {
    network.interceptor = (request, sendRequest) => {
      network.interceptor = null;
      return interceptor(request, sendRequest);
    };
  }

  async function resumeSync() {
    if (!pausedSync) return;
    const { resume, completion } = pausedSync;
    pausedSync = null;
    resume();
    await completion;
  }

  async function runSync(interceptor: Interceptor = (_, send) => send()) {
    await resumeSync();
    interceptNextRequest(interceptor);
    await client.engine.requestSync();
    await client.engine.transferPhotos();
    network.interceptor = dropRequest;
  }

  /** Starts a sync and holds its first request or reply until `resumeSync`. */
  async function pauseSync(phase: "request" | "reply") {
    await resumeSync();
    await new Promise<void>((reportPaused) => {
      const completion = runSync(async (_request, sendRequest) => {
        const earlyResponse = phase === "reply" ? sendRequest() : null;
        await Promise.allSettled([earlyResponse]);
        await new Promise<void>((resume) => {
          pausedSync = { resume, completion };
          reportPaused();
        });
        return earlyResponse ?? sendRequest();
      });
    });
  }

  /** Kills the app after `writeCount` storage writes of a sync, and restarts it. */
  async function crashDuringSync(writeCount: number) {
    await resumeSync();
    let remainingWriteCount = writeCount;
    client.storage.beforeWrite = () => {
      remainingWriteCount -= 1;
      if (remainingWriteCount < 0) throw new Error("Simulated crash.");
    };
    network.interceptor = null;
    await client.engine.requestSync();
    network.interceptor = dropRequest;
    await client.engine.stopEngine();
    client.storage.beforeWrite = undefined;
    await client.restartApp();
  }

  return { client, clock, runSync, pauseSync, resumeSync, crashDuringSync };
}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;
