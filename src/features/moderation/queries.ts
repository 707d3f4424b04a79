import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../shared/api';
import { queryKeys, usePagedQuery } from '../../shared/query';
import { useBuilding } from '../../shared/session';
import type { CaseStatus } from './types';

export function useModerationCases(status: CaseStatus) {
  const api = useApi();
  const { buildingId } = useBuilding();
  return usePagedQuery({
    queryKey: queryKeys.report(buildingId, 'list', status),
    fetchPage: (cursor, signal) =>
      api.get('/buildings/{buildingId}/reports', {
        path: { buildingId },
        query: { cursor, status },
        signal,
      }),
  });
}

/** Returns how many reported items await a decision. It is 0 for a member who is not a manager. */
export function useOpenReportCount(): number {
  const api = useApi();
  const { buildingId, isManager } = useBuilding();
  const { data } = useQuery({
    queryKey: queryKeys.report(buildingId, 'openCount'),
    queryFn: async ({ signal }) => {
      const page = await api.get('/buildings/{buildingId}/reports', {
        path: { buildingId },
        query: { status: 'open', limit: 1 },
        signal,
      });
      return page.totalCount;
    },
    enabled: isManager,
  });
  return data ?? 0;
}
