export { useAccountDeletion } from "./_hooks/useAccountDeletion";
export { useSignOutConfirmation } from "./_hooks/useSignOutConfirmation";
export { PhotoRetry } from "./PhotoRetry";
export { SyncRunner } from "./SyncRunner";
export { SyncStatus } from "./SyncStatus";
