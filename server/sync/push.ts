import { keyOf, merge, type Version } from "@rafta/core/sync";
import type { MediaStore } from "../media/store";
import { append, loadVersions, type History } from "./history";
import { planReviews, reconcilePhotoFiles, reviewsAfter } from "./photos";

function getIds(versions: readonly Version[]): string[] {
  return versions.map(({ record }) => record.id);
}

/**
 * Merges `pushedVersions` into the account's history. Returns how many were
 * accepted unchanged. They take the first new sequence numbers, so that the
 * reply can omit them as one range.
 */
export async function pushVersions(
  history: History,
  store: MediaStore,
  pushedVersions: readonly Version[],
): Promise<number> {
  const storedByKey = await loadVersions(history, getIds(pushedVersions));
  const { winners, copies } = merge(
    pushedVersions,
    (version) => storedByKey.get(keyOf(version)),
    history.now,
  );
  const currentByKey = new Map<string, Version>([
    ...storedByKey,
    ...(await loadVersions(history, getIds(copies))),
    ...winners.map((winner) => [keyOf(winner), winner] as const),
  ]);
  const generatedVersions = [
    ...copies.filter((copy) => !currentByKey.has(keyOf(copy))),
    ...(await reconcilePhotoFiles(history, store, currentByKey.values())),
  ];
  const generatedKeys = new Set(generatedVersions.map(keyOf));
  const acceptedVersions = winners.filter(
    (winner) => !generatedKeys.has(keyOf(winner)),
  );
  await append(history, [...acceptedVersions, ...generatedVersions]);
  await planReviews(history, reviewsAfter(history, winners, storedByKey));
  return acceptedVersions.length;
}
