import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../shared/api';
import { useToday } from '../../shared/format';
import { queryKeys } from '../../shared/query';
import { useBuilding } from '../../shared/session';

export function useHome() {
  const api = useApi();
  const { buildingId } = useBuilding();
  const today = useToday();
  const query = useQuery({
    queryKey: queryKeys.home(buildingId),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/home', { path: { buildingId }, signal }),
  });

  // The date is not part of the key, so that yesterday's response still opens the app offline.
  const isFromEarlierDate = query.data !== undefined && query.data.date < today;
  const { refetch } = query;
  useEffect(() => {
    if (isFromEarlierDate) {
      refetch({ cancelRefetch: false });
    }
  }, [isFromEarlierDate, refetch]);

  return query;
}
