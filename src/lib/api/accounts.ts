import {
  accountStatusSchema,
  grantSchema,
  type CodeAnswer,
  type CodePurpose,
  type CodeRequest,
  type Credentials,
} from "@rafta/core/accounts";
import type { AxiosInstance } from "axios";

export function createAccountsApi(http: AxiosInstance) {
  async function requestGrant(path: string, body: object) {
    const response = await http.post<unknown>(path, body);
    return grantSchema.parse(response.data);
  }

  return {
    requestCode: (purpose: CodePurpose, request: CodeRequest) =>
      http.post<void>(`/auth/${purpose}`, request),
    confirmCode: (purpose: CodePurpose, confirmation: CodeAnswer) =>
      requestGrant(`/auth/${purpose}/confirm`, confirmation),
    signIn: (credentials: Credentials) =>
      requestGrant("/auth/signin", credentials),
    refreshTokens: (refreshToken: string) =>
      requestGrant("/auth/refresh", { refreshToken }),
    revokeSession: (refreshToken: string) =>
      http.post<void>("/auth/signout", { refreshToken }),
    async getAccountStatus(accountId: string) {
      const response = await http.get<unknown>(`/account/${accountId}`);
      return accountStatusSchema.parse(response.data);
    },
    deleteAccount: (accountId: string, password: string) =>
      http.delete<void>("/account", {
        accountId,
        data: { password },
        // A captive portal's 200 must not be mistaken for a deletion.
        validateStatus: (status) => status === 204,
      }),
  };
}
