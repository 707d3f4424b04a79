import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSocket, useSocketEvent } from '../shared/api';
import { invalidateResource, isResource, useIsOnline } from '../shared/query';
import { useIsAppActive } from '../shared/services';
import { ACCOUNT_QUERY_KEY } from '../shared/session';

/** A burst of changes to one resource, such as a bulk approval, causes one refetch. */
const CHANGE_BATCH_INTERVAL_MS = 50;

/** Keeps the socket connected while online, and refetches what the server reports as changed. */
export function useLiveUpdates(): void {
  const socket = useSocket();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const [scheduledChangeKeys] = useState(() => new Set<string>());

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    socket.connect();
    return () => {
      socket.disconnect();
    };
  }, [isOnline, socket]);

  // A socket that the server refused gets another attempt when the app returns to the foreground.
  useEffect(() => {
    if (isAppActive && isOnline && !socket.connected && !socket.active) {
      socket.connect();
    }
  }, [isAppActive, isOnline, socket]);

  function refetchAll() {
    void queryClient.invalidateQueries();
  }

  // socket.io-client stops reconnecting when the server refuses the session. A 401 then signs out.
  function checkSession() {
    if (!socket.active) {
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    }
  }

  useSocketEvent('connect', refetchAll);
  useSocketEvent('resync', refetchAll);
  useSocketEvent('connect_error', checkSession);
  useSocketEvent('disconnect', reason => {
    if (reason === 'io server disconnect') {
      checkSession();
    }
  });
  useSocketEvent('resource:changed', ({ buildingId, resource }) => {
    const changeKey = `${buildingId}/${resource}`;
    if (!isResource(resource) || scheduledChangeKeys.has(changeKey)) {
      return;
    }
    scheduledChangeKeys.add(changeKey);
    setTimeout(() => {
      scheduledChangeKeys.delete(changeKey);
      void invalidateResource(queryClient, buildingId, resource);
    }, CHANGE_BATCH_INTERVAL_MS);
  });
}
