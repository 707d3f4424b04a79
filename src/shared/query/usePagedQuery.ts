import {
  useInfiniteQuery,
  type QueryKey,
  type QueryMeta,
  keepPreviousData,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsOnline } from './useIsOnline';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

interface PagedQueryOptions<ItemPage> {
  queryKey: QueryKey;
  /** `cursor` is undefined for the first page. */
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<ItemPage>;
  enabled?: boolean;
  staleTime?: number;
  /** Keeps the previous key's items on screen while a new search or filter loads. */
  keepsPreviousItems?: boolean;
  meta?: QueryMeta;
}

/** Loads an `{items, nextCursor}` list page by page. `items` joins the loaded pages. */
export function usePagedQuery<ItemPage extends Page<unknown>>({
  fetchPage,
  keepsPreviousItems,
  ...options
}: PagedQueryOptions<ItemPage>) {
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) =>
      fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: lastPage => lastPage.nextCursor,
    // Offline, the new key never loads, so the previous items would pass for its result.
    placeholderData:
      keepsPreviousItems && isOnline ? keepPreviousData : undefined,
  });
  const items = useMemo<ItemPage['items']>(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  return { query, items };
}
