import type { Account } from "@rafta/core/accounts";
import { z } from "zod";
import type { Archive } from "@/lib/archive";
import type { Device } from "@/lib/device";
import { slot } from "@/lib/kept";
import { openArchiveSlot } from "@/lib/settings";

const archiveOwnerSchema = z.object({
  archiveName: z.string(),
  accountId: z.string(),
  email: z.string(),
  /** True once the account was deleted from this device. */
  isDeleted: z.boolean(),
});
export type ArchiveOwner = z.output<typeof archiveOwnerSchema>;

/** Each account that has signed in on this device. An archive never changes owner. */
export const archiveOwnersSlot = slot(
  "archiveOwners",
  z.array(archiveOwnerSchema),
  [],
);

export function findArchiveOwner({ kept }: Device, archive: Archive) {
  return kept
    .get(archiveOwnersSlot)
    .find(({ archiveName }) => archiveName === archive.name);
}

export function openAllArchives(device: Device): Promise<Archive[]> {
  const owners = device.kept.get(archiveOwnersSlot);
  const names = new Set([
    openArchiveSlot.initial,
    device.kept.get(openArchiveSlot),
    ...owners.map(({ archiveName }) => archiveName),
  ]);
  return Promise.all([...names].map((name) => device.openArchive(name)));
}

/**
 * Opens the archive of `account`, without showing it. The first account on a
 * device adopts the current archive; each later account starts with an empty one.
 */
export async function openAccountArchive(device: Device, account: Account) {
  const { kept } = device;
  const owners = kept.get(archiveOwnersSlot);
  const owner = owners.find(({ accountId }) => accountId === account.id) ?? {
    archiveName: owners.length === 0 ? kept.get(openArchiveSlot) : account.id,
    accountId: account.id,
    email: account.email,
    isDeleted: false,
  };
  if (!owners.includes(owner)) {
    await kept.set(archiveOwnersSlot, [...owners, owner]);
  }
  return device.openArchive(owner.archiveName);
}

export function markOwnerDeleted({ kept }: Device, archive: Archive) {
  const owners = kept
    .get(archiveOwnersSlot)
    .map((owner) =>
      owner.archiveName === archive.name
        ? { ...owner, isDeleted: true }
        : owner,
    );
  return kept.set(archiveOwnersSlot, owners);
}
