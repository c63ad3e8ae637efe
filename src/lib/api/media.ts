import { jpegSize } from "@rafta/core/sync";
import type { AxiosInstance, AxiosResponseHeaders } from "axios";
import { getErrorCode } from "./client";

/** Long enough for a 1 MB photo at 100 kbit/s. */
const MEDIA_TIMEOUT_MS = 90_000;

/** With `responseType: "arraybuffer"`, axios does not parse an error's JSON body. */
function parseJsonBody(
  body: ArrayBuffer,
  headers: AxiosResponseHeaders,
): unknown {
  const isJson = String(headers["content-type"]).includes("application/json");
  return isJson ? JSON.parse(new TextDecoder().decode(body)) : body;
}

export function createMediaApi(
  http: AxiosInstance,
  scope: { accountId: string; signal?: AbortSignal },
) {
  const config = { ...scope, timeout: MEDIA_TIMEOUT_MS };
  return {
    async uploadPhoto(key: string, bytes: Uint8Array) {
      // axios sends a view's whole underlying buffer, so `bytes` is copied to its own.
      await http.put(`/media/${key}`, new Uint8Array(bytes).buffer, {
        ...config,
        headers: { "Content-Type": "image/jpeg" },
        validateStatus: (status) => status === 204,
      });
    },

    /** Returns null if the server has no file for `key`. A proxy's 404 is an error. */
    async downloadPhoto(key: string) {
      const response = await http
        .get<ArrayBuffer>(`/media/${key}`, {
          ...config,
          responseType: "arraybuffer",
          transformResponse: parseJsonBody,
        })
        .catch((error: unknown) => {
          if (getErrorCode(error) === "notFound") return null;
          throw error;
        });
      if (!response) return null;
      const bytes = new Uint8Array(response.data);
      if (!jpegSize(bytes)) throw new Error(`Photo ${key} is not a JPEG.`);
      return bytes;
    },
  };
}

export type MediaApi = ReturnType<typeof createMediaApi>;
