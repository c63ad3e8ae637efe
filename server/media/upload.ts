import { and, eq, ne, sum } from "drizzle-orm";
import type { ServerContext } from "../context";
import { Refusal } from "../refusals";
import { restoreDeadline, withHistory, type History } from "../sync/history";
import { planReviews, reviewPhotos } from "../sync/photos";
import { photoFiles, photoReviews } from "../sync/tables";
import type { MediaStore } from "./store";

const MB = 1024 * 1024;

export async function storePhoto(
  context: ServerContext,
  store: MediaStore,
  { accountId, key, file }: { accountId: string; key: string; file: Buffer },
) {
  const quotaMb = context.settings.MEDIA_QUOTA_MB;

  async function storeIfItFits(history: History): Promise<boolean> {
    const [others] = await history.tx
      .select({ bytes: sum(photoFiles.bytes) })
      .from(photoFiles)
      .where(and(eq(photoFiles.accountId, accountId), ne(photoFiles.key, key)));
    if (Number(others?.bytes) + file.length > quotaMb * MB) return false;
    await history.tx
      .insert(photoFiles)
      .values({ accountId, key, bytes: file.length })
      .onConflictDoUpdate({
        target: [photoFiles.accountId, photoFiles.key],
        set: { bytes: file.length },
      });
    const dueAt = restoreDeadline(history);
    await planReviews(history, [{ photoId: key, dueAt, dropped: false }]);
    await store.write(accountId, key, file);
    return true;
  }

  if (await withHistory(context, accountId, storeIfItFits)) return;
  await withHistory(context, accountId, (history) =>
    reviewPhotos(history, store, eq(photoReviews.dropped, true)),
  );
  if (await withHistory(context, accountId, storeIfItFits)) return;
  throw new Refusal(
    "quotaFull",
    `An account holds at most ${quotaMb} MB of photos.`,
  );
}
