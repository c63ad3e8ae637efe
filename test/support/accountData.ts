import { randomUUID } from "node:crypto";
import { blankItem } from "@rafta/core/item";
import { encode } from "jpeg-js";

const SAMPLE_JPEG = encode({ width: 1, height: 1, data: Buffer.alloc(4) }).data;

/** Returns an item in the wire format of `POST /sync`. */
export function createItemRecord(fields = {}) {
  const timestamp = Date.now();
  return {
    ...blankItem("comic", "USD"),
    id: randomUUID(),
    title: "Fire Drake",
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
    edits: { test: timestamp },
    ...fields,
  };
}

export function postSync(server, { headers }, payload = {}) {
  return server.app.inject({ method: "POST", url: "/sync", headers, payload });
}

export function uploadPhoto(server, { headers }, key = randomUUID()) {
  return server.app.inject({
    method: "PUT",
    url: `/media/${key}`,
    headers: { ...headers, "content-type": "image/jpeg" },
    payload: SAMPLE_JPEG,
  });
}
