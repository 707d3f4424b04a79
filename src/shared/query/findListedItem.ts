import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import type { Page } from './usePagedQuery';

/** Finds an item in the cached pages under `listKey`, so that its detail screen opens offline. */
export function findListedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: listKey })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(item => item.id === id);
}
