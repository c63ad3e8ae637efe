import { v5 as derivedId } from "uuid";
import type { Item, Stamps } from "../records";
import {
  compareVersions,
  fingerprint,
  itemIn,
  keyOf,
  type Version,
} from "./versions";

/** Stands in `edits` as the author of a conflict copy. */
const MERGE = "merge";
const COPY_IDS = "6f0d5c0e-3a57-4b0b-9d3e-51c2f4a7b8e1";

/** Whether an item is in Recently deleted because it lost to another device's edit. */
export function isConflictCopy(item: Stamps): boolean {
  return item.edits[MERGE] === item.updatedAt;
}

function saw(winner: Stamps, loser: Stamps): boolean {
  return Object.entries(loser.edits).every(
    ([device, stamp]) => (winner.edits[device] ?? -1) >= stamp,
  );
}

function differ(winner: Stamps, loser: Item): boolean {
  const { createdAt, updatedAt, deletedAt, edits } = winner;
  const restamped = { ...loser, createdAt, updatedAt, deletedAt, edits };
  return fingerprint(restamped) !== fingerprint(winner);
}

/**
 * Wherever a version loses, its copy gets the same id and `updatedAt`, so there
 * is one copy, and restoring or purging it beats a copy that is made again.
 */
function conflictCopy(
  winner: Version,
  loser: Version,
  now: number,
): Version | null {
  const item = itemIn(loser);
  if (!item || item.deletedAt !== null) return null;
  if (saw(winner.record, item) || !differ(winner.record, item)) return null;
  return {
    kind: "item",
    record: {
      ...item,
      id: derivedId(fingerprint(item), COPY_IDS),
      deletedAt: now,
      edits: { [MERGE]: item.updatedAt },
    },
  };
}

interface Merged {
  /** The arrivals that replace what is held, one per record. */
  winners: Version[];
  /** New entries for Recently deleted. Store them no later than the winners. */
  copies: Version[];
}

/** The one merge that phone and server share. */
export function merge(
  arrivals: readonly Version[],
  held: (of: Version) => Version | undefined,
  now: number,
): Merged {
  const winners = new Map<string, Version>();
  const copies = new Map<string, Version>();
  for (const arrival of arrivals) {
    const key = keyOf(arrival);
    const rival = winners.get(key) ?? held(arrival);
    const order = rival ? compareVersions(arrival.record, rival.record) : 1;
    if (order > 0) winners.set(key, arrival);
    if (!rival || order === 0) continue;
    const copy =
      order > 0
        ? conflictCopy(arrival, rival, now)
        : conflictCopy(rival, arrival, now);
    if (copy && !held(copy)) copies.set(keyOf(copy), copy);
  }
  return { winners: [...winners.values()], copies: [...copies.values()] };
}
