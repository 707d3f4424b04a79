export { OfflineProvider } from './OfflineProvider';
export { useSyncStatus, type SyncStatus } from './syncStatus';
export { useAssertOnline } from './useAssertOnline';
export { useDraft } from './useDraft';
