export { useSyncStatus, type SyncStatus } from './syncStatus';
