import { useMemo, type ReactNode } from 'react';
import { useIsOnline } from '../query';
import { SyncStatusContext } from './syncStatus';
import { useServerReachability } from './useServerReachability';
import { useStoredCache } from './useStoredCache';

/** Renders `children` once the account's cache is restored, so that no screen waits for the network. */
export function OfflineProvider({ children }: { children: ReactNode }) {
  const storedCache = useStoredCache();
  const server = useServerReachability();
  const isOffline = !useIsOnline() || !server.isReachable;
  const lastSyncedAt = server.lastSyncedAt ?? storedCache?.lastSyncedAt ?? null;
  const syncStatus = useMemo(
    () => ({ isOffline, lastSyncedAt }),
    [isOffline, lastSyncedAt],
  );

  return (
    <SyncStatusContext value={syncStatus}>
      {storedCache && children}
    </SyncStatusContext>
  );
}
