import { useCallback } from 'react';
import { createNetworkError } from '../api';
import { useIsOnline } from '../query';

/**
 * Returns a guard for actions that cannot be queued. It throws a network error when the device
 * has no network. On a dead network, the action's own request fails with the same error.
 */
export function useAssertOnline(): () => void {
  const isOnline = useIsOnline();
  return useCallback(() => {
    if (!isOnline) {
      throw createNetworkError('The device has no network connection');
    }
  }, [isOnline]);
}
