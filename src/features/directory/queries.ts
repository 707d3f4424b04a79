import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, type Schemas } from '../../shared/api';
import { useAssertOnline } from '../../shared/offline';
import {
  findListedItem,
  queryKeys,
  useInvalidate,
  usePagedQuery,
} from '../../shared/query';
import { useBuilding } from '../../shared/session';
import type { Company, CompanyProfile } from './types';

const PAGE_SIZE = 100;

interface CompanyFilter {
  search?: string;
  industry?: string;
  floor?: number;
}

export function useCompanies(filter: CompanyFilter) {
  const api = useApi();
  const { buildingId } = useBuilding();
  const { query, items } = usePagedQuery({
    queryKey: queryKeys.company(buildingId, 'list', filter),
    fetchPage: (cursor, signal) =>
      api.get('/buildings/{buildingId}/companies', {
        path: { buildingId },
        query: { ...filter, cursor, limit: PAGE_SIZE },
        signal,
      }),
    keepsPreviousItems: true,
    meta: { isPersisted: !filter.search },
  });
  return {
    query,
    companies: items,
    totalCount: query.data?.pages[0]?.totalCount,
  };
}

/** Returns the industries and floors that at least one company has. */
export function useCompanyFilters(): Schemas['CompanyFilters'] {
  const api = useApi();
  const { buildingId } = useBuilding();
  const { data } = useQuery({
    queryKey: queryKeys.company(buildingId, 'filters'),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/company-filters', {
        path: { buildingId },
        signal,
      }),
  });
  return data ?? { industries: [], floors: [] };
}

export function useCompany(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { buildingId } = useBuilding();
  return useQuery<CompanyProfile>({
    queryKey: queryKeys.company(buildingId, 'detail', id),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/companies/{id}', {
        path: { buildingId, id },
        signal,
      }),
    initialData: () =>
      findListedItem<Company>(
        queryClient,
        queryKeys.company(buildingId, 'list'),
        id,
      ),
    initialDataUpdatedAt: 0,
  });
}

export function useMembers(search: string) {
  const api = useApi();
  const { buildingId } = useBuilding();
  const { query, items } = usePagedQuery({
    queryKey: queryKeys.membership(buildingId, 'directory', search),
    fetchPage: (cursor, signal) =>
      api.get('/buildings/{buildingId}/members', {
        path: { buildingId },
        query: { cursor, search: search || undefined, limit: PAGE_SIZE },
        signal,
      }),
    keepsPreviousItems: true,
    meta: { isPersisted: search === '' },
  });
  return {
    query,
    members: items,
    totalCount: query.data?.pages[0]?.totalCount,
  };
}

/** Updates the company `id`, or creates one when `id` is undefined. */
export function useSaveCompany(id: string | undefined) {
  const api = useApi();
  const { buildingId } = useBuilding();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (body: Schemas['CreateCompanyRequest']) =>
      id === undefined
        ? api.post('/buildings/{buildingId}/companies', {
            path: { buildingId },
            body,
          })
        : api.patch('/buildings/{buildingId}/companies/{id}', {
            path: { buildingId, id },
            body,
          }),
    onSuccess: () => invalidate('company'),
  });
}

export function useMoveOutCompany(id: string) {
  const api = useApi();
  const { buildingId } = useBuilding();
  const assertOnline = useAssertOnline();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (query: { removeMembers: boolean }) => {
      assertOnline();
      return api.delete('/buildings/{buildingId}/companies/{id}', {
        path: { buildingId, id },
        query,
      });
    },
    // Not awaited, so that the detail screen closes before its refetch answers 404.
    onSuccess: () => {
      invalidate('company');
    },
  });
}

/** A null company leaves the member without one. */
export function useSetMemberCompany(membershipId: string) {
  const api = useApi();
  const { buildingId } = useBuilding();
  const assertOnline = useAssertOnline();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (companyId: string | null) => {
      assertOnline();
      return api.patch('/buildings/{buildingId}/memberships/{id}', {
        path: { buildingId, id: membershipId },
        body: { companyId },
      });
    },
    onSuccess: () => invalidate('membership'),
  });
}
