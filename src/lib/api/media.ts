import { jpegSize } from "@rafta/core/sync";
import type { AxiosInstance } from "axios";

/** Long enough for a 1 MB photo at 100 kbit/s. */
const MEDIA_TIMEOUT_MS = 90_000;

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
      });
    },

    /** Returns null if the server has no file for `key`. */
    async downloadPhoto(key: string) {
      const response = await http.get<ArrayBuffer>(`/media/${key}`, {
        ...config,
        responseType: "arraybuffer",
        validateStatus: (status) => status === 200 || status === 404,
      });
      if (response.status === 404) return null;
      const bytes = new Uint8Array(response.data);
      if (!jpegSize(bytes)) throw new Error(`Photo ${key} is not a JPEG.`);
      return bytes;
    },
  };
}

export type MediaApi = ReturnType<typeof createMediaApi>;
