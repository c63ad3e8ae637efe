import { keyOf, merge, type Version } from "@rafta/core/sync";
import type { MediaStore } from "../media/store";
import { append, loadVersions, type History } from "./history";
import { planReviews, reviewsAfter, withdrawnKeys } from "./photos";

const idsOf = (versions: readonly Version[]) =>
  versions.map(({ record }) => record.id);

/**
 * Merges what a phone sent. Its winning versions take the first new places, and
 * their number is returned, so that the reply need not send them back.
 */
export async function push(
  history: History,
  store: MediaStore,
  arrivals: readonly Version[],
): Promise<number> {
  const before = await loadVersions(history, idsOf(arrivals));
  const { winners, copies } = merge(
    arrivals,
    (version) => before.get(keyOf(version)),
    history.now,
  );
  const oldCopies = await loadVersions(history, idsOf(copies));
  const won = new Set(winners.map(keyOf));
  const made = [
    ...copies.filter((c) => !oldCopies.has(keyOf(c)) && !won.has(keyOf(c))),
    ...(await withdrawnKeys(history, store, winners)),
  ];
  const replaced = new Set(made.map(keyOf));
  const taken = winners.filter((winner) => !replaced.has(keyOf(winner)));
  await append(history, [...taken, ...made]);
  await planReviews(history, reviewsAfter(history, winners, before));
  return taken.length;
}
