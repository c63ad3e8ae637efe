import { readdir } from "node:fs/promises";
import { afterAll, beforeAll, expect, it } from "vitest";
import { createItem } from "../../../test/support/records";
import { startTestServer } from "../../../test/support/server";
import { postSync, uploadPhoto } from "../../../test/support/syncRequests";
import { deleteAccount, dumpRows } from "./requests";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function createUserWithData() {
  const user = await server.signUp();
  await postSync(server, user, {
    items: [createItem({ title: "Fire Drake" })],
  });
  await uploadPhoto(server, user);
  return user;
}

/** Returns the database rows and media paths that mention the account's id or email. */
async function findStoredData({ account: { id, email } }) {
  const paths = await readdir(server.settings.MEDIA_DIR, { recursive: true });
  return [...(await dumpRows(server)), ...paths].filter(
    (text) => text.includes(id) || text.includes(email),
  );
}

it("deletes every row and file of the account", async () => {
  const user = await createUserWithData();
  expect((await findStoredData(user)).join()).toMatch(/Fire Drake.*\.jpg/);
  expect((await deleteAccount(server, user)).statusCode).toBe(204);
  expect(await findStoredData(user)).toEqual([]);
});

it("reports that the account exists until it is deleted", async () => {
  const user = await server.signUp();
  const getStatus = async () =>
    (await server.app.inject(`/account/${user.account.id}`)).json();
  expect(await getStatus()).toEqual({ exists: true });
  await deleteAccount(server, user);
  expect(await getStatus()).toEqual({ exists: false });
});

it("keeps the data of other accounts", async () => {
  const otherUser = await createUserWithData();
  const expectedData = await findStoredData(otherUser);
  await deleteAccount(server, await createUserWithData());
  expect(await findStoredData(otherUser)).toEqual(expectedData);
});

it.each([
  ["a wrong password", { password: "wrong" }, "wrongPassword"],
  ["no access token", { headers: {} }, "signedOut"],
])(
  "deletes nothing with %s",
  async (_description, overrides, expectedError) => {
    const user = await createUserWithData();
    const expectedData = await findStoredData(user);
    const response = await deleteAccount(server, { ...user, ...overrides });
    expect(response.json().error).toBe(expectedError);
    expect(await findStoredData(user)).toEqual(expectedData);
  },
);

it("leaves no data from uploads that overlap the deletion", async () => {
  const user = await createUserWithData();
  async function uploadUntilRejected() {
    let response;
    do {
      response = await uploadPhoto(server, user);
    } while (response.statusCode === 204);
    return response.statusCode;
  }
  const uploads = Promise.all([uploadUntilRejected(), uploadUntilRejected()]);
  await deleteAccount(server, user);
  expect(await uploads).toEqual([401, 401]);
  expect(await findStoredData(user)).toEqual([]);
});

it("gives an empty account to a later sign-up with the same address", async () => {
  const user = await createUserWithData();
  await deleteAccount(server, user);
  const newUser = await server.signUp(user.email);
  expect((await postSync(server, newUser)).json().items).toEqual([]);
});
