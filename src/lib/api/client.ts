import type { Grant } from "@rafta/core/accounts";
import { refusalSchema, type RefusalReason } from "@rafta/core/api";
import {
  create,
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
} from "axios";

declare module "axios" {
  interface AxiosRequestConfig {
    /** The request is sent only while this account is signed in. Defaults to the current account. */
    accountId?: string;
    /** True on the single retry that follows a token refresh. */
    isRetry?: boolean;
  }
}

const REQUEST_TIMEOUT_MS = 30_000;

export interface HttpClientOptions {
  apiUrl: string;
  adapter?: AxiosAdapter;
}

interface GrantProvider {
  getGrant(): Promise<Grant | null>;
  /** Clears the grant if the server rejects the refresh token. Throws on any other error. */
  refreshGrant(): Promise<void>;
}

class SignedOutError extends Error {
  constructor(accountId: string | undefined) {
    super(`The request's accountId ${accountId} is not signed in.`);
  }
}

export function createHttpClient({ apiUrl, adapter }: HttpClientOptions) {
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
}

function formatAuthorization(grant: Grant): string {
  return `Bearer ${grant.accessToken}`;
}

/** Adds the access token to every request. On a 401, refreshes the token and retries once. */
export function createAuthenticatedClient(
  options: HttpClientOptions,
  { getGrant, refreshGrant }: GrantProvider,
): AxiosInstance {
  const http = createHttpClient(options);

  http.interceptors.request.use(async (request) => {
    const grant = await getGrant();
    request.accountId ??= grant?.account.id;
    if (request.accountId !== grant?.account.id) {
      throw new SignedOutError(request.accountId);
    }
    if (grant) request.headers.Authorization = formatAuthorization(grant);
    return request;
  });

  http.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) throw error;
    const request = error.config;
    if (!request?.accountId || request.isRetry) throw error;
    const grant = await getGrant();
    const isTokenCurrent =
      grant !== null &&
      request.headers.Authorization === formatAuthorization(grant);
    if (isTokenCurrent) await refreshGrant();
    return http.request({ ...request, isRetry: true });
  });

  return http;
}

export type ApiErrorCode = RefusalReason | "unreachable";

/**
 * Returns `unreachable` for a timeout or network error, and `failed` for a
 * response without the API's error body, such as a proxy's error page.
 */
export function getErrorCode(error: unknown): ApiErrorCode {
  if (error instanceof SignedOutError) return "signedOut";
  if (!isAxiosError(error)) return "failed";
  if (!error.response) return "unreachable";
  return refusalSchema.safeParse(error.response.data).data?.error ?? "failed";
}

export function getRetryAfterSeconds(error: unknown): number | null {
  if (!isAxiosError(error)) return null;
  return Number(error.response?.headers["retry-after"]) || null;
}
