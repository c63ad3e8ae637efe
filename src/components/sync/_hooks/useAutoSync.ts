import { useEffect, useState } from "react";
import { useAccount } from "@/hooks/useAccount";
import { useApi } from "@/hooks/useApi";
import { useArchive } from "@/hooks/useArchive";
import { useDevice } from "@/hooks/useDevice";
import { useKept } from "@/hooks/useKept";
import { onForeground, onNetworkReturn } from "@/lib/lifecycle";
import { archiveOwnersSlot, createSyncEngine } from "@/lib/sync";
import { activateEngine } from "../_lib/activeSync";

/** Collects from launch, because a screen may request a photo before the engine starts. */
function useMissingPhotoIds(): ReadonlySet<string> {
  const { photos } = useDevice();
  const [photoIds] = useState(() => new Set<string>());
  useEffect(
    () => photos.onMissing((photoId) => photoIds.add(photoId)),
    [photos, photoIds],
  );
  return photoIds;
}

/** Runs a sync engine while the open archive's owner is signed in. */
export function useAutoSync() {
  const device = useDevice();
  const archive = useArchive();
  const { http } = useApi();
  const { account } = useAccount();
  const [owners] = useKept(archiveOwnersSlot);
  const missingPhotoIds = useMissingPhotoIds();
  const accountId = owners.find(
    (owner) =>
      owner.accountId === account?.id && owner.archiveName === archive.name,
  )?.accountId;

  useEffect(() => {
    if (!accountId) return;
    const engine = createSyncEngine({ device, archive, accountId, http });
    const cleanups = [
      activateEngine(engine),
      onNetworkReturn(engine.requestSync),
      onForeground(engine.requestSync),
      device.photos.onMissing(engine.requestPhoto),
    ];
    for (const photoId of missingPhotoIds) engine.requestPhoto(photoId);
    return () => {
      for (const cleanUp of cleanups) cleanUp();
    };
  }, [device, archive, accountId, http, missingPhotoIds]);
}
