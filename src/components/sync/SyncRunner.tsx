import { useAccountArchive } from "./_hooks/useAccountArchive";
import { useAutoSync } from "./_hooks/useAutoSync";
import { useDeviceCleanup } from "./_hooks/useDeviceCleanup";

export function SyncRunner() {
  useAccountArchive();
  useAutoSync();
  useDeviceCleanup();
  return null;
}
