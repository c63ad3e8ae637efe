export { useAccountDeletion } from "./_hooks/useAccountDeletion";
export { useSignOutConfirmation } from "./_hooks/useSignOutConfirmation";
export { useSyncDescription } from "./_hooks/useSyncDescription";
export { PhotoRetry } from "./PhotoRetry";
export { SyncRunner } from "./SyncRunner";
export { SyncStatus } from "./SyncStatus";
