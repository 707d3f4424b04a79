import { useQuery } from '@tanstack/react-query';
import { useServices, type PushPermission } from '../../../shared/services';

export const PUSH_PERMISSION_QUERY_KEY = ['pushPermission'];

/** Reads the OS permission, again on each return from the OS settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: PUSH_PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}
