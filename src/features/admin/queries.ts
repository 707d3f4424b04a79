import { useMutation, useQuery } from '@tanstack/react-query';

import { useApi, type ApiParameters, type Schemas } from '../../shared/api';
import {
  queryKeys,
  useInvalidate,
  usePagedQuery,
  type Resource,
} from '../../shared/query';
import type { LocalFile } from '../../shared/services';
import { useBuilding } from '../../shared/session';

const PAGE_SIZE = 50;
/** The register and the members' email addresses are never stored on the phone. */
const MEMORY_ONLY = { isPersisted: false };

type MembershipFilter = ApiParameters<
  'get',
  '/buildings/{buildingId}/memberships'
>['query'];
type OwnerFilter = ApiParameters<
  'get',
  '/buildings/{buildingId}/owners'
>['query'];

function useBuildingApi() {
  const api = useApi();
  const { buildingId } = useBuilding();
  return { api, buildingId, path: { buildingId } };
}

/** Refetches what `resource` affects after the write. It does not wait, so the caller can leave a deleted resource's screen first. */
function useWrite<Variables, Result>(
  resource: Resource,
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      invalidate(resource);
    },
  });
}

export function useBuildingDetails() {
  const { api, buildingId, path } = useBuildingApi();
  return useQuery({
    queryKey: queryKeys.building(buildingId, 'details'),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}', { path, signal }),
    meta: MEMORY_ONLY,
  });
}

export function useUpdateBuilding() {
  const { api, path } = useBuildingApi();
  return useWrite('building', (body: Schemas['UpdateBuildingRequest']) =>
    api.patch('/buildings/{buildingId}', { path, body }),
  );
}

export function useRotateJoinCode() {
  const { api, path } = useBuildingApi();
  return useWrite<void, Schemas['Building']>('building', () =>
    api.post('/buildings/{buildingId}/join-code', { path }),
  );
}

export function useAuditEntries() {
  const { api, buildingId, path } = useBuildingApi();
  return usePagedQuery({
    queryKey: queryKeys.building(buildingId, 'auditLog'),
    fetchPage: (cursor, signal) =>
      api.get('/buildings/{buildingId}/audit-entries', {
        path,
        query: { cursor, limit: PAGE_SIZE },
        signal,
      }),
    // No change event covers every audited action, so the log is loaded at each visit.
    staleTime: 0,
    meta: MEMORY_ONLY,
  });
}

export function useMemberships(filter: MembershipFilter) {
  const { api, buildingId, path } = useBuildingApi();
  return usePagedQuery({
    queryKey: queryKeys.membership(buildingId, 'adminList', filter),
    fetchPage: (cursor, signal) =>
      api.get('/buildings/{buildingId}/memberships', {
        path,
        query: { ...filter, cursor, limit: PAGE_SIZE },
        signal,
      }),
    keepsPreviousItems: true,
    meta: MEMORY_ONLY,
  });
}

export function useMembership(id: string) {
  const { api, buildingId } = useBuildingApi();
  return useQuery({
    queryKey: queryKeys.membership(buildingId, 'adminDetail', id),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/memberships/{id}', {
        path: { buildingId, id },
        signal,
      }),
    meta: MEMORY_ONLY,
  });
}

export function useUpdateMembership(id: string) {
  const { api, buildingId } = useBuildingApi();
  return useWrite('membership', (body: Schemas['UpdateMembershipRequest']) =>
    api.patch('/buildings/{buildingId}/memberships/{id}', {
      path: { buildingId, id },
      body,
    }),
  );
}

export function useReviewMemberships() {
  const { api, path } = useBuildingApi();
  return useWrite('membership', (body: Schemas['ReviewMembershipsRequest']) =>
    api.post('/buildings/{buildingId}/membership-reviews', { path, body }),
  );
}

export function useCompanySearch(search: string) {
  const { api, buildingId, path } = useBuildingApi();
  return usePagedQuery({
    queryKey: queryKeys.company(buildingId, 'picker', search),
    fetchPage: (cursor, signal) =>
      api.get('/buildings/{buildingId}/companies', {
        path,
        query: { search, cursor },
        signal,
      }),
    keepsPreviousItems: true,
    meta: MEMORY_ONLY,
  });
}

export function useUnits(search: string) {
  const { api, buildingId, path } = useBuildingApi();
  return usePagedQuery({
    queryKey: queryKeys.unit(buildingId, 'list', search),
    fetchPage: (cursor, signal) =>
      api.get('/buildings/{buildingId}/units', {
        path,
        query: { search, cursor, limit: PAGE_SIZE },
        signal,
      }),
    keepsPreviousItems: true,
    meta: MEMORY_ONLY,
  });
}

export function useUnit(id: string) {
  const { api, buildingId } = useBuildingApi();
  return useQuery({
    queryKey: queryKeys.unit(buildingId, 'detail', id),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/units/{id}', {
        path: { buildingId, id },
        signal,
      }),
    // A form takes its values once, so it must not start from an earlier visit's copy.
    gcTime: 0,
    meta: MEMORY_ONLY,
  });
}

export function useSaveUnit(id: string | undefined) {
  const { api, buildingId, path } = useBuildingApi();
  return useWrite('unit', (body: Schemas['CreateUnitRequest']) =>
    id === undefined
      ? api.post('/buildings/{buildingId}/units', { path, body })
      : api.patch('/buildings/{buildingId}/units/{id}', {
          path: { buildingId, id },
          body,
        }),
  );
}

export function useDeleteUnit() {
  const { api, buildingId } = useBuildingApi();
  return useWrite('unit', (id: string) =>
    api.delete('/buildings/{buildingId}/units/{id}', {
      path: { buildingId, id },
    }),
  );
}

export function useUploadRegister() {
  const { api, path } = useBuildingApi();
  return useWrite(
    'unit',
    ({ file, dryRun }: { file: LocalFile; dryRun: boolean }) =>
      api.upload('/buildings/{buildingId}/unit-imports', {
        path,
        query: { dryRun },
        file,
      }),
  );
}

export function useOwners(filter: OwnerFilter) {
  const { api, buildingId, path } = useBuildingApi();
  return usePagedQuery({
    queryKey: queryKeys.unit(buildingId, 'ownerList', filter),
    fetchPage: (cursor, signal) =>
      api.get('/buildings/{buildingId}/owners', {
        path,
        query: { ...filter, cursor },
        signal,
      }),
    keepsPreviousItems: true,
    meta: MEMORY_ONLY,
  });
}

export function useOwner(id: string) {
  const { api, buildingId } = useBuildingApi();
  return useQuery({
    queryKey: queryKeys.unit(buildingId, 'owner', id),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/owners/{id}', {
        path: { buildingId, id },
        signal,
      }),
    gcTime: 0,
    meta: MEMORY_ONLY,
  });
}

export function useUpdateOwner(id: string) {
  const { api, buildingId } = useBuildingApi();
  return useWrite('unit', (body: Schemas['UpdateOwnerRequest']) =>
    api.patch('/buildings/{buildingId}/owners/{id}', {
      path: { buildingId, id },
      body,
    }),
  );
}

export function useOwnUnits() {
  const { api, buildingId, path } = useBuildingApi();
  return useQuery({
    queryKey: queryKeys.unit(buildingId, 'own'),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/my-units', { path, signal }),
    // Only managers receive the register's change events.
    staleTime: 0,
  });
}
