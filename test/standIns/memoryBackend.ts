import { randomUUID } from "node:crypto";
import type { Account, Grant } from "@rafta/core/accounts";
import { HTTP_STATUS_BY_ERROR_CODE } from "@rafta/core/api";
import { recordIdSchema } from "@rafta/core/records";
import {
  parseLists,
  jpegSize,
  keyOf,
  merge,
  splitIntoPages,
  SYNC_LIMITS,
  syncRequestSchema,
  toLists,
  type SyncReply,
  type SyncRequest,
  type Version,
} from "@rafta/core/sync";
import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from "axios";

interface AccountStore {
  account: Account;
  /** Keyed by kind and record id, in `seq` order. */
  versions: Map<string, Version & { seq: number }>;
  lastSeq: number;
  commitTokens: string[];
  photos: Map<string, ArrayBuffer>;
}

interface Response {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

export function createErrorResponse(
  error: keyof typeof HTTP_STATUS_BY_ERROR_CODE,
): Response {
  return {
    status: HTTP_STATUS_BY_ERROR_CODE[error],
    data: JSON.stringify({ error, message: error }),
    headers: { "content-type": "application/json" },
  };
}

/** Resolves or rejects as an axios adapter does for `response`. */
export async function settleResponse(
  config: InternalAxiosRequestConfig,
  { status, data: body, headers = {} }: Response,
) {
  const data =
    config.responseType === "arraybuffer" && typeof body === "string"
      ? new TextEncoder().encode(body).buffer
      : body;
  const response = { status, data, config, statusText: "", headers };
  if (config.validateStatus?.(status)) return response;
  throw new AxiosError(`HTTP ${status}`, undefined, config, null, response);
}

export function createNetworkError(config: InternalAxiosRequestConfig) {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
}

function handleSync(store: AccountStore, request: SyncRequest): SyncReply {
  const serverTime = Date.now();
  const cursor = request.lastSyncAt ?? 0;
  const isTokenKnown =
    request.token === null || store.commitTokens.includes(request.token);
  if (!isTokenKnown || cursor > store.lastSeq) {
    return {
      ...toLists([]),
      lastSyncAt: null,
      token: null,
      serverTime,
      more: true,
      restored: true,
      rejected: [],
    };
  }

  const { versions, rejected } = parseLists(request);
  const getStored = (version: Version) => store.versions.get(keyOf(version));
  const { winners, copies } = merge(versions, getStored, serverTime);
  for (const version of [...winners, ...copies]) {
    store.lastSeq += 1;
    store.versions.delete(keyOf(version));
    store.versions.set(keyOf(version), { ...version, seq: store.lastSeq });
  }
  if (winners.length + copies.length > 0) store.commitTokens.push(randomUUID());

  const pushedKeys = new Set(winners.map(keyOf));
  const changes = [...store.versions.values()].filter(
    (version) => version.seq > cursor && !pushedKeys.has(keyOf(version)),
  );
  const [page = []] = splitIntoPages(changes);
  const more = page.length < changes.length;
  return {
    ...toLists(page),
    lastSyncAt: more ? page.at(-1)!.seq : store.lastSeq,
    token: store.commitTokens.at(-1) ?? null,
    serverTime,
    more,
    restored: false,
    rejected,
  };
}

function handleMedia(
  { photos }: AccountStore,
  { method, url = "", data }: InternalAxiosRequestConfig,
): Response {
  const key = recordIdSchema.safeParse(url.replace("/media/", "")).data;
  if (!key) return createErrorResponse("invalid");
  if (method === "get") {
    return photos.has(key)
      ? { status: 200, data: photos.get(key) }
      : createErrorResponse("notFound");
  }
  if (data.byteLength > SYNC_LIMITS.photoBytes) {
    return createErrorResponse("tooLarge");
  }
  if (!jpegSize(new Uint8Array(data))) {
    return createErrorResponse("unsupportedType");
  }
  photos.set(key, data);
  return { status: 204 };
}

/**
 * An axios adapter that serves /sync, /media and /auth/refresh from memory.
 * It has no purge job and no quota.
 */
export function createMemoryBackend() {
  const storesByToken = new Map<string, AccountStore>();
  const switches = { latencyMs: 0, isOffline: false, isUnauthorized: false };

  function createGrant(store: AccountStore): Grant {
    const token = randomUUID();
    storesByToken.set(token, store);
    return { account: store.account, accessToken: token, refreshToken: token };
  }

  function handleRequest(config: InternalAxiosRequestConfig): Response {
    const isRefresh = config.url === "/auth/refresh";
    const token = isRefresh
      ? JSON.parse(config.data).refreshToken
      : String(config.headers.Authorization).replace("Bearer ", "");
    const store = storesByToken.get(token);
    if (!store || switches.isUnauthorized) {
      return createErrorResponse("signedOut");
    }
    if (isRefresh) return { status: 200, data: createGrant(store) };
    if (config.url !== "/sync") return handleMedia(store, config);
    const request = syncRequestSchema.safeParse(JSON.parse(config.data)).data;
    if (!request) return createErrorResponse("invalid");
    return { status: 200, data: JSON.stringify(handleSync(store, request)) };
  }

  const adapter: AxiosAdapter = async (config) => {
    const { latencyMs, isOffline } = switches;
    if (isOffline) throw createNetworkError(config);
    const timeoutMs = config.timeout || Infinity;
    if (latencyMs > 0) {
      const delayMs = Math.min(latencyMs, timeoutMs);
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    if (latencyMs >= timeoutMs) {
      throw new AxiosError("Timeout", AxiosError.ECONNABORTED, config);
    }
    return settleResponse(config, handleRequest(config));
  };

  return {
    url: "memory:",
    adapter,
    switches,
    async signUp(): Promise<Grant> {
      const id = randomUUID();
      return createGrant({
        account: { id, email: `${id}@example.com` },
        versions: new Map(),
        lastSeq: 0,
        commitTokens: [],
        photos: new Map(),
      });
    },
  };
}
