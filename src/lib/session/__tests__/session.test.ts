import { AxiosError } from "axios";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { getErrorCode } from "@/lib/api/client";
import {
  createNetworkError,
  settleResponse,
} from "../../../../test/standIns/memoryBackend";
import { createMemorySecrets } from "../../../../test/standIns/memorySecrets";
import { startTestServer } from "../../../../test/support/server";
import { directHttpAdapter } from "../../../../test/support/syncClient";
import { createApi } from "..";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function expireAccessTokens() {
  server.advanceClock(15 * 60_000);
}

/** A function in `interceptors[path]` replaces the network for requests to `path`. */
function createClient(secrets = createMemorySecrets()) {
  const requestedPaths = [];
  const interceptors = {};
  const { http, session } = createApi({
    apiUrl: server.url,
    secrets,
    adapter(request) {
      requestedPaths.push(request.url);
      return (interceptors[request.url] ?? directHttpAdapter)(request);
    },
  });
  return {
    session,
    secrets,
    requestedPaths,
    interceptors,
    getStatus: () => session.getState().status,
    countRequests: (path) =>
      requestedPaths.filter((url) => url === path).length,
    /** Resolves to "ok" or the error code. */
    postSync: (config) =>
      http.post("/sync", {}, config).then(() => "ok", getErrorCode),
  };
}

async function createSignedInClient() {
  const user = await server.signUp();
  const client = createClient();
  await client.session.signIn(user);
  return { ...client, user };
}

function restartClient({ secrets }) {
  return createClient(createMemorySecrets(new Map(secrets.entries)));
}

async function simulateOffline(request) {
  throw createNetworkError(request);
}

async function simulateLostResponse(request) {
  await directHttpAdapter(request);
  throw new AxiosError("Timeout", AxiosError.ECONNABORTED, request);
}

function createProxyResponder(status) {
  return (request) =>
    settleResponse(request, { status, data: "<html></html>" });
}

async function simulateKeychainError() {
  throw new Error("Keychain error");
}

/** Resolves, once the next response for `path` has arrived, to a function that delivers it. */
function delayNextResponse(client, path) {
  return new Promise((resolve) => {
    client.interceptors[path] = (request) => {
      delete client.interceptors[path];
      return directHttpAdapter(request).finally(
        () => new Promise((deliverResponse) => resolve(deliverResponse)),
      );
    };
  });
}

describe("a signed-out client", () => {
  it("sends no request at launch", async () => {
    const client = createClient();
    await client.session.ready;
    expect(client.getStatus()).toBe("signedOut");
    expect(client.requestedPaths).toEqual([]);
  });

  it("rejects a request with an accountId without sending it", async () => {
    const client = createClient();
    expect(await client.postSync({ accountId: "id" })).toBe("signedOut");
    expect(client.requestedPaths).toEqual([]);
  });

  it("does not refresh on a 401", async () => {
    const client = createClient();
    await client.postSync();
    expect(client.requestedPaths).toEqual(["/sync"]);
  });

  it("results from a corrupt keychain entry", async () => {
    const secrets = createMemorySecrets(new Map([["session", "{"]]));
    const client = createClient(secrets);
    await client.session.ready;
    expect(client.getStatus()).toBe("signedOut");
  });
});

describe("sign-in", () => {
  it("persists across a restart", async () => {
    const client = await createSignedInClient();
    expect(await restartClient(client).postSync()).toBe("ok");
  });

  it("fails if the tokens cannot be stored", async () => {
    const client = createClient();
    client.secrets.write = simulateKeychainError;
    const user = await server.signUp();
    await expect(client.session.signIn(user)).rejects.toThrow("Keychain");
    expect(client.getStatus()).toBe("signedOut");
  });
});

describe("token refresh", () => {
  it("runs once for 20 concurrent 401s", async () => {
    const client = await createSignedInClient();
    expireAccessTokens();
    const requests = Array.from({ length: 20 }, () => client.postSync());
    expect(await Promise.all(requests)).toEqual(Array(20).fill("ok"));
    expect(client.countRequests("/auth/refresh")).toBe(1);
  });

  it("does not run again for a 401 that arrives after it", async () => {
    const client = await createSignedInClient();
    expireAccessTokens();
    const delayedResponse = delayNextResponse(client, "/sync");
    const slowRequest = client.postSync();
    const deliverResponse = await delayedResponse;
    await client.postSync();
    deliverResponse();
    expect(await slowRequest).toBe("ok");
    expect(client.countRequests("/auth/refresh")).toBe(1);
  });

  it("is followed by only one retry", async () => {
    const client = await createSignedInClient();
    client.interceptors["/sync"] = createProxyResponder(401);
    expect(await client.postSync()).toBe("failed");
    expect(client.countRequests("/sync")).toBe(2);
  });

  it("stores each rotated token", async () => {
    const client = await createSignedInClient();
    for (let rotation = 0; rotation < 3; rotation++) {
      expireAccessTokens();
      await client.postSync();
    }
    expect(await restartClient(client).postSync()).toBe("ok");
  });

  it("survives a restart if the new tokens could not be stored", async () => {
    const client = await createSignedInClient();
    client.secrets.write = simulateKeychainError;
    expireAccessTokens();
    expect(await client.postSync()).toBe("ok");
    expect(await restartClient(client).postSync()).toBe("ok");
  });

  it.each([
    ["a network error", simulateOffline, "unreachable"],
    ["a lost response", simulateLostResponse, "unreachable"],
    ["a proxy's 502", createProxyResponder(502), "failed"],
    ["a proxy's 401", createProxyResponder(401), "failed"],
    ["a captive portal's 200", createProxyResponder(200), "failed"],
  ])(
    "keeps the session after %s",
    async (_description, interceptor, expectedError) => {
      const client = await createSignedInClient();
      expireAccessTokens();
      client.interceptors["/auth/refresh"] = interceptor;
      expect(await client.postSync()).toBe(expectedError);
      delete client.interceptors["/auth/refresh"];
      expect(await client.postSync()).toBe("ok");
    },
  );

  it("signs out when the server rejects the refresh token", async () => {
    const client = await createSignedInClient();
    await restartClient(client).session.signOut();
    expect(await client.postSync()).toBe("signedOut");
    expect(client.getStatus()).toBe("revoked");
    expect(client.secrets.entries.size).toBe(0);
  });
});

describe("sign-out", () => {
  it("revokes the tokens on the server", async () => {
    const client = await createSignedInClient();
    const clientWithSameTokens = restartClient(client);
    await client.session.signOut();
    expect(await clientWithSameTokens.postSync()).toBe("signedOut");
  });

  it("works offline", async () => {
    const client = await createSignedInClient();
    client.interceptors["/auth/signout"] = simulateOffline;
    await client.session.signOut();
    expect(client.getStatus()).toBe("signedOut");
    expect(client.secrets.entries.size).toBe(0);
  });

  it("fails if the tokens cannot be removed", async () => {
    const client = await createSignedInClient();
    client.secrets.remove = simulateKeychainError;
    await expect(client.session.signOut()).rejects.toThrow("Keychain");
    expect(client.getStatus()).toBe("signedIn");
  });
});

describe("account deletion", () => {
  function deleteAccount({ session, user }, password = user.password) {
    return session
      .deleteAccount(user.account.id, password)
      .then(() => "ok", getErrorCode);
  }

  it("signs out", async () => {
    const client = await createSignedInClient();
    await deleteAccount(client);
    expect(client.getStatus()).toBe("signedOut");
  });

  it("keeps the session after a wrong password", async () => {
    const client = await createSignedInClient();
    expect(await deleteAccount(client, "wrong")).toBe("wrongPassword");
    expect(client.getStatus()).toBe("signedIn");
  });

  it("fails on a captive portal's 200", async () => {
    const client = await createSignedInClient();
    client.interceptors["/account"] = createProxyResponder(200);
    expect(await deleteAccount(client)).toBe("failed");
  });

  it("succeeds when only its response is lost", async () => {
    const client = await createSignedInClient();
    client.interceptors["/account"] = simulateLostResponse;
    expect(await deleteAccount(client)).toBe("ok");
  });

  it("fails when its request is lost", async () => {
    const client = await createSignedInClient();
    client.interceptors["/account"] = simulateOffline;
    expect(await deleteAccount(client)).toBe("unreachable");
  });

  it("succeeds when repeated after a lost response and a rejected sync", async () => {
    const client = await createSignedInClient();
    const statusPath = `/account/${client.user.account.id}`;
    client.interceptors["/account"] = simulateLostResponse;
    client.interceptors[statusPath] = simulateOffline;
    expect(await deleteAccount(client)).toBe("unreachable");
    delete client.interceptors[statusPath];
    await client.postSync();
    expect(await deleteAccount(client)).toBe("ok");
  });

  it("does not sign out an account that signed in before it was repeated", async () => {
    const client = await createSignedInClient();
    await deleteAccount(client);
    await client.session.signIn(await server.signUp());
    await deleteAccount(client);
    expect(client.getStatus()).toBe("signedIn");
  });

  it("fails when the session was revoked but the account exists", async () => {
    const client = await createSignedInClient();
    await restartClient(client).session.signOut();
    expect(await deleteAccount(client)).toBe("signedOut");
  });
});

describe.each(["/sync", "/auth/refresh"])(
  "an account switch during %s",
  (path) => {
    async function switchAccountDuringRequest() {
      const client = await createSignedInClient();
      expireAccessTokens();
      const delayedResponse = delayNextResponse(client, path);
      const firstAccountRequest = client.postSync();
      const deliverResponse = await delayedResponse;
      const secondUser = await server.signUp();
      await client.session.signOut();
      await client.session.signIn(secondUser);
      deliverResponse();
      return { client, secondUser, requestResult: await firstAccountRequest };
    }

    it("does not retry the first account's request as the second", async () => {
      const { client, requestResult } = await switchAccountDuringRequest();
      expect(requestResult).toBe("signedOut");
      expect(client.countRequests("/sync")).toBe(1);
    });

    it("leaves the second account's tokens stored", async () => {
      const { client, secondUser } = await switchAccountDuringRequest();
      const { session } = restartClient(client);
      await session.ready;
      expect(session.getState().account).toEqual(secondUser.account);
    });
  },
);
