import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { ApiError, useSocketEvent } from '../api';
import { ACCOUNT_QUERY_KEY } from '../session';

const PROBE_INTERVAL_MS = 10_000;
const MINUTE_MS = 60_000;
/** What a proxy answers when the server behind it is down. */
const GATEWAY_STATUSES = [502, 504];

function isUnreachableError(error: ApiError): boolean {
  return error.isNetworkError || GATEWAY_STATUSES.includes(error.status);
}

/** Detects a network that is connected but dead, from the outcome of the app's own reads. */
export function useServerReachability() {
  const queryClient = useQueryClient();
  const [isReachable, setIsReachable] = useState(true);
  const [lastSyncedAt, setLastSyncedAt] = useState<number>();

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(event => {
        // A query that needs no network reads the device, not the server.
        if (
          event.type !== 'updated' ||
          event.query.options.networkMode === 'always'
        ) {
          return;
        }
        const { action } = event;
        if (action.type === 'success' && !action.manual) {
          setIsReachable(true);
          // Every screen reads this value, so it changes at most once a minute.
          setLastSyncedAt(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
        } else if (
          (action.type === 'failed' || action.type === 'error') &&
          action.error instanceof ApiError
        ) {
          setIsReachable(!isUnreachableError(action.error));
        }
      }),
    [queryClient],
  );

  const probeServer = useCallback(() => {
    void queryClient.refetchQueries(
      { queryKey: ACCOUNT_QUERY_KEY },
      { cancelRefetch: false },
    );
  }, [queryClient]);

  useSocketEvent('disconnect', reason => {
    if (reason !== 'io client disconnect') {
      probeServer();
    }
  });

  useEffect(() => {
    if (!isReachable) {
      const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isReachable, probeServer]);

  return { isReachable, lastSyncedAt };
}
