import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../shared/api';
import { useServices } from '../../../shared/services';
import { useSession } from '../../../shared/session';
import {
  PUSH_PERMISSION_QUERY_KEY,
  usePushPermission,
} from './usePushPermission';

/** Asks an approved member for push permission once, and registers the device with the server. */
export function useDeviceRegistration(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { push, deviceInfo } = useServices();
  const { approvedMemberships } = useSession();
  const permission = usePushPermission();

  // As a query, a failed registration is repeated on each reconnection.
  useQuery({
    queryKey: ['deviceRegistration'],
    enabled:
      approvedMemberships.length > 0 &&
      permission !== undefined &&
      permission !== 'denied',
    staleTime: 0,
    refetchOnWindowFocus: false,
    async queryFn() {
      const token = await push.register();
      await queryClient.invalidateQueries({
        queryKey: PUSH_PERMISSION_QUERY_KEY,
      });
      if (token) {
        await api.post('/devices', {
          body: { token, platform: deviceInfo.platform },
        });
      }
      return token;
    },
  });
}
