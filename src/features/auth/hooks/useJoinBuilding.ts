import { useQueryClient } from '@tanstack/react-query';
import { useApi, type ApiBody } from '../../../shared/api';
import { ACCOUNT_QUERY_KEY } from '../../../shared/session';

export function useJoinBuilding() {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (body: ApiBody<'post', '/me/memberships'>) => {
    queryClient.setQueryData(
      ACCOUNT_QUERY_KEY,
      await api.post('/me/memberships', { body }),
    );
  };
}
