import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { ApiError } from '../api';
import type { Unsubscribe } from '../services';
import type { CacheStorage } from './cacheStorage';

const MAX_PAGE_COUNT = 3;

/** The register, reports, the audit log and assistant turns never reach the device's storage. */
const PERSISTED_RESOURCES: readonly unknown[] = [
  'building',
  'calendarEvent',
  'comment',
  'company',
  'conversation',
  'home',
  'listing',
  'membership',
  'notice',
  'post',
  'vote',
];

function isPersisted({ queryKey, meta }: Query): boolean {
  return (
    PERSISTED_RESOURCES.includes(queryKey[0]) &&
    typeof queryKey[1] === 'string' &&
    meta?.isPersisted !== false
  );
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Limits an infinite query to its first pages, and an array to `meta.maxPersistedItems`. */
function limitData({ state: { data }, meta }: Query): unknown {
  if (isInfiniteData(data)) {
    return {
      pages: data.pages.slice(0, MAX_PAGE_COUNT),
      pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
    };
  }
  if (Array.isArray(data) && typeof meta?.maxPersistedItems === 'number') {
    return data.slice(0, meta.maxPersistedItems);
  }
  return data;
}

function isAccessLost(error: unknown): boolean {
  return error instanceof ApiError && [403, 404].includes(error.status);
}

/**
 * Loads the stored queries as stale, because events were missed while the app was closed.
 * Returns the time of the most recent one, or null if there is none.
 */
export async function restoreCache(
  queryClient: QueryClient,
  cacheStorage: CacheStorage,
): Promise<number | null> {
  const entries = await cacheStorage.readEntries();
  for (const { queryKey, data, updatedAt } of entries) {
    if (queryClient.getQueryData(queryKey) === undefined) {
      queryClient.setQueryData(queryKey, data, { updatedAt });
    }
  }
  void queryClient.invalidateQueries({ refetchType: 'none' });
  return entries[0]?.updatedAt ?? null;
}

/** Stores each query result as it arrives. A storage failure only makes the next cold start emptier. */
export function persistCache(
  queryClient: QueryClient,
  cacheStorage: CacheStorage,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || !isPersisted(event.query)) {
      return;
    }
    const { action, query } = event;
    if (action.type === 'success') {
      cacheStorage
        .saveEntry({
          queryKey: query.queryKey,
          data: limitData(query),
          updatedAt: query.state.dataUpdatedAt,
        })
        .catch(() => {});
    } else if (action.type === 'error' && isAccessLost(action.error)) {
      cacheStorage.removeEntry(query.queryKey).catch(() => {});
    }
  });
}
