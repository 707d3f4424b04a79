import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ApiError } from '../api';
import { useServices } from '../services';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Socket events invalidate changed data, so time only has to cover missed events.
        staleTime: 60_000,
        // Everything loaded in this session stays readable offline.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof ApiError && error.isTransient,
        retryDelay: 500,
      },
      // A mutation fails at once when offline. Writes that can wait go through the write queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Holds the cache of one session. Remount it to start with an empty cache. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const { network, appState } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => network.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [network],
  );
  useEffect(
    () => appState.subscribe(isActive => focusManager.setFocused(isActive)),
    [appState],
  );

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
