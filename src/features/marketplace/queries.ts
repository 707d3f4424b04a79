import { useMutation, useQuery } from '@tanstack/react-query';
import { useApi, type Schemas } from '../../shared/api';
import { useAssertOnline } from '../../shared/offline';
import { queryKeys, useInvalidate, usePagedQuery } from '../../shared/query';
import { useBuilding } from '../../shared/session';

interface ListingFilter {
  search?: string;
  category?: string;
  companyId?: string;
}

export function useListings(filter: ListingFilter) {
  const api = useApi();
  const { buildingId } = useBuilding();
  const { query, items } = usePagedQuery({
    queryKey: queryKeys.listing(buildingId, 'list', filter),
    fetchPage: (cursor, signal) =>
      api.get('/buildings/{buildingId}/listings', {
        path: { buildingId },
        query: { ...filter, cursor },
        signal,
      }),
    keepsPreviousItems: true,
    meta: { isPersisted: !filter.search },
  });
  return {
    query,
    listings: items,
    totalCount: query.data?.pages[0]?.totalCount,
  };
}

/** Returns the categories that at least one listing has. */
export function useListedCategories(): string[] {
  const api = useApi();
  const { buildingId } = useBuilding();
  const { data } = useQuery({
    queryKey: queryKeys.listing(buildingId, 'filters'),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/listing-filters', {
        path: { buildingId },
        signal,
      }),
  });
  return data?.categories ?? [];
}

export function useListing(id: string) {
  const api = useApi();
  const { buildingId } = useBuilding();
  return useQuery({
    queryKey: queryKeys.listing(buildingId, 'detail', id),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/listings/{id}', {
        path: { buildingId, id },
        signal,
      }),
  });
}

/** Updates the listing `id`, or creates one when `id` is undefined. */
export function useSaveListing(id: string | undefined) {
  const api = useApi();
  const { buildingId } = useBuilding();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (body: Schemas['CreateListingRequest']) =>
      id === undefined
        ? api.post('/buildings/{buildingId}/listings', {
            path: { buildingId },
            body,
          })
        : api.patch('/buildings/{buildingId}/listings/{id}', {
            path: { buildingId, id },
            body,
          }),
    onSuccess: () => invalidate('listing'),
  });
}

export function useDeleteListing(id: string) {
  const api = useApi();
  const { buildingId } = useBuilding();
  const assertOnline = useAssertOnline();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: () => {
      assertOnline();
      return api.delete('/buildings/{buildingId}/listings/{id}', {
        path: { buildingId, id },
      });
    },
    // Not awaited, so that the detail screen closes before its refetch answers 404.
    onSuccess: () => {
      invalidate('listing');
    },
  });
}
