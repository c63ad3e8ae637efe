import { recordIdSchema } from "@rafta/core/records";
import { jpegSize, SYNC_LIMITS } from "@rafta/core/sync";
import { z } from "zod";
import type { Subject } from "../context";
import { Refusal, refuse } from "../refusals";
import { append, loadVersions, withHistory } from "../sync/history";
import { reconcilePhotoFiles } from "../sync/photos";
import { directoryStore } from "./store";
import { storePhoto } from "./upload";

const schema = { params: z.object({ key: recordIdSchema }) };

export const mediaRoutes: Subject = async (app, context) => {
  const store = directoryStore(context.settings.MEDIA_DIR);
  context.onAccountDeleted(store.removeAll);

  function reconcileMissingFile(accountId: string, key: string) {
    return withHistory(context, accountId, async (history) => {
      const versions = (await loadVersions(history, [key])).values();
      await append(
        history,
        await reconcilePhotoFiles(history, store, versions),
      );
    });
  }

  app.addHook("onRequest", context.requireAccount);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    "image/jpeg",
    { parseAs: "buffer" },
    (_request, file, done) => done(null, file),
  );

  app.put(
    "/media/:key",
    { schema, bodyLimit: SYNC_LIMITS.photoBytes },
    async ({ accountId, params: { key }, body: file }, reply) => {
      if (!Buffer.isBuffer(file) || !jpegSize(file)) {
        throw new Refusal("unsupportedType", "The file is not a JPEG.");
      }
      await storePhoto(context, store, { accountId, key, file });
      return reply.code(204).send();
    },
  );

  app.get("/media/:key", { schema }, async ({ accountId, params }, reply) => {
    const file = await store.read(accountId, params.key);
    if (!file) {
      await reconcileMissingFile(accountId, params.key);
      return refuse(reply, "notFound", `No photo has key ${params.key}.`);
    }
    return reply
      .type("image/jpeg")
      .header("cache-control", "no-store")
      .send(file);
  });
};
