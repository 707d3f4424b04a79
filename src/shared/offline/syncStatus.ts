import { createContext, useContext } from 'react';

export type SyncStatus = {
  /** True when the device has no network, or the last request could not reach the server. */
  isOffline: boolean;
  /** Epoch milliseconds of the last successful read, or null if there was none. */
  lastSyncedAt: number | null;
};

export const SyncStatusContext = createContext<SyncStatus>({
  isOffline: false,
  lastSyncedAt: null,
});

export function useSyncStatus(): SyncStatus {
  return useContext(SyncStatusContext);
}
