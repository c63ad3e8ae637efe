import assert from "node:assert/strict";
import { refusalSchema } from "@rafta/core/api";
import { tombstoneOf } from "@rafta/core/sync";
import fc from "fast-check";
import { loadSampleCatalogue } from "../../dev/server/catalogue";
import {
  createItem,
  createJpeg,
  createPhoto,
  createReminder,
} from "../support/records";
import { startTestServer } from "../support/server";
import { createSyncClient } from "../support/syncClient";
import { getArchiveRecords, getServerRecords } from "../support/syncState";
import { fuzzTarget, mutateText, mutateValue } from "./support/fuzz";

// A fixed clock keeps the access token valid.
const server = await startTestServer({
  now: () => Date.UTC(2027, 0, 1),
  settings: { LOG_LEVEL: "error" },
});
const user = await server.signUp();
/** The account routes may end this session, so it is not that of `user`. */
const { email, password, refreshToken } = await server.signUp();
const photo = createPhoto();

interface RequestInput {
  /** Defaults to the route's path. */
  url?: string;
  payload?: string | Buffer;
  headers?: Record<string, string>;
}

function mutateBody(example: object): fc.Arbitrary<RequestInput> {
  const jsonArbitrary = mutateValue(example).map((value) =>
    JSON.stringify(value),
  );
  return fc
    .oneof(
      { weight: 3, arbitrary: jsonArbitrary },
      { weight: 1, arbitrary: mutateText([JSON.stringify(example)]) },
    )
    .map((payload) => ({
      payload,
      headers: { "content-type": "application/json" },
    }));
}

/** Percent-encodes the UTF-8 bytes that a URL cannot hold, and leaves a stray "%" as it is. */
function encodeUrl(text: string): string {
  return encodeURI(text.toWellFormed()).replaceAll("%25", "%");
}

function mutateUrl(
  prefix: string,
  example: string,
): fc.Arbitrary<RequestInput> {
  return mutateText([example]).map((text) => ({
    url: prefix + encodeUrl(text),
  }));
}

const confirmation = { email, password, code: "123456" };
const syncRequest = {
  lastSyncAt: null,
  token: null,
  items: [
    createItem({
      tags: ["signed"],
      releaseDate: "1993-05",
      purchasePrice: "9.50",
      photoIds: [photo.id],
    }),
    tombstoneOf(createItem()),
  ],
  images: [{ ...photo, remoteKey: photo.id }],
  reminders: [createReminder()],
};
const jpegUpload = {
  url: `/media/${photo.id}`,
  payload: Buffer.from(createJpeg()),
  headers: { "content-type": "image/jpeg" },
};

const INPUTS_BY_ROUTE: Record<string, fc.Arbitrary<RequestInput>> = {
  "GET /health": mutateUrl("/health?", "a=b"),
  "GET /lookup": mutateUrl("/lookup?", "code=9780306406157&type=comic"),
  "GET /news": mutateUrl("/news?", "language=tr"),
  "GET /recommendations": mutateUrl("/recommendations?", "tags=marvel,manga"),
  "POST /sync": mutateBody(syncRequest),
  "PUT /media": fc.oneof(
    mutateUrl("/media/", photo.id).map(({ url }) => ({ ...jpegUpload, url })),
    mutateText([jpegUpload.payload.toString("latin1")]).map((text) => ({
      ...jpegUpload,
      payload: Buffer.from(text, "latin1"),
    })),
  ),
  "GET /media": fc.oneof(
    mutateUrl("/media/", photo.id),
    mutateText([user.accessToken]).map((token) => ({
      url: jpegUpload.url,
      headers: { authorization: `Bearer ${encodeUrl(token)}` },
    })),
  ),
  "POST /auth/signup": mutateBody({ email, language: "en" }),
  "POST /auth/signup/confirm": mutateBody(confirmation),
  "POST /auth/reset": mutateBody({ email, language: "en" }),
  "POST /auth/reset/confirm": mutateBody(confirmation),
  "POST /auth/signin": mutateBody({ email, password }),
  "POST /auth/refresh": mutateBody({ refreshToken }),
  "POST /auth/signout": mutateBody({ refreshToken }),
  "GET /account": mutateUrl("/account/", user.account.id),
  "DELETE /account": mutateBody({ password: "an incorrect password" }),
};

async function checkResponse(route: string, input: RequestInput) {
  const [method, url] = route.split(" ");
  const headers = { ...user.headers, ...input.headers };
  const response = await server.app.inject({ method, url, ...input, headers });
  assert.ok(response.statusCode < 500, server.logs.at(-1));
  return response.statusCode < 300
    ? "value"
    : refusalSchema.parse(response.json()).error;
}

async function verifyAcceptedRecords() {
  const client = await createSyncClient(server, user);
  await client.syncRecords();
  await client.engine.stopEngine();
  assert.deepEqual(
    getArchiveRecords(client.archive),
    await getServerRecords(server.database.pool, user.account.id),
  );
  console.log("  A device stored every record that the server accepted");
}

try {
  assert.equal(
    Object.keys(INPUTS_BY_ROUTE).length,
    server.app.printRoutes().match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g)?.length,
    "INPUTS_BY_ROUTE must list every route.",
  );
  await loadSampleCatalogue(server.database);
  for (const [route, arbitrary] of Object.entries(INPUTS_BY_ROUTE)) {
    await fuzzTarget(route, arbitrary, (input) => checkResponse(route, input));
  }
  await verifyAcceptedRecords();
} finally {
  await server.close();
}
