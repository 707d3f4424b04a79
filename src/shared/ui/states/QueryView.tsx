import type { ReactNode } from 'react';

import { ErrorState, isNotFoundError } from './ErrorState';
import { DetailSkeleton } from './Skeleton';

/** The part of a TanStack Query result that decides which state a screen shows. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  isPaused?: boolean;
  refetch: () => Promise<unknown>;
}

/** What a screen shows while `query` has no data. */
export function QueryFallback({
  query,
  skeleton,
}: {
  query: QueryState;
  skeleton: ReactNode;
}) {
  if (query.error || query.isPaused) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Cached data outlives a failed refresh, unless the server reports that the resource is gone. */
export function QueryView<Data>({
  query,
  skeleton = <DetailSkeleton />,
  children,
}: QueryViewProps<Data>) {
  if (query.data === undefined || isNotFoundError(query.error)) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return children(query.data);
}
