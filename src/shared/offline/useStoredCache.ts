import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { isResource } from '../query';
import { useServices } from '../services';
import { SignInContext, useSession } from '../session';
import { persistCache, restoreCache } from './cachePersistence';
import { createCacheStorage } from './cacheStorage';

function logStorageError(error: unknown) {
  console.warn('Failed to access the stored query cache', error);
}

/**
 * Keeps the account's query cache in storage, for its approved buildings, until the session ends.
 * Returns undefined while it restores the cache.
 */
export function useStoredCache(): { lastSyncedAt: number | null } | undefined {
  const { storage, deviceInfo } = useServices();
  const { user, approvedMemberships } = useSession();
  const queryClient = useQueryClient();
  const signInActor = SignInContext.useActorRef();
  const [restored, setRestored] = useState<{ lastSyncedAt: number | null }>();
  const cacheStorage = useMemo(
    () => createCacheStorage(storage, user.id, deviceInfo.appVersion),
    [deviceInfo.appVersion, storage, user.id],
  );

  useEffect(() => {
    void restoreCache(queryClient, cacheStorage)
      .catch(logStorageError)
      .then(lastSyncedAt =>
        setRestored({ lastSyncedAt: lastSyncedAt ?? null }),
      );
  }, [cacheStorage, queryClient]);

  useEffect(() => {
    if (!restored) {
      return;
    }
    const buildingIds = approvedMemberships.map(({ building }) => building.id);
    queryClient.removeQueries({
      predicate: ({ queryKey: [resource, buildingId] }) =>
        isResource(String(resource)) &&
        !buildingIds.includes(String(buildingId)),
    });
    cacheStorage.retainBuildings(buildingIds).catch(logStorageError);

    const stopPersisting = persistCache(queryClient, cacheStorage);
    const subscription = signInActor.subscribe(snapshot => {
      if (snapshot.matches('signingOut')) {
        stopPersisting();
        cacheStorage.retainBuildings([]).catch(logStorageError);
      }
    });
    return () => {
      stopPersisting();
      subscription.unsubscribe();
    };
  }, [approvedMemberships, cacheStorage, queryClient, restored, signInActor]);

  return restored;
}
