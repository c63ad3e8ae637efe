import type {
  Account,
  CodeAnswer,
  CodePurpose,
  Credentials,
  Grant,
} from "@rafta/core/accounts";
import { createStore } from "zustand/vanilla";
import { createAccountsApi } from "@/lib/api/accounts";
import {
  createAuthenticatedClient,
  createHttpClient,
  getErrorCode,
  type HttpClientOptions,
} from "@/lib/api/client";
import type { SecretStore } from "@/services/types";
import { createGrantStore } from "./grantStore";

/** `revoked` means that the server rejected the refresh token. */
type SignedOutStatus = "signedOut" | "revoked";

export type SessionState =
  | { status: "signedIn"; account: Account }
  | { status: "loading" | SignedOutStatus; account: null };

/** Creates the authenticated HTTP client and the session that supplies its tokens. */
export function createApi(
  options: HttpClientOptions & { secrets: SecretStore },
) {
  const grantStore = createGrantStore(options.secrets);
  const publicApi = createAccountsApi(createHttpClient(options));
  const http = createAuthenticatedClient(options, { getGrant, refreshGrant });
  const stateStore = createStore<SessionState>(() => ({
    status: "loading",
    account: null,
  }));
  const pendingRefreshes = new Map<Grant, Promise<void>>();
  let currentGrant: Grant | null = null;
  const ready = restoreSession();

  function setSignedIn(grant: Grant) {
    currentGrant = grant;
    stateStore.setState({ status: "signedIn", account: grant.account });
  }

  function setSignedOut(status: SignedOutStatus) {
    currentGrant = null;
    stateStore.setState({ status, account: null });
  }

  async function restoreSession() {
    const grant = await grantStore.readGrant();
    if (grant) setSignedIn(grant);
    else setSignedOut("signedOut");
  }

  async function getGrant() {
    await ready;
    return currentGrant;
  }

  async function startSession(grant: Grant): Promise<Account> {
    await ready;
    await grantStore.writeGrant(grant);
    setSignedIn(grant);
    return grant.account;
  }

  /** Ignores a storage error, because the server no longer accepts the stored tokens. */
  async function discardRevokedGrant(status: SignedOutStatus) {
    setSignedOut(status);
    await Promise.allSettled([grantStore.removeGrant()]);
  }

  async function rotateTokens(expiredGrant: Grant) {
    const newGrant = await publicApi
      .refreshTokens(expiredGrant.refreshToken)
      .catch((error: unknown) => {
        if (getErrorCode(error) === "signedOut") return null;
        throw error;
      });
    // The user may have signed out or switched accounts during the request.
    if (currentGrant !== expiredGrant) return;
    if (!newGrant) return discardRevokedGrant("revoked");
    currentGrant = newGrant;
    // If this write fails, the stored refresh token stays valid until the next rotation.
    await Promise.allSettled([grantStore.writeGrant(newGrant)]);
  }

  /** Concurrent callers share one request. */
  async function refreshGrant() {
    const grant = currentGrant;
    if (!grant) return;
    if (!pendingRefreshes.has(grant)) {
      pendingRefreshes.set(
        grant,
        rotateTokens(grant).finally(() => pendingRefreshes.delete(grant)),
      );
    }
    await pendingRefreshes.get(grant);
  }

  /** Resolves to false if the server cannot confirm the deletion. */
  function isAccountDeleted(accountId: string): Promise<boolean> {
    return publicApi.getAccountStatus(accountId).then(
      ({ exists }) => !exists,
      () => false,
    );
  }

  const session = {
    /** Resolves when `status` is no longer `loading`. */
    ready,
    getState: stateStore.getState,
    subscribe: stateStore.subscribe,
    requestCode: publicApi.requestCode,
    isAccountDeleted,

    async confirmCode(purpose: CodePurpose, confirmation: CodeAnswer) {
      return startSession(await publicApi.confirmCode(purpose, confirmation));
    },

    async signIn(credentials: Credentials) {
      return startSession(await publicApi.signIn(credentials));
    },

    /** Works offline. Throws and stays signed in if the stored tokens cannot be removed. */
    async signOut() {
      const grant = await getGrant();
      if (!grant) return;
      setSignedOut("signedOut");
      try {
        await grantStore.removeGrant();
      } catch (error) {
        setSignedIn(grant);
        throw error;
      }
      await Promise.allSettled([publicApi.revokeSession(grant.refreshToken)]);
    },

    /** Safe to repeat: also resolves if a request whose response was lost deleted the account. */
    async deleteAccount(accountId: string, password: string) {
      try {
        await createAccountsApi(http).deleteAccount(accountId, password);
      } catch (error) {
        if (!(await isAccountDeleted(accountId))) throw error;
      }
      const isOtherAccountSignedIn =
        currentGrant !== null && currentGrant.account.id !== accountId;
      if (!isOtherAccountSignedIn) await discardRevokedGrant("signedOut");
    },
  };

  return { http, session };
}

export type Api = ReturnType<typeof createApi>;
