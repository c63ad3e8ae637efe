import { randomUUID } from "node:crypto";
import type { Credentials, Grant } from "@rafta/core/accounts";
import { blankItem, type ItemFields } from "@rafta/core/item";
import { jpegSize } from "@rafta/core/sync";
import {
  getAdapter,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";
import { createAccountsApi } from "@/lib/api/accounts";
import { createHttpClient } from "@/lib/api/client";
import { createMediaApi } from "@/lib/api/media";
import { createSyncApi } from "@/lib/api/sync";
import { openArchive, type Archive } from "@/lib/archive";
import type { Device } from "@/lib/device";
import { openKept } from "@/lib/kept";
import { createPhotoStore } from "@/lib/photos/photoStore";
import { createApi } from "@/lib/session";
import { createGrantStore } from "@/lib/session/grantStore";
import { createSyncEngine, openAccountArchive } from "@/lib/sync";
import type { Services } from "@/services/types";
import { createMemoryPhotoFiles } from "../standIns/memoryPhotoFiles";
import { createMemorySecrets } from "../standIns/memorySecrets";
import { memoryStorage } from "../standIns/memoryStorage";
import { createJpeg } from "./records";

/** A test server, or the in-memory backend. */
export interface Backend {
  url: string;
  adapter?: AxiosAdapter;
}

export type Interceptor = (
  request: InternalAxiosRequestConfig,
  sendRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

/** Ignores proxy environment variables, so that requests stay on loopback. */
export const directHttpAdapter: AxiosAdapter = (config) =>
  getAdapter("http")({ ...config, proxy: false });

async function createSignedInSecrets(grant: Grant) {
  const secrets = createMemorySecrets();
  await createGrantStore(secrets).writeGrant(grant);
  return secrets;
}

/** Starts another session. Devices must not share one, because refresh tokens rotate. */
export function createGrant(
  { url }: Backend,
  { email, password }: Credentials,
) {
  const http = createHttpClient({ apiUrl: url, adapter: directHttpAdapter });
  return createAccountsApi(http).signIn({ email, password });
}

/** The sync and media API clients, signed in with `grant`. */
export async function createAccountApi(backend: Backend, grant: Grant) {
  const { http } = createApi({
    apiUrl: backend.url,
    adapter: backend.adapter ?? directHttpAdapter,
    secrets: await createSignedInSecrets(grant),
  });
  const scope = { accountId: grant.account.id };
  return { ...createSyncApi(http, scope), ...createMediaApi(http, scope) };
}

/** Opens a `Device` as the app does, without the Expo modules. */
export async function openTestDevice(
  services: Pick<Services, "storage" | "photoFiles"> & Partial<Services>,
  { id = "device", now = Date.now } = {},
): Promise<Device> {
  const { storage, photoFiles } = services;
  const archives = new Map<string, Promise<Archive>>();
  const resizeImage = async () => ({
    bytes: createJpeg(),
    width: 8,
    height: 8,
  });
  return {
    id,
    services: { documents: { async clearCache() {} }, ...services } as Services,
    kept: await openKept(storage),
    photos: createPhotoStore(photoFiles, resizeImage, randomUUID),
    openArchive(name) {
      const archive =
        archives.get(name) ??
        openArchive({ storage, name, deviceId: id, language: "en", now });
      archives.set(name, archive);
      return archive;
    },
  };
}

/** A signed-in device with the real archive, session and sync engine. It syncs only on request. */
export async function createSyncClient(
  backend: Backend,
  grant: Grant,
  {
    id = randomUUID().slice(-12),
    now = () => Date.now(),
    storage = memoryStorage(),
    photoFiles = createMemoryPhotoFiles(),
  } = {},
) {
  const secrets = await createSignedInSecrets(grant);
  const network = {
    /** The method and path of each request. */
    requestLog: [] as string[],
    interceptor: null as Interceptor | null,
  };

  const adapter: AxiosAdapter = (request) => {
    network.requestLog.push(`${request.method?.toUpperCase()} ${request.url}`);
    const sendRequest = () => (backend.adapter ?? directHttpAdapter)(request);
    return network.interceptor?.(request, sendRequest) ?? sendRequest();
  };

  async function launchApp() {
    const device = await openTestDevice({ storage, photoFiles }, { id, now });
    const archive = await openAccountArchive(device, grant.account);
    const { http, session } = createApi({
      apiUrl: backend.url,
      adapter,
      secrets,
    });
    const accountId = grant.account.id;
    const engine = createSyncEngine({ device, archive, accountId, http, now });
    return { device, archive, session, engine };
  }

  const client = {
    ...(await launchApp()),
    storage,
    photoFiles,
    network,
    getState: () => client.engine.stateStore.getState(),

    /** Discards all in-memory state and reopens the same storage. */
    async restartApp() {
      await client.engine.stopEngine();
      Object.assign(client, await launchApp());
    },

    async syncRecords() {
      if (await client.engine.requestSync()) return;
      throw new Error(`Sync failed with code ${client.getState().syncError}.`);
    },

    /** Syncs records, transfers photos, then syncs the uploaded photos' keys. */
    async syncAll() {
      await client.syncRecords();
      await client.engine.transferPhotos();
      await client.syncRecords();
    },

    async addItem(fields: Partial<ItemFields> & { id?: string } = {}) {
      const item = {
        ...blankItem("comic", "USD"),
        id: randomUUID() as string,
        title: "Zagor 1",
        ...fields,
      };
      await client.archive.saveRecords({ items: [item] });
      return item.id;
    },

    editItem: (itemId: string, changes: Partial<ItemFields>) =>
      client.archive.updateItems([itemId], () => changes),

    deleteItem: (itemId: string) =>
      client.archive.deleteRecords("item", [itemId]),

    async addPhoto(itemId: string, bytes = createJpeg()) {
      const photoId = randomUUID();
      await client.device.photos.storeDownloadedPhoto(photoId, bytes);
      const item = client.archive.getItem(itemId)!;
      await client.archive.saveRecords({
        items: [{ ...item, photoIds: [...item.photoIds, photoId] }],
        photos: [{ id: photoId, itemId, remoteKey: null, ...jpegSize(bytes)! }],
      });
      return photoId;
    },

    listLiveItems() {
      const listing = client.archive.findItems({ status: "owned" });
      return listing.slice(0, listing.length);
    },

    listDeletedItems() {
      const listing = client.archive.listDeletedItems();
      return listing.slice(0, listing.length);
    },
  };
  return client;
}

export type SyncClient = Awaited<ReturnType<typeof createSyncClient>>;
