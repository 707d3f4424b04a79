import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, type ApiBody } from '../../shared/api';
import { ACCOUNT_QUERY_KEY, useSession } from '../../shared/session';
import { useClearAccountData } from '../../shared/writeQueue';

const SESSIONS_QUERY_KEY = ['sessions'];

export function useUpdateAccount() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Updates of one scope run in order, so an older response cannot replace a newer one.
    scope: { id: 'account' },
    mutationFn: (body: ApiBody<'patch', '/me'>) => api.patch('/me', { body }),
    onSuccess: account => queryClient.setQueryData(ACCOUNT_QUERY_KEY, account),
  });
}

export function useChangePassword() {
  const api = useApi();
  return (body: ApiBody<'put', '/me/password'>) =>
    api.put('/me/password', { body });
}

export function useActiveSessions() {
  const api = useApi();
  return useQuery({
    queryKey: SESSIONS_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/sessions', { signal }),
    staleTime: 0,
  });
}

export function useEndOtherSessions() {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (body: ApiBody<'delete', '/me/sessions'>) => {
    await api.delete('/me/sessions', { body });
    await queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY });
  };
}

export function useDeleteAccount() {
  const api = useApi();
  const { signOut } = useSession();
  const clearAccountData = useClearAccountData();
  return async (body: ApiBody<'delete', '/me'>) => {
    await api.delete('/me', { body });
    await clearAccountData();
    signOut();
  };
}
