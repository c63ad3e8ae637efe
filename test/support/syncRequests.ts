import { randomUUID } from "node:crypto";
import { createJpeg } from "./records";

export function postSync(server, { headers }, payload = {}) {
  return server.app.inject({ method: "POST", url: "/sync", headers, payload });
}

export function uploadPhoto(
  server,
  { headers },
  { key = randomUUID(), byteLength = 0 } = {},
) {
  return server.app.inject({
    method: "PUT",
    url: `/media/${key}`,
    headers: { ...headers, "content-type": "image/jpeg" },
    payload: Buffer.from(createJpeg({ byteLength })),
  });
}
